import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export function feelOutcome(succeeded) {
  // A device that cannot vibrate loses nothing: the screen says the same.
  notificationAsync(succeeded ? NotificationFeedbackType.Success : NotificationFeedbackType.Error).catch(
    () => {},
  );
}
