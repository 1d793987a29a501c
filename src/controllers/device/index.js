import { updateCachedDevice } from '@api/services/devices';
import { updateCachedSensor } from '@api/services/sensors';
import { subscribeToEvent } from '@api/socket';
import { i18n } from '@i18n';
import { usePushStore } from '@store/pushStore';
import { showToast } from '@store/toastStore';
import { formatNotice } from '@utils/noticeText';

const showNoticeToast = notice => {
  if (usePushStore.getState().isOverLockScreen) {
    return;
  }
  const { title, body } = formatNotice(notice, i18n.t);
  showToast(`${title}\n${body}`, 'warning');
};

/** Keeps cached devices and sensors live, and announces new notices. */
export const createDeviceController = () => {
  let unsubscribers = [];
  return {
    start() {
      unsubscribers = [
        subscribeToEvent('device:update', updateCachedDevice),
        subscribeToEvent('sensor:reading', updateCachedSensor),
        subscribeToEvent('notice:open', showNoticeToast),
      ];
    },
    stop() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
};
