import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withNames } from '../src/family.js';
import { LEAD_MINUTES, MOST_REMINDERS, upcomingReminders } from '../src/reminders.js';
import { wordingFor } from '../src/wording/index.js';
import { exampleParent } from './support/examplePlatform.js';

/** The example family's reminders at 10:00 on Tuesday 9 March 2027 in New York. */
function remindersFor({ time = '2027-03-09T15:00Z', edit, ...choices } = {}) {
  return upcomingReminders({
    family: withNames(exampleParent({ edit }).family()),
    planAt: (day) => day,
    now: Date.parse(time),
    leadMinutes: 30,
    privateText: true,
    wording: wordingFor('en'),
    timezone: 'America/New_York',
    ...choices,
  });
}

const moments = (reminders) => reminders.map(({ fireAt }) => new Date(fireAt).toISOString().slice(5, 16));

const mapleOnly = (file) => {
  file.accounts[0].childIds = ['c1', 'c2'];
};

test('each lead time counts back from the cutoff', () => {
  const firsts = LEAD_MINUTES.map((leadMinutes) => moments(remindersFor({ leadMinutes }))[0]);
  assert.deepEqual(firsts, ['03-09T18:45', '03-09T18:30', '03-09T18:00', '03-09T17:00']);
});

test('reminders follow weekday hours, special days, weekends and the change to summer time', () => {
  assert.deepEqual(moments(remindersFor({ edit: mapleOnly })).slice(0, 5), [
    '03-09T18:30',
    '03-10T17:30',
    '03-11T15:00',
    '03-12T18:30',
    '03-15T17:30',
  ]);
});

test("reminders follow each child's grade hours and enrolment, and a make-up Saturday", () => {
  const reminders = remindersFor({
    time: '2027-03-12T12:00Z',
    privateText: false,
    edit(file) {
      mapleOnly(file);
      file.schools[0].gradeHours = [{ grades: ['K'], dismissalTime: '14:00', cutoffTime: '13:00' }];
      file.schools[0].specialDays.push({ date: '2027-03-13', dismissalTime: '12:00', follows: 5 });
      Object.assign(file.children[1], { grade: 'K', lastDay: '2027-03-13' });
    },
  }).slice(0, 4);
  assert.deepEqual(moments(reminders), ['03-12T17:30', '03-12T18:30', '03-13T16:30', '03-15T17:30']);
  assert.deepEqual(
    reminders.map(({ text }) => text),
    [
      'Theo · Changes close at 1:00 PM',
      'Ana · Changes close at 2:00 PM',
      'Ana and Theo · Changes close at 12:00 PM',
      'Ana · Changes close at 2:00 PM',
    ],
  );
});

test('a closed day has none, and neither has a day after the school year', () => {
  assert.ok(!moments(remindersFor({ edit: mapleOnly })).some((moment) => moment.startsWith('03-26')));
  assert.deepEqual(moments(remindersFor({ edit: mapleOnly, time: '2027-06-17T12:00Z' })), ['06-17T17:30']);
  assert.deepEqual(remindersFor({ time: '2027-07-01T12:00Z' }), []);
});

test('a reminder whose moment has come is left out, though changes are still open', () => {
  assert.equal(moments(remindersFor({ time: '2027-03-09T18:29:59Z' }))[0], '03-09T18:30');
  assert.equal(moments(remindersFor({ time: '2027-03-09T18:30:00Z' }))[0], '03-10T17:30');
});

test('only days with loaded plans have one', () => {
  const planAt = (day) => (day.date === '2027-03-12' ? day : undefined);
  assert.deepEqual(moments(remindersFor({ planAt })), ['03-12T18:30']);
});

test('there are at most 64, the soonest, each with its own id', () => {
  const reminders = remindersFor({ time: '2026-09-01T12:00Z' });
  assert.equal(new Set(reminders.map(({ id }) => id)).size, MOST_REMINDERS);
  assert.equal(reminders.length, MOST_REMINDERS);
  assert.deepEqual(moments(reminders), moments(reminders).toSorted());
  assert.equal(moments(reminders)[0], '09-01T17:30');
});

test('private text names nobody', () => {
  assert.deepEqual([...new Set(remindersFor().map(({ text }) => text))], ['School plan deadline soon']);
});

test('schools that close together share a reminder, which names the children and each closing time', () => {
  const [tuesday, wednesday] = remindersFor({ privateText: false });
  assert.equal(
    tuesday.text,
    'Ana and Theo · Changes close at 2:00 PM\nZoë · Changes close at 1:00 PM school time',
  );
  assert.equal(wednesday.text, 'Ana and Theo · Changes close at 1:00 PM');
});

test("the text is in the parent's language and clock form", () => {
  const [{ text }] = remindersFor({ edit: mapleOnly, privateText: false, wording: wordingFor('es', false) });
  assert.equal(text, 'Ana y Theo · Cierre de cambios: 14:00');
});

test('a school with no known cutoff, or an unreadable zone, has none', () => {
  const family = exampleParent({ edit: mapleOnly }).family();
  const withSchool = (changes) => ({
    family: { ...family, schools: [{ ...family.schools[0], ...changes }] },
  });
  const noHours = { cutoffTime: null, dismissalTime: null, weekdayHours: {}, specialDays: [] };
  assert.deepEqual(remindersFor(withSchool(noHours)), []);
  assert.deepEqual(remindersFor(withSchool({ timezone: 'Mars/Olympus' })), []);
});
