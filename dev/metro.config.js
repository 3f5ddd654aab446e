const { getDefaultConfig } = require('expo/metro-config');
const phoneConfig = require('../apps/mobile/metro.config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
