// Filling the form from a preset, a link or a draft. Filling never sends anything.
import { findOption } from '../family.js';
import { OPTION_FIELDS, fieldsOf, isTimeField } from '../rules/fields.js';
import { checkSavedOption } from '../rules/option.js';
import { readTypedField, timeText } from './fields.js';
import {
  EVERYONE,
  choiceGroups,
  chooseOption,
  clearGroup,
  fieldId,
  schoolGroupId,
  setText,
  suggestText,
  textOf,
} from './form.js';
import { optionErrors } from './review.js';
import { openDaysOf, daysOf } from './days.js';

/** The first of `errors`, unless some day is spared by them all, and so can be kept by dropping the others. */
const onEveryDay = (errors) => errors.find(({ droppable }) => !droppable);

/**
 * Puts `{kind, schoolId, fields}` into the form for its chosen children and dates, and lists what was
 * `skipped` as `{field, error}`. A value that breaks a rule is entered, and the editor shows its error.
 *
 * `context` is `childDay`'s source with a `wording`, and any of:
 * - `onlyWhatFits`: a value that fits none of the days is left empty.
 * - `typed`: times are text as a person would type it, and a field that is not given is left alone.
 * - `suggestedFrom`: the texts are suggestions; see `suggestText`.
 */
export function fillForm(start, { kind, schoolId, fields }, context) {
  const { family, wording, onlyWhatFits, typed, suggestedFrom } = context;
  let form = { ...start, kind };
  const skipped = [];
  const skip = (field, code, days, partial) =>
    skipped.push({ field, error: { problem: { code }, days, partial } });
  const allDays = daysOf(form, context);

  function fillText(field, groupId, days, need) {
    const value = fields[field] ?? '';
    if (typed && !value) return;
    let text = value && isTimeField(field) && !typed ? timeText(wording, value, days) : value;
    if (text && !need) skip(field, 'field_unsupported', days);
    const error = text && need && onlyWhatFits && onEveryDay(readTypedField(field, text, days, need).errors);
    if (error) skipped.push({ field, error });
    if (error || !need) text = '';
    const id = fieldId(field, groupId);
    form = suggestedFrom ? suggestText(form, id, text, suggestedFrom) : setText(form, id, text);
  }

  /** Keeps the texts in hidden fields, so that they show once the parent chooses an option that takes them. */
  function fillHidden(groupId, days) {
    for (const field of OPTION_FIELDS) fillText(field, groupId, days, 'optional');
  }

  function fillGroup({ groupId, school, children }) {
    const days = openDaysOf(allDays, children);
    // An option and a car number mean something only at their own school.
    if (school.id !== schoolId) return skip('optionId', 'option_other_school', days, days.length > 0);
    const option = findOption(family, schoolId, fields.optionId);
    const gone = checkSavedOption(option, fields);
    const refusal = gone
      ? { problem: gone, days }
      : onlyWhatFits && onEveryDay(optionErrors(family, school, { optionId: option.id }, days));
    if (refusal) {
      skipped.push({ field: 'optionId', error: refusal });
      form = clearGroup(form, groupId);
      if (!onlyWhatFits) fillHidden(groupId, days);
      return;
    }
    // With the version that was seen, an option that has changed since must be chosen again.
    form = chooseOption(form, groupId, option, fields.optionVersion);
    for (const field of OPTION_FIELDS) fillText(field, groupId, days, fieldsOf(kind, option)[field]);
  }

  if (kind === 'dismissal') {
    const groups = choiceGroups(form, family);
    const school = family.schools.find(({ id }) => id === schoolId);
    // With no child chosen yet, keep the choice under its school, for the child who is ticked later.
    if (!groups.length && school) groups.push({ groupId: schoolGroupId(schoolId), school, children: [] });
    if (fields.optionId) groups.forEach(fillGroup);
    else if (typed) {
      for (const { groupId } of groups.filter((group) => group.school === school)) fillHidden(groupId, []);
    }
  } else {
    const needs = Object.entries(fieldsOf(kind)).filter(([field]) => field !== 'note');
    for (const [field, need] of needs) fillText(field, EVERYONE, openDaysOf(allDays), need);
  }
  if (fields.note) form = { ...form, noteMode: 'shared' };
  if (fields.note || !textOf(form, 'note', EVERYONE)) fillText('note', EVERYONE, [], 'optional');
  return { form, skipped };
}
