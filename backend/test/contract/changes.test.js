import assert from 'node:assert/strict';
import {
  COPARENT,
  PARENT,
  TODAY,
  TOMORROW,
  dismissal,
  late,
  planOf,
  refusalOf,
  restore,
  submit,
  verdicts,
} from '../support/items.js';
import { onEveryPlatform } from '../support/platforms.js';

onEveryPlatform(
  'the family has its schools and options, and a plan for each school day',
  async ({ signIn }) => {
    const parent = await signIn(PARENT);
    const { children, schools, options, serverTime } = await parent('family');
    assert.deepEqual(
      children.map(({ firstName }) => firstName),
      ['Ana', 'Theo', 'Zoë'],
    );
    assert.deepEqual(
      schools.map(({ id, healthQuestions }) => [id, healthQuestions]),
      [
        ['maple', undefined],
        ['lakeside', undefined],
      ],
    );
    assert.deepEqual(
      options.filter(({ id }) => id === 'o2').map(({ label }) => label),
      ['Car line', 'Bus 7'],
    );
    assert.ok(serverTime.startsWith(TODAY));

    const { plans } = await parent('plans', { from: '2027-03-25', to: '2027-03-29' });
    const daysOf = (id) => plans.filter(({ childId }) => childId === id).map(({ date }) => date.slice(-2));
    assert.deepEqual(
      [daysOf('c1'), daysOf('c3')],
      [
        ['25', '29'],
        ['25', '26', '29'],
      ],
    );
  },
);

onEveryPlatform(
  'a change is saved as sent, replaces the whole plan, and can be undone',
  async ({ signIn }) => {
    const parent = await signIn(PARENT);
    const usual = await planOf(parent);
    const note = 'Tía "Inés"\n\u0000 \ud83d </b> \'; DROP TABLE changes';
    const [{ status, plan }] = await submit(
      parent,
      dismissal({ earlyTime: '14:30', carNumber: ' ab07 ', note }),
    );
    assert.equal(status, 'confirmed');
    assert.deepEqual(plan, {
      ...usual,
      optionId: 'o2',
      optionLabel: 'Car line',
      earlyTime: '14:30',
      carNumber: 'AB07',
      note,
      isUsual: false,
      version: plan.version,
      changedBy: { who: 'you' },
      changedAt: plan.changedAt,
    });
    assert.deepEqual(await planOf(await signIn(COPARENT)), { ...plan, changedBy: { who: 'parent' } });

    await submit(parent, dismissal({ optionId: 'o3' }));
    const { optionId, earlyTime, carNumber } = await planOf(parent);
    assert.deepEqual([optionId, earlyTime, carNumber], ['o3', null, null]);
    assert.deepEqual(await verdicts(parent, restore()), ['confirmed']);
    const { version, changedAt: _at, ...restored } = await planOf(parent);
    assert.deepEqual({ ...restored, version: usual.version }, { ...usual, changedBy: { who: 'you' } });
    assert.notEqual(version, usual.version, 'a version never comes back');
  },
);

