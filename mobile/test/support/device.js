// Stand-ins for the native modules that every screen needs. `mockDevice` is what they hold.
const mockDevice = {
  keychain: new Map(),
  online: true,
  language: 'en',
  networkListeners: new Set(),
  appStateListeners: new Set(),
};
global.device = mockDevice;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockDevice.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockDevice.keychain.set(key, value),
  deleteItemAsync: async (key) => void mockDevice.keychain.delete(key),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener(listener) {
    mockDevice.networkListeners.add(listener);
    listener({ isConnected: mockDevice.online });
    return () => mockDevice.networkListeners.delete(listener);
  },
}));

// The stock mock gives every id the same value.
jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => require('node:crypto').randomFillSync(array),
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: mockDevice.language }],
  getCalendars: () => [{ uses24hourClock: false, timeZone: 'America/New_York' }],
}));

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(async () => {}),
}));

require('./notifications');
require('react-native-gesture-handler/jestSetup');

// The native half of Android's time dialog; the library's JavaScript runs for real.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options) => new Promise((close) => (mockDevice.timeDialog = { ...options, close })),
  dismiss: async () => void (mockDevice.timeDialog = null),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

const { AppState } = require('react-native');
AppState.addEventListener.mockImplementation((event, listener) => {
  if (event === 'change') mockDevice.appStateListeners.add(listener);
  return { remove: () => mockDevice.appStateListeners.delete(listener) };
});

beforeEach(async () => {
  // Replies and timers are real here, so the app updates between the tests' own steps.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  mockDevice.keychain.clear();
  Object.assign(mockDevice, { online: true, language: 'en', timeDialog: null });
  AppState.currentState = 'active';
  require('./window').setWidth(390);
  await require('@react-native-async-storage/async-storage').clear();
  jest.clearAllMocks();
});
