import assert from 'node:assert/strict';
import {
  COPARENT,
  NEIGHBOUR,
  PARENT,
  TODAY,
  dismissal,
  late,
  leaveReturn,
  planOf,
  remove,
  restore,
  submit,
  verdicts,
} from '../support/items.js';
import { onEveryPlatform } from '../support/platforms.js';

const seen = async (parent) => ({ baseVersion: (await planOf(parent)).version });
const setTuesday = (parent, values) =>
  parent('saveRoutines', { routines: [{ childId: 'c1', weekday: 2, ...values }] });

onEveryPlatform('a restore fails when the usual plan is no longer the one seen', async ({ signIn }) => {
  const [a, b] = [await signIn(PARENT), await signIn(COPARENT)];
  await submit(a, dismissal({ optionId: 'o4' }));
  const opened = await seen(a);
  await setTuesday(b, { optionId: 'o3' });
  const [{ code, plan }] = await submit(a, restore(opened));
  assert.deepEqual([code, plan.optionId, plan.usual.optionId], ['plan_changed', 'o4', 'o3']);
  await submit(b, restore());
  assert.deepEqual(await verdicts(a, restore(opened)), ['plan_changed']);
});

onEveryPlatform('a request does not replace one that its author has not seen', async ({ signIn }) => {
  const [a, b] = [await signIn(PARENT), await signIn(COPARENT)];
  const opened = await seen(a);
  await submit(b, leaveReturn({ leaveTime: '10:00', returnTime: '11:30' }), late({ arriveTime: '09:30' }));
  const results = await submit(a, leaveReturn({ returnTime: '13:00', ...opened }), late(opened));
  assert.deepEqual(
    results.map(({ code }) => code),
    ['plan_changed', 'plan_changed'],
  );
  assert.deepEqual(results[0].requests, (await a('requests')).requests);
  assert.deepEqual(
    results[0].requests.map(({ arriveTime, leaveTime }) => arriveTime ?? leaveTime),
    ['09:30', '10:00'],
  );
});

onEveryPlatform('an item that arrives late fails, even when the day looks as it did', async ({ signIn }) => {
  const a = await signIn(PARENT);
  const walker = dismissal({ optionId: 'o4', ...(await seen(a)) });
  await submit(a, dismissal({ optionId: 'o3' }));
  await submit(a, restore());
  assert.deepEqual(await verdicts(a, walker), ['plan_changed']);
  assert.equal((await planOf(a)).optionId, 'o1');
});

onEveryPlatform('asking for what already stands succeeds', async ({ signIn }) => {
  const [a, b] = [await signIn(PARENT), await signIn(COPARENT)];
  const opened = await seen(a);
  const items = () => [dismissal({ optionId: 'o4', ...opened }), late(opened)];
  await submit(b, ...items());
  assert.deepEqual(await verdicts(a, ...items()), ['confirmed', 'confirmed']);
  assert.equal((await a('requests')).requests.length, 1);
});

onEveryPlatform(
  'items sent together do not conflict, and one can take a request back',
  async ({ signIn }) => {
    const [a, b] = [await signIn(PARENT), await signIn(COPARENT)];
    const [{ request }] = await submit(a, late());
    const opened = await seen(a);
    const items = [dismissal(opened), remove({ requestId: request.id, ...opened }), leaveReturn(opened)];
    assert.deepEqual(await verdicts(a, ...items), Array(3).fill('confirmed'));
    const [leave, ...others] = (await a('requests')).requests;
    assert.deepEqual([leave.kind, others], ['leaveReturn', []]);

    const removal = remove({ requestId: leave.id, ...(await seen(a)) });
    await submit(b, leaveReturn({ returnTime: '13:00' }));
    assert.deepEqual(await verdicts(a, removal), ['plan_changed']);
  },
);

onEveryPlatform('a day holds a limited number of requests', async ({ signIn }) => {
  const leaves = [0, 1, 2, 3, 4, 5, 6].map((n) =>
    leaveReturn({ leaveTime: `10:0${n}`, returnTime: `10:0${n + 1}` }),
  );
  assert.deepEqual(await verdicts(await signIn(PARENT), ...leaves), [
    ...Array(6).fill('confirmed'),
    'too_many_requests',
  ]);
});

onEveryPlatform("a plan's `usual` is the routine in force on its date", async ({ signIn, setNow }) => {
  const a = await signIn(PARENT);
  await submit(a, dismissal({ optionId: 'o4' }));
  setNow('2027-03-09T18:30:00Z');
  await setTuesday(a, { optionId: 'o2', earlyTime: '13:00' });
  assert.equal((await planOf(a)).usual.optionId, 'o1');
  assert.equal((await submit(a, restore(await seen(a))))[0].plan.optionId, 'o1');
  const [first, second] = [await planOf(a, 'c1', '2027-03-16'), await planOf(a, 'c1', '2027-03-23')];
  assert.deepEqual([first.optionId, first.was.optionId, first.changedBy], ['o2', 'o1', { who: 'you' }]);
  assert.deepEqual([second.optionId, second.was, second.changedBy], ['o2', undefined, undefined]);
});

onEveryPlatform('a snapshot is small until something of this family changes', async ({ signIn }) => {
  const [a, b] = [await signIn(PARENT), await signIn(COPARENT)];
  let revision;
  async function refresh() {
    const reply = await a('snapshot', { from: TODAY, to: '2027-06-30', revision });
    ({ revision } = reply);
    return reply;
  }
  assert.equal((await refresh()).family.children.length, 3);
  await submit(await signIn(NEIGHBOUR), dismissal({ childId: 'c4' }));
  assert.deepEqual(Object.keys(await refresh()).sort(), ['revision', 'serverTime']);

  const writes = [
    () => submit(b, dismissal()),
    () => submit(b, late()),
    async () => b('removeRequest', (await b('requests')).requests[0]),
    () => setTuesday(b, { optionId: 'o3' }),
    () => b('confirmRoutines', { childId: 'c2' }),
    () => a('submitScreening', { childId: 'c3', date: TODAY, answers: { q1: true, q2: true } }),
  ];
  for (const write of writes) {
    await write();
    assert.ok((await refresh()).plans, String(write));
  }
});
