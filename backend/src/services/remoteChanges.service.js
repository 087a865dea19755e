// `POST /changes` and `GET /changes` through a relay. A platform may echo a change and ignore it, so nothing is
// confirmed until the day has been read back.
import { Refusal } from '@school-pickup/core/api/Refusal';
import { dayId } from '@school-pickup/core/family';
import { checkItemCount, failure, keyProblem } from '@school-pickup/core/platform/changes';
import { isRequestKind } from '@school-pickup/core/rules/item';
import { matchOutcomes, recordMatches } from '@school-pickup/core/rules/outcome';
import { isReplacedBy } from '@school-pickup/core/rules/requests';
import { wordingFor } from '@school-pickup/core/wording/index';
import { Item, Result } from '../schemas/records.schema.js';
import { rangesOver, readDays } from './remoteReads.service.js';

/** The item as it will be sent, or the problem of one whose result could not be told from another's. */
function screenItem(raw) {
  const { data, error } = Item.safeParse(raw);
  if (keyProblem(raw)) return { problem: keyProblem(raw) };
  if (data?.kind === 'remove' && !data.requestId)
    return { problem: { code: 'item_invalid', name: 'requestId' } };
  if (!error) return { item: data };
  const [name] = error.issues[0].path;
  if (name === 'childId') return { problem: { code: 'child_unknown' } };
  return {
    problem: ['date', 'kind', 'requestId'].includes(name)
      ? { code: 'item_invalid', name }
      : { code: 'value_not_text' },
  };
}

const unknown = ({ key, childId = null, date = null }) => ({ key, childId, date, status: 'unknown' });

/** A result that cannot be read leaves its own item unknown, and the others as they are. */
const readResult = (result) =>
  Result.safeParse(result).data ?? unknown({ key: typeof result?.key === 'string' ? result.key : null });

const withReason = (result) =>
  result.status === 'failed' && !result.reason
    ? { ...result, reason: wordingFor('en').problem({ code: result.code }) }
    : result;

const isConfirmed = ({ status }) => status === 'confirmed';

// The relay sends only valid kinds, so this is the answer of a platform that has no `remove` items.
const lacksKind = ({ code, details }) => code === 'item_invalid' && (details?.name ?? 'kind') === 'kind';

/** Carries out a `remove` item with `DELETE /requests/{id}`. `items` are all those sent with it. */
async function removeByCall(remote, item, items) {
  const confirmed = { ...unknown(item), status: 'confirmed' };
  const sameDay = (other) => dayId(other) === dayId(item);
  const requests = (await remote.call('requests')).requests.filter(sameDay);
  if (!requests.some(({ id }) => id === item.requestId)) {
    // The other parent may have replaced the request with one that this parent has not seen.
    const addedNow = items.some((other) => sameDay(other) && isRequestKind(other.kind));
    return requests.length && !addedNow ? failure(item, { code: 'plan_changed' }) : confirmed;
  }
  try {
    await remote.call('removeRequest', { id: item.requestId });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (error.code !== 'request_unknown') return failure(item, { ...error.details, code: error.code });
  }
  return confirmed;
}

function stands(item, { plan, requests }) {
  if (item.kind === 'remove') return requests.every(({ id }) => id !== item.requestId);
  return (isRequestKind(item.kind) ? requests : [plan]).some((record) => recordMatches(item, record));
}

const isPlanKind = (kind) => kind === 'dismissal' || kind === 'restore';

/** Whether a change that no longer stands was saved all the same: a later one has taken its place. */
function wasReplaced({ item, result }, laterChanges, { plan, requests }) {
  const replaces = (later) =>
    result.request
      ? isReplacedBy(result.request, later) || later.requestId === result.request.id
      : isPlanKind(item.kind) && isPlanKind(later.kind) && dayId(later) === dayId(item);
  const savedAt = Date.parse((result.request ?? result.plan)?.changedAt);
  const current = [{ ...plan, kind: 'dismissal' }, ...requests];
  return (
    laterChanges.some((later) => isConfirmed(later.result) && replaces(later.item)) ||
    current.some((record) => Date.parse(record.changedAt) > savedAt && replaces(record))
  );
}

/** The result of each `{item, result}`, checked against its day as the platform now gives it. */
async function checkedResults(remote, changes) {
  const needsDay = ({ item, result }) =>
    item && (isConfirmed(result) || result.plan || result.code === 'plan_changed');
  const dates = changes.filter(needsDay).map(({ item }) => item.date);
  const days = dates.length && (await readDays(remote, rangesOver(dates)).catch(remote.noteFailure));
  return changes.map((change, index) => {
    const { item, result } = change;
    if (!days || !needsDay(change)) return isConfirmed(result) ? unknown(result) : withReason(result);
    const day = { plan: days.planAt(item), requests: days.requestsAt(item) };
    if (isConfirmed(result) && !stands(item, day) && !wasReplaced(change, changes.slice(index + 1), day)) {
      return { ...failure(result, { code: 'not_saved' }), ...day };
    }
    if (result.requests) return withReason(result);
    // A confirmed result keeps its own plan, which a later item may have replaced.
    return isConfirmed(result) ? { ...day, ...result } : withReason({ ...result, ...day });
  });
}

async function submitChanges(remote, { items }) {
  const screened = items.map(screenItem);
  const sent = screened.filter(({ problem }) => !problem).map(({ item }) => item);
  const reply = await remote.ask('submitChanges', { items: sent }).catch((error) => {
    if (error instanceof Refusal) throw error;
    // Even a refused connection proves nothing, since an earlier try with the same keys may have got through.
    remote.noteFailure(error);
  });
  const results = Array.isArray(reply?.results) ? reply.results.map(readResult) : [];
  const changes = matchOutcomes(sent, { results }).map((result, index) => ({ item: sent[index], result }));
  for (const change of changes.filter(({ item, result }) => item.kind === 'remove' && lacksKind(result))) {
    change.result =
      (await removeByCall(remote, change.item, sent).catch(remote.noteFailure)) ?? unknown(change.item);
  }
  const checked = await checkedResults(remote, changes);
  return {
    results: screened.map(({ problem }, index) =>
      problem ? failure(items[index], problem) : checked.shift(),
    ),
  };
}

/** A look-up has no items, so a result is checked as the item that would have saved its record. */
function asChange(result) {
  const { request, plan } = result;
  if (!request && !plan) return { result: result.status === 'failed' ? result : unknown(result) };
  return { result, item: request ?? { ...plan, kind: plan.isUsual ? 'restore' : 'dismissal' } };
}

async function lookUpChanges(remote, input) {
  checkItemCount(input.keys.split(','));
  const { results } = await remote.call('lookUpChanges', input);
  // The platform has no outcome for a removal that was made with its own call.
  const known = results.filter((result) => !(lacksKind(result) && result.details?.name));
  return { results: await checkedResults(remote, known.map(asChange)) };
}

export const REMOTE_CHANGES = { submitChanges, lookUpChanges };
