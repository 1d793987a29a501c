import { Linking, Platform } from 'react-native';
import { i18n } from '@i18n';
import { showToast } from '@store/toastStore';
import { buildPhoneUrl } from '@utils/urls';

const MAP_URL_PREFIX = Platform.OS === 'ios' ? 'maps:0,0?q=' : 'geo:0,0?q=';

/** Resolves to true if another app opened `url`, or to false after showing an error. */
const openLink = async url => {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    showToast(i18n.t('alerts.care.cannotOpen'), 'danger');
    return false;
  }
};

export const openMap = address =>
  openLink(MAP_URL_PREFIX + encodeURIComponent(address));

export const openDialer = phoneNumber => openLink(buildPhoneUrl(phoneNumber));
