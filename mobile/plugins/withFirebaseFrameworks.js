const { withPodfileProperties } = require('expo/config-plugins');

/** React Native Firebase fetches its SDK with Swift Package Manager, which needs dynamic frameworks. */
module.exports = (config) =>
  withPodfileProperties(config, (mod) => {
    mod.modResults['ios.useFrameworks'] = 'dynamic';
    return mod;
  });
