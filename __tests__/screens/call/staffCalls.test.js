import { Linking } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import { queryClient } from '@api/queryClient';
import {
  pressButton,
  renderCallOverlay,
} from '../../support/renderCallOverlay';
import {
  buildActiveCall,
  buildBroadcast,
  buildCall,
  buildEndedCall,
  buildEndedLeg,
  buildJoinedLeg,
  buildRingingCall,
  buildRingingLeg,
  edith,
  haru,
  ken,
  maria,
} from '../../support/callFactories';
import {
  acknowledgeCommand,
  changeAppState,
  disconnectSocket,
  getToastMessage,
  listSentPayloads,
  receiveCall,
  reconnectSocket,
  refuseCommand,
  runAction,
} from '../../support/callHarness';

jest.mock('@api/socket', () => require('../../support/stubSocket'));

describe('sounds', () => {
  it.each([
    ['ring', 'an incoming call', buildRingingCall(ken, maria)],
    ['alarm', 'an emergency', buildBroadcast(haru, { nurseCallId: 'alert-1' })],
    ['ringback', 'an outgoing call', buildRingingCall(maria, haru)],
  ])('loops %s for %s', async (sound, _description, call) => {
    renderCallOverlay(maria);

    await receiveCall(call);

    expect(screen.getByTestId(`sound-${sound}`)).toHaveProp('isLooping', true);
  });

  it('chimes once, beside the call audio, for a second call', async () => {
    renderCallOverlay(maria);
    await receiveCall(buildActiveCall([maria, haru]));

    await receiveCall(buildRingingCall(ken, maria, { id: 'call-2' }));

    expect(screen.getByTestId('sound-chime').props).toMatchObject({
      isLooping: false,
      overlapsCall: true,
    });
  });

  it.each([
    ['in the background', () => changeAppState('background')],
    ['offline', disconnectSocket],
  ])(
    'leaves the ringing to the notification while %s',
    async (_description, enterState) => {
      renderCallOverlay(maria);
      await receiveCall(buildRingingCall(ken, maria));

      await enterState();

      expect(screen.queryByTestId(/^sound-/)).toBeNull();
    },
  );

  it('chimes again when another caller takes over the badge', async () => {
    renderCallOverlay(maria);
    await receiveCall(buildActiveCall([maria, haru]));
    await receiveCall(buildRingingCall(ken, maria, { id: 'call-2' }));
    const firstChime = screen.getByTestId('sound-chime');
    await receiveCall(buildBroadcast(edith, { id: 'call-3' }));

    await receiveCall(buildEndedCall([ken, maria], 'away', { id: 'call-2' }));

    expect(firstChime).not.toBeOnTheScreen();
    expect(screen.getByTestId('sound-chime')).toBeOnTheScreen();
  });

  it('stops ringing as soon as Answer is pressed', async () => {
    renderCallOverlay(maria);
    await receiveCall(buildRingingCall(ken, maria));

    await pressButton('Answer');

    expect(screen.queryByTestId(/^sound-/)).toBeNull();
  });
});

it('does not replay an answer that was pressed on the badge while offline', async () => {
  renderCallOverlay(maria);
  const calls = [
    buildActiveCall([maria, haru]),
    buildBroadcast(edith, { id: 'call-2', nurseCallId: 'alert-1' }),
  ];
  await receiveCall(calls[0]);
  await receiveCall(calls[1]);
  await disconnectSocket();
  await pressButton(/answer/i);

  await reconnectSocket(calls);

  expect(listSentPayloads('call:answer')).toEqual([]);
});

it('names the member who answered a broadcast', async () => {
  renderCallOverlay(maria);
  await receiveCall(buildBroadcast(haru));

  await receiveCall(
    buildActiveCall([haru, ken], { kind: 'broadcast', answeredById: ken.id }),
  );

  expect(screen.getByText('Answered by Ken')).toBeOnTheScreen();
});

it('leads from "away" to a message for the patient', async () => {
  const { navigations } = renderCallOverlay(maria);
  await receiveCall(buildRingingCall(maria, haru));
  await receiveCall(buildEndedCall([maria, haru], 'away'));

  await pressButton('Leave a message');

  expect(navigations).toEqual([
    { name: 'ComposeMessage', params: { patientId: haru.id } },
  ]);
});

it('shows "Disconnected" for a callee who cannot be reached', async () => {
  const { controllers } = renderCallOverlay(maria);
  await runAction(() => controllers.call.startCall([haru.id]));
  const [{ callId }] = listSentPayloads('call:invite');

  await acknowledgeCommand(
    'call:invite',
    buildEndedCall([maria, haru], 'disconnected', { id: callId }),
  );

  expect(screen.getByText('Disconnected')).toBeOnTheScreen();
});

it('leads from "Disconnected" to a phone call if the patient is offline', async () => {
  Linking.openURL.mockResolvedValue();
  renderCallOverlay(maria);
  queryClient.setQueryData(
    ['members'],
    [{ ...haru, presence: 'offline', phoneNumber: '202 555 0117' }],
  );
  await receiveCall(buildRingingCall(maria, haru));
  await receiveCall(buildEndedCall([maria, haru], 'disconnected'));

  await pressButton('Phone them');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:2025550117');
});

it('counts a ringing third party towards "Call full"', async () => {
  renderCallOverlay(maria);
  await receiveCall(
    buildCall([
      buildJoinedLeg(maria),
      buildJoinedLeg(haru),
      buildRingingLeg(ken),
    ]),
  );

  await pressButton('Add');

  expect(screen.getByText('Call full')).toBeOnTheScreen();
});

it('shows "Call full" when the server refuses an added party', async () => {
  renderCallOverlay(maria);
  await receiveCall(buildActiveCall([maria, ken]));
  await pressButton('Add');
  fireEvent.press(screen.getByText(edith.displayName));

  await refuseCommand('call:add', 'call_full');

  expect(getToastMessage()).toBe('Call full');
});

it('says that the third party is away and keeps the other tile', async () => {
  renderCallOverlay(maria);
  const joinedLegs = [buildJoinedLeg(maria), buildJoinedLeg(haru)];
  await receiveCall(buildCall([...joinedLegs, buildRingingLeg(edith)]));

  await receiveCall(buildCall([...joinedLegs, buildEndedLeg(edith, 'away')]));

  expect(getToastMessage()).toBe('Edith is away');
  expect(screen.getAllByTestId('remote-tile')).toHaveLength(1);
});

it('asks which of two patients a snapshot is of', async () => {
  const { controllers } = renderCallOverlay(maria);
  await receiveCall(buildActiveCall([maria, haru, edith]));

  await pressButton('Snapshot');
  await pressButton(/Edith Moore/);

  expect(controllers.snapshot.takeSnapshot).toHaveBeenCalledWith({
    callId: 'call-1',
    patientId: edith.id,
  });
});
