import { exampleSchool } from '../../backend/test/support/backend.js';

const NAMES = ['Ana', 'Theo', 'Maximiliana-Guadalupe', 'Kofi', 'Zoë', 'Liam'];

/** The example file with `children` children at Maple Street, which lists `options` options. */
export function largeFamilyFile({ children = 6, options = 40 } = {}) {
  const file = exampleSchool();
  const [maple] = file.schools;
  for (let number = 100; maple.options.length < options; number++) {
    const label =
      number % 4
        ? `Bus ${number}`
        : `Bus ${number}, by Riverside Drive and the old mill to the Northgate community centre`;
    maple.options.push({
      id: `b${number}`,
      label,
      kind: 'bus',
      supportsEarlyTime: false,
      supportsCarNumber: false,
    });
  }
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
