import { AppState } from 'react-native';
import { subscribeToEvent } from '@api/socket';
import { i18n } from '@i18n';
import {
  selectCurrentCall,
  selectIsCallShowing,
  useCallStore,
} from '@store/callStore';
import { resetMonitorStore, useMonitorStore } from '@store/monitorStore';
import { useSessionStore } from '@store/sessionStore';
import { showToast } from '@store/toastStore';
import { createCameraMode } from './cameraMode';
import { createCameraSide } from './cameraSide';
import { createSignaling } from './signaling';
import { createViewerSide } from './viewerSide';

// A stop is deliberate, and a toast must not cover a ringing call.
const SILENT_END_REASONS = ['stopped', 'call'];
// Every other reason also ends the live view, whose screen then explains it.
const RECORDER_END_REASONS = ['mediaFailed', 'storageFull', 'recorderFailed'];

/** Tells the member who started a recording, and whoever watches its camera, why it ended. */
function announceRecordingEnd({ cameraId, startedBy, reason }) {
  const { liveView } = useMonitorStore.getState();
  const isConcerned =
    liveView?.cameraId === cameraId
      ? RECORDER_END_REASONS.includes(reason)
      : startedBy === useSessionStore.getState().member.id;
  if (isConcerned && !SILENT_END_REASONS.includes(reason)) {
    const reasonText = i18n.t(`monitor.endReasons.${reason}.title`);
    showToast(
      i18n.t('monitor.recording.ended', { reason: reasonText }),
      'warning',
    );
  }
}

export function createMonitorController({ adapters }) {
  const signaling = createSignaling(adapters.crashReporter);
  const camera = createCameraSide({ adapters, signaling });
  const viewer = createViewerSide({ adapters, signaling });
  const cameraMode = createCameraMode(adapters.crashReporter);
  let unsubscribers = [];

  /** Returns the end reason if this device must not send video now. */
  function findRefusalReason() {
    if (selectIsCallShowing(useCallStore.getState())) {
      return 'call';
    }
    const hasConsent =
      useSessionStore.getState().member.role === 'patient' || cameraMode.isOn();
    // In the background, the watched person would not see the camera mark.
    return hasConsent && AppState.currentState !== 'background'
      ? null
      : 'notOnScreen';
  }

  function handleStart(stream) {
    const isCamera = stream.cameraId === useSessionStore.getState().sessionId;
    const refusalReason = isCamera ? findRefusalReason() : 'stopped';
    if (stream.streamId === viewer.getStreamId()) {
      viewer.openPeer(stream);
    } else if (refusalReason) {
      signaling.reportStop(stream.streamId, refusalReason);
    } else {
      camera.startStream(stream).catch(adapters.crashReporter.recordError);
    }
  }

  function handleSignal(signal) {
    const side = signal.streamId === viewer.getStreamId() ? viewer : camera;
    side.receiveSignal(signal);
  }

  function handleEnd(stream) {
    camera.closeStreams([stream.streamId]);
    if (stream.streamId === viewer.getStreamId()) {
      viewer.handleEnd(stream.reason);
    } else if (stream.kind === 'recording') {
      announceRecordingEnd(stream);
    }
  }

  /** Ends each stream that only the server or only this camera knows. A stream never resumes. */
  function handleState({ streamIds }) {
    camera.closeStreams(
      camera.listStreamIds().filter(id => !streamIds.includes(id)),
    );
    const localIds = [...camera.listStreamIds(), viewer.getStreamId()];
    streamIds
      .filter(id => !localIds.includes(id))
      .forEach(id => signaling.reportStop(id, 'disconnected'));
    cameraMode.synchronize();
  }

  function handleDisconnect() {
    camera.interruptStreams('disconnected');
    viewer.interruptView('disconnected');
  }

  function handleCalls(state) {
    if (selectIsCallShowing(state)) {
      camera.interruptStreams('call');
    }
    if (selectCurrentCall(state)) {
      viewer.interruptView('call');
    }
  }

  function endQuietWatch(reason) {
    camera.interruptStreams(reason);
    cameraMode.exit();
  }

  function handleAppState(appState) {
    if (appState === 'background') {
      endQuietWatch('notOnScreen');
      viewer.interruptView('stopped');
    }
  }

  return {
    watchCamera: viewer.watchCamera,
    flipRemoteCamera: viewer.flipRemoteCamera,
    stopWatching() {
      viewer.interruptView('stopped');
      useMonitorStore.setState({ liveView: null });
    },

    setPreviewing: camera.setPreviewing,
    flipOwnCamera: () =>
      camera
        .flipCamera()
        .catch(() => showToast(i18n.t('monitor.singleCamera'), 'warning')),
    enterCameraMode: cameraMode.enter,
    interruptStreams: camera.interruptStreams,
    dismissQuietWatch: () => endQuietWatch('touched'),

    start() {
      const appStateSubscription = AppState.addEventListener(
        'change',
        handleAppState,
      );
      unsubscribers = [
        () => appStateSubscription.remove(),
        useCallStore.subscribe(handleCalls),
        subscribeToEvent('disconnect', handleDisconnect),
        subscribeToEvent('monitor:start', handleStart),
        subscribeToEvent('monitor:signal', handleSignal),
        subscribeToEvent('monitor:end', handleEnd),
        subscribeToEvent('monitor:state', handleState),
        subscribeToEvent('monitor:disabled', () => endQuietWatch('disabled')),
      ];
    },

    stop() {
      unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
      handleDisconnect();
      camera.release();
      resetMonitorStore();
    },
  };
}
