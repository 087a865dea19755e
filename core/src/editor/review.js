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

/**
 * Turns the form into `changes`: each is a day with the `item` to send for it and the `chosen` option.
 * `errors` stop it, each with the `fieldId` that leads back to its field. `conflicts` are the changes whose
 * day someone has altered since the parent began editing. A caller that already has the form's days may pass them.
 */
export function reviewForm(form, source, formDays = daysOf(form, source)) {
  const { family } = source;
  const changes = formDays.map((day) => startChange(form, family, day));
  const errors = selectionErrors(form, family, changes);
  const report = (id, found) => errors.push(...found.map((error) => ({ ...error, fieldId: id })));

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
  for (const [id, group] of groupBy(uses, ({ field, groupId }) => fieldId(field, groupId))) {
    const { field, groupId } = group[0];
    const days = group.map(({ change }) => change);
    const need = group.some((use) => use.need === 'required') ? 'required' : 'optional';
    const { value, errors: found } = readTypedField(field, textOf(form, field, groupId), days, need);
    report(id, found);
    if (value !== null) for (const change of days) change.item[field] = value;
  }

  const outOfOrder = open.length > 0 && checkReturn(open[0].item);
  if (outOfOrder) report(fieldId('returnTime', EVERYONE), [{ problem: outOfOrder, days: open }]);
  return { changes, errors, conflicts: open.filter((change) => isOutdated(change.item, change)) };
}
