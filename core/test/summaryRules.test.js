// What widgets, voice and the watch say once a school has published new rules, at 10:00 on Monday 8 March.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesFrom } from '../src/calendar/dates.js';
import { createCalendar } from '../src/summary/calendar.js';
import { summarise } from '../src/summary/index.js';
import { answer, entryAt } from '../src/summary/read.js';
import { widgetProps } from '../src/summary/widget.js';
import { busyFamily } from './support/busyFamily.js';

const { source, summary, preview } = busyFamily();
const say = (topic, childId, date, now = source.now) =>
  answer(summary, now, { topic, childId, date }).slice(0, -1);
const widgetAt = (time) =>
  widgetProps(summary, entryAt(summary, Date.parse(time))).children.map(
    ({ name, title, detail, changeLink }) =>
      [name, title, detail, changeLink && 'Change'].filter(Boolean).join(' | '),
  );

test('an alert is on the widget with Change beside it, on the watch, and in speech', () => {
  const alert = 'Storm: school ends at 12:00 PM. 1:30 PM is too late.';
  assert.equal(widgetAt('2027-03-09T13:00Z')[1], `Theo | Car line | ⚠ ${alert} | Change`);
  const { time, alerts } = entryAt(summary, Date.parse('2027-03-09T13:00Z')).children[1];
  assert.deepEqual([time, alerts], ['Early, 1:30 PM', [alert]]);
  assert.ok(
    say('plan', 'c2', '2027-03-09')[0].endsWith(`Early, 1:30 PM. This needs your attention. ${alert}`),
  );
  assert.match(
    answer(summary, source.now, { topic: 'routine', childId: 'c1', weekday: 2 })[0],
    /^Ana Ruiz's usual plan on Tuesday: Chess.* This needs your attention\. Offered only on Thursday\.$/,
  );
});

test("rows have an option's own time, a grade's hours, a make-up Saturday and names that differ", () => {
  assert.deepEqual(widgetAt('2027-03-10T13:00Z'), [
    'Ana Ruiz | Late bus | Leaves at 4:40 PM | Change',
    'Theo | Bus 12 | Normal dismissal, 2:00 PM | Change',
    'Ana Lee | No school',
  ]);
  assert.deepEqual(widgetAt('2027-03-12T18:30Z').slice(0, 2), [
    'Ana Ruiz | Bus 12 | Normal dismissal, 3:00 PM | Change',
    'Theo | Bus 12 | Normal dismissal, 2:00 PM',
  ]);
  assert.equal(
    widgetAt('2027-03-13T13:00Z')[0],
    'Ana Ruiz | Bus 12 | Make-up day: school ends at 12:00 PM | Change',
  );
});

test("the watch offers a make-up Saturday, and gives an option's own time", () => {
  const { dates, options } = preview({ childId: 'c1', date: '2027-03-10', kind: 'dismissal' }).choices;
  assert.ok(dates.some(({ label }) => label === 'Sat, Mar 13'));
  assert.equal(options.at(-1).hint, 'Leaves at 4:40 PM');
});

test("the watch's Review names the day's alert, and a request that contradicts the plan", () => {
  const draft = { childId: 'c2', date: '2027-03-09', kind: 'late', arriveTime: '10:15', reason: 'Dentist' };
  assert.equal(preview(draft).before.at(-1), '⚠ Storm: school ends at 12:00 PM. 1:30 PM is too late.');
  assert.deepEqual(preview({ ...draft, date: '2027-03-16' }).after, [
    'Late arrival, 10:15 AM',
    'Reason: Dentist',
    '⚠ Late arrival, 10:15 AM: The plan for this day is an absence, so there is no way home.',
  ]);
});

test("each child's own deadline is spoken, with that of late arrivals while they are open", () => {
  const late = 'Late arrivals can be reported until 11:00 AM.';
  assert.deepEqual(say('deadline'), [
    `Ana Ruiz, Monday, March 8. Changes close at 2:00 PM. ${late}`,
    `Theo, Monday, March 8. Changes close at 1:00 PM. ${late}`,
    'Ana Lee, Monday, March 8. There is no school that day.',
  ]);
  assert.deepEqual(say('deadline', 'c2', undefined, Date.parse('2027-03-08T16:00Z')), [
    'Theo, Monday, March 8. Changes close at 1:00 PM.',
  ]);
});

test("any loaded date's plan and deadline are spoken", () => {
  const friday = Date.parse('2027-03-12T15:00Z');
  assert.deepEqual(
    [
      say('plan', 'c1', '2027-03-05'),
      say('plan', 'c1', '2027-05-14'),
      say('plan', 'c3', '2027-04-12'),
      say('deadline', 'c3', '2027-04-12'),
      say('deadline', 'c1', '2027-03-26'),
      say('deadline', 'c1', '2027-03-11', friday),
    ].flat(),
    [
      'Ana Ruiz, Friday, March 5: Bus 12. Normal dismissal, 3:00 PM.',
      'Ana Ruiz, Friday, May 14: Carpool. Normal dismissal, 3:00 PM. Car 0 0 7.',
      'Ana Lee, Monday, April 12: Bus 7. Normal dismissal, 3:30 PM.',
      'Ana Lee, Monday, April 12. Changes close at 1:00 PM school time.',
      'Ana Ruiz and Theo, Friday, March 26. There is no school that day.',
      'Ana Ruiz and Theo, Thursday, March 11. That day is over. Contact the school.',
    ],
  );
});

test('the calendar says of each coming date what a summary made that morning says', () => {
  for (const date of datesFrom('2027-03-09', 40).filter((_, index) => index < 8 || index % 4 === 0)) {
    const now = Date.parse(`${date}T11:00Z`);
    const fresh = summarise({ ...source, now, fetchedAt: now });
    for (const topic of entryAt(fresh, now).date === date ? ['plan', 'deadline'] : ['plan']) {
      const fromCalendar = answer({ ...summary, sentences: [] }, source.now, { topic, date });
      assert.deepEqual(fromCalendar.slice(0, -1), answer(fresh, now, { topic, date }).slice(0, -1));
    }
  }
});

test('a calendar does not grow by a sentence for each date', () => {
  const countFor = (days) => createCalendar(source).add(datesFrom('2026-10-05', days)).sentences.length;
  assert.equal(countFor(140), countFor(7));
});

test('plans that the app knows to be outdated are marked at once', () => {
  assert.match(summarise({ ...source, outdated: true }).entries[0].status, /^May be out of date/);
});
