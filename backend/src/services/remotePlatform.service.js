import { Refusal } from '@school-pickup/core/api/Refusal';
import { checkItemCount, failure, keyProblem } from '@school-pickup/core/platform/changes';
import { optionVersion } from '@school-pickup/core/platform/optionVersion';
import { checkRange } from '@school-pickup/core/platform/plans';
import { matchOutcomes, recordMatches } from '@school-pickup/core/rules/outcome';
import { wordingFor } from '@school-pickup/core/wording/index';
import { CALL_SCHEMAS, silenceCode } from '../schemas/calls.schema.js';
import { Item, Result } from '../schemas/records.schema.js';
import { canonicalZone } from '../utils/zones.js';
import { NoAnswer, createRemoteClient } from './remoteClient.service.js';
import { composeSnapshot } from './remoteSnapshot.service.js';

const LIMIT_CHECKS = {
  snapshot: checkRange,
  plans: checkRange,
  lookUpChanges: ({ keys }) => checkItemCount(keys.split(',')),
};

const sameWeekday = (sent) => (row) => row.childId === sent.childId && row.weekday === sent.weekday;

/** A 2xx proves nothing by itself: the reply has to show what was sent. */
const SHOWS_THE_WRITE = {
  removeRequest: ({ id }, reply) => reply.id === id,
  saveRoutines: ({ routines }, reply) =>
    routines.every(
      (sent, index) =>
        routines.findLastIndex(sameWeekday(sent)) > index ||
        recordMatches({ ...sent, kind: 'dismissal' }, reply.routines.find(sameWeekday(sent))),
    ),
  confirmRoutines: ({ childId, weekdays }, reply) =>
    reply.routines.every(
      (row) => row.confirmed || row.childId !== childId || weekdays?.includes(row.weekday) === false,
    ),
  submitScreening: ({ childId, answers }, reply) =>
    reply.childId === childId && reply.questions.every(({ id }) => reply.answers[id] === answers[id]),
  savePreferences: (sent, reply) => reply.emailConfirmations === sent.emailConfirmations,
};

/** The item as it will be sent, or the problem of one whose result could not be told from another's. */
function screenItem(raw) {
  const { data, error } = Item.safeParse(raw);
  if (keyProblem(raw) || !error) return { item: data, problem: keyProblem(raw) };
  const [name] = error.issues[0].path;
  if (name === 'childId') return { problem: { code: 'child_unknown' } };
  return {
    problem: ['date', 'kind'].includes(name) ? { code: 'item_invalid', name } : { code: 'value_not_text' },
  };
}

/** A result that cannot be read leaves its own item unknown, and the others as they are. */
const readResult = (result) =>
  Result.safeParse(result).data ?? {
    key: typeof result?.key === 'string' ? result.key : null,
    childId: null,
    date: null,
    status: 'unknown',
  };

const withReason = (result) =>
  result.status === 'failed' && !result.reason
    ? { ...result, reason: wordingFor('en').problem({ code: result.code }) }
    : result;

const withZonesAndVersions = (family) => ({
  ...family,
  options: family.options.map((option) => ({ ...option, version: option.version ?? optionVersion(option) })),
  schools: family.schools.map((school) => ({
    ...school,
    timezone: canonicalZone(school.timezone) ?? school.timezone,
  })),
});

// A look-up has no items to compare with, which is left to the app, but "confirmed" needs a record.
const withoutBareConfirmations = ({ results }) => ({
  results: results.map((result) =>
    result.status === 'confirmed' && !result.plan && !result.request
      ? { ...result, status: 'unknown' }
      : result,
  ),
});

const TIDIED = { family: withZonesAndVersions, lookUpChanges: withoutBareConfirmations };

/** Relays every call to `platformUrl`. The token is the platform's own, and nothing is stored. */
export function openRemotePlatform({ log, ...settings }) {
  const ask = createRemoteClient(settings);

  function noteSilence(name, error) {
    if (!(error instanceof NoAnswer)) throw error;
    log(`The platform did not answer ${name} (${error.message}).`);
  }

  async function submitChanges({ items }, caller) {
    const screened = items.map(screenItem);
    const sent = screened.filter(({ problem }) => !problem).map(({ item }) => item);
    // Even a refused connection proves nothing, since an earlier try with the same keys may have got through.
    const reply = await ask('submitChanges', { items: sent }, caller).catch((error) =>
      noteSilence('submitChanges', error),
    );
    const results = Array.isArray(reply?.results) ? reply.results.map(readResult) : [];
    const outcomes = matchOutcomes(sent, { results }).map(withReason);
    return {
      results: screened.map(({ problem }, index) =>
        problem ? failure(items[index], problem) : outcomes.shift(),
      ),
    };
  }

  async function relay(name, input, caller) {
    const { data: reply, error } = CALL_SCHEMAS[name].reply.safeParse(await ask(name, input, caller));
    if (error) throw new NoAnswer('unreadable reply');
    if (SHOWS_THE_WRITE[name]?.(input, reply) === false) throw new Refusal(409, 'not_saved');
    return TIDIED[name]?.(reply) ?? reply;
  }

  async function call(name, input, caller) {
    LIMIT_CHECKS[name]?.(input);
    if (name === 'snapshot') return composeSnapshot((part, query) => call(part, query, caller), input);
    if (name === 'submitChanges') return submitChanges(input, caller);
    return relay(name, input, caller).catch((error) => {
      noteSilence(name, error);
      throw new Refusal(502, silenceCode(name));
    });
  }

  return {
    authenticate: (token) => ({ token }),
    checkToken: (caller) => call('family', {}, caller),
    call,
    close() {},
  };
}
