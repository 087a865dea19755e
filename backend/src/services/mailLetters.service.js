// Writes a queued letter from the days as they are when it is sent, so a delayed letter is never out
// of date, and never tells of a child whom the reader has since lost.
import { setImmediate as nextRound } from 'node:timers/promises';
import { childDay, routineAsDay, savedOption } from '@school-pickup/core/day/childDay';
import { chunks, groupBy } from '@school-pickup/core/lists';
import { createContext } from '@school-pickup/core/platform/context';
import { shownAuthor } from '@school-pickup/core/platform/history';
import { routines } from '@school-pickup/core/platform/routines';
import { familySource } from '@school-pickup/core/platform/source';
import { sameValues } from '@school-pickup/core/rules/fields';
import {
  describeAuthor,
  describeDay,
  describePlan,
  describeRequest,
  inOneLine,
} from '@school-pickup/core/wording/describe';
import { MAIL_TEXTS } from '@school-pickup/core/languages/school';
import { capitalised, createTranslator, wordingFor } from '@school-pickup/core/wording/index';
import { createSqliteStore } from '../db/store.js';

const MOST_PARAGRAPHS_PER_CHILD = 15;
const DAYS_PER_ROUND = 50;

const translator = createTranslator(MAIL_TEXTS);

/** Names the day or the routine that an entry is about. Routines sort first, then dates. */
export const subjectOf = ({ childId, date, weekday }) => `${date ?? `0${weekday}`}/${childId}`;

/** A day with what its `entries` replaced, and who wrote the last of them. */
function withChanges(context, family, day, entries) {
  const writes = entries.filter(({ by }) => by);
  const before = writes.find((entry) => entry.before.plan)?.before.plan;
  const was = before?.optionId && !sameValues(before, day.plan) ? before : null;
  const isGone = (request) => !day.requests.some((other) => sameValues(other, request));
  return {
    ...day,
    was,
    wasOption: savedOption(family, day.school.id, was),
    // Health answers stay out of mail.
    screening: null,
    removed: writes.flatMap((entry) => entry.before.requests ?? []).filter(isGone),
    lastWrite: [day.plan, ...day.requests, ...writes.map((entry) => shownAuthor(context, entry))].reduce(
      (last, record) => (record.changedAt >= (last.changedAt ?? '') ? record : last),
    ),
  };
}

/** For each of the reader's children, the days and routines that `entries` are about. */
function readDays(context, entries) {
  const source = familySource(context);
  const { family } = source;
  const week = routines(context).routines;
  function dayOf(child, { date, weekday }) {
    if (date) return childDay(source, child, date);
    const routine = week.find((saved) => saved.childId === child.id && saved.weekday === weekday);
    return routineAsDay(family, child, weekday, routine);
  }
  return family.children.flatMap((child) => {
    const own = entries.filter(
      ({ childId, schoolId }) => childId === child.id && schoolId === child.schoolId,
    );
    const bySubject = groupBy(own, subjectOf);
    return [...bySubject.keys()].sort().flatMap((subject) => {
      const about = bySubject.get(subject);
      const day = dayOf(child, about[0]);
      const putRight = !day.alerts.length && about.every(({ kind }) => kind === 'alert');
      return putRight ? [] : [withChanges(context, family, day, about)];
    });
  });
}

function linesOf({ wording, t }, day) {
  const { plan, requests, alerts } = describeDay(wording, day);
  const was = day.was && describePlan(wording, { plan: day.was, option: day.wasOption, hours: day.hours });
  return [
    inOneLine(plan),
    was && t('before', { text: inOneLine(was) }),
    ...requests.map(inOneLine),
    ...day.removed.map((request) => t('removed', { text: inOneLine(describeRequest(wording, request)) })),
    ...alerts.map((text) => t('attention', { text })),
    describeAuthor(wording, day.lastWrite, day.school),
  ].filter(Boolean);
}

/** The lines that say when: the weekdays of routines, one full date, or a line of dates for each month. */
function whenLines({ wording, t }, days) {
  if (!days[0].date) {
    return [
      t('routine', { weekdays: wording.list(days.map(({ hours }) => wording.weekday(hours.weekday))) }),
    ];
  }
  const dates = days.map(({ date }) => date);
  if (dates.length === 1) return [capitalised(wording.date(dates[0], 'full'))];
  const shortly = (date) => `${wording.date(date, 'weekdayShort')} ${Number(date.slice(8))}`;
  const months = [...groupBy(dates, (date) => date.slice(0, 7)).values()];
  return [
    t('days', { count: dates.length }),
    ...months.map(
      (month) => `${capitalised(wording.date(month[0], 'month'))}: ${month.map(shortly).join(', ')}`,
    ),
  ];
}

/** One child's paragraphs. Days that read alike share one, so a year of repeats stays short. */
function paragraphsOf(words, described) {
  const [{ child, school }] = described;
  const heading = `${child.name}, ${school.name}`;
  const alike = [...groupBy(described, ({ date, lines }) => JSON.stringify([!date, lines])).values()];
  const leftOut = alike.slice(MOST_PARAGRAPHS_PER_CHILD).flat().length;
  return [
    ...alike
      .slice(0, MOST_PARAGRAPHS_PER_CHILD)
      .map((days) => [heading, ...whenLines(words, days), ...days[0].lines]),
    ...(leftOut ? [[heading, words.t('more', { count: leftOut })]] : []),
  ];
}

/** Gives `letterFor(queued, now)`, which resolves with null when there is no longer anything to tell. */
export function createLetterWriter(db) {
  const store = createSqliteStore(db);
  const read = db.transaction(({ accountId, preference, entries }, now) => {
    const context = createContext({ store, accountId, now });
    return {
      account: context.account,
      days: context.account?.[preference] ? readDays(context, entries) : [],
    };
  });

  return async (queued, now) => {
    const { account, days } = read(queued, now);
    if (!days.length) return null;
    const wording = wordingFor(account.language);
    const t = translator.getFixedT(wording.language);
    const described = [];
    for (const some of chunks(days, DAYS_PER_ROUND)) {
      described.push(...some.map((day) => ({ ...day, lines: linesOf({ wording, t }, day) })));
      // Putting hundreds of days into words must not hold up other families' calls.
      await nextRound();
    }
    const notice = days.some(({ alerts }) => alerts.length) ? 'alert' : 'change';
    const type = queued.preference === 'emailConfirmations' ? 'confirmation' : notice;
    const children = [...groupBy(described, ({ child }) => child.id).values()];
    return {
      to: account.email,
      subject: t(`${type}.subject`),
      paragraphs: [
        t(`${type}.opening`),
        ...children.flatMap((own) => paragraphsOf({ wording, t }, own)),
        [t(`${type}.closing`), t('turnOff')],
      ],
    };
  };
}
