import { datesFrom } from '../calendar/dates.js';
import { familyToday } from '../calendar/schoolDays.js';
import { childDay } from '../day/childDay.js';
import { optionsAt } from '../family.js';
import { callLink } from '../links.js';
import { unique } from '../lists.js';
import { wordingFor } from '../wording/index.js';
import { withRememberedTexts } from './days.js';
import { messageEntry, timeline } from './entries.js';
import { SUMMARY_FORMAT } from './read.js';
import { planSentence, routineSentences } from './sentences.js';

const DAYS_SPOKEN = 14;

/** The summary of a device with no plans to show. `reason` is 'signedOut' or 'expired'. */
export function emptySummary({ language, now, reason = 'signedOut' }) {
  const wording = wordingFor(language);
  return {
    format: SUMMARY_FORMAT,
    language: wording.language,
    fetchedAt: null,
    entries: [messageEntry(now, wording.t(`summary.${reason}`))],
    sentences: [],
    notSaved: wording.t('summary.spoken.notSaved'),
    children: [],
    schools: [],
  };
}

/**
 * Finished text for widgets, voice and the watch. It takes a source for `childDay`, with `wording`, `routines`,
 * `fetchedAt`, `rolloverTime` and the device's `timezone`. The app adds `isUnsure(day)`, and `outdated` while
 * it awaits newer plans. Instants are epoch milliseconds on the server's clock.
 */
export function summarise(given) {
  const source = withRememberedTexts(given);
  const { wording, family, fetchedAt, now } = source;
  const entries = timeline(source);
  const shownDates = entries.map(({ date }) => date).filter(Boolean);
  const spokenDates = unique([...datesFrom(familyToday(family.schools, now), DAYS_SPOKEN), ...shownDates]);
  const days = spokenDates.flatMap((date) => family.children.map((child) => childDay(source, child, date)));
  return {
    ...emptySummary({ language: wording.language, now }),
    fetchedAt,
    entries,
    sentences: [...days.map((day) => planSentence(source, day)), ...routineSentences(source)],
    children: family.children.map(({ id, name, schoolId }) => ({ id, name, schoolId })),
    schools: family.schools.map(({ id, name, phone }) => ({
      id,
      name,
      callLink: phone ? callLink(phone) : '',
      options: optionsAt(family, id).map((option) => ({ id: option.id, label: option.label })),
    })),
  };
}
