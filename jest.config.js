module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  transform: {
    '\\.(ttf|wav)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  // These packages are published as ES modules or with JSX.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list))',
  ],
  // The first render in a file transforms React Native's lazily required modules.
  testTimeout: 60_000,
};
