import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

const NATIVE_PERMISSIONS = Platform.select({
  android: {
    headset: PERMISSIONS.ANDROID.BLUETOOTH_CONNECT,
    camera: PERMISSIONS.ANDROID.CAMERA,
    microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
  },
  ios: {
    camera: PERMISSIONS.IOS.CAMERA,
    microphone: PERMISSIONS.IOS.MICROPHONE,
  },
});

const normalizeStatus = status =>
  status === RESULTS.LIMITED ? RESULTS.GRANTED : status;

const readStatus = async name => {
  if (name === 'notifications') {
    return (await checkNotifications()).status;
  }
  return name in NATIVE_PERMISSIONS
    ? check(NATIVE_PERMISSIONS[name])
    : RESULTS.UNAVAILABLE;
};

const showPrompt = async name => {
  if (name === 'notifications') {
    return (await requestNotifications(['alert', 'sound'])).status;
  }
  return name in NATIVE_PERMISSIONS
    ? request(NATIVE_PERMISSIONS[name])
    : RESULTS.UNAVAILABLE;
};

let lastRequest = Promise.resolve();

/**
 * `name` is `camera`, `microphone`, `notifications` or `headset`, which only Android 12 and later
 * have. A status is `granted`, `denied` (can be requested), `blocked` (needs the system settings)
 * or `unavailable`. Android reports `blocked` only from a request.
 */
export const permissions = {
  checkPermission: name => readStatus(name).then(normalizeStatus),

  /** Requests are queued, because Android refuses one that is made while a prompt is showing. */
  requestPermission(name) {
    lastRequest = Promise.allSettled([lastRequest]).then(() =>
      showPrompt(name),
    );
    return lastRequest.then(normalizeStatus);
  },

  openSettings: () => openSettings('application'),
};
