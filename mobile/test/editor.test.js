import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { launch, launchSignedIn, press, sees, setOnline, startBackend, type } from './support/app';

const PARENT = 'parent@example.org';
const TODAY = { from: '2027-03-09', to: '2027-03-09' };

async function openCarLine() {
  const backend = await startBackend();
  const app = await launchSignedIn();
  await press(/^Change .*Ana/);
  await press(/^Car line/, 'radio');
  return { backend, app };
}

test('a car number is read out letter by letter, and a confirmed change gets the success haptic', async () => {
  await openCarLine();
  await type(/^Car number/, 'ab12');
  expect(screen.getByLabelText(/^Car number/).props.accessibilityHint).toBe('The school will see A B 1 2');
  await press(/^Review/);
  expect(screen.getByLabelText('Car A B 1 2')).toBeOnTheScreen();
  await press(/^Confirm/);
  await sees('1 confirmed');
  expect(notificationAsync.mock.calls).toEqual([['success']]);
});

test('a failed item gets no success haptic', async () => {
  const { backend } = await openCarLine();
  await press(/^Review/);
  await backend.setNow('2027-03-09T19:05:00Z');
  await press(/^Confirm/);
  await sees('1 failed');
  await sees('Not changed: still Bus 12');
  expect(notificationAsync.mock.calls).toEqual([['error']]);
});

test('nothing is sent when the key cannot be stored first', async () => {
  const { backend } = await openCarLine();
  await press(/^Review/);
  const working = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockRejectedValue(new Error('disk full'));
  await press(/^Confirm/);
  await sees(/Couldn't save on this device/);
  AsyncStorage.multiSet.mockImplementation(working);
  expect((await backend.call(PARENT, 'plans', TODAY)).plans[0].isUsual).toBe(true);
});

test('acceptance 7: in airplane mode the saved plans show as stale, and Confirm is disabled', async () => {
  await startBackend();
  (await launchSignedIn()).unmount();
  setOnline(false);
  launch();
  await sees(/^Stale/);
  await press(/^Change .*Ana/);
  await press(/^Bus 21/, 'radio');
  await press(/^Review/);
  await sees("You're offline");
  expect(screen.getByRole('button', { name: /^Confirm/ })).toBeDisabled();
});

test('the token is in the keychain alone, and one left by an earlier install is discarded', async () => {
  await startBackend();
  (await launchSignedIn()).unmount();
  const [token] = global.device.keychain.values();
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain('Ana');
  expect(stored).not.toContain(token);
  expect(stored).not.toContain('example-parent-1');

  await AsyncStorage.clear();
  launch();
  await sees('Try sample family');
  expect(global.device.keychain.size).toBe(0);
});
