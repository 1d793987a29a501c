import moment from 'moment';
import { i18n } from '@i18n';
import { formatNameList, getShortName } from './names';
import { formatDuration } from './time';

/** Returns `timestamp` as a moment in the group's time zone, whose offset `record` carries. */
export const getGroupTime = (record, timestamp) =>
  moment(timestamp).utcOffset(record.utcOffsetMinutes);

export const formatInterval = (start, end) =>
  formatDuration((Date.parse(end) - Date.parse(start)) / 1000);

export const getParticipantName = (call, memberId) =>
  call.participants.find(participant => participant.memberId === memberId)
    .displayName;

/** Returns `live`, `answered`, `failed`, `missed` or `rejected`. */
const getCallOutcome = ({ state, endedAt, endReason }) => {
  if (!endedAt) {
    return 'live';
  }
  if (state !== 'ended') {
    return state;
  }
  return endReason === 'mediaFailed' ? 'failed' : 'answered';
};

const isIncoming = (call, viewerId) =>
  call.kind === 'broadcast' || call.calleeIds.includes(viewerId);

/** Returns the members whom a call is listed under: its caller if it came in, else its callees. */
export const getCounterpartIds = (call, viewerId) =>
  isIncoming(call, viewerId) ? [call.callerId] : call.calleeIds;

/** "Edith Moore" or "Haru and Edith". */
export const formatCallTitle = (call, viewerId) => {
  const names = getCounterpartIds(call, viewerId).map(memberId =>
    getParticipantName(call, memberId),
  );
  return formatNameList(names.length > 1 ? names.map(getShortName) : names);
};

const formatDirection = (call, viewerId) => {
  if (call.nurseCallId) {
    return i18n.t('alerts.kind.emergency');
  }
  if (call.kind === 'broadcast') {
    return i18n.t('history.direction.toAllStaff');
  }
  if (isIncoming(call, viewerId)) {
    return i18n.t('history.direction.toYou');
  }
  return call.callerId === viewerId
    ? i18n.t('history.direction.fromYou')
    : i18n.t('history.direction.from', {
        name: getShortName(getParticipantName(call, call.callerId)),
      });
};

const formatResult = call => {
  const outcome = getCallOutcome(call);
  if (outcome !== 'answered') {
    return i18n.t(`history.result.${outcome}`);
  }
  const name = getShortName(getParticipantName(call, call.answeredById));
  if (call.nurseCallId) {
    const delay = formatInterval(call.startedAt, call.answeredAt);
    return i18n.t('history.result.response', { name, delay });
  }
  const duration = formatDuration(call.durationSec);
  return call.kind === 'broadcast' ? `${name} · ${duration}` : duration;
};

/** "To all staff · missed" or "From you · 12 min". */
export const formatCallSummary = (call, viewerId) =>
  `${formatDirection(call, viewerId)} · ${formatResult(call)}`;

const APPEARANCE_BY_OUTCOME = {
  live: { icon: 'phone-in-talk', tone: 'success' },
  failed: { icon: 'phone-alert', tone: 'warning' },
  missed: { icon: 'phone-missed', tone: 'warning' },
  rejected: { icon: 'phone-cancel', tone: 'neutral' },
};

export const getCallAppearance = (call, viewerId) => {
  if (call.nurseCallId) {
    return { icon: 'alarm-light', tone: 'danger' };
  }
  const directionIcon = isIncoming(call, viewerId)
    ? 'phone-incoming'
    : 'phone-outgoing';
  return (
    APPEARANCE_BY_OUTCOME[getCallOutcome(call)] ?? {
      icon: call.calleeIds.length > 1 ? 'account-multiple' : directionIcon,
      tone: 'primary',
    }
  );
};
