import { useTranslation } from 'react-i18next';
import { useControllers } from '@hooks/useControllers';
import { getShortName } from '@utils/names';
import CallAvatars from '../components/CallAvatars';
import CallStatusLayout from '../components/CallStatusLayout';
import PatientCallButton from './PatientCallButton';
import PatientCallText from './PatientCallText';

const PatientIncomingScreen = ({ call }) => {
  const { t } = useTranslation();
  const { answerCall } = useControllers().call;

  return (
    <CallStatusLayout
      gradient="call"
      picture={<CallAvatars members={[call.inviter]} />}
      actions={
        !call.isAutoAnswering && (
          <PatientCallButton onPress={() => answerCall(call.id)} />
        )
      }
    >
      <PatientCallText
        title={t('calls.patient.incomingTitle', {
          name: getShortName(call.inviter.displayName),
        })}
        message={t(
          call.isAutoAnswering
            ? 'calls.patient.autoAnswerMessage'
            : 'calls.patient.incomingMessage',
        )}
      />
    </CallStatusLayout>
  );
};

export default PatientIncomingScreen;
