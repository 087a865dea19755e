// Filling the form from a preset, a link or a draft. Filling never sends anything.
import { findChild, findOption } from '../family.js';
import { TIME_CHECKS, fieldsOf } from '../rules/item.js';
import { checkOptionSeen } from '../rules/option.js';
import { readTypedField, timeText } from './fields.js';
import {
  DISMISSAL_TEXTS,
  EVERYONE,
  choiceGroups,
  chooseOption,
  clearScope,
  emptyForm,
  fieldId,
  keepOnly,
  schoolScope,
  setText,
} from './form.js';
import { optionIssues } from './review.js';
import { openSlotsOf, slotsOf } from './slots.js';

/**
 * Puts `{kind, schoolId, fields}` into the form for its chosen children and dates, and lists what was
 * `skipped` as `{field, issue}`. With `onlyWhatFits`, a value that breaks a rule is left empty; without,
 * it is entered and the editor shows its error. With `typed`, times are text as a person would type it.
 */
export function fillForm(start, { kind, schoolId, fields }, { family, now, wording, onlyWhatFits, typed }) {
  let form = { ...start, kind };
  const skipped = [];
  const skip = (field, code, slots, partial) =>
    skipped.push({ field, issue: { problem: { code }, slots, partial } });
  const allSlots = slotsOf(form, family, now);

  function fillText(field, scope, slots, need) {
    const value = fields[field] ?? '';
    let text = value && TIME_CHECKS[field] && !typed ? timeText(wording, value, slots) : value;
    if (text && !need) skip(field, 'field_unsupported', slots);
    const [issue] = text && need && onlyWhatFits ? readTypedField(field, text, slots, need).issues : [];
    if (issue) skipped.push({ field, issue });
    if (issue || !need) text = '';
    form = setText(form, fieldId(field, scope), text);
  }

  function fillGroup({ scope, school, children }) {
    const slots = openSlotsOf(allSlots, children);
    // An option and a car number mean something only at their own school.
    if (school.id !== schoolId) return skip('optionId', 'option_other_school', slots, slots.length > 0);
    const option = findOption(family, schoolId, fields.optionId);
    const gone = checkOptionSeen(option, fields);
    const [issue] = gone ? [{ problem: gone, slots }] : optionIssues(family, school, fields, slots);
    if (!option || (issue && onlyWhatFits)) {
      skipped.push({ field: 'optionId', issue });
      form = clearScope(form, scope);
      return;
    }
    // With the version that was seen, an option that has changed since must be chosen again.
    form = chooseOption(form, scope, option, fields.optionVersion);
    for (const field of DISMISSAL_TEXTS) fillText(field, scope, slots, fieldsOf(kind, option)[field]);
  }

  if (kind === 'dismissal') {
    const groups = choiceGroups(form, family);
    const school = family.schools.find(({ id }) => id === schoolId);
    // Until a child is chosen, the choice waits at its school.
    if (!groups.length && school) groups.push({ scope: schoolScope(schoolId), school, children: [] });
    if (fields.optionId) groups.forEach(fillGroup);
    else if (typed) {
      // The texts wait, hidden, for the parent to choose an option that takes them.
      for (const { scope } of groups.filter((group) => group.school === school)) {
        for (const field of DISMISSAL_TEXTS) fillText(field, scope, [], 'optional');
      }
    }
  } else {
    const needs = Object.entries(fieldsOf(kind)).filter(([field]) => field !== 'note');
    for (const [field, need] of needs) fillText(field, EVERYONE, openSlotsOf(allSlots), need);
  }
  if (fields.note) form = setText({ ...form, noteMode: 'shared' }, fieldId('note', EVERYONE), fields.note);
  return { form, skipped };
}

/** Drafts that ask for the same thing at the same school have the same signature. */
export function signatureOf(family, { key: _key, date: _date, baseVersion: _version, childId, ...fields }) {
  return JSON.stringify([findChild(family, childId)?.schoolId, fields]);
}

/** The form for items of one signature, on exactly their children and dates. */
export function formForItems(items, context) {
  const [fields] = items;
  const schoolId = findChild(context.family, fields.childId)?.schoolId;
  return fillForm(keepOnly(emptyForm(), items), { kind: fields.kind, schoolId, fields }, context);
}
