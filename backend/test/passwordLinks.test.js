import assert from 'node:assert/strict';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { readSettings } from '../src/config/settings.js';
import { createAccountTable } from '../src/db/accounts.js';
import { withDatabase } from '../src/db/database.js';
import { apiClient, exampleSchool, runCli } from './support/backend.js';
import { PARENT, refusalOf } from './support/items.js';
import { mailServerFor } from './support/mail.js';
import { backendFor, folderFor } from './support/platforms.js';

const PUBLIC_URL = 'https://pickup.example.org';
const [GUARDIAN, DESK] = ['guardian@example.org', 'desk@example.org'];
const PASSWORD = 'my own password';
const HOUR_MS = 3_600_000;

const codeIn = (text) => /https:\/\/pickup\.example\.org\/auth\/set-password#code=([\w-]+)/.exec(text)[1];
const hoursFromNow = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();
const reset = ({ send }, code, newPassword = PASSWORD) => send('resetPassword', { code, newPassword });

/** A school with mail, and a guardian and an office account with no password. Commands use the real clock. */
async function setUp(t, guardian) {
  const file = exampleSchool();
  file.accounts.push(
    { email: GUARDIAN, role: 'parent', childIds: ['c1', 'c3'], ...guardian },
    { email: DESK, role: 'staff', childIds: [], officeSchoolIds: ['maple'] },
    { email: 'teacher@example.org', role: 'staff', childIds: [] },
  );
  const mail = await mailServerFor(t);
  const lines = [];
  const settings = { smtpUrl: mail.smtpUrl, publicUrl: PUBLIC_URL, log: (line) => lines.push(line) };
  const backend = await backendFor(t, { file, now: hoursFromNow(0), ...settings });
  const codeFor = (email) => codeIn(mail.letters.findLast(({ to }) => to[0] === email).body);
  return { backend, file, mail, lines, codeFor };
}

test('an invitation sets a first password once, and its code is kept nowhere', async (t) => {
  const { backend, mail, lines, codeFor } = await setUp(t);
  const lastSignIn = () =>
    withDatabase(backend.dataDir, {}, (db) => createAccountTable(db).byEmail(GUARDIAN).lastSignInAt);
  await assert.rejects(backend.signIn(GUARDIAN, ''), /wrong_credentials/);
  assert.equal(await backend.cli('invite'), 'Sent 2 invitations.\n');
  assert.deepEqual(
    mail.letters.map(({ to }) => to),
    [[DESK], [GUARDIAN]],
  );
  assert.match(mail.letters[1].body, /go home from Maple.* and Lakeside[^]*tus hijos/);
  assert.doesNotMatch(mail.letters[1].body, /Ana|Zoë/);

  const code = codeFor(GUARDIAN);
  assert.equal(refusalOf(await reset(backend, code, 'short')), '422 password_too_short');
  const typed = [code, ` ${code.toUpperCase().replaceAll('-', ' ')}\n`, `${PUBLIC_URL}/x#code=${code}`];
  const replies = await Promise.all(typed.map((each) => reset(backend, each)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 403, 403]);
  assert.equal(await lastSignIn(), null);
  await backend.signIn(GUARDIAN, PASSWORD);
  assert.ok((await lastSignIn()) > 0);

  const pasted = `${PUBLIC_URL}/auth/set-password#code=${codeFor(DESK)}`;
  assert.deepEqual((await reset(backend, pasted)).data, { email: DESK, officeOnly: true });
  assert.equal((await backend.send('officeSignIn', { email: DESK, password: PASSWORD })).status, 200);
  assert.match(await backend.cli('invite'), /nobody was invited/);

  const files = readdirSync(backend.dataDir, { withFileTypes: true }).filter((entry) => entry.isFile());
  const kept = [...lines, ...files.map(({ name }) => readFileSync(join(backend.dataDir, name), 'latin1'))];
  assert.equal(new RegExp(code.replaceAll('-', '-?')).test(kept.join()), false);
});

test('an import leaves a password that was set from a link alone', async (t) => {
  const { backend, file, codeFor } = await setUp(t);
  await backend.cli('invite', PARENT.toUpperCase(), GUARDIAN);
  for (const email of [PARENT, GUARDIAN]) await reset(backend, codeFor(email));
  await backend.importFile(file);
  for (const email of [PARENT, GUARDIAN]) await backend.signIn(email, PASSWORD);
  await assert.rejects(backend.signIn(PARENT), /wrong_credentials/);
});

