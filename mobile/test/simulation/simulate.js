import assert from 'node:assert/strict';
import { addDays, utcDate } from '@school-pickup/core/calendar/dates';
import { childDay } from '@school-pickup/core/day/childDay';
import { acceptDays, daysOf, noteVersions } from '@school-pickup/core/editor/days';
import { formForLink } from '@school-pickup/core/editor/link';
import { reviewForm } from '@school-pickup/core/editor/review';
import { dayId, findChild } from '@school-pickup/core/family';
import { sameValues } from '@school-pickup/core/rules/fields';
import { describeDay } from '@school-pickup/core/wording/describe';
import { wordingFor } from '@school-pickup/core/wording/index';
import fc from 'fast-check';
import { createNetwork } from './network';
import { openPhone } from './phone';
import { openSchool } from './school';

const wording = wordingFor('en');
const CHILD_IDS = ['c1', 'c2'];
const WISHES = [
  ...['o1', 'o3', 'o4', 'o8'].map((option) => ({ option })),
  { option: 'o2', earlyTime: '13:30', carNumber: 'AB12' },
  { option: 'o2', note: 'Uncle' },
  { kind: 'restore' },
  { kind: 'restore' },
  { kind: 'late', arriveTime: '9:30', reason: 'Dentist' },
  { kind: 'late', arriveTime: '10:30', reason: 'Dentist' },
  { kind: 'leaveReturn', leaveTime: '10:00', returnTime: '11:30' },
  { kind: 'leaveReturn', leaveTime: '11:00', returnTime: '13:00' },
];

// Each parent is "you" on their own phone, so authors are left out of the comparison.
const inWords = (day) =>
  JSON.stringify(describeDay(wording, day), (name, value) => (name === 'author' ? null : value));

const recordsOf = ({ plan, requests }) => requests ?? [plan];
const allAmong = (records, others) =>
  records.every((record) => others.some((other) => sameValues(record, other)));

/**
 * Two parents, the school, the clock and the network take `steps` random turns. Throws when a promise is broken,
 * and otherwise gives how often each thing that matters happened.
 */
export async function simulate({ seed, steps, plantFault }) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: steps * 6 }).values();
  const pick = (values) => values[numbers.next().value % values.length];
  const counts = { written: 0, conflicts: 0, refused: 0, lookedUp: 0, compared: 0, alerts: 0 };
  let now = Date.parse('2027-03-08T13:00Z');
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  const dates = () => [0, 1].map((days) => addDays(utcDate(now), days));

  // By key: the day as its author saw it, and what the platform wrote. By day: how many writes it has had.
  const [seenByKey, writtenByKey, statusByKey, writesByDay] = [new Map(), new Map(), new Map(), new Map()];
  const sight = (day) => ({ day, writes: writesByDay.get(dayId(day)) ?? 0 });

  function onItem(key, entry) {
    const seen = seenByKey.get(key);
    const replaced = recordsOf(entry.before).filter((record) => !allAmong([record], recordsOf(entry.after)));
    const unseen =
      seen.writes < sight(entry).writes || !allAmong(replaced, [seen.day.plan, ...seen.day.requests]);
    assert.ok(!(replaced.length && unseen), 'A write replaced one that its author had not seen');
    assert.ok(!writtenByKey.has(key), 'An item was written twice');
    writtenByKey.set(key, entry);
    writesByDay.set(dayId(entry), sight(entry).writes + 1);
    counts.written++;
  }

  function checkDraft({ item, status, code }) {
    const entry = writtenByKey.get(item.key);
    if (status === 'failed') assert.ok(!entry, 'A saved item was called failed');
    if (status === 'confirmed') {
      const shown = item.kind === 'restore' ? seenByKey.get(item.key).day.usual : item;
      assert.ok(
        entry && allAmong([shown], recordsOf(entry.after)),
        'A confirmed item was not saved as shown',
      );
    }
    if (status === 'confirmed' && statusByKey.get(item.key) === 'unknown') counts.lookedUp++;
    if (code === 'plan_changed' && statusByKey.get(item.key) !== status) counts.refused++;
    statusByKey.set(item.key, status);
  }

  const school = openSchool({ onItem, plantFault });
  const network = createNetwork(school);
  const phones = ['parent', 'coparent']
    .map((name) => `${name}@example.org`)
    .map((id) => openPhone(id, network.sendAs(id)));

  function beginEditing(phone) {
    const link = {
      child: pick([...CHILD_IDS, CHILD_IDS]),
      date: pick([...dates(), dates()]),
      ...pick(WISHES),
    };
    const source = { ...phone.source(), wording, presets: [] };
    phone.form = noteVersions(formForLink(link, source).form, source);
    phone.sights = new Map(daysOf(phone.form, source).map((day) => [dayId(day), sight(day)]));
  }

  function confirm(phone) {
    if (!phone.form) return beginEditing(phone);
    const { changes, errors, conflicts } = reviewForm(phone.form, phone.source());
    if (conflicts.length && !errors.length) {
      counts.conflicts++;
      phone.form = acceptDays(phone.form, conflicts);
      return conflicts.forEach((day) => phone.sights.set(dayId(day), sight(day)));
    }
    if (!errors.length) phone.submit(changes.map(({ item }) => item));
    for (const { item } of phone.state().drafts) {
      if (!seenByKey.has(item.key)) seenByKey.set(item.key, phone.sights.get(dayId(item)));
    }
    // Now and then the same form is sent again, as after a timeout.
    if (errors.length || pick([true, true, false])) phone.form = null;
  }

  function editRoutine(phone) {
    const routine = {
      childId: pick(CHILD_IDS),
      weekday: pick([1, 2, 3, 4, 5]),
      optionId: pick(['o1', 'o3', 'o4']),
    };
    // A lost reply is the screen's to report.
    phone.saveRoutines([routine]).catch(() => {});
  }

  function editSchool() {
    const date = pick(dates());
    const special = pick([
      { dismissalTime: '12:00' },
      { cancelledOptions: ['o3'] },
      { closed: true },
      {},
      {},
    ]);
    const label = pick(['Bus 21', 'Bus 21', 'Bus 22']);
    school.publish((maple) => {
      maple.specialDays = [{ date, ...special }];
      maple.options[2].label = label;
    });
  }

  function passTime() {
    now += pick([1, 30, 240]) * 60_000;
    for (const phone of phones) phone.setMinute(now);
  }

  async function compareWithOffice(phone) {
    await network.reliably(phone.refresh);
    const source = phone.source();
    for (const date of dates()) {
      for (const childId of CHILD_IDS) {
        const day = childDay(source, findChild(source.family, childId), date);
        assert.equal(
          inWords(day),
          inWords(school.officeDay(childId, date)),
          "A parent's day differs from the office's",
        );
        counts.alerts += day.alerts.length;
      }
    }
    counts.compared++;
  }

  const onNetwork = (name) => () => network.messages().length && network[name](pick(network.messages()));
  const times = (count, turn) => Array(count).fill(turn);
  const turns = [
    ...times(30, onNetwork('advance')),
    ...times(12, confirm),
    ...['timeOut', 'timeOut', 'lose', 'repeat'].map(onNetwork),
    ...times(2, (phone) => void phone.refresh()),
    ...times(2, compareWithOffice),
    ...[editRoutine, editSchool, passTime],
  ];

  passTime();
  for (const phone of phones) await compareWithOffice(phone);
  for (let step = 0; step < steps; step++) {
    await pick(turns)(pick(phones));
    await network.settle();
    for (const phone of phones) phone.state().drafts.forEach(checkDraft);
  }
  return counts;
}
