import { sendCommand } from '@api/socket';
import { i18n } from '@i18n';
import { findCall } from '@store/callStore';
import { showErrorToast, showToast } from '@store/toastStore';

export const FLIP_FAILURE_SIGNAL = 'flipFailure';

/** Switches between front and back cameras, on this device and on request of the other side. */
export function createCameraFlips({ callMedia, sendSignal }) {
  return {
    flipOwnCamera: () =>
      callMedia
        .flipCamera()
        .catch(() => showToast(i18n.t('calls.toast.ownFlipFailed'), 'warning')),

    flipRemoteCamera: (callId, memberId) =>
      sendCommand('call:flipCamera', { callId, memberId }).catch(
        showErrorToast,
      ),

    handleFlipRequest({ callId, fromMemberId }) {
      const requester = findCall(callId)?.joinedOthers.find(
        ({ memberId }) => memberId === fromMemberId,
      );
      if (requester) {
        callMedia.flipCamera().catch(() =>
          sendSignal(callId, requester.sessionId, {
            type: FLIP_FAILURE_SIGNAL,
          }),
        );
      }
    },

    handleFlipFailure: () =>
      showToast(i18n.t('calls.toast.remoteFlipFailed'), 'warning'),
  };
}
