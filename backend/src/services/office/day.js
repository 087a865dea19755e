import { schoolClock } from '@school-pickup/core/calendar/clock';
import { addDays, weekdayOf } from '@school-pickup/core/calendar/dates';
import { hoursOn } from '@school-pickup/core/calendar/hours';
import { schoolDayFrom, schoolToday } from '@school-pickup/core/calendar/schoolDays';
import { dayList } from '@school-pickup/core/office/dayList';
import { wordingFor } from '@school-pickup/core/wording/index';
import { createRosterTable } from '../../db/roster.js';
import { digest } from '../../utils/digest.js';
import { namedGrades } from '../../utils/grades.js';
import { dismissalList } from '../dismissalList.service.js';
import { listSpreadsheet } from '../listCsv.service.js';
import { clearOfficeDay, officeDays, setOfficeDay } from '../officeEntries.service.js';
import { requireSchool } from './reach.js';

/** A date's hours for the whole school, and for each grade that can have its own. */
export const hoursOfEachGrade = (school, date) =>
  [undefined, ...namedGrades(school)].map((grade) => hoursOn(school, date, { grade }));

/** Gives only `{revision, serverTime}` while the caller's revision still stands for these `facts`. */
export function unlessKnown({ now }, known, facts, read) {
  const unchanged = { revision: digest(JSON.stringify(facts)), serverTime: new Date(now).toISOString() };
  return known === unchanged.revision ? unchanged : { ...unchanged, ...read() };
}

/** The next date in one direction, past any weekend. A closed weekday counts, so that it can be opened again. */
function nextDate(school, date, step) {
  const next = addDays(date, step);
  return weekdayOf(next) <= 5 || hoursOn(school, next).open ? next : nextDate(school, next, step);
}

export function officeDay(context, input) {
  const { db, table, now } = context;
  const school = requireSchool(context, input.school);
  const today = schoolToday(school, now);
  const date = input.date ?? schoolDayFrom(school, today) ?? today;
  const wording = wordingFor(input.language, input.hour12 !== 'false');
  // The clock alters a list too: at a child's dismissal, their screening moves on to the next day.
  const dismissed = hoursOfEachGrade(school, today).map(
    ({ dismissalTime }) => schoolClock(school, now)?.time >= dismissalTime,
  );
  const facts = [
    [school.id, date, wording.language, wording.hour12],
    [today, dismissed, table.revision(school.id), table.printTimes(school.id, date)],
  ];
  return unlessKnown(context, input.revision, facts, () => ({
    ...{ date, today, timezone: school.timezone },
    earlier: nextDate(school, date, -1),
    later: nextDate(school, date, 1),
    ...dayList(context, { school, children: createRosterTable(db).childrenAt(school.id), date, wording }),
    printed: table.printed(school.id, date),
    officeDays: officeDays(db, school.id).filter((day) => day.date >= today),
  }));
}

export function officeCsv(context, { school, date }) {
  const schoolId = requireSchool(context, school).id;
  return { csv: listSpreadsheet(dismissalList(context.db, date, { schoolId, now: context.now })) };
}

export function officeNotePrinted(context, { date, printedAt, sheets, ...input }) {
  const school = requireSchool(context, input.school);
  context.table.dropPrintedBefore(school.id, schoolToday(school, context.now));
  for (const sheet of sheets) context.table.putPrinted(school.id, date, { ...sheet, printedAt });
  return {};
}

/** With nothing but a date, gives that date back to the school's file. */
export function officeSetHours(context, { school, date, dryRun, ...entered }) {
  const { id } = requireSchool(context, school);
  const options = { now: () => context.now, dryRun };
  return Object.values(entered).flat().some(Boolean)
    ? setOfficeDay(context.db, id, { date, ...entered }, options)
    : clearOfficeDay(context.db, id, date, options);
}
