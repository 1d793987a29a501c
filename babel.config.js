const aliases = require('./aliases');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [['module-resolver', { alias: aliases }]],
  overrides: [
    // .env also holds server settings, so only the entry point may inline values from it.
    { test: './index.js', plugins: ['module:react-native-dotenv'] },
  ],
};
