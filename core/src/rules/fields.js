import { perKey } from '../memo.js';
import { capitalised } from '../wording/index.js';
import { readCarNumber } from './carNumber.js';
import { readName, readNote } from './text.js';
import { checkEarlyTime, checkInSchoolDay } from './timeOfDay.js';

/**
 * Every typed field of a change, in the order shown. Checks, comparison, wording, schemas, links and the
 * office's columns all come from here, so a new field is an entry in this table and its words.
 *
 * A time has a `check(time, day)`, and any other type a `read(text)`. `kinds` says which kinds of change take
 * the field. With 'ifSupported', an option takes `carNumber` when it has `supportsCarNumber` or
 * `requiresCarNumber`. Earlier values of a `remembered` field are offered again. A time that must be `after`
 * another is read again whenever that one is edited.
 */
export const FIELDS = {
  earlyTime: { type: 'time', check: checkEarlyTime, kinds: { dismissal: 'ifSupported' } },
  carNumber: { type: 'code', read: readCarNumber, kinds: { dismissal: 'ifSupported' }, remembered: true },
  collectedBy: { type: 'name', read: readName, kinds: { dismissal: 'ifSupported' }, remembered: true },
  arriveTime: { type: 'time', check: checkInSchoolDay, kinds: { late: 'required' } },
  leaveTime: { type: 'time', check: checkInSchoolDay, kinds: { leaveReturn: 'required' } },
  returnTime: {
    type: 'time',
    check: checkInSchoolDay,
    kinds: { leaveReturn: 'required' },
    after: 'leaveTime',
  },
  reason: { type: 'text', read: readNote, kinds: { late: 'required' } },
  note: {
    type: 'text',
    read: readNote,
    kinds: { dismissal: 'optional', late: 'optional', leaveReturn: 'optional' },
  },
};

export const FIELD_NAMES = Object.keys(FIELDS);

export const PLAN_FIELDS = FIELD_NAMES.filter((field) => FIELDS[field].kinds.dismissal);

/** The fields that only some options take. */
export const OPTION_FIELDS = PLAN_FIELDS.filter((field) => FIELDS[field].kinds.dismissal === 'ifSupported');

export const REMEMBERED_FIELDS = FIELD_NAMES.filter((field) => FIELDS[field].remembered);

export const isTimeField = (field) => FIELDS[field].type === 'time';

const supportsFlag = perKey((field) => `supports${capitalised(field)}`);
const requiresFlag = perKey((field) => `requires${capitalised(field)}`);

export const SUPPORTS_FLAGS = OPTION_FIELDS.map(supportsFlag);
export const OPTION_FLAGS = [...SUPPORTS_FLAGS, ...PLAN_FIELDS.map(requiresFlag)];

function needFor(field, kind, option) {
  const need = FIELDS[field].kinds[kind];
  if (!need || kind !== 'dismissal') return need;
  if (option?.[requiresFlag(field)]) return 'required';
  return (need !== 'ifSupported' || option?.[supportsFlag(field)]) && 'optional';
}

/** The fields that a change takes, each 'required' or 'optional'. */
export function fieldsOf(kind, option) {
  const needs = {};
  for (const field of FIELD_NAMES) {
    const need = needFor(field, kind, option);
    if (need) needs[field] = need;
  }
  return needs;
}

/** A plan's option and fields, with null for each that is empty. */
export function planValues(plan) {
  const values = { optionId: plan?.optionId ?? null };
  for (const field of PLAN_FIELDS) values[field] = plan?.[field] ?? null;
  return values;
}

/** Whether two plans, requests or items hold the same option and fields. */
export const sameValues = (a, b) =>
  ['optionId', ...FIELD_NAMES].every((name) => (a?.[name] || null) === (b?.[name] || null));
