import { Linking } from 'react-native';
import { screen } from '@testing-library/react-native';
import { queryClient } from '@api/queryClient';
import { AUTO_ANSWER_DELAY_MS } from '@controllers/call/callTimers';
import { REPEATED_PRESS_INTERVAL_MS } from '@screens/call/patient/PatientHangUpButton';
import { useConnectionStore } from '@store/connectionStore';
import {
  pressButton,
  renderCallOverlay,
} from '../../support/renderCallOverlay';
import {
  buildActiveCall,
  buildAutoAnswerCall,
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
  disconnectSocket,
  listSentPayloads,
  receiveCall,
  reconnectSocket,
  runAction,
} from '../../support/callHarness';
import { buildGroup } from '../../support/factories';

jest.mock('@api/socket', () => require('../../support/stubSocket'));

it('answers with the Call button', async () => {
  renderCallOverlay(haru);
  await receiveCall(buildRingingCall(maria, haru));

  await pressButton('Call');

  expect(listSentPayloads('call:answer')).toEqual([{ callId: 'call-1' }]);
});

describe('auto-answer', () => {
  it('chimes and names the caller before the camera opens', async () => {
    const { adapters } = renderCallOverlay(haru);

    await receiveCall(buildAutoAnswerCall(maria, haru));

    expect(screen.getByTestId('sound-chime')).toBeOnTheScreen();
    expect(screen.getByText('Maria is calling')).toBeOnTheScreen();
    expect(adapters.webrtc.capturedTracks).toEqual([]);
  });

  it.each([
    [1, 'with a rule', buildAutoAnswerCall(maria, haru)],
    [0, 'without a rule', buildRingingCall(maria, haru)],
  ])('sends %i answers %s', async (expectedCount, _description, call) => {
    renderCallOverlay(haru);
    await receiveCall(call);

    await advanceTime(AUTO_ANSWER_DELAY_MS);

    expect(listSentPayloads('call:answer')).toHaveLength(expectedCount);
  });

  it('does not answer on reconnection a call that ended while offline', async () => {
    renderCallOverlay(haru);
    await receiveCall(buildAutoAnswerCall(maria, haru));
    await disconnectSocket();
    await advanceTime(AUTO_ANSWER_DELAY_MS);

    await reconnectSocket([]);

    expect(listSentPayloads('call:answer')).toEqual([]);
  });

  it('does not answer a call that was cancelled during the chime', async () => {
    renderCallOverlay(haru);
    await receiveCall(buildAutoAnswerCall(maria, haru));

    await receiveCall(buildEndedCall([maria, haru], 'cancelled'));
    await advanceTime(AUTO_ANSWER_DELAY_MS);

    expect(listSentPayloads('call:answer')).toEqual([]);
  });
});

describe('Hang up', () => {
  it('ignores a series of quick presses, however long it lasts', async () => {
    renderCallOverlay(haru);
    await receiveCall(buildBroadcast(haru));

    for (let pressCount = 0; pressCount < 6; pressCount += 1) {
      await advanceTime(REPEATED_PRESS_INTERVAL_MS / 2);
      await pressButton('Hang up');
    }

    expect(listSentPayloads('call:end')).toEqual([]);
  });

  it('accepts a press after a pause', async () => {
    renderCallOverlay(haru);
    await receiveCall(buildBroadcast(haru));

    await advanceTime(REPEATED_PRESS_INTERVAL_MS);
    await pressButton('Hang up');

    expect(listSentPayloads('call:end')).toEqual([{ callId: 'call-1' }]);
  });

  it('is the only button during a call', async () => {
    renderCallOverlay(haru);

    await receiveCall(buildActiveCall([maria, haru]));

    expect(screen.getByRole('button')).toHaveAccessibleName('Hang up');
  });
});

it('names the staff who are ringing and counts the rest', async () => {
  renderCallOverlay(haru);

  await receiveCall(buildBroadcast(haru, { recipientCount: 5 }));

  expect(screen.getByText('Ringing Maria, Ken and 3 others')).toBeOnTheScreen();
});

