const { getDefaultConfig } = require('expo/metro-config');
const phoneConfig = require('../../apps/mobile/metro.config');

function createWebConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
  // expo-sqlite runs as WebAssembly in the browser.
  config.resolver.assetExts.push('wasm');
  return config;
}

module.exports = { createWebConfig };
