import { useCallStore } from '@store/callStore';
import {
  buildActiveCall,
  buildBroadcast,
  buildCall,
  buildEndedCall,
  buildJoinedLeg,
  buildRingingCall,
  haru,
  ken,
  maria,
} from '../../support/callFactories';
import {
  acknowledgeCommand,
  getToastMessage,
  listCallIds,
  listSentPayloads,
  receiveCall,
  receiveEvent,
  receiveOffer,
  reconnectSocket,
  runAction,
  startCallController,
} from '../../support/callHarness';

jest.mock('@api/socket', () => require('../../support/stubSocket'));

it('keeps an outgoing call when a call list crosses its invite', async () => {
  const { controller } = startCallController(haru);
  await runAction(controller.startBroadcast);
  const [{ callId }] = listSentPayloads('call:invite');

  await reconnectSocket([]);
  await acknowledgeCommand('call:invite', buildBroadcast(haru, { id: callId }));

  expect(listCallIds()).toEqual([callId]);
});

it('restores an outgoing call whose acknowledgement overtook an earlier call list', async () => {
  const { controller } = startCallController(haru);
  await runAction(controller.startBroadcast);
  const [{ callId }] = listSentPayloads('call:invite');
  const call = buildBroadcast(haru, { id: callId });
  await acknowledgeCommand('call:invite', call);
  await reconnectSocket([]);

  await receiveEvent('call:invite', call);

  expect(useCallStore.getState()).toMatchObject({
    calls: [{ id: callId }],
    outcome: null,
  });
});

it('does not ring for an invite that arrives after the end of its call', async () => {
  startCallController(haru);
  const staleInvite = buildRingingCall(maria, haru);
  await receiveCall(buildEndedCall([maria, haru], 'cancelled'));

  await receiveCall(staleInvite);

  expect(listCallIds()).toEqual([]);
});

it("stops ringing without a message when the member's other device answers", async () => {
  startCallController(maria);
  await receiveCall(buildRingingCall(ken, maria));

  await receiveCall(
    buildCall([
      buildJoinedLeg(ken),
      buildJoinedLeg(maria, { sessionId: 'tablet-session' }),
    ]),
  );

  expect(useCallStore.getState()).toMatchObject({ calls: [], outcome: null });
  expect(getToastMessage()).toBeUndefined();
});

describe('a party who rejoins a three-party call', () => {
  async function receiveRejoin() {
    const device = startCallController(maria);
    await receiveCall(buildActiveCall([maria, haru, ken]));
    await receiveCall(
      buildCall([
        buildJoinedLeg(maria),
        buildJoinedLeg(haru),
        buildJoinedLeg(ken, { rejoinCount: 1 }),
      ]),
    );
    return device;
  }

  it('replaces only their own connection', async () => {
    const { webrtc } = await receiveRejoin();

    expect(
      webrtc.connections.map(({ connectionState }) => connectionState),
    ).toEqual(['new', 'closed', 'new']);
  });

  it('is not affected by a signal for their old connection', async () => {
    const { webrtc } = await receiveRejoin();

    await receiveOffer(ken, { generation: 0 });

    expect(webrtc.connections[2].remoteDescription).toBeNull();
  });
});

describe('a connection that only one side has replaced', () => {
  it('is replaced when a second first offer arrives', async () => {
    const { webrtc } = startCallController(maria);
    await receiveCall(buildRingingCall(maria, haru));
    await receiveOffer(haru);

    await receiveOffer(haru);

    expect(
      webrtc.connections.map(({ connectionState }) => connectionState),
    ).toEqual(['closed', 'new']);
  });

  it('is reset when a later offer arrives first', async () => {
    startCallController(maria);
    await receiveCall(buildRingingCall(maria, haru));

    await receiveOffer(haru, { offerNumber: 2 });

    expect(listSentPayloads('call:signal')).toMatchObject([
      { data: { type: 'reset' } },
    ]);
  });
});

it('does not store a version of a call twice', async () => {
  startCallController(maria);
  const call = buildActiveCall([maria, haru]);
  await receiveCall(call);
  const storedCalls = useCallStore.getState().calls;

  await receiveCall(call);

  expect(useCallStore.getState().calls).toBe(storedCalls);
});
