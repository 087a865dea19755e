// The Change Editor's form, as plain data. Every function here returns a new form.
import { findChild, schoolOf, dayId } from '../family.js';
import { groupBy, toggled, unique } from '../lists.js';
import { OPTION_FIELDS } from '../rules/fields.js';

export const NOTE_MODES = ['shared', 'child', 'day'];

/** Choices and texts belong to a group: everyone, one school, one child or one date. */
export const EVERYONE = 'all';
export const schoolGroupId = (schoolId) => `school:${schoolId}`;
export const childGroupId = (childId) => `child:${childId}`;
export const fieldId = (field, groupId) => `${field}@${groupId}`;

export const emptyForm = (start) => ({
  kind: 'dismissal',
  childIds: [],
  dates: [],
  /** The `{childId, date}` that the parent dropped. */
  leftOut: [],
  /** What ticked the dates, if they were not ticked one by one; see repeat.js. */
  repeat: null,
  splitSchoolIds: [],
  choices: {},
  texts: {},
  /** By field id, the `{text, from}` that the app filled in; see `suggestText`. */
  suggestions: {},
  noteMode: 'shared',
  /** By day id, the version that the parent began editing from. */
  seenVersions: {},
  ...start,
});

export const textOf = (form, field, groupId) => form.texts[fieldId(field, groupId)] ?? '';

export const choiceGroupId = (form, child) =>
  form.splitSchoolIds.includes(child.schoolId) ? childGroupId(child.id) : schoolGroupId(child.schoolId);

export const noteGroupId = ({ noteMode }, { childId, date }) =>
  ({ shared: EVERYONE, child: childGroupId(childId), day: `date:${date}` })[noteMode];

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
  Object.keys(form.choices).length > 0 ||
  Object.values(form.texts).some(Boolean) ||
  Boolean(form.repeat?.until);

export const setText = (form, id, text) => ({ ...form, texts: { ...form.texts, [id]: text } });

/** Fills in text `from` a saved 'plan' or a 'preset'. Until the parent edits it, the app may take it back. */
export const suggestText = (form, id, text, from) => ({
  ...setText(form, id, text),
  suggestions: { ...form.suggestions, [id]: { text, from } },
});

/** Whether the parent has left a field as it was: never typed in, or still holding its suggestion. */
export const isUntouched = (form, id) => form.texts[id] === form.suggestions[id]?.text;

const without = (record, keys) =>
  Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)));

const clearTexts = (form, ids) => ({
  ...form,
  texts: without(form.texts, ids),
  suggestions: without(form.suggestions, ids),
});

/** Empties those of these fields that still hold a suggestion. */
export const dropSuggestions = (form, ids) =>
  clearTexts(
    form,
    ids.filter((id) => isUntouched(form, id)),
  );

function copyText(form, from, to) {
  const cleared = clearTexts(form, [to]);
  if (form.texts[from] === undefined) return cleared;
  return isUntouched(form, from)
    ? suggestText(cleared, to, form.texts[from], form.suggestions[from].from)
    : setText(cleared, to, form.texts[from]);
}

export const chooseOption = (form, groupId, option, version = option.version) => ({
  ...form,
  choices: { ...form.choices, [groupId]: { optionId: option.id, optionVersion: version } },
});

export const toggleChild = (form, childId) => ({
  ...form,
  childIds: toggled(form.childIds, childId),
  leftOut: form.leftOut.filter((day) => day.childId !== childId),
});

/** A date that is ticked by hand is for every chosen child, whatever was dropped or skipped on it before. */
export function toggleDate(form, date) {
  const onOtherDates = (days) => days.filter((day) => day.date !== date);
  return {
    ...form,
    dates: toggled(form.dates, date).sort(),
    leftOut: onOtherDates(form.leftOut),
    repeat: form.repeat && { ...form.repeat, skipped: onOtherDates(form.repeat.skipped) },
  };
}

/** Drops some children's dates. A date that no chosen child is left on is unticked. */
export function leaveOut(form, days) {
  const leftOut = [...form.leftOut, ...days.map(({ childId, date }) => ({ childId, date }))];
  const ids = new Set(leftOut.map(dayId));
  const dates = form.dates.filter((date) =>
    form.childIds.some((childId) => !ids.has(dayId({ childId, date }))),
  );
  return { ...form, leftOut, dates };
}

