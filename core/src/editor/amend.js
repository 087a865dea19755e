// Choosing the option that already stands fills in what is saved with it, so that a parent amends a plan and
// does not retype it.
import { groupBy, unique } from '../lists.js';
import { PLAN_FIELDS, isTimeField } from '../rules/fields.js';
import { daysOf, openDaysOf } from './days.js';
import { timeText } from './fields.js';
import {
  choiceGroupId,
  choiceGroups,
  chooseOption,
  dropSuggestedNotes,
  dropSuggestions,
  fieldId,
  groupIdOf,
  optionFieldIds,
  suggestText,
} from './form.js';
import { changeRepeat } from './repeat.js';

/** Those of `days` on which the chosen option already stands. */
const daysWithChosenOption = (form, days) =>
  days.filter(
    ({ child, option }) =>
      form.kind === 'dismissal' && option && option.id === form.choices[choiceGroupId(form, child)]?.optionId,
  );

const childCount = (days) => unique(days.map(({ childId }) => childId)).length;

/** The `values` saved in a field where the option stands. They are `clear` when one can be filled in for all. */
function savedIn(form, field, days) {
  const saved = daysWithChosenOption(form, days).filter(({ plan }) => plan[field]);
  const values = unique(saved.map(({ plan }) => plan[field]));
  // One child's note is never given to another.
  const forEveryChild = field !== 'note' || childCount(saved) === childCount(days);
  return { values, clear: values.length === 1 && forEveryChild };
}

/** The saved values that a field will replace on `days`, where they differ and so none was filled in. */
export function unfilledValues(form, field, days) {
  const { values, clear } = savedIn(form, field, days);
  return clear ? [] : values;
}

/** A quick look at the saved plans, which spares most taps from working out every day. */
function someChoiceStands({ choices, childIds, dates }, { planAt }) {
  const chosenIds = Object.values(choices).map((choice) => choice?.optionId);
  return childIds.some((childId) =>
    dates.some((date) => chosenIds.includes(planAt({ childId, date })?.optionId)),
  );
}

function fillSavedValues(start, source) {
  const fromPlans = Object.keys(start.suggestions).filter((id) => start.suggestions[id].from === 'plan');
  let form = dropSuggestions(start, fromPlans);
  if (!someChoiceStands(form, source)) return form;
  const days = openDaysOf(daysOf(form, source));
  for (const field of PLAN_FIELDS) {
    for (const [groupId, own] of groupBy(days, (day) => groupIdOf(start, field, day))) {
      const id = fieldId(field, groupId);
      const { values, clear } = savedIn(form, field, own);
      if (!clear || form.texts[id] !== undefined) continue;
      const text = isTimeField(field) ? timeText(source.wording, values[0], own) : values[0];
      form = suggestText(form, id, text, 'plan');
    }
  }
  return form;
}

/** The parent's own choice of option. What was filled in for the option before it goes with that option. */
export function pickOption(form, groupId, option, { family }) {
  const before = form.choices[groupId];
  if (!before || before.optionId === option.id) return chooseOption(form, groupId, option);
  const children = choiceGroups(form, family).find((group) => group.groupId === groupId)?.children ?? [];
  const cleared = dropSuggestedNotes(
    dropSuggestions(form, optionFieldIds(groupId)),
    children.map(({ id }) => id),
  );
  return chooseOption(cleared, groupId, option);
}

/** A note that was filled in for one kind of change does not go on to another. */
export const pickKind = (form, kind) =>
  kind === form.kind ? form : { ...dropSuggestedNotes(form, form.childIds), kind };

/**
 * Brings a repeat's ticks and the saved values in line with the form's children, dates, kind and options.
 * `source` is `childDay`'s, with a `wording`.
 */
export function settleForm(form, before, source) {
  const regrouped = form.childIds !== before.childIds || form.kind !== before.kind;
  const retick = form.repeat && regrouped && form.childIds.length > 0;
  return fillSavedValues(retick ? changeRepeat(form, {}, source) : form, source);
}
