import { addMinutes, earliest, latest } from '../calendar/clock.js';

/** On a day with unusual hours the problem carries them, so that its sentence can say why. */
function pastLimit(code, time, limit, { unusual, label, startMoved, startTime, dismissalTime }) {
  return { code, time, limit, ...(unusual && { hours: { label, startMoved, startTime, dismissalTime } }) };
}

export function checkInSchoolDay(time, { hours }) {
  const { startTime, dismissalTime } = hours;
  if (startTime && time < startTime) return pastLimit('time_before_start', time, startTime, hours);
  if (dismissalTime && time >= dismissalTime) {
    return pastLimit('time_not_before_dismissal', time, dismissalTime, hours);
  }
  return null;
}

/** The time now, if the day is today. The office may record a pickup that has already happened. */
const timeGone = ({ school, hours, clock }) =>
  clock && clock.date === hours.date && !school.cutoffsWaived ? clock.time : null;

export function checkEarlyTime(time, day) {
  const { latestEarlyTime, dismissalTime } = day.hours;
  // The tighter limit is the one that leads the parent to a time that works.
  const latestIsTighter = latestEarlyTime && !(dismissalTime <= latestEarlyTime);
  if (latestIsTighter && time > latestEarlyTime) {
    return pastLimit('time_after_latest', time, latestEarlyTime, day.hours);
  }
  const now = timeGone(day);
  return checkInSchoolDay(time, day) ?? (now && time <= now ? { code: 'time_past', time, limit: now } : null);
}

/** The `{from, to}` that suits every one of `days`, or null when the school gave no hours. */
export function allowedRange(days, { early }) {
  if (!days.length || !days.every(({ hours }) => hours.startTime && hours.dismissalTime)) return null;
  const firsts = days.flatMap((day) => [
    day.hours.startTime,
    early && timeGone(day) && addMinutes(timeGone(day), 1),
  ]);
  const lasts = days.flatMap(({ hours }) => [
    addMinutes(hours.dismissalTime, -1),
    early && hours.latestEarlyTime,
  ]);
  return { from: latest(firsts), to: earliest(lasts) };
}
