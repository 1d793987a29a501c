import { Platform } from 'react-native';
import notifee, {
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidVisibility,
  EventType,
} from '@notifee/react-native';
import { colors } from '@theme';

// Notifications.kt creates the channels. Android 7 has none, and reads these values instead.
const CHANNEL_OPTIONS = {
  alerts: {
    importance: AndroidImportance.HIGH,
    sound: 'alarm',
    category: AndroidCategory.ALARM,
    color: colors.danger,
  },
  calls: {
    importance: AndroidImportance.HIGH,
    sound: 'ring',
    category: AndroidCategory.CALL,
  },
  notices: { importance: AndroidImportance.HIGH, sound: 'chime' },
  updates: {
    importance: AndroidImportance.LOW,
    defaults: [AndroidDefaults.LIGHTS],
  },
};

/** On Android, Notifee parses a title and a body as HTML. */
const escapeText = text =>
  Platform.OS === 'android'
    ? text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`)
    : text;

const convertAction = ({ id, label, opensApp }) => ({
  title: label,
  pressAction: opensApp ? { id, launchActivity: 'default' } : { id },
});

const convertPress = ({ notification, pressAction }) => ({
  actionId: pressAction.id,
  notificationId: notification.id,
  payload: JSON.parse(notification.data.payload),
});

export const notifications = {
  /**
   * Shows a notification, replacing any with the same `id`. `channel` is a key of CHANNEL_OPTIONS.
   * With `ringDurationMs`, the sound repeats for that long and the notification is then removed.
   */
  display: ({
    id,
    channel,
    title,
    body,
    payload,
    timestamp,
    actions = [],
    ringDurationMs,
    isFullScreen = false,
  }) =>
    notifee.displayNotification({
      id,
      title: escapeText(title),
      body: escapeText(body),
      data: { payload: JSON.stringify(payload) },
      android: {
        channelId: channel,
        smallIcon: 'ic_notification',
        color: colors.primary,
        timestamp,
        showTimestamp: true,
        pressAction: { id: 'default' },
        actions: actions.map(convertAction),
        ...CHANNEL_OPTIONS[channel],
        ...(ringDurationMs && {
          loopSound: true,
          ongoing: true,
          timeoutAfter: ringDurationMs,
          visibility: AndroidVisibility.PUBLIC,
        }),
        ...(isFullScreen && {
          fullScreenAction: { id: 'default' },
          lightUpScreen: true,
        }),
      },
      ios:
        channel === 'alerts'
          ? { sound: 'alarm.wav' }
          : { interruptionLevel: 'passive' },
    }),

  cancel: id => notifee.cancelDisplayedNotification(id),

  cancelAll: () => notifee.cancelDisplayedNotifications(),

  /**
   * Calls `handler({actionId, notificationId, payload})` for each press; the body's `actionId` is
   * `default`. Call at load time. The press that started the app may be reported twice.
   */
  async onPress(handler) {
    const handleEvent = async ({ type, detail }) => {
      if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
        await handler(convertPress(detail));
      }
    };
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);

    // Notifee drops a foreground event that fires before JavaScript has loaded.
    const initialPress = await notifee.getInitialNotification();
    if (initialPress?.pressAction) {
      await handler(convertPress(initialPress));
    }
  },
};
