// The native half of expo-notifications; its JavaScript runs for real. `mockCenter` is what the system holds.
const mockCenter = {};
global.notifications = mockCenter;

const mockPermission = () => ({
  status: mockCenter.permission,
  granted: mockCenter.permission === 'granted',
});

const mockEmitter = (methods) => ({
  __expo_module_name__: 'ExpoNotifications',
  addListener(event, listener) {
    mockCenter.listeners[event] = listener;
    return { remove() {} };
  },
  ...methods,
});

jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  async scheduleNotificationAsync(id, content, trigger) {
    await mockCenter.beforeScheduling?.();
    mockCenter.pending.set(id, { ...content, ...trigger });
    mockCenter.writes += 1;
  },
  async cancelAllScheduledNotificationsAsync() {
    mockCenter.pending.clear();
  },
}));

jest.mock('expo-notifications/build/NotificationPresenterModule', () => ({
  async dismissAllNotificationsAsync() {
    mockCenter.delivered = [];
  },
}));

jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: async () => mockPermission(),
  async requestPermissionsAsync() {
    if (mockCenter.permission === 'undetermined') mockCenter.permission = mockCenter.answer;
    return mockPermission();
  },
}));

jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  async setNotificationChannelAsync(id, channel) {
    mockCenter.channels[id] = channel;
  },
}));

jest.mock('expo-notifications/build/NotificationsEmitterModule', () => mockEmitter());

jest.mock('expo-notifications/build/NotificationsHandlerModule', () =>
  mockEmitter({ handleNotificationAsync: async (_id, behavior) => mockCenter.delivered.push(behavior) }),
);

// Android's "Alarms & reminders" page is opened through this module.
globalThis.expo.modules.ExpoIntentLauncher = {
  startActivity: async (...intent) => mockCenter.openedSettings.push(intent),
};

beforeEach(() =>
  Object.assign(mockCenter, {
    permission: 'undetermined',
    answer: 'granted',
    pending: new Map(),
    delivered: [],
    writes: 0,
    openedSettings: [],
    channels: {},
    listeners: {},
    beforeScheduling: null,
  }),
);
