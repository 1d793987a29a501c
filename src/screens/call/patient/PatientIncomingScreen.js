import { useTranslation } from 'react-i18next';
import { useControllers } from '@hooks/useControllers';
import { useIsConnected } from '@store/connectionStore';
import { getShortName } from '@utils/names';
import CallAvatars from '../components/CallAvatars';
import CallStatusLayout from '../components/CallStatusLayout';
import PatientCallButton from './PatientCallButton';
import PatientCallText from './PatientCallText';

const PatientIncomingScreen = ({ call }) => {
  const { t } = useTranslation();
  const { answerCall } = useControllers().call;
  const isConnected = useIsConnected();
  const messageKey = call.isAutoAnswering
    ? 'calls.patient.autoAnswerMessage'
    : 'calls.patient.incomingMessage';

  return (
    <CallStatusLayout
      gradient="call"
      hasLargePicture
      picture={<CallAvatars isLarge members={[call.inviter]} />}
      actions={
        isConnected &&
        !call.isAutoAnswering && (
          <PatientCallButton onPress={() => answerCall(call.id)} />
        )
      }
    >
      <PatientCallText
        title={t('calls.patient.incomingTitle', {
          name: getShortName(call.inviter.displayName),
        })}
        message={t(isConnected ? messageKey : 'calls.tile.reconnecting')}
      />
    </CallStatusLayout>
  );
};

export default PatientIncomingScreen;
