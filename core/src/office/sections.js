// The parts of a day's list (see dayList.js), in the order in which an office needs them.
import { foldText } from '../rules/text.js';

/** Compares texts as an office files them: "Room 9" before "Room 10". */
export const { compare: inFilingOrder } = new Intl.Collator('en', { numeric: true });

export const byName = (a, b) => inFilingOrder(a.name, b.name);

export const entriesOf = (list) => list.groups.flatMap(({ children }) => children).sort(byName);

/** What the office has to act on for one child, as sentences. */
export const warningsOf = ({ text, screening }) =>
  screening === 'notCleared' ? [text.screening, ...text.alerts] : text.alerts;

/** Whether anything about a child's day is other than usual. */
export const standsOut = (entry) =>
  entry.changed || entry.requests.length > 0 || warningsOf(entry).length > 0;

export const planLine = ({ text }) => [text.plan, ...text.details].join(' · ');

export const changeLine = (entry) => [entry.text.was, planLine(entry)].filter(Boolean).join(' → ');

/** Each time that a child comes or goes during the day, as `{time, entry, line, author}`. */
function visitsOf(entry) {
  const { earlyTime, requests, text } = entry;
  return [
    ...(earlyTime ? [{ time: earlyTime, line: planLine(entry), author: text.author }] : []),
    ...requests.map(({ arriveTime, leaveTime }, index) => ({
      time: arriveTime ?? leaveTime,
      ...text.requests[index],
    })),
  ].map((visit) => ({ ...visit, entry }));
}

const newestFirst = (a, b) => (b.changedAt ?? '').localeCompare(a.changedAt ?? '');

export function sectionsOf(list) {
  const everyone = entriesOf(list);
  const withScreening = (status) => everyone.filter(({ screening }) => screening === status);
  return {
    attention: [
      ...withScreening('notCleared'),
      ...everyone.filter(({ alerts, screening }) => alerts.length && screening !== 'notCleared'),
    ],
    pending: withScreening('pending'),
    changes: everyone.filter(({ changed }) => changed).sort(newestFirst),
    visits: everyone.flatMap(visitsOf).sort((a, b) => a.time.localeCompare(b.time)),
    everyone,
  };
}

/** The rows in whose `textsOf(row)` every typed word appears, whatever its case and accents. */
export function searchRows(rows, typed, textsOf) {
  const words = foldText(typed).split(/[ ,]+/).filter(Boolean);
  if (!words.length) return rows;
  return rows.filter((row) => {
    const text = foldText(textsOf(row).filter(Boolean).join(' '));
    // A number has to be whole, so that "Room 1" does not find Room 12.
    const numbers = text.match(/\d+/g)?.map(Number) ?? [];
    return words.every((word) => (/^\d+$/.test(word) ? numbers.includes(Number(word)) : text.includes(word)));
  });
}
