import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { addDays } from '../src/calendar/dates.js';
import { pickKind, settleForm } from '../src/editor/amend.js';
import { daysOf } from '../src/editor/days.js';
import { emptyForm, toggleChild, toggleDate } from '../src/editor/form.js';
import { changeRepeat, repeatEnds, skipsOf, startRepeat, stopRepeat } from '../src/editor/repeat.js';
import { dayId } from '../src/family.js';
import { fixture, openSchool } from './support/school.js';

const repeated = (childIds, pattern, source) =>
  changeRepeat(startRepeat(emptyForm({ childIds, dates: [pattern.from] })), pattern, source);

// From October to April, so across both clock changes in each of these zones.
const anyDate = fc.nat(210).map((offset) => addDays('2026-10-01', offset));
const anyZone = fc.constantFrom('America/New_York', 'America/Santiago', 'Europe/London', 'Pacific/Auckland');
const anyBreak = fc
  .tuple(anyDate, fc.nat(12))
  .map(([date, more]) => ({ date, endDate: addDays(date, more), closed: true }));
const anyPattern = fc
  .record({
    from: anyDate,
    length: fc.nat(150),
    weekdays: fc.subarray([1, 2, 3, 4, 5]),
    alternate: fc.boolean(),
  })
  .map(({ length, ...pattern }) => ({ ...pattern, until: addDays(pattern.from, length) }));

/** The pattern's weekdays, found another way: by walking the school's own calendar with Luxon. */
function walk({ from, until, weekdays, alternate }, zone) {
  const moments = [];
  for (
    let at = DateTime.fromISO(`${from}T12:00`, { zone });
    at.toISODate() <= until;
    at = at.plus({ days: 1 })
  ) {
    if (weekdays.length ? weekdays.includes(at.weekday) : at.weekday <= 5) moments.push(at);
  }
  const weeks = [...new Set(moments.map(({ weekNumber }) => weekNumber))];
  return moments
    .filter((at) => !alternate || weeks.indexOf(at.weekNumber) % 2 === 0)
    .map((at) => at.toISODate());
}

test('every date of a pattern is either ticked or skipped for a true reason, across holidays and clock changes', () => {
  const { context } = openSchool();
  const property = fc.property(
    anyPattern,
    fc.array(anyBreak, { maxLength: 4 }),
    anyZone,
    anyDate,
    fc.nat(23),
    (pattern, breaks, timezone, joins, hour) => {
      const [ana, theo] = context.family.children;
      const school = { ...context.family.schools[0], timezone, specialDays: breaks, weekdayHours: {} };
      const family = { ...context.family, schools: [school], children: [ana, { ...theo, firstDay: joins }] };
      const now = DateTime.fromISO(pattern.from, { zone: timezone }).set({ hour }).toMillis();
      const source = { ...context, family, now };

      function expected(childId, date) {
        if (date > school.lastDay) return 'outsideYear';
        if (childId === theo.id && date < joins) return 'notEnrolled';
        if (breaks.some((run) => date >= run.date && date <= run.endDate)) return 'closed';
        return date === pattern.from && hour >= 14 ? 'tooLate' : 'ticked';
      }
      const form = repeated(['c1', 'c2'], pattern, source);
      const found = [...daysOf(form, source), ...form.repeat.skipped].map(
        (day) => `${dayId(day)} ${day.reason ?? 'ticked'}`,
      );
      assert.deepEqual(
        found.sort(),
        walk(pattern, timezone).flatMap((date) =>
          ['c1', 'c2'].map((id) => `${date}/${id} ${expected(id, date)}`),
        ),
      );
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 150 });
});

test('a pattern gives the same dates whichever patterns were tried before it', () => {
  const { context } = openSchool('2026-10-01T14:00:00Z');
  const property = fc.property(fc.array(anyPattern, { minLength: 2, maxLength: 4 }), ([first, ...others]) => {
    const form = others.reduce(
      (next, pattern) => changeRepeat(next, pattern, context),
      repeated(['c1', 'c3'], first, context),
    );
    assert.deepEqual(form.dates, repeated(['c1', 'c3'], others.at(-1), context).dates);
    assert.deepEqual(stopRepeat(form).dates, [first.from]);
  });
  fc.assert(property, { seed: 2027, numRuns: 100 });
});

const FRIDAYS = { from: '2027-03-09', until: '2027-04-02', weekdays: [5] };

test("a repeat follows the chosen children's schools, and keeps the dates ticked or unticked by hand", () => {
  const { context, family } = openSchool();
  let form = repeated(['c1'], FRIDAYS, context);
  assert.deepEqual(form.dates, ['2027-03-12', '2027-03-19', '2027-04-02']);
  form = toggleDate(toggleDate(form, '2027-03-19'), '2027-03-18');
  form = settleForm(toggleChild(form, 'c3'), form, context);
  assert.deepEqual(form.dates, ['2027-03-12', '2027-03-18', '2027-03-26', '2027-04-02']);
  assert.equal(daysOf(form, context).length, 7);
  assert.deepEqual(skipsOf(form, family), [
    { dates: ['2027-03-26'], children: [family.children[0]], reason: 'closed', label: 'Spring holiday' },
  ]);
});

test('a make-up Saturday is a school day, and today is skipped only for the kinds that have closed', () => {
  const file = fixture('example-school');
  Object.assign(file.schools[0], { cutoffTime: '08:00', lateCutoffTime: '11:00' });
  file.schools[0].specialDays = [{ date: '2027-03-13', dismissalTime: '12:00', follows: 5 }];
  const { context } = openSchool('2027-03-12T14:00:00Z', file);
  const form = repeated(['c1'], { from: '2027-03-12', until: '2027-03-15' }, context);
  assert.deepEqual(form.dates, ['2027-03-13', '2027-03-15']);
  assert.deepEqual(settleForm(pickKind(form, 'late'), form, context).dates, ['2027-03-12', ...form.dates]);
});

test('a repeat with no end cannot be sent, and takes its weekdays from the ticks before it', () => {
  const { family, review, choose } = openSchool();
  const form = startRepeat(
    choose(emptyForm({ childIds: ['c1'], dates: ['2027-03-09', '2027-03-11'] }), 'c1', 'o3'),
  );
  assert.deepEqual(form.repeat.weekdays, [2, 4]);
  assert.deepEqual(
    review(form).errors.map(({ problem }) => problem.code),
    ['repeat_unfinished'],
  );
  assert.deepEqual(repeatEnds(form, family, '2027-03-09').slice(-2), [
    { weeks: 10, until: '2027-05-17' },
    { until: '2027-06-17' },
  ]);
});
