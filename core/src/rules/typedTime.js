import { earliest, latest, toMinutes, toTime } from '../calendar/clock.js';
import { foldText } from './text.js';

const LONGEST_SPELLING = 60;
const LEAD_IN = /^(?:at|@|a las?|al) ?/;
const NOON = /^(?:12(?::00)? ?)?(?:del )?(?:noon|midday|medio ?dia)$/;
const CLOCK =
  /^(?:(\d{1,2}) ?[:.,;h'’ ] ?(\d\d)(?::00)?|(\d{1,2})(\d\d)|(\d{1,2})(?: y (media|cuarto))?) ?(.*)$/;
const SPOKEN_MINUTES = { media: 30, cuarto: 15 };
const FILLER = /^(?:h|hs|hrs?|horas|o['’ ]?clock|en punto)\b\.? ?/;
const MORNING = /^(?:a\.? ?(?:m\.?)?|in the morning|de la manana)$/;
const AFTERNOON = /^(?:p\.? ?(?:m\.?)?|in the afternoon|de la tarde|del mediodia)$/;

/** The one or two `HH:mm` that a text can mean, and whether more typing could alter them. */
function readingsOf(text) {
  const folded = text.replace(LEAD_IN, '');
  if (NOON.test(folded)) return { times: ['12:00'], complete: true };
  const match = CLOCK.exec(folded);
  if (!match) return null;
  const hour = Number(match[1] ?? match[3] ?? match[5]);
  const minute = Number(match[2] ?? match[4] ?? SPOKEN_MINUTES[match[6]] ?? 0);
  if (hour > 23 || minute > 59) return null;

  const suffix = match[7].replace(FILLER, '');
  const [morning, afternoon] = [toTime(hour % 12, minute), toTime((hour % 12) + 12, minute)];
  if (MORNING.test(suffix)) return hour > 12 ? null : { times: [morning], complete: true };
  if (AFTERNOON.test(suffix)) return hour === 0 ? null : { times: [afternoon], complete: true };
  if (suffix) return null;
  return {
    times: hour >= 1 && hour <= 12 ? [morning, afternoon] : [toTime(hour, minute)],
    complete: Boolean(match[2]) || match[3]?.length === 2,
  };
}

function minutesOutside(time, days) {
  const start = earliest(days.map((day) => day.startTime ?? '00:00')) ?? '00:00';
  const end = latest(days.map((day) => day.dismissalTime ?? '24:00')) ?? '24:00';
  return Math.max(toMinutes(start) - toMinutes(time), toMinutes(time) - toMinutes(end) + 1, 0);
}

/**
 * Reads a typed time against the hours of `days` into `{value}` (null when empty) or `{problem}`.
 * When neither AM nor PM is in the school day, `value` is the nearer one, which the rules then refuse
 * by naming its limit, and `neither` holds both.
 */
export function readTypedTime(typed, days) {
  const text = typed.length > LONGEST_SPELLING ? typed : foldText(typed);
  if (!text) return { value: null };
  const readings = text.length <= LONGEST_SPELLING && readingsOf(text);
  if (!readings) return { problem: { code: 'time_unreadable' } };

  const { times, complete } = readings;
  if (times.length === 1) return { value: times[0], complete };
  const [morningOff, afternoonOff] = times.map((time) => minutesOutside(time, days));
  if (!morningOff && !afternoonOff) return { problem: { code: 'time_ambiguous', times } };
  const value = morningOff < afternoonOff ? times[0] : times[1];
  return { value, complete, ...(morningOff && afternoonOff ? { neither: times } : {}) };
}
