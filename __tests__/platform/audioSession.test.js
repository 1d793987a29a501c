import InCallManager from 'react-native-incall-manager';
import { audioSession } from '../../src/platform/audioSession';
import { display } from '../../src/platform/display';

jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('../../src/platform/display', () => ({
  display: { restoreWakeLocks: jest.fn() },
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('starts in video mode, which selects the speaker', () => {
  audioSession.start();

  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
});

it('restores wake locks only after the native stop has had time to clear them', () => {
  audioSession.stop();
  expect(display.restoreWakeLocks).not.toHaveBeenCalled();

  jest.runOnlyPendingTimers();

  expect(display.restoreWakeLocks).toHaveBeenCalledTimes(1);
});
