const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Creates the Metro configuration of the entry point in `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];

  // Without `module`, a library's CommonJS build requires a second copy of a package that the app
  // imports, such as react-hook-form.
  config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

  // These are React Native's defaults. With inline requires a module is evaluated on first use, and
  // Babel's import transform gives 5% less bytecode than Expo's, which adds a getter to each export.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: true }
  });

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true
  });
}

module.exports = { createMetroConfig };
