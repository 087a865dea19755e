import { offeredOption } from '../platform/family.js';

const EVERY_DATE = ['0000-01-01', '9999-12-31'];

/**
 * Gives a memory store the same school `file` in another language. Saved records remember the words that they
 * were made with, so they take the new words too: otherwise each would look replaced by the school.
 */
export function translateStore(store, file) {
  const accounts = file.accounts.map(({ id }) => store.account(id));
  store.replaceRoster(file);
  for (const account of accounts) store.putPreferences(account);
  for (const child of file.children) {
    const school = store.school(child.schoolId);
    const relabel = (plan) =>
      plan && { ...plan, optionLabel: offeredOption(school, plan.optionId)?.label ?? null };
    for (const routine of store.routines(child)) store.putRoutine(relabel(routine));
    for (const day of store.days(child, ...EVERY_DATE)) store.putDay({ ...day, plan: relabel(day.plan) });
    for (const screening of store.screenings(child, ...EVERY_DATE))
      store.putScreening({ ...screening, questions: school.healthQuestions });
  }
}
