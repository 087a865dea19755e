import { isOutdated } from '../day/items.js';
import { dayId, findOption, optionsAt } from '../family.js';
import { groupBy } from '../lists.js';
import { fieldsOf } from '../rules/fields.js';
import { checkDay, checkReturn } from '../rules/item.js';
import { checkOption, checkOptionSeen } from '../rules/option.js';
import { readTypedField } from './fields.js';
import { EVERYONE, choiceGroupId, fieldId, groupIdOf, textOf, unknownChildIds } from './form.js';
import { findProblems, daysOf } from './days.js';

/** The option that a choice stands for, unless the school has since removed or altered it. */
export function chosenOption(family, schoolId, choice) {
  const option = choice && findOption(family, schoolId, choice.optionId);
  return option && !checkOptionSeen(option, choice) ? option : undefined;
}

/** What is wrong with one group's choice of option, over that group's open days. */
export function optionErrors(family, school, choice = {}, days) {
  if (!optionsAt(family, school.id).length) return [{ problem: { code: 'options_none' }, days }];
  const option = findOption(family, school.id, choice.optionId);
  return findProblems(days, (day) => checkOption(option, choice, day));
}

/** Why a day cannot be changed whatever is typed. */
export const dayProblem = (kind, day) =>
  checkDay(kind, day) ?? (day.plan ? null : { code: 'plan_not_loaded' });

function selectionErrors(form, family, days) {
  const error = (code, id) => ({ problem: { code }, days: [], fieldId: id });
  if (unknownChildIds(form, family).length) return [error('child_unknown', 'children')];
  if (!form.childIds.length) return [error('children_required', 'children')];
  if (form.repeat && !form.repeat.until) return [error('repeat_unfinished', 'dates')];
  return days.length ? [] : [error('dates_required', 'dates')];
}

function startChange(form, family, day) {
  const item = { childId: day.childId, date: day.date, kind: form.kind };
  const baseVersion = form.seenVersions[dayId(day)] ?? day.plan?.version;
  if (baseVersion) item.baseVersion = baseVersion;
  const choice = form.kind === 'dismissal' ? form.choices[choiceGroupId(form, day.child)] : undefined;
  const chosen = chosenOption(family, day.school.id, choice);
  if (chosen) Object.assign(item, choice);
  return { ...day, chosen, item, needs: fieldsOf(form.kind, chosen) };
}

const leadingTo = (id, errors) => errors.map((error) => ({ ...error, fieldId: id }));

/**
 * All of the form but its typed text: its `changes`, those that are `open`, their `errors` so far, and the
 * `fields` that they take, each with its days.
 */
export function readChoices(form, family, formDays) {
  const changes = formDays.map((day) => startChange(form, family, day));
  const errors = selectionErrors(form, family, changes);
  const report = (id, found) => errors.push(...leadingTo(id, found));

  const blocks = findProblems(changes, (change) => dayProblem(form.kind, change));
  report('dates', blocks);
  const blocked = new Set(blocks.flatMap(({ days }) => days));
  const open = changes.filter((change) => !blocked.has(change));

  if (form.kind === 'dismissal') {
    for (const [groupId, group] of groupBy(open, ({ child }) => choiceGroupId(form, child))) {
      report(
        fieldId('optionId', groupId),
        optionErrors(family, group[0].school, form.choices[groupId], group),
      );
    }
  }

  // Only the fields that a day's option takes are read, so text left in a hidden field is never sent.
  const uses = open.flatMap((change) =>
    Object.entries(change.needs).map(([field, need]) => ({
      change,
      field,
      need,
      groupId: groupIdOf(form, field, change),
    })),
  );
  const fields = [...groupBy(uses, ({ field, groupId }) => fieldId(field, groupId))].map(([id, group]) => ({
    id,
    field: group[0].field,
    groupId: group[0].groupId,
    days: group.map(({ change }) => change),
    need: group.some((use) => use.need === 'required') ? 'required' : 'optional',
  }));
  return { changes, open, errors, fields };
}

/** Each of `readChoices`' fields, with the `value` and `errors` of its text. */
export const readTexts = (form, fields) =>
  fields.map((use) => ({
    ...use,
    ...readTypedField(use.field, textOf(form, use.field, use.groupId), use.days, use.need),
  }));

/**
 * Turns the form into `changes`: each is a day with the `item` to send for it and the `chosen` option.
 * `errors` stop it, each with the `fieldId` that leads back to its field. `conflicts` are the changes whose
 * day someone has altered since the parent began editing.
 */
export function reviewForm(form, source) {
  const { changes, open, errors, fields } = readChoices(form, source.family, daysOf(form, source));
  for (const { id, field, days, value, errors: found } of readTexts(form, fields)) {
    errors.push(...leadingTo(id, found));
    if (value !== null) for (const change of days) change.item[field] = value;
  }

  const outOfOrder = open.length > 0 && checkReturn(open[0].item);
  if (outOfOrder) errors.push({ problem: outOfOrder, days: open, fieldId: fieldId('returnTime', EVERYONE) });
  return { changes, errors, conflicts: open.filter((change) => isOutdated(change.item, change)) };
}
