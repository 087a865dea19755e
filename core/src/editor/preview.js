import { groupBy } from '../lists.js';
import { planValues } from '../rules/fields.js';
import { checkReturn } from '../rules/item.js';
import { choiceGroupId } from './form.js';
import { readChoices, readTexts } from './review.js';

/**
 * For a form's choices and days, gives a function of the form with its typed text. That gives each distinct
 * `change`, without its note, and the `days` that get it, or null while anything is in error. The days are
 * grouped here once, so that a keystroke only reads the text.
 */
export function previewOf(choices, family, formDays) {
  const { open, errors, fields } = readChoices(choices, family, formDays);
  const restoring = choices.kind === 'restore';
  const sharingTexts = groupBy(open, ({ child, usual }) =>
    JSON.stringify([choiceGroupId(choices, child), restoring && planValues(usual)]),
  );

  return (form) => {
    const readings = readTexts(form, fields);
    if (errors.length || readings.some((reading) => reading.errors.length)) return null;
    const parts = [...sharingTexts.values()].map((days) => {
      const own = readings.filter((reading) => reading.field !== 'note' && reading.days.includes(days[0]));
      const values = Object.fromEntries(own.map(({ field, value }) => [field, value]));
      return { days, change: { ...days[0], item: { ...days[0].item, ...values } } };
    });
    if (parts.some(({ change }) => checkReturn(change.item))) return null;
    const alike = groupBy(parts, ({ change: { school, item, usual } }) =>
      JSON.stringify([school.id, planValues(restoring ? usual : item)]),
    );
    return [...alike.values()].map((same) => ({
      change: same[0].change,
      days: same.flatMap(({ days }) => days),
    }));
  };
}
