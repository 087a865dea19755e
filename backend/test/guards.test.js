import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import jwt from 'jsonwebtoken';
import { GUESSES } from '../src/middleware/guessLimits.js';
import { apiClient } from './support/backend.js';
import { NEIGHBOUR, PARENT, dismissal, planOf, refusalOf, submit } from './support/items.js';
import { backendFor } from './support/platforms.js';

const RIGHT = { email: PARENT, password: 'example-parent-1' };
const WRONG = { email: PARENT, password: 'guess' };

const from = ({ url }, address) =>
  apiClient({ baseURL: `${url}/api`, headers: { 'X-Forwarded-For': address } });
const statusesOf = async (count, ask) =>
  (await Promise.all(Array.from({ length: count }, (_, index) => ask(index)))).map(({ status }) => status);

test('guessing at one account is stopped, while others at that address sign in', async (t) => {
  const backend = await backendFor(t);
  // Neither a new spelling of the email nor a made-up forwarding header earns more guesses.
  const statuses = await statusesOf(30, (index) =>
    from(backend, `192.0.2.${index}`)('signIn', { ...WRONG, email: ' '.repeat(index) + PARENT }),
  );
  assert.equal(statuses.filter((status) => status === 401).length, GUESSES.perEmailAndAddress);
  const blocked = await backend.send('signIn', RIGHT);
  assert.equal(refusalOf(blocked), '429 too_many_attempts');
  assert.ok(Number(blocked.headers['retry-after']) > 0);

  for (let parent = 0; parent < 100; parent++)
    await backend.send('signIn', { ...WRONG, email: `typo${parent}@example.org` });
  for (let signIn = 0; signIn <= GUESSES.perEmail; signIn++) await backend.signIn(NEIGHBOUR);
});

test('behind a proxy, one guesser does not lock the parent out, but many are stopped', async (t) => {
  const backend = await backendFor(t, { trustProxy: 1 });
  await statusesOf(GUESSES.perEmail + 10, () => from(backend, '192.0.2.1')('signIn', WRONG));
  assert.equal((await from(backend, '192.0.2.2')('signIn', RIGHT)).status, 200);
  await statusesOf(GUESSES.perEmail, (index) => from(backend, `198.51.100.${index}`)('signIn', WRONG));
  assert.equal((await from(backend, '192.0.2.3')('signIn', WRONG)).status, 429);
});

test('a stolen session cannot guess the password', async (t) => {
  const backend = await backendFor(t);
  const { token } = await backend.signIn(PARENT);
  const statuses = await statusesOf(15, () =>
    backend.send('changePassword', { currentPassword: 'guess', newPassword: 'long enough' }, token),
  );
  assert.deepEqual(statuses.sort(), [...Array(10).fill(403), ...Array(5).fill(429)]);
});

test("an unsigned token and another backend's token are refused", async (t) => {
  const [backend, other] = [await backendFor(t), await backendFor(t)];
  const unsigned = jwt.sign(jwt.decode((await backend.signIn(PARENT)).token), null, { algorithm: 'none' });
  for (const token of [unsigned, (await other.signIn(PARENT)).token]) {
    assert.equal(refusalOf(await backend.send('family', undefined, token)), '401 session_expired');
  }
});

test('only listed origins get cross-origin access', async (t) => {
  const origin = 'https://app.example.org';
  const allowed = async ({ url }, Origin) =>
    (
      await fetch(`${url}/api/family`, {
        method: 'OPTIONS',
        headers: { Origin, 'Access-Control-Request-Method': 'GET' },
      })
    ).headers.get('Access-Control-Allow-Origin');
  const [closed, open] = [await backendFor(t), await backendFor(t, { corsOrigins: [origin] })];
  assert.deepEqual(
    [
      await allowed(closed, origin),
      await allowed(open, origin),
      await allowed(open, `${origin}.example.net`),
    ],
    [null, origin, null],
  );
});

test('the log holds routes, statuses and times, and nothing that was sent', async (t) => {
  const lines = [];
  const backend = await backendFor(t, { log: (line) => lines.push(line) });
  const parent = await backend.signIn(PARENT);
  await submit(parent, dismissal({ note: 'private' }));
  await parent('lookUpChanges', { keys: 'private' });
  await parent('removeRequest', { id: 'private' });
  await fetch(`${backend.url}/api/private?token=private`);
  await fetch(`${backend.url}/api/session`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: '{"password": private',
  });
  await backend.restart();
  assert.deepEqual(
    lines.map((line) => line.replace(/ [\d.]+ ms$/, '')),
    [
      'POST /api/session 200',
      'POST /api/changes 200',
      'GET /api/changes 200',
      'DELETE /api/requests/:id 404',
      'GET /api/? 404',
      'POST /api/session 400',
    ],
  );
});

test('shutting down lets a change on its way finish', async (t) => {
  const backend = await backendFor(t);
  const parent = await backend.signIn(PARENT);
  const headers = {
    Authorization: `Bearer ${parent.token}`,
    'Content-Type': 'application/json',
    Expect: '100-continue',
  };
  const slow = request(`${backend.url}/api/changes`, { method: 'POST', headers, agent: false });
  await once(slow, 'continue');
  const restarted = backend.restart();
  slow.end(JSON.stringify({ items: [dismissal()] }));
  const { results } = await json((await once(slow, 'response'))[0]);
  await restarted;
  assert.deepEqual(await planOf(parent), results[0].plan);
});
