import assert from 'node:assert/strict';
import { test } from 'node:test';
import { exampleParent } from './support/examplePlatform.js';

const ANA = { childId: 'c1', date: '2027-03-09', kind: 'dismissal' };

const preview = (draft, { parent = exampleParent(), language } = {}) =>
  parent.previewChanges({ language, items: [{ ...ANA, ...draft }] }).previews[0];

test('typed text is read by the rules of the editor, and nothing is saved', () => {
  const parent = exampleParent();
  const { heading, before, after, item } = preview(
    { optionId: 'o2', earlyTime: '2:30', carNumber: ' ab12' },
    { parent },
  );
  assert.deepEqual(heading, ['Ana', 'Maple Street Elementary', 'Tuesday, March 9, 2027']);
  assert.deepEqual(before, ['Bus 12', 'Normal dismissal, 3:00 PM']);
  assert.deepEqual(after, ['Car line', 'Early, 2:30 PM', 'Car AB12']);
  const [plan] = parent.plans({ from: ANA.date, to: ANA.date }).plans;
  assert.deepEqual([item.earlyTime, item.carNumber, item.baseVersion], ['14:30', 'AB12', plan.version]);
  assert.equal(plan.isUsual, true);
});

for (const draft of [
  { optionId: 'o2', carNumber: '007', note: ' Grandma ' },
  { kind: 'late', arriveTime: '10:30', reason: 'Dentist' },
  { kind: 'leaveReturn', leaveTime: '11', returnTime: '1' },
]) {
  test(`the platform confirms the very record that a ${draft.kind ?? 'dismissal'} preview expects`, () => {
    const parent = exampleParent();
    const { item, expected } = preview(draft, { parent });
    const [result] = parent.submitChanges({ items: [{ key: 'k', ...item }] }).results;
    assert.equal(result.status, 'confirmed');
    for (const [name, value] of Object.entries(expected.values)) {
      assert.equal(result[expected.record][name] ?? '', value, name);
    }
  });
}

test('a field that the option does not take is neither offered nor sent', () => {
  const { choices, item } = preview({ optionId: 'o3', earlyTime: '2:30', carNumber: 'AB12' });
  assert.deepEqual(choices.fields, [{ id: 'note', label: 'Note (optional)' }]);
  assert.deepEqual([item.earlyTime, item.carNumber], [undefined, undefined]);
});

test("choices are the child's own school's, and say why one cannot be had", () => {
  const absent = preview({}).choices.options.at(-1);
  assert.deepEqual(
    [absent.available, absent.hint],
    [false, 'This option closed at 8:00 AM. Contact the school.'],
  );
  const { options, dates } = preview({ childId: 'c3' }).choices;
  assert.deepEqual(
    options.map(({ label }) => label),
    ['Parent pickup', 'Bus 7', 'After-school care'],
  );
  assert.deepEqual(
    dates.slice(3, 5).map(({ id }) => id),
    ['2027-03-12', '2027-03-15'],
  );
});

for (const [draft, problem] of [
  [{}, /Choose a dismissal option/],
  [{ optionId: 'o2', carNumber: 'AB!12' }, /can't contain “!”/],
  [{ optionId: 'o2', optionVersion: 'older' }, /changed this option/],
  [{ optionId: 'o9' }, /no longer offers/],
  [{ optionId: 'o2', date: '2027-03-08' }, /That day is over/],
  [{ optionId: 'o2', date: '2027-03-13' }, /no school/],
  [{ optionId: 'o2', date: '2027-02-30' }, /date is missing/],
  [{ optionId: 'o2', carNumber: 7 }, /sent as text/],
  [{ optionId: 'o2', childId: 'c4' }, /isn't on this account/],
  [{ kind: 'restore' }, /kind is missing/],
]) {
  test(`${JSON.stringify(draft)} gives a problem and nothing to send`, () => {
    const { problems, item } = preview(draft);
    assert.match(problems.join(), problem);
    assert.equal(item, null);
  });
}

test('a review says which saved request it replaces', () => {
  const parent = exampleParent();
  const late = { kind: 'late', arriveTime: '10:30', reason: 'Dentist' };
  parent.submitChanges({ items: [{ key: 'k', ...ANA, ...late }] });
  assert.equal(
    preview({ ...late, arriveTime: '11' }, { parent }).after.at(-1),
    'Replaces: Late arrival, 10:30 AM',
  );
});

test("a refusal comes back in the parent's language, whatever its shape", () => {
  const refusalOf = (refusal) => preview({ refusal }, { language: 'es' }).refusal;
  assert.match(
    refusalOf({ code: 'deadline_passed', details: { limit: '14:00' } }),
    /\(2:00 p\.\sm\.\) ya cerró/,
  );
  assert.match(refusalOf({ code: 'time_ambiguous', details: { times: 3 } }), /lo rechazó/);
});
