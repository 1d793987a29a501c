import { readKotlinFile } from '../support/androidPlatform';
import { notifeeModule } from '../support/notifeeModule';
import notifee, { EventType } from '@notifee/react-native';
import { notifications } from '../../src/platform/notifications';

const PRESS = {
  notification: { id: 'call:1', data: { payload: '{"callId":"1"}' } },
  pressAction: { id: 'answer' },
};
const EXPECTED_PRESS = {
  actionId: 'answer',
  notificationId: 'call:1',
  payload: { callId: '1' },
};

const displayNotification = async overrides => {
  await notifications.display({
    id: 'call:1',
    channel: 'calls',
    title: 'Haru',
    body: 'Call',
    payload: {},
    ...overrides,
  });
  return notifeeModule.displayNotification.mock.lastCall[0];
};

const fireBackgroundEvent = async type => {
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const handler = jest.fn();
  await notifications.onPress(handler);
  await onBackgroundEvent.mock.lastCall[0]({ type, detail: PRESS });
  return handler;
};

it.each(['alerts', 'calls', 'notices', 'updates'])(
  'uses the native channel for %s',
  async channel => {
    const { android } = await displayNotification({ channel });

    expect(readKotlinFile('system/Notifications.kt')).toContain(
      `_CHANNEL_ID = "${android.channelId}"`,
    );
  },
);

it('shows markup in a name as text', async () => {
  const { title } = await displayNotification({ title: '<Haru> & Ken' });

  expect(title).toBe('&#60;Haru&#62; &#38; Ken');
});

it('neither loops nor removes a notification without a ring duration', async () => {
  const { android } = await displayNotification();

  expect(android.loopSound).toBe(false);
  expect(android.timeoutAfter).toBeUndefined();
});

it('launches the app only for an action that asks for it', async () => {
  const { android } = await displayNotification({
    actions: [
      { id: 'decline', label: 'Decline', opensApp: false },
      { id: 'answer', label: 'Answer', opensApp: true },
    ],
  });

  expect(android.actions.map(action => action.pressAction)).toEqual([
    { id: 'decline' },
    { id: 'answer', launchActivity: 'default' },
  ]);
});

it('reports a press in the background', async () => {
  expect(
    await fireBackgroundEvent(EventType.ACTION_PRESS),
  ).toHaveBeenCalledWith(EXPECTED_PRESS);
});

it('does not report a dismissal as a press', async () => {
  expect(await fireBackgroundEvent(EventType.DISMISSED)).not.toHaveBeenCalled();
});

it('reports the press that started the app', async () => {
  notifeeModule.getInitialNotification.mockResolvedValueOnce(PRESS);
  const handler = jest.fn();

  await notifications.onPress(handler);

  expect(handler).toHaveBeenCalledWith(EXPECTED_PRESS);
});
