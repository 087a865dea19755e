import { LIMITS } from '../api/calls.js';
import { Refusal } from '../api/Refusal.js';
import { datesFrom, daysBetween, isDate } from '../calendar/dates.js';
import { hoursOn } from '../calendar/hours.js';
import { childDay } from '../day/childDay.js';
import { schoolOf } from '../family.js';
import { childrenOf } from './family.js';
import { shownPlan, sourceFor } from './source.js';

export function checkRange({ from, to }) {
  if (!isDate(from) || !isDate(to) || to < from) throw new Refusal(400, 'range_invalid');
  if (daysBetween(from, to) >= LIMITS.daysPerRange) {
    throw new Refusal(400, 'range_too_long', { max: LIMITS.daysPerRange });
  }
}

/** A plan for each child and school day, and apart from those, what was saved for days that have since closed. */
export function plans(context, { from, to }) {
  checkRange({ from, to });
  const dates = datesFrom(from, daysBetween(from, to) + 1);
  const source = sourceFor(context, childrenOf(context), { from, to });
  const reply = { plans: [], onClosedDays: [] };
  for (const child of source.family.children) {
    const school = schoolOf(source.family, child);
    const written = new Set(context.store.days(child, from, to).map(({ date }) => date));
    for (const date of dates) {
      const list = hoursOn(school, date, child).open ? reply.plans : written.has(date) && reply.onClosedDays;
      if (list) list.push(shownPlan(childDay(source, child, date)));
    }
  }
  return reply;
}
