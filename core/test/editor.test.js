import assert from 'node:assert/strict';
import test from 'node:test';
import { shownDate } from '../src/calendar/schoolDays.js';
import {
  droppedDays,
  includeAll,
  leaveOut,
  setNoteMode,
  setText,
  toggleDate,
  toggleSplit,
} from '../src/editor/form.js';
import { formForLink } from '../src/editor/link.js';
import { searchOptions } from '../src/editor/optionList.js';
import { matchOutcomes } from '../src/rules/outcome.js';
import { describeItem, describePlan, inOneLine } from '../src/wording/describe.js';
import { wordingFor } from '../src/wording/index.js';
import { describeFormError } from '../src/wording/formErrors.js';
import { fixture, openSchool } from './support/school.js';

const wording = wordingFor('en');
const [TUESDAY, WEDNESDAY, THURSDAY] = ['2027-03-09', '2027-03-10', '2027-03-11'];
const { family, context, choose, formFor, review } = openSchool();
const filling = { ...context, wording, presets: [] };

const sentences = (form) => review(form).errors.map((error) => describeFormError(wording, error));
const brief = (form) =>
  review(form).changes.map(({ item }) =>
    [item.childId, item.date.slice(8), item.optionId, item.earlyTime, item.carNumber, item.note]
      .filter(Boolean)
      .join(' '),
  );

function mapleWith(changes, now) {
  const file = fixture('example-school');
  Object.assign(file.schools[0], changes);
  return openSchool(now, file);
}

test('a date that does not fit is named, and dropping it keeps it for a child whom it suits', () => {
  let form = choose(formFor(['c1', 'c3'], [TUESDAY, WEDNESDAY]), 'c1', 'o2', { earlyTime: '2:30' });
  form = choose(form, 'c3', 'o1', { earlyTime: '2:30' });
  assert.deepEqual(sentences(form), [
    'Ana, Wednesday, March 10: The time must be before dismissal at 2:00 PM.',
  ]);
  form = leaveOut(form, review(form).errors[0].days);
  assert.deepEqual(brief(form), ['c1 09 o2 14:30', 'c3 09 o1 14:30', 'c3 10 o1 14:30']);
});

test('siblings share a choice until it is split, and another school never does', () => {
  let form = choose(formFor(['c1', 'c2', 'c3'], [TUESDAY]), 'c1', 'o2', { carNumber: 'ab12' });
  assert.deepEqual(brief(form), ['c1 09 o2 AB12', 'c2 09 o2 AB12', 'c3 09']);
  form = choose(toggleSplit(form, family, 'maple'), 'c2', 'o3');
  assert.deepEqual(brief(form), ['c1 09 o2 AB12', 'c2 09 o3', 'c3 09']);
  assert.deepEqual(sentences(form), ['Choose a dismissal option.']);
});

test('an option says what it requires and when it is offered', () => {
  const tuesday = formFor(['c1'], [TUESDAY]);
  assert.deepEqual(sentences(choose(tuesday, 'c1', 'o5')), ['This option needs an early time.']);
  assert.deepEqual(sentences(choose(tuesday, 'c1', 'o6')), ['This option needs a car number.']);
  assert.deepEqual(sentences(choose(formFor(['c1'], [WEDNESDAY]), 'c1', 'o7')), [
    'Offered only on Tuesday.',
    'This option needs a note.',
  ]);
});

test('a note is kept across modes and never cut', () => {
  const shared = setText(
    choose(formFor(['c1', 'c2'], [TUESDAY]), 'c1', 'o3'),
    'note@all',
    ' Gran\r\ncollects ',
  );
  const perChild = setText(setNoteMode(shared, 'child'), 'note@child:c2', 'Dad');
  assert.deepEqual(brief(perChild), ['c1 09 o3 Gran\ncollects', 'c2 09 o3 Dad']);
  assert.deepEqual(sentences(setText(shared, 'note@all', '🚌'.repeat(500))), []);
  assert.deepEqual(sentences(setText(shared, 'note@all', 'x'.repeat(501))), [
    'The limit is 500 characters. This has 501.',
  ]);
});

test('with no hours only the form of a time is checked, and an unreadable zone is closed', () => {
  const verdict = (school, earlyTime) => {
    const form = school.choose(formFor(['c1'], ['2027-03-12']), 'c1', 'o2', { earlyTime });
    return school.review(form).errors[0]?.problem.code;
  };
  const noHours = mapleWith({ startTime: undefined, dismissalTime: undefined });
  assert.equal(verdict(noHours, '6 PM'), undefined);
  assert.equal(verdict(noHours, '2:30'), 'time_ambiguous');
  for (const timezone of ['Mars/Olympus', 'local', undefined])
    assert.equal(verdict(mapleWith({ timezone }), ''), 'zone_unreadable');
});

test('the cutoff is never later than dismissal', () => {
  const { submit } = mapleWith(
    { specialDays: [{ date: TUESDAY, dismissalTime: '12:00' }] },
    '2027-03-09T17:00:00Z',
  );
  assert.equal(
    submit([{ childId: 'c1', date: TUESDAY, kind: 'dismissal', optionId: 'o3' }])[0].details.limit,
    '12:00',
  );
});

