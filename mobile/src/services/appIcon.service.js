import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

// expo-alternate-app-icons throws on import where its native half is absent, as in Expo Go.
const icons = requireOptionalNativeModule('ExpoAlternateAppIcons');

const NATIVE_NAMES = { original: null, bus: 'Bus' };

let setSinceLaunch;

export const canChangeIcon = Boolean(icons?.supportsAlternateIcons);

/** `icon` is 'original' or 'bus'. Rejects when the icon stays as it is; the code 'reopen_first' says why. */
export async function setAppIcon(icon) {
  if (!canChangeIcon) return;
  // On Android the library reports success, and does nothing, for the icon that the app was opened from.
  const isIgnored = Platform.OS === 'android' && icons.getAppIconName() === NATIVE_NAMES[icon];
  if (isIgnored && (setSinceLaunch ?? icon) !== icon) {
    throw Object.assign(new Error('The app must be reopened first.'), { code: 'reopen_first' });
  }
  await icons.setAlternateAppIcon(NATIVE_NAMES[icon]);
  setSinceLaunch = icon;
}
