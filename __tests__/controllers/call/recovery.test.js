import { OFFLINE_TIMEOUT_MS } from '@controllers/call/callTimers';
import {
  selectCurrentCall,
  selectIsCallRinging,
  useCallStore,
} from '@store/callStore';
import {
  buildActiveCall,
  buildBroadcast,
  buildCall,
  buildJoinedLeg,
  buildRingingCall,
  haru,
  ken,
  maria,
} from '../../support/callFactories';
import {
  acknowledgeCommand,
  advanceTime,
  connectCall,
  disconnectSocket,
  listSentPayloads,
  receiveCall,
  receiveEvent,
  reconnectSocket,
  refuseCommand,
  runAction,
  startCallController,
} from '../../support/callHarness';

jest.mock('@api/socket', () => require('../../support/stubSocket'));

it('keeps established media through a long server outage', async () => {
  const { webrtc, connection } = await connectCall();

  await disconnectSocket();
  await advanceTime(3 * OFFLINE_TIMEOUT_MS);
  await reconnectSocket([buildActiveCall([maria, haru])]);

  expect(webrtc.connections).toHaveLength(1);
  expect(connection.connectionState).toBe('connected');
});

it("keeps the connection while the other party's socket is replaced", async () => {
  const { connection } = await connectCall();

  await receiveCall(
    buildCall([
      buildJoinedLeg(maria),
      buildJoinedLeg(haru, { isOnline: false }),
    ]),
  );
  await receiveCall(buildActiveCall([maria, haru]));

  expect(connection.connectionState).toBe('connected');
});

it('ends a call that has had neither socket nor media for the timeout', async () => {
  const { connection } = await connectCall();
  await disconnectSocket();
  await runAction(() => connection.setConnectionState('failed'));

  await advanceTime(OFFLINE_TIMEOUT_MS);

  expect(useCallStore.getState()).toMatchObject({
    calls: [],
    outcome: { type: 'connectionLost' },
  });
});

it('does not rejoin a call that it has shown as disconnected', async () => {
  const { connection } = await connectCall();
  await disconnectSocket();
  await runAction(() => connection.setConnectionState('failed'));
  await advanceTime(OFFLINE_TIMEOUT_MS);

  await reconnectSocket([buildActiveCall([maria, haru])]);

  expect(listSentPayloads('call:rejoin')).toEqual([]);
});

it('rings when it is invited back to a call that it dropped out of', async () => {
  await connectCall();
  await disconnectSocket();
  await reconnectSocket([]);

  await receiveCall(buildRingingCall(ken, maria));

  expect(selectIsCallRinging(useCallStore.getState())).toBe(true);
});

it("does not replay an offline command, and shows the server's state", async () => {
  const { controller } = await connectCall();
  await disconnectSocket();

  await runAction(() => controller.holdCall('call-1'));
  await reconnectSocket([buildActiveCall([maria, haru])]);

  expect(listSentPayloads('call:hold')).toEqual([]);
  expect(selectCurrentCall(useCallStore.getState()).state).toBe('active');
});

it('rings again after reconnecting if the decline was not delivered', async () => {
  const { controller } = startCallController(maria);
  const call = buildRingingCall(ken, maria);
  await receiveCall(call);
  await disconnectSocket();

  await runAction(() => controller.declineCall('call-1'));
  await reconnectSocket([call]);

  expect(selectIsCallRinging(useCallStore.getState())).toBe(true);
});

it('leaves on reconnect, with the camera off, a call that was hung up offline', async () => {
  const { controller, webrtc } = await connectCall();
  await disconnectSocket();
  await runAction(controller.hangUp);

  await reconnectSocket([buildActiveCall([maria, haru])]);

  expect(listSentPayloads('call:end')).toEqual([{ callId: 'call-1' }]);
  expect(webrtc.getOpenKinds()).toEqual([]);
});

it('ignores an update that precedes the call list, for a call that was hung up offline', async () => {
  const { controller, webrtc } = await connectCall();
  await disconnectSocket();
  await runAction(controller.hangUp);

  await receiveCall(buildActiveCall([maria, haru]));

  expect(webrtc.getOpenKinds()).toEqual([]);
});

it('reports on reconnect a mute that was set offline', async () => {
  const { controller } = startCallController(maria);
  const call = buildActiveCall([maria, haru]);
  await receiveCall(call);
  await disconnectSocket();
  await runAction(controller.toggleMute);

  await reconnectSocket([call]);

  expect(listSentPayloads('call:media')).toMatchObject([{ audio: 'off' }]);
});

it('gives the ICE servers to a connection that opened before the call list', async () => {
  const { webrtc } = startCallController(haru);
  const call = buildBroadcast(haru);
  const iceServers = [{ urls: ['turn:turn.example'] }];
  await receiveEvent('call:invite', call);

  await receiveEvent('call:state', { calls: [call], iceServers });

  expect(webrtc.connections[0].configuration).toEqual({
    iceServers,
    bundlePolicy: 'max-bundle',
  });
});

describe('after an app restart', () => {
  it('rejoins the call', async () => {
    startCallController(maria);

    await reconnectSocket([buildActiveCall([maria, haru])]);

    expect(listSentPayloads('call:rejoin')).toEqual([{ callId: 'call-1' }]);
  });

  it('rejoins although an update precedes the call list', async () => {
    startCallController(maria);
    const call = buildActiveCall([maria, haru]);
    await disconnectSocket();

    await receiveCall(call);
    await reconnectSocket([call]);

    expect(listSentPayloads('call:rejoin')).toEqual([{ callId: 'call-1' }]);
  });

  it('keeps mute and video off', async () => {
    const { webrtc } = startCallController(maria);
    const call = buildCall([
      buildJoinedLeg(ken),
      buildJoinedLeg(maria, { audio: 'off', video: 'off' }),
    ]);

    await reconnectSocket([call]);
    await acknowledgeCommand('call:rejoin', call);

    expect(webrtc.connections[0].getSentKinds()).toEqual([]);
  });

  it('does not apply mute and video off to the next call if the rejoin is lost', async () => {
    const { webrtc } = startCallController(maria);
    await reconnectSocket([
      buildCall([
        buildJoinedLeg(ken),
        buildJoinedLeg(maria, { audio: 'off', video: 'off' }),
      ]),
    ]);
    await refuseCommand('call:rejoin', 'offline');
    await reconnectSocket([]);

    await receiveCall(buildActiveCall([haru, maria], { id: 'call-2' }));

    expect(webrtc.connections[0].getSentKinds()).toEqual(['video', 'audio']);
  });

  it("sends a notification's answer once the call list has arrived", async () => {
    const { controller } = startCallController(maria);
    await disconnectSocket();

    await runAction(() => controller.answerCall('call-1'));
    await reconnectSocket([buildRingingCall(ken, maria)]);

    expect(listSentPayloads('call:answer')).toEqual([{ callId: 'call-1' }]);
  });
});
