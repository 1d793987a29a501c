import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@components/ui';
import { getGroupTime, getParticipantName } from '@utils/callHistory';
import { preventWordBreaks } from '@utils/lineBreaks';
import { formatDateTime, formatTime } from '@utils/time';

const APPEARANCE_BY_RESPONSE = {
  answered: { icon: 'account-check', tone: 'success' },
  declined: { icon: 'account-cancel', tone: 'neutral' },
  unanswered: { icon: 'account-clock', tone: 'warning' },
  ringing: { icon: 'phone-ring', tone: 'primary' },
};

const getResponse = ({ joinedAt, endReason }) => {
  if (joinedAt) {
    return 'answered';
  }
  if (!endReason) {
    return 'ringing';
  }
  return endReason === 'declined' ? 'declined' : 'unanswered';
};

const CallTimeline = ({ call }) => {
  const { t } = useTranslation();
  const recipients = call.participants.filter(
    ({ memberId }) => memberId !== call.callerId,
  );
  const formatStepTime = timestamp =>
    timestamp ? formatTime(getGroupTime(call, timestamp)) : undefined;

  return (
    <ListGroup>
      <ListRow
        icon={call.kind === 'broadcast' ? 'bullhorn' : 'phone-outgoing'}
        title={t(`history.detail.started.${call.kind}`, {
          name: preventWordBreaks(getParticipantName(call, call.callerId)),
        })}
        subtitle={formatDateTime(getGroupTime(call, call.startedAt))}
      />
      {recipients.map(participant => {
        const response = getResponse(participant);
        return (
          <ListRow
            key={participant.memberId}
            {...APPEARANCE_BY_RESPONSE[response]}
            title={t(`history.detail.response.${response}`, {
              name: preventWordBreaks(participant.displayName),
            })}
            subtitle={formatStepTime(participant.joinedAt)}
          />
        );
      })}
      {call.endedAt && (
        <ListRow
          icon="phone-hangup"
          tone="neutral"
          title={t(`history.detail.ended.${call.endReason}`)}
          subtitle={formatStepTime(call.endedAt)}
        />
      )}
    </ListGroup>
  );
};

export default CallTimeline;
