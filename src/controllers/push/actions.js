import { rejectCall } from '@api/services/push';
import { useSessionStore } from '@store/sessionStore';
import { navigateTo } from '@utils/navigation';

const openPayloadScreen = ({ kind, nurseCallId }) => {
  if (useSessionStore.getState().member.role === 'patient') {
    return;
  }
  if (nurseCallId) {
    navigateTo('AlertDetail', { nurseCallId });
  } else if (kind === 'callEnded') {
    navigateTo('History');
  } else if (kind === 'notice') {
    navigateTo('Alerts');
  }
};

/** Runs a notification's action. `startControllers` starts the app's runtime if it is not running. */
export const runAction = async ({ actionId, payload }, startControllers) => {
  switch (actionId) {
    case 'answer':
      return (await startControllers()).call.answerCall(payload.callId);
    case 'decline':
      return rejectCall(payload.callId);
    case 'acknowledge':
      return (await startControllers()).alert.acknowledgeAlert(
        payload.nurseCallId,
      );
    case 'callBack':
      return (await startControllers()).alert.callPatientBack(
        payload.nurseCallId,
      );
    case 'default':
      return openPayloadScreen(payload);
  }
};
