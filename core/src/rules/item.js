import { isTime } from '../calendar/clock.js';
import { readCarNumber } from './carNumber.js';
import { checkDeadline } from './deadline.js';
import { checkOption, optionFields } from './option.js';
import { readNote } from './text.js';
import { checkEarlyTime, checkInSchoolDay } from './timeOfDay.js';

const readTime = (check) => (text, day, clock) => {
  if (!isTime(text)) return { problem: { code: 'time_format' } };
  const problem = check(text, day, clock);
  return problem ? { problem } : { value: text };
};

export const TIME_CHECKS = {
  earlyTime: checkEarlyTime,
  arriveTime: checkInSchoolDay,
  leaveTime: checkInSchoolDay,
  returnTime: checkInSchoolDay,
};

export const TEXT_READERS = { carNumber: readCarNumber, reason: readNote, note: readNote };

const READERS = {
  ...Object.fromEntries(Object.entries(TIME_CHECKS).map(([field, check]) => [field, readTime(check)])),
  ...TEXT_READERS,
};

const FIXED_FIELDS = {
  late: { arriveTime: 'required', reason: 'required', note: 'optional' },
  leaveReturn: { leaveTime: 'required', returnTime: 'required', note: 'optional' },
  restore: {},
};

export const CHANGE_KINDS = ['dismissal', ...Object.keys(FIXED_FIELDS)];

export const isRequestKind = (kind) => kind === 'late' || kind === 'leaveReturn';

/** The fields that a change takes, each 'required' or 'optional'. */
export function fieldsOf(kind, option) {
  if (kind !== 'dismissal') return FIXED_FIELDS[kind];
  return option ? optionFields(option) : { note: 'optional' };
}

export const missingValue = (field) => ({ code: 'value_required', field });

export const checkReturn = ({ leaveTime, returnTime }) =>
  leaveTime && returnTime && returnTime <= leaveTime
    ? { code: 'return_not_after_leave', limit: leaveTime }
    : null;

function readField(field, raw, need, day, clock) {
  if (typeof (raw ?? '') !== 'string') return { problem: { code: 'value_not_text' } };
  const reading = raw ? READERS[field](raw, day, clock) : { value: null };
  if (!need) return reading.value === null ? {} : { problem: { code: 'field_unsupported' } };
  return reading.value === null && need === 'required' ? { problem: missingValue(field) } : reading;
}

/** Checks a change's own fields against a day's hours. Gives the clean `values` and the `problems`. */
export function checkFields(change, { option, day, clock }) {
  const values = {};
  const problems = [];
  const report = (field, problem) => problem && problems.push({ ...problem, field });

  if (change.kind === 'dismissal') {
    report('optionId', checkOption(option, change, day, clock));
    values.optionId = change.optionId;
  } else if (change.optionId) {
    report('optionId', { code: 'field_unsupported' });
  }
  const needs = fieldsOf(change.kind, option);
  for (const field of Object.keys(READERS)) {
    const { value = null, problem } = readField(field, change[field], needs[field], day, clock);
    report(field, problem);
    if (needs[field] || (change.kind === 'dismissal' && field in needs)) values[field] = value;
  }
  report('returnTime', checkReturn(values));
  return { values, problems };
}

/** Why a child's date takes no change of this kind, whatever its fields hold. */
export const checkSlot = (kind, { school, day, clock }) =>
  checkDeadline(day, clock) ??
  (kind === 'restore' && !school.allowsRestoreUsual ? { code: 'restore_not_allowed' } : null);

/** Every rule for one child on one date. */
export function checkItem(item, context) {
  const blocked = checkSlot(item.kind, context);
  return blocked ? { values: {}, problems: [{ ...blocked, field: 'date' }] } : checkFields(item, context);
}
