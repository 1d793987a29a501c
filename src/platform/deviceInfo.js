import { Platform } from 'react-native';
import { getDeviceNameSync } from 'react-native-device-info';
import {
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';

export const deviceInfo = {
  name: getDeviceNameSync(),
  isTv: Platform.isTV,
  platform: Platform.OS,
  getLocale: () => getLocales()[0].languageTag,
  getTimeZone,
  uses24HourClock,
};
