import { SCHOOL_WEEKDAYS } from '@school-pickup/core/calendar/dates';
import { includesGrade } from '@school-pickup/core/calendar/hours';
import { groupBy } from '@school-pickup/core/lists';
import { perKey } from '@school-pickup/core/memo';
import { wordsOf } from '@school-pickup/core/rules/text';
import { gradeKey, spelledGrade } from '../../utils/grades.js';
import { idKey, sameText } from '../import/likeness.js';

const LONGEST_ID = 100;

// What each row of one child must agree on, as a message calls it.
const FIELDS = {
  schoolId: 'school',
  firstName: 'first name',
  lastName: 'last name',
  fullName: 'name',
  grade: 'grade',
  homeroom: 'homeroom',
  usual: 'usual dismissal',
};

const quoted = (texts) => texts.map((text) => `"${text}"`).join(', ');
const labelKey = perKey((label) => wordsOf(label).join(' '));

function idProblem(id) {
  if (!id) return 'has no pupil id';
  if (id.length > LONGEST_ID) return `the id is over ${LONGEST_ID} characters`;
  if (/^\d([.,]\d+)?e\+\d+$/i.test(id))
    return `a spreadsheet has rounded the id to ${id}; format the column as text`;
  return null;
}

/** The rows that have an id, each spelt as it is stored, since a spreadsheet drops leading zeros. */
export function withStoredIds(rows, storedIds, problem) {
  const spellings = groupBy(storedIds, idKey);
  const typed = new Set(rows.map(({ id }) => id));
  return rows.flatMap((row) => {
    if (idProblem(row.id)) {
      problem(row, idProblem(row.id));
      return [];
    }
    const [stored, ...others] = spellings.get(idKey(row.id)) ?? [];
    return stored && !others.length && !typed.has(stored) ? { ...row, id: stored } : row;
  });
}

/** One child's rows as one. A blank cell agrees with anything, as some exports fill only the first row. */
function merged(rows, problem) {
  const values = { ...rows[0] };
  for (const [field, name] of Object.entries(FIELDS)) {
    const [first, ...others] = rows.filter((row) => row[field]);
    const keyOf = field === 'grade' ? gradeKey : String;
    const other = others.find((row) => !sameText(keyOf(row[field]), keyOf(first[field])));
    if (other)
      problem(
        other,
        `pupil ${other.id} has the ${name} "${other[field]}" here, but "${first[field]}" in row ${first.row}`,
      );
    if (first) values[field] = first[field];
  }
  const respelt = rows.find(({ id }) => id !== values.id);
  if (respelt)
    problem(
      respelt,
      `the id "${respelt.id}" may be "${values.id}" of row ${values.row}; write them alike, or make them differ`,
    );
  return values;
}

/** One cell is split only as "Peña, Inés". In "Mary Ann Lee" there is no telling, so it stays whole. */
function namesOf({ firstName, lastName, fullName }) {
  if (firstName !== undefined) return { firstName, lastName };
  const parts = fullName.split(/ ?, ?/);
  const isLastFirst = parts.length === 2 && !/^(jr|sr|i+|iv)\.?$/i.test(parts[1]);
  return isLastFirst ? { firstName: parts[1], lastName: parts[0] } : { firstName: fullName, lastName };
}

function routineOf(row, school, grade, problem) {
  if (row.usual === undefined) return undefined;
  if (!row.usual) return [];
  const exact = school.options.filter(({ label }) => sameText(label, row.usual));
  const found = exact.length
    ? exact
    : school.options.filter(({ label }) => labelKey(label) === labelKey(row.usual));
  const [option] = found;
  if (found.length > 1) problem(row, `${school.name} has ${found.length} options called "${row.usual}"`);
  else if (!option) {
    problem(
      row,
      `"${row.usual}" is not an option at ${school.name}, which has ${quoted(school.options.map(({ label }) => label))}`,
    );
  } else if (option.grades && grade !== undefined && !includesGrade(option.grades, grade)) {
    problem(row, `"${option.label}" is only for the grades ${quoted(option.grades)}`);
  } else {
    const plan = { optionId: option.id, optionLabel: option.label };
    return (option.weekdays ?? SCHOOL_WEEKDAYS).map((weekday) => ({ weekday, ...plan }));
  }
  return [];
}

/** A child for each id in the rows. A blank cell gives null, and a missing column gives no field at all. */
export function readChildren(rows, schools, problem) {
  return [...groupBy(rows, ({ id }) => idKey(id)).values()].map((own) => {
    const row = merged(own, problem);
    const school = schools.find(({ id }) => id === row.schoolId);
    const fields = { ...namesOf(row), grade: spelledGrade(school, row.grade), homeroom: row.homeroom };
    if (!fields.firstName) problem(row, 'has no first name');
    const given = Object.entries(fields).filter(([, value]) => value !== undefined);
    return {
      id: row.id,
      schoolId: school.id,
      ...Object.fromEntries(given.map(([field, value]) => [field, value || null])),
      routine: routineOf(row, school, fields.grade, problem),
      row: row.row,
    };
  });
}
