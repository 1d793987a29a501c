import { useTranslation } from 'react-i18next';
import { useMemberList } from '@api/services/members';
import { useIsConnected } from '@store/connectionStore';
import { formatNameList, getShortName } from '@utils/names';
import CallAvatars from '../components/CallAvatars';
import CallStatusLayout from '../components/CallStatusLayout';
import PatientCallText from './PatientCallText';
import PatientHangUpButton from './PatientHangUpButton';

/** Returns the members to picture, and the sentence that names them. */
function useRecipients(call) {
  const { t } = useTranslation();
  const { data: members = [] } = useMemberList();
  const isBroadcasting = call.ringingOthers.length === 0;
  const recipients = isBroadcasting
    ? members.filter(({ id }) => call.recipientIds.includes(id))
    : call.ringingOthers;
  if (recipients.length === 0) {
    return { recipients, message: t('calls.tile.ringing') };
  }

  const names = recipients.map(({ displayName }) => getShortName(displayName));
  if (isBroadcasting && call.recipientCount > names.length) {
    names.push(
      t('calls.patient.others', { count: call.recipientCount - names.length }),
    );
  }
  return {
    recipients,
    message: t('calls.patient.ringingNames', { name: formatNameList(names) }),
  };
}

const PatientOutgoingScreen = ({ call, waitingBadge }) => {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { recipients, message } = useRecipients(call);

  return (
    <CallStatusLayout
      gradient={call.isEmergency ? 'emergency' : 'call'}
      waitingBadge={waitingBadge}
      picture={<CallAvatars members={recipients} />}
      actions={<PatientHangUpButton isProtected variant="translucent" />}
    >
      <PatientCallText
        title={t(
          call.isEmergency
            ? 'calls.patient.emergencyTitle'
            : 'calls.patient.outgoingTitle',
        )}
        message={isConnected ? message : t('calls.tile.reconnecting')}
      />
    </CallStatusLayout>
  );
};

export default PatientOutgoingScreen;
