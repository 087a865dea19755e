import { isSecureAddress } from '@school-pickup/core/links';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

function backendAddress() {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.trim();
  if (Platform.OS === 'web' && !__DEV__) return window.location.origin;
  const developerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return __DEV__ ? `http://${developerHost}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 3000}` : '';
}

/** The API's base address, or null when a release build would have to send a password in the clear. */
export function apiAddress() {
  const address = backendAddress();
  return __DEV__ || isSecureAddress(address) ? `${address.replace(/(\/api)?\/*$/, '')}/api` : null;
}
