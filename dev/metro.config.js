const { availableParallelism } = require('node:os');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.maxWorkers = availableParallelism();

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
