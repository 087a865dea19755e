// Long lists of dates as runs, such as "Tuesdays, Jan 12 to Mar 16".
import { unique } from '../lists.js';
import { addDays, daysBetween, mondayOf, weekdayOf } from './dates.js';
import { hoursOn } from './hours.js';

const FEWEST_IN_A_RUN = 3;
const FEWEST_IN_ALTERNATE_WEEKS = 8;

/** The patterns that a run starting at `dates[0]` could have, plainest first. No `weekdays` means all. */
function patternsFor(dates) {
  // A holiday can hide one of the weekdays in the first week, so longer stretches are sampled too.
  const samples = [7, 14, 28].map((span) => {
    const end = addDays(dates[0], span);
    const sample = dates.slice(0, span).filter((date) => date < end);
    return unique(sample.map(weekdayOf)).sort();
  });
  return [false, true].flatMap((alternate) =>
    [null, ...samples].map((weekdays) => ({ weekdays, alternate })),
  );
}

/** How many of `dates`, from the first on, are exactly the school days that fit the pattern. */
function lengthOf({ weekdays, alternate }, dates, isSchoolDay) {
  const monday = mondayOf(dates[0]);
  const fits = (date) =>
    (!weekdays || weekdays.includes(weekdayOf(date))) &&
    (!alternate || daysBetween(monday, date) % 14 < 7) &&
    isSchoolDay(date);
  let count = 0;
  for (let date = dates[0]; count < dates.length; date = addDays(date, 1)) {
    const chosen = date === dates[count];
    if (chosen !== fits(date)) break;
    if (chosen) count += 1;
  }
  const fewest = weekdays ? 2 * weekdays.length : alternate ? FEWEST_IN_ALTERNATE_WEEKS : 0;
  return count >= Math.max(fewest, FEWEST_IN_A_RUN) ? count : 0;
}

/**
 * Splits dates into runs, in order. A run is `{dates, weekdays, alternate}`, and holds every school day of its
 * pattern from its first date to its last, so that its words never hide a gap. A lone date is a run of one.
 */
export function runsOf(dates, isSchoolDay = (date) => weekdayOf(date) <= 5) {
  const runs = [];
  for (let rest = unique(dates).sort(); rest.length; rest = rest.slice(runs.at(-1).dates.length)) {
    let run = { dates: rest.slice(0, 1), weekdays: null, alternate: false };
    for (const pattern of patternsFor(rest)) {
      const length = lengthOf(pattern, rest, isSchoolDay);
      if (length > run.dates.length) run = { dates: rest.slice(0, length), ...pattern };
    }
    runs.push(run);
  }
  return runs;
}

/** The runs of some children's `days`. A date on which none of them has school does not break a run. */
export function runsOfDays(days) {
  const children = [...new Map(days.map((day) => [day.child.id, day])).values()];
  return runsOf(
    days.map(({ date }) => date),
    (date) => children.some(({ school, child }) => hoursOn(school, date, child).open),
  );
}
