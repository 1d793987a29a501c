import { selectCurrentCall, useCallStore } from '@store/callStore';
import {
  buildActiveCall,
  buildBroadcast,
  buildCall,
  buildEndedLeg,
  buildJoinedLeg,
  buildRingingCall,
  buildRingingLeg,
  haru,
  ken,
  maria,
} from '../../support/callFactories';
import {
  acknowledgeCommand,
  connectCall,
  disconnectSocket,
  getToastMessage,
  listCallIds,
  listSentPayloads,
  receiveCall,
  reconnectSocket,
  refuseCommand,
  runAction,
  startCallController,
} from '../../support/callHarness';

jest.mock('@api/socket', () => require('../../support/stubSocket'));

describe('invite', () => {
  async function inviteKen() {
    const device = startCallController(maria);
    await runAction(() => device.controller.startCall([ken.id]));
    const [{ callId }] = listSentPayloads('call:invite');
    return { ...device, callId };
  }

  it('shows the call before the acknowledgement', async () => {
    const { callId } = await inviteKen();

    expect(listCallIds()).toEqual([callId]);
  });

  it('is sent once for a double tap', async () => {
    const { controller } = await inviteKen();

    await runAction(() => controller.startCall([ken.id]));

    expect(listSentPayloads('call:invite')).toHaveLength(1);
  });

  it('removes the call and shows the error when it is refused', async () => {
    await inviteKen();

    await refuseCommand('call:invite', 'too_many_calls');

    expect(listCallIds()).toEqual([]);
    expect(getToastMessage()).toBeDefined();
  });

  it('ends with one call when both people call each other at once', async () => {
    const { webrtc } = await inviteKen();
    await receiveCall(buildRingingCall(ken, maria));

    await acknowledgeCommand('call:invite', buildActiveCall([ken, maria]));

    expect(listCallIds()).toEqual(['call-1']);
    expect(webrtc.getOpenConnections()).toHaveLength(1);
  });

  it('stays cancelled when its acknowledgement follows the hang-up', async () => {
    const { controller, callId } = await inviteKen();
    await runAction(controller.hangUp);

    await acknowledgeCommand(
      'call:invite',
      buildRingingCall(maria, ken, { id: callId }),
    );

    expect(listSentPayloads('call:end')).toEqual([{ callId }]);
    expect(listCallIds()).toEqual([]);
  });

  it('leaves the crossing call that it joined after the hang-up', async () => {
    const { controller } = await inviteKen();
    await runAction(controller.hangUp);

    await acknowledgeCommand('call:invite', buildActiveCall([ken, maria]));

    expect(listSentPayloads('call:end')).toContainEqual({ callId: 'call-1' });
    expect(listCallIds()).toEqual([]);
  });

  describe('that is hung up and never acknowledged', () => {
    async function loseCommands() {
      await refuseCommand('call:invite', 'offline');
      await refuseCommand('call:end', 'offline');
      await disconnectSocket();
    }

    it('leaves the crossing call into which the server merged it', async () => {
      const { controller } = await inviteKen();
      await receiveCall(buildRingingCall(ken, maria));
      await runAction(controller.hangUp);
      await loseCommands();

      await reconnectSocket([buildActiveCall([ken, maria])]);

      expect(listSentPayloads('call:end')).toContainEqual({ callId: 'call-1' });
      expect(listCallIds()).toEqual([]);
    });

    it('does not join the crossing call for an update that precedes the call list', async () => {
      const { controller } = await inviteKen();
      await receiveCall(buildRingingCall(ken, maria));
      await runAction(controller.hangUp);
      await loseCommands();

      await receiveCall(buildActiveCall([ken, maria]));

      expect(selectCurrentCall(useCallStore.getState())).toBeUndefined();
    });

    it('does not rejoin a crossing call that it never received', async () => {
      const { controller } = await inviteKen();
      await runAction(controller.hangUp);
      await loseCommands();

      await reconnectSocket([buildActiveCall([ken, maria])]);

      expect(listSentPayloads('call:rejoin')).toEqual([]);
    });

    it("lets the user answer the callee's own call", async () => {
      const { controller } = await inviteKen();
      await runAction(controller.hangUp);
      await loseCommands();
      await reconnectSocket([buildRingingCall(ken, maria)]);

      await runAction(() => controller.answerCall('call-1'));
      await acknowledgeCommand('call:answer', buildActiveCall([ken, maria]));

      expect(selectCurrentCall(useCallStore.getState()).id).toBe('call-1');
    });

    it('lets the user call the callee again', async () => {
      const { controller } = await inviteKen();
      await runAction(controller.hangUp);
      await loseCommands();
      await reconnectSocket([]);

      await runAction(() => controller.startCall([ken.id]));
      const { callId } = listSentPayloads('call:invite').at(-1);
      await receiveCall(buildActiveCall([maria, ken], { id: callId }));

      expect(selectCurrentCall(useCallStore.getState()).state).toBe('active');
    });
  });
});

