import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { describe, it, test } from 'node:test';
import { setImmediate as nextRound } from 'node:timers/promises';
import { Refusal } from '@school-pickup/core/api/Refusal';
import { GUESSES, withGuessLimits } from '../src/services/guessLimits.service.js';
import { apiClient } from './support/backend.js';
import { NEIGHBOUR, PARENT, refusalOf } from './support/items.js';
import { SERVERS, backendFor } from './support/platforms.js';

const RIGHT = { email: PARENT, password: 'example-parent-1' };
const WRONG = { email: PARENT, password: 'guess' };

/** A client whose calls come through a proxy on this machine. */
const from = ({ url }, address) =>
  apiClient({ baseURL: `${url}/api`, headers: { 'X-Forwarded-For': address } });
const together = (count, ask) => Promise.all(Array.from({ length: count }, (_, index) => ask(index)));
const statusesOf = async (count, ask) => (await together(count, ask)).map(({ status }) => status).sort();

/** Sends a whole sign-in, and hangs up before the reply. */
async function dropSignIn({ url }, body) {
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const sent = request(`${url}/api/session`, { method: 'POST', headers, agent: false }).on('error', () => {});
  await once(sent, 'continue');
  await once(sent.end(JSON.stringify(body)), 'finish');
  await nextRound();
  await nextRound();
  sent.destroy();
}

for (const [serverName, start] of Object.entries(SERVERS)) {
  describe(`guesses at the ${serverName}`, () => {
    async function serverFor(t) {
      const backend = await start();
      t.after(backend.close);
      return backend;
    }

    it('a dropped sign-in counts only if its password is wrong', async (t) => {
      const backend = await serverFor(t);
      for (let count = 0; count < 12; count++) await dropSignIn(backend, RIGHT);
      assert.equal((await backend.send('signIn', RIGHT)).status, 200);
      for (let count = 0; count < 12; count++) await dropSignIn(backend, WRONG);
      assert.equal(refusalOf(await backend.send('signIn', RIGHT)), '429 too_many_attempts');
    });

    it('guesses sent together get ten tries, and right passwords sent together all work', async (t) => {
      const { send, signIn } = await serverFor(t);
      assert.deepEqual(await statusesOf(30, () => send('signIn', RIGHT)), Array(30).fill(200));
      assert.deepEqual(
        await statusesOf(30, (index) => send('signIn', { ...WRONG, email: ' '.repeat(index) + PARENT })),
        [...Array(10).fill(401), ...Array(20).fill(429)],
      );
      await signIn(NEIGHBOUR);
    });

    it('behind a local proxy one guesser does not lock the parent out, but many are stopped', async (t) => {
      const backend = await serverFor(t);
      // The proxy adds the real address after any that the guesser made up.
      const statuses = await statusesOf(GUESSES.perEmail + 10, (index) =>
        from(backend, `203.0.113.${index}, 192.0.2.1`)('signIn', WRONG),
      );
      assert.equal(statuses.indexOf(429), GUESSES.perEmailAndAddress);
      assert.equal((await from(backend, '192.0.2.2')('signIn', RIGHT)).status, 200);
      await together(GUESSES.perEmail, (index) => from(backend, `198.51.100.${index}`)('signIn', WRONG));
      assert.equal((await from(backend, '192.0.2.3')('signIn', WRONG)).status, 429);
    });

    it('a stolen session cannot guess the password', async (t) => {
      const backend = await serverFor(t);
      const { token } = await backend.signIn(PARENT);
      const statuses = await statusesOf(15, () =>
        backend.send('changePassword', { currentPassword: 'guess', newPassword: 'long enough' }, token),
      );
      assert.deepEqual(statuses, [...Array(10).fill(403), ...Array(5).fill(429)]);
    });
  });
}

test('with TRUST_PROXY=0 a made-up address earns no more guesses', async (t) => {
  const backend = await backendFor(t, { trustProxy: 0 });
  const statuses = await statusesOf(15, (index) => from(backend, `192.0.2.${index}`)('signIn', WRONG));
  assert.equal(statuses.indexOf(429), GUESSES.perEmailAndAddress);
});

test('the reset-password command ends a lock in the running server', async (t) => {
  const backend = await backendFor(t);
  await together(GUESSES.perEmail, (index) => from(backend, `192.0.2.${index % 5}`)('signIn', WRONG));
  const parent = from(backend, '192.0.2.0');
  const locked = await parent('signIn', RIGHT);
  assert.equal(refusalOf(locked), '429 too_many_attempts');
  assert.equal(Math.ceil(locked.headers['retry-after'] / 60), locked.data.details.minutes);

  const [, password] = /New password: (\S+)/.exec(await backend.cli('reset-password', PARENT));
  assert.equal((await parent('signIn', { email: PARENT, password })).status, 200);
});

/** The limits round a platform with no bcrypt, where 'right' is everybody's password, on a stopped clock. */
function limitsAlone({ beforeAnswer, ...platform } = {}) {
  const clock = { minutes: 0 };
  async function call(_name, { password }) {
    await beforeAnswer;
    if (password !== 'right') throw new Refusal(401, 'wrong_credentials');
    return 'signed in';
  }
  const limited = withGuessLimits({ ...platform, call }, () => clock.minutes * 60_000);
  const signIn = (email, password, name = 'signIn') =>
    limited.call(name, { email, password }, { address: '192.0.2.1' }).catch((refusal) => refusal);
  return { clock, signIn };
}

test('a lock gives the real wait, ends on time, and covers the office too', async () => {
  const { clock, signIn } = limitsAlone();
  await together(10, (index) => signIn(PARENT, 'wrong', index % 2 ? 'signIn' : 'officeSignIn'));
  for (const [minutes, retryAfter, wait] of [
    [0, 900, '15 minutes'],
    [8.5, 390, '7 minutes'],
    [14.75, 15, '1 minute'],
  ]) {
    clock.minutes = minutes;
    const refusal = await signIn(PARENT, 'right', 'officeSignIn');
    assert.equal(refusal.message, `Too many attempts. Try again in ${wait}.`);
    assert.equal(refusal.retryAfter, retryAfter);
  }
  clock.minutes = 15;
  assert.equal(await signIn(PARENT, 'right'), 'signed in');
});

test('700 parents at one address each mistype three times and sign in, while a sprayer is stopped', async () => {
  const { signIn } = limitsAlone();
  const emails = Array.from({ length: 700 }, (_, index) => `parent${index}@example.org`);
  for (const email of emails) await together(3, () => signIn(email, 'typo'));
  for (const email of emails) assert.equal(await signIn(email, 'right'), 'signed in');

  for (let count = 2100; count < GUESSES.perAddress; count++) await signIn(`${count}@example.org`, 'guess');
  assert.equal((await signIn('next@example.org', 'guess')).code, 'too_many_attempts');
});

test('a rush is refused without waiting for the checks under way, and uses up no tries', async () => {
  let answer;
  const beforeAnswer = new Promise((resolve) => (answer = resolve));
  const { signIn } = limitsAlone({ beforeAnswer, passwordChecksAtOnce: 4 });
  const underWay = together(4, (index) => signIn(`parent${index}@example.org`, 'right'));
  for (const { status, code, retryAfter } of await together(20, () => signIn(PARENT, 'wrong')))
    assert.deepEqual([status, code, retryAfter], [429, 'server_busy', 5]);
  answer();
  assert.deepEqual(await underWay, Array(4).fill('signed in'));
  assert.equal(await signIn(PARENT, 'right'), 'signed in');
});
