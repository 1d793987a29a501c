import { AppRegistry, NativeModules, Platform } from 'react-native';
import { postPush } from '@api/services/push';

const { KinbellPush } = NativeModules;

const androidGateway = {
  /** Starts the service that holds the stream, and restarts it after a reboot. */
  register: ({ streamUrl, pushToken, opensAtBoot }) =>
    KinbellPush.startStream(streamUrl, pushToken, opensAtBoot),

  unregister: () => KinbellPush.stopStream(),

  /** Call at load time. A message is acknowledged only after `handler` resolves. */
  onMessage: handler =>
    AppRegistry.registerHeadlessTask(
      'KinbellPushMessage',
      () =>
        async ({ json }) => {
          const message = JSON.parse(json);
          await handler(message);
          KinbellPush.acknowledgeMessage(message.id);
        },
    ),

  send: postPush,
};

// Only Apple's push service can wake a closed iPhone app.
const iosGateway = {
  register: () => {},
  unregister: () => {},
  onMessage: () => {},
  send: postPush,
};

export const pushGateway = Platform.select({
  android: androidGateway,
  ios: iosGateway,
});
