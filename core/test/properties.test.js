import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import test from 'node:test';
import fc from 'fast-check';
import { toTime } from '../src/calendar/clock.js';
import { datesFrom } from '../src/calendar/dates.js';
import { readTypedField, timeText } from '../src/editor/fields.js';
import { formForLink } from '../src/editor/link.js';
import { readCarNumber } from '../src/rules/carNumber.js';
import { matchOutcomes } from '../src/rules/outcome.js';
import { allowedRange, checkEarlyTime } from '../src/rules/timeOfDay.js';
import { readTypedTime } from '../src/rules/typedTime.js';
import { wordingFor } from '../src/wording/index.js';
import { describeFormError } from '../src/wording/formErrors.js';
import { openSchool } from './support/school.js';

const check = (numRuns, ...property) => fc.assert(fc.property(...property), { seed: 2027, numRuns });

const timeBetween = (min, max) =>
  fc.integer({ min: min * 60, max: max * 60 - 1 }).map((m) => toTime(Math.floor(m / 60), m % 60));
const anyTime = timeBetween(0, 24);
const anyWording = fc.tuple(fc.constantFrom('en', 'es'), fc.boolean()).map((form) => wordingFor(...form));
const anyHours = fc.record({
  startTime: timeBetween(6, 10),
  dismissalTime: timeBetween(11, 22),
  latestEarlyTime: fc.option(timeBetween(10, 22)),
});
const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9:. apmh]{0,8}$/));

test('a formatted time reads back as itself, in both languages and clock forms, whatever the hours', () => {
  check(3000, anyTime, anyWording, fc.oneof(anyHours, fc.constant({})), (time, wording, hours) => {
    assert.equal(readTypedTime(timeText(wording, time, [{ hours }]), [hours]).value, time);
    if (wording.hour12) assert.equal(readTypedTime(wording.time(time), [hours]).value, time);
  });
});

test('the range that is shown is exactly the times that are accepted', () => {
  const anyDay = fc.record({
    school: fc.constant({}),
    hours: anyHours.map((hours) => ({ ...hours, date: 'today' })),
    clock: fc.record({ date: fc.constantFrom('today', 'before'), time: timeBetween(5, 14) }),
  });
  check(3000, anyTime, fc.array(anyDay, { minLength: 1, maxLength: 3 }), (time, days) => {
    const { from, to } = allowedRange(days, { early: true });
    assert.equal(
      time >= from && time <= to,
      days.every((day) => !checkEarlyTime(time, day)),
    );
  });
});

test('no text throws, and every problem has a sentence of its own', () => {
  check(
    3000,
    fc.constantFrom('earlyTime', 'arriveTime', 'carNumber', 'note'),
    anyText,
    anyHours,
    anyWording,
    (field, text, hours, wording) => {
      for (const error of readTypedField(field, text, [{ hours }], 'required').errors) {
        assert.notEqual(describeFormError(wording, error), wording.problem({ code: 'refused' }));
      }
    },
  );
});

test('an accepted car number is what was typed, but for case and its ends', () => {
  check(2000, fc.oneof(anyText, fc.stringMatching(/^ ?[0-9a-zA-Zßı-]{0,11} ?$/)), (text) => {
    const { value } = readCarNumber(text);
    if (!value) return;
    assert.match(value, /^[A-Z0-9]{1,10}$/);
    assert.equal(value, text.replace(/[^0-9a-zA-Z]/g, '').toUpperCase());
    assert.doesNotMatch(text, /[ßı-]/);
  });
});

test('no item, reply or link throws, and no stray reply confirms', () => {
  const { submit, context } = openSchool();
  const good = { childId: 'c1', date: '2027-03-10', kind: 'dismissal', optionId: 'o2' };
  const names = [
    'childId',
    'date',
    'kind',
    'optionId',
    'earlyTime',
    'carNumber',
    'note',
    'baseVersion',
    'optionVersion',
  ];
  check(1000, fc.dictionary(fc.constantFrom(...names), fc.jsonValue()), fc.jsonValue(), (fields, reply) => {
    assert.match(submit([{ ...good, ...fields }])[0].status, /^(confirmed|failed)$/);
    assert.equal(matchOutcomes([{ key: 'k', ...good }], { results: [reply] })[0].status, 'unknown');
  });
  const param = fc.oneof(anyText, fc.constantFrom('c1', 'c3', 'o1', 'o2', 'maple', 'late', '2027-03-10'));
  const params = fc.dictionary(
    fc.constantFrom('child', 'date', 'kind', 'school', 'option', 'earlyTime', 'preset'),
    fc.oneof(param, fc.array(param)),
  );
  check(1000, params, (query) => {
    assert.ok(formForLink(query, { ...context, presets: [], wording: wordingFor('en') }).form);
  });
});

test('the editor and the platform agree on every change', () => {
  const change = fc.record({
    now: fc
      .integer({ min: 0, max: 4 * 24 * 60 })
      .map((minutes) => new Date(Date.UTC(2027, 2, 8, 0, minutes)).toISOString()),
    target: fc.constantFrom(
      ...['o1', 'o2', 'o5', 'o6', 'o7', 'o8'].map((id) => ['c1', id]),
      ['c3', 'o1'],
      ['c3', 'o2'],
    ),
    date: fc.constantFrom(...datesFrom('2027-03-09', 8)),
    earlyTime: fc.oneof(fc.constant(''), timeBetween(7, 16)),
    carNumber: fc.constantFrom('', 'ab12', ' 007 ', 'AB!12', 'AB123456789'),
  });
  const seen = new Set();
  check(600, change, ({ now, target: [childId, optionId], date, earlyTime, carNumber }) => {
    const { family, choose, formFor, review, submit } = openSchool(now);
    const typed = { earlyTime: earlyTime && wordingFor('en').time(earlyTime), carNumber };
    const { changes, errors } = review(choose(formFor([childId], [date]), childId, optionId, typed));
    const option = family.options.find(
      ({ id, schoolId }) => id === optionId && schoolId === changes[0].school.id,
    );
    const raw = {
      ...(option.supportsEarlyTime && { earlyTime }),
      ...(option.supportsCarNumber && { carNumber }),
    };
    const [result] = submit([{ childId, date, kind: 'dismissal', optionId, ...raw }]);
    assert.equal(result.code, errors[0]?.problem.code);
    if (!errors.length)
      assert.equal(
        matchOutcomes([{ ...changes[0].item, key: result.key }], { results: [result] })[0].status,
        'confirmed',
      );
    seen.add(result.code);
  });
  assert.ok(seen.size >= 10, 'the changes reach most of the rules');
});

test("the device's zone never changes a result", () => {
  const script = new URL('./support/printVerdicts.js', import.meta.url).pathname;
  const [first, ...others] = [
    'UTC',
    'Asia/Tokyo',
    'Pacific/Honolulu',
    'Pacific/Kiritimati',
    'Australia/Lord_Howe',
  ].map((TZ) => execFileSync(process.execPath, [script], { env: { TZ }, encoding: 'utf8' }));
  assert.match(first, /Changes closed/);
  for (const other of others) assert.equal(other, first);
});
