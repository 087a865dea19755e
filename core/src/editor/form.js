// The Change Editor's form, as plain data. Every function here returns a new form.
import { findChild, schoolOf, slotId } from '../family.js';
import { groupBy, toggled, unique } from '../lists.js';
import { optionVersion } from '../rules/option.js';

export const NOTE_MODES = ['shared', 'child', 'day'];

/** Choices and texts belong to a scope: everyone, one school, one child or one date. */
export const EVERYONE = 'all';
export const schoolScope = (schoolId) => `school:${schoolId}`;
const childScope = (childId) => `child:${childId}`;
export const fieldId = (field, scope) => `${field}@${scope}`;

export const emptyForm = (start) => ({
  kind: 'dismissal',
  childIds: [],
  dates: [],
  leftOut: [],
  splitSchoolIds: [],
  choices: {},
  texts: {},
  noteMode: 'shared',
  ...start,
});

export const textOf = (form, field, scope) => form.texts[fieldId(field, scope)] ?? '';

export const choiceScope = (form, child) =>
  form.splitSchoolIds.includes(child.schoolId) ? childScope(child.id) : schoolScope(child.schoolId);

export const noteScope = ({ noteMode }, { childId, date }) =>
  ({ shared: EVERYONE, child: childScope(childId), day: `date:${date}` })[noteMode];

/** The scope whose text fills `field` for one child on one date. */
export function scopeOf(form, field, { child, date }) {
  if (field === 'note') return noteScope(form, { childId: child.id, date });
  return form.kind === 'dismissal' ? choiceScope(form, child) : EVERYONE;
}

export const chosenChildren = (form, family) =>
  family.children.filter(({ id }) => form.childIds.includes(id));

/** The children who share one choice of option: siblings at one school, unless the parent split them. */
export const choiceGroups = (form, family) =>
  [...groupBy(chosenChildren(form, family), (child) => choiceScope(form, child))].map(
    ([scope, children]) => ({
      scope,
      children,
      school: schoolOf(family, children[0]),
    }),
  );

export const hasEdits = (form) =>
  Object.keys(form.choices).length > 0 || Object.values(form.texts).some(Boolean);

export const setText = (form, id, text) => ({ ...form, texts: { ...form.texts, [id]: text } });

export const chooseOption = (form, scope, option, version = optionVersion(option)) => ({
  ...form,
  choices: { ...form.choices, [scope]: { optionId: option.id, optionVersion: version } },
});

// Choosing a child or date anew brings back whatever of it was left out.
function withSelection(form, childIds, dates) {
  const leftOut = form.leftOut.filter(
    ({ childId, date }) => childIds.includes(childId) && dates.includes(date),
  );
  return { ...form, childIds, dates, leftOut };
}

export const toggleChild = (form, childId) =>
  withSelection(form, toggled(form.childIds, childId), form.dates);

export const toggleDate = (form, date) =>
  withSelection(form, form.childIds, toggled(form.dates, date).sort());

/** Drops some children's dates. A date that no chosen child is left on is unchosen. */
export function leaveOut(form, slots) {
  const leftOut = [...form.leftOut, ...slots.map(({ childId, date }) => ({ childId, date }))];
  const ids = new Set(leftOut.map(slotId));
  const dates = form.dates.filter((date) =>
    form.childIds.some((childId) => !ids.has(slotId({ childId, date }))),
  );
  return withSelection({ ...form, leftOut }, form.childIds, dates);
}

/** Narrows the form to exactly these children's dates. */
export function keepOnly(form, slots) {
  const childIds = unique(slots.map(({ childId }) => childId));
  const dates = unique(slots.map(({ date }) => date)).sort();
  const wanted = new Set(slots.map(slotId));
  const leftOut = childIds
    .flatMap((childId) => dates.map((date) => ({ childId, date })))
    .filter((slot) => !wanted.has(slotId(slot)));
  return { ...form, childIds, dates, leftOut };
}

export const includeAll = (form) => ({ ...form, leftOut: [] });

/** The typed fields that go with a choice of option. */
export const DISMISSAL_TEXTS = ['earlyTime', 'carNumber'];

/** Gives the scope `to` the choice and texts of `from`, or empties it when there is no `from`. */
function copyScope(form, from, to) {
  const { [to]: _replaced, ...choices } = form.choices;
  const texts = { ...form.texts };
  for (const field of DISMISSAL_TEXTS) texts[fieldId(field, to)] = textOf(form, field, from);
  return { ...form, texts, choices: form.choices[from] ? { ...choices, [to]: form.choices[from] } : choices };
}

export const clearScope = (form, scope) => copyScope(form, null, scope);

/** Splitting starts each sibling from the shared choice; sharing again starts from the first sibling's. */
export function toggleSplit(form, family, schoolId) {
  const scopes = chosenChildren(form, family)
    .filter((child) => child.schoolId === schoolId)
    .map((child) => childScope(child.id));
  const next = { ...form, splitSchoolIds: toggled(form.splitSchoolIds, schoolId) };
  if (form.splitSchoolIds.includes(schoolId)) return copyScope(next, scopes[0], schoolScope(schoolId));
  return scopes.reduce((result, scope) => copyScope(result, schoolScope(schoolId), scope), next);
}

/** Notes that have no text yet in the new mode start from the shared note, so that it is not lost. */
export function setNoteMode(form, noteMode) {
  const next = { ...form, noteMode };
  const shared = form.noteMode === 'shared' && textOf(form, 'note', EVERYONE);
  if (!shared) return next;
  const scopes = form.childIds.flatMap((childId) =>
    form.dates.map((date) => noteScope(next, { childId, date })),
  );
  return unique(scopes)
    .filter((scope) => !textOf(form, 'note', scope))
    .reduce((result, scope) => setText(result, fieldId('note', scope), shared), next);
}

/** The chosen children that this account does not have, as a link or an old draft can name. */
export const unknownChildIds = (form, family) => form.childIds.filter((id) => !findChild(family, id));
