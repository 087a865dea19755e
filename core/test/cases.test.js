// The cases in fixtures/ are model-labelled.
import assert from 'node:assert/strict';
import test from 'node:test';
import { addDays } from '../src/calendar/dates.js';
import { readCarNumber } from '../src/rules/carNumber.js';
import { readTypedTime } from '../src/rules/typedTime.js';
import { wordingFor } from '../src/wording/index.js';
import { describeFormError } from '../src/wording/formErrors.js';
import { CHILD_AT, fixture, openSchool } from './support/school.js';

const CAR_OPTION_AT = { maple: 'o2', lakeside: 'o1' };
const TIME_CAUSES = {
  'before school starts': ['time_before_start', /before school starts at \d/],
  'not before dismissal': ['time_not_before_dismissal', /before dismissal at \d/],
  'after the latest early time': [
    'time_after_latest',
    /(after the latest early time,|The latest pickup is) \d/,
  ],
  'already past': ['time_past', /already past/],
  unreadable: ['time_unreadable', /can't be read/],
};

for (const { school, date, typed, value, error, now } of fixture('early-time').cases) {
  test(`early time ${JSON.stringify(typed)} at ${school} on ${date}: ${value ?? error}`, () => {
    const { choose, formFor, review, submit } = openSchool(now ?? `${addDays(date, -1)}T15:00:00Z`);
    const childId = CHILD_AT[school];
    const { changes, errors } = review(
      choose(formFor([childId], [date]), childId, CAR_OPTION_AT[school], { earlyTime: typed }),
    );
    if (value) {
      assert.deepEqual(errors, []);
      assert.equal(submit([changes[0].item])[0].plan.earlyTime, value);
      return;
    }
    const [code, words] = TIME_CAUSES[error];
    assert.deepEqual(
      errors.map(({ problem }) => problem.code),
      [code],
    );
    assert.match(describeFormError(wordingFor('en'), errors[0]), words);
    assert.doesNotMatch(describeFormError(wordingFor('es'), errors[0]), /rechazó|\.\./);
  });
}

for (const { typed, value, error } of fixture('car-number').cases) {
  test(`car number ${JSON.stringify(typed)}: ${value ?? error}`, () => {
    const reading = readCarNumber(typed);
    assert.equal(reading.value, value);
    if (error) {
      const cause = error.replace(/^the character (.)$/, '“$1”');
      assert.ok(wordingFor('en').problem(reading.problem).includes(cause));
    }
  });
}

for (const { school, date, now, optionId = 'o2', open, why } of fixture('deadline').cases) {
  test(`deadline at ${school}: ${why}`, () => {
    const { choose, formFor, review, submit } = openSchool(now);
    const childId = CHILD_AT[school];
    assert.equal(review(choose(formFor([childId], [date]), childId, optionId)).errors.length === 0, open);
    assert.equal(
      submit([{ childId, date, kind: 'dismissal', optionId }])[0].status,
      open ? 'confirmed' : 'failed',
    );
  });
}

const DAY = { startTime: '08:00', dismissalTime: '15:00' };

test('other real spellings of a time', () => {
  const spellings = {
    '14:30': [
      '2,30',
      '2 30',
      '2;30',
      '0230',
      '2h30',
      '14.30 h',
      '14:30 hrs',
      '14:30:00',
      '2:30P.M.',
      '230p',
      '2 : 30',
      '２：３０',
      'at 2:30',
      'a las 2 y media',
      '2:30 de la tarde',
      '14:30 pm',
      '\u200e2:30\r\n',
    ],
    '14:00': ['2pm', '2 PM', "2 o'clock", '14', '14h', '2 en punto'],
    '12:00': ['NOON', '12 noon', 'Mediodia', 'al mediodía', '12', '12pm'],
    '09:15': ['9:15a', '0915', '9.15 a. m.', '9 y cuarto de la mañana'],
    '00:15': ['0:15', '12:15 am'],
  };
  for (const [value, texts] of Object.entries(spellings)) {
    for (const text of texts) assert.equal(readTypedTime(text, [DAY]).value, value, text);
  }
  for (const text of [
    '2-30',
    '2.5',
    '2:300',
    '2:30:15',
    '0:30 pm',
    '12345',
    '-2',
    '2 or 3',
    '2:30 EST',
    ':30',
    '2'.repeat(5000),
  ]) {
    assert.deepEqual(readTypedTime(text, [DAY]), { problem: { code: 'time_unreadable' } }, text);
  }
});

test('a time with no AM or PM says when both or neither are in the school day', () => {
  const both = { code: 'time_ambiguous', times: ['07:30', '19:30'] };
  assert.deepEqual(readTypedTime('7:30', [{ startTime: '07:00', dismissalTime: '20:00' }]).problem, both);
  assert.deepEqual(readTypedTime('07:30', [{}]).problem, both);
  assert.deepEqual(readTypedTime('7:30', [DAY]).neither, both.times);
  assert.equal(readTypedTime('19:30', [{}]).value, '19:30');
});

test('a repair is offered only where it cannot be another number', () => {
  const repairs = { 'AB-12': 'AB12', 'ab 12': 'AB12', '#214': '214', 'AB!12': 'AB12', 'A\u200bB': 'AB' };
  for (const [typed, repair] of Object.entries(repairs)) assert.equal(readCarNumber(typed).repair, repair);
  for (const typed of ['12,14', '12/14', 'Ñ12', 'AB123456789', '#'])
    assert.equal(readCarNumber(typed).repair, undefined);
});
