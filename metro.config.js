const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro would otherwise crawl and watch the server's Python packages.
  resolver: { blockList: /[/\\]\.venv[/\\]/ },
});
