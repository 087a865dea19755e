import { addMinutes, earliest, latest } from '../calendar/clock.js';

export function checkInSchoolDay(time, day) {
  if (day.startTime && time < day.startTime) return { code: 'time_before_start', time, limit: day.startTime };
  if (day.dismissalTime && time >= day.dismissalTime) {
    return { code: 'time_not_before_dismissal', time, limit: day.dismissalTime };
  }
  return null;
}

const isToday = (day, clock) => Boolean(clock) && clock.date === day.date;

/** `clock` is the school's wall clock. A weekday routine has no date, so nothing is past for it. */
export function checkEarlyTime(time, day, clock) {
  // The tighter limit is the one that leads the parent to a time that works.
  const latestIsTighter = day.latestEarlyTime && !(day.dismissalTime <= day.latestEarlyTime);
  if (latestIsTighter && time > day.latestEarlyTime) {
    return { code: 'time_after_latest', time, limit: day.latestEarlyTime };
  }
  const past = isToday(day, clock) && time <= clock.time;
  return checkInSchoolDay(time, day) ?? (past ? { code: 'time_past', time, limit: clock.time } : null);
}

/** The `{from, to}` that suits every `{day, clock}`, or null when the school gave no hours. */
export function allowedRange(slots, { early }) {
  if (!slots.length || !slots.every(({ day }) => day.startTime && day.dismissalTime)) return null;
  const firsts = slots.flatMap(({ day, clock }) => [
    day.startTime,
    early && isToday(day, clock) && addMinutes(clock.time, 1),
  ]);
  const lasts = slots.flatMap(({ day }) => [addMinutes(day.dismissalTime, -1), early && day.latestEarlyTime]);
  return { from: latest(firsts), to: earliest(lasts) };
}
