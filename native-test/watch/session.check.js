import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fixture } from '../../core/test/support/school.js';
import { OLD_SUMMARY, PARENT, startWatch } from './harness.js';

const plansOn = ({ today }) => today.children.map(({ name, title }) => `${name}: ${title}`);
const USUAL = ['Ana: Bus 12', 'Theo: Bus 12', 'Zoë: Bus 7'];
const tokenIn = (folder) => readFileSync(join(folder, 'keychain'), 'utf8');

test('acceptance 12: with no phone, a refresh shows current plans through its own session', async (t) => {
  const { backend, tap } = await startWatch(t);
  assert.deepEqual(plansOn(await tap('look')), USUAL);
  const coparent = await backend.signIn('coparent@example.org');
  await coparent('submitChanges', {
    items: [{ key: 'k', childId: 'c2', date: '2027-03-09', kind: 'dismissal', optionId: 'o3' }],
  });
  const screen = await tap('refresh');
  assert.deepEqual(plansOn(screen), ['Ana: Bus 12', 'Theo: Bus 21', 'Zoë: Bus 7']);
  assert.deepEqual([screen.today.dateText, screen.today.status], ['Tue, Mar 9', 'Updated Mar 9, 9:00 AM']);
});

test('a plan that the school has since cancelled shows its alert', async (t) => {
  const { backend, tap } = await startWatch(t);
  const file = fixture('example-school');
  file.schools[0].specialDays.push({ date: '2027-03-09', cancelledOptions: ['o1'] });
  await backend.importFile(file);
  const [ana, , zoe] = (await tap('refresh')).today.children;
  assert.deepEqual([ana.alerts, zoe.alerts], [['The school has cancelled this option for that day.'], []]);
});

test('what 0.1.0 saved still shows', async (t) => {
  const { folder, tap, relaunch } = await startWatch(t);
  const summary = { ...OLD_SUMMARY, clockOffset: OLD_SUMMARY.fetchedAt - Date.now() };
  const record = { format: 1, accountId: 'a', rollover: '17:00', summary, sent: [], confirmedSince: [] };
  writeFileSync(join(folder, 'files/account.json'), JSON.stringify(record));
  relaunch();
  const screen = await tap('look');
  assert.deepEqual([screen.signedIn, plansOn(screen)], [true, ['Zoë: Bus 7']]);
});

test('sign-in says why it failed', async (t) => {
  const { network, tap } = await startWatch(t, { signedIn: false });
  assert.match((await tap('signIn', { ...PARENT, password: 'wrong' })).notice, /don't match/);
  const staff = { email: 'staff@example.org', password: 'example-staff-1' };
  assert.match((await tap('signIn', staff)).notice, /no parent account/);
  network.offline = true;
  const { notice, signedIn } = await tap('signIn', PARENT);
  assert.match(notice, /No answer/);
  assert.equal(signedIn, false);
});

test('no password is sent without a secure address', async (t) => {
  const { tap } = await startWatch(t, { signedIn: false, address: 'http://127.0.0.2:1' });
  assert.match((await tap('signIn', PARENT)).notice, /no secure/);
});

test('offline after a relaunch, the saved plans show', async (t) => {
  const { network, tap, relaunch } = await startWatch(t);
  network.offline = true;
  relaunch();
  const screen = await tap('refresh');
  assert.deepEqual(plansOn(screen), USUAL);
  assert.match(screen.notice, /No answer/);
});

test('a 401 asks for sign-in and keeps the plans, until another account signs in', async (t) => {
  const { backend, folder, tap } = await startWatch(t);
  await backend.send('signOut', {}, tokenIn(folder));
  const screen = await tap('refresh');
  assert.deepEqual([screen.signedIn, tokenIn(folder), plansOn(screen)], [false, '', USUAL]);
  assert.match(screen.notice, /session has ended/);
  const neighbour = { email: 'neighbour@example.org', password: 'example-parent-3' };
  assert.deepEqual(plansOn(await tap('signIn', neighbour)), ['Kofi: Car line']);
});

for (const offline of [false, true]) {
  test(`signing out ${offline ? 'offline' : 'online'} clears the watch`, async (t) => {
    const { backend, network, folder, tap } = await startWatch(t);
    const token = tokenIn(folder);
    network.offline = offline;
    assert.equal((await tap('signOut')).today, undefined);
    assert.deepEqual([tokenIn(folder), existsSync(join(folder, 'files/account.json'))], ['', false]);
    assert.equal((await backend.send('family', {}, token)).status, offline ? 200 : 401);
  });
}

test('a token left by an earlier install is discarded', async (t) => {
  const { folder, tap, relaunch } = await startWatch(t);
  rmSync(join(folder, 'files'), { recursive: true });
  relaunch();
  assert.deepEqual([(await tap('look')).signedIn, tokenIn(folder)], [false, '']);
});
