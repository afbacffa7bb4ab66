const path = require('node:path');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

/** Builds the Metro configuration of either Expo project root: the repository or dev/. */
exports.createMetroConfig = (projectRoot) => {
  const config = getSentryExpoConfig(projectRoot, { includeWebReplay: false });
  config.watchFolders = [__dirname];
  // Metro would otherwise index the server's packages, and refresh the app on every upload.
  config.resolver.blockList = [/[\\/]server[\\/](\.venv|media)[\\/]/].concat(
    config.resolver.blockList,
  );

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
