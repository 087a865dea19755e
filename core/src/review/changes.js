// A change is a day with the `item` to send for it and the `chosen` option.
import { childDay } from '../day/childDay.js';
import { findProblems } from '../editor/days.js';
import { chosenOption } from '../editor/review.js';
import { findChild, findOption } from '../family.js';
import { checkItem } from '../rules/item.js';
import { isReplacedBy } from '../rules/requests.js';

export const setsPlan = ({ item }) => item.kind === 'dismissal' || item.kind === 'restore';

/** The saved requests that a change removes or takes the place of. */
export const requestsTakenBy = ({ item, requests }) =>
  requests.filter((request) =>
    item.kind === 'remove' ? request.id === item.requestId : isReplacedBy(request, item),
  );

export const changeOn = (day, item, family) => ({
  ...day,
  item,
  chosen: chosenOption(family, day.school.id, item),
});

/** The day of each `{childId, date}`, leaving out children who are no longer on the account. */
export const daysAt = (places, source) =>
  places.flatMap(({ childId, date }) => {
    const child = findChild(source.family, childId);
    return child ? childDay(source, child, date) : [];
  });

export const changesFor = (items, source) =>
  items.flatMap((item) => daysAt([item], source).map((day) => changeOn(day, item, source.family)));

/** Why the platform would refuse a change, or undefined when it would not. */
export function problemOf(change, family) {
  const { item, school, plan } = change;
  if (!plan) return { code: 'plan_not_loaded' };
  return checkItem(item, findOption(family, school.id, item.optionId), change).problems[0];
}

/** As `reviewForm`, for items that are ready-made: drafts, or those that take changes back. */
export function reviewItems(items, source) {
  const changes = changesFor(items, source);
  return { changes, errors: findProblems(changes, (change) => problemOf(change, source.family)) };
}
