// Routines and presets use the editor's form with one child and no dates. Their days are weekdays.
import { findChild, schoolOf } from '../family.js';
import { fieldsOf } from '../rules/fields.js';
import { checkReturn } from '../rules/item.js';
import { routineDay } from '../rules/routine.js';
import { readTypedField } from './fields.js';
import { EVERYONE, choiceGroupId, fieldId, groupIdOf, textOf } from './form.js';
import { chosenOption, optionErrors } from './review.js';

export const routineDays = (child, school, weekdays) =>
  weekdays.map((weekday) => routineDay({ child, school }, weekday));

/** The form's `child` and `school`, and its `choice` with that choice's `groupId` and `option`. */
export function subjectOf(form, family) {
  // A preset's stand-in child can leave the account while its form is open.
  const child = findChild(family, form.childIds[0]) ?? family.children[0];
  const groupId = choiceGroupId(form, child);
  const choice = form.kind === 'dismissal' ? form.choices[groupId] : undefined;
  const option = chosenOption(family, child.schoolId, choice);
  return { child, school: schoolOf(family, child), groupId, choice, option };
}

/** The clean `fields` that the form holds, and the `invalidIds` of those in error, in their order on screen. */
export function readUndated(form, family, days) {
  const { child, school, groupId, choice, option } = subjectOf(form, family);
  const fields = { ...choice };
  const invalidIds = [];
  if (form.kind === 'dismissal' && optionErrors(family, school, choice, days).length) {
    invalidIds.push(fieldId('optionId', groupId));
  }
  for (const [field, need] of Object.entries(fieldsOf(form.kind, option))) {
    const textGroupId = groupIdOf(form, field, { child });
    const { value, errors } = readTypedField(field, textOf(form, field, textGroupId), days, need);
    if (errors.length) invalidIds.push(fieldId(field, textGroupId));
    else if (value !== null) fields[field] = value;
  }
  if (checkReturn(fields)) invalidIds.push(fieldId('returnTime', EVERYONE));
  return { fields, invalidIds };
}

const contentOf = ({ texts, ...shape }) =>
  JSON.stringify([shape, Object.entries(texts).filter(([, text]) => text)]);

export const differs = (form, start) => contentOf(form) !== contentOf(start);
