/* global ErrorUtils */
import { TurboModuleRegistry } from 'react-native';

/** Does nothing in a build without Firebase, where importing its package would be fatal. */
export async function recordWithCrashlytics(error) {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return;
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  // Starting it installs a global handler that sends errors' own messages, so the one before is put back.
  const handler = ErrorUtils.getGlobalHandler();
  const crashlytics = getCrashlytics();
  ErrorUtils.setGlobalHandler(handler);
  recordError(crashlytics, error);
}

/**
 * React Native copies a fatal error's message into the native crash, which Crashlytics uploads. It is
 * handed `replace(error, fatal)` instead. Returns the function that undoes this.
 */
export function interceptUncaught(replace) {
  const original = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => original(replace(error, fatal), fatal));
  return () => ErrorUtils.setGlobalHandler(original);
}
