import { screen } from '@testing-library/react-native';
import {
  pressButton,
  renderCallOverlay,
} from '../../support/renderCallOverlay';
import {
  buildActiveCall,
  buildBroadcast,
  buildCall,
  buildEndedCall,
  buildJoinedLeg,
  buildRingingCall,
  buildRingingLeg,
  edith,
  haru,
  ken,
  maria,
} from '../../support/callFactories';
import { listSentPayloads, receiveCall } from '../../support/callHarness';

jest.mock('@api/socket', () => require('../../support/stubSocket'));

const buildEmergency = (patient, id) =>
  buildBroadcast(patient, { id, nurseCallId: `alert-of-${id}` });

const listAnswerLabels = () =>
  screen.getAllByText(/^Answer/).map(({ props }) => props.children);

describe('two ringing emergencies', () => {
  beforeEach(async () => {
    renderCallOverlay(maria);
    await receiveCall(buildEmergency(haru, 'call-1'));
    await receiveCall(buildEmergency(edith, 'call-2'));
  });

  it('have one Answer button, which names the first caller', () => {
    expect(listAnswerLabels()).toEqual(['Answer Haru']);
  });

  it('let the user switch to the second call and answer it', async () => {
    await pressButton('Switch: Edith Moore also needs help');
    await pressButton('Answer Edith');

    expect(listSentPayloads('call:answer')).toMatchObject([
      { callId: 'call-2' },
    ]);
  });

  it('return to the first call when the selected one ends', async () => {
    await pressButton(/^Switch/);

    await receiveCall(buildEndedCall([edith], 'cancelled', { id: 'call-2' }));

    expect(
      screen.getByRole('heading', { name: 'Haru Sato' }),
    ).toBeOnTheScreen();
    expect(listAnswerLabels()).toEqual(['Answer']);
  });

  it('count a third call', async () => {
    await receiveCall(buildRingingCall(ken, maria, { id: 'call-3' }));

    expect(screen.getByText('also needs help · 1 more call')).toBeOnTheScreen();
  });

  it('lead to a third call after two switches', async () => {
    await receiveCall(buildRingingCall(ken, maria, { id: 'call-3' }));

    await pressButton(/^Switch/);
    await pressButton(/^Switch/);

    expect(listAnswerLabels()).toEqual(['Answer Ken']);
  });
});

it('replaces a selected ordinary call with a new emergency', async () => {
  renderCallOverlay(maria);
  await receiveCall(buildRingingCall(ken, maria));
  await receiveCall(buildBroadcast(edith, { id: 'call-2' }));
  await pressButton(/^Switch/);

  await receiveCall(buildEmergency(haru, 'call-3'));

  expect(listAnswerLabels()).toEqual(['Answer Haru']);
});

describe("a responder's invitation to an emergency call", () => {
  const buildInvitation = invitee =>
    buildCall(
      [
        buildJoinedLeg(haru),
        buildJoinedLeg(ken),
        buildRingingLeg(invitee, { invitedById: ken.id }),
      ],
      { id: 'call-2', kind: 'broadcast', nurseCallId: 'alert-1' },
    );

  it.each([
    ['an active call', buildActiveCall([maria, edith])],
    ['a ringing emergency', buildEmergency(edith, 'call-1')],
  ])(
    'does not say beside %s that the responder needs help',
    async (_description, firstCall) => {
      renderCallOverlay(maria);
      await receiveCall(firstCall);

      await receiveCall(buildInvitation(maria));

      expect(screen.getByTestId('waiting-call')).toHaveTextContent(
        /Ken.*calling/,
      );
    },
  );

  it('gives way to the alarm of a later emergency', async () => {
    renderCallOverlay(maria);
    await receiveCall(buildInvitation(maria));

    await receiveCall(buildEmergency(edith, 'call-1'));

    expect(screen.getByTestId('sound-alarm')).toBeOnTheScreen();
    expect(listAnswerLabels()).toEqual(['Answer Edith']);
  });

  it('rings for another patient without the alarm', async () => {
    renderCallOverlay(edith);

    await receiveCall(buildInvitation(edith));

    expect(screen.getByTestId('sound-ring')).toBeOnTheScreen();
  });
});