describe('answer', () => {
  it('shows no error when another member won', async () => {
    const { controller } = startCallController(maria);
    await receiveCall(buildBroadcast(haru));
    await runAction(() => controller.answerCall('call-1'));

    await refuseCommand('call:answer', 'already_answered');

    expect(getToastMessage()).toBeUndefined();
  });

  it("shows an error when a notification's call has ended", async () => {
    const { controller } = startCallController(maria);
    await runAction(() => controller.answerCall('call-1'));

    await refuseCommand('call:answer', 'call_over');

    expect(getToastMessage()).toBeDefined();
  });

  it('keeps the second of two answered calls on screen when the first is acknowledged', async () => {
    const { controller } = startCallController(maria);
    await receiveCall(buildRingingCall(ken, maria));
    await receiveCall(buildBroadcast(haru, { id: 'call-2' }));
    await runAction(() => controller.answerCall('call-1'));
    await runAction(() => controller.answerCall('call-2'));

    await acknowledgeCommand('call:answer', buildActiveCall([ken, maria]), 0);

    expect(selectCurrentCall(useCallStore.getState()).id).toBe('call-2');
  });
});

describe('decline', () => {
  async function declineCall() {
    const { controller } = startCallController(maria);
    await receiveCall(buildRingingCall(ken, maria));
    await runAction(() => controller.declineCall('call-1'));
  }

  it('does not ring for an update that crosses it', async () => {
    await declineCall();

    await receiveCall(buildRingingCall(ken, maria));

    expect(listCallIds()).toEqual([]);
  });

  it('rings for the next update after it has failed', async () => {
    await declineCall();
    await refuseCommand('call:reject', 'timeout');

    await receiveCall(buildRingingCall(ken, maria));

    expect(listCallIds()).toEqual(['call-1']);
  });
});

describe('hang-up', () => {
  it('does not reopen the call for an update that crosses it', async () => {
    const { controller } = await connectCall();
    await runAction(controller.hangUp);

    await receiveCall(buildActiveCall([maria, haru]));

    expect(listCallIds()).toEqual([]);
  });

  it("does not reopen the call for the answer's late acknowledgement", async () => {
    const { controller } = startCallController(maria);
    await receiveCall(buildRingingCall(ken, maria));
    await runAction(() => controller.answerCall('call-1'));
    await runAction(controller.hangUp);

    await acknowledgeCommand('call:answer', buildActiveCall([ken, maria]));

    expect(listCallIds()).toEqual([]);
  });

  it('lets the member be added to the same call again', async () => {
    const buildCallWith = ownLeg =>
      buildCall([buildJoinedLeg(ken), buildJoinedLeg(haru), ownLeg]);
    const { controller } = startCallController(maria);
    await receiveCall(buildCallWith(buildJoinedLeg(maria)));
    await runAction(controller.hangUp);
    await acknowledgeCommand(
      'call:end',
      buildCallWith(buildEndedLeg(maria, 'hungUp')),
    );

    await receiveCall(buildCallWith(buildRingingLeg(maria)));
    await receiveCall(buildCallWith(buildJoinedLeg(maria)));

    expect(selectCurrentCall(useCallStore.getState()).id).toBe('call-1');
  });
});
