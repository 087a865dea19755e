// The Change Editor's form, as plain data. Every function here returns a new form.
import { findChild, schoolOf, dayId } from '../family.js';
import { groupBy, toggled, unique } from '../lists.js';
import { OPTION_FIELDS } from '../rules/fields.js';

export const NOTE_MODES = ['shared', 'child', 'day'];

/** Choices and texts belong to a group: everyone, one school, one child or one date. */
export const EVERYONE = 'all';
export const schoolGroupId = (schoolId) => `school:${schoolId}`;
const childGroupId = (childId) => `child:${childId}`;
export const fieldId = (field, groupId) => `${field}@${groupId}`;

export const emptyForm = (start) => ({
  kind: 'dismissal',
  childIds: [],
  dates: [],
  leftOut: [],
  splitSchoolIds: [],
  choices: {},
  texts: {},
  noteMode: 'shared',
  /** By day id, the version that the parent began editing from. */
  seenVersions: {},
  ...start,
});

export const textOf = (form, field, groupId) => form.texts[fieldId(field, groupId)] ?? '';

export const choiceGroupId = (form, child) =>
  form.splitSchoolIds.includes(child.schoolId) ? childGroupId(child.id) : schoolGroupId(child.schoolId);

export const noteGroupId = ({ noteMode }, { childId, date }) =>
  ({ shared: EVERYONE, child: childGroupId(childId), hours: `date:${date}` })[noteMode];

/** The group whose text fills `field` for one child on one date. */
export function groupIdOf(form, field, { child, date }) {
  if (field === 'note') return noteGroupId(form, { childId: child.id, date });
  return form.kind === 'dismissal' ? choiceGroupId(form, child) : EVERYONE;
}

export const chosenChildren = (form, family) =>
  family.children.filter(({ id }) => form.childIds.includes(id));

/** The children who share one choice of option: siblings at one school, unless the parent split them. */
export const choiceGroups = (form, family) =>
  [...groupBy(chosenChildren(form, family), (child) => choiceGroupId(form, child))].map(
    ([groupId, children]) => ({
      groupId,
      children,
      school: schoolOf(family, children[0]),
    }),
  );

export const hasEdits = (form) =>
  Object.keys(form.choices).length > 0 || Object.values(form.texts).some(Boolean);

export const setText = (form, id, text) => ({ ...form, texts: { ...form.texts, [id]: text } });

export const chooseOption = (form, groupId, option, version = option.version) => ({
  ...form,
  choices: { ...form.choices, [groupId]: { optionId: option.id, optionVersion: version } },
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
export function leaveOut(form, days) {
  const leftOut = [...form.leftOut, ...days.map(({ childId, date }) => ({ childId, date }))];
  const ids = new Set(leftOut.map(dayId));
  const dates = form.dates.filter((date) =>
    form.childIds.some((childId) => !ids.has(dayId({ childId, date }))),
  );
  return withSelection({ ...form, leftOut }, form.childIds, dates);
}

/** Narrows the form to exactly these children's dates. */
export function keepOnly(form, days) {
  const childIds = unique(days.map(({ childId }) => childId));
  const dates = unique(days.map(({ date }) => date)).sort();
  const wanted = new Set(days.map(dayId));
  const leftOut = childIds
    .flatMap((childId) => dates.map((date) => ({ childId, date })))
    .filter((day) => !wanted.has(dayId(day)));
  return { ...form, childIds, dates, leftOut };
}

export const includeAll = (form) => ({ ...form, leftOut: [] });

/** Gives the group `to` the choice and texts of `from`, or empties it when there is no `from`. */
function copyGroup(form, from, to) {
  const { [to]: _replaced, ...choices } = form.choices;
  const texts = { ...form.texts };
  for (const field of OPTION_FIELDS) texts[fieldId(field, to)] = textOf(form, field, from);
  return { ...form, texts, choices: form.choices[from] ? { ...choices, [to]: form.choices[from] } : choices };
}

export const clearGroup = (form, groupId) => copyGroup(form, null, groupId);

/** Splitting starts each sibling from the shared choice; sharing again starts from the first sibling's. */
export function toggleSplit(form, family, schoolId) {
  const groupIds = chosenChildren(form, family)
    .filter((child) => child.schoolId === schoolId)
    .map((child) => childGroupId(child.id));
  const next = { ...form, splitSchoolIds: toggled(form.splitSchoolIds, schoolId) };
  if (form.splitSchoolIds.includes(schoolId)) return copyGroup(next, groupIds[0], schoolGroupId(schoolId));
  return groupIds.reduce((result, groupId) => copyGroup(result, schoolGroupId(schoolId), groupId), next);
}

/** Notes that have no text yet in the new mode start from the shared note, so that it is not lost. */
export function setNoteMode(form, noteMode) {
  const next = { ...form, noteMode };
  const shared = form.noteMode === 'shared' && textOf(form, 'note', EVERYONE);
  if (!shared) return next;
  const groupIds = form.childIds.flatMap((childId) =>
    form.dates.map((date) => noteGroupId(next, { childId, date })),
  );
  return unique(groupIds)
    .filter((groupId) => !textOf(form, 'note', groupId))
    .reduce((result, groupId) => setText(result, fieldId('note', groupId), shared), next);
}

/** The chosen children that this account does not have, as a link or an old draft can name. */
export const unknownChildIds = (form, family) => form.childIds.filter((id) => !findChild(family, id));
