import { earliest, latest } from '../calendar/clock.js';
import { SCHOOL_WEEKDAYS } from '../calendar/dates.js';
import { REQUEST_KINDS } from '../rules/item.js';
import { checkOptionOffered } from '../rules/option.js';
import { foldText, readWithin } from '../rules/text.js';
import { fillForm } from './fill.js';
import {
  EVERYONE,
  choiceGroupId,
  chosenChildren,
  dropSuggestedNotes,
  dropSuggestions,
  emptyForm,
  fieldId,
  noteIds,
  setNoteMode,
  suggestText,
} from './form.js';
import { readUndated, subjectOf, routineDays } from './undated.js';

export const PRESET_KINDS = ['dismissal', ...REQUEST_KINDS];
export const PRESET_NAME_LIMIT = 40;
const NAME_ID = fieldId('name', EVERYONE);
const NOTE_ID = fieldId('note', EVERYONE);

/** Reads a name into `{value}` or `{problem}`. Voice finds a preset by name, so no two may sound the same. */
export function readPresetName(text, otherPresets) {
  const { value, problem } = readWithin(text, PRESET_NAME_LIMIT);
  if (!value) return { problem: problem ?? { code: 'preset_name_required' } };
  const taken = otherPresets.some(({ name }) => foldText(name) === foldText(value));
  return taken ? { problem: { code: 'preset_name_taken' } } : { value };
}

/** A preset is for a school and no one child, so the school's first child stands in. */
export const atSchool = (form, family, schoolId) => ({
  ...form,
  childIds: [(family.children.find((child) => child.schoolId === schoolId) ?? family.children[0]).id],
});

/** Each ordinary weekday of each of the family's children at the preset's school. */
export function presetWeek(form, family) {
  const { school } = subjectOf(form, family);
  return family.children
    .filter((child) => child.schoolId === school.id)
    .flatMap((child) => routineDays(child, school, SCHOOL_WEEKDAYS));
}

/** One day with the widest hours of any that offers the option: whether it suits a date is judged on applying. */
export function presetDays(form, family) {
  const { option } = subjectOf(form, family);
  const week = presetWeek(form, family);
  const offered = week.filter((day) => !option || !checkOptionOffered(option, day));
  const days = offered.length ? offered : week;
  const widest = (name, pick) => {
    const times = days.map(({ hours }) => hours[name]);
    return times.every(Boolean) ? pick(times) : null;
  };
  const hours = {
    startTime: widest('startTime', earliest),
    dismissalTime: widest('dismissalTime', latest),
    latestEarlyTime: widest('latestEarlyTime', latest),
  };
  return [{ ...days[0], hours: { ...days[0].hours, ...hours } }];
}

/** A preset that knows its option's label goes by that, and so outlasts an edit to the option's hint or rules. */
const byLabel = (preset) =>
  preset.fields.optionLabel ? { ...preset, fields: { ...preset.fields, optionVersion: undefined } } : preset;

/** Gives the preset's note to the children who took the preset, and to no other. */
function withPresetNote(form, note, childIds) {
  if (!note) return form;
  const next = setNoteMode(form, childIds.length < form.childIds.length ? 'child' : 'shared');
  return noteIds(next, childIds).reduce((result, id) => suggestText(result, id, note, 'preset'), next);
}

/** Takes back the note that was filled in earlier for `childIds`. The other children keep theirs. */
function withoutEarlierNote(form, childIds) {
  if (childIds.length === form.childIds.length) return dropSuggestedNotes(form, childIds);
  const sharesOne = form.noteMode === 'shared' && form.suggestions[NOTE_ID]?.text;
  const next = childIds.length && sharesOne ? setNoteMode(form, 'child') : form;
  return dropSuggestions(next, noteIds(next, childIds, 'child'));
}

/** Fills the form from a preset, in place of what an earlier one filled. It gives and takes what `fillForm` does. */
export function applyPreset(start, preset, context) {
  const { kind, schoolId, fields } = byLabel(preset);
  const { note, ...otherFields } = fields;
  const idsOf = (children) => children.map(({ id }) => id);
  const reached = chosenChildren(start, context.family).filter(
    (child) => kind !== 'dismissal' || child.schoolId === schoolId,
  );
  const { form, skipped } = fillForm(
    withoutEarlierNote(start, idsOf(reached)),
    { kind, schoolId, fields: otherFields },
    { ...context, onlyWhatFits: true, suggestedFrom: 'preset' },
  );
  const hasChoice = (child) => kind !== 'dismissal' || Boolean(form.choices[choiceGroupId(form, child)]);
  const takers = reached.filter(hasChoice);
  // A child at another school who already has an option needs no word about this preset.
  const isSettled = ({ error: { problem, days } }) =>
    problem.code === 'option_other_school' && takers.length && days.every(({ child }) => hasChoice(child));
  const refused = !takers.length && skipped.some(({ field }) => field === 'optionId');
  return {
    form: refused ? form : withPresetNote(form, note, idsOf(takers)),
    skipped: skipped.filter((skip) => !isSettled(skip)),
  };
}

/** The form for a saved preset, or an empty one. `context` is fillForm's. */
export function formForPreset(preset, context) {
  const empty = atSchool(
    emptyForm({ texts: { [NAME_ID]: preset?.name ?? '' } }),
    context.family,
    preset?.schoolId,
  );
  if (!preset) return { form: empty, skipped: [] };
  return fillForm(empty, byLabel(preset), context);
}

/** The preset's `values` that the form holds, and the `invalidIds` of those in error. */
export function readPreset(form, family, otherPresets) {
  const { value: name } = readPresetName(form.texts[NAME_ID], otherPresets);
  const { fields, invalidIds } = readUndated(form, family, presetDays(form, family));
  const { school, option } = subjectOf(form, family);
  if (option) fields.optionLabel = option.label;
  return {
    values: { name, kind: form.kind, schoolId: school.id, fields },
    invalidIds: name ? invalidIds : [NAME_ID, ...invalidIds],
  };
}