it('shows "away" and then dismisses it without a press', async () => {
  renderCallOverlay(haru);
  await receiveCall(buildBroadcast(haru));
  await receiveCall(buildEndedCall([haru], 'away'));
  expect(screen.getByText('Everyone is away right now')).toBeOnTheScreen();

  await advanceTime(15_000);

  expect(screen.queryByText('Everyone is away right now')).toBeNull();
});

it('says how to get help when it cannot call again', async () => {
  renderCallOverlay(haru);
  await receiveCall(buildBroadcast(haru));
  await receiveCall(buildEndedCall([haru], 'away'));

  await disconnectSocket();

  expect(screen.getByText(/use your telephone/)).toBeOnTheScreen();
});

it('gives the group’s phone number when it cannot call again', async () => {
  queryClient.setQueryData(['group'], buildGroup({ phoneNumber: '5550142' }));
  renderCallOverlay(haru);
  await receiveCall(buildBroadcast(haru));
  await receiveCall(buildEndedCall([haru], 'away'));

  await disconnectSocket();

  expect(screen.getByText(/phone 5550142/)).toBeOnTheScreen();
});

it('dials the group from the outcome of a call when the phone is offline', async () => {
  queryClient.setQueryData(['group'], buildGroup({ phoneNumber: '5550142' }));
  renderCallOverlay(haru);
  await receiveCall(buildBroadcast(haru));
  await receiveCall(buildEndedCall([haru], 'away'));
  await runAction(() => useConnectionStore.setState({ hasNetwork: false }));

  await pressButton('Phone 5550142');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:5550142');
});

describe('a failed camera', () => {
  it('leads to the settings if it is denied', async () => {
    const { adapters } = renderCallOverlay(haru);
    adapters.webrtc.captureFailures.video = 'denied';
    await receiveCall(buildActiveCall([maria, haru]));

    await pressButton(/They can’t see you/);

    expect(adapters.permissions.openSettings).toHaveBeenCalled();
  });

  it('adds no button if it is missing', async () => {
    const { adapters } = renderCallOverlay(haru);
    adapters.webrtc.captureFailures.video = 'unavailable';

    await receiveCall(buildActiveCall([maria, haru]));

    expect(screen.getByText('They can’t see you')).toBeOnTheScreen();
    expect(screen.getByRole('button')).toHaveAccessibleName('Hang up');
  });
});

it.each(['off', 'denied', 'unavailable'])(
  'says only "No sound" when the caller’s audio is %s',
  async audio => {
    renderCallOverlay(haru);

    await receiveCall(
      buildCall([buildJoinedLeg(maria, { audio }), buildJoinedLeg(haru)]),
    );

    expect(screen.getByText('No sound')).toBeOnTheScreen();
  },
);

it('leaves an unanswered emergency to the home screen', async () => {
  renderCallOverlay(haru);
  await receiveCall(buildBroadcast(haru, { nurseCallId: 'alert-1' }));

  await receiveCall(buildEndedCall([haru], 'away', { nurseCallId: 'alert-1' }));

  expect(screen.queryByRole('heading')).toBeNull();
});

it('shows a lost connection when the caller whom the patient holds goes offline', async () => {
  renderCallOverlay(haru);
  await receiveCall(buildHeldCall(haru, maria));

  await receiveCall(buildEndedCall([haru, maria], 'disconnected'));

  expect(screen.getByTestId('disconnected-icon')).toBeOnTheScreen();
});

it('disables the badge of a second call while offline', async () => {
  renderCallOverlay(haru);
  await receiveCall(buildActiveCall([maria, haru]));
  await receiveCall(buildRingingCall(ken, haru, { id: 'call-2' }));

  await disconnectSocket();

  expect(screen.getByTestId('waiting-call')).toBeDisabled();
});
