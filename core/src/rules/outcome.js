import { groupBy } from '../lists.js';
import { FIELDS, FIELD_NAMES } from './fields.js';
import { isRequestKind } from './item.js';

export const COMPARED_FIELDS = ['optionId', ...FIELD_NAMES];

function sentValue(item, field) {
  const raw = item[field] || null;
  if (typeof raw !== 'string' || !FIELDS[field]?.read) return raw;
  const { value, problem } = FIELDS[field].read(raw);
  return problem ? raw : value;
}

const isAbout = (item, record) => record?.childId === item.childId && record?.date === item.date;

/** Whether a saved plan or request is the very thing that `item` asked for. */
export function recordMatches(item, record) {
  if (!isAbout(item, record)) return false;
  if (item.kind === 'restore') return record.isUsual === true;
  if (isRequestKind(item.kind) && record.kind !== item.kind) return false;
  return COMPARED_FIELDS.every((field) => (sentValue(item, field) ?? '') === (record[field] ?? ''));
}

/** The day as a result tells of it: its `plan` and, where the platform sends them, all its `requests`. */
function dayIn(item, { plan, requests }) {
  if (!isAbout(item, plan)) return {};
  const whole = Array.isArray(requests) && requests.every((request) => isAbout(item, request));
  return whole ? { plan, requests } : { plan };
}

/** Whether a confirmed result shows the item as saved, or undefined when it shows nothing either way. */
function showsSaved(item, { plan, request, requests }) {
  if (item.kind === 'remove') return requests?.every(({ id }) => id !== item.requestId);
  const record = isRequestKind(item.kind) ? request : plan;
  return isAbout(item, record) ? recordMatches(item, record) : undefined;
}

function outcomeOf(item, result) {
  const about = { key: item.key, childId: item.childId, date: item.date };
  if (!isAbout(item, result)) return { ...about, status: 'unknown' };
  const { status, code, reason, details, request } = result;
  const day = dayIn(item, result);
  if (status === 'failed' && typeof code === 'string')
    return { ...about, status, code, reason, details, ...day };
  const saved = status === 'confirmed' ? showsSaved(item, { ...day, request }) : undefined;
  if (saved === undefined) return { ...about, status: 'unknown' };
  if (!saved) return { ...about, status: 'failed', code: 'not_saved', ...day };
  return { ...about, status, ...day, ...(isRequestKind(item.kind) && { request }) };
}

/**
 * One outcome per item, from a reply that may be anything. Results pair with items by key, and
 * "confirmed" is believed only when the saved record matches. Whatever is unclear is 'unknown', and so
 * are several results for one key that lead to different outcomes. The watch's `Verdict.swift` does the same.
 */
export function matchOutcomes(items, reply) {
  const resultsByKey = groupBy(Array.isArray(reply?.results) ? reply.results : [], (result) => result?.key);
  return items.map((item) => {
    const [first, ...repeats] = (resultsByKey.get(item.key) ?? [undefined]).map((result) =>
      outcomeOf(item, result),
    );
    return repeats.every(({ status }) => status === first.status) ? first : outcomeOf(item, undefined);
  });
}
