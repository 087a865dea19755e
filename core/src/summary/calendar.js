// Spoken answers for any date. A year repeats few sentences, so each is kept once, split where the date goes.
import { addDays } from '../calendar/dates.js';
import { childDay } from '../day/childDay.js';
import { withRememberedTexts } from './days.js';
import { deadlineSentences, planSentence } from './sentences.js';

const DATE_MARK = '\u0000';

const seenOn = (date, days) => days.map((day) => ({ ...day, clock: day.clock && { ...day.clock, date } }));

/** A date's deadline is worded as it reads before that date and after it, since it is asked for later. */
function sentencesOn(source, date) {
  const days = source.family.children.map((child) => childDay(source, child, date));
  const deadlines = (shift) => deadlineSentences(source, seenOn(addDays(date, shift), days), DATE_MARK);
  return [
    ...days.map((day) => planSentence(source, day, DATE_MARK)),
    ...deadlines(-1),
    ...deadlines(1).map((sentence) => ({ ...sentence, topic: 'pastDeadline' })),
  ];
}

/**
 * An empty `calendar`, and `add(dates)` to fill it a few dates at a time. It holds `sentences`, each
 * `{topic, childIds, before, after}`, and `days`, which gives a date's `name` and its sentences' indexes.
 */
export function createCalendar(given) {
  const source = withRememberedTexts(given);
  const calendar = { sentences: [], days: {} };
  const indexes = new Map();

  function indexOf({ topic, childIds, text }) {
    const key = JSON.stringify([topic, childIds, text]);
    if (!indexes.has(key)) {
      const [before, ...after] = text.split(DATE_MARK);
      indexes.set(key, calendar.sentences.push({ topic, childIds, before, after: after.join('') }) - 1);
    }
    return indexes.get(key);
  }

  function add(dates) {
    for (const date of dates) {
      calendar.days[date] = {
        name: source.wording.date(date),
        sentences: sentencesOn(source, date).map(indexOf),
      };
    }
    return calendar;
  }

  return { calendar, add };
}
