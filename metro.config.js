const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Keeps the Python environment and generated output out of Metro's file watcher.
    blockList: /[/\\](\.venv|\.mypy_cache|test-results)[/\\]/,
  },
});
