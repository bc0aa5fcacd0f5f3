const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Builds the Metro config that the production root and the dev/ root share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [
    ...[config.resolver.blockList].flat(),
    ...['server', 'output', 'data', 'generated/server'].map(
      (directory) => new RegExp(`^${path.join(__dirname, directory)}/`),
    ),
  ];
  // Compiled content ships as assets, so it stays out of the JavaScript bundle.
  config.resolver.assetExts.push('data');
  // Inline requires defer each screen's module until it first opens.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
