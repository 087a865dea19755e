// Finding dates: today at a school, the next school day, and the day that Today shows.
import { schoolOf } from '../family.js';
import { earliest, latest, schoolClock } from './clock.js';
import { addDays, daysBetween, utcDate, weekdayOf } from './dates.js';
import { hoursOn } from './hours.js';

export const DEFAULT_ROLLOVER = '17:00';
const LONGEST_BREAK_DAYS = 366;

/** The first school day on or after `date`, or null once the year is over. */
export function schoolDayFrom(school, date, child) {
  const first = latest([date, school.firstDay]);
  const last = earliest([addDays(first, LONGEST_BREAK_DAYS), school.lastDay]);
  for (let candidate = first; candidate <= last; candidate = addDays(candidate, 1)) {
    if (hoursOn(school, candidate, child).open) return candidate;
  }
  return null;
}

/** A child's first school day on or after `from` that takes the routine of `weekday`, or null. */
export function weekdayFrom({ child, school }, weekday, from) {
  let date = schoolDayFrom(school, from, child);
  while (date && hoursOn(school, date, child).weekday !== weekday) {
    date =
      daysBetween(from, date) < LONGEST_BREAK_DAYS ? schoolDayFrom(school, addDays(date, 1), child) : null;
  }
  return date;
}

/** The date `count` school days earlier. Before the year starts, every weekday counts. */
export function schoolDaysBefore(school, date, count) {
  let candidate = date;
  for (let left = count; left > 0;) {
    candidate = addDays(candidate, -1);
    const beforeYear = candidate < (school.firstDay ?? addDays(date, -LONGEST_BREAK_DAYS));
    if (beforeYear ? weekdayOf(candidate) <= 5 : hoursOn(school, candidate).open) left--;
  }
  return candidate;
}

export const schoolToday = (school, now) => schoolClock(school, now)?.date ?? utcDate(now);

/** A school year goes by the calendar year in which it starts, unless an import gave it a `year`. */
export const schoolYearOf = ({ firstDay, year = firstDay?.slice(0, 4) ?? null }) => year;

/** A child is still at school until dismissal, so the day never turns over before it. */
export const rolloverAt = (hours, rolloverTime) => latest([rolloverTime, hours.dismissalTime]);

/** The school day that a child's family is looking at: today until the rollover, and then the next. */
export function dateInView({ school, child }, now, rolloverTime = DEFAULT_ROLLOVER) {
  const today = schoolToday(school, now);
  const rolledOver =
    schoolClock(school, now)?.time >= rolloverAt(hoursOn(school, today, child), rolloverTime);
  return schoolDayFrom(school, rolledOver ? addDays(today, 1) : today, child);
}

export const familyToday = (schools, now) =>
  earliest(schools.map((school) => schoolToday(school, now))) ?? utcDate(now);

/** The date that Today shows: it moves on only when every child's day has. */
export const shownDate = (family, now, rolloverTime) =>
  earliest(
    family.children.map((child) => dateInView({ child, school: schoolOf(family, child) }, now, rolloverTime)),
  ) ?? familyToday(family.schools, now);
