import { Platform } from 'react-native';

/** The library's native half. Android's compares with the icon that the app was opened from. */
function openApp(homeScreen) {
  const getAppIconName = () => (Platform.OS === 'android' ? homeScreen.openedFrom : homeScreen.icon);
  globalThis.expo.modules.ExpoAlternateAppIcons = {
    supportsAlternateIcons: true,
    getAppIconName,
    async setAlternateAppIcon(name) {
      if (name !== getAppIconName()) homeScreen.icon = name;
    },
  };
  return require('@/services/appIcon.service');
}

test('switching the icon back succeeds only when the Home Screen has it', async () => {
  const homeScreen = { icon: null, openedFrom: null };
  const { setAppIcon } = openApp(homeScreen);
  await setAppIcon('original');
  await setAppIcon('bus');
  expect(homeScreen.icon).toBe('Bus');
  if (Platform.OS === 'android') {
    await expect(setAppIcon('original')).rejects.toMatchObject({ code: 'reopen_first' });
    // The parent closes the app and opens it again, from the bus.
    homeScreen.openedFrom = homeScreen.icon;
  }
  await setAppIcon('original');
  expect(homeScreen.icon).toBeNull();
});
