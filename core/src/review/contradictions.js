// Where a change would leave its day at odds with itself, and what could be sent along to mend that.
// Each function here takes all the changes of one day.
import { contradictionOf } from '../day/alerts.js';
import { optionsAt } from '../family.js';
import { unique } from '../lists.js';
import { changeOn, problemOf, requestsTakenBy, setsPlan } from './changes.js';
import { itemOn, planItem, removalItem } from './takeBack.js';

function withChange(day, { item, chosen }) {
  if (item.kind === 'dismissal') return { ...day, plan: item, option: chosen };
  if (item.kind === 'restore') return { ...day, plan: day.usual ?? {}, option: day.usualOption };
  const taken = requestsTakenBy({ item, requests: day.requests });
  const others = day.requests.filter((request) => !taken.includes(request));
  return { ...day, requests: item.kind === 'remove' ? others : [...others, item] };
}

/**
 * Each `request` that would not fit, with its `problem` and what it is `against`: the plan or the late arrival.
 * What is already saved and has nothing to do with these changes is left to the day's alerts.
 */
function clashesAfter(changes) {
  const day = changes.reduce(withChange, changes[0]);
  const { plan, requests } = changes[0];
  const isNew = (record) => record !== plan && !requests.includes(record);
  return day.requests.flatMap((request) => {
    const problem = contradictionOf(request, day);
    const against =
      problem?.code === 'leave_before_arrival' ? day.requests.find(({ kind }) => kind === 'late') : day.plan;
    return problem && (isNew(request) || isNew(against)) ? { request, problem, against } : [];
  });
}

function removalMends(day, clashes) {
  const involved = unique(clashes.flatMap(({ request, against }) => [request, against]));
  const requests = involved.filter((record) => day.requests.includes(record));
  const items = requests.map((request) => removalItem(day, request));
  return items.length ? [{ id: 'remove', requests, items }] : [];
}

function planMends(day, family) {
  const ways = optionsAt(family, day.school.id).map((option) => {
    // The option that already stands keeps its car number and note, and loses only the early time.
    const values = option === day.option ? { ...day.plan, earlyTime: null } : {};
    return { id: `option:${option.id}:${option.version}`, option, items: [planItem(day, option, values)] };
  });
  return day.usualOption ? [{ id: 'restore', items: [itemOn(day, 'restore')] }, ...ways] : ways;
}

/**
 * Gives `{clashes, mends}`, or null when the day would be sound. A mend is `{id, changes}`, with the `requests`
 * that it removes or the `option` that it chooses. Only those that the school would accept are listed.
 */
export function findContradiction(changes, family) {
  const clashes = clashesAfter(changes);
  if (!clashes.length) return null;
  const [day] = changes;
  const mends = [...removalMends(day, clashes), ...(changes.some(setsPlan) ? [] : planMends(day, family))]
    .map(({ items, ...mend }) => ({ ...mend, changes: items.map((item) => changeOn(day, item, family)) }))
    .filter((mend) => !mend.changes.some((change) => problemOf(change, family)))
    .filter((mend) => !clashesAfter([...changes, ...mend.changes]).length);
  return { clashes, mends };
}
