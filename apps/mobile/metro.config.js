const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { writeBookPage } = require('./bookPage');

const workspace = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The shared packages, and the store that pnpm's links point into.
  watchFolders: ['packages', 'node_modules'].map((folder) => path.join(workspace, folder)),
  // Built here, so that Xcode and Gradle, which start Metro by themselves, have it too.
  resolver: { extraNodeModules: { 'book-page': writeBookPage() } },
});
