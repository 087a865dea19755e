import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { CALLS } from '@school-pickup/core/api/calls';
import { silenceCode } from '../src/schemas/calls.schema.js';
import {
  PARENT,
  TODAY,
  dismissal,
  late,
  leaveReturn,
  planOf,
  restore,
  refusalOf,
  submit,
  validInputs,
  verdicts,
} from './support/items.js';
import { backendFor } from './support/platforms.js';
import { relayTo, relayWithQuirks } from './support/relay.js';

/** A relay to a stand-in that takes any token. Calls default to a valid input. */
async function relayToStandIn(t, answer, options) {
  const relay = await relayTo(t, answer, options);
  const send = (name, input = validInputs()[name]) => relay.send(name, input, 'token');
  return { send, call: async (name, input) => (await send(name, input)).data, received: relay.received };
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
    const { send, call, received } = await relayToStandIn(t, answer);
    for (const name of Object.keys(CALLS)) {
      if (name === 'submitChanges') assert.deepEqual(await verdicts(call, dismissal()), ['unknown']);
      else if (name === 'forgotPassword')
        assert.match(refusalOf(await send(name)), /^(502|409 email_unavailable)/);
      else assert.equal(refusalOf(await send(name)), `502 ${silenceCode(name)}`, name);
    }
    assert.equal(received.length, Object.keys(CALLS).length);
  });
}

test('a platform that never answers, or never finishes, times out', async (t) => {
  for (const answer of [() => {}, (_request, response) => response.write('{"results":[')]) {
    const { send, call } = await relayToStandIn(t, answer, { platformTimeoutMs: 50 });
    assert.deepEqual(await verdicts(call, dismissal()), ['unknown']);
    assert.equal(refusalOf(await send('signIn')), '502 platform_unavailable');
    assert.equal(refusalOf(await send('saveRoutines')), '502 outcome_unknown');
  }
});

test('an outage does not use up sign-in attempts', async (t) => {
  const { send } = await relayToStandIn(t, OUTAGES['a 500']);
  for (let attempt = 0; attempt < 15; attempt++) assert.equal((await send('signIn')).status, 502);
});