/** The `{childId, date}` that the parent dropped, or that a repeat skipped because they had closed. */
export const droppedDays = (form) => [
  ...form.leftOut,
  ...(form.repeat?.skipped.filter(({ reason }) => reason === 'tooLate') ?? []),
];

/** Narrows the form to exactly these children's dates. */
export function keepOnly(form, days) {
  const childIds = unique(days.map(({ childId }) => childId));
  const dates = unique(days.map(({ date }) => date)).sort();
  const wanted = new Set(days.map(dayId));
  const leftOut = childIds
    .flatMap((childId) => dates.map((date) => ({ childId, date })))
    .filter((day) => !wanted.has(dayId(day)));
  return { ...form, childIds, dates, leftOut, repeat: null };
}

export const includeAll = (form) => ({
  ...form,
  dates: unique([...form.dates, ...form.leftOut.map(({ date }) => date)]).sort(),
  leftOut: [],
});

export const optionFieldIds = (groupId) => OPTION_FIELDS.map((field) => fieldId(field, groupId));

export const clearGroup = (form, groupId) => ({
  ...clearTexts(form, optionFieldIds(groupId)),
  choices: without(form.choices, [groupId]),
});

const copyGroup = (form, from, to) => ({
  ...OPTION_FIELDS.reduce((next, field) => copyText(next, fieldId(field, from), fieldId(field, to)), form),
  choices: { ...form.choices, [to]: form.choices[from] },
});

const entriesOf = (form, groupId) =>
  JSON.stringify([form.choices[groupId], OPTION_FIELDS.map((field) => textOf(form, field, groupId))]);

/**
 * Sharing starts from the first sibling's entries. Those of a sibling that differ are put aside, and come back
 * on splitting again. The other siblings start from what is shared.
 */
export function toggleSplit(form, family, schoolId) {
  const shared = schoolGroupId(schoolId);
  const own = chosenChildren(form, family)
    .filter((child) => child.schoolId === schoolId)
    .map((child) => childGroupId(child.id));
  const next = { ...form, splitSchoolIds: toggled(form.splitSchoolIds, schoolId) };

  if (next.splitSchoolIds.includes(schoolId)) {
    return own
      .filter((groupId) => form.choices[shared] && !form.choices[groupId])
      .reduce((result, groupId) => copyGroup(result, shared, groupId), next);
  }
  const first = own.find((groupId) => form.choices[groupId]);
  if (!first) return next;
  return own
    .filter((groupId) => entriesOf(form, groupId) === entriesOf(form, first))
    .reduce((result, groupId) => clearGroup(result, groupId), copyGroup(next, first, shared));
}

/** The ids of some children's note fields, in one of the note modes. */
export function noteIds(form, childIds, noteMode = form.noteMode) {
  const days = {
    shared: [{}],
    child: childIds.map((childId) => ({ childId })),
    day: form.dates.map((date) => ({ date })),
  };
  return days[noteMode].map((day) => fieldId('note', noteGroupId({ noteMode }, day)));
}

/** Empties these children's notes, shown or hidden, that still hold a suggestion. */
export const dropSuggestedNotes = (form, childIds) =>
  dropSuggestions(
    form,
    NOTE_MODES.flatMap((noteMode) => noteIds(form, childIds, noteMode)),
  );

/** Notes that have no text yet in the new mode start from the shared note, so that it is not lost. */
export function setNoteMode(form, noteMode) {
  const next = { ...form, noteMode };
  const shared = fieldId('note', EVERYONE);
  if (form.noteMode !== 'shared' || !form.texts[shared]) return next;
  return noteIds(next, form.childIds)
    .filter((id) => !form.texts[id])
    .reduce((result, id) => copyText(result, shared, id), next);
}

/** The chosen children that this account does not have, as a link or an old draft can name. */
export const unknownChildIds = (form, family) => form.childIds.filter((id) => !findChild(family, id));
