import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { followScreening, startScreeningForm } from '../src/editor/screeningForm.js';
import { createContext } from '../src/platform/context.js';
import { createPlatform } from '../src/platform/index.js';
import { createMemoryStore } from '../src/platform/memoryStore.js';
import { readDay } from '../src/platform/source.js';
import { PARENT, fixture } from './support/school.js';

const [TUESDAY, WEDNESDAY] = ['2027-03-09', '2027-03-10'];
const WELL = { q1: false, q2: true };
const FEVER = { q1: true, q2: true };
const COUGH = { id: 'q3', text: 'A cough?', clearedAnswer: false };

/** Zoë's screening at Lakeside, from 08:00 on Tuesday. The school dismisses at 15:30. */
function openLakeside() {
  const file = fixture('example-school');
  const store = createMemoryStore(file);
  let now = Date.parse(`${TUESDAY}T08:00-06:00`);
  let ids = 0;
  const platform = createPlatform({ store, newId: () => `id${++ids}`, now: () => now });
  return {
    store,
    setNow: (instant) => (now = Date.parse(instant)),
    current: () => platform.screenings(PARENT).screenings[0],
    answer: (answers, { date, version } = {}) =>
      platform.submitScreening(PARENT, { childId: 'c3', date, baseVersion: version, answers }),
    statusOn: (date) => readDay(createContext({ store, now }), store.child('c3'), date).screening,
    editSchool(edit) {
      edit(file.schools[1]);
      store.replaceRoster(structuredClone(file));
    },
  };
}

test("from dismissal, answers count for the next school day and the finished day's result stays", () => {
  const { setNow, current, answer, statusOn, editSchool } = openLakeside();
  assert.deepEqual([TUESDAY, WEDNESDAY].map(statusOn), ['pending', null]);
  setNow(`${TUESDAY}T15:29:59-06:00`);
  const morning = answer(WELL);
  setNow(`${TUESDAY}T15:30-06:00`);
  assert.deepEqual([TUESDAY, WEDNESDAY].map(statusOn), ['cleared', 'pending']);
  assert.throws(() => answer(FEVER, morning), { code: 'screening_outdated' });
  answer(FEVER);
  editSchool((school) => school.healthQuestions.push(COUGH));
  assert.deepEqual([TUESDAY, WEDNESDAY].map(statusOn), ['cleared', 'notCleared']);

  setNow('2027-03-12T20:30-06:00');
  assert.equal(current().date, '2027-03-15');
  setNow('2027-06-04T20:30-05:00');
  assert.equal(current(), undefined);
  assert.throws(() => answer(FEVER), { code: 'screening_outdated' });
});

test('a school that gives no hours takes answers for today until 17:00', () => {
  const { setNow, current, editSchool } = openLakeside();
  editSchool((school) => delete school.dismissalTime);
  setNow(`${TUESDAY}T16:59-06:00`);
  assert.equal(current().date, TUESDAY);
  setNow(`${TUESDAY}T17:00-06:00`);
  assert.equal(current().date, WEDNESDAY);
});

test('a new or reworded question is asked again, and a fever outlasts both', () => {
  const add = (questions) => questions.push(COUGH);
  const reword = ([fever]) => (fever.text = 'A rash?');
  const respace = ([fever]) => (fever.text = ` ${fever.text.toUpperCase()}`);
  const drop = (questions) => questions.shift();
  const invert = ([fever]) => (fever.clearedAnswer = true);
  for (const [given, edit, status, standing] of [
    [WELL, add, 'pending', WELL],
    [WELL, reword, 'pending', { q2: true }],
    [WELL, respace, 'cleared', WELL],
    [WELL, drop, 'cleared', { q2: true }],
    [WELL, invert, 'notCleared', WELL],
    [FEVER, add, 'notCleared', FEVER],
    [FEVER, reword, 'notCleared', { q2: true }],
    [FEVER, drop, 'notCleared', { q2: true }],
  ]) {
    const { current, answer, statusOn, editSchool } = openLakeside();
    answer(given);
    editSchool((school) => edit(school.healthQuestions));
    assert.deepEqual(
      [current().status, statusOn(TUESDAY), current().answers],
      [status, status, standing],
      edit.name,
    );
    assert.equal(answer({ q1: edit === invert, q2: true, q3: false }, current()).status, 'cleared');
  }
});

test('a screening saved without its questions, as in format 1, goes by their ids', () => {
  const { store, current, editSchool } = openLakeside();
  store.putScreening({
    childId: 'c3',
    schoolId: 'lakeside',
    date: TUESDAY,
    answers: WELL,
    status: 'cleared',
  });
  assert.deepEqual([current().status, current().answers], ['cleared', WELL]);
  editSchool((school) => school.healthQuestions.push(COUGH));
  assert.equal(current().status, 'pending');
});

test('however two parents take turns, neither replaces answers without being shown them', () => {
  const step = fc.record({
    parent: fc.constantFrom(0, 1),
    act: fc.constantFrom('refresh', 'answer', 'submit'),
    answers: fc.record({ q1: fc.boolean(), q2: fc.boolean() }),
  });
  const property = fc.property(fc.array(step, { minLength: 10, maxLength: 30 }), (steps) => {
    const { current, answer } = openLakeside();
    const screens = [0, 1].map(() => ({ shown: current(), form: null }));
    for (const { parent, act, answers } of steps) {
      const screen = screens[parent];
      const before = current();
      if (act === 'answer') {
        screen.form = { ...(screen.form ?? startScreeningForm(screen.shown)), answers: { ...answers } };
      } else if (act === 'refresh') {
        screen.form = followScreening(screen.form, before);
        const replaced = JSON.stringify(before.answers) !== JSON.stringify(screen.form?.seen.answers);
        if (screen.form) assert.equal(screen.form.notice, replaced ? 'conflict' : undefined);
        screen.shown = before;
      } else if (screen.form && screen.shown.version === before.version) {
        screen.shown = answer(screen.form.answers, screen.shown);
        assert.deepEqual(current().answers, screen.form.answers);
        screen.form = null;
      } else if (screen.form) {
        const send = () => answer(screen.form.answers, screen.shown);
        if (JSON.stringify(before.answers) === JSON.stringify(screen.form.answers)) send();
        else assert.throws(send, { code: 'screening_changed' });
        assert.deepEqual(current(), before);
      }
    }
  });
  fc.assert(property, { seed: 15, numRuns: 60 });
});
