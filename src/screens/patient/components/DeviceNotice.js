import { useTranslation } from 'react-i18next';
import PatientNotice from '@components/PatientNotice';
import { useDialableNumber } from '@hooks/useDialableNumber';
import { useOfflineAdvice } from '@hooks/useOfflineAdvice';
import { usePermission } from '@hooks/usePermission';
import { useButtonFeedbackStore } from '@store/buttonStore';
import { useIsOffline } from '@store/connectionStore';

/** Says what keeps this device from making a full call: its connection or a permission. */
const DeviceNotice = ({ isDimmed }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const offlineAdvice = useOfflineAdvice();
  const hasPhoneButton = useDialableNumber() !== null;
  const camera = usePermission('camera');
  const microphone = usePermission('microphone');
  const hasUnsentPress = useButtonFeedbackStore(state => state.hasSendFailed);

  // EmergencyNotice already reports the lost connection, with the phone number.
  if (hasUnsentPress) {
    return null;
  }

  if (isOffline) {
    return (
      <PatientNotice
        icon="cloud-off-outline"
        isDimmed={isDimmed}
        title={t('patient.home.offlineTitle')}
        message={hasPhoneButton ? null : offlineAdvice}
      />
    );
  }
  if (microphone.isRefused || camera.isRefused) {
    return (
      <PatientNotice
        icon={microphone.isRefused ? 'microphone-off' : 'video-off'}
        isDimmed={isDimmed}
        title={
          microphone.isRefused
            ? t('patient.home.microphoneOff')
            : t('patient.home.cameraOff')
        }
        message={t('patient.home.permissionHelp')}
      />
    );
  }
  return null;
};

export default DeviceNotice;
