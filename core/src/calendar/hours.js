// A school's hours for one date or weekday, for the whole school or for one child's grade.
import { perKey, perObject } from '../memo.js';
import { foldText } from '../rules/text.js';
import { earliest, latest } from './clock.js';
import { weekdayOf } from './dates.js';

export const HOUR_NAMES = ['startTime', 'dismissalTime', 'cutoffTime', 'lateCutoffTime', 'latestEarlyTime'];

const foldGrade = perKey(foldText);

export const includesGrade = (grades, grade) =>
  grades.some((name) => foldGrade(name) === foldGrade(grade ?? ''));

const isWithin = (date, { firstDay, lastDay }) => date >= (firstDay ?? date) && date <= (lastDay ?? date);

const replaced = (hours, rule) =>
  Object.fromEntries(HOUR_NAMES.map((name) => [name, rule?.[name] ?? hours[name] ?? null]));

/** A rule for the whole school can shorten the day of a grade that has its own hours, but never lengthen it. */
function withSchoolWide(hours, rule, gradeRule) {
  const next = replaced(hours, rule);
  if (!gradeRule) return next;
  for (const name of HOUR_NAMES) {
    if (name === 'startTime') next[name] = latest([hours[name], next[name]]);
    else if (name === 'dismissalTime' || gradeRule[name]) next[name] = earliest([hours[name], next[name]]);
  }
  return next;
}

const gradeRuleOf = (school, grade) => school.gradeHours?.find(({ grades }) => includesGrade(grades, grade));

function ordinaryHours(school, weekday, gradeRule) {
  const hours = withSchoolWide(replaced(school, gradeRule), school.weekdayHours?.[weekday], gradeRule);
  return replaced(hours, gradeRule?.weekdayHours?.[weekday]);
}

/** No cutoff is later than dismissal. The office's view of a school has none at all. */
function withCutoffs(school, hours) {
  const cutoff = (time) => (school.cutoffsWaived ? null : earliest([time, hours.dismissalTime]));
  return {
    ...hours,
    cutoffTime: cutoff(hours.cutoffTime),
    lateCutoffTime: cutoff(hours.lateCutoffTime ?? hours.cutoffTime),
  };
}

/** The hours of an ordinary day of the week. */
export const weekdayHours = (school, weekday, child) => ({
  weekday,
  ...withCutoffs(school, ordinaryHours(school, weekday, gradeRuleOf(school, child?.grade))),
});

/** The special days that cover a date, broadest first, so that a single date or a named grade wins. */
function specialDaysOn(school, date, grade) {
  const narrowness = ({ grades, endDate }) => (grades ? 2 : 0) + (endDate ? 0 : 1);
  return (school.specialDays ?? [])
    .filter((special) => date >= special.date && date <= (special.endDate ?? special.date))
    .filter(({ grades }) => !grades || includesGrade(grades, grade))
    .sort((a, b) => narrowness(a) - narrowness(b));
}

const opensWeekend = (special) =>
  (special.endDate ?? special.date) === special.date &&
  (special.closed === false || HOUR_NAMES.some((name) => special[name]));

function workOutHours(school, date, grade) {
  const specials = specialDaysOn(school, date, grade);
  const narrowest = (name) => specials.reduce((value, special) => special[name] ?? value, null);
  const gradeRule = gradeRuleOf(school, grade);
  const ordinary = ordinaryHours(school, weekdayOf(date), gradeRule);
  const hours = specials.reduce(
    (sofar, special) =>
      special.grades ? replaced(sofar, special) : withSchoolWide(sofar, special, gradeRule),
    ordinary,
  );
  // An afternoon class has no school when the whole school closes at noon.
  const endsBeforeStart = hours.startTime && hours.dismissalTime && hours.dismissalTime <= hours.startTime;
  const scheduled = isWithin(date, school) && (weekdayOf(date) <= 5 || specials.some(opensWeekend));
  const open = scheduled && !narrowest('closed') && !endsBeforeStart;
  const startMoved = open && hours.startTime !== ordinary.startTime;
  return Object.freeze({
    date,
    weekday: narrowest('follows') ?? weekdayOf(date),
    open,
    special: specials.length > 0,
    label: narrowest('label'),
    startMoved,
    unusual: startMoved || (open && hours.dismissalTime !== ordinary.dismissalTime),
    cancelledOptions: specials.flatMap((special) => special.cancelledOptions ?? []),
    ...withCutoffs(school, hours),
  });
}

const remembered = perObject((school) =>
  perKey((grade) => perKey((date) => workOutHours(school, date, grade))),
);

/**
 * One date at one school: whether it is `open`, whether it is a `special` day, its `label` and times, and
 * whether those are `unusual` for that day of the week. `weekday` is the one whose routines and options apply.
 */
export function hoursOn(school, date, child) {
  const hours = remembered(school)(child?.grade)(date);
  return !child || isWithin(date, child)
    ? hours
    : { ...hours, open: false, special: false, label: null, unusual: false };
}
