// Items that put days back as they were. Each function gives `{items, dropped}`, where `dropped` are the days
// that have to stay as they are.
import { dayId } from '../family.js';
import { FIELD_NAMES, sameValues } from '../rules/fields.js';
import { requestsTakenBy, setsPlan } from './changes.js';

/** An item for a day as it now stands, with the typed fields that `values` has. */
export const itemOn = ({ childId, date, plan }, kind, values = {}) => ({
  childId,
  date,
  kind,
  ...(plan?.version && { baseVersion: plan.version }),
  ...Object.fromEntries(FIELD_NAMES.filter((field) => values[field]).map((field) => [field, values[field]])),
});

export const planItem = (day, option, values) => ({
  ...itemOn(day, 'dismissal', values),
  optionId: option.id,
  optionVersion: option.version,
});

export const removalItem = (day, request) => ({ ...itemOn(day, 'remove'), requestId: request.id });

/** Where a school allows no restoring, the usual plan is asked for as an option. Null if that option is gone. */
function itemsForPlan(day, { plan, option, isUsual }) {
  if (isUsual && day.school.allowsRestoreUsual) return [itemOn(day, 'restore')];
  return option ? [planItem(day, option, plan)] : null;
}

function collect(days, itemsFor) {
  const found = days.map(itemsFor);
  return {
    items: found.flatMap((items) => items ?? []),
    dropped: days.filter((_day, index) => !found[index]),
  };
}

function itemsToUndo(outcome, before) {
  const { item, plan, requests } = outcome;
  if (outcome.state === 'overtaken') return null;
  if (setsPlan(outcome)) {
    const { isUsual } = before.plan;
    const same = isUsual === plan.isUsual && sameValues(before.plan, plan);
    return same ? [] : itemsForPlan(outcome, { ...before, isUsual });
  }
  const taken = requestsTakenBy({ item, requests: before.requests });
  // A restored request replaces the newer one by itself, so that one needs no removal.
  if (taken.length || item.kind === 'remove') {
    return taken
      .filter((request) => !sameValues(request, item))
      .map((request) => itemOn(outcome, request.kind, request));
  }
  return requestsTakenBy({ item, requests }).map((request) => removalItem(outcome, request));
}

/**
 * Gives each day that a send changed its previous plan and requests. `reviewed` are the send's changes as
 * Review showed them. A day that someone has changed again since is left alone.
 */
export function undoSend(outcomes, reviewed) {
  const before = new Map(reviewed.map((change) => [dayId(change), change]));
  const saved = outcomes.filter(
    (outcome) => outcome.draft.status === 'confirmed' && before.has(dayId(outcome)),
  );
  return collect(saved, (outcome) => itemsToUndo(outcome, before.get(dayId(outcome))));
}

/** Returns `days` to their usual plan, or removes their requests of one `kind`: all, or only `requestIds`. */
export const takeBack = (days, kind, requestIds = []) =>
  collect(days, (day) => {
    if (kind !== 'dismissal') {
      return day.requests
        .filter((request) => request.kind === kind && (!requestIds.length || requestIds.includes(request.id)))
        .map((request) => removalItem(day, request));
    }
    const usual = { plan: day.usual, option: day.usualOption, isUsual: true };
    return day.plan?.isUsual === false ? itemsForPlan(day, usual) : [];
  });
