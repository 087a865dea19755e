import { fingerprint } from '../fingerprint.js';
import { perObject } from '../memo.js';
import { checkDeadline } from './deadline.js';

export const OPTION_KINDS = ['bus', 'car', 'walk', 'other', 'absent'];

/** What an option does with each field: 'required', 'optional', or null when it does not take it. */
export function optionFields(option) {
  const need = (supports, requires) => (requires ? 'required' : supports ? 'optional' : null);
  return {
    earlyTime: need(option.supportsEarlyTime, option.requiresEarlyTime),
    carNumber: need(option.supportsCarNumber, option.requiresCarNumber),
    note: need(true, option.requiresNote),
  };
}

/** Changes whenever the school alters what a parent saw when choosing this option. */
export const optionVersion = perObject((option) =>
  fingerprint([
    option.label,
    option.kind,
    option.hint,
    optionFields(option),
    option.weekdays,
    option.cutoffTime,
  ]),
);

/** Why an option cannot be had on an otherwise open day. A weekday routine passes no `clock`. */
export function checkOptionOffered(option, day, clock) {
  if (option.weekdays && !option.weekdays.includes(day.weekday)) {
    return { code: 'option_not_offered', weekdays: option.weekdays };
  }
  const closed = clock && checkDeadline(day, clock, option);
  return closed?.code === 'option_deadline_passed' ? closed : null;
}

/** Whether the school's `option` is still the one that the parent chose. */
export function checkOptionSeen(option, { optionId, optionVersion: seen }) {
  if (!optionId) return { code: 'option_required' };
  if (!option) return { code: 'option_unknown' };
  return seen && seen !== optionVersion(option) ? { code: 'option_changed' } : null;
}

export const checkOption = (option, choice, day, clock) =>
  checkOptionSeen(option, choice) ?? checkOptionOffered(option, day, clock);
