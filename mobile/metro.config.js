const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists dependencies to the repository root, and links the domain workspace there.
  watchFolders: ['../node_modules', '../domain'].map(directory =>
    path.resolve(__dirname, directory),
  ),
});
