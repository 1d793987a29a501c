export const createFakeCrashReporter = () => ({ recordError: jest.fn() });
