/** Import this before index.js. It mocks the libraries below src/platform, whose adapters stay real. */
import './notifeeModule';

const mockStorage = new Map();

export const saveSession = session =>
  mockStorage.set('session', JSON.stringify({ state: session, version: 0 }));

// SERVER_URL is inlined at build time.
jest.mock('@config', () => ({
  createConfig: () => ({ serverUrl: 'http://127.0.0.1' }),
}));
jest.mock('@api/socket', () => ({
  ...jest.requireActual('@api/socket'),
  connectSocket: jest.fn(),
}));

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getItem: async key => mockStorage.get(key) ?? null,
    setItem: async (key, value) => mockStorage.set(key, value),
    removeItem: async key => mockStorage.delete(key),
  }),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getTimeZone: () => 'UTC',
  uses24HourClock: () => false,
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

// Start-up imports these, but does not call them.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-incall-manager', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-video', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-webrtc', () => ({}));
