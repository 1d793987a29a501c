import { screen, userEvent } from '@testing-library/react-native';
import LockScreenCover from '@components/push/LockScreenCover';
import { usePushStore } from '@store/pushStore';
import { renderScreen } from '../../support/render';

beforeEach(() => usePushStore.setState({ isOverLockScreen: true }));

it('leaves once the phone is unlocked', async () => {
  renderScreen(LockScreenCover);

  await userEvent.press(screen.getByRole('button', { name: 'Unlock' }));

  expect(screen.queryByText('Kinbell is locked')).toBeNull();
});

it('stays when the user cancels the unlock prompt', async () => {
  const { adapters } = renderScreen(LockScreenCover);
  adapters.systemSettings.requestUnlock.mockResolvedValue(false);

  await userEvent.press(screen.getByRole('button', { name: 'Unlock' }));

  expect(screen.getByText('Kinbell is locked')).toBeOnTheScreen();
});
