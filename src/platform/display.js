import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import BootSplash from 'react-native-bootsplash';

// The native flag has no reference count, so the holders are counted here.
const wakeLocks = new Set();

const applyWakeLocks = () =>
  wakeLocks.size > 0 ? activateKeepAwake() : deactivateKeepAwake();

export const display = {
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock() {
    const wakeLock = {};
    wakeLocks.add(wakeLock);
    applyWakeLocks();
    return () => {
      wakeLocks.delete(wakeLock);
      applyWakeLocks();
    };
  },

  /** Sets the native flag again after the audio session has cleared it. */
  restoreWakeLocks: applyWakeLocks,

  hideSplash: () => BootSplash.hide({ fade: true }),
};
