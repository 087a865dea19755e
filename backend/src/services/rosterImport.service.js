import { unique } from '@school-pickup/core/lists';
import { createRosterTable } from '../db/roster.js';
import { idKey, sameText } from './import/likeness.js';
import { nextYearSchools, startDueYears } from './import/nextYear.js';
import { runImport } from './import/runImport.js';
import { readChildren, withStoredIds } from './roster/children.js';
import { readGuardians } from './roster/guardians.js';
import { RosterError } from './roster/RosterError.js';
import { readTable } from './roster/table.js';

const refusal = (message) => new RosterError([{ message }]);

function schoolCalled(text, schools) {
  const alike = schools.filter(({ id, name }) => idKey(id) === idKey(text) || sameText(name, text));
  return alike.find(({ id }) => id === text) ?? (alike.length === 1 ? alike[0] : undefined);
}

/** The rows that belong to one of the `schools`, or to the `chosen` one, each with its `schoolId`. */
function withSchoolIds(rows, schools, chosen, problem) {
  const texts = unique(rows.map(({ school = '' }) => school));
  const named = new Map(texts.map((text) => [text, schoolCalled(text, schools)]));
  const fallback = chosen ?? (schools.length === 1 && !texts.some(Boolean) ? schools[0] : undefined);
  if (!fallback && !texts.some(Boolean)) throw refusal('the file names no school; add --school ID');
  return rows.flatMap((row) => {
    // An export may call the school by a number of its own, which is clear only while there is one.
    const school = named.get(row.school) ?? (texts.length === 1 || !row.school ? fallback : undefined);
    if (school && school === (chosen ?? school)) return { ...row, schoolId: school.id };
    const known = (chosen ? [chosen] : schools).map(({ id }) => `"${id}"`).join(' or ');
    problem(row, row.school ? `the school "${row.school}" is not ${known}` : 'has no school');
    return [];
  });
}

function schoolsFor(db, roster, { schoolId, nextYear }) {
  const schools = nextYear ? nextYearSchools(db) : [...roster.schools.values()];
  const chosen = schoolId === undefined ? undefined : schoolCalled(schoolId, schools);
  if (schools.length && (chosen || schoolId === undefined)) return { schools, chosen };
  if (nextYear) throw refusal("next year's school file is not loaded; import it first");
  throw refusal(
    schools.length ? `there is no school with the id "${schoolId}"` : 'import a school file first',
  );
}

const takenIdsError = (children) =>
  new RosterError(
    children.map(({ row, id }) => ({ row, message: `the id ${id} is in use at another school` })),
  );

/**
 * Imports children and guardians from CSV text, and gives the report; bad input throws a RosterError.
 * `schoolId` is the school of every row, `add` takes nothing away, and `nextYear` waits for next year's file.
 */
export function importRoster(db, text, { now: clock = Date.now, dryRun, yes, schoolId, ...how } = {}) {
  const now = clock();
  startDueYears(db, now);
  const { columns, rows: allRows, ignoredColumns } = readTable(text);
  const roster = createRosterTable(db).snapshot();
  const { add, nextYear, onlySchool, sameChildIds } = how;
  const { schools, chosen } = schoolsFor(db, roster, { schoolId, nextYear });

  const problems = [];
  const problem = ({ row }, message) => problems.push({ row, message });
  const placed = withSchoolIds(allRows, schools, chosen, problem);
  const schoolIds = unique(placed.map((row) => row.schoolId));
  const stored = [...roster.children.values()].filter(({ record }) => schoolIds.includes(record.schoolId));
  const rows = withStoredIds(
    placed,
    stored.map(({ id }) => id),
    problem,
  );
  const children = readChildren(rows, schools, problem);
  const { accounts, contactsLeftOut } = readGuardians(rows, columns, problem);
  if (problems.length) throw new RosterError(problems.sort((a, b) => a.row - b.row));

  const load = {
    ...{ isRoster: true, add, nextYear, onlySchool, sameChildIds },
    ...{ schoolIds, schools: [], children, accounts: 'email' in columns ? accounts : undefined },
  };
  return { ...runImport(db, load, { now, dryRun, yes, takenIdsError }), contactsLeftOut, ignoredColumns };
}

function importForOffice(db, schoolId, text, { now, add, nextYear, sameChildIds }, mode) {
  const options = { now, add, nextYear, sameChildIds, schoolId, onlySchool: true, ...mode };
  const { backup: _path, ...report } = importRoster(db, text, options);
  return report;
}

/** What an office's upload would do. It reaches no child of another school, and no account's rights there. */
export const previewSchoolRoster = (db, schoolId, text, options = {}) =>
  importForOffice(db, schoolId, text, options, { dryRun: true });

/** Saves an office's upload, unless it has risks and no `yes`. Call it outside a transaction. */
export const applySchoolRoster = (db, schoolId, text, options = {}) =>
  importForOffice(db, schoolId, text, options, { yes: options.yes });
