import { isTime } from '../calendar/clock.js';
import { checkDeadline } from './deadline.js';
import { FIELDS, FIELD_NAMES, fieldsOf, isTimeField } from './fields.js';
import { checkOption } from './option.js';
import { checkRemoval, checkRoomFor } from './requests.js';

export const REQUEST_KINDS = ['late', 'leaveReturn'];

/** The kinds of change that a form or a link can ask for. */
export const CHANGE_KINDS = ['dismissal', ...REQUEST_KINDS, 'restore'];

/** An item can also take a saved request back, by its `requestId`. */
export const ITEM_KINDS = [...CHANGE_KINDS, 'remove'];

export const isRequestKind = (kind) => REQUEST_KINDS.includes(kind);

export const missingValue = (field) => ({ code: 'value_required', field });

export const checkReturn = ({ leaveTime, returnTime }) =>
  leaveTime && returnTime && returnTime <= leaveTime
    ? { code: 'return_not_after_leave', limit: leaveTime }
    : null;

function readValue(field, text, day) {
  if (!isTimeField(field)) return FIELDS[field].read(text);
  const problem = isTime(text) ? FIELDS[field].check(text, day) : { code: 'time_format' };
  return problem ? { problem } : { value: text };
}

function readField(field, raw, need, day) {
  if (typeof (raw ?? '') !== 'string') return { problem: { code: 'value_not_text' } };
  const reading = raw ? readValue(field, raw, day) : { value: null };
  if (!need) return reading.value === null ? {} : { problem: { code: 'field_unsupported' } };
  return reading.value === null && need === 'required' ? { problem: missingValue(field) } : reading;
}

/** Checks a change's `option` and fields against a day. Gives the clean `values` and the `problems`. */
export function checkFields(change, option, day) {
  const values = {};
  const problems = [];
  const report = (field, problem) => problem && problems.push({ ...problem, field });

  if (change.kind === 'dismissal') {
    report('optionId', checkOption(option, change, day));
    values.optionId = change.optionId;
  } else if (change.optionId) {
    report('optionId', { code: 'field_unsupported' });
  }
  const needs = fieldsOf(change.kind, option);
  for (const field of FIELD_NAMES) {
    const { value = null, problem } = readField(field, change[field], needs[field], day);
    report(field, problem);
    if (needs[field]) values[field] = value;
  }
  report('returnTime', checkReturn(values));
  return { values, problems };
}

/** Why a day takes no change of this kind, whatever its fields hold. */
export const checkDay = (kind, day) =>
  checkDeadline(day, kind) ??
  (kind === 'restore' && !day.school.allowsRestoreUsual ? { code: 'restore_not_allowed' } : null);

/** Every rule for one item on its day. `option` is the one that the item names. */
export function checkItem(item, option, day) {
  const blocked =
    item.kind === 'remove'
      ? checkRemoval(day.requests.find(({ id }) => id === item.requestId) ?? item, day)
      : checkDay(item.kind, day);
  if (blocked) return { values: {}, problems: [{ ...blocked, field: 'date' }] };
  const { values, problems } = checkFields(item, option, day);
  const full = isRequestKind(item.kind) && checkRoomFor(item, day.requests);
  return { values, problems: full ? [...problems, { ...full, field: 'date' }] : problems };
}