test('a refused sign-in is sent once', async (t) => {
  const { send, received } = await relayToStandIn(t, (_request, response) =>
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
  const items = treatments.map(() => dismissal({ carNumber: '007' }));
  const { plan } = honest(items[0]);
  const answers = items.map((item, index) => treatments[index][0](item)).reverse();
  const { call } = await relayToStandIn(t, (_request, response) =>
    response.json({ results: answers, plans: [plan], requests: [] }),
  );
  const results = await submit(call, ...items);
  assert.deepEqual(
    results.map(({ status, code }) => code ?? status),
    treatments.map(([, verdict]) => verdict),
  );
  assert.deepEqual(results[1].plan, plan);
  assert.match(results[1].reason, /didn't save this change/);
  assert.equal(results.at(-1).reason, 'The bus is full.');
});

test('a change that is echoed and ignored is not confirmed, when sent or when looked up', async (t) => {
  const quirks = {};
  const parent = await (await relayWithQuirks(t, quirks)).signIn(PARENT);
  const [, { request }] = await submit(parent, dismissal({ childId: 'c2' }), leaveReturn());
  const removal = restore({ kind: 'remove', requestId: request.id });
  const items = [dismissal(), late(), restore({ childId: 'c2' }), removal];
  const results = [
    honest(items[0]),
    { ...confirmed(items[1]), request: { ...items[1], id: 'r1' } },
    confirmed(items[2], { ...usualPlan, childId: 'c2' }),
    { ...confirmed(removal, usualPlan), requests: [] },
  ];
  quirks['POST /changes'] = () => [200, { results }];
  quirks['GET /changes'] = () => [200, { results: results.slice(0, 3) }];

  const sent = await submit(parent, ...items);
  assert.deepEqual(
    sent.map(({ code }) => code),
    Array(4).fill('not_saved'),
  );
  assert.deepEqual([sent[0].plan, sent[0].requests.length], [await planOf(parent), 1]);
  assert.deepEqual((await parent('lookUpChanges', { keys: 'any' })).results, sent.slice(0, 3));
});

test('a change that a later one of the same call replaces is still confirmed', async (t) => {
  const parent = await (await relayWithQuirks(t, {})).signIn(PARENT);
  const items = [dismissal(), restore(), late(), late({ arriveTime: '10:30' })];
  assert.deepEqual(await verdicts(parent, ...items), Array(4).fill('confirmed'));
});

test('a write that cannot be read back is unknown, even when the reading is refused', async (t) => {
  for (const status of [500, 401, 429]) {
    const fails = () => [status, { code: 'no' }];
    const relay = await relayWithQuirks(t, { 'GET /requests': fails, 'GET /routines': fails });
    const parent = await relay.signIn(PARENT);
    assert.deepEqual(await verdicts(parent, dismissal(), dismissal({ carNumber: '!' })), [
      'unknown',
      'car_character',
    ]);
    assert.equal((await parent('saveRoutines', validInputs().saveRoutines)).code, 'outcome_unknown');
  }
});

test('other writes that are echoed and ignored are refused', async (t) => {
  const quirks = {};
  const parent = await (await relayWithQuirks(t, quirks)).signIn(PARENT);
  const [{ request }] = await submit(parent, late());
  const [screening] = (await parent('screenings')).screenings;
  Object.assign(quirks, {
    'PUT /routines': ({ routines }) => [
      200,
      { routines: routines.map((row) => ({ ...row, confirmed: false })) },
    ],
    'POST /routines/confirm': () => [200, { routines: [] }],
    'POST /health-screening': (sent) => [200, { ...screening, ...sent, status: 'cleared' }],
    'PUT /preferences': (sent) => [200, { ...sent, emailAvailable: true }],
    [`DELETE /requests/${request.id}`]: () => [200, { id: request.id, status: 'removed' }],
  });
  const inputs = { ...validInputs(), savePreferences: { emailConfirmations: true }, removeRequest: request };
  for (const name of [
    'saveRoutines',
    'confirmRoutines',
    'submitScreening',
    'savePreferences',
    'removeRequest',
  ]) {
    assert.equal((await parent(name, inputs[name])).code, 'not_saved', name);
  }
});

test('a confirmation of no routine, and a screening for another date, are not successes', async (t) => {
  const screening = {
    ...validInputs().submitScreening,
    date: '2027-03-08',
    questions: [],
    status: 'cleared',
  };
  const { send } = await relayToStandIn(t, (_request, response) =>
    response.json({ routines: [], ...screening, screenings: [screening] }),
  );
  for (const name of ['confirmRoutines', 'submitScreening']) {
    assert.equal(refusalOf(await send(name)), '409 not_saved', name);
  }
});

test('an error that comes with a 200 is not a new password', async (t) => {
  let body;
  const { send } = await relayToStandIn(t, (_request, response) => response.json(body));
  for (const [name, reply, expected] of [
    ['changePassword', { code: 'wrong_password' }, '403 wrong_password'],
    ['changePassword', { success: false }, '502 outcome_unknown'],
    ['resetPassword', { code: 'link_invalid' }, '403 link_invalid'],
    ['signOut', { error: 'Try later' }, '502 outcome_unknown'],
    ['changePassword', {}, '200 undefined'],
  ]) {
    body = reply;
    assert.equal(refusalOf(await send(name)), expected);
  }
});

test('Retry-After is passed on', async (t) => {
  for (const [status, expected] of [
    [429, 429],
    [503, 502],
  ]) {
    const { send } = await relayToStandIn(t, (_request, response) =>
      response.status(status).set('Retry-After', '120').json({ code: 'too_many_attempts' }),
    );
    const reply = await send('signIn');
    assert.deepEqual([reply.status, reply.headers['retry-after']], [expected, '120']);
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
  const { call } = await relayToStandIn(t, (_request, response) => response.json(reply));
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
