import { NativeEventEmitter, NativeModules } from 'react-native';

const { KinbellKeyEvents } = NativeModules;
const emitter = new NativeEventEmitter(KinbellKeyEvents);

/** Keys of Bluetooth buttons. D-pad, OK and Back are never reported or consumed. */
export const keyEvents = {
  /** Reports and consumes the keys of `deviceId`; null releases them. */
  setPairedDevice: deviceId => KinbellKeyEvents.setPairedDevice(deviceId),

  /** While `isLearning`, the keys of every external device are reported and consumed. */
  setLearning: isLearning => KinbellKeyEvents.setLearning(isLearning),

  /** Calls `listener({keyCode, deviceId, deviceName})` for each key-down. Returns the unsubscribe function. */
  subscribe: listener => {
    const subscription = emitter.addListener('KinbellKeyDown', listener);
    return () => subscription.remove();
  },
};
