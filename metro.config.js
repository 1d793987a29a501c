const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines SERVER_URL, so a new value must invalidate cached transforms.
  cacheVersion: process.env.SERVER_URL ?? '',
  resolver: {
    // Keeps the Python environment and generated output out of Metro's file watcher.
    blockList: /[/\\](\.venv|\.mypy_cache|test-results)[/\\]/,
  },
});
