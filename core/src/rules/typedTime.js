import { earliest, latest, toMinutes, toTime } from '../calendar/clock.js';
import { TIME_WORDS } from '../languages/index.js';
import { spokenTimes } from './spokenTime.js';
import { foldText } from './text.js';

const inAnyLanguage = (name) => TIME_WORDS.map((words) => words[name]).join('|');

const LONGEST_SPELLING = 60;
const LEAD_IN = new RegExp(`^(?:${inAnyLanguage('leadIn')}) ?`);
const NOON = new RegExp(`^(?:12(?::00)? ?)?(?:${inAnyLanguage('noon')})$`);
const CLOCK = /^(?:(\d{1,2}) ?[:.,;h'’ ] ?(\d\d)(?::00)?|(\d{1,2})(\d\d)|(\d{1,2})) ?(.*)$/;
const FILLER = new RegExp(`^(?:h|${inAnyLanguage('onTheHour')})\\b\\.? ?`);
const MORNING = new RegExp(`^(?:a\\.? ?m?|${inAnyLanguage('morning')})$`);
const AFTERNOON = new RegExp(`^(?:p\\.? ?m?|${inAnyLanguage('afternoon')})$`);

/** As `spokenTimes`, for a time in digits. It is `complete` when a further digit could not alter it. */
function writtenTimes(text) {
  const clock = text.replace(LEAD_IN, '');
  if (NOON.test(clock)) return [{ hour: 12, minute: 0, suffix: 'pm' }];
  const match = CLOCK.exec(clock);
  if (!match) return [];
  const hour = Number(match[1] ?? match[3] ?? match[5]);
  const minute = Number(match[2] ?? match[4] ?? 0);
  return [{ hour, minute, suffix: match[6], complete: Boolean(match[2]) || match[3]?.length === 2 }];
}

/** The one or two `HH:mm` that a time's parts can mean, or null when they mean none. */
function readingsOf({ hour, minute, suffix, complete }) {
  if (hour > 23 || minute > 59 || minute < -30) return null;
  const at = (whole) => (minute < 0 ? toTime((whole + 23) % 24, 60 + minute) : toTime(whole, minute));
  const [morning, afternoon] = [at(hour % 12), at((hour % 12) + 12)];
  const half = suffix.replace(FILLER, '');
  // "Quarter to twelve in the morning" is before noon, not before midnight.
  if (MORNING.test(half))
    return hour > 12 ? null : { times: [earliest([morning, afternoon])], complete: true };
  if (AFTERNOON.test(half)) return hour === 0 ? null : { times: [afternoon], complete: true };
  if (half) return null;
  return { times: hour >= 1 && hour <= 12 ? [morning, afternoon].sort() : [at(hour)], complete };
}

function readText(text) {
  // Dictation ends a sentence with a full stop.
  const plain = text.replace(/\.$/, '');
  const firstReading = (times) => times.map(readingsOf).find(Boolean);
  return firstReading(writtenTimes(plain)) ?? firstReading(spokenTimes(plain));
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
  const readings = text.length <= LONGEST_SPELLING && readText(text);
  if (!readings) return { problem: { code: 'time_unreadable' } };

  const { times, complete } = readings;
  if (times.length === 1) return { value: times[0], complete };
  const [morningOff, afternoonOff] = times.map((time) => minutesOutside(time, days));
  if (!morningOff && !afternoonOff) return { problem: { code: 'time_ambiguous', times } };
  const value = morningOff < afternoonOff ? times[0] : times[1];
  return { value, complete, ...(morningOff && afternoonOff ? { neither: times } : {}) };
}
