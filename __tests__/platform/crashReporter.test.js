const mockCrashlytics = { getCrashlytics: jest.fn(), recordError: jest.fn() };
const mockGetNativeModule = jest.fn();

jest.mock('@react-native-firebase/crashlytics', () => mockCrashlytics);

const loadReleaseReporter = ({ isLinked }) => {
  jest.resetModules();
  jest.doMock('react-native', () => ({
    TurboModuleRegistry: { get: mockGetNativeModule },
  }));
  mockGetNativeModule.mockReturnValue(isLinked ? {} : null);
  return require('../../src/platform/crashReporter').crashReporter;
};

const libraryErrorHandler = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  global.__DEV__ = false;
  global.ErrorUtils = {
    getGlobalHandler: () => libraryErrorHandler,
    setGlobalHandler: jest.fn(),
  };
});

afterEach(() => {
  global.__DEV__ = true;
});

test('a report holds the error’s type, code and frames, and none of its message', () => {
  const error = Object.assign(new TypeError('Haru Sato\nBearer secret'), {
    code: 'call_full',
  });

  loadReleaseReporter({ isLinked: true }).recordError(error);

  const [[, report]] = mockCrashlytics.recordError.mock.calls;
  expect(report.message).toBe('TypeError (call_full)');
  expect(report.stack).toContain('crashReporter.test.js');
  expect(report.stack).not.toMatch(/Haru|secret/);
});

test('an uncaught error reaches the library without its message', () => {
  loadReleaseReporter({ isLinked: true });
  const [[handleUncaughtError]] = global.ErrorUtils.setGlobalHandler.mock.calls;

  handleUncaughtError(new RangeError('Haru Sato'), true);

  expect(libraryErrorHandler).toHaveBeenCalledWith(
    new Error('RangeError'),
    true,
  );
});

test('a build without Firebase never starts Crashlytics', () => {
  loadReleaseReporter({ isLinked: false });

  expect(mockCrashlytics.getCrashlytics).not.toHaveBeenCalled();
});
