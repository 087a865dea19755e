const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { isSecureAddress } = require('@school-pickup/core/links');
const { WATCH_PLIST, backendAddress, plistValue } = require('./withWatchSettings');

/** Stops a phone's release bundle that could sign nobody in. A browser's uses the address that served it. */
exports.checkRelease = ({ dev, platform }, projectRoot) => {
  if (dev || !['ios', 'android'].includes(platform)) return;
  const address = backendAddress();
  if (!isSecureAddress(address)) {
    throw new Error(
      `A release build needs the backend's HTTPS address in EXPO_PUBLIC_API_URL, which is ${address ? `"${address}"` : 'not set'}.`,
    );
  }
  // Xcode sets CONFIGURATION, and builds the watch app with the address that it had at prebuild.
  const watch = path.join(projectRoot, WATCH_PLIST);
  const buildsWatch = platform === 'ios' && process.env.CONFIGURATION && existsSync(watch);
  if (buildsWatch && !readFileSync(watch, 'utf8').includes(plistValue(address))) {
    throw new Error(`The watch app was not prebuilt for ${address}. Run "npx expo prebuild --clean" again.`);
  }
};
