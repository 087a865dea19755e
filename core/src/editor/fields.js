// What the editor's typed fields mean. The live field and Review both read through here.
import { addMinutes, latest, toTime } from '../calendar/clock.js';
import { FIELDS } from '../rules/fields.js';
import { missingValue } from '../rules/item.js';
import { allowedRange, checkEarlyTime } from '../rules/timeOfDay.js';
import { readTypedTime } from '../rules/typedTime.js';
import { wordingFor } from '../wording/index.js';
import { findProblems } from './days.js';

const hoursOf = (days) => days.map(({ hours }) => hours);

/**
 * Reads what was typed into `field` for the days it applies to.
 * Gives the `value`, any `errors`, and `settled` when more typing at the end could not mend them.
 */
export function readTypedField(field, text, days, need) {
  const checkTime = FIELDS[field].check;
  const reading = checkTime ? readTypedTime(text, hoursOf(days)) : FIELDS[field].read(text);
  const { value = null, neither, repair } = reading;
  const problem = reading.problem ?? (value === null && need === 'required' ? missingValue(field) : null);
  if (problem) {
    return { value, repair, errors: [{ problem, days }], settled: !checkTime && Boolean(reading.problem) };
  }
  if (!checkTime || value === null) return { value, errors: [] };
  const errors = findProblems(days, (day) => {
    const found = checkTime(value, day);
    return found && neither ? { ...found, neither } : found;
  });
  return { value, errors, settled: reading.complete };
}

/** A known time as field text: in the parent's own form, unless that could be read as another time. */
export function timeText(wording, time, days) {
  const text = wording.time(time);
  const reading = readTypedTime(text, hoursOf(days));
  return reading.value === time && !reading.neither ? text : wordingFor(wording.language, true).time(time);
}

/** The `{from, to}` that a time field takes on all of `days`, `after` another time; null when no hours are known. */
export function timeRange(field, days, after) {
  const range = allowedRange(days, { early: FIELDS[field].check === checkEarlyTime });
  return range && after < range.to ? { ...range, from: latest([range.from, addMinutes(after, 1)]) } : range;
}

export const wholeHoursIn = ({ from, to }) =>
  Array.from({ length: 24 }, (_, hour) => toTime(hour, 0)).filter((time) => time > from && time <= to);
