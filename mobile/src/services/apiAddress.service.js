import Constants from 'expo-constants';
import { Platform } from 'react-native';

const ENCRYPTED_OR_LOOPBACK = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/i;

function backendAddress() {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.trim();
  if (Platform.OS === 'web' && !__DEV__) return window.location.origin;
  const developerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return __DEV__ ? `http://${developerHost}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 3000}` : '';
}

/** The API's base address, or null when a release build would have to send a password in the clear. */
export function apiAddress() {
  const address = backendAddress();
  return __DEV__ || ENCRYPTED_OR_LOOPBACK.test(address) ? `${address.replace(/(\/api)?\/*$/, '')}/api` : null;
}
