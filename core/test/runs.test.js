import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { datesFrom, daysBetween, mondayOf, weekdayOf } from '../src/calendar/dates.js';
import { runsOf } from '../src/calendar/runs.js';
import { wordingFor } from '../src/wording/index.js';
import { describeRun } from '../src/wording/runs.js';

const HOLIDAYS = ['2027-01-18', '2027-03-26'];
const isSchoolDay = (date) => weekdayOf(date) <= 5 && !HOLIDAYS.includes(date);
const TERM = datesFrom('2027-01-11', 82).filter(isSchoolDay);
const weekNumber = (date, from = TERM[0]) => daysBetween(mondayOf(from), mondayOf(date)) / 7;
const on = (...weekdays) => TERM.filter((date) => weekdays.includes(weekdayOf(date)));
const inEvenWeeks = (dates) => dates.filter((date) => weekNumber(date) % 2 === 0);

const inWords = (dates, language = 'en') =>
  runsOf(dates, isSchoolDay).map((run) => describeRun(wordingFor(language), run).replace(/\s/g, ' '));

test('each kind of repeat reads as one run, across holidays', () => {
  assert.deepEqual(inWords(on(2).slice(0, 10)), ['Tuesdays, Jan 12 to Mar 16: 10 days']);
  assert.deepEqual(inWords(TERM.slice(0, 9)), ['Every school day, Jan 11 to Jan 22: 9 days']);
  assert.deepEqual(inWords(on(1, 3).slice(1)), ['Mondays and Wednesdays, Jan 13 to Mar 31: 22 days']);
  assert.deepEqual(inWords(inEvenWeeks(TERM)), ['Alternate weeks, Jan 11 to Mar 25: 29 days']);
  assert.deepEqual(inWords(inEvenWeeks(on(4))), ['Alternate Thursdays, Jan 14 to Mar 25: 6 days']);
  assert.deepEqual(inWords(on(2).slice(0, 10), 'es'), ['Los martes, del 12 ene al 16 mar: 10 días']);
});

test('a gap splits a run, and a few scattered dates are each named', () => {
  assert.deepEqual(inWords(on(2).filter((date) => date !== '2027-02-02')), [
    'Tuesdays, Jan 12 to Jan 26: 3 days',
    'Tuesdays, Feb 9 to Mar 30: 8 days',
  ]);
  assert.deepEqual(inWords(['2027-03-12', '2027-03-09', '2027-03-10']), [
    'Tuesday, March 9',
    'Wednesday, March 10',
    'Friday, March 12',
  ]);
});

test('runs hold every date once and in order, and each holds exactly what its pattern says', () => {
  const repeat = fc
    .tuple(fc.subarray([1, 2, 3, 4, 5]), fc.boolean())
    .map(([weekdays, alternate]) => (alternate ? inEvenWeeks(on(...weekdays)) : on(...weekdays)));
  const someDates = fc.subarray(datesFrom(TERM[0], 82), { maxLength: 5 });
  const property = fc.property(repeat, someDates, someDates, (repeated, dropped, added) => {
    const dates = [...new Set([...added, ...repeated.filter((date) => !dropped.includes(date))])];
    const runs = runsOf(dates, isSchoolDay);
    assert.deepEqual(
      runs.flatMap((run) => run.dates),
      dates.sort(),
    );
    for (const { dates: own, weekdays, alternate } of runs.filter((run) => run.dates.length > 1)) {
      const meant = (weekdays ? on(...weekdays) : TERM)
        .filter((date) => date >= own[0] && date <= own.at(-1))
        .filter((date) => !alternate || weekNumber(date, own[0]) % 2 === 0);
      assert.deepEqual(own, meant);
    }
  });
  fc.assert(property, { seed: 13, numRuns: 200 });
});
