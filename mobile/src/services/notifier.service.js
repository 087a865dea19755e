// The package's root would also bring push tokens and their registration with Expo's servers.
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications/build/NotificationPermissions';
import { addNotificationResponseReceivedListener } from 'expo-notifications/build/NotificationsEmitter';
import { setNotificationHandler } from 'expo-notifications/build/NotificationsHandler';
import { cancelAllScheduledNotificationsAsync } from 'expo-notifications/build/cancelAllScheduledNotificationsAsync';
import { dismissAllNotificationsAsync } from 'expo-notifications/build/dismissAllNotificationsAsync';
import { scheduleNotificationAsync } from 'expo-notifications/build/scheduleNotificationAsync';
import { setNotificationChannelAsync } from 'expo-notifications/build/setNotificationChannelAsync';
import { Platform } from 'react-native';

const CHANNEL = 'deadlines';

const ALSO_IN_FOREGROUND = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** The phone's Notifier. `fireAt` is in epoch milliseconds on the device's own clock. */
export const deviceNotifier = {
  schedule: (id, fireAt, text) =>
    scheduleNotificationAsync({
      identifier: id,
      content: { body: text, sound: true },
      trigger: { type: 'date', date: fireAt, channelId: CHANNEL },
    }),

  /** Delivered reminders go too, because they may name a child. */
  cancelAll: () => Promise.all([cancelAllScheduledNotificationsAsync(), dismissAllNotificationsAsync()]),

  /** 'granted', 'denied' or 'undetermined'. With `ask`, the system may put the question to the parent. */
  async permission({ ask } = {}) {
    const { granted, status } = await (ask ? requestPermissionsAsync() : getPermissionsAsync());
    return granted ? 'granted' : status;
  },
};

/** Comes before asking or scheduling: Android does neither without a channel, which the parent sees by name. */
export async function prepareNotifier(channelName) {
  setNotificationHandler({ handleNotification: async () => ALSO_IN_FOREGROUND });
  if (Platform.OS === 'android')
    await setNotificationChannelAsync(CHANNEL, { name: channelName, importance: AndroidImportance.HIGH });
}

/** Returns the function that stops listening. */
export function onReminderTapped(listener) {
  const subscription = addNotificationResponseReceivedListener(() => listener());
  return () => subscription.remove();
}
