import { validRoutine } from '@school-pickup/core/platform/routines';
import { createRosterTable } from '../db/roster.js';
import { spelledGrade } from '../utils/grades.js';
import { startDueYears } from './import/nextYear.js';
import { hashPasswords } from './import/passwords.js';
import { runImport } from './import/runImport.js';
import { SchoolFileError } from './schoolFile.service.js';

/** The file's children with their routines as they will be saved. */
function childrenToSave({ schools, children }) {
  const schoolsById = new Map(schools.map((school) => [school.id, school]));
  return children?.map((given) => {
    const school = schoolsById.get(given.schoolId);
    const child = { ...given, grade: spelledGrade(school, given.grade) };
    const saved = (entry) => ({ weekday: entry.weekday, ...validRoutine({ child, school }, entry) });
    return { ...child, routine: child.routine?.map(saved) };
  });
}

/** In a file with no children, accounts name children who are already enrolled at its schools. */
function checkEnrolled(file, schoolIds, roster) {
  const problems = (file.accounts ?? []).flatMap(({ childIds }, index) =>
    childIds.flatMap((id, position) => {
      const stored = roster.children.get(id);
      if (stored?.enrolled && schoolIds.includes(stored.record.schoolId)) return [];
      return { path: ['accounts', index, 'childIds', position], message: `unknown child "${id}"` };
    }),
  );
  if (problems.length) throw new SchoolFileError(file, problems);
}

/** Imports a checked school file, and gives the report. `runImport` explains `dryRun` and `yes`. */
export async function importSchoolFile(db, file, { now = Date.now, dryRun, yes, sameChildIds, ...hashing }) {
  startDueYears(db, now());
  const roster = createRosterTable(db).snapshot();
  const schoolIds = file.schools.map(({ id }) => id);
  if (!file.children) checkEnrolled(file, schoolIds, roster);
  const load = {
    schoolIds,
    schools: file.schools,
    children: childrenToSave(file),
    accounts: file.accounts && (await hashPasswords(file.accounts, roster, hashing)),
    sameChildIds,
  };
  const takenIdsError = (children) =>
    new SchoolFileError(
      file,
      children.map(({ id }) => ({
        path: ['children', file.children.findIndex((child) => child.id === id), 'id'],
        message: 'belongs to another child, at a school that this file does not list',
      })),
    );
  return runImport(db, load, { now: now(), dryRun, yes, takenIdsError });
}
