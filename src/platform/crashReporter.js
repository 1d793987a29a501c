import { TurboModuleRegistry } from 'react-native';

const STACK_FRAME_PATTERN = /^\s+at .+:\d+:\d+\)?$/;

/** Keeps an error's type, code and stack frames. Its message may hold names, text or tokens. */
const redactError = error => {
  const {
    name = 'Error',
    code,
    stack = '',
  } = error instanceof Error ? error : {};
  const redacted = new Error(code ? `${name} (${code})` : name);
  const frames = stack
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line));
  redacted.stack = [redacted.message, ...frames].join('\n');
  return redacted;
};

const createCrashlyticsReporter = () => {
  const {
    getCrashlytics,
    recordError,
  } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();

  // getCrashlytics installs a global handler that would send the whole message.
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleUncaughtError(redactError(error), isFatal),
  );

  return { recordError: error => recordError(crashlytics, redactError(error)) };
};

// The native module is linked only when the Firebase configuration file exists.
const isCrashlyticsEnabled =
  !__DEV__ && Boolean(TurboModuleRegistry.get('NativeRNFBTurboCrashlytics'));

export const crashReporter = isCrashlyticsEnabled
  ? createCrashlyticsReporter()
  : {
      recordError: error => console.error(__DEV__ ? error : redactError(error)),
    };
