const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** One bundler set-up for both entry points, so that they differ only in what they hand in. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('wasm', 'pmtiles', 'pbf', 'bin');
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
