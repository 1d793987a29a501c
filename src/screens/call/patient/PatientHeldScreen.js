import { useTranslation } from 'react-i18next';
import { formatShortNames } from '@utils/callText';
import CallAvatars from '../components/CallAvatars';
import CallStatusLayout from '../components/CallStatusLayout';
import PatientCallText from './PatientCallText';
import PatientHangUpButton from './PatientHangUpButton';

const PatientHeldScreen = ({ call }) => {
  const { t } = useTranslation();
  const holder =
    call.joinedOthers.find(other => other.isHolding) ?? call.joinedOthers[0];

  return (
    <CallStatusLayout
      gradient="call"
      picture={<CallAvatars members={[holder]} badge="held" />}
      actions={
        <PatientHangUpButton
          isProtected={call.isEmergency}
          variant="translucent"
        />
      }
    >
      <PatientCallText
        title={t('calls.patient.heldTitle', {
          name: formatShortNames([holder]),
        })}
        message={t('calls.patient.heldMessage')}
      />
    </CallStatusLayout>
  );
};

export default PatientHeldScreen;
