import { requireOptionalNativeModule } from 'expo';

// expo-alternate-app-icons throws on import where its native half is absent, as in Expo Go.
const icons = requireOptionalNativeModule('ExpoAlternateAppIcons');

const NATIVE_NAMES = { original: null, bus: 'Bus' };

export const canChangeIcon = Boolean(icons?.supportsAlternateIcons);

/** `icon` is 'original' or 'bus'. Rejects when the system refuses. */
export async function setAppIcon(icon) {
  if (canChangeIcon) await icons.setAlternateAppIcon(NATIVE_NAMES[icon]);
}
