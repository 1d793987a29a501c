import { act, fireEvent, screen } from '@testing-library/react-native';
import CallOverlay from '@screens/call/CallOverlay';
import { runAction, signIn, startCallController } from './callHarness';
import { renderElement } from './render';

export function renderCallOverlay(member) {
  const { controller, adapters } = startCallController(member);
  const controllers = {
    call: controller,
    snapshot: { registerSource: jest.fn(), takeSnapshot: jest.fn() },
  };
  const view = renderElement(<CallOverlay />, {
    member,
    adapters,
    controllers,
  });
  act(() => signIn(member));
  return { ...view, controllers };
}

export const pressButton = name =>
  runAction(() => fireEvent.press(screen.getByRole('button', { name })));
