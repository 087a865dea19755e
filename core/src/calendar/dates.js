// Dates are `YYYY-MM-DD` strings. Arithmetic is done in UTC, so the device's zone never affects it.
import { perKey } from '../memo.js';

const DAY_MS = 86_400_000;

const fromMillis = (millis) => new Date(millis).toISOString().slice(0, 10);

export function isDate(value) {
  if (typeof value !== 'string' || !/^2\d{3}-\d\d-\d\d$/.test(value)) return false;
  const millis = Date.parse(value);
  return !Number.isNaN(millis) && fromMillis(millis) === value;
}

export const utcDate = fromMillis;

// Reading and writing a date is slow, and a long list walks over the same school year many times.
const dayNumberOf = perKey((date) => Date.parse(date) / DAY_MS);
const dateOfDayNumber = perKey((number) => fromMillis(number * DAY_MS));

export const addDays = (date, days) => dateOfDayNumber(dayNumberOf(date) + days);

export const daysBetween = (from, to) => dayNumberOf(to) - dayNumberOf(from);

export const datesFrom = (first, count) => Array.from({ length: count }, (_, index) => addDays(first, index));

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = perKey((date) => new Date(date).getUTCDay() || 7);

export const SCHOOL_WEEKDAYS = [1, 2, 3, 4, 5];

export const mondayOf = (date) => addDays(date, 1 - weekdayOf(date));

/** The first day of the month that lies `offset` months from this date's. */
export const monthStart = (date, offset = 0) =>
  fromMillis(Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1 + offset, 1));
