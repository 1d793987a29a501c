import { act, renderHook } from '@testing-library/react-native';
import { AdapterContext } from '@hooks/useAdapters';
import {
  SETUP_IDLE_TIMEOUT_MS,
  useReturnHome,
} from '@screens/patient/useReturnHome';
import { useButtonFeedbackStore } from '@store/buttonStore';
import { recordTouch } from '@store/touchStore';
import { createFakeAdapters } from '../../support/fakes';

const adapters = createFakeAdapters();

const openSetup = () => {
  const navigation = { isFocused: () => false, popToTop: jest.fn() };
  renderHook(() => useReturnHome(navigation, false), {
    wrapper: ({ children }) => (
      <AdapterContext value={adapters}>{children}</AdapterContext>
    ),
  });
  return navigation;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an idle set-up closes', () => {
  const navigation = openSetup();

  jest.advanceTimersByTime(SETUP_IDLE_TIMEOUT_MS);

  expect(navigation.popToTop).toHaveBeenCalledTimes(1);
});

test.each([
  ['a touch', recordTouch],
  ['a remote’s key', adapters.keyEvents.pressUncapturedKey],
  ['a Bluetooth button', adapters.keyEvents.pressKey],
])('%s restarts the timeout', (_input, sendInput) => {
  const navigation = openSetup();
  jest.advanceTimersByTime(SETUP_IDLE_TIMEOUT_MS - 1);

  sendInput();
  jest.advanceTimersByTime(SETUP_IDLE_TIMEOUT_MS - 1);
  expect(navigation.popToTop).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  expect(navigation.popToTop).toHaveBeenCalledTimes(1);
});

test('a press that cannot be sent closes set-up, which hides the notice', () => {
  const navigation = openSetup();

  act(() => useButtonFeedbackStore.setState({ hasSendFailed: true }));

  expect(navigation.popToTop).toHaveBeenCalledTimes(1);
});
