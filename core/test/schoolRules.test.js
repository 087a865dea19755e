// Rules that schools publish, each on the example school at 10:00 on Monday 8 March. The results are model-labelled.
import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { toTime } from '../src/calendar/clock.js';
import { datesFrom } from '../src/calendar/dates.js';
import { hoursOn } from '../src/calendar/hours.js';
import { childDay } from '../src/day/childDay.js';
import { findChild, withNames } from '../src/family.js';
import { createContext } from '../src/platform/context.js';
import { createPlatform } from '../src/platform/index.js';
import { createMemoryStore } from '../src/platform/memoryStore.js';
import { familySource } from '../src/platform/source.js';
import { describeDay, inOneLine } from '../src/wording/describe.js';
import { wordingFor } from '../src/wording/index.js';
import { PARENT, fixture } from './support/school.js';

function mapleWith(rules) {
  let [now, ids] = [Date.parse('2027-03-08T15:00Z'), 0];
  const fileWith = ({ specialDays = [], options = [], theo, ...school }) => {
    const file = fixture('example-school');
    Object.assign(file.schools[0], school).specialDays.push(...specialDays);
    file.schools[0].options.push(...options);
    Object.assign(file.children[1], theo);
    return file;
  };
  const store = createMemoryStore(fileWith(rules));
  const newId = () => `id${++ids}`;
  const platform = createPlatform({ store, newId, now: () => now });
  function described(childId, date) {
    const source = familySource(createContext({ store, now, accountId: PARENT }));
    return describeDay(wordingFor('en'), childDay(source, findChild(source.family, childId), date));
  }
  return {
    platform,
    setNow: (text) => (now = Date.parse(text)),
    publish: (next) => store.replaceRoster(fileWith(next)),
    card: (childId, date) => inOneLine(described(childId, date).plan),
    alerts: (childId, date) => described(childId, date).alerts,
    send(childId, date, fields) {
      const items = [{ key: newId(), childId, date, kind: 'dismissal', ...fields }];
      const [{ status, reason }] = platform.submitChanges(PARENT, { items }).results;
      return reason ?? status;
    },
  };
}

const extraOption = (rules) => ({ options: [{ id: 'o9', label: 'Late bus', kind: 'bus', ...rules }] });

test('kindergarten leaves an hour earlier', () => {
  const { card, send } = mapleWith({
    gradeHours: [{ grades: ['K'], dismissalTime: '14:00', cutoffTime: '13:00' }],
    theo: { grade: 'k' },
  });
  assert.equal(card('c2', '2027-03-09'), 'Bus 12 · Normal dismissal, 2:00 PM');
  const pickup = { optionId: 'o2', earlyTime: '14:30' };
  assert.equal(send('c2', '2027-03-09', pickup), 'The time must be before dismissal at 2:00 PM.');
  assert.equal(send('c1', '2027-03-09', pickup), 'confirmed');
  for (const childId of ['c1', 'c2']) {
    assert.equal(card(childId, '2027-03-11'), 'Bus 12 · Conferences: school ends at 12:00 PM');
  }
});

test("school-wide hours never lengthen a grade's own day, and hours that name the grade set it", () => {
  const time = (min, max) => fc.integer({ min, max }).map((hour) => toTime(hour, 0));
  const anyHours = fc.record({ startTime: time(7, 10), dismissalTime: time(11, 17) });
  const date = '2027-03-09';
  fc.assert(
    fc.property(anyHours, anyHours, anyHours, anyHours, (whole, own, tuesday, special) => {
      const hoursWith = (grades) => {
        const rules = {
          gradeHours: [{ grades: ['K'], ...own }],
          specialDays: [{ date, grades, ...special }],
        };
        return hoursOn({ ...whole, weekdayHours: { 2: tuesday }, ...rules }, date, { grade: 'K' });
      };
      assert.ok(hoursWith().startTime >= own.startTime && hoursWith().dismissalTime <= own.dismissalTime);
      assert.ok(hoursWith().dismissalTime <= special.dismissalTime);
      assert.equal(hoursWith(['K']).dismissalTime, special.dismissalTime);
    }),
    { seed: 2027, numRuns: 300 },
  );
});

test('a make-up Saturday takes the plans of the weekday that it follows, or has none', () => {
  const saturday = { date: '2027-03-13', label: 'Make-up day', dismissalTime: '12:00' };
  const { card, alerts, send, publish } = mapleWith({ specialDays: [{ ...saturday, follows: 5 }] });
  assert.equal(card('c1', saturday.date), 'Bus 12 · Make-up day: school ends at 12:00 PM');
  assert.equal(send('c2', saturday.date, { optionId: 'o4' }), 'confirmed');
  publish({ specialDays: [saturday] });
  assert.match(card('c1', saturday.date), /^No plan on file · Make-up day/);
  assert.deepEqual(alerts('c1', saturday.date), ['The school has no way home on file. Choose an option.']);
});

