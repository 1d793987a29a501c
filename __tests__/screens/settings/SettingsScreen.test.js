import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import SettingsScreen from '@screens/settings/SettingsScreen';
import { usePreferenceStore } from '@store/preferenceStore';
import { useSessionStore } from '@store/sessionStore';
import { buildStaff } from '../../support/factories';
import { renderScreen } from '../../support/render';
import { refuseWith } from '../../support/stubApi';

const member = buildStaff();
const UPDATE_ROUTE = `PATCH /members/${member.id}`;

const chooseOption = (rowTitle, optionLabel) => {
  fireEvent.press(screen.getByText(rowTitle));
  fireEvent.press(screen.getByText(optionLabel));
};

test.each([
  [true, 1],
  [false, 0],
])('with isAdmin=%s there is %d Admin row', (isAdmin, expectedCount) => {
  renderScreen(SettingsScreen, { member: buildStaff({ isAdmin }) });

  expect(screen.queryAllByText('Admin')).toHaveLength(expectedCount);
});

test('a clock style is saved on the member', async () => {
  renderScreen(SettingsScreen, {
    member,
    api: { [UPDATE_ROUTE]: ({ body }) => ({ ...member, ...body }) },
  });

  chooseOption('Clock style', 'Analog');

  await waitFor(() =>
    expect(useSessionStore.getState().member.clockStyle).toBe('analog'),
  );
});

test('a clock style that fails to save is reported and reverted', async () => {
  renderScreen(SettingsScreen, {
    member,
    api: { [UPDATE_ROUTE]: refuseWith(503, 'unavailable') },
  });

  chooseOption('Clock style', 'Analog');

  expect(await screen.findByText(/unavailable right now/)).toBeOnTheScreen();
  expect(await screen.findByText('Digital with date')).toBeOnTheScreen();
});

test('the orientation lock is saved on the device', () => {
  renderScreen(SettingsScreen);

  chooseOption('Orientation lock', 'Landscape');

  expect(usePreferenceStore.getState().orientation).toBe('landscape');
});

test('a member who is not an admin can leave the group', async () => {
  // The root navigator unmounts the screen when the session ends.
  const SignedInSettings = props =>
    useSessionStore(state => state.member) && <SettingsScreen {...props} />;
  renderScreen(SignedInSettings, {
    member,
    api: { [`DELETE /members/${member.id}`]: '' },
  });

  fireEvent.press(screen.getByText('Leave group'));
  fireEvent.press(await screen.findByRole('button', { name: 'Leave' }));

  expect(await screen.findByText('You’ve left the group')).toBeOnTheScreen();
});
