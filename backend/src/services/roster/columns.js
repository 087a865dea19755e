import { foldText } from '@school-pickup/core/rules/text';

/** A header or a word in a cell, without case, accents, spaces or punctuation. */
export const wordKey = (text) =>
  foldText(text)
    .replace(/['’]s\b/g, '')
    .replace('#', 'number')
    .replace(/[^\p{L}\p{N}]/gu, '');

const combined = (owners, names) => names.flatMap((name) => owners.map((owner) => `${owner} ${name}`));
const ofChild = (...names) => combined(['student', 'pupil', 'child'], names);
const ofContact = (...names) => combined(['parent guardian', 'guardian', 'parent', 'contact'], names);
const FIRST_NAME = ['first name', 'given name', 'forename', 'first'];
const LAST_NAME = ['last name', 'family name', 'surname', 'last'];

// Where a file has several of a column's headers, as Clever's Student_id and Student_number, the first wins.
const HEADERS = {
  school: ['school id', 'school', 'school name', 'school code'],
  id: [...ofChild('id', 'number', 'no'), 'sis id', 'local id', 'id'],
  firstName: [...ofChild(...FIRST_NAME), ...FIRST_NAME],
  lastName: [...ofChild(...LAST_NAME), ...LAST_NAME],
  fullName: ofChild('name', 'full name', ''),
  grade: ['grade', 'grade level', ...ofChild('grade'), 'year group'],
  homeroom: ['homeroom', 'homeroom teacher', 'teacher', 'teacher name', 'class', 'classroom', 'room'],
  usual: [
    ...combined(['usual', 'default'], ['dismissal', 'option', 'plan', 'pickup']),
    ...combined(['dismissal'], ['option', 'method', 'plan', 'type', '']),
    'usual',
    'transportation',
  ],
  contactName: ofContact('name', 'full name'),
  contactFirstName: ofContact(...FIRST_NAME),
  contactLastName: ofContact(...LAST_NAME),
  relationship: [
    ...ofContact('relationship'),
    ...combined(['relationship', 'relation'], ['', 'to student', 'to pupil', 'to child']),
  ],
  contactType: [...ofContact('type'), 'relationship type', 'type'],
  custody: ['has custody', 'custody', 'is legal guardian', 'is guardian'],
  email: [...ofContact('email', 'email address'), 'email', 'email address'],
};
const HEADER_KEYS = Object.entries(HEADERS).map(([column, headers]) => [column, headers.map(wordKey)]);

/** Where each known column is in a row of headers, as `{column: index}`. */
export function findColumns(cells) {
  const keys = cells.map(wordKey);
  return Object.fromEntries(
    HEADER_KEYS.flatMap(([column, known]) => {
      const found = known.find((key) => keys.includes(key));
      return found ? [[column, keys.indexOf(found)]] : [];
    }),
  );
}

export const hasRelationships = (columns) => 'relationship' in columns || 'contactType' in columns;

const SECOND_EMAIL = /^(mother|father|(parent|guardian|contact)+\d)email|^(parent|guardian|contact)+email\d/;

/** Why a row of headers cannot be read without a guess. */
export function* headerProblems(cells, columns) {
  const keys = cells.map(wordKey);
  if (!('id' in columns)) yield 'no column holds the pupil\'s id; head it "Student ID"';
  if (!('firstName' in columns || 'fullName' in columns)) {
    yield 'no column holds the pupil\'s name; head it "First name"';
  }
  for (const index of Object.values(columns)) {
    if (keys.lastIndexOf(keys[index]) !== index) yield `two columns are headed "${cells[index]}"; rename one`;
  }
  const second = cells.find((_, index) => SECOND_EMAIL.test(keys[index]));
  if (second) yield `"${second}" puts contacts side by side; give each contact a row of their own`;
  const namesParents = ['email', 'contactName', 'contactFirstName'].some((column) =>
    /^(parent|guardian)/.test(keys[columns[column]] ?? ''),
  );
  if ('email' in columns && !hasRelationships(columns) && !namesParents) {
    yield `"${cells[columns.email]}" could be anyone's; add a "Relationship" column, or head it "Parent email"`;
  }
}
