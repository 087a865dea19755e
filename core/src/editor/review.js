import { findOption, optionsAt } from '../family.js';
import { groupBy } from '../lists.js';
import { checkReturn, checkSlot, fieldsOf, isRequestKind } from '../rules/item.js';
import { checkOption, checkOptionSeen } from '../rules/option.js';
import { readTypedField } from './fields.js';
import { EVERYONE, choiceScope, fieldId, scopeOf, textOf, unknownChildIds } from './form.js';
import { findProblems, slotsOf } from './slots.js';

/** The option that a choice stands for, unless the school has since removed or altered it. */
export function chosenOption(family, schoolId, choice) {
  const option = choice && findOption(family, schoolId, choice.optionId);
  return option && !checkOptionSeen(option, choice) ? option : undefined;
}

/** What is wrong with one group's choice of option, over that group's open slots. */
export function optionIssues(family, school, choice = {}, slots) {
  if (!optionsAt(family, school.id).length) return [{ problem: { code: 'options_none' }, slots }];
  const option = findOption(family, school.id, choice.optionId);
  return findProblems(slots, ({ day, clock }) => checkOption(option, choice, day, clock));
}

/** Why a slot cannot be changed whatever is typed. `planAt` gives undefined for a day not loaded. */
export const slotProblem = (kind, slot, planAt) =>
  checkSlot(kind, slot) ?? (planAt(slot) ? null : { code: 'plan_not_loaded' });

function selectionIssues(form, family, slots) {
  const issue = (code, id) => ({ problem: { code }, slots: [], fieldId: id });
  if (unknownChildIds(form, family).length) return [issue('child_unknown', 'children')];
  if (!form.childIds.length) return [issue('children_required', 'children')];
  return slots.length ? [] : [issue('dates_required', 'dates')];
}

function startRow(form, family, slot, planAt) {
  const before = planAt(slot);
  const item = { childId: slot.childId, date: slot.date, kind: form.kind };
  if (!isRequestKind(form.kind) && before?.version) item.baseVersion = before.version;
  const choice = form.kind === 'dismissal' ? form.choices[choiceScope(form, slot.child)] : undefined;
  const option = chosenOption(family, slot.school.id, choice);
  if (option) Object.assign(item, choice);
  return { ...slot, before, option, item, needs: fieldsOf(form.kind, option) };
}

/**
 * Turns the form into one row per child and date, each with the `item` to send and the plan `before` it,
 * and the `issues` that stop it, each with the `fieldId` that leads back to its field.
 */
export function reviewForm(form, { family, planAt, now }) {
  const rows = slotsOf(form, family, now).map((slot) => startRow(form, family, slot, planAt));
  const issues = selectionIssues(form, family, rows);
  const report = (id, found) => issues.push(...found.map((issue) => ({ ...issue, fieldId: id })));

  const blocks = findProblems(rows, (row) => slotProblem(form.kind, row, planAt));
  report('dates', blocks);
  const blockedRows = new Set(blocks.flatMap(({ slots }) => slots));
  const open = rows.filter((row) => !blockedRows.has(row));

  if (form.kind === 'dismissal') {
    for (const [scope, group] of groupBy(open, ({ child }) => choiceScope(form, child))) {
      report(fieldId('optionId', scope), optionIssues(family, group[0].school, form.choices[scope], group));
    }
  }

  // Only the fields that a row's option takes are read, so text left in a hidden field is never sent.
  const uses = open.flatMap((row) =>
    Object.entries(row.needs)
      .filter(([, need]) => need)
      .map(([field, need]) => ({ row, field, need, scope: scopeOf(form, field, row) })),
  );
  for (const [id, group] of groupBy(uses, ({ field, scope }) => fieldId(field, scope))) {
    const { field, scope } = group[0];
    const slots = group.map(({ row }) => row);
    const need = group.some((use) => use.need === 'required') ? 'required' : 'optional';
    const { value, issues: found } = readTypedField(field, textOf(form, field, scope), slots, need);
    report(id, found);
    if (value !== null) for (const row of slots) row.item[field] = value;
  }

  const outOfOrder = open.length > 0 && checkReturn(open[0].item);
  if (outOfOrder) report(fieldId('returnTime', EVERYONE), [{ problem: outOfOrder, slots: open }]);
  return { rows, issues };
}
