import { render, screen } from '@testing-library/react-native';
import { readKotlinFile } from '../support/androidPlatform';
import { loadEntryPoint } from '../support/entryPoint';

jest.useFakeTimers();
const { appName, Root } = loadEntryPoint();

it('registers the component that MainActivity starts', () => {
  expect(readKotlinFile('MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

it('starts on the sign-in screen', async () => {
  render(<Root />);

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});
