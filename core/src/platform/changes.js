import { LIMITS } from '../api/calls.js';
import { Refusal } from '../api/Refusal.js';
import { schoolClock } from '../calendar/clock.js';
import { isDate } from '../calendar/dates.js';
import { schoolDay } from '../calendar/schoolDays.js';
import { CHANGE_KINDS, checkItem, isRequestKind } from '../rules/item.js';
import { isReplacedBy } from '../rules/requests.js';
import { wordingFor } from '../wording/index.js';
import { offeredOption, pupilOf } from './family.js';
import { planOn } from './plans.js';

const isKey = (key) => typeof key === 'string' && /^[!-+--~]+$/.test(key) && key.length <= LIMITS.keyLength;

export const keyProblem = (item) => (isKey(item?.key) ? null : { code: 'item_invalid', name: 'key' });

const echo = (value) => (typeof value === 'string' && value.length <= 200 ? value : null);

export function failure(item, { code, ...details }, plan) {
  const reason = wordingFor('en').problem({ ...details, code });
  const about = { key: echo(item?.key), childId: echo(item?.childId), date: echo(item?.date) };
  return { ...about, status: 'failed', code, reason, details, ...(plan && { plan }) };
}

/** Judges one item without saving it: `{problem, plan}`, or the `pupil`, `day` and clean `values`. */
function judgeItem(context, item) {
  const malformed = !isDate(item?.date) ? 'date' : !CHANGE_KINDS.includes(item.kind) ? 'kind' : null;
  if (malformed) return { problem: { code: 'item_invalid', name: malformed } };
  const pupil = pupilOf(context, item.childId);
  if (!pupil) return { problem: { code: 'child_unknown' } };

  const { school } = pupil;
  const day = schoolDay(school, item.date);
  const option = offeredOption(school, item.optionId);
  const plan = day.open ? planOn(context.store, pupil, day) : undefined;
  const { values, problems } = checkItem(item, {
    school,
    option,
    day,
    clock: schoolClock(school, context.now),
  });
  const outdated = !isRequestKind(item.kind) && (item.baseVersion ?? plan?.version) !== plan?.version;
  const problem = problems[0] ?? (outdated ? { code: 'plan_changed' } : null);
  return { pupil, day, plan, values, problem };
}

function save({ store, newId }, item, { pupil, day, values }) {
  const about = { childId: item.childId, date: item.date };
  if (isRequestKind(item.kind)) {
    const request = { id: newId(), ...about, kind: item.kind, ...values };
    for (const older of store.requests(item.childId, item.date, item.date)) {
      if (isReplacedBy(older, request)) store.deleteRequest(older.id);
    }
    store.putRequest(request);
    return { request };
  }
  if (item.kind === 'restore') store.deleteChange(item.childId, item.date);
  else store.putChange({ ...about, schoolId: pupil.school.id, ...values, version: newId() });
  return { plan: planOn(store, pupil, day) };
}

// An outcome holds a plan, so it is kept from an account that has since lost the child.
const visible = (context, result) =>
  (result.plan || result.request) && !context.account.childIds.includes(result.childId)
    ? failure(result, { code: 'child_unknown' })
    : result;

function submitItem(context, item) {
  const { store, account } = context;
  if (keyProblem(item)) return failure(item, keyProblem(item));
  const earlier = store.outcome(account.id, item.key);
  if (earlier) return visible(context, earlier);

  const verdict = judgeItem(context, item);
  const result = verdict.problem
    ? failure(item, verdict.problem, verdict.plan)
    : {
        key: item.key,
        childId: item.childId,
        date: item.date,
        status: 'confirmed',
        ...save(context, item, verdict),
      };
  store.putOutcome(account.id, item.key, result);
  if (!verdict.problem) context.onSaved?.(account, { ...verdict.pupil, result });
  return result;
}

export function checkItemCount(items) {
  if (!Array.isArray(items)) throw new Refusal(400, 'request_invalid');
  if (items.length > LIMITS.itemsPerCall)
    throw new Refusal(413, 'too_many_items', { max: LIMITS.itemsPerCall });
}

export function submitChanges(context, { items }) {
  checkItemCount(items);
  return { results: items.map((item) => submitItem(context, item)) };
}

export function lookUpChanges(context, { keys }) {
  if (typeof keys !== 'string') throw new Refusal(400, 'request_invalid');
  const list = keys.split(',');
  checkItemCount(list);
  const outcomes = list.map((key) => context.store.outcome(context.account.id, key));
  return { results: outcomes.filter(Boolean).map((result) => visible(context, result)) };
}
