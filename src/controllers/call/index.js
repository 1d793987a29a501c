import { AppState } from 'react-native';
import { createBestEffortSender } from '@api/bestEffortSender';
import { reconnectNow, subscribeToEvent } from '@api/socket';
import { useCallMediaStore } from '@store/callMediaStore';
import { findCall, resetCallStore, useCallStore } from '@store/callStore';
import { useConnectionStore } from '@store/connectionStore';
import { useSessionStore } from '@store/sessionStore';
import { createCallMedia } from './callMedia';
import { createCallRegistry } from './callRegistry';
import { createAutoAnswerTimer, createOfflineTimer } from './callTimers';
import { createCameraFlips, FLIP_FAILURE_SIGNAL } from './cameraFlips';
import { createCommands, RACE_ERROR_CODES } from './commands';
import { toDeviceCall } from './deviceCall';
import { createMesh } from './mesh';
import { createStatusReporter } from './statusReporter';
import { createSystemResources } from './systemResources';

/** Each of these events carries the whole call. */
const CALL_EVENTS = [
  'call:invite',
  'call:answer',
  'call:reject',
  'call:hold',
  'call:end',
  'call:missed',
  'call:update',
];

/**
 * The server owns call state. Events and commands only write it to the call store; media,
 * timers and system resources are derived from the store, so an empty store is the teardown.
 */
export function createCallController({ adapters }) {
  const { recordError } = adapters.crashReporter;

  /** For signals and reports, which are repeated from the current state if one is lost. */
  const sendBestEffort = createBestEffortSender(adapters.crashReporter, [
    ...RACE_ERROR_CODES,
    'peer_unavailable',
  ]);

  const sendSignal = (callId, toSessionId, data) =>
    sendBestEffort('call:signal', { callId, toSessionId, data });

  const registry = createCallRegistry();
  const { leaveCall, rejoinCall, ...commands } = createCommands(registry);
  const mesh = createMesh({
    webrtc: adapters.webrtc,
    sendSignal,
    onError: recordError,
  });
  const callMedia = createCallMedia({ adapters, mesh });
  const cameraFlips = createCameraFlips({ callMedia, sendSignal });
  const statusReporter = createStatusReporter(sendBestEffort);
  const observers = [
    statusReporter,
    createSystemResources(adapters),
    createAutoAnswerTimer(answerCall),
    createOfflineTimer(registry.dropCall),
  ];
  let deferredAnswerCallId = null;
  let unsubscribers = [];

  const synchronizeObservers = () =>
    observers.forEach(observer => observer.synchronize());

  /** A notification's Answer button can start the app, so the answer waits for the call list. */
  async function answerCall(callId) {
    if (useConnectionStore.getState().isConnected) {
      await commands.answerCall(callId);
    } else {
      deferredAnswerCallId = callId;
      reconnectNow();
    }
  }

  function restoreCall(serverCall, leftCallIds) {
    const { id, isJoined, self } = toDeviceCall(
      serverCall,
      useSessionStore.getState(),
    );
    if (isJoined && leftCallIds.includes(id)) {
      // This device left while offline; the camera must not come back on.
      leaveCall(id);
    } else if (isJoined && !findCall(id)) {
      // The app restarted during the call.
      useCallStore.setState({
        isMuted: self.audio === 'off',
        isVideoOff: self.video === 'off',
      });
      rejoinCall(id);
    } else {
      registry.applyCall(serverCall);
    }
  }

  function handleCallList({ calls, iceServers }) {
    mesh.setIceServers(iceServers);
    mesh.restartInterruptedPeers();
    useCallStore
      .getState()
      .calls.filter(
        known =>
          !known.isProvisional && !calls.some(({ id }) => id === known.id),
      )
      .forEach(({ id }) => registry.dropCall(id));
    statusReporter.reset();
    const leftCallIds = registry.takeSuppressedCallIds();
    calls.forEach(call => restoreCall(call, leftCallIds));
    statusReporter.synchronize();
    if (deferredAnswerCallId) {
      commands.answerCall(deferredAnswerCallId);
      deferredAnswerCallId = null;
    }
  }

  function handleSignal(signal) {
    if (signal.data.type === FLIP_FAILURE_SIGNAL) {
      cameraFlips.handleFlipFailure();
    } else {
      mesh.receiveSignal(signal);
    }
  }

  function handleAppState(appState) {
    useCallStore.setState({ isForeground: appState !== 'background' });
    if (appState === 'active') {
      callMedia.retryFailedCaptures().catch(recordError);
    }
  }

  return {
    ...commands,
    answerCall,
    flipOwnCamera: cameraFlips.flipOwnCamera,
    flipRemoteCamera: cameraFlips.flipRemoteCamera,
    toggleMute: () =>
      useCallStore.setState(({ isMuted }) => ({ isMuted: !isMuted })),
    toggleVideo: () =>
      useCallStore.setState(({ isVideoOff }) => ({ isVideoOff: !isVideoOff })),
    dismissOutcome: () => useCallStore.setState({ outcome: null }),

    start() {
      const appStateSubscription = AppState.addEventListener(
        'change',
        handleAppState,
      );
      handleAppState(AppState.currentState);
      unsubscribers = [
        () => appStateSubscription.remove(),
        useCallStore.subscribe(callMedia.synchronize),
        ...[useCallStore, useCallMediaStore, useConnectionStore].map(store =>
          store.subscribe(synchronizeObservers),
        ),
        ...CALL_EVENTS.map(event =>
          subscribeToEvent(event, registry.applyCall),
        ),
        subscribeToEvent('call:state', handleCallList),
        subscribeToEvent('call:iceServers', ({ iceServers }) =>
          mesh.setIceServers(iceServers),
        ),
        subscribeToEvent('call:signal', handleSignal),
        subscribeToEvent('call:flipCamera', cameraFlips.handleFlipRequest),
      ];
    },

    stop() {
      resetCallStore();
      unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
      deferredAnswerCallId = null;
      registry.clear();
    },
  };
}
