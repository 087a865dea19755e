import { datesFrom } from '../calendar/dates.js';
import { DEFAULT_ROLLOVER, familyToday } from '../calendar/schoolDays.js';
import { optionsAt } from '../family.js';
import { callLink } from '../links.js';
import { unique } from '../lists.js';
import { wordingFor } from '../wording/index.js';
import { messageEntry, timeline } from './entries.js';
import { SUMMARY_FORMAT } from './read.js';
import { planSentences, routineSentences } from './sentences.js';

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
 * Finished text for widgets, voice and the watch. Instants are epoch milliseconds on the server's clock,
 * and `timezone` is the device's. It takes a source for `childDay`, with `routines`, `fetchedAt` and `isUnsure(day)`.
 */
export function summarise({
  language,
  hour12,
  rolloverTime = DEFAULT_ROLLOVER,
  isUnsure = () => false,
  ...data
}) {
  const { family, fetchedAt, now } = data;
  const source = { ...data, rolloverTime, isUnsure, wording: wordingFor(language, hour12) };
  const entries = timeline(source);
  const shownDates = entries.map(({ date }) => date).filter(Boolean);
  const spokenDates = unique([...datesFrom(familyToday(family.schools, now), DAYS_SPOKEN), ...shownDates]);
  return {
    ...emptySummary({ language, now }),
    fetchedAt,
    entries,
    sentences: [...planSentences(source, spokenDates), ...routineSentences(source)],
    children: family.children.map(({ id, name, schoolId }) => ({ id, name, schoolId })),
    schools: family.schools.map(({ id, name, phone }) => ({
      id,
      name,
      callLink: phone ? callLink(phone) : '',
      options: optionsAt(family, id).map((option) => ({ id: option.id, label: option.label })),
    })),
  };
}
