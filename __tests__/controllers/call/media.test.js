import {
  buildActiveCall,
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
  changeAppState,
  connectCall,
  listSentPayloads,
  receiveCall,
  receiveEvent,
  reconnectSocket,
  runAction,
  startCallController,
} from '../../support/callHarness';

jest.mock('@api/socket', () => require('../../support/stubSocket'));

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

  it('stays muted if another call stops ringing before the answer is acknowledged', async () => {
    const { controller, webrtc } = startCallController(maria);
    await receiveCall(buildRingingCall(haru, maria));
    await receiveCall(buildRingingCall(ken, maria, { id: 'call-2' }));
    await runAction(() => controller.answerCall('call-1'));
    await runAction(controller.toggleMute);

    await receiveCall(
      buildEndedCall([ken, maria], 'cancelled', { id: 'call-2' }),
    );

    expect(webrtc.connections[0].getSentKinds()).toEqual(['video']);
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
