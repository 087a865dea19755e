// Routines and presets use the editor's form with one child and no dates. Their slots are weekdays.
import { findChild, schoolOf } from '../family.js';
import { checkReturn, fieldsOf } from '../rules/item.js';
import { routineDay } from '../rules/routine.js';
import { readTypedField } from './fields.js';
import { EVERYONE, choiceScope, fieldId, scopeOf, textOf } from './form.js';
import { chosenOption, optionIssues } from './review.js';

export const weekdaySlots = (child, school, weekdays) =>
  weekdays.map((weekday) => ({ childId: child.id, child, school, day: routineDay(school, weekday) }));

/** The form's `child` and `school`, and its `choice` with that choice's `scope` and `option`. */
export function subjectOf(form, family) {
  // A preset's stand-in child can leave the account while its form is open.
  const child = findChild(family, form.childIds[0]) ?? family.children[0];
  const scope = choiceScope(form, child);
  const choice = form.kind === 'dismissal' ? form.choices[scope] : undefined;
  const option = chosenOption(family, child.schoolId, choice);
  return { child, school: schoolOf(family, child), scope, choice, option };
}

/** The clean `fields` that the form holds, and the ids of the `faulty` fields, in their order on screen. */
export function readUndated(form, family, slots) {
  const { child, school, scope, choice, option } = subjectOf(form, family);
  const fields = { ...choice };
  const faulty = [];
  if (form.kind === 'dismissal' && optionIssues(family, school, choice, slots).length) {
    faulty.push(fieldId('optionId', scope));
  }
  for (const [field, need] of Object.entries(fieldsOf(form.kind, option)).filter(([, taken]) => taken)) {
    const textScope = scopeOf(form, field, { child });
    const { value, issues } = readTypedField(field, textOf(form, field, textScope), slots, need);
    if (issues.length) faulty.push(fieldId(field, textScope));
    else if (value !== null) fields[field] = value;
  }
  if (checkReturn(fields)) faulty.push(fieldId('returnTime', EVERYONE));
  return { fields, faulty };
}

const contentOf = ({ texts, ...shape }) =>
  JSON.stringify([shape, Object.entries(texts).filter(([, text]) => text)]);

export const differs = (form, start) => contentOf(form) !== contentOf(start);
