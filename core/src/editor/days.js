import { earliest } from '../calendar/clock.js';
import { addDays } from '../calendar/dates.js';
import { schoolDayFrom } from '../calendar/schoolDays.js';
import { childDay } from '../day/childDay.js';
import { dayId, schoolOf } from '../family.js';
import { groupBy } from '../lists.js';
import { checkDeadline } from '../rules/deadline.js';
import { chosenChildren, toggleDate } from './form.js';

/** The form's days. Each is `blocked` by the deadline for the form's kind of change. */
export function daysOf(form, source) {
  const leftOut = new Set([...form.leftOut, ...(form.repeat?.skipped ?? [])].map(dayId));
  return chosenChildren(form, source.family)
    .flatMap((child) => form.dates.map((date) => childDay(source, child, date)))
    .filter((day) => !leftOut.has(dayId(day)))
    .map((day) => ({ ...day, blocked: checkDeadline(day, form.kind) }));
}

const versionsOf = (days) => Object.fromEntries(days.map((day) => [dayId(day), day.plan.version]));

/** The parent has now seen these days as they stand, and wants to go on. */
export const acceptDays = (form, days) => ({
  ...form,
  seenVersions: { ...form.seenVersions, ...versionsOf(days) },
});

/** Notes the version of each chosen day that has none yet. A later refresh does not move it on. */
export function noteVersions(form, { planAt }) {
  const unseen = form.childIds
    .flatMap((childId) => form.dates.map((date) => ({ childId, date })))
    .filter((day) => !form.seenVersions[dayId(day)])
    .map((day) => ({ ...day, plan: planAt(day) }))
    .filter(({ plan }) => plan?.version);
  return unseen.length ? acceptDays(form, unseen) : form;
}

/** The days that still take a change, of some `children` or of all. */
export const openDaysOf = (days, children) =>
  days.filter(({ blocked, child }) => !blocked && (!children || children.includes(child)));

/** Ticks or unticks a date. Dates that take no change give way to the first one that is ticked after them. */
export function tickDate(form, date, source) {
  const isOpen = (ticked) => openDaysOf(daysOf({ ...form, dates: [ticked] }, source)).length > 0;
  const allBlocked =
    !form.dates.includes(date) && !form.dates.some(isOpen) && daysOf(form, source).length > 0;
  return toggleDate(allBlocked ? { ...form, dates: [] } : form, date);
}

const DATES_OFFERED = 4;
const DAYS_AHEAD = 350;

/** The app loads plans for a little less than a year ahead, and a change needs its day's plan. */
export const lastDateToOffer = (today) => addDays(today, DAYS_AHEAD);

/** The children's next school days from `home`, or from the `firstDate` ticked when that is not among them. */
export function datesToOffer({ family, childIds, home, firstDate }) {
  const children = childIds.length ? chosenChildren({ childIds }, family) : family.children;
  const after = (date) =>
    earliest(children.map((child) => schoolDayFrom(schoolOf(family, child), addDays(date, 1), child)));
  function startingOn(first) {
    const dates = [];
    for (let date = first; date && dates.length < DATES_OFFERED; date = after(date)) dates.push(date);
    return dates;
  }
  const next = startingOn(after(addDays(home, -1)));
  return !firstDate || next.includes(firstDate) ? next : startingOn(firstDate);
}

/**
 * Runs `check` on each day, and gives each distinct problem once as `{problem, days, partial}`.
 * `partial` means that other days are spared, so the message must name these. `droppable` means that
 * some day has no problem at all, so dropping these would leave something to send.
 */
export function findProblems(days, check) {
  const found = days.map((day) => ({ day, problem: check(day) })).filter(({ problem }) => problem);
  const groups = groupBy(found, ({ day, problem }) => JSON.stringify([day.school?.id, problem]));
  return [...groups.values()].map((group) => ({
    problem: group[0].problem,
    days: group.map(({ day }) => day),
    partial: group.length < days.length,
    droppable: found.length < days.length,
  }));
}
