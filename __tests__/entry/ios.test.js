import { NativeModules } from 'react-native';
import { render, screen } from '@testing-library/react-native';
import { loadEntryPoint } from '../support/entryPoint';

jest.useFakeTimers();
// The only module of the app's own that iOS has.
NativeModules.KinbellKeyEvents = { addListener() {}, removeListeners() {} };
const { Root } = loadEntryPoint();

it('starts on the sign-in screen', async () => {
  render(<Root />);

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});