test('a closure for weather cancels a club, and what no longer fits gets an alert', () => {
  const date = '2027-03-09';
  const { send, publish, alerts } = mapleWith({});
  send('c1', date, { optionId: 'o7', note: 'Grandma' });
  send('c2', date, { optionId: 'o2', earlyTime: '14:00' });
  send('c2', date, { kind: 'leaveReturn', leaveTime: '11:00', returnTime: '13:00' });
  publish({ specialDays: [{ date, label: 'Storm', dismissalTime: '12:00', cancelledOptions: ['o7'] }] });
  const cancelled = 'The school has cancelled this option for that day.';
  assert.equal(send('c2', date, { optionId: 'o7', note: 'Grandma' }), cancelled);
  assert.deepEqual(alerts('c1', date), [cancelled]);
  assert.deepEqual(alerts('c2', date), [
    'Storm: school ends at 12:00 PM. 2:00 PM is too late.',
    'Leaves 11:00 AM, returns 1:00 PM: Storm: school ends at 12:00 PM. 1:00 PM is too late.',
  ]);
});

test('a late bus leaves at its own time, for the grades that it serves', () => {
  const { send, card } = mapleWith({
    ...extraOption({ time: '16:40', weekdays: [2, 3, 4], grades: ['4', '5'] }),
    theo: { grade: '5' },
  });
  assert.equal(send('c2', '2027-03-09', { optionId: 'o9' }), 'confirmed');
  assert.equal(card('c2', '2027-03-09'), 'Late bus · Leaves at 4:40 PM');
  assert.equal(send('c1', '2027-03-09', { optionId: 'o9' }), 'Offered only to these grades: 4 and 5.');
});

test("a bus pass needs a school day's notice", () => {
  const { send, setNow, platform, card } = mapleWith(extraOption({ noticeDays: 1 }));
  for (const [date, closes, said] of [
    ['2027-03-09', '2027-03-08', 'Mon, Mar 8'],
    ['2027-03-15', '2027-03-12', 'Fri, Mar 12'],
  ]) {
    setNow(`${closes}T18:59:59Z`);
    assert.equal(send('c1', date, { optionId: 'o9' }), 'confirmed');
    setNow(`${closes}T19:00:00Z`);
    assert.match(send('c1', date, { optionId: 'o9' }), new RegExp(`closed on ${said} at 2:00 PM`));
  }
  platform.saveRoutines(PARENT, { routines: [{ childId: 'c2', weekday: 1, optionId: 'o9' }] });
  assert.match(card('c2', '2027-03-15'), /^Bus 12/, 'a routine is no way round the notice');
  assert.match(card('c2', '2027-03-22'), /^Late bus/);
});

test('late arrivals can close later than other changes', () => {
  const { send } = mapleWith({ cutoffTime: '08:00', lateCutoffTime: '11:00' });
  assert.match(send('c1', '2027-03-08', { optionId: 'o4' }), /closed at 8:00 AM/);
  assert.equal(
    send('c1', '2027-03-08', { kind: 'late', arriveTime: '10:30', reason: 'Dentist' }),
    'confirmed',
  );
});

test('a run of dates closes a week, and opens no weekend', () => {
  const { card } = mapleWith({
    specialDays: [
      { date: '2027-04-05', endDate: '2027-04-09', closed: true },
      { date: '2027-04-10', endDate: '2027-04-12', dismissalTime: '13:00' },
    ],
  });
  assert.deepEqual(
    datesFrom('2027-04-05', 8).map((date) => card('c1', date)),
    [...Array(7).fill('No school'), 'Bus 12 · School ends at 1:00 PM'],
  );
});

test('a child who joins in April has no plan and takes no change before then', () => {
  const { send, platform } = mapleWith({ theo: { firstDay: '2027-04-12' } });
  const { plans } = platform.plans(PARENT, { from: '2027-03-01', to: '2027-04-30' });
  assert.equal(plans.find(({ childId }) => childId === 'c2').date, '2027-04-12');
  assert.equal(send('c2', '2027-04-09', { optionId: 'o4' }), 'There is no school that day.');
});

test('children who share a first name are told apart', () => {
  const { schools } = fixture('example-school');
  const namesOf = (...children) =>
    withNames({
      schools,
      children: children.map((child, index) => ({
        id: `c${index}`,
        schoolId: 'maple',
        firstName: 'Ana',
        ...child,
      })),
    }).children.map(({ name }) => name);
  assert.deepEqual(
    namesOf({ lastName: 'Roe' }, { lastName: 'Paz' }, { firstName: 'Theo', lastName: 'Roe' }),
    ['Ana Roe', 'Ana Paz', 'Theo'],
  );
  assert.deepEqual(namesOf({}, { schoolId: 'lakeside' }), [
    'Ana (Maple Street Elementary)',
    'Ana (Lakeside Middle School)',
  ]);
  assert.deepEqual(namesOf({}, { firstName: 'ANA' }), ['Ana (c0)', 'ANA (c1)']);
});
