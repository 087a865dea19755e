// A widget cannot work anything out, so it gets an entry for each moment at which its text changes.
import { instantAt } from '../calendar/clock.js';
import { datesFrom } from '../calendar/dates.js';
import { hoursOn } from '../calendar/hours.js';
import { rolloverAt, schoolToday, shownDate } from '../calendar/schoolDays.js';
import { childDay } from '../day/childDay.js';
import { STALE_AFTER_MS, schoolOf } from '../family.js';
import { unique } from '../lists.js';
import { TODAY_PATH, appLink, changePath, dayPath } from '../links.js';
import { capitalised } from '../wording/index.js';
import { closingText, fetchMoment, lateClosingText, summariseDay } from './days.js';
import { deadlineSentences, withFullStop } from './sentences.js';

const DAYS_TRUSTED = 7;
const TIME_FIELDS = ['earlyTime', 'dismissalTime', 'hours'];

/** An entry that shows no plan, only what to do. */
export const messageEntry = (from, message) => ({
  from,
  date: '',
  dateText: '',
  stale: false,
  status: '',
  spokenStatus: '',
  message,
  link: appLink(TODAY_PATH),
  children: [],
  sentences: [],
});

function childRow(source, day) {
  const { wording } = source;
  const { child, date, blocked } = day;
  const { plan, requests, alerts, warning } = summariseDay(source, day);
  const times = TIME_FIELDS.flatMap((name) => plan.details.filter(({ field }) => field === name));
  const closed = day.hours.open ? wording.t('summary.closed') : '';
  return {
    id: child.id,
    name: child.name,
    title: plan.title,
    time: times.map(({ text }) => text).join(' · '),
    details: plan.details.filter((detail) => !times.includes(detail)).map(({ text }) => text),
    requests: requests.map(({ title }) => title),
    alerts,
    warning,
    deadline: [blocked ? closed : closingText(source, day), lateClosingText(source, day)]
      .filter(Boolean)
      .join(' · '),
    link: appLink(dayPath(date, child.id)),
    changeLink: blocked ? '' : appLink(changePath({ childIds: [child.id], dates: [date] })),
  };
}

function planEntry(source, from, moment) {
  const { wording, family, fetchedAt, rolloverTime } = source;
  const date = shownDate(family, from, rolloverTime);
  const days = family.children.map((child) => childDay({ ...source, now: from }, child, date));
  const stale = Boolean(source.outdated) || from - fetchedAt > STALE_AFTER_MS;
  const freshness = stale ? 'stale' : 'updated';
  return {
    ...messageEntry(from, ''),
    date,
    dateText: capitalised(wording.date(date, 'short')),
    stale,
    status: wording.t(`summary.${freshness}`, { moment }),
    spokenStatus: withFullStop(wording.t(`summary.spoken.${freshness}`, { moment })),
    children: days.map((day) => childRow(source, day)),
    sentences: deadlineSentences(source, days),
  };
}

function turningPoints({ family, now, rolloverTime }) {
  return family.children.flatMap((child) => {
    const school = schoolOf(family, child);
    return datesFrom(schoolToday(school, now), DAYS_TRUSTED + 1).flatMap((date) => {
      const hours = hoursOn(school, date, child);
      const times = ['00:00', hours.cutoffTime, hours.lateCutoffTime, rolloverAt(hours, rolloverTime)].filter(
        Boolean,
      );
      return unique(times).map((time) => instantAt(school, date, time));
    });
  });
}

const textOf = (entry) => JSON.stringify({ ...entry, from: 0 });

/** Entries in order, each true from its `from` until the next. The last says to open the app. */
export function timeline(source) {
  const { wording, family, fetchedAt, now } = source;
  if (!family.children.length) return [messageEntry(now, wording.t('summary.noChildren'))];
  const end = Math.max(now, fetchedAt + DAYS_TRUSTED * 86_400_000);
  const moment = fetchMoment(source);
  const entries = unique([now, fetchedAt + STALE_AFTER_MS + 1000, ...turningPoints(source)])
    .filter((from) => from >= now && from < end)
    .sort((a, b) => a - b)
    .map((from) => planEntry(source, from, moment))
    .filter((entry, index, all) => index === 0 || textOf(entry) !== textOf(all[index - 1]));
  return [...entries, messageEntry(end, wording.t('summary.expired'))];
}
