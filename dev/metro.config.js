const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// By default Expo watches only the workspaces, and the app's source is in the repository root.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
