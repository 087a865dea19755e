import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { setAppIcon } from '@/services/appIcon.service';
import { launch, launchSignedIn, press, sees, startBackend, type } from './support/app';
import { openSettings, settle, storedRecords } from './support/settings';
import { pickTime } from './support/timePicker';

const mockFiles = new Map();
jest.mock('@/services/appIcon.service', () => ({ canChangeIcon: true, setAppIcon: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({
  isAvailableAsync: async () => true,
  shareAsync: jest.fn(async () => {}),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(folder, name) {
    const uri = `${folder}/${name}`;
    return { uri, create() {}, write: (text) => mockFiles.set(uri, text) };
  },
}));
beforeEach(() => mockFiles.clear());

async function openSignedIn(entry) {
  await startBackend();
  await launchSignedIn();
  await openSettings(entry);
}

test('every screen of Settings renders', async () => {
  await openSignedIn();
  const contents = [
    [/^Reminders/, 'How long before'],
    [/^Email confirmations/, "This school's platform doesn't send email."],
    [/^Next school day/, 'Change the time'],
    [/^Language/, 'Español'],
    [/^Avatars/, 'Panda'],
    [/^App icon/, 'School bus'],
    [/^Widgets/, 'Children shown in widgets'],
    [/^Help/, 'Does the app work offline?'],
    [/^Tutorial/, 'See how everyone gets home'],
    [/^About/, /not endorsed by it/],
    [/^Family sharing/, 'Share invitation'],
    [/^Change password/, 'Repeat the new password'],
  ];
  for (const [entry, content] of contents) {
    await press(entry);
    expect(await sees(content)).toBeOnTheScreen();
    await press('Back');
  }
});

test('the icon is marked only once the phone has changed it', async () => {
  await openSignedIn(/^App icon/);
  setAppIcon.mockRejectedValueOnce(new Error('refused'));
  await press('School bus', 'radio');
  await sees(/didn't change the icon/);
  expect(screen.getByRole('radio', { name: 'Original' })).toBeChecked();

  await press('School bus', 'radio');
  await screen.findByRole('radio', { name: 'School bus', checked: true });
  expect(setAppIcon).toHaveBeenLastCalledWith('bus');
});

test("the phone's picker sets the rollover time", async () => {
  await openSignedIn(/^Next school day/);
  await press('Change the time');
  await pickTime('19:15');
  expect(await sees('Today moves on at 7:15 PM')).toBeOnTheScreen();
});

test("the invitation is shared as a file with no credential and no child's data", async () => {
  await openSignedIn(/^Family sharing/);
  await press('Share invitation');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const invitation = mockFiles.get(shareAsync.mock.calls[0][0]);
  expect(invitation).toContain('sign in with your own school account');
  expect(invitation).not.toMatch(/Ana|Theo|Zoë|Maple|parent@|example-parent/);
  expect(invitation).not.toContain([...global.device.keychain.values()][0]);
});

test('in the sample family, no setting reaches storage, the keychain, a file or the app icon', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  launch();
  await press('Try sample family');
  await openSettings();
  const choices = [
    [/^App icon/, 'School bus', 'radio'],
    [/^Email confirmations/, /^Email me/, 'switch'],
    [/^Widgets/, 'Theo', 'switch'],
    [/^Family sharing/, 'Share invitation', 'button'],
  ];
  for (const [entry, name, role] of choices) {
    await press(entry);
    await press(name, role);
    await press('Back');
  }
  await press(/^Change password/);
  await sees(/password starts as example-parent-1/);
  await type('Current password', 'example-parent-1');
  await type('New password', 'another-password');
  await type('Repeat the new password', 'another-password');
  await press('Change password');
  await sees('Password changed');
  await press('Exit sample');
  await sees('Try sample family');
  await settle();

  expect(share).toHaveBeenCalledTimes(1);
  expect(await storedRecords()).toEqual({});
  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  expect(setAppIcon).not.toHaveBeenCalled();
  expect([mockFiles.size, global.device.keychain.size]).toEqual([0, 0]);
});
