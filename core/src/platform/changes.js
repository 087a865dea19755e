import { LIMITS } from '../api/calls.js';
import { Refusal } from '../api/Refusal.js';
import { isDate } from '../calendar/dates.js';
import { childDay } from '../day/childDay.js';
import { isOutdated } from '../day/items.js';
import { dayId, findOption } from '../family.js';
import { perKey, perObject } from '../memo.js';
import { ITEM_KINDS, checkItem } from '../rules/item.js';
import { wordingFor } from '../wording/index.js';
import { enrolmentOf } from './family.js';
import { saveItem } from './saveItem.js';
import { readDay, shownPlan, sourceFor } from './source.js';

const isKey = (key) => typeof key === 'string' && /^[!-+--~]+$/.test(key) && key.length <= LIMITS.keyLength;

export const keyProblem = (item) => (isKey(item?.key) ? null : { code: 'item_invalid', name: 'key' });

const echo = (value) => (typeof value === 'string' && value.length <= 200 ? value : null);

const shownDay = (day) => ({ plan: shownPlan(day), requests: day.requests });

export function failure(item, { code, ...details }, day) {
  const reason = wordingFor('en').problem({ ...details, code });
  const about = { key: echo(item?.key), childId: echo(item?.childId), date: echo(item?.date) };
  return { ...about, status: 'failed', code, reason, details, ...(day?.hours.open && shownDay(day)) };
}

function malformedPart(item) {
  if (!isDate(item.date)) return 'date';
  if (!ITEM_KINDS.includes(item.kind)) return 'kind';
  return item.kind === 'remove' && typeof item.requestId !== 'string' ? 'requestId' : null;
}

/** `firstVersions` holds each day's version from before this call, so that items sent together do not conflict. */
function judgeAndSave(context, item, firstVersions) {
  if (malformedPart(item)) return failure(item, { code: 'item_invalid', name: malformedPart(item) });
  const { key, childId, date, kind } = item;
  const child = enrolmentOf(context, childId)?.child;
  if (!child) return failure(item, { code: 'child_unknown' });

  const source = sourceFor(context, [child]);
  const day = childDay(source, child, date);
  const option = findOption(source.family, child.schoolId, item.optionId);
  const { values, problems } = checkItem(item, option, day);
  if (problems.length) return failure(item, problems[0], day);

  if (!firstVersions.has(dayId(day))) firstVersions.set(dayId(day), day.plan.version);
  const clean = { kind, ...values, ...(kind === 'remove' && { requestId: item.requestId }) };
  if (isOutdated({ ...clean, baseVersion: item.baseVersion }, day, firstVersions.get(dayId(day)))) {
    return failure(item, { code: 'plan_changed' }, day);
  }
  const [added] =
    saveItem(context, day, { ...clean, ...(option && { optionLabel: option.label }) }).requests ?? [];
  const saved = shownDay(readDay(context, child, date));
  const request = saved.requests.find(({ id }) => id === added?.id);
  return { key, childId, date, status: 'confirmed', ...saved, ...(request && { request }) };
}

// An outcome holds a plan, so it is kept from an account that has since lost the child.
const visible = (context, result) =>
  (result.plan || result.request) && !enrolmentOf(context, result.childId)
    ? failure(result, { code: 'child_unknown' })
    : result;

function submitItem(context, item, firstVersions) {
  const { store, account, now } = context;
  if (keyProblem(item)) return failure(item, keyProblem(item));
  const earlier = store.outcome(account.id, item.key);
  if (earlier) return visible(context, earlier);
  const result = judgeAndSave(context, item, firstVersions);
  store.putOutcome({ accountId: account.id, key: item.key, savedAt: now }, result);
  return result;
}

export function checkItemCount(items) {
  if (!Array.isArray(items)) throw new Refusal(400, 'request_invalid');
  if (items.length > LIMITS.itemsPerCall)
    throw new Refusal(413, 'too_many_items', { max: LIMITS.itemsPerCall });
}

/** No item alters a school, a child or a routine, so a call reads each of those once. */
const withRosterKept = (store) => ({
  ...store,
  school: perKey(store.school),
  child: perKey(store.child),
  routines: perObject(store.routines),
});

export function submitChanges(context, { items }) {
  checkItemCount(items);
  const batch = { ...context, store: withRosterKept(context.store) };
  const firstVersions = new Map();
  return { results: items.map((item) => submitItem(batch, item, firstVersions)) };
}

export function lookUpChanges(context, { keys }) {
  if (typeof keys !== 'string') throw new Refusal(400, 'request_invalid');
  const list = keys.split(',');
  checkItemCount(list);
  const outcomes = list.map((key) => context.store.outcome(context.account.id, key));
  return { results: outcomes.filter(Boolean).map((result) => visible(context, result)) };
}
