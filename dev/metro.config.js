const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source is outside this project root, and Metro serves edits only from watched paths.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
