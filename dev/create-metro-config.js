const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** A dev entry is its own Expo root, so Metro must also watch the repository. */
module.exports = function createMetroConfig(entryDirectory) {
  return {
    ...getDefaultConfig(entryDirectory),
    watchFolders: [path.resolve(__dirname, '..')],
  };
};