test('Today moves on after rollover, never before the last dismissal, and skips closed days', () => {
  const shown = (now, rollover) => shownDate(family, Date.parse(now), rollover);
  assert.equal(shown('2027-03-09T22:59:00Z'), TUESDAY);
  assert.equal(shown('2027-03-09T23:00:00Z'), WEDNESDAY);
  assert.equal(shown('2027-03-09T21:29:00Z', '12:00'), TUESDAY);
  assert.equal(shown('2027-03-09T21:30:00Z', '12:00'), WEDNESDAY);
  assert.equal(shown('2027-03-13T15:00:00Z'), '2027-03-15');
  assert.equal(shown('2027-07-01T15:00:00Z'), '2027-07-01');
});

test('a link never guesses which school its option is from', () => {
  const link = (params) => formForLink({ date: TUESDAY, option: 'o1', ...params }, filling);
  assert.deepEqual(brief(link({ child: 'c3' }).form), ['c3 09 o1']);
  assert.deepEqual(brief(link({ child: ['c1', 'c3'] }).form), ['c1 09', 'c3 09']);
  assert.deepEqual(brief(link({ child: ['c1', 'c3'], school: 'maple' }).form), ['c1 09 o1', 'c3 09']);
  assert.deepEqual(link({ child: 'c4', date: '2027-02-30', kind: 'x', extra: '1' }).problems, [
    'link_child',
    'link_date',
    'link_kind',
  ]);
});

test("a search puts the closest option first, and otherwise keeps the school's order", () => {
  const labels = [
    'Bus 12',
    'Bus 21',
    'Bus 2 (late)',
    'Bus 02, north',
    'Bus 2',
    'Carpool',
    'Car line',
    'Walker, north gate',
  ];
  const options = [{ label: 'Club', hint: 'Home on bus 2' }, ...labels.map((label) => ({ label }))];
  const found = (query) => searchOptions(options, query).map(({ label }) => label);
  assert.deepEqual(found('bus 2'), ['Bus 2', 'Bus 2 (late)', 'Bus 02, north', 'Bus 21', 'Bus 12', 'Club']);
  assert.deepEqual(found(' BUS#21'), ['Bus 21']);
  assert.deepEqual(found('car'), ['Car line', 'Carpool']);
  assert.deepEqual(found('gáte north'), ['Walker, north gate']);
  assert.deepEqual(found(' '), ['Club', ...labels]);
});

test("sharing a choice again puts a sibling's own entries aside, and splitting brings them back", () => {
  const toggle = (form) => toggleSplit(form, family, 'maple');
  let form = choose(toggle(formFor(['c1', 'c2'], [TUESDAY])), 'c1', 'o3');
  form = toggle(choose(form, 'c2', 'o2', { carNumber: '7' }));
  assert.deepEqual(brief(form), ['c1 09 o3', 'c2 09 o3']);
  assert.deepEqual(brief(toggle(form)), ['c1 09 o3', 'c2 09 o2 7']);
  assert.deepEqual(brief(toggle(choose(form, 'c1', 'o4'))), ['c1 09 o4', 'c2 09 o2 7']);
});

test('each date can have a note of its own', () => {
  const form = setNoteMode(choose(formFor(['c1'], [TUESDAY, WEDNESDAY]), 'c1', 'o3'), 'day');
  assert.deepEqual(brief(setText(form, `note@date:${WEDNESDAY}`, 'Dad')), ['c1 09 o3', 'c1 10 o3 Dad']);
});

test('a date that was dropped for everyone is remembered, and can be included again', () => {
  const form = leaveOut(formFor(['c1'], [TUESDAY, THURSDAY]), [{ childId: 'c1', date: THURSDAY }]);
  assert.deepEqual([form.dates, droppedDays(form)], [[TUESDAY], [{ childId: 'c1', date: THURSDAY }]]);
  for (const again of [includeAll(form), toggleDate(form, THURSDAY)])
    assert.deepEqual([brief(again), droppedDays(again)], [['c1 09', 'c1 11'], []]);
});

test('what is unknown or cleared is said', () => {
  const hours = { open: true, dismissalTime: '15:00' };
  const title = (plan) => describePlan(wording, { plan, hours }).title;
  assert.deepEqual([undefined, { optionId: null }, { optionId: 'gone' }].map(title), [
    'Plan not loaded yet',
    'No plan on file',
    'Unknown option. Contact the school.',
  ]);
  const change = {
    item: { kind: 'dismissal', optionId: 'o1' },
    option: family.options[0],
    hours,
    before: { earlyTime: '14:30', carNumber: '7' },
  };
  assert.equal(
    inOneLine(describeItem(wording, change)),
    'Bus 12 · Normal dismissal, 3:00 PM · Early time removed · Car number removed',
  );
});

test('a result is believed only when its saved record matches the item', () => {
  const about = { childId: 'c1', date: TUESDAY };
  const item = { key: 'a', ...about, kind: 'dismissal', optionId: 'o2', carNumber: '007' };
  const status = (plan) =>
    matchOutcomes([item], { results: [{ key: 'a', ...about, status: 'confirmed', plan }] })[0].status;
  const saved = { ...about, optionId: 'o2', carNumber: '007', earlyTime: null };
  assert.equal(status(saved), 'confirmed');
  for (const other of [{ optionId: 'o1' }, { carNumber: '7' }, { earlyTime: '14:00' }])
    assert.equal(status({ ...saved, ...other }), 'failed');
  for (const plan of [undefined, { ...saved, childId: 'c2' }]) assert.equal(status(plan), 'unknown');
});
