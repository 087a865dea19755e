// What the editor's typed fields mean. The live field and Review both read through here.
import { TEXT_READERS, TIME_CHECKS, missingValue } from '../rules/item.js';
import { readTypedTime } from '../rules/typedTime.js';
import { wordingFor } from '../wording/index.js';
import { findProblems } from './slots.js';

const daysOf = (slots) => slots.map(({ day }) => day);

/**
 * Reads what was typed into `field` for the slots it applies to, each a `{day, clock}` at least.
 * Gives the `value`, any `issues`, and `settled` when more typing at the end could not mend them.
 */
export function readTypedField(field, text, slots, need) {
  const checkTime = TIME_CHECKS[field];
  const reading = checkTime ? readTypedTime(text, daysOf(slots)) : TEXT_READERS[field](text);
  const { value = null, neither, repair } = reading;
  const problem = reading.problem ?? (value === null && need === 'required' ? missingValue(field) : null);
  if (problem) {
    return { value, repair, issues: [{ problem, slots }], settled: !checkTime && Boolean(reading.problem) };
  }
  if (!checkTime || value === null) return { value, issues: [] };
  const issues = findProblems(slots, ({ day, clock }) => {
    const found = checkTime(value, day, clock);
    return found && neither ? { ...found, neither } : found;
  });
  return { value, issues, settled: reading.complete };
}

/** A known time as field text: in the parent's own form, unless that could be read as another time. */
export function timeText(wording, time, slots) {
  const text = wording.time(time);
  const reading = readTypedTime(text, daysOf(slots));
  return reading.value === time && !reading.neither ? text : wordingFor(wording.language, true).time(time);
}
