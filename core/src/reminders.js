import { instantAt } from './calendar/clock.js';
import { datesFrom } from './calendar/dates.js';
import { hoursOn } from './calendar/hours.js';
import { familyToday } from './calendar/schoolDays.js';
import { schoolOf } from './family.js';
import { groupBy } from './lists.js';
import { closingText } from './summary/days.js';
import { namesIn } from './wording/formErrors.js';

export const LEAD_MINUTES = [15, 30, 60, 120];

// iOS keeps this many pending notifications and drops the rest.
export const MOST_REMINDERS = 64;

const DAYS_AHEAD = 366;

/** The deadlines on `date`, by each child's own hours. Siblings whose changes close together share one. */
function deadlinesOn(date, { family, planAt, leadMinutes }) {
  const days = family.children
    .map((child) => {
      const school = schoolOf(family, child);
      return { child, school, hours: hoursOn(school, date, child) };
    })
    .filter(({ child, hours }) => hours.open && hours.cutoffTime && planAt({ childId: child.id, date }));
  return [...groupBy(days, ({ school, hours }) => hours.cutoffTime + school.id).values()].map((siblings) => {
    const [{ school, hours }] = siblings;
    return {
      school,
      hours,
      siblings,
      fireAt: instantAt(school, date, hours.cutoffTime) - leadMinutes * 60_000,
    };
  });
}

// A reminder gives the closing time, since phones deliver late. It gives no plan, which could change by then.
const detailLine = ({ wording, timezone }, deadline) =>
  wording.t('reminder.detail', {
    names: namesIn(wording, deadline.siblings),
    deadline: closingText({ wording, timezone, now: deadline.fireAt }, deadline),
  });

/**
 * The next reminders as `{id, fireAt, text}`, soonest first: one for each moment that lies `leadMinutes`
 * before a cutoff. Instants are epoch milliseconds on the server's clock, and `timezone` is the device's.
 */
export function upcomingReminders(source) {
  const { family, now, privateText, wording } = source;
  const deadlines = [];
  for (const date of datesFrom(familyToday(family.schools, now), DAYS_AHEAD)) {
    // An unreadable zone gives NaN, which is never later than now.
    deadlines.push(...deadlinesOn(date, source).filter(({ fireAt }) => fireAt > now));
    if (new Set(deadlines.map(({ fireAt }) => fireAt)).size >= MOST_REMINDERS) break;
  }
  return [...groupBy(deadlines, ({ fireAt }) => fireAt)]
    .sort(([first], [second]) => first - second)
    .slice(0, MOST_REMINDERS)
    .map(([fireAt, together]) => ({
      id: `deadline-${fireAt}`,
      fireAt,
      text: privateText
        ? wording.t('reminder.private')
        : together.map((deadline) => detailLine(source, deadline)).join('\n'),
    }));
}
