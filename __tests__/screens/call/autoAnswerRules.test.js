import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import AutoAnswerSwitch from '@components/calls/AutoAnswerSwitch';
import AutoAnswerRulesScreen from '@screens/call/AutoAnswerRulesScreen';
import { haru, ken, maria } from '../../support/callFactories';
import { renderElement, renderScreen } from '../../support/render';
import { refuseWith, serveRoster } from '../../support/stubApi';

const RULES_PATH = `/patients/${haru.id}/auto-answer-rules`;
const rules = [maria, ken].map(({ id }) => ({
  patientId: haru.id,
  staffId: id,
  enabled: false,
}));

it("saves another staff member's rule", async () => {
  const saveRule = jest.fn(() => ({}));
  renderScreen(AutoAnswerRulesScreen, {
    api: {
      'GET /members': [maria, ken, haru],
      [`GET ${RULES_PATH}`]: rules,
      [`PUT ${RULES_PATH}/${ken.id}`]: saveRule,
    },
  });

  fireEvent.press(await screen.findByRole('switch', { name: /Ken Sato/ }));

  await waitFor(() =>
    expect(saveRule).toHaveBeenCalledWith(
      expect.objectContaining({ body: { enabled: true } }),
    ),
  );
});

it('offers to add a patient when the group has none', async () => {
  const { navigations } = renderScreen(AutoAnswerRulesScreen, {
    api: { 'GET /members': [maria] },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Add a patient' }));

  expect(navigations).toEqual([
    { name: 'InviteMember', params: { role: 'patient' } },
  ]);
});

it('moves the switch back and says so when the save fails', async () => {
  renderElement(<AutoAnswerSwitch patientId={haru.id} />, {
    member: maria,
    api: {
      [`GET ${RULES_PATH}`]: rules,
      [`PUT ${RULES_PATH}/${maria.id}`]: refuseWith(
        500,
        'internal_server_error',
      ),
    },
  });

  fireEvent.press(await screen.findByRole('switch'));

  expect(
    await screen.findByText('Something went wrong. Please try again.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

it('enables every caller with one switch', async () => {
  const storedRules = rules.map(rule => ({ ...rule }));
  renderScreen(AutoAnswerRulesScreen, {
    api: {
      'GET /members': [maria, ken, haru],
      [`GET ${RULES_PATH}`]: serveRoster(
        storedRules,
        (rule, { enabled }) =>
          enabled === undefined || enabled === rule.enabled,
      ),
      [`PUT ${RULES_PATH}`]: ({ body }) =>
        storedRules.forEach(rule => Object.assign(rule, body)),
    },
  });

  fireEvent.press(await screen.findByRole('switch', { name: /Everyone/ }));

  await waitFor(() =>
    expect(
      screen.getAllByRole('switch', { checked: true, disabled: false }),
    ).toHaveLength(3),
  );
});

it("shows the signed-in member's own rule", async () => {
  renderElement(<AutoAnswerSwitch patientId={haru.id} />, {
    member: ken,
    api: {
      [`GET ${RULES_PATH}`]: serveRoster(
        [rules[0], { ...rules[1], enabled: true }],
        (rule, { staffId }) => rule.staffId === staffId,
      ),
    },
  });

  expect(await screen.findByRole('switch')).toBeChecked();
});
