import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

const ANDROID_14 = 34;

/** From Android 14, a reminder can come an hour late until the parent allows "Alarms & reminders". */
export const needsExactAlarms = () => Platform.Version >= ANDROID_14 && !isRunningInExpoGo();

/** Opens the system's switch for this app, and resolves when the parent comes back. */
export const askForExactAlarms = () =>
  startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig.android.package}`,
  });
