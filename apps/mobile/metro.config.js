const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const workspace = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The shared packages, and the store that pnpm's links point into.
  watchFolders: ['packages', 'node_modules'].map((folder) => path.join(workspace, folder)),
});
