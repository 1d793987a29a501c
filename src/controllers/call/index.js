import { AppState } from 'react-native';
import { createBestEffortSender } from '@api/bestEffortSender';
import { subscribeToEvent } from '@api/socket';
import { useCallMediaStore } from '@store/callMediaStore';
import { resetCallStore, useCallStore } from '@store/callStore';
import { useConnectionStore } from '@store/connectionStore';
import { createCallMedia } from './callMedia';
import { createCallRegistry } from './callRegistry';
import { createAutoAnswerTimer, createOfflineTimer } from './callTimers';
import { createCameraFlips, FLIP_FAILURE_SIGNAL } from './cameraFlips';
import { createCommands, RACE_ERROR_CODES } from './commands';
import { createMesh } from './mesh';
import { createReconnection } from './reconnection';
import { createSignalRouter } from './signalRouter';
import { createStatusReporter } from './statusReporter';
import { createSystemResources } from './systemResources';

/** Each of these events carries the whole call, as `call:update` does. */
const CALL_EVENTS = [
  'call:invite',
  'call:answer',
  'call:reject',
  'call:hold',
  'call:end',
  'call:missed',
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
  const commands = createCommands(registry);
  const reconnection = createReconnection({ registry, commands });
  const mesh = createMesh({
    webrtc: adapters.webrtc,
    sendSignal,
    onError: recordError,
  });
  const signalRouter = createSignalRouter({ mesh, sendSignal });
  const callMedia = createCallMedia({ adapters, mesh });
  const cameraFlips = createCameraFlips({ callMedia, sendSignal });
  const statusReporter = createStatusReporter(sendBestEffort);
  const observers = [
    statusReporter,
    createSystemResources(adapters),
    createAutoAnswerTimer(commands.answerCall),
    createOfflineTimer(registry.leaveCallOffline),
  ];
  let unsubscribers = [];

  const synchronizeObservers = () =>
    observers.forEach(observer => observer.synchronize());

  function handleCallList({ calls, iceServers }) {
    mesh.setIceServers(iceServers);
    mesh.restartInterruptedPeers();
    statusReporter.reset();
    reconnection.applyCallList(calls);
    statusReporter.synchronize();
  }

  function handleSignal(signal) {
    if (signal.data.type === FLIP_FAILURE_SIGNAL) {
      cameraFlips.handleFlipFailure();
    } else {
      signalRouter.routeSignal(signal);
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
    answerCall: reconnection.answerCallWhenConnected,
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
        subscribeToEvent('call:update', reconnection.applyCallUpdate),
        subscribeToEvent('call:state', handleCallList),
        subscribeToEvent('disconnect', reconnection.invalidateCallList),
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
      reconnection.cancelDeferredAnswer();
      registry.clear();
    },
  };
}
