import { includesGrade } from '@school-pickup/core/calendar/hours';
import { schoolToday, schoolYearOf } from '@school-pickup/core/calendar/schoolDays';
import { unique } from '@school-pickup/core/lists';
import { createSchoolTable } from '../../db/schools.js';
import { namedGrades } from '../../utils/grades.js';
import { counted } from '../../utils/plainText.js';
import { nextYearSchools } from './nextYear.js';

function* calendarNotes(db, school, stored, today) {
  if (school.lastDay < today) yield `its year ended on ${school.lastDay}.`;
  for (const { date, endDate = date } of school.specialDays ?? []) {
    const isNew = !stored?.specialDays?.some((day) => day.date === date);
    if (endDate < school.firstDay || date > school.lastDay) {
      yield `the special day ${date} is outside the school year, and has no effect.`;
    } else if (isNew && endDate < today && (stored || !school.firstDay)) {
      yield `the new special day ${date} is already past.`;
    }
  }
  for (const { date } of createSchoolTable(db).officeDays(school.id)) {
    if (date >= today) yield `what the office entered for ${date} stays, on top of the file.`;
  }
}

function* schoolNotes(db, id, { before, after }, load, now) {
  const [stored, school] = [before.schools.get(id), after.schools.get(id)];
  const inFile = load.schools.find((listed) => listed.id === id);
  if (inFile) yield* calendarNotes(db, inFile, stored, schoolToday(school, now));
  const waiting = nextYearSchools(db).find((next) => next.id === id);
  if (waiting)
    yield `a file for the year from ${waiting.firstDay} is waiting, and takes over after this one.`;
  if (stored && schoolYearOf(stored) !== schoolYearOf(school)) {
    yield 'this is a new school year, so parents are asked to confirm their routines again.';
  }
  const children = [...after.children.values()].filter(
    ({ enrolled, record }) => enrolled && record.schoolId === id,
  );
  const grades = unique(children.map(({ record }) => record.grade ?? ''));
  for (const grade of children.length ? unique(namedGrades(school)) : []) {
    if (!includesGrade(grades, grade)) yield `its rules name the grade "${grade}", which no child is in.`;
  }
  if (load.accounts && !load.children) {
    const listed = new Set(load.accounts.map(({ email }) => email));
    const others = unique(children.flatMap(({ guardians }) => guardians)).filter(
      ({ email }) => !listed.has(email),
    );
    if (others.length)
      yield `the file has no children, so access stays for the ${counted(others.length, 'guardian')} that it leaves out.`;
  }
}

/** Sentences about what is allowed but may not be what the school meant. */
export const findNotes = (db, outcome, load, now) =>
  load.schoolIds.flatMap((id) =>
    [...schoolNotes(db, id, outcome, load, now)].map(
      (note) => `${outcome.after.schools.get(id).name}: ${note}`,
    ),
  );
