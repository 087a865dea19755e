import { earliest, latest } from '../calendar/clock.js';
import { SCHOOL_WEEKDAYS } from '../calendar/dates.js';
import { foldText, readWithin } from '../rules/text.js';
import { fillForm } from './fill.js';
import { EVERYONE, emptyForm, fieldId } from './form.js';
import { readUndated, subjectOf, routineDays } from './undated.js';

export const PRESET_NAME_LIMIT = 40;
const NAME_ID = fieldId('name', EVERYONE);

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

/** One day with the school week's widest hours: whether a time suits a date is judged on applying. */
export function presetDays(form, family) {
  const { child, school, option } = subjectOf(form, family);
  const days = routineDays(child, school, option?.weekdays?.length ? option.weekdays : SCHOOL_WEEKDAYS);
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

/** The form for a saved preset, or an empty one. `context` is fillForm's. */
export function formForPreset(preset, context) {
  const empty = atSchool(
    emptyForm({ texts: { [NAME_ID]: preset?.name ?? '' } }),
    context.family,
    preset?.schoolId,
  );
  if (!preset) return { form: empty, skipped: [] };
  return fillForm(empty, preset, context);
}

/** The preset's `values` that the form holds, and the `invalidIds` of those in error. */
export function readPreset(form, family, otherPresets) {
  const { value: name } = readPresetName(form.texts[NAME_ID], otherPresets);
  const { fields, invalidIds } = readUndated(form, family, presetDays(form, family));
  return {
    values: { name, kind: form.kind, schoolId: subjectOf(form, family).school.id, fields },
    invalidIds: name ? invalidIds : [NAME_ID, ...invalidIds],
  };
}
