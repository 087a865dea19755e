import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { LIMITS } from '@school-pickup/core/api/calls';
import fc from 'fast-check';
import { WRITE_BUDGETS } from '../src/services/budget.service.js';
import { measureJson } from '../src/utils/measureJson.js';
import {
  NEIGHBOUR,
  PARENT,
  dismissal,
  late,
  leaveReturn,
  planOf,
  refusalOf,
  submit,
  verdicts,
} from './support/items.js';
import { SERVERS, backendFor } from './support/platforms.js';
import { withDatabase } from '../src/db/database.js';

const times = (count, make) => Array.from({ length: count }, () => make());

/** Sends the headers of a `POST /changes`, and none of its body yet. */
async function startUpload({ url }, token) {
  const headers = {
    Authorization: `Bearer ${token}`,
    'Content-Type': 'application/json',
    Expect: '100-continue',
  };
  const upload = request(`${url}/api/changes`, { method: 'POST', headers, agent: false });
  const reply = once(upload, 'response').then(([response]) => json(response));
  await once(upload, 'continue');
  return { upload, reply };
}

for (const [name, start] of Object.entries(SERVERS)) {
  test(`the ${name} takes a large body only from an account, and the largest valid one fits`, async (t) => {
    const backend = await start();
    t.after(backend.close);
    const padded = JSON.stringify({ email: PARENT, password: 'x', padding: ' '.repeat(20_000) });
    for (const [body, encoding] of [
      [padded, 'identity'],
      [gzipSync(padded), 'gzip'],
    ]) {
      const headers = { 'Content-Type': 'application/json', 'Content-Encoding': encoding };
      const reply = await fetch(`${backend.url}/api/session`, { method: 'POST', headers, body });
      assert.deepEqual([reply.status, (await reply.json()).details], [413, { maxBytes: 16_384 }]);
    }

    const stranger = await startUpload(backend, 'made-up');
    assert.equal((await stranger.reply).code, 'session_expired');
    stranger.upload.destroy();

    const items = times(LIMITS.itemsPerCall, () => dismissal({ note: '🚌'.repeat(500) }));
    assert.deepEqual(new Set(await verdicts(await backend.signIn(PARENT), ...items)), new Set(['confirmed']));
  });
}

test("a stalled upload holds up no neighbour, and only briefly the account's next try", async (t) => {
  const backend = await backendFor(t);
  const [parent, neighbour] = [await backend.signIn(PARENT), await backend.signIn(NEIGHBOUR)];
  const stalled = await startUpload(backend, parent.token);
  assert.deepEqual(await verdicts(neighbour, dismissal({ childId: 'c4' })), ['confirmed']);
  assert.deepEqual(await verdicts(parent, dismissal()), ['confirmed']);
  stalled.upload.end('{"items": []}');
  assert.deepEqual(await stalled.reply, { results: [] });
});

test('the measure of a body is its real depth, and no fewer than its values, whatever its texts hold', () => {
  const partsOf = (value) => (typeof value === 'object' && value ? Object.values(value) : null);
  const depthOf = (value) => (partsOf(value) ? 1 + Math.max(0, ...partsOf(value).map(depthOf)) : 0);
  const countOf = (value) => (partsOf(value) ?? []).reduce((sum, part) => sum + countOf(part), 1);
  const value = fc.jsonValue({
    stringUnit: fc.constantFrom(...'"\\,[]{}é'),
    depthSize: 'large',
    maxDepth: 5,
  });
  fc.assert(
    fc.property(value, (sent) => {
      const { depth, values } = measureJson(Buffer.from(JSON.stringify(sent)));
      assert.equal(depth, depthOf(sent));
      assert.ok(values >= countOf(sent) && values <= 2 * countOf(sent));
    }),
    { seed: 20270309 },
  );
});

test('an account past its budget can read but not write, until the wait that it is told', async (t) => {
  const writeBudgets = { ...WRITE_BUDGETS, parent: { size: 100, perDay: 24 } };
  const backend = await backendFor(t, { writeBudgets });
  const parent = await backend.signIn(PARENT);
  const change = () => dismissal({ date: '2027-03-16' });
  // Failed items count too, since their outcomes are stored.
  const [{ key }] = await submit(
    parent,
    ...times(50, change),
    ...times(50, () => dismissal({ childId: 'none' })),
  );

  const refused = await backend.send('submitChanges', { items: [dismissal()] }, parent.token);
  assert.equal(refusalOf(refused), '429 too_many_changes');
  assert.equal((await parent('confirmRoutines', { childId: 'c1' })).code, 'too_many_changes');
  assert.equal((await planOf(parent)).isUsual, true);
  assert.equal((await parent('lookUpChanges', { keys: key })).results.length, 1);
  assert.deepEqual(await verdicts(await backend.signIn(NEIGHBOUR), dismissal({ childId: 'c4' })), [
    'confirmed',
  ]);

  const serverTime = Date.parse((await parent('family')).serverTime);
  backend.setNow(new Date(serverTime + refused.headers['retry-after'] * 1000).toISOString());
  assert.deepEqual(await verdicts(parent, change()), ['confirmed']);
});

test("a hundredth of the budget takes a hundredth of a large family's year, sent, undone and sent again", async (t) => {
  const writeBudgets = { ...WRITE_BUDGETS, parent: { size: WRITE_BUDGETS.parent.size / 100, perDay: 1 } };
  const parent = await (await backendFor(t, { writeBudgets })).signIn(PARENT);
  const note = 'Her grandmother collects her at the front office';
  // Half as many days again, to show that the budget is well above the need.
  for (let day = 0; day < (1.5 * 6 * 180 * 3) / 100; day++) {
    const items = [
      dismissal({ earlyTime: '14:30', carNumber: 'AB12', note }),
      late({ note }),
      leaveReturn({ note }),
    ];
    assert.deepEqual(await verdicts(parent, ...items), Array(3).fill('confirmed'));
  }
});

test('old keys are dropped, and plans and history are kept', async (t) => {
  const backend = await backendFor(t);
  const items = times(150, dismissal);
  let parent = await backend.signIn(PARENT);
  await submit(parent, ...items);
  backend.setNow('2027-06-08T14:00:00Z');
  parent = await backend.signIn(PARENT);
  const [recent] = await submit(parent, dismissal({ date: '2027-06-08' }));
  await backend.restart();
  await backend.restart();

  const keys = [items[0].key, items.at(-1).key, recent.key].join();
  assert.deepEqual(await parent('lookUpChanges', { keys }), { results: [recent] });
  assert.equal((await planOf(parent)).optionId, 'o2');
  const entries = (db) =>
    db.prepare("SELECT count(*) FROM history WHERE record ->> 'kind' = 'dismissal'").pluck().get();
  assert.equal(await withDatabase(backend.dataDir, {}, entries), 151);
});
