import { UNANSWERED_CLOSE_DELAY_MS } from '@controllers/call/linkClosing';
import { useCallMediaStore } from '@store/callMediaStore';
import {
  buildActiveCall,
  buildBroadcast,
  buildRingingCall,
  haru,
  ken,
  maria,
} from '../../support/callFactories';
import {
  advanceTime,
  disconnectSocket,
  listCallIds,
  listSentPayloads,
  receiveCall,
  receiveOffer,
  refuseCommand,
  runAction,
  startCallController,
} from '../../support/callHarness';

jest.mock('@api/socket', () => require('../../support/stubSocket'));

describe('while ringing', () => {
  it('negotiates only video on the callee and opens no device', async () => {
    const { webrtc } = startCallController(haru);

    await receiveCall(buildRingingCall(maria, haru));

    expect(webrtc.connections[0].getKinds()).toEqual(['video']);
    expect(webrtc.capturedTracks).toEqual([]);
  });

  it("opens the caller's camera and sends nothing", async () => {
    const { webrtc } = startCallController(maria);

    await receiveCall(buildRingingCall(maria, haru));
    await receiveOffer(haru, { kinds: ['video'] });

    expect(webrtc.getOpenKinds()).toEqual(['video']);
    expect(webrtc.connections[0].getSentKinds()).toEqual([]);
  });

  it('does not connect a device that the server left out of the early sessions', async () => {
    const { webrtc } = startCallController(haru);

    await receiveCall(buildRingingCall(maria, haru, { earlySessions: [] }));

    expect(webrtc.connections).toEqual([]);
  });
});

describe('on answer', () => {
  it('sends video and audio before the acknowledgement arrives', async () => {
    const { controller, webrtc } = startCallController(haru);
    await receiveCall(buildRingingCall(maria, haru));

    await runAction(() => controller.answerCall('call-1'));

    expect(webrtc.connections[0].getSentKinds()).toEqual(['video', 'audio']);
  });

  it('releases the devices when another member won the answer', async () => {
    const { controller, webrtc } = startCallController(maria);
    await receiveCall(buildBroadcast(haru));
    await runAction(() => controller.answerCall('call-1'));

    await refuseCommand('call:answer', 'already_answered');

    expect(webrtc.getOpenKinds()).toEqual([]);
  });

  it('keeps no negotiated audio when a refusal leaves the call ringing', async () => {
    const { controller, webrtc } = startCallController(maria);
    await receiveCall(buildRingingCall(ken, maria));
    await runAction(() => controller.answerCall('call-1'));

    await refuseCommand('call:answer', 'too_many_calls');

    expect(
      webrtc.getOpenConnections().map(connection => connection.getKinds()),
    ).toEqual([['video']]);
  });

  it('keeps the connection when the socket drops before the acknowledgement', async () => {
    const { controller, webrtc } = startCallController(maria);
    await receiveCall(buildRingingCall(ken, maria));
    await runAction(() => controller.answerCall('call-1'));

    await disconnectSocket();
    await refuseCommand('call:answer', 'offline');

    expect(webrtc.connections).toHaveLength(1);
  });
});

describe('when one staff member answers a broadcast', () => {
  async function answerBroadcast() {
    const { webrtc } = startCallController(haru);
    await receiveCall(buildBroadcast(haru));
    const [unansweredConnection, answeredConnection] = webrtc.connections;
    await receiveCall(buildActiveCall([haru, ken]));
    return { webrtc, answeredConnection, unansweredConnection };
  }

  it('keeps their early connection and closes the others', async () => {
    const { webrtc, answeredConnection } = await answerBroadcast();

    await advanceTime(UNANSWERED_CLOSE_DELAY_MS);

    expect(webrtc.getOpenConnections()).toHaveLength(1);
    expect(webrtc.getOpenConnections()[0]).toBe(answeredConnection);
  });

  it('sends nothing on a connection that has yet to close', async () => {
    const { webrtc } = startCallController(haru);
    await receiveCall(buildBroadcast(haru));
    await receiveOffer(maria, { kinds: ['video'] });
    await receiveOffer(ken, { kinds: ['video'] });

    await receiveCall(buildActiveCall([haru, ken]));

    expect(
      webrtc.getOpenConnections().map(connection => connection.getSentKinds()),
    ).toEqual([[], ['video']]);
  });

  it('ignores the state of a connection that has yet to close', async () => {
    const { unansweredConnection } = await answerBroadcast();

    await runAction(() => unansweredConnection.setConnectionState('connected'));

    expect(useCallMediaStore.getState().peers).toEqual({});
  });
});

describe('when a colleague answers a broadcast', () => {
  async function loseBroadcast() {
    const { webrtc } = startCallController(maria);
    await receiveCall(buildBroadcast(haru));
    await receiveCall(buildActiveCall([haru, ken]));
    return webrtc.connections[0];
  }

  it('stops ringing at once', async () => {
    await loseBroadcast();

    expect(listCallIds()).toEqual([]);
  });

  it('closes the early connection', async () => {
    const connection = await loseBroadcast();

    await advanceTime(UNANSWERED_CLOSE_DELAY_MS);

    expect(connection.connectionState).toBe('closed');
  });

  it('sends no signal for a connection that has yet to close', async () => {
    const connection = await loseBroadcast();

    connection.emitEvent('icecandidate', { candidate: { toJSON: () => ({}) } });

    expect(listSentPayloads('call:signal')).toMatchObject([
      { data: { type: 'offer' } },
    ]);
  });
});
