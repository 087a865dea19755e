import { LIMITS } from '../api/calls.js';
import { isDate } from '../calendar/dates.js';
import { findChild } from '../family.js';
import { unique } from '../lists.js';
import { FIELD_NAMES } from '../rules/fields.js';
import { CHANGE_KINDS } from '../rules/item.js';
import { settleForm } from './amend.js';
import { fillForm } from './fill.js';
import { chosenChildren, emptyForm } from './form.js';
import { applyPreset } from './preset.js';

export const allOf = (param) => unique([param ?? []].flat().filter(Boolean));
export const firstOf = (param) => allOf(param)[0];

/**
 * The form that a link's parameters ask for. `problems` are codes for what could not be used; unknown
 * parameters are ignored. `context` is fillForm's, with the device's `presets`.
 */
export function formForLink(params, context) {
  const { family, presets } = context;
  const problems = [];
  const usable = (values, isUsable, code) => {
    const good = values.filter(isUsable);
    if (good.length < values.length) problems.push(code);
    return good;
  };

  const asked = allOf(params.child);
  const onlyChild = !asked.length && family.children.length === 1 ? [family.children[0].id] : [];
  const childIds = usable([...asked, ...onlyChild], (id) => findChild(family, id), 'link_child');
  const isUsableDate = (date, index) => isDate(date) && index < LIMITS.daysPerRange;
  const dates = usable(allOf(params.date), isUsableDate, 'link_date').sort();
  const [kind = 'dismissal'] = usable(allOf(params.kind), (name) => CHANGE_KINDS.includes(name), 'link_kind');
  const form = emptyForm({ childIds, dates });
  // A link that names only other children is another family's, and so are its car number and note.
  if (asked.length && !childIds.length) return { form, skipped: [], problems };

  const presetId = firstOf(params.preset);
  const preset = presets.find(({ id }) => id === presetId);
  if (preset) return { ...applyPreset(form, preset, context), problems };
  if (presetId) problems.push('link_preset');

  const schoolIds = unique(chosenChildren(form, family).map((child) => child.schoolId));
  const schoolId = firstOf(params.school) ?? (schoolIds.length === 1 ? schoolIds[0] : null);
  const fields = Object.fromEntries(FIELD_NAMES.map((name) => [name, firstOf(params[name])]));
  fields.optionId = firstOf(params.option);
  const filled = fillForm(form, { kind, schoolId, fields }, { ...context, typed: true });
  return { form: settleForm(filled.form, form, context), skipped: filled.skipped, problems };
}
