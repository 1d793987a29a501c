import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the button once it appears. A handler that waits for a dialog is not awaited. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}
