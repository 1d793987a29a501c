import { STABLE_MEDIA_DELAY_MS } from '@controllers/call/callTimers';
import { UNANSWERED_CLOSE_DELAY_MS } from '@controllers/call/mesh';
import { useCallMediaStore } from '@store/callMediaStore';
import {
  buildActiveCall,
  buildBroadcast,
  buildCall,
  buildEndedCall,
  buildHeldCall,
  buildJoinedLeg,
  buildRingingCall,
  haru,
  ken,
  maria,
} from '../../support/callFactories';
import {
  advanceTime,
  changeAppState,
  connectCall,
  listCallIds,
  listSentPayloads,
  receiveCall,
  receiveEvent,
  receiveOffer,
  reconnectSocket,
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
});

describe('the connection report', () => {
  it('is not sent for media that fails at once', async () => {
    const { connection } = await connectCall();
    await advanceTime(STABLE_MEDIA_DELAY_MS - 1);

    await runAction(() => connection.setConnectionState('failed'));
    await advanceTime(STABLE_MEDIA_DELAY_MS);

    expect(listSentPayloads('call:connection')).toEqual([]);
  });

  it('is sent without delay when media is lost', async () => {
    const { connection } = await connectCall();
    await advanceTime(STABLE_MEDIA_DELAY_MS);
    await receiveCall(
      buildCall([
        buildJoinedLeg(maria, { isMediaConnected: true }),
        buildJoinedLeg(haru),
      ]),
    );

    await runAction(() => connection.setConnectionState('failed'));

    expect(listSentPayloads('call:connection').at(-1)).toEqual({
      callId: 'call-1',
      isMediaConnected: false,
    });
  });

  it('is sent once for stable media', async () => {
    const { controller } = await connectCall();

    await advanceTime(STABLE_MEDIA_DELAY_MS);
    await runAction(controller.toggleMute);

    expect(listSentPayloads('call:connection')).toEqual([
      { callId: 'call-1', isMediaConnected: true },
    ]);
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

describe('hold', () => {
  it.each([
    ['this member', [{ isHolding: true }, {}]],
    ['the other party', [{}, { isHolding: true }]],
  ])(
    'sends nothing when %s holds',
    async (_holder, [ownFields, otherFields]) => {
      const { connection } = await connectCall();

      await receiveCall(
        buildCall(
          [buildJoinedLeg(maria, ownFields), buildJoinedLeg(haru, otherFields)],
          { state: 'held' },
        ),
      );

      expect(connection.getSentKinds()).toEqual([]);
    },
  );

  it('keeps the mute after resuming', async () => {
    const { controller, connection } = await connectCall();
    await runAction(controller.toggleMute);
    await receiveCall(buildHeldCall(maria, haru));

    await receiveCall(buildActiveCall([maria, haru]));

    expect(connection.getSentKinds()).toEqual(['video']);
  });

  it('stops sending to the first call as soon as the second is answered', async () => {
    const { controller, connection } = await connectCall();
    await receiveCall(buildRingingCall(ken, maria, { id: 'call-2' }));

    await runAction(() => controller.answerCall('call-2'));

    expect(connection.getSentKinds()).toEqual([]);
  });
});

describe('camera and microphone', () => {
  it('closes the camera while video is off', async () => {
    const { controller, webrtc } = await connectCall();

    await runAction(controller.toggleVideo);

    expect(webrtc.getOpenKinds()).toEqual(['audio']);
  });

  it('continues with audio and reports the reason when the camera is denied', async () => {
    const { webrtc } = startCallController(haru);
    webrtc.captureFailures.video = 'denied';

    await receiveCall(buildActiveCall([maria, haru]));

    expect(webrtc.connections[0].getSentKinds()).toEqual(['audio']);
    expect(listSentPayloads('call:media')).toEqual([
      { callId: 'call-1', audio: 'on', video: 'denied' },
    ]);
  });

  it.each([
    ['granted', ['video', 'audio']],
    ['blocked', ['audio']],
  ])(
    'after the settings leave the camera %s, sends %j',
    async (status, expectedKinds) => {
      const { adapters, webrtc } = startCallController(haru);
      webrtc.captureFailures.video = 'denied';
      await receiveCall(buildActiveCall([maria, haru]));
      webrtc.captureFailures.video = null;
      adapters.permissions.statuses.camera = status;

      await changeAppState('background');
      await changeAppState('active');

      expect(webrtc.connections[0].getSentKinds()).toEqual(expectedKinds);
    },
  );

  it('sends only audio in the background', async () => {
    const { connection } = await connectCall();

    await changeAppState('background');

    expect(connection.getSentKinds()).toEqual(['audio']);
  });

  it("flips the camera at the other side's request", async () => {
    const { webrtc } = startCallController(haru);
    await receiveCall(buildActiveCall([maria, haru]));

    await receiveEvent('call:flipCamera', {
      callId: 'call-1',
      fromMemberId: maria.id,
    });

    expect(webrtc.capturedTracks[0].facingMode).toBe('environment');
  });

  it('starts the next call unmuted', async () => {
    const { controller, webrtc } = await connectCall();
    await runAction(controller.toggleMute);
    await runAction(controller.hangUp);

    await receiveCall(buildActiveCall([ken, maria], { id: 'call-2' }));

    expect(webrtc.getOpenConnections()[0].getSentKinds()).toEqual([
      'video',
      'audio',
    ]);
  });
});

it.each([
  ['hanging up', controller => runAction(controller.hangUp)],
  [
    'a remote hang-up',
    () => receiveCall(buildEndedCall([maria, haru], 'hungUp')),
  ],
  ['a call list without the call', () => reconnectSocket([])],
  ['signing out', controller => runAction(controller.stop)],
])('%s releases every resource', async (_exit, exitCall) => {
  const { controller, adapters, webrtc } = await connectCall();
  const listHeldResources = () => [
    webrtc.getOpenKinds().length > 0,
    webrtc.getOpenConnections().length > 0,
    adapters.audioSession.isActive,
    adapters.callService.isRunning,
  ];
  expect(listHeldResources()).toEqual([true, true, true, true]);

  await exitCall(controller);

  expect(listHeldResources()).toEqual([false, false, false, false]);
  jest.runAllTicks();
  expect(jest.getTimerCount()).toBe(0);
});
