import {
  createPeer,
  DISCONNECTED_TIMEOUT_MS,
  NEGOTIATION_TIMEOUT_MS,
} from '@controllers/peer/peer';
import { createFakeWebrtc } from '../../support/fakes/webrtc';

const VIDEO_SDP = JSON.stringify({ kinds: ['video'] });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openPeer({ isPolite = false } = {}) {
  const webrtc = createFakeWebrtc();
  const signals = [];
  const onError = jest.fn();
  const onStateChange = jest.fn();
  const peer = createPeer({
    webrtc,
    iceServers: [],
    isPolite,
    sendSignal: signal => signals.push(signal),
    onStateChange,
    onError,
  });
  const countIceRestarts = () =>
    signals.filter(({ sdp }) => JSON.parse(sdp).iceRestart).length;
  return {
    peer,
    connection: webrtc.connections[0],
    signals,
    countIceRestarts,
    onError,
    onStateChange,
  };
}

async function negotiateVideo() {
  const context = openPeer();
  await context.peer.negotiateKinds(['video']);
  await context.peer.receiveSignal({
    type: 'answer',
    sdp: VIDEO_SDP,
    offerNumber: 1,
  });
  return context;
}

async function connectPeer() {
  const context = await negotiateVideo();
  context.connection.setConnectionState('connected');
  return context;
}

it('never offers on the polite side', async () => {
  const { peer, signals } = openPeer({ isPolite: true });

  await peer.negotiateKinds(['video', 'audio']);
  await peer.restartIfInterrupted();

  expect(signals).toEqual([]);
});

it('answers a trackless offer as sendrecv', async () => {
  const { peer, connection, signals } = openPeer({ isPolite: true });

  await peer.receiveSignal({ type: 'offer', sdp: VIDEO_SDP, offerNumber: 3 });

  expect(connection.transceivers[0].direction).toBe('sendrecv');
  expect(signals).toMatchObject([{ type: 'answer', offerNumber: 3 }]);
});

it('queues a candidate that arrives before the description', async () => {
  const { peer, connection } = openPeer({ isPolite: true });
  const candidate = { candidate: 'candidate:1', sdpMid: '0' };

  await peer.receiveSignal({ type: 'candidate', candidate });
  await peer.receiveSignal({ type: 'offer', sdp: VIDEO_SDP, offerNumber: 1 });

  expect(connection.candidates).toEqual([candidate]);
});

it('ignores the answer to a superseded offer', async () => {
  const { peer, connection } = openPeer();
  await peer.negotiateKinds(['video']);
  await peer.negotiateKinds(['video', 'audio']);

  await peer.receiveSignal({ type: 'answer', sdp: VIDEO_SDP, offerNumber: 1 });

  expect(connection.signalingState).toBe('have-local-offer');
});

it('repeats an offer that gets no answer', async () => {
  const { peer, countIceRestarts } = openPeer();
  await peer.negotiateKinds(['video']);

  await jest.advanceTimersByTimeAsync(2 * NEGOTIATION_TIMEOUT_MS);

  expect(countIceRestarts()).toBe(2);
});

it('repeats an unanswered offer if the transport connected during its creation', async () => {
  const { peer, connection, countIceRestarts } = await negotiateVideo();
  const createOffer = connection.createOffer.bind(connection);
  jest.spyOn(connection, 'createOffer').mockImplementationOnce(options => {
    connection.setConnectionState('connected');
    return createOffer(options);
  });
  await peer.negotiateKinds(['video', 'audio']);

  await jest.advanceTimersByTimeAsync(NEGOTIATION_TIMEOUT_MS);

  expect(countIceRestarts()).toBe(1);
});

describe('restartIfInterrupted', () => {
  it('repeats an unanswered offer of a connected transport', async () => {
    const { peer, countIceRestarts } = await connectPeer();
    await peer.negotiateKinds(['video', 'audio']);

    await peer.restartIfInterrupted();

    expect(countIceRestarts()).toBe(1);
  });

  it('restarts a transport that has not connected', async () => {
    const { peer, countIceRestarts } = await negotiateVideo();

    await peer.restartIfInterrupted();

    expect(countIceRestarts()).toBe(1);
  });

  it('leaves an established connection unchanged', async () => {
    const { peer, countIceRestarts } = await connectPeer();

    await peer.restartIfInterrupted();

    expect(countIceRestarts()).toBe(0);
  });
});

it('restarts ICE when the transport stays disconnected', async () => {
  const { connection, countIceRestarts, onStateChange } = await connectPeer();

  connection.setConnectionState('disconnected');
  await jest.advanceTimersByTimeAsync(DISCONNECTED_TIMEOUT_MS);

  expect(onStateChange).toHaveBeenLastCalledWith('reconnecting');
  expect(countIceRestarts()).toBe(1);
});

it('does not restart ICE when the transport recovers by itself', async () => {
  const { connection, countIceRestarts } = await connectPeer();

  connection.setConnectionState('disconnected');
  connection.setConnectionState('connected');
  await jest.advanceTimersByTimeAsync(NEGOTIATION_TIMEOUT_MS);

  expect(countIceRestarts()).toBe(0);
});

it('reports a replaceTrack that resolves without replacing the track', async () => {
  const { peer, connection, onError } = await connectPeer();
  connection.transceivers[0].sender.replaceTrack = async () => {};

  await peer.setLocalTrack('video', { kind: 'video' });

  expect(onError).toHaveBeenCalledWith(
    new Error('replaceTrack failed for the video sender.'),
  );
});

it('releases remote tracks on close', async () => {
  const { peer, connection } = await connectPeer();

  peer.close();

  expect(connection.transceivers[0].receiver.track.isReleased).toBe(true);
});
