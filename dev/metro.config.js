const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
// The preview's barcode decoder is served as an asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
