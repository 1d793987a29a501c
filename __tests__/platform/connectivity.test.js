import NetInfo from '@react-native-community/netinfo';
import { connectivity } from '../../src/platform/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('the library’s probe of a third-party host is off', () => {
  const [[{ reachabilityShouldRun }]] = NetInfo.configure.mock.calls;

  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected=%s is reported as hasNetwork=%s', (isConnected, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(notify =>
    notify({ isConnected }),
  );

  connectivity.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
