import { DateTime } from 'luxon';

export const isTime = (value) => typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);

export const toMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const twoDigits = (number) => String(number).padStart(2, '0');

export const toTime = (hour, minute) => `${twoDigits(hour)}:${twoDigits(minute)}`;

export const addMinutes = (time, minutes) => {
  const total = toMinutes(time) + minutes;
  return toTime(Math.floor(total / 60), total % 60);
};

export const earliest = (values) => values.filter(Boolean).sort()[0] ?? null;

export const latest = (values) => values.filter(Boolean).sort().at(-1) ?? null;

// Zone conversion is the slowest step of every rule, and its answer holds for a minute.
const lastReadings = new Map();

/** The `{date, time, offset}` on the school's wall clock, or null when its zone is unreadable. */
export function schoolClock({ timezone }, now) {
  const minute = Math.floor(now / 60_000);
  const last = lastReadings.get(timezone);
  if (last?.minute === minute) return last.clock;
  // Without a name, and for names like "local", Luxon would use the device's zone.
  const moment = timezone && DateTime.fromMillis(now, { zone: timezone, locale: 'en-US' });
  const clock =
    moment?.isValid && moment.zone.type !== 'system'
      ? { date: moment.toISODate(), time: toTime(moment.hour, moment.minute), offset: moment.offset }
      : null;
  lastReadings.set(timezone, { minute, clock });
  return clock;
}

/** Epoch milliseconds of a wall-clock time at the school; NaN when its zone is unreadable. */
export const instantAt = ({ timezone }, date, time) =>
  DateTime.fromISO(`${date}T${time}`, { zone: timezone, locale: 'en-US' }).toMillis();
