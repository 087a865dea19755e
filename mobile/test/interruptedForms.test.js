// On a phone, a widget or a voice shortcut can open a form over whatever is showing.
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { launchSignedIn, press, sees, setOnline, signIn, startBackend, type } from './support/app';

const CHANGE = '/parent/change?child=c1&date=2027-03-09';
const ROUTINE = '/parent/routines/edit?child=c1&weekday=1&option=o2';
const NEW_PASSWORD = 'another-password-2';

const carNumber = async () => (await screen.findByLabelText(/^Car number/)).props.value;

async function fill(link, car) {
  act(() => router.push(link));
  await press(/^Car line/, 'radio');
  await type(/^Car number/, car);
}

async function expire(backend) {
  const passwords = { currentPassword: 'example-parent-1', newPassword: NEW_PASSWORD };
  await backend.call('parent@example.org', 'changePassword', passwords);
  setOnline(false);
  setOnline(true);
  await sees('Your session has ended. Sign in again.');
}

test('a form filled while viewing saved plans reopens after signing in', async () => {
  const backend = await startBackend();
  await launchSignedIn();
  await expire(backend);
  await press('View saved plans');
  await sees(/^Last updated/);
  await fill(CHANGE, 'kept1');
  await press('Sign in');
  await signIn(NEW_PASSWORD);
  expect(await carNumber()).toBe('kept1');
});

test('two stacked forms both reopen, in their order', async () => {
  const backend = await startBackend();
  await launchSignedIn();
  await fill(CHANGE, 'below1');
  await fill(ROUTINE, 'above2');
  await expire(backend);
  await signIn(NEW_PASSWORD);
  await sees('Edit routine');
  expect(await carNumber()).toBe('above2');
  await press('Back');
  await press('Discard');
  await sees('Change plan');
  expect(await carNumber()).toBe('below1');
});
