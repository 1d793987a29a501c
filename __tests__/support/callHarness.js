/** Drives the real call controller. A test file that uses it mocks `@api/socket` with `./stubSocket`. */
import { AppState } from 'react-native';
import { act } from '@testing-library/react-native';
import { ApiError } from '@api/ApiError';
import { queryClient } from '@api/queryClient';
import { createCallController } from '@controllers/call';
import { useCallStore } from '@store/callStore';
import { useConnectionStore } from '@store/connectionStore';
import { setSession } from '@store/sessionStore';
import { useToastStore } from '@store/toastStore';
import {
  buildActiveCall,
  edith,
  getSessionId,
  haru,
  ken,
  maria,
} from './callFactories';
import { buildSession } from './factories';
import { createFakeAdapters } from './fakes';
import { dispatchSocketEvent, sentCommands } from './stubSocket';

let startedController;

beforeEach(() => {
  jest.useFakeTimers();
  sentCommands.length = 0;
});

afterEach(() => {
  act(() => startedController.stop());
  jest.useRealTimers();
});

export function signIn(member) {
  setSession(buildSession(member, { sessionId: getSessionId(member) }));
}

export function startCallController(member) {
  const adapters = createFakeAdapters();
  signIn(member);
  useConnectionStore.setState({ isConnected: true });
  queryClient.setQueryData(['members'], [maria, ken, haru, edith]);
  startedController = createCallController({ adapters });
  startedController.start();
  dispatchSocketEvent('call:state', { calls: [], iceServers: [] });
  return { controller: startedController, adapters, webrtc: adapters.webrtc };
}

export const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Runs `action` without waiting for its result, then lets pending promises settle. */
export const runAction = action =>
  act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });

export const receiveEvent = (event, payload) =>
  runAction(() => dispatchSocketEvent(event, payload));

export const receiveCall = call => receiveEvent('call:update', call);

export const disconnectSocket = () =>
  runAction(() => {
    useConnectionStore.setState({ isConnected: false });
    dispatchSocketEvent('disconnect');
  });

export const reconnectSocket = calls =>
  runAction(() => {
    useConnectionStore.setState({ isConnected: true });
    dispatchSocketEvent('call:state', { calls, iceServers: [] });
  });

export const receiveOffer = (
  sender,
  {
    kinds = ['video', 'audio'],
    offerNumber = 1,
    generation = 0,
    callId = 'call-1',
  } = {},
) =>
  receiveEvent('call:signal', {
    callId,
    fromSessionId: getSessionId(sender),
    data: {
      type: 'offer',
      sdp: JSON.stringify({ kinds }),
      offerNumber,
      generation,
    },
  });

/** Starts Maria's controller in a call with Haru whose media is connected. */
export async function connectCall() {
  const device = startCallController(maria);
  await receiveCall(buildActiveCall([maria, haru]));
  await receiveOffer(haru);
  const [connection] = device.webrtc.connections;
  await runAction(() => connection.setConnectionState('connected'));
  return { ...device, connection };
}

export const listCallIds = () =>
  useCallStore.getState().calls.map(({ id }) => id);

export const changeAppState = appState =>
  runAction(() => AppState.addEventListener.mock.lastCall[1](appState));

const listSentCommands = event =>
  sentCommands.filter(command => command.event === event);

export const listSentPayloads = event =>
  listSentCommands(event).map(({ payload }) => payload);

/** `index` selects one of the commands sent for `event`; the default is the last. */
export const acknowledgeCommand = (event, result, index = -1) =>
  runAction(() => listSentCommands(event).at(index).resolve(result));

export const refuseCommand = (event, code) =>
  runAction(() =>
    listSentCommands(event)
      .at(-1)
      .reject(new ApiError({ code, message: code })),
  );

export const getToastMessage = () => useToastStore.getState().toast?.message;
