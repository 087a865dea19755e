import { fillForm } from '../editor/fill.js';
import { NOTE_MODES, emptyForm, fieldId, keepOnly, noteGroupId, setText } from '../editor/form.js';
import { dayId, findChild } from '../family.js';
import { groupBy } from '../lists.js';
import { sameValues } from '../rules/fields.js';
import { CHANGE_KINDS } from '../rules/item.js';

const withoutNote = (item) => ({ ...item, note: null });

const askTheSame = (items) => items.every((item) => sameValues(withoutNote(item), withoutNote(items[0])));

const noteModeOf = (items) =>
  NOTE_MODES.find((noteMode) =>
    [...groupBy(items, (item) => noteGroupId({ noteMode }, item)).values()].every((same) =>
      same.every(({ note }) => note === same[0].note),
    ),
  );

/** A day's first item is what the parent entered. Any others mended a contradiction, and Review asks again. */
const enteredIn = (items) => [...groupBy(items, dayId).values()].map(([first]) => first);

const byChild = (items) => [...groupBy(items, ({ childId }) => childId).values()];

/** Whether one form can hold these items. An Undo cannot when it gives a child different plans on different days. */
export function fitsOneForm(all) {
  const items = enteredIn(all);
  return (
    CHANGE_KINDS.includes(items[0]?.kind) &&
    items.every(({ kind }) => kind === items[0].kind) &&
    byChild(items).every(askTheSame) &&
    Boolean(noteModeOf(items))
  );
}

/** The `form` that makes these items again, and what was `skipped`. `context` is fillForm's. */
export function formForItems(all, context) {
  const items = enteredIn(all);
  const schoolIdOf = ({ childId }) => findChild(context.family, childId)?.schoolId;
  const start = emptyForm({
    noteMode: noteModeOf(items),
    splitSchoolIds: [...groupBy(items, schoolIdOf)].filter(([, own]) => !askTheSame(own)).map(([id]) => id),
    seenVersions: Object.fromEntries(items.map((item) => [dayId(item), item.baseVersion])),
  });

  let form = start;
  const skipped = [];
  for (const own of byChild(items)) {
    const fields = withoutNote(own[0]);
    const filled = fillForm(
      keepOnly(form, own),
      { kind: fields.kind, schoolId: schoolIdOf(fields), fields },
      context,
    );
    form = filled.form;
    skipped.push(...filled.skipped);
  }
  for (const [groupId, [{ note }]] of groupBy(items, (item) => noteGroupId(start, item))) {
    form = setText(form, fieldId('note', groupId), note ?? '');
  }
  return { form: keepOnly(form, items), skipped };
}
