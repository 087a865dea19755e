// Next year's file is stored as it is, and imported when this year's last day has passed.
import { earliest, instantAt } from '@school-pickup/core/calendar/clock';
import { addDays } from '@school-pickup/core/calendar/dates';
import { schoolToday } from '@school-pickup/core/calendar/schoolDays';
import { unique } from '@school-pickup/core/lists';
import { nextYearTable } from '../../db/nextYears.js';
import { rolledBack } from '../../db/rolledBack.js';
import { createRosterTable } from '../../db/roster.js';
import { applyLoad } from './applyLoad.js';
import { rosterMark, withLaterChanges } from './laterChanges.js';
import { matchChildren } from './matchChildren.js';

const isNextYear = (school, stored, now) =>
  stored?.lastDay >= schoolToday(school, now) && school.firstDay > stored.lastDay;

/** What a load says of some of its schools. */
function partOf(load, schoolIds, roster) {
  const inPart = (schoolId) => schoolIds.includes(schoolId);
  const schoolOf = new Map(load.children?.map(({ id, schoolId }) => [id, schoolId]));
  const childInPart = (id) => inPart(schoolOf.get(id) ?? roster.children.get(id)?.record.schoolId);
  const accounts = load.accounts?.flatMap((account) => {
    const childIds = account.childIds.filter(childInPart);
    const officeSchoolIds = account.officeSchoolIds?.filter(inPart) ?? [];
    const hadRights = account.childIds.length || account.officeSchoolIds?.length;
    return childIds.length || officeSchoolIds.length || !hadRights
      ? { ...account, childIds, officeSchoolIds }
      : [];
  });
  return {
    ...load,
    schoolIds,
    schools: load.schools.filter(({ id }) => inPart(id)),
    children: load.children?.filter(({ schoolId }) => inPart(schoolId)),
    accounts,
  };
}

/** Splits a load into the part for the `current` year and the part for the `next`; either may be missing. */
export function splitByYear(load, roster, now) {
  if (load.nextYear) return { next: load };
  const nextIds = load.schools
    .filter((school) => isNextYear(school, roster.schools.get(school.id), now))
    .map(({ id }) => id);
  const currentIds = load.schoolIds.filter((id) => !nextIds.includes(id));
  if (!nextIds.length) return { current: load };
  if (!currentIds.length) return { next: load };
  const next = partOf(load, nextIds, roster);
  // A child who changes school in the summer stays at this one until then.
  const keptChildIds = next.children?.map(({ id }) => id);
  return { current: { ...partOf(load, currentIds, roster), keptChildIds }, next };
}

/** The schools as next year's files give them. */
export const nextYearSchools = (db) =>
  nextYearTable(db)
    .all()
    .flatMap(({ load }) => load.schools);

/** A file starts once each school that it takes children from has finished, and by its own first day. */
function startOf({ load, waitsFor }, schools) {
  const firstDay = earliest(load.schools.map((school) => school.firstDay));
  const opensAt = Math.min(...load.schools.map((school) => instantAt(school, school.firstDay, '00:00')));
  const ends = schools
    .filter(({ id, lastDay }) => load.schoolIds.includes(id) || (waitsFor.includes(id) && lastDay < firstDay))
    .map((school) => (school.lastDay ? instantAt(school, addDays(school.lastDay, 1), '00:00') : opensAt));
  return ends.length ? Math.min(opensAt, Math.max(...ends)) : opensAt;
}

function saveWaiting(db, entries) {
  const schools = createRosterTable(db).schools();
  const files = entries
    .filter(({ load }) => !load.isRoster)
    .map((entry) => ({ ...entry, startsAt: startOf(entry, schools) }));
  const fileStart = (schoolId) => files.find(({ load }) => load.schoolIds.includes(schoolId))?.startsAt ?? 0;
  const rosters = entries
    .filter(({ load }) => load.isRoster)
    .map((entry) => ({ ...entry, startsAt: Math.max(...entry.load.schoolIds.map(fileStart)) }));
  nextYearTable(db).replaceAll([...files, ...rosters]);
  return [...files, ...rosters];
}

/** Works out again when next year starts, since an import may have moved this year's last day. */
export const reschedule = (db) => saveWaiting(db, nextYearTable(db).all());

/** Stores a load in place of what waited for its schools. Gives its `startsAt`, and the `earlier` entries. */
export function keepForNextYear(db, load) {
  const roster = createRosterTable(db).snapshot();
  const others = nextYearTable(db)
    .all()
    .flatMap((entry) => {
      const replaces = entry.load.isRoster ? load.children && !load.add : !load.isRoster;
      if (!replaces) return entry;
      const rest = entry.load.schoolIds.filter((id) => !load.schoolIds.includes(id));
      return rest.length ? { ...entry, load: partOf(entry.load, rest, roster) } : [];
    });
  const enrolled = [...matchChildren(load, roster).values()].filter((stored) => stored.enrolled);
  const waitsFor = unique([...load.schoolIds, ...enrolled.map(({ record }) => record.schoolId)]);
  const added = { load, waitsFor, mark: rosterMark(roster, waitsFor) };
  const entries = saveWaiting(db, [...others, added]);
  const place = entries.findIndex((entry) => entry.load === load);
  return { startsAt: entries[place].startsAt, earlier: entries.slice(0, place) };
}

/** Imports what waited for a year that has now ended. With nothing due it costs one look-up. */
export function startDueYears(db, now) {
  const table = nextYearTable(db);
  if (!table.anyDue(now)) return;
  db.transaction(() => {
    const entries = table.all();
    const roster = createRosterTable(db).snapshot();
    for (const entry of entries.filter(({ startsAt }) => startsAt <= now)) {
      applyLoad(db, withLaterChanges(entry, roster), entry.startsAt);
    }
    table.replaceAll(entries.filter(({ startsAt }) => startsAt > now));
  }).immediate();
}

/** Runs `read` on the year that `date` is in, even one that is still waiting. */
export function inYearOf(db, date, now, read) {
  startDueYears(db, now);
  const starts = nextYearTable(db)
    .all()
    .filter(({ load }) => load.schools.some(({ firstDay }) => firstDay <= date))
    .map(({ startsAt }) => startsAt);
  if (!starts.length) return read();
  return rolledBack(db, () => {
    startDueYears(db, Math.max(...starts));
    return read();
  });
}
