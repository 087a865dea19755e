// A relay in front of a platform that speaks only the API of 0.1.0.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { exampleSchool } from './support/backend.js';
import {
  COPARENT,
  PARENT,
  TODAY,
  TOMORROW,
  dismissal,
  late,
  planOf,
  restore,
  submit,
  verdicts,
} from './support/items.js';
import { relayWithQuirks } from './support/relay.js';

const NEWER_FIELDS = [
  'usual',
  'was',
  'alerts',
  'optionLabel',
  'changedBy',
  'changedAt',
  'onClosedDays',
  'emailNotices',
];
const RANGE = { from: TODAY, to: TOMORROW };

const asOf010 = ([status, body]) => [
  status,
  JSON.parse(JSON.stringify(body, (name, value) => (NEWER_FIELDS.includes(name) ? undefined : value))),
];
const resultsOf010 = ([status, { results }]) =>
  asOf010([
    status,
    {
      results: results.map((result) => ({
        ...result,
        requests: undefined,
        ...(result.request && { plan: undefined }),
      })),
    },
  ]);
const absent = () => [404, { code: 'not_found' }];

const QUIRKS = {
  'GET /snapshot': absent,
  'GET /summary': absent,
  'POST /changes/preview': absent,
  'POST /session/forgot': absent,
  async 'GET /family'(_body, passOn) {
    const [status, family] = await passOn();
    return [
      status,
      { ...family, options: family.options?.map(({ version: _version, ...option }) => option) },
    ];
  },
  'POST /changes': ({ items }, passOn) =>
    passOn({ items: items.map((item) => ({ ...item, kind: item.kind.replace('remove', 'new kind') })) }).then(
      resultsOf010,
    ),
  'GET /changes': (_body, passOn) => passOn().then(resultsOf010),
  otherwise: (_body, passOn) => passOn().then(asOf010),
};

const removalOf = ({ id }) => restore({ kind: 'remove', requestId: id });

async function setUp(t) {
  const relay = await relayWithQuirks(t, QUIRKS);
  return { ...relay, parent: await relay.signIn(PARENT) };
}

test('a snapshot is whole, then small until something changes, and its option versions are honoured', async (t) => {
  const { parent, platform } = await setUp(t);
  const { revision, family, plans, routines } = await parent('snapshot', RANGE);
  assert.deepEqual([family.children.length, plans.length, routines.length], [3, 6, 15]);
  assert.deepEqual(Object.keys(await parent('snapshot', { ...RANGE, revision })), ['revision', 'serverTime']);

  const optionVersion = family.options.find(({ id }) => id === 'o2').version;
  assert.deepEqual(await verdicts(parent, dismissal({ optionVersion })), ['confirmed']);
  assert.equal((await parent('snapshot', { ...RANGE, revision })).plans[0].optionId, 'o2');

  const file = exampleSchool();
  file.schools[0].options[1].hint = 'Now at the back gate';
  await platform.importFile(file);
  assert.deepEqual(await verdicts(parent, dismissal({ optionVersion, note: 'Again' })), ['option_changed']);
});

test('results carry the whole day, and a remove item works', async (t) => {
  const { parent } = await setUp(t);
  const [added] = await submit(parent, late());
  assert.deepEqual([added.plan.optionId, added.requests], ['o1', [added.request]]);
  const removal = removalOf(added.request);
  for (const result of [
    ...(await submit(parent, removal, dismissal())),
    ...(await submit(parent, removal)),
  ]) {
    assert.deepEqual([result.status, result.plan.optionId, result.requests], ['confirmed', 'o2', []]);
  }
  assert.deepEqual(await parent('lookUpChanges', { keys: removal.key }), { results: [] });
});

test("a removal fails for a replaced request, and after the cutoff, and never touches another day's", async (t) => {
  const { parent, platform, signIn } = await setUp(t);
  const [{ request: first }] = await submit(parent, late());
  const [{ request }] = await submit(await signIn(COPARENT), late({ arriveTime: '10:30' }));
  const [replaced] = await submit(parent, removalOf(first), { ...removalOf(request), date: TOMORROW });
  assert.deepEqual([replaced.code, replaced.requests], ['plan_changed', [request]]);
  platform.setNow('2027-03-09T20:00:00Z');
  assert.deepEqual(await verdicts(parent, removalOf(request)), ['deadline_passed']);
});

test('plans, the snapshot and the watch get alerts that the platform does not send', async (t) => {
  const { parent, platform } = await setUp(t);
  await submit(parent, dismissal({ earlyTime: '14:30' }));
  const file = exampleSchool();
  file.schools[0].specialDays.push({ date: TODAY, label: 'Storm', dismissalTime: '12:00' });
  await platform.importFile(file);

  const direct = await platform.signIn(PARENT);
  const { alerts } = await planOf(direct);
  assert.equal(alerts[0].code, 'time_not_before_dismissal');
  assert.deepEqual((await planOf(parent)).alerts, alerts);
  assert.deepEqual((await parent('snapshot', RANGE)).plans[0].alerts, alerts);
  const sentencesOf = async (call) => (await call('summary')).sentences;
  assert.match(JSON.stringify(await sentencesOf(parent)), /Storm/);
  assert.deepEqual(await sentencesOf(parent), await sentencesOf(direct));
  const preview = { items: [dismissal({ earlyTime: '11:30' })] };
  assert.deepEqual(await parent('previewChanges', preview), await direct('previewChanges', preview));
});

test('a forgotten password is told that no link can be sent', async (t) => {
  const { send } = await setUp(t);
  assert.equal((await send('forgotPassword', { email: PARENT })).data.code, 'email_unavailable');
});
