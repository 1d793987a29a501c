import { Modal } from 'react-native';
import { act, screen, waitFor } from '@testing-library/react-native';

/** Waits until a modal is being dismissed. Resolves to the function that completes it, as iOS would. */
export async function waitForModalDismissal() {
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false),
  );
  return () =>
    act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());
}