test('"Forgot password" answers and limits every address alike, and mails only an account', async (t) => {
  const { backend, mail } = await setUp(t);
  const headers = { Host: 'other.example.net', 'X-Forwarded-Host': 'other.example.net', Connection: 'close' };
  const send = apiClient({ baseURL: `${backend.url}/api`, headers });
  for (const email of [` ${PARENT.toUpperCase()}`, 'nobody@example.org', 'teacher@example.org']) {
    const replies = await Promise.all([1, 2, 3, 4].map(() => send('forgotPassword', { email })));
    assert.deepEqual(
      replies.map(({ status, data }) => `${status} ${data.message ?? JSON.stringify(data)}`).sort(),
      [...Array(3).fill('200 {}'), '429 Too many attempts. Try again in 60 minutes.'],
    );
  }
  // A clean shutdown sends what was asked for.
  await backend.restart();
  assert.deepEqual(
    mail.letters.map(({ to }) => to),
    Array(3).fill([PARENT]),
  );
  assert.equal(new Set(mail.letters.map(({ body }) => codeIn(body))).size, 3);
});

test("through a relay, a reset ends the lock, the sessions and the account's other links", async (t) => {
  const { backend, mail, codeFor } = await setUp(t);
  const relay = await backendFor(t, { platformUrl: `${backend.url}/api` });
  const phone = await relay.signIn(PARENT);
  await backend.cli('invite', PARENT);
  const earlier = codeFor(PARENT);
  for (let count = 0; count < 10; count++) await relay.send('signIn', { email: PARENT, password: 'guess' });
  await assert.rejects(relay.signIn(PARENT), /too_many_attempts/);

  assert.equal((await relay.send('forgotPassword', { email: PARENT })).status, 200);
  await mail.received(2);
  assert.ok((await phone('family')).children);
  assert.equal((await reset(relay, codeFor(PARENT))).status, 200);
  await relay.signIn(PARENT, PASSWORD);
  assert.equal((await phone('family')).code, 'session_expired');
  assert.equal(refusalOf(await reset(relay, earlier)), '403 link_invalid');
});

test('a link ends after an hour, an invitation after 14 days, and either when the email is corrected', async (t) => {
  const { backend, file, mail, codeFor } = await setUp(t);
  await backend.cli('invite');
  const invitation = codeFor(GUARDIAN);
  await backend.send('forgotPassword', { email: GUARDIAN });
  await mail.received(3);
  // A password that is too short shows whether a link is alive without using it up.
  const alive = async (code) => (await reset(backend, code, 'short')).status === 422;
  for (const [hours, expected] of [
    [0.9, [true, true]],
    [1.1, [false, true]],
    [14 * 24 - 1, [false, true]],
    [14 * 24 + 1, [false, false]],
  ]) {
    backend.setNow(hoursFromNow(hours));
    assert.deepEqual([await alive(codeFor(GUARDIAN)), await alive(invitation)], expected, `${hours} hours`);
  }

  backend.setNow(hoursFromNow(0));
  file.accounts.find(({ email }) => email === GUARDIAN).email = 'corrected@example.org';
  await backend.importFile(file);
  assert.equal(await alive(invitation), false);
});

test('printed letters hold a working code for each account, with names as text', async (t) => {
  const { backend, mail } = await setUp(t, { name: '<script>alert("Rosa")</script>' });
  const path = join(folderFor(t), 'letters.html');
  assert.match(await backend.cli('invite', '--print', path), /^Wrote 2 letters/);
  const html = readFileSync(path, 'utf8');
  const letter = html.split('<article>').find((part) => part.includes(GUARDIAN));
  assert.match(letter, /&lt;script&gt;[^]*Ana.*Zoë[^]*<svg[^]*lang="en"[^]*lang="es"/);
  assert.doesNotMatch(html, /<script/);
  assert.equal(statSync(path).mode & 0o777, 0o600);
  assert.equal(codeIn(letter), /<code>(.*)<\/code>/.exec(letter)[1]);

  await assert.rejects(backend.cli('invite', '--print', path), /already exists/);
  assert.equal(readFileSync(path, 'utf8'), html);
  assert.equal((await reset(backend, codeIn(letter))).data.email, GUARDIAN);
  assert.deepEqual(mail.letters, []);
});

test('invite says what is missing, and names what was not sent', async (t) => {
  const { backend, mail } = await setUp(t);
  await assert.rejects(runCli(backend.dataDir, ['invite']), /Set PUBLIC_URL/);
  await assert.rejects(runCli(backend.dataDir, ['invite'], { PUBLIC_URL }), /Set SMTP_URL.*--print/);
  await assert.rejects(backend.cli('invite', GUARDIAN, 'teacher@example.org'), /Nobody was invited/);
  mail.refuseWith = 550;
  await assert.rejects(backend.cli('invite'), /refused:\n.*desk@.*\n.*guardian@/);
  mail.refuseWith = 451;
  await assert.rejects(backend.cli('invite'), /Stopped at desk@example.org, with 0 invitations sent/);
  assert.deepEqual(mail.letters, []);

  for (const address of ['pickup.example.org', 'http://pickup.example.org', `${PUBLIC_URL}/app`])
    assert.throws(() => readSettings({ PUBLIC_URL: address }), { message: /^PUBLIC_URL must/ });
  assert.equal(readSettings({ PUBLIC_URL: 'https://Pickup.Example.org/' }).publicUrl, PUBLIC_URL);
});
