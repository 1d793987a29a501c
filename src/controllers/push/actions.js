import { rejectCall } from '@api/services/push';
import { useConnectionStore } from '@store/connectionStore';
import { useSessionStore } from '@store/sessionStore';
import { navigateTo } from '@utils/navigation';
import { callBackByVideoOrPhone } from './callBack';

const SOCKET_TIMEOUT_MS = 10_000;

/** Resolves once the socket is connected, or after the timeout, so that the action shows its error. */
const waitForSocket = async () => {
  if (useConnectionStore.getState().isConnected) {
    return;
  }
  let unsubscribe;
  await new Promise(resolve => {
    unsubscribe = useConnectionStore.subscribe(
      state => state.isConnected && resolve(),
    );
    setTimeout(resolve, SOCKET_TIMEOUT_MS);
  });
  unsubscribe();
};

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
    case 'callBack': {
      const controllers = await startControllers();
      await waitForSocket();
      return callBackByVideoOrPhone(controllers, payload.nurseCallId);
    }
    case 'default':
      return openPayloadScreen(payload);
  }
};
