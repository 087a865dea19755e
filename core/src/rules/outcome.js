import { groupBy } from '../lists.js';
import { TEXT_READERS, TIME_CHECKS, isRequestKind } from './item.js';

export const COMPARED_FIELDS = ['optionId', ...Object.keys(TIME_CHECKS), ...Object.keys(TEXT_READERS)];

function sentValue(item, field) {
  const raw = item[field] || null;
  if (typeof raw !== 'string' || !TEXT_READERS[field]) return raw;
  const { value, problem } = TEXT_READERS[field](raw);
  return problem ? raw : value;
}

const isAbout = (item, record) => record?.childId === item.childId && record?.date === item.date;

/** Whether a saved plan or request is the very thing that `item` asked for. */
export function recordMatches(item, record) {
  if (!isAbout(item, record)) return false;
  if (item.kind === 'restore') return record.isUsual === true;
  if (isRequestKind(item.kind) && record.kind !== item.kind) return false;
  return COMPARED_FIELDS.every((field) => sentValue(item, field) === (record[field] || null));
}

function outcomeOf(item, result) {
  const about = { key: item.key, childId: item.childId, date: item.date };
  if (!isAbout(item, result)) return { ...about, status: 'unknown' };
  const standing = isAbout(item, result.plan) ? { plan: result.plan } : {};
  if (result.status === 'failed' && typeof result.code === 'string') {
    const { code, reason, details } = result;
    return { ...about, status: 'failed', code, reason, details, ...standing };
  }
  const recordName = isRequestKind(item.kind) ? 'request' : 'plan';
  const record = result[recordName];
  if (result.status !== 'confirmed' || !isAbout(item, record)) return { ...about, status: 'unknown' };
  if (recordMatches(item, record)) return { ...about, status: 'confirmed', [recordName]: record };
  return { ...about, status: 'failed', code: 'not_saved', ...standing };
}

/**
 * One outcome per item, from a reply that may be anything. Results pair with items by key, and
 * "confirmed" is believed only when the saved record matches. Whatever is unclear is 'unknown'.
 */
export function matchOutcomes(items, reply) {
  const resultsByKey = groupBy(Array.isArray(reply?.results) ? reply.results : [], (result) => result?.key);
  return items.map((item) => {
    const results = resultsByKey.get(item.key) ?? [];
    const agree = results.every((result) => result?.status === results[0]?.status);
    return outcomeOf(item, agree ? results[0] : undefined);
  });
}
