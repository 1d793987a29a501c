import { useSessionStore } from '@store/sessionStore';
import { getRuntime, prepareRuntime } from '../runtime';
import { runAction } from './actions';
import { observeLockScreen } from './lockScreen';
import { createMessageQueue } from './messageQueue';
import { createMessagePresenter } from './presenter';
import { createRinger } from './ringer';
import { relaySocketAlerts } from './socketAlerts';

/**
 * Registers the handlers of pushes and notification presses. Call at load time: with the app
 * closed, Android loads the bundle for them and never mounts React.
 */
export const registerBackgroundHandlers = ({ adapters, config }) => {
  const { crashReporter, deviceInfo, notifications, pushGateway } = adapters;
  const ringer = createRinger(adapters);
  const presentMessage = createMessagePresenter(adapters, ringer);

  const receiveMessage = createMessageQueue(async message => {
    await prepareRuntime({ adapters, config });
    await presentMessage(message);
  });

  const startControllers = async () => {
    const { controllers, ready } = getRuntime({ adapters, config });
    await ready;
    return controllers;
  };

  const handlePress = async press => {
    await ringer.stopRinging(press.notificationId);
    await prepareRuntime({ adapters, config });
    if (useSessionStore.getState().member) {
      await runAction(press, startControllers);
    }
  };

  observeLockScreen(adapters);
  pushGateway.onMessage(receiveMessage);
  notifications
    .onPress(press => handlePress(press).catch(crashReporter.recordError))
    .catch(crashReporter.recordError);
  if (deviceInfo.platform === 'ios') {
    relaySocketAlerts(message =>
      receiveMessage(message).catch(crashReporter.recordError),
    );
  }
};
