import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export function feelOutcome(succeeded) {
  // Ignore a device that cannot vibrate, since the screen shows the same result.
  notificationAsync(succeeded ? NotificationFeedbackType.Success : NotificationFeedbackType.Error).catch(
    () => {},
  );
}
