import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { press, sees } from './app';

/** From Today to Settings, and on to one of its screens. */
export async function openSettings(entry) {
  await press('Settings');
  if (entry) await press(entry);
}

/** From Settings: presses a row that leaves the account, and then the same words in its question. */
export async function leaveAccount(name = 'Sign out') {
  await press(name);
  await sees(/will be (removed|cleared)/);
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

export const storedRecords = async () =>
  Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

/** Long enough for queued device work to finish, before checking that something did not happen. */
export const settle = () => new Promise((resolve) => setTimeout(resolve, 300));
