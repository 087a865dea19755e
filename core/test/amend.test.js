import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { pickKind, pickOption, settleForm, unfilledValues } from '../src/editor/amend.js';
import { daysOf } from '../src/editor/days.js';
import { emptyForm, setText, toggleChild } from '../src/editor/form.js';
import { formForLink } from '../src/editor/link.js';
import { applyPreset, formForPreset, readPreset } from '../src/editor/preset.js';
import { previewOf } from '../src/editor/preview.js';
import { reviewForm } from '../src/editor/review.js';
import { findOption } from '../src/family.js';
import { wordingFor } from '../src/wording/index.js';
import { fixture, openSchool } from './support/school.js';

const [TUESDAY, WEDNESDAY, THURSDAY] = ['2027-03-09', '2027-03-10', '2027-03-11'];
const GRANDMA = { optionId: 'o2', earlyTime: '14:30', carNumber: 'AB12', note: 'Grandma' };
const preset = (fields, schoolId = 'maple') => ({ name: 'Mine', kind: 'dismissal', schoolId, fields });

/** The editor at the example school, where each child in `saved` has that plan on Tuesday. */
function editor({ saved = {}, edit } = {}) {
  const file = fixture('example-school');
  edit?.(file.schools[0], file);
  const { context } = openSchool(undefined, file);
  const planAt = (day) => (day.date === TUESDAY && saved[day.childId]) || context.planAt(day);
  const source = { ...context, planAt, wording: wordingFor('en'), presets: [] };
  const act = (form, change, ...args) => settleForm(change(form, ...args, source), form, source);
  return {
    source,
    act,
    open: (childIds, dates = [TUESDAY]) => emptyForm({ childIds, dates }),
    pick: (form, id, school = 'maple') =>
      act(form, pickOption, `school:${school}`, findOption(source.family, school, id)),
    apply: (form, ...args) => applyPreset(form, preset(...args), source),
    problems: (form) =>
      reviewForm(form, source).errors.map(({ problem, droppable }) => [problem.code, droppable]),
    brief: (form) =>
      reviewForm(form, source).changes.map(({ item }) =>
        [item.childId, item.optionId, item.earlyTime, item.carNumber, item.note].filter(Boolean).join(' '),
      ),
  };
}

const codes = ({ skipped }) => skipped.map(({ error }) => error.problem.code);

test('choosing the option that stands fills in its values, which go with it', () => {
  const { open, pick, act, brief, source } = editor({ saved: { c1: GRANDMA } });
  const form = pick(open(['c1']), 'o2');
  assert.deepEqual(brief(form), ['c1 o2 14:30 AB12 Grandma']);
  assert.deepEqual(
    brief(formForLink({ child: 'c1', date: TUESDAY, option: 'o2', note: 'Dad' }, source).form),
    ['c1 o2 14:30 AB12 Dad'],
  );
  assert.deepEqual(brief(pick(form, 'o6')), ['c1 o6']);
  assert.deepEqual(brief(pick(pick(form, 'o3'), 'o2')), brief(form));
  assert.deepEqual(brief(act(form, pickKind, 'late')), ['c1']);
  assert.deepEqual(brief(act(act(form, toggleChild, 'c2'), toggleChild, 'c1')), ['c2 o2']);
});

test('what the parent typed or cleared is never filled over', () => {
  const { open, pick, brief } = editor({ saved: { c1: GRANDMA } });
  let form = setText(pick(open(['c1']), 'o2'), 'earlyTime@school:maple', '');
  form = setText(form, 'carNumber@school:maple', '7');
  assert.deepEqual(brief(pick(pick(form, 'o3'), 'o2')), ['c1 o2 7 Grandma']);
});

test("values that differ are named and not filled in, and one child's note is not given to another", () => {
  const { open, pick, brief, source } = editor({
    saved: { c1: GRANDMA, c2: { optionId: 'o2', carNumber: '7' } },
  });
  const form = pick(open(['c1', 'c2']), 'o2');
  assert.deepEqual(brief(form), ['c1 o2 14:30', 'c2 o2 14:30']);
  const unfilled = (field) => unfilledValues(form, field, daysOf(form, source));
  assert.deepEqual(['earlyTime', 'carNumber', 'note'].map(unfilled), [[], ['AB12', '7'], ['Grandma']]);
});

test('a preset replaces what an earlier one filled, and leaves a typed note', () => {
  const { open, apply, pick, brief } = editor();
  const { form } = apply(open(['c1']), GRANDMA);
  assert.deepEqual(brief(form), ['c1 o2 14:30 AB12 Grandma']);
  assert.deepEqual(brief(apply(form, { optionId: 'o3' }).form), ['c1 o3']);
  assert.deepEqual(brief(apply(form, { optionId: 'o2' }).form), ['c1 o2']);
  assert.deepEqual(brief(pick(form, 'o3')), ['c1 o3']);
  assert.deepEqual(brief(apply(setText(form, 'note@all', 'Mine'), { optionId: 'o3' }).form), ['c1 o3 Mine']);
});

