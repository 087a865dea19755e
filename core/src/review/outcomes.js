// What became of sent items, set against their days as they are now.
import { savedOption } from '../day/childDay.js';
import { alreadyStands } from '../day/items.js';
import { sameValues } from '../rules/fields.js';
import { changesFor } from './changes.js';
import { askedFacts, gather, replacedFacts } from './groups.js';

/**
 * Most urgent first. 'missing' is unknown after a look-up that found nothing, and 'overtaken' was saved but
 * has been changed again since.
 */
export const STATES = ['failed', 'missing', 'unknown', 'submitting', 'overtaken', 'confirmed'];

function stateOf({ item, status, missing, restoredPlan }, day) {
  if (status !== 'confirmed') return status === 'unknown' && missing ? 'missing' : status;
  const stands = alreadyStands(item, day) && (!restoredPlan || sameValues(restoredPlan, day.plan));
  return stands || !day.plan ? 'confirmed' : 'overtaken';
}

function outcomeOf(draft, change, family) {
  const { restoredPlan } = draft;
  const state = stateOf(draft, change);
  return {
    ...change,
    // A saved plan keeps its option even if the school has since reworded it.
    ...(state === 'confirmed' && draft.item.kind === 'dismissal' && { chosen: change.option }),
    ...(restoredPlan && {
      usual: restoredPlan,
      usualOption: savedOption(family, change.school.id, restoredPlan),
    }),
    draft,
    state,
  };
}

/** Each draft as a change, with its `draft` and `state`. A saved restore has the usual plan that it restored. */
export const outcomesOf = (drafts, source) =>
  drafts.flatMap((draft) =>
    changesFor([draft.item], source).map((change) => outcomeOf(draft, change, source.family)),
  );

export const mostUrgent = (outcomes) =>
  STATES.find((state) => outcomes.some((outcome) => outcome.state === state));

export const isSaved = ({ draft }) => draft.status === 'confirmed';

/** The items of these drafts that the school has not confirmed, ready to be reviewed again. */
export const unconfirmedItems = (drafts) =>
  drafts
    .filter(({ status }) => status === 'failed' || status === 'unknown')
    .map(({ item: { key: _key, ...item } }) => item);

function outcomeFacts(outcome) {
  const { state, draft, plan, school, alerts } = outcome;
  const why = () => [
    school.id,
    draft.code,
    draft.details,
    draft.reason,
    plan?.changedBy,
    replacedFacts(outcome),
  ];
  return [state, askedFacts(outcome), state === 'confirmed' ? alerts.map(({ code }) => code) : why()];
}

/** Groups of outcomes that read the same, most urgent first. */
export const outcomeCards = (outcomes) =>
  gather(outcomes, outcomeFacts).sort(([a], [b]) => STATES.indexOf(a.state) - STATES.indexOf(b.state));