onEveryPlatform('a bad item fails alone, with its reason', async ({ signIn }) => {
  const parent = await signIn(PARENT);
  const cases = [
    [dismissal({ carNumber: 'AB!12' }), 'car_character'],
    [dismissal({ carNumber: 7 }), 'value_not_text'],
    [dismissal({ earlyTime: '2:30' }), 'time_format'],
    [dismissal({ earlyTime: '15:00' }), 'time_not_before_dismissal'],
    [dismissal({ optionId: 'o1', carNumber: 'AB12' }), 'field_unsupported'],
    [dismissal({ optionId: 'o6' }), 'value_required'],
    [dismissal({ childId: 'c2' }), undefined],
    [dismissal({ childId: 'c3', optionId: 'o4' }), 'option_unknown'],
    [dismissal({ date: '2027-03-13' }), 'no_school'],
    [dismissal({ date: '2027-02-30' }), 'item_invalid'],
    [dismissal({ kind: 'teleport' }), 'item_invalid'],
    [dismissal({ key: 'a,b' }), 'item_invalid'],
    [dismissal({ childId: null }), 'child_unknown'],
    [restore({ childId: 'c3' }), 'restore_not_allowed'],
    [null, 'item_invalid'],
  ];
  const results = await submit(parent, ...cases.map(([item]) => item));
  assert.deepEqual(
    results.map(({ code }) => code),
    cases.map(([, code]) => code),
  );
  assert.match(results[0].reason, /can't contain “!”/);
  assert.deepEqual([(await planOf(parent)).isUsual, (await planOf(parent, 'c2')).isUsual], [true, false]);
});

onEveryPlatform("the cutoff is on each school's own clock", async ({ signIn, setNow }) => {
  const parent = await signIn(PARENT);
  const items = () => [dismissal(), dismissal({ childId: 'c3' }), dismissal({ date: TOMORROW })];
  setNow('2027-03-09T18:58:00Z');
  assert.deepEqual(await verdicts(parent, ...items()), ['confirmed', 'confirmed', 'confirmed']);
  setNow('2027-03-09T19:00:00Z');
  assert.deepEqual(await verdicts(parent, ...items()), ['deadline_passed', 'deadline_passed', 'confirmed']);
});

onEveryPlatform('a key gives its first outcome again, with no second write', async ({ signIn, setNow }) => {
  const parent = await signIn(PARENT);
  const items = [dismissal(), late(), dismissal({ optionId: 'o6' })];
  const first = await submit(parent, ...items);
  await submit(parent, dismissal({ optionId: 'o4' }));
  setNow('2027-03-09T20:00:00Z');

  assert.deepEqual(await submit(parent, ...items), first);
  assert.equal((await planOf(parent)).optionId, 'o4');
  assert.deepEqual((await parent('requests')).requests, [first[1].request]);
  const keys = ['never-sent', ...items.map(({ key }) => key)].join();
  assert.deepEqual((await parent('lookUpChanges', { keys })).results, first);
});

onEveryPlatform('of two parents racing on one plan, one wins and the other is told', async ({ signIn }) => {
  const parents = [await signIn(PARENT), await signIn(COPARENT)];
  for (let round = 0; round < 10; round++) {
    const { version: baseVersion } = await planOf(parents[0]);
    const replies = await Promise.all(
      parents.map((call, index) => submit(call, dismissal({ carNumber: `P${index}`, baseVersion }))),
    );
    const [winner, loser] = replies.flat().sort((a, b) => a.status.localeCompare(b.status));
    assert.deepEqual([winner.status, loser.code], ['confirmed', 'plan_changed']);
    assert.deepEqual(loser.plan, { ...winner.plan, changedBy: { who: 'parent' } });
    assert.deepEqual(await planOf(parents[1]), replies[1][0].plan);
  }
});

onEveryPlatform('the limits are exact', async ({ send, signIn }) => {
  const parent = await signIn(PARENT);
  const ask = (name, input) => send(name, input, parent.token);
  const items = Array.from({ length: 501 }, () => dismissal());
  assert.equal(refusalOf(await ask('submitChanges', { items })), '413 too_many_items');
  assert.equal((await planOf(parent)).isUsual, true);
  assert.deepEqual(await verdicts(parent, ...items.slice(1)), Array(500).fill('confirmed'));
  const keys = items.slice(1, 101).map(({ key }) => key);
  assert.equal((await parent('lookUpChanges', { keys: keys.join() })).results.length, 100);

  assert.equal((await ask('plans', { from: '2027-01-01', to: '2028-02-04' })).status, 200);
  assert.equal(refusalOf(await ask('plans', { from: '2027-01-01', to: '2028-02-05' })), '400 range_too_long');
  assert.equal(refusalOf(await ask('plans', { from: TOMORROW, to: TODAY })), '400 range_invalid');
});
