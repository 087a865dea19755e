import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import jwt from 'jsonwebtoken';
import { PARENT, dismissal, planOf, refusalOf, submit } from './support/items.js';
import { backendFor } from './support/platforms.js';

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
