import { AppRegistry, NativeModules, Platform } from 'react-native';

const { KinbellCallService } = NativeModules;

// This task keeps reconnection timers running in the background. The native `stop` finishes it.
AppRegistry.registerHeadlessTask(
  'KinbellCallTimers',
  () => () => new Promise(() => {}),
);

/** Keeps capture and timers running while a call is in the background. Start it with the app in front. */
export const callService = Platform.select({
  android: {
    start: () => KinbellCallService.start(),
    stop: () => KinbellCallService.stop(),
  },
  // The `audio` background mode does this on iOS.
  ios: { start: async () => {}, stop: () => {} },
});
