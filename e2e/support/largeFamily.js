import { exampleSchool } from '../../backend/test/support/backend.js';
import { addBuses } from '../../journeys/support/largeSchool.js';

const NAMES = ['Ana', 'Theo', 'Maximiliana-Guadalupe', 'Kofi', 'Zoë', 'Liam'];

/** The example file with `children` children at Maple Street, which lists `options` options. */
export function largeFamilyFile({ children = 6, options = 40 } = {}) {
  const file = exampleSchool();
  addBuses(file.schools[0], options);
  const { routine } = file.children[0];
  file.children = Array.from({ length: children }, (_, index) => ({
    id: `c${index + 1}`,
    schoolId: 'maple',
    firstName: NAMES[index] ?? `Child ${index + 1}`,
    routine,
  }));
  file.accounts = file.accounts
    .slice(0, 2)
    .map((account) => ({ ...account, childIds: file.children.map(({ id }) => id) }));
  return file;
}

/** A link to the editor for these children and dates. */
export const editorLink = (childIds, dates, more = '') =>
  `/parent/change?${[...childIds.map((id) => `child=${id}`), ...dates.map((date) => `date=${date}`)].join('&')}${more}`;
