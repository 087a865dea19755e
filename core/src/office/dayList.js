// A school's list for one date. The office's page, its sheets, CSV, the cutoff mail and `list` all show this.
import { hoursOn } from '../calendar/hours.js';
import { childDay } from '../day/childDay.js';
import { fullName } from '../family.js';
import { groupBy } from '../lists.js';
import { perKey } from '../memo.js';
import { sourceFor } from '../platform/source.js';
import { planValues } from '../rules/fields.js';
import { describeDay, inOneLine } from '../wording/describe.js';
import { byName } from './sections.js';
import { listText } from './texts.js';

/** To a family, a parent with no name is "another parent". To the office that would mislead. */
function withOfficeAuthor(wording, record) {
  if (record.changedBy?.who !== 'parent' || record.changedBy.name) return record;
  return { ...record, changedBy: { who: 'parent', name: listText(wording, 'unnamedParent') } };
}

/** A description without the school's hours, which a list gives once, in its heading. */
export const withoutHours = (description, ownTime) => ({
  ...description,
  details: description.details.filter(({ field, type }) => type || (ownTime && field === 'dismissalTime')),
});

export const childFacts = (child) => ({
  childId: child.id,
  name: fullName(child),
  grade: child.grade ?? null,
  homeroom: child.homeroom ?? null,
});

function leavingTime({ plan, option, hours }) {
  if (!hours.open || option?.kind === 'absent') return null;
  return plan.earlyTime ?? option?.time ?? hours.dismissalTime;
}

function textOf(wording, day, ownTime) {
  const named = (record) => withOfficeAuthor(wording, record);
  const said = describeDay(wording, { ...day, plan: named(day.plan), requests: day.requests.map(named) });
  return {
    ...said,
    plan: said.plan.title,
    details: withoutHours(said.plan, ownTime).details.map(({ text }) => text),
    was: said.was && inOneLine(withoutHours(said.was)),
    requests: said.requests.map((request) => ({ line: inOneLine(request), author: request.author })),
  };
}

/**
 * One child's line of a list: the day's values, and the same in words under `text`. `offered` is false when
 * the school no longer has the option, even if another now has its id.
 */
export function entryOf(wording, day) {
  const { plan, was, school, date } = day;
  const leavesAt = leavingTime(day);
  // Spreading these two instead makes a large school's list a fifth slower.
  return Object.assign(childFacts(day.child), planValues(plan), {
    offered: Boolean(day.option),
    leavesAt,
    changed: day.changed,
    was: was && { ...was, offered: Boolean(day.wasOption) },
    changedBy: plan.changedBy,
    changedAt: plan.changedAt,
    requests: day.requests.map(({ date: _date, childId: _childId, ...request }) => request),
    alerts: day.alerts,
    screening: day.screening,
    text: textOf(wording, day, leavesAt !== hoursOn(school, date).dismissalTime),
  });
}

/** The school's options in its own order, after whatever the office has to sort out. */
function groupsOf({ options }, entries) {
  const place = ({ offered, optionId }) => (offered ? options.findIndex(({ id }) => id === optionId) : -1);
  return [...groupBy(entries, ({ optionId, text }) => `${optionId}\n${text.plan}`).values()]
    .sort(([a], [b]) => place(a) - place(b))
    .map((children) => ({ optionId: children[0].optionId, option: children[0].text.plan, children }));
}

/** Most children's days read alike, so a list fills each sentence in only once. */
function remembering(wording) {
  const sentence = perKey((asked) => wording.t(...JSON.parse(asked)));
  return { ...wording, t: (...asked) => sentence(JSON.stringify(asked)) };
}

/** The plans and requests of a school's `children` on one date, by option. */
export function dayList(context, { school, children, date, wording }) {
  const hours = hoursOn(school, date);
  const source = sourceFor(context, children);
  const words = remembering(wording);
  const entries = children
    .filter((child) => hoursOn(school, date, child).open)
    .map((child) => entryOf(words, childDay(source, child, date)))
    .sort(byName);
  const requests = entries.flatMap(({ childId, name, requests }) =>
    requests.map((request) => ({ childId, name, ...request })),
  );
  const inTimeOrder = (kind, field) =>
    requests.filter((request) => request.kind === kind).sort((a, b) => a[field].localeCompare(b[field]));
  const whenOpen = (time) => (hours.open ? time : null);
  return {
    schoolId: school.id,
    school: school.name,
    // One grade can have school on a day when the rest have none.
    open: hours.open || entries.length > 0,
    label: hours.label,
    startTime: whenOpen(hours.startTime),
    dismissalTime: whenOpen(hours.dismissalTime),
    cutoffTime: whenOpen(hours.cutoffTime),
    options: school.options.map(({ id, label, kind, time = null }) => ({
      ...{ id, label, kind, time },
      cancelled: hours.cancelledOptions.includes(id),
    })),
    groups: groupsOf(school, entries),
    lateArrivals: inTimeOrder('late', 'arriveTime'),
    leaveAndReturns: inTimeOrder('leaveReturn', 'leaveTime'),
  };
}
