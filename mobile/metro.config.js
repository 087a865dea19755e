const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { checkRelease } = require('./plugins/releaseCheck');

const config = getDefaultConfig(__dirname);

// A browser takes their CommonJS builds. Otherwise it gets axios as 59 modules, and immer twice.
const AS_COMMON_JS = ['axios', 'immer'];

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    platform === 'web' && AS_COMMON_JS.includes(name) ? { ...context, isESMImport: false } : context,
    name.startsWith('@/') ? path.join(__dirname, 'src', name.slice(2)) : name,
    platform,
  );

// Metro asks for these options once for each bundle, whether Gradle, Xcode or `expo export` started it.
config.transformer.getTransformOptions = async (_entryFiles, bundle) => {
  checkRelease(bundle, __dirname);
  // A module runs when it is first used rather than at start-up.
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
};

// The address is compiled in, so code cached for one backend must not serve another.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
