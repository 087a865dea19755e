// What other people have changed between two refreshes, found by comparing, so that it works with any platform.
import { dayId } from '../family.js';
import { groupBy } from '../lists.js';
import { sameValues } from '../rules/fields.js';

const isOwn = (record) => record?.changedBy?.who === 'you';

/** Names a day, `{childId, date}`, or a routine, `{childId, weekday}`. */
export const newsId = ({ childId, date, weekday }) => `${date ?? weekday}/${childId}`;

// When a routine changes, report the routine once, and not each day that follows it.
const planIsNews = (before, after) =>
  !(before.isUsual && after.isUsual) && !sameValues(before, after) && !isOwn(after);

function requestsAreNews(before = [], after = []) {
  const added = after.filter(({ id }) => !before.some((request) => request.id === id));
  return added.length ? !added.every(isOwn) : after.length < before.length;
}

/** The days and routines that someone else changed. Both arguments are `{byDay, requests, routines}`. */
export function findNews(before, after) {
  const [requestsBefore, requestsAfter] = [before, after].map(({ requests }) => groupBy(requests, dayId));
  const routinesBefore = new Map(before.routines.map((routine) => [newsId(routine), routine]));
  const days = Object.entries(after.byDay)
    .filter(([id]) => before.byDay[id])
    .filter(
      ([id, plan]) =>
        planIsNews(before.byDay[id], plan) || requestsAreNews(requestsBefore.get(id), requestsAfter.get(id)),
    )
    .map(([, { childId, date }]) => ({ childId, date }));
  const routines = after.routines
    .filter((routine) => routinesBefore.has(newsId(routine)) && !isOwn(routine))
    .filter((routine) => !sameValues(routinesBefore.get(newsId(routine)), routine))
    .map(({ childId, weekday }) => ({ childId, weekday }));
  return [...days, ...routines];
}
