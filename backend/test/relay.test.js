import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { CALLS } from '@school-pickup/core/api/calls';
import express from 'express';
import { silenceCode } from '../src/schemas/calls.schema.js';
import {
  PARENT,
  TODAY,
  dismissal,
  planOf,
  refusalOf,
  submit,
  validInputs,
  verdicts,
} from './support/items.js';
import { backendFor } from './support/platforms.js';

/** A relay in front of a platform that answers every call with `answer(request, response)`. */
async function relayTo(t, answer, options) {
  const received = [];
  const server = express()
    .use(express.json(), (request, response) => {
      received.push(`${request.method} ${request.path}`);
      answer(request, response);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  const relay = await backendFor(t, {
    platformUrl: `http://127.0.0.1:${server.address().port}/api`,
    ...options,
  });
  const send = (name, input = validInputs()[name]) => relay.send(name, input, 'token');
  return { send, call: async (name, input) => (await send(name, input)).data, received };
}

const usualPlan = { childId: 'c1', date: TODAY, optionId: 'o1', isUsual: true, version: 'v1' };
const confirmed = ({ key, childId, date }, plan) => ({ key, childId, date, status: 'confirmed', plan });
const honest = (item) =>
  confirmed(item, { ...usualPlan, optionId: item.optionId, carNumber: item.carNumber, isUsual: false });

const OUTAGES = {
  'a 500': (_request, response) => response.status(500).json({ code: 'server_error' }),
  'a dropped connection': (request) => request.socket.destroy(),
  'a page instead of JSON': (_request, response) => response.send('<h1>Back soon</h1>'),
  "a gateway's own 401": (_request, response) => response.status(401).send('Authorization Required'),
  'a wrong base address': (_request, response) => response.status(404).json({ code: 'not_found' }),
  'a redirect': (_request, response) => response.redirect(307, '/elsewhere'),
};

for (const [outage, answer] of Object.entries(OUTAGES)) {
  test(`${outage} is unknown for a write, unavailable for the rest, and never retried`, async (t) => {
    const { send, call, received } = await relayTo(t, answer);
    for (const name of Object.keys(CALLS)) {
      if (name === 'submitChanges') assert.deepEqual(await verdicts(call, dismissal()), ['unknown']);
      else assert.equal(refusalOf(await send(name)), `502 ${silenceCode(name)}`, name);
    }
    assert.equal(received.length, Object.keys(CALLS).length);
  });
}

test('a platform that never answers, or never finishes, times out', async (t) => {
  for (const answer of [() => {}, (_request, response) => response.write('{"results":[')]) {
    const { send, call } = await relayTo(t, answer, { platformTimeoutMs: 50 });
    assert.deepEqual(await verdicts(call, dismissal()), ['unknown']);
    assert.equal(refusalOf(await send('signIn')), '502 platform_unavailable');
    assert.equal(refusalOf(await send('saveRoutines')), '502 outcome_unknown');
  }
});

test('an outage does not use up sign-in attempts', async (t) => {
  const { send } = await relayTo(t, OUTAGES['a 500']);
  for (let attempt = 0; attempt < 15; attempt++) assert.equal((await send('signIn')).status, 502);
});

test('a refused sign-in is sent once', async (t) => {
  const { send, received } = await relayTo(t, (_request, response) =>
    response.status(401).json({ code: 'denied' }),
  );
  assert.equal(refusalOf(await send('signIn')), '401 wrong_credentials');
  assert.deepEqual(received, ['POST /api/session']);
});

test('a change is confirmed only when the saved record matches', async (t) => {
  const treatments = [
    [honest, 'confirmed'],
    [(item) => confirmed(item, usualPlan), 'not_saved'],
    [(item) => honest({ ...item, carNumber: '7' }), 'not_saved'],
    [(item) => confirmed(item), 'unknown'],
    [(item) => confirmed(item, { ...honest(item).plan, childId: 'c2' }), 'unknown'],
    [(item) => confirmed(item, { ...honest(item).plan, earlyTime: 1430 }), 'unknown'],
    [() => null, 'unknown'],
    [
      (item) => ({ ...confirmed(item), status: 'failed', code: 'bus_full', reason: 'The bus is full.' }),
      'bus_full',
    ],
  ];
  const { call } = await relayTo(t, ({ body }, response) =>
    response.json({ results: body.items.map((item, index) => treatments[index][0](item)).reverse() }),
  );
  const results = await submit(call, ...treatments.map(() => dismissal({ carNumber: '007' })));
  assert.deepEqual(
    results.map(({ status, code }) => code ?? status),
    treatments.map(([, verdict]) => verdict),
  );
  assert.deepEqual(results[1].plan, usualPlan);
  assert.match(results[1].reason, /didn't save this change/);
  assert.equal(results.at(-1).reason, 'The bus is full.');
});

test('other writes that are answered 200 and ignored are refused', async (t) => {
  const routines = [{ childId: 'c1', weekday: 1, optionId: 'o1', confirmed: false }];
  const screening = {
    childId: 'c3',
    date: TODAY,
    questions: [{ id: 'q1', text: '?' }],
    answers: {},
    status: 'pending',
  };
  const unchanged = { routines, ...screening, emailConfirmations: true, emailAvailable: true };
  const { send } = await relayTo(t, (_request, response) => response.json(unchanged));
  for (const name of ['saveRoutines', 'confirmRoutines', 'submitScreening', 'savePreferences']) {
    assert.equal(refusalOf(await send(name)), '409 not_saved', name);
  }
});

test('a look-up with no saved record is unknown, and zone aliases become canonical', async (t) => {
  const schools = [{ id: 's', name: 'School', timezone: 'US/Eastern' }];
  const reply = {
    results: [confirmed(dismissal())],
    children: [],
    schools,
    options: [],
    serverTime: `${TODAY}T14:00:00Z`,
  };
  const { call } = await relayTo(t, (_request, response) => response.json(reply));
  assert.equal((await call('lookUpChanges')).results[0].status, 'unknown');
  assert.equal((await call('family')).schools[0].timezone, 'America/New_York');
});

test('relays store nothing, so one can take over from another', async (t) => {
  const platformUrl = `${(await backendFor(t)).url}/api/`;
  const [first, second] = [await backendFor(t, { platformUrl }), await backendFor(t, { platformUrl })];
  const parent = await first.signIn(PARENT);
  const [{ plan }] = await submit(parent, dismissal());
  assert.deepEqual(
    await planOf(async (name, input) => (await second.send(name, input, parent.token)).data),
    plan,
  );
  assert.deepEqual([...readdirSync(first.dataDir), ...readdirSync(second.dataDir)], []);
});
