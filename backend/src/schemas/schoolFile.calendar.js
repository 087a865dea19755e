// Problems in a school's hours and special days that only show when its rules are put together.
import { SCHOOL_WEEKDAYS, daysBetween, weekdayOf } from '@school-pickup/core/calendar/dates';
import { hoursOn, includesGrade, weekdayHours } from '@school-pickup/core/calendar/hours';
import { offeredOption } from '@school-pickup/core/platform/family';

const LONGEST_RUN_DAYS = 180;

export const problemAt = (path, message) => ({ path, message });

export function hoursProblem({ startTime, dismissalTime, latestEarlyTime }) {
  if (!startTime) return null;
  if (dismissalTime && dismissalTime <= startTime)
    return `dismissal at ${dismissalTime} is not after the start at ${startTime}`;
  if (latestEarlyTime && latestEarlyTime < startTime)
    return `the latest early time, ${latestEarlyTime}, is before the start at ${startTime}`;
  return null;
}

const shareGrade = (a, b) => a.grades.some((grade) => includesGrade(b.grades, grade));
const childIn = ({ grades }) => grades && { grade: grades[0] };
const lastDateOf = ({ date, endDate }) => endDate ?? date;

/** The same day and month within the school year, for a date outside it. */
function dateMeant({ firstDay, lastDay }, date) {
  const inYear = (candidate) => candidate >= firstDay && candidate <= lastDay;
  if (!firstDay || !lastDay || inYear(date)) return undefined;
  return [firstDay, lastDay].map((day) => day.slice(0, 4) + date.slice(4)).find(inYear);
}

/** A single date outranks a run, and a grade the whole school. Between equals, neither could be said to win. */
function clash(a, b) {
  if (Boolean(a.endDate) !== Boolean(b.endDate) || a.date > lastDateOf(b) || b.date > lastDateOf(a))
    return false;
  return a.grades && b.grades ? shareGrade(a, b) : !a.grades && !b.grades;
}

function* specialDayProblems(school, day, index, path) {
  const { date, endDate } = day;
  const meant = dateMeant(school, date);
  if (meant) yield problemAt([...path, 'date'], `${date} is outside the school year; did you mean ${meant}?`);
  else if (endDate < date) yield problemAt([...path, 'endDate'], 'is before date');
  else if (daysBetween(date, lastDateOf(day)) >= LONGEST_RUN_DAYS) {
    yield problemAt([...path, 'endDate'], `makes a run of over ${LONGEST_RUN_DAYS} days; check its year`);
  }
  const first = school.specialDays.findIndex((other) => clash(day, other));
  if (first >= 0 && first < index) {
    yield problemAt([...path, 'date'], `duplicate date "${date}", first used by specialDays[${first}]`);
  }
  for (const [position, id] of (day.cancelledOptions ?? []).entries()) {
    if (!offeredOption(school, id))
      yield problemAt([...path, 'cancelledOptions', position], `unknown option "${id}"`);
  }
  const hours = hoursOn(school, date, childIn(day));
  if (hoursProblem(hours)) yield problemAt(path, hoursProblem(hours));
  else if (day.follows && !meant && (day.closed || (weekdayOf(date) > 5 && !hours.open))) {
    yield problemAt([...path, 'follows'], 'the day is closed; give it hours or "closed": false');
  }
}

function* gradeProblems(school, rule, index, path) {
  const first = school.gradeHours.findIndex((other) => shareGrade(rule, other));
  if (first < index) yield problemAt([...path, 'grades'], `repeats a grade of gradeHours[${first}]`);
  // A school-wide short day may leave an afternoon class no hours at all, which is allowed.
  const own = { ...school, weekdayHours: undefined };
  const problem = SCHOOL_WEEKDAYS.map((day) => hoursProblem(weekdayHours(own, day, childIn(rule)))).find(
    Boolean,
  );
  if (problem) yield problemAt(path, problem);
}

export function* calendarProblems(school, path) {
  if (school.lastDay < school.firstDay) yield problemAt([...path, 'lastDay'], 'is before firstDay');
  if (hoursProblem(school)) yield problemAt(path, hoursProblem(school));
  for (const day of Object.keys(school.weekdayHours ?? {})) {
    const problem = hoursProblem(weekdayHours(school, day));
    if (problem) yield problemAt([...path, 'weekdayHours', day], problem);
  }
  for (const [index, rule] of (school.gradeHours ?? []).entries()) {
    yield* gradeProblems(school, rule, index, [...path, 'gradeHours', index]);
  }
  for (const [index, day] of (school.specialDays ?? []).entries()) {
    yield* specialDayProblems(school, day, index, [...path, 'specialDays', index]);
  }
  for (const [index, { time }] of school.options.entries()) {
    if (time <= school.startTime) {
      yield problemAt(
        [...path, 'options', index, 'time'],
        `${time} is not after the start at ${school.startTime}`,
      );
    }
  }
}
