import { i18n } from '@i18n';
import { selectSoundingAlerts, useAlertStore } from '@store/alertStore';
import { useCallStore } from '@store/callStore';
import { useSessionStore } from '@store/sessionStore';
import { showToast } from '@store/toastStore';
import { formatShortNames } from '@utils/callText';

/** Staff see these as a toast over the screen that they return to. */
const TOAST_TYPES = ['ended', 'left', 'missed', 'heldPartyOffline'];
const FAILURE_REASONS = ['disconnected', 'mediaFailed'];

const isPatientDevice = () =>
  useSessionStore.getState().member.role === 'patient';

const isAlertCoveringScreen = () =>
  selectSoundingAlerts(
    useAlertStore.getState(),
    useSessionStore.getState().member.id,
  ).length > 0;

function describeIncomingOutcome(previous, next) {
  if (next.self?.state === 'joined' || next.self?.endReason === 'declined') {
    // This member responded on another device.
    return null;
  }
  const answerer = next.participants.find(
    ({ memberId }) => memberId === next.answeredById,
  );
  if (answerer && !previous.self) {
    return { type: 'answeredElsewhere', members: [answerer] };
  }
  // An unanswered emergency continues as an alert.
  return previous.isUnansweredEmergency
    ? null
    : { type: 'missed', members: [previous.inviter] };
}

function describeJoinedOutcome(previous, next) {
  const endReason = next.endReason ?? next.self.endReason;
  if (previous.joinedOthers.length > 0) {
    const failureType =
      previous.isHolding && !isPatientDevice()
        ? 'heldPartyOffline'
        : 'connectionLost';
    return {
      type: FAILURE_REASONS.includes(endReason) ? failureType : 'ended',
      members: previous.joinedOthers,
    };
  }
  if (previous.isUnansweredEmergency) {
    // The patient's home screen says that staff are still being alerted.
    return null;
  }
  return {
    type: endReason === 'away' ? 'away' : 'disconnected',
    members: previous.ringingOthers,
  };
}

function showOutcome(outcome) {
  const isPatient = isPatientDevice();
  const hasCall = useCallStore.getState().calls.length > 0;
  const needsToast =
    TOAST_TYPES.includes(outcome.type) || isAlertCoveringScreen();
  if (!hasCall && (isPatient || !needsToast)) {
    useCallStore.setState({ outcome });
  } else if (!isPatient) {
    const { type, members } = outcome;
    showToast(
      i18n.t(`calls.toast.${type}`, {
        name: formatShortNames(members),
        count: members.length,
      }),
      'primary',
    );
  }
}

/** Tells the user why the call that was `previous` no longer involves this device. */
export function announceCallEnd(previous, next) {
  const outcome = previous.isJoined
    ? describeJoinedOutcome(previous, next)
    : describeIncomingOutcome(previous, next);
  if (outcome) {
    showOutcome(outcome);
  }
}

/** Tells the user who has left a call that continues. */
export function announceDepartures(previous, next) {
  for (const participant of next.participants.filter(
    ({ state }) => state === 'left',
  )) {
    const isSameMember = ({ memberId }) => memberId === participant.memberId;
    if (previous.joinedOthers.some(isSameMember)) {
      showOutcome({ type: 'left', members: [participant] });
    } else if (previous.ringingOthers.some(isSameMember)) {
      showOutcome({
        type: participant.endReason === 'away' ? 'away' : 'disconnected',
        members: [participant],
      });
    }
  }
}
