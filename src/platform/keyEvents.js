import { NativeEventEmitter, NativeModules } from 'react-native';

const { KinbellKeyEvents } = NativeModules;
const emitter = new NativeEventEmitter(KinbellKeyEvents);

const subscribeToNativeEvent = (event, listener) => {
  const subscription = emitter.addListener(event, listener);
  return () => subscription.remove();
};

/** Hardware keys. D-pad, OK and Back are never captured as a button. */
export const keyEvents = {
  /** Captures the keys of `deviceId`; null releases them. */
  setPairedDevice: deviceId => KinbellKeyEvents.setPairedDevice(deviceId),

  /** While `isLearning`, the keys of every external device are captured. */
  setLearning: isLearning => KinbellKeyEvents.setLearning(isLearning),

  /** Calls `listener({keyCode, deviceId, deviceName})` for each captured key. Returns the unsubscribe function. */
  subscribe: listener => subscribeToNativeEvent('KinbellKeyDown', listener),

  /** Calls `listener()` for every other key. Returns the unsubscribe function. */
  subscribeToUncapturedKeys: listener =>
    subscribeToNativeEvent('KinbellUncapturedKeyDown', listener),
};