test("a preset's note goes only to the children who took the preset", () => {
  const { open, apply, pick, brief } = editor();
  const refused = apply(open(['c1'], [WEDNESDAY]), { optionId: 'o7', note: 'Grandma' });
  assert.deepEqual([codes(refused), brief(pick(refused.form, 'o3'))], [['option_not_offered'], ['c1 o3']]);
  assert.deepEqual(brief(pick(apply(open(['c3']), GRANDMA).form, 'o2', 'lakeside')), ['c3 o2']);

  const first = apply(open(['c1', 'c3']), GRANDMA);
  assert.deepEqual(codes(first), ['option_other_school']);
  const both = apply(first.form, { optionId: 'o1' }, 'lakeside');
  assert.deepEqual([codes(both), brief(both.form)], [[], ['c1 o2 14:30 AB12 Grandma', 'c3 o1']]);
});

test('a time that fits some days is filled, with the error that can drop the others', () => {
  const { open, apply, brief, problems } = editor();
  const some = apply(open(['c1'], [TUESDAY, WEDNESDAY, '2027-03-12']), GRANDMA);
  assert.deepEqual([codes(some), problems(some.form)], [[], [['time_not_before_dismissal', true]]]);
  const none = apply(open(['c1'], [WEDNESDAY, THURSDAY]), GRANDMA);
  assert.deepEqual([codes(none), brief(none.form)[0]], [['time_not_before_dismissal'], 'c1 o2 AB12 Grandma']);
});

test('a preset applied before any child or date is chosen waits at its school', () => {
  const { open, apply, brief } = editor();
  const { form } = apply(open([], []), { optionId: 'o2', earlyTime: '13:30' });
  assert.deepEqual(brief({ ...form, childIds: ['c2', 'c3'], dates: [TUESDAY] }), ['c2 o2 13:30', 'c3']);
});

test('a preset outlasts an edited hint, but not an option that has become another', () => {
  const { source } = editor();
  const { fields } = readPreset(formForPreset(preset(GRANDMA), source).form, source.family, []).values;

  const hinted = editor({ edit: ({ options }) => (options[1].hint = 'Use the south gate') });
  const applied = hinted.apply(hinted.open(['c1']), fields);
  assert.deepEqual(
    [hinted.problems(applied.form), hinted.brief(applied.form)],
    [[], ['c1 o2 14:30 AB12 Grandma']],
  );

  // Saved without its label, the option must be chosen again, and the rest waits for it.
  const { form } = hinted.apply(hinted.open(['c1']), { ...fields, optionLabel: undefined });
  assert.deepEqual(hinted.problems(form), [['option_changed', false]]);
  assert.deepEqual(hinted.brief(hinted.pick(form, 'o2')), ['c1 o2 14:30 AB12 Grandma']);

  const replaced = editor({ edit: ({ options }) => (options[1].label = 'Taxi') });
  const refused = replaced.apply(replaced.open(['c1']), fields);
  assert.deepEqual([codes(refused), replaced.brief(refused.form)], [['option_replaced'], ['c1']]);
});

test("a preset may hold what suits any of the family's children at its school", () => {
  const { source } = editor({
    edit(maple, { children }) {
      maple.gradeHours = [{ grades: ['K'], dismissalTime: '14:00' }];
      maple.options[1].grades = ['4'];
      [children[0].grade, children[1].grade] = ['K', '4'];
    },
  });
  assert.deepEqual(readPreset(formForPreset(preset(GRANDMA), source).form, source.family, []).invalidIds, []);
});

test("the editor's preview gives each day what Review will, and nothing while Review has an error", () => {
  const { source, open, pick } = editor();
  const arbitrary = fc.record({
    childIds: fc.subarray(['c1', 'c2', 'c3'], { minLength: 1 }),
    dates: fc.subarray([TUESDAY, WEDNESDAY, THURSDAY], { minLength: 1 }),
    optionId: fc.constantFrom('o1', 'o2', 'o5'),
    time: fc.constantFrom('', '11', '2:30', '9:5'),
    car: fc.constantFrom('', 'ab12', 'ab12', 'AB!12'),
  });
  const line = (day, item) => [day.childId, day.date, item.optionId, item.earlyTime, item.carNumber].join();
  let previewed = 0;
  const agrees = fc.property(arbitrary, ({ childIds, dates, optionId, time, car }) => {
    const choices = pick(pick(open(childIds, dates), optionId), 'o1', 'lakeside');
    const form = setText(setText(choices, 'earlyTime@school:maple', time), 'carNumber@school:maple', car);
    const alike = previewOf(choices, source.family, daysOf(choices, source))(form);
    const { changes, errors } = reviewForm(form, source);
    if (errors.length) return assert.equal(alike, null);
    previewed++;
    assert.deepEqual(
      alike.flatMap(({ change, days }) => days.map((day) => line(day, change.item))).sort(),
      changes.map((change) => line(change, change.item)).sort(),
    );
  });
  fc.assert(agrees, { seed: 1, numRuns: 300 });
  assert.ok(previewed > 50);
});
