import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { sampleNotifier } from '@/services/memoryNotifier.service';
import { launch, launchSignedIn, press, sees, setOnline, startBackend } from './support/app';
import { leaveAccount, openSettings, settle } from './support/settings';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => {
  const real = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'schoolpickup', android: { package: 'org.example.pickup' } };
  return { ...real, __esModule: true, default: { ...real.default, expoConfig } };
});

const center = global.notifications;
const realNow = Date.now;
const HALF_PAST_ONE = '2027-03-09T18:30:00.000Z';

function setDeviceClock(iso) {
  const shift = Date.parse(iso) - realNow();
  Date.now = () => realNow() + shift;
}
afterEach(() => {
  Date.now = realNow;
});

const pending = () => [...center.pending.values()];
const firstIsAt = (iso) => waitFor(() => expect(pending()[0]?.timestamp).toBe(Date.parse(iso)));
const allScheduled = () => waitFor(() => expect(center.pending.size).toBe(64));
const comeToFront = () =>
  AppState.addEventListener.mock.calls.forEach(
    ([event, listener]) => event === 'change' && listener('active'),
  );

async function turnRemindersOn({ deviceNow = '2027-03-09T14:00:00Z' } = {}) {
  const backend = await startBackend();
  setDeviceClock(deviceNow);
  const app = await launchSignedIn();
  await openSettings(/^Reminders/);
  await press(/^Remind me/, 'switch');
  return { backend, app };
}

test('acceptance 8: a 30-minute lead and a 14:00 cutoff give 13:30, and sign-out leaves none', async () => {
  await turnRemindersOn();
  await press('30 min', 'radio');
  await firstIsAt(HALF_PAST_ONE);
  await allScheduled();
  expect(pending()[0]).toMatchObject({ type: 'date', channelId: 'deadlines' });
  expect(center.channels.deadlines?.name).toBe(Platform.OS === 'android' ? 'Change deadlines' : undefined);

  center.delivered.push('an earlier reminder');
  await press('Back');
  setOnline(false);
  await leaveAccount();
  await sees('Try sample family');
  await settle();
  expect([pending(), center.delivered]).toEqual([[], []]);
});

test('acceptance 9: with private text on, no notification shows a name', async () => {
  await turnRemindersOn();
  await allScheduled();
  expect(screen.getByRole('switch', { name: /^Private text/ })).toBeChecked();
  expect(JSON.stringify([...center.pending])).not.toMatch(/Ana|Theo|Zoë/);
  expect(pending()[0].body).toBe('School plan deadline soon');

  await press(/^Private text/, 'switch');
  await waitFor(() => expect(pending()[0]?.body).toMatch(/^Ana and Theo · Changes close at 2:00 PM/));
  await press(/^Private text/, 'switch');
  await settle();
  expect(new Set(pending().map(({ body }) => body))).toEqual(new Set(['School plan deadline soon']));
});

test('a new lead time and a refresh reschedule, and turning them off cancels', async () => {
  const { backend } = await turnRemindersOn();
  await press('120 min', 'radio');
  await firstIsAt('2027-03-09T17:00:00Z');

  const file = structuredClone(require('../../core/test/fixtures/example-school.json'));
  file.schools[0].cutoffTime = '12:00';
  await backend.importFile(file);
  comeToFront();
  await firstIsAt('2027-03-09T15:00:00Z');

  await press(/^Remind me/, 'switch');
  await waitFor(() => expect(pending()).toEqual([]));
});

test('a refresh that moves no deadline rewrites no reminder', async () => {
  const { backend } = await turnRemindersOn();
  await allScheduled();
  center.writes = 0;
  await press('Back');
  await press('Back');
  const item = { key: 'k', childId: 'c1', date: '2027-03-09', kind: 'dismissal', optionId: 'o3' };
  await backend.call('coparent@example.org', 'submitChanges', { items: [item] });
  const updatedAt = () => screen.getByText(/^Last updated/).props.children;
  for (const time of ['2027-03-09T14:10:00Z', '2027-03-09T14:20:00Z']) {
    const before = updatedAt();
    await backend.setNow(time);
    setDeviceClock(time);
    await waitFor(() => expect(updatedAt()).not.toEqual(before));
  }
  await sees('Bus 21');
  await settle();
  expect([center.writes, center.pending.size]).toEqual([0, 64]);
});

test('a new day schedules the next ones, with no refresh', async () => {
  await turnRemindersOn();
  await allScheduled();
  const last = pending().at(-1).timestamp;
  setDeviceClock('2027-03-10T06:30:00Z');
  await firstIsAt('2027-03-10T17:30:00Z');
  await allScheduled();
  expect(pending().at(-1).timestamp).toBeGreaterThan(last);
});

test("a device clock that runs 20 minutes fast still gets its reminder at the school's 13:30", async () => {
  await turnRemindersOn({ deviceNow: '2027-03-09T14:20:00Z' });
  await firstIsAt('2027-03-09T18:50:00Z');
});

test('a denied permission is explained, and allowing it later is enough', async () => {
  center.answer = 'denied';
  await turnRemindersOn();
  await press('Open system settings');
  await sees('Enable notifications in system settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByRole('switch', { name: /^Remind me/ })).not.toBeChecked();
  expect(pending()).toEqual([]);

  center.permission = 'granted';
  comeToFront();
  await firstIsAt(HALF_PAST_ONE);
  await screen.findByRole('switch', { name: /^Remind me/, checked: true });
});

test('Android 14 is asked for exact alarms, and reminders are scheduled again once it may have allowed them', async () => {
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  await turnRemindersOn();
  await allScheduled();
  const asked = ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data: 'package:org.example.pickup' }];
  if (Platform.OS === 'android') await press('Check that setting');
  expect(center.openedSettings).toEqual(Platform.OS === 'android' ? [asked, asked] : []);
  center.writes = 0;
  comeToFront();
  await waitFor(() => expect(center.writes).toBeGreaterThanOrEqual(64));
  version.mockRestore();
});

test('switching account while reminders are being scheduled leaves none', async () => {
  let release;
  center.beforeScheduling = () => new Promise((resolve) => (release = resolve));
  await turnRemindersOn();
  await waitFor(() => expect(release).toBeDefined());
  await press('Back');
  await leaveAccount('Switch account');
  await screen.findByLabelText('Password');
  release();
  await settle();
  expect([center.writes, pending()]).toEqual([1, []]);
});

test('a reminder shows while the app is open, and tapping it opens Today', async () => {
  await turnRemindersOn();
  await allScheduled();
  const notification = { request: { content: { body: 'School plan deadline soon' } } };
  await center.listeners.onHandleNotification({ id: 'one', notification });
  expect(center.delivered).toMatchObject([{ shouldShowBanner: true }]);

  center.listeners.onDidReceiveNotificationResponse({ notification });
  await screen.findByRole('button', { name: /^Change .*Ana/ });
});

test("the sample family's reminders stay in memory, and end with it", async () => {
  launch();
  await press('Try sample family');
  await openSettings(/^Reminders/);
  await press(/^Remind me/, 'switch');
  await waitFor(() => expect(sampleNotifier.pending()).toHaveLength(64));
  fireEvent.press(screen.getAllByRole('button', { name: 'Exit sample' })[0]);
  await sees('Try sample family');
  await settle();
  expect(sampleNotifier.pending()).toEqual([]);
  expect(center).toMatchObject({ writes: 0, permission: 'undetermined' });
  expect(center.channels).toEqual({});
});
