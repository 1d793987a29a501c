import { createLocalMedia } from '@controllers/peer';
import { useCallMediaStore } from '@store/callMediaStore';
import { useCallStore } from '@store/callStore';
import { useSessionStore } from '@store/sessionStore';
import { planCaptureKinds, planPeers } from './mediaPlan';

const PERMISSION_NAMES = { video: 'camera', audio: 'microphone' };

/** Makes the camera, the microphone and `mesh` match the call store. An empty store releases them all. */
export function createCallMedia({ adapters: { webrtc, permissions }, mesh }) {
  const localMedia = createLocalMedia({
    webrtc,
    onChange: state => {
      synchronizePeers();
      useCallMediaStore.setState({ localMedia: state });
    },
  });

  function synchronizePeers() {
    const state = useCallStore.getState();
    const { videoTrack, audioTrack } = localMedia.getState();
    if (videoTrack) {
      // Disabling a video track stops the native camera without a new permission request.
      videoTrack.enabled = state.isForeground;
    }
    mesh.applyPlans(planPeers(state, useSessionStore.getState()), {
      video: state.isForeground ? videoTrack : null,
      audio: state.isMuted ? null : audioTrack,
    });
  }

  return {
    flipCamera: localMedia.flipCamera,

    synchronize() {
      const state = useCallStore.getState();
      if (state.calls.length > 0) {
        localMedia.setKinds(planCaptureKinds(state));
      } else {
        localMedia.release();
      }
      synchronizePeers();
    },

    /** Retries only with permission: on Android a request itself moves the app to the background and back. */
    async retryFailedCaptures() {
      for (const [kind, permissionName] of Object.entries(PERMISSION_NAMES)) {
        if ((await permissions.checkPermission(permissionName)) === 'granted') {
          await localMedia.retryCapture(kind);
        }
      }
    },
  };
}
