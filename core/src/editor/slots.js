import { schoolClock } from '../calendar/clock.js';
import { schoolDay } from '../calendar/schoolDays.js';
import { schoolOf, slotId } from '../family.js';
import { groupBy } from '../lists.js';
import { checkDeadline } from '../rules/deadline.js';
import { chosenChildren } from './form.js';

/** One child on one date, with all that the rules need to know. `blocked` says why it takes no change. */
export function slotFor(family, child, date, now) {
  const school = schoolOf(family, child);
  const day = schoolDay(school, date);
  const clock = schoolClock(school, now);
  return { childId: child.id, date, child, school, day, clock, blocked: checkDeadline(day, clock) };
}

export function slotsOf(form, family, now) {
  const leftOut = new Set(form.leftOut.map(slotId));
  return chosenChildren(form, family)
    .flatMap((child) => form.dates.map((date) => slotFor(family, child, date, now)))
    .filter((slot) => !leftOut.has(slotId(slot)));
}

/** The slots that still take a change, of some `children` or of all. */
export const openSlotsOf = (slots, children) =>
  slots.filter(({ blocked, child }) => !blocked && (!children || children.includes(child)));

/**
 * Runs `check` on each slot, and gives each distinct problem once as `{problem, slots, partial}`.
 * `partial` means that other slots are spared, so the message must name these. `droppable` means that
 * some slot has no problem at all, so dropping these would leave something to send.
 */
export function findProblems(slots, check) {
  const found = slots.map((slot) => ({ slot, problem: check(slot) })).filter(({ problem }) => problem);
  const groups = groupBy(found, ({ slot, problem }) => JSON.stringify([slot.school?.id, problem]));
  return [...groups.values()].map((group) => ({
    problem: group[0].problem,
    slots: group.map(({ slot }) => slot),
    partial: group.length < slots.length,
    droppable: found.length < slots.length,
  }));
}
