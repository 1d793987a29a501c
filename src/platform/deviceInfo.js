import { Platform } from 'react-native';
import { getDeviceNameSync, getModel } from 'react-native-device-info';
import {
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';

// Android reports 'unknown' for an unnamed device, and the server refuses a blank name.
const getDeviceName = () => {
  const name = getDeviceNameSync().trim();
  return name === '' || name === 'unknown' ? getModel() : name;
};

export const deviceInfo = {
  name: getDeviceName(),
  isTv: Platform.isTV,
  platform: Platform.OS,
  getLocale: () => getLocales()[0].languageTag,
  getTimeZone,
  uses24HourClock,
};
