// Links as only a phone gets them: from a widget, and over a form. The rest is in journeys/returnLinks.
import { appLink, changePath, dayPath } from '@school-pickup/core/links';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { readRecord } from '@/services/storage.service';
import { removeToken } from '@/services/token.service';
import { reopen } from './native/coldStart';
import { launchSignedIn, press, sees, signIn, startBackend, type } from './support/app';
// The router comes last, so that it sees the stand-in for expo-linking that the support files install.
import { router } from 'expo-router';

const NOTE = 'Tía & co + %41 #1';
const LINK = changePath({
  childIds: ['c1', 'c2'],
  dates: ['2027-03-11', '2027-03-12'],
  optionId: 'o2',
  texts: { carNumber: 'AB12', note: NOTE },
});
const NEW_PASSWORD = 'another-password-2';
const ENDED = 'Your session has ended. Sign in again.';

const valueOf = async (label) => (await screen.findByLabelText(label)).props.value;

/** Ends the app's session from another device, without the app noticing. */
const endSession = (backend) =>
  backend.call('parent@example.org', 'changePassword', {
    currentPassword: 'example-parent-1',
    newPassword: NEW_PASSWORD,
  });

async function expectTheLink() {
  expect(await valueOf(/^Car number/)).toBe('AB12');
  expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
  await press(/^Review/);
  await screen.findByRole('button', { name: /^Confirm/ });
  for (const text of [/Ana/, /Theo/, /March 11/, /March 12/]) await sees(text);
}

async function signInAsNeighbour() {
  await type('Email', 'neighbour@example.org');
  await type('Password', 'example-parent-3');
  await press('Sign in');
  await sees(/^Last updated/);
}

test("a widget's link outlasts an ended session and a look at the saved plans", async () => {
  const backend = await startBackend();
  await launchSignedIn();
  await endSession(backend);
  await reopen(appLink(LINK));
  await press('View saved plans');
  await sees(/^Last updated/);
  act(() => router.push(dayPath('2027-03-10', 'c3')));
  await press('Sign in');
  await signIn(NEW_PASSWORD);
  await expectTheLink();
});

test('a link that was opened over an unsent form reopens over it', async () => {
  const backend = await startBackend();
  await launchSignedIn();
  act(() => router.push(changePath({ childIds: ['c1'], dates: ['2027-03-09'] })));
  await press(/^Car line/, 'radio');
  await type(/^Car number/, 'below1');
  await endSession(backend);
  act(() => router.push('/parent/change?child=c2&date=2027-03-11&option=o2&carNumber=ABOVE2'));
  await sees(ENDED);
  await signIn(NEW_PASSWORD);
  await screen.findByDisplayValue('ABOVE2');
  expect(screen.getByDisplayValue('below1', { includeHiddenElements: true })).toBeTruthy();
});

test("a widget's link that starts the app after the session has ended is followed too", async () => {
  await startBackend();
  await launchSignedIn();
  await removeToken();
  await reopen(appLink(LINK));
  await sees(ENDED);
  await signIn();
  await expectTheLink();
});

test("one family's link, and its names in reminders, do not reach the next family", async () => {
  await startBackend();
  await launchSignedIn();
  await reopen(appLink('/parent/settings'), { settings: { privateText: false } });
  await press('Switch account');
  await sees(/avatars and widget choices will be removed/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Switch account' }).at(-1));
  await screen.findByLabelText('Email');
  act(() => router.push(LINK));
  await signInAsNeighbour();
  expect(screen.queryByText('Change plan')).toBeNull();
  expect((await readRecord('settings')).privateText).toBe(true);
});
