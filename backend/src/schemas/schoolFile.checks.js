// What a schema cannot see in a school file: repeats, references and hours that contradict each other.
import { includesGrade } from '@school-pickup/core/calendar/hours';
import { offeredOption } from '@school-pickup/core/platform/family';
import { checkRoutine } from '@school-pickup/core/rules/routine';
import { wordingFor } from '@school-pickup/core/wording/index';
import { namedGrades, spelledGrade } from '../utils/grades.js';
import { calendarProblems, problemAt } from './schoolFile.calendar.js';
import { Account, Child, School } from './schoolFile.schema.js';

function* repeats(values, path, field) {
  const firstPlaces = new Map();
  for (const [index, value] of values.entries()) {
    if (value === undefined) continue;
    if (!firstPlaces.has(value)) firstPlaces.set(value, index);
    else {
      const place = field ? [...path, index, field] : [...path, index];
      yield problemAt(
        place,
        `duplicate ${field ?? 'id'} "${value}", first used by ${path.at(-1)}[${firstPlaces.get(value)}]`,
      );
    }
  }
}

const repeatedField = (records, path, field) =>
  repeats(
    (records ?? []).map((record) => record?.[field]),
    path,
    field,
  );

function* schoolProblems(school, path) {
  yield* repeatedField(school.options, [...path, 'options'], 'id');
  yield* repeatedField(school.healthQuestions, [...path, 'healthQuestions'], 'id');
  if (school.healthScreeningEnabled && !school.healthQuestions?.length) {
    yield problemAt([...path, 'healthQuestions'], 'health screening is enabled, but there are no questions');
  }
  for (const grade of new Set(namedGrades(school))) {
    const first = spelledGrade(school, grade);
    if (!includesGrade([first], grade))
      yield problemAt(path, `one grade is written as "${first}" and "${grade}"`);
  }
  yield* calendarProblems(school, path);
}

function* routineProblems(child, school, path) {
  const routine = child.routine ?? [];
  yield* repeatedField(routine, path, 'weekday');
  for (const [index, entry] of routine.entries()) {
    const option = offeredOption(school, entry.optionId);
    if (!option) {
      yield problemAt(
        [...path, index, 'optionId'],
        `unknown option "${entry.optionId}" at school "${school.id}"`,
      );
      continue;
    }
    for (const problem of checkRoutine(entry, option, { child, school }).problems) {
      yield problemAt([...path, index, problem.field], wordingFor('en', false).problem(problem));
    }
  }
}

function* childProblems(child, school, path) {
  if (child.lastDay < child.firstDay) yield problemAt([...path, 'lastDay'], 'is before firstDay');
  yield* routineProblems({ ...child, grade: spelledGrade(school, child.grade) }, school, [
    ...path,
    'routine',
  ]);
}

/**
 * Problems as `{path, message}`. When the file as a whole was not `parsed`, each record that is sound by
 * itself is still checked, so that one run names as many problems as it can.
 */
export function* crossCheck(file, { parsed }) {
  const listOf = (name) => (Array.isArray(file?.[name]) ? file[name] : []);
  const sound = (name, schema) =>
    parsed ? listOf(name) : listOf(name).map((record) => schema.safeParse(record).data);
  const [schools, children, accounts] = [
    sound('schools', School),
    sound('children', Child),
    sound('accounts', Account),
  ];
  const idsOf = (name, records) =>
    listOf(name).map(
      (record, index) => records[index]?.id ?? (typeof record?.id === 'string' ? record.id : undefined),
    );
  const [schoolIds, childIds] = [idsOf('schools', schools), idsOf('children', children)];

  yield* repeats(schoolIds, ['schools'], 'id');
  for (const [index, school] of schools.entries())
    if (school) yield* schoolProblems(school, ['schools', index]);

  yield* repeats(childIds, ['children'], 'id');
  const schoolsById = new Map(schoolIds.map((id, index) => [id, schools[index]]));
  for (const [index, child] of children.entries()) {
    if (!child) continue;
    const school = schoolsById.get(child.schoolId);
    if (school) yield* childProblems(child, school, ['children', index]);
    else if (!schoolsById.has(child.schoolId)) {
      yield problemAt(['children', index, 'schoolId'], `unknown school "${child.schoolId}"`);
    }
  }

  yield* repeatedField(accounts, ['accounts'], 'email');
  const knownChildren = new Set(childIds);
  for (const [index, account] of accounts.entries()) {
    const path = ['accounts', index, 'childIds'];
    yield* repeats(account?.childIds ?? [], path);
    for (const [position, id] of (account?.childIds ?? []).entries()) {
      if (file.children && !knownChildren.has(id))
        yield problemAt([...path, position], `unknown child "${id}"`);
    }
    for (const [position, id] of (account?.officeSchoolIds ?? []).entries()) {
      if (!schoolsById.has(id))
        yield problemAt(['accounts', index, 'officeSchoolIds', position], `unknown school "${id}"`);
    }
  }
}
