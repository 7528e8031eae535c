const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Returns Expo's default Metro config for `projectRoot`, with the whole repository visible. */
function createMetroConfig(projectRoot) {
  return { ...getDefaultConfig(projectRoot), watchFolders: [path.resolve(__dirname, '..')] };
}

module.exports = { createMetroConfig };
