const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const inApp = name => path.join(__dirname, name);

module.exports = withNativeWind(
  mergeConfig(getDefaultConfig(__dirname), {
    // dev/ is not here, so a release bundle cannot reach it.
    watchFolders: [inApp('../node_modules'), inApp('../domain')],
    // React Native's absolute path gets into Metro's shared cache, and breaks a second checkout.
    transformer: {
      asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
    },
  }),
  {
    input: inApp('global.css'),
    configPath: inApp('tailwind.config.js'),
    // As in a browser. NativeWind's own default is 14.
    inlineRem: 16,
    // tsconfig.json already names NativeWind's types.
    disableTypeScriptGeneration: true,
  },
);
