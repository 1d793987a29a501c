import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { display } from '../../src/platform/display';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({}));

beforeEach(() => jest.clearAllMocks());

test('the screen stays awake until the last holder releases it', () => {
  const releaseHome = display.acquireWakeLock();
  const releaseCall = display.acquireWakeLock();

  releaseCall();
  releaseCall();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseHome();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('restoring with no holder lets the screen sleep', () => {
  display.restoreWakeLocks();

  expect(activateKeepAwake).not.toHaveBeenCalled();
});
