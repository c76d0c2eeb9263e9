const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const buildSettings = require('./buildSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm installs every workspace's packages at the project's root.
  watchFolders: ['../node_modules', '../domain'].map(folder =>
    path.resolve(__dirname, folder),
  ),
  // Without this, cached files would keep the values of an earlier build.
  cacheVersion: JSON.stringify(buildSettings),
});
