import { perKey, perObject } from '../memo.js';
import { earliest, latest, schoolClock } from './clock.js';
import { addDays, utcDate, weekdayOf } from './dates.js';

export const DEFAULT_ROLLOVER = '17:00';
const LONGEST_BREAK_DAYS = 366;

/** The hours of an ordinary day of the week, or of a special day when one is given. */
export function weekdayHours(school, weekday, special) {
  const pick = (name) => special?.[name] ?? school.weekdayHours?.[weekday]?.[name] ?? school[name] ?? null;
  const dismissalTime = pick('dismissalTime');
  return {
    startTime: pick('startTime'),
    dismissalTime,
    cutoffTime: earliest([pick('cutoffTime'), dismissalTime]),
    latestEarlyTime: pick('latestEarlyTime'),
  };
}

const daysOf = perObject((school) => {
  const specialDays = new Map((school.specialDays ?? []).map((day) => [day.date, day]));
  return perKey((date) => {
    const weekday = weekdayOf(date);
    const special = specialDays.get(date);
    const inYear = date >= (school.firstDay ?? date) && date <= (school.lastDay ?? date);
    return Object.freeze({
      date,
      weekday,
      open: weekday <= 5 && inYear && !special?.closed,
      label: special?.label ?? null,
      ...weekdayHours(school, weekday, special),
    });
  });
});

/** One date at one school: whether it is `open`, the school's `label` for it, and its hours. */
export const schoolDay = (school, date) => daysOf(school)(date);

/** The first school day on or after `date`, or null once the year is over. */
export function schoolDayFrom(school, date) {
  const first = latest([date, school.firstDay]);
  const last = earliest([addDays(first, LONGEST_BREAK_DAYS), school.lastDay]);
  for (let candidate = first; candidate <= last; candidate = addDays(candidate, 1)) {
    if (schoolDay(school, candidate).open) return candidate;
  }
  return null;
}

export const schoolToday = (school, now) => schoolClock(school, now)?.date ?? utcDate(now);

/** A child is still at school until dismissal, so the day never turns over before it. */
export const rolloverAt = (day, rolloverTime) => latest([rolloverTime, day.dismissalTime]);

function dayInView(school, now, rolloverTime) {
  const today = schoolToday(school, now);
  const rolledOver = schoolClock(school, now)?.time >= rolloverAt(schoolDay(school, today), rolloverTime);
  return schoolDayFrom(school, rolledOver ? addDays(today, 1) : today);
}

export const familyToday = (schools, now) =>
  earliest(schools.map((school) => schoolToday(school, now))) ?? utcDate(now);

/** The date that Today shows: it moves on only when every school's day has. */
export const shownDate = (schools, now, rolloverTime = DEFAULT_ROLLOVER) =>
  earliest(schools.map((school) => dayInView(school, now, rolloverTime))) ?? familyToday(schools, now);
