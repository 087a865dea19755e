import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { appLink } from '@school-pickup/core/links';
import { screen } from '@testing-library/react-native';
import { readRecord } from '@/services/storage.service';
import { reopen } from './native/coldStart';
import { launch, launchSignedIn, press, sees, startBackend, type } from './support/app';

/** A backend, and the code on the neighbour's letter. The command's clock is real, so the server's is before it. */
async function startWithLetter() {
  const backend = await startBackend({
    publicUrl: 'https://pickup.example.org',
    now: '2026-10-06T13:00:00Z',
  });
  const folder = mkdtempSync(path.join(tmpdir(), 'school-pickup-'));
  const file = path.join(folder, 'letters.html');
  await backend.cli('invite', 'neighbour@example.org', '--print', file);
  const [, code] = /<code>(.*?)<\/code>/.exec(readFileSync(file, 'utf8'));
  rmSync(folder, { recursive: true });
  return code;
}

async function setPassword() {
  await type('New password', 'my own password');
  await type('Repeat the new password', 'my own password');
  await press('Set password');
}

test('where there is no mail, a parent types the code from a letter and is signed in', async () => {
  const code = await startWithLetter();
  launch('/auth/sign-in');
  await type('Email', 'neighbour@example.org');
  await press('Forgot password');
  await press('Send link');
  await sees(/doesn't send links by email/);
  await press('I have a code');
  await type('Code', code.slice(1));
  await setPassword();
  await sees(/^This link or code doesn't work/);
  await type('Code', ` ${code.toUpperCase().replaceAll('-', ' ')} `);
  await press('Set password');
  expect(await sees(/Kofi/)).toBeOnTheScreen();
});

test('a link opens while another account is signed in, and leaves that account on the device', async () => {
  const code = await startWithLetter();
  await launchSignedIn();
  await reopen(appLink(`/auth/set-password#code=${code}`));
  await sees('Set your password');
  expect(screen.queryByLabelText('Code')).toBeNull();
  await setPassword();
  await sees('Sign in with neighbour@example.org and your new password.');
  await press('Continue');
  await sees(/^Last updated/);
  expect((await readRecord('session')).email).toBe('parent@example.org');
});
