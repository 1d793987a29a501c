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

/**
 * `name` is `camera`, `microphone` or `notifications`. A status is `granted`, `denied` (can be
 * requested), `blocked` (needs the system settings) or `unavailable`. Android reports `blocked`
 * only from a request.
 */
export const permissions = {
  checkPermission: async name =>
    normalizeStatus(
      name === 'notifications'
        ? (await checkNotifications()).status
        : await check(NATIVE_PERMISSIONS[name]),
    ),

  requestPermission: async name =>
    normalizeStatus(
      name === 'notifications'
        ? (await requestNotifications(['alert', 'sound'])).status
        : await request(NATIVE_PERMISSIONS[name]),
    ),

  openSettings: () => openSettings('application'),
};
