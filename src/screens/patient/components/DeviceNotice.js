import { useTranslation } from 'react-i18next';
import { useGroup } from '@api/services/groups';
import PatientNotice from '@components/PatientNotice';
import { usePermission } from '@hooks/usePermission';
import { useButtonFeedbackStore } from '@store/buttonStore';
import { useIsOffline } from '@store/connectionStore';
import { preventLineBreaks } from '@utils/lineBreaks';

/** Says what keeps this device from making a full call: its connection or a permission. */
const DeviceNotice = ({ isDimmed }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const phoneNumber = useGroup().data?.phoneNumber;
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
        message={
          phoneNumber
            ? t('patient.home.offlineWithNumber', {
                phoneNumber: preventLineBreaks(phoneNumber),
              })
            : t('patient.home.offline')
        }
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
