// A repeat only ticks dates. `form.repeat` is its pattern, `{from, until, weekdays, alternate}`, with the dates
// that it `ticked` and the children's dates that it `skipped`. No `weekdays` means every school day.
import { latest, schoolClock } from '../calendar/clock.js';
import { addDays, datesFrom, daysBetween, mondayOf, weekdayOf } from '../calendar/dates.js';
import { hoursOn } from '../calendar/hours.js';
import { dayId, schoolOf } from '../family.js';
import { groupBy, unique } from '../lists.js';
import { checkDeadline } from '../rules/deadline.js';
import { lastDateToOffer } from './days.js';
import { chosenChildren } from './form.js';

/** The pattern's dates. Alternate weeks count from the first, and a holiday never swaps them over. */
function patternDates({ from, until, weekdays, alternate }) {
  const dates = datesFrom(from, Math.max(daysBetween(from, until) + 1, 0)).filter(
    (date) => !weekdays.length || weekdays.includes(weekdayOf(date)),
  );
  const monday = mondayOf(dates.find((date) => weekdayOf(date) <= 5) ?? from);
  return alternate ? dates.filter((date) => daysBetween(monday, date) % 14 < 7) : dates;
}

const isOutside = (date, { firstDay, lastDay }) => date < (firstDay ?? date) || date > (lastDay ?? date);

/** The `{reason, label}` for which a child's date takes no change of this kind, or null when it does. */
function whySkipped(child, date, kind, { family, now }) {
  const school = schoolOf(family, child);
  const hours = hoursOn(school, date, child);
  if (hours.open)
    return checkDeadline({ hours, clock: schoolClock(school, now) }, kind) && { reason: 'tooLate' };
  if (isOutside(date, school)) return { reason: 'outsideYear' };
  return isOutside(date, child) ? { reason: 'notEnrolled' } : { reason: 'closed', label: hours.label };
}

/** The dates that a pattern `ticked` for the form's children, and the days that it `skipped`. */
function datesFor(form, pattern, source) {
  const children = chosenChildren(form, source.family);
  const ticked = [];
  const skipped = [];
  for (const date of patternDates(pattern)) {
    const skips = children.flatMap((child) => {
      const why = whySkipped(child, date, form.kind, source);
      return why ? [{ childId: child.id, date, ...why }] : [];
    });
    const open = skips.length < children.length;
    if (open) ticked.push(date);
    // Nobody expects an ordinary weekend to be ticked, so it is not reported.
    if (open || weekdayOf(date) <= 5 || skips.some(({ reason }) => reason === 'tooLate'))
      skipped.push(...skips);
  }
  return { ticked, skipped };
}

/**
 * Alters the repeat's pattern, and ticks its dates for the form's children and kind as they now are. Dates
 * that the parent has since ticked, unticked or dropped stay that way.
 */
export function changeRepeat(form, change, source) {
  const pattern = { ...form.repeat, ...change };
  if (pattern.until < pattern.from) pattern.until = null;
  // Until it has an end, a repeat holds only its first date.
  const waiting = { ticked: change.from ? [change.from] : form.repeat.ticked, skipped: [] };
  const repeat = { ...pattern, ...(pattern.until ? datesFor(form, pattern, source) : waiting) };

  const [before, chosen] = [new Set(form.repeat.ticked), new Set(form.dates)];
  const added = form.dates.filter((date) => !before.has(date));
  const kept = repeat.ticked.filter((date) => chosen.has(date) || !before.has(date));
  const reached = new Set([...repeat.ticked, ...added]);
  const skipped = new Set(repeat.skipped.map(dayId));
  const leftOut = form.leftOut.filter((day) => reached.has(day.date) && !skipped.has(dayId(day)));
  return { ...form, repeat, leftOut, dates: unique([...kept, ...added]).sort() };
}

/** Starts a repeat on the first ticked date. Ticks such as Tuesday and Thursday become its weekdays. */
export function startRepeat(form, fallbackDate) {
  const { dates } = form;
  const ticked = unique(dates.map(weekdayOf)).sort();
  const weekdays = dates.length > 1 && ticked.length < 5 && ticked.at(-1) <= 5 ? ticked : [];
  const pattern = { from: dates[0] ?? fallbackDate, until: null, weekdays, alternate: false };
  return { ...form, repeat: { ...pattern, ticked: dates, skipped: [], datesBefore: dates } };
}

/** Goes back to the dates that were ticked before the repeat. */
export const stopRepeat = (form) => ({ ...form, dates: form.repeat.datesBefore, leftOut: [], repeat: null });

const WEEKS_OFFERED = [1, 2, 4, 10];

/** The ends to offer, each `{until, weeks}`: some whole weeks, and with no `weeks` the school year's last day. */
export function repeatEnds(form, family, today) {
  const { from } = form.repeat;
  const lastDay = latest(chosenChildren(form, family).map((child) => schoolOf(family, child).lastDay));
  return [
    ...WEEKS_OFFERED.map((weeks) => ({ weeks, until: addDays(from, 7 * weeks - 1) })),
    { until: lastDay },
  ].filter(({ until }) => until >= from && until <= lastDateToOffer(today));
}

/**
 * What the repeat skipped, in order, as `{dates, children, reason, label}`. `children` is empty when it is
 * about all of them.
 */
export function skipsOf(form, family) {
  const chosen = chosenChildren(form, family);
  const byDate = groupBy(form.repeat?.skipped ?? [], ({ date, reason, label }) =>
    JSON.stringify([date, reason, label]),
  );
  const dated = [...byDate.values()].map((days) => ({
    ...days[0],
    childIds: days.map(({ childId }) => childId),
  }));
  const alike = groupBy(dated, ({ childIds, reason, label }) => JSON.stringify([childIds, reason, label]));
  return [...alike.values()].map((same) => {
    const { childIds, reason, label } = same[0];
    const children = childIds.length < chosen.length ? chosen.filter(({ id }) => childIds.includes(id)) : [];
    return { dates: same.map(({ date }) => date), children, reason, label };
  });
}
