import { instantAt } from './calendar/clock.js';
import { datesFrom } from './calendar/dates.js';
import { hoursOn } from './calendar/hours.js';
import { familyToday } from './calendar/schoolDays.js';
import { groupBy } from './lists.js';
import { closingText } from './summary/days.js';

export const LEAD_MINUTES = [15, 30, 60, 120];

// iOS keeps this many pending notifications and drops the rest.
export const MOST_REMINDERS = 64;

const DAYS_AHEAD = 366;

/** Each school's deadline on `date`, with the children whose plans for that day are loaded. */
function deadlinesOn(date, { family, planAt, leadMinutes }) {
  return family.schools.flatMap((school) => {
    const hours = hoursOn(school, date);
    if (!hours.open || !hours.cutoffTime) return [];
    const children = family.children.filter(
      ({ id, schoolId }) => schoolId === school.id && planAt({ childId: id, date }),
    );
    if (!children.length) return [];
    return {
      school,
      hours,
      children,
      fireAt: instantAt(school, date, hours.cutoffTime) - leadMinutes * 60_000,
    };
  });
}

// It gives the closing time, because phones deliver late, and no plan, which could be outdated by then.
const detailLine = ({ wording, timezone }, deadline) =>
  wording.t('reminder.detail', {
    names: wording.list(deadline.children.map(({ name }) => name)),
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
