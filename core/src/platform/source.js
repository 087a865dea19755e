// The store, read in the shape that `childDay` takes from the app, so that both sides work a day out alike.
import { hoursOn } from '../calendar/hours.js';
import { childDay } from '../day/childDay.js';
import { ROUTINE_MARK } from '../day/items.js';
import { withNames } from '../family.js';
import { groupBy } from '../lists.js';
import { perKey, perObject } from '../memo.js';
import { requestOrder } from '../rules/requests.js';
import { childrenOf, familyOf } from './family.js';
import { screeningStatus } from './health.js';
import { authorLostAccess, shownAuthor } from './history.js';
import { routineOn, savedValues, takeoverOf, usualValues } from './usualPlan.js';

export function shownRequest(context, { by, at, schoolId: _schoolId, ...request }) {
  return { ...request, ...shownAuthor(context, { by, at }) };
}

/** `read(from, to)` as a look-up by date. Given a `range`, it reads all of that at once. */
function byDate(read, range) {
  const loaded = range && groupBy(read(range.from, range.to), ({ date }) => date);
  const readOne = perKey((date) => read(date, date));
  return (date) => (date >= range?.from && date <= range.to ? (loaded.get(date) ?? []) : readOne(date));
}

function childReader(context, child, range) {
  const { store } = context;
  const school = store.school(child.schoolId);
  const routines = store.routines(child);
  const recordsOn = byDate((from, to) => store.days(child, from, to), range);
  const requestsOn = byDate((from, to) => store.requests(child, from, to), range);
  const ownPlan = (date) => recordsOn(date)[0]?.plan;
  const takeover = perObject((edition) => takeoverOf({ child, school }, routines, edition, ownPlan));
  const accessAlerts = (record, about) =>
    authorLostAccess(context, { by: record?.by, childId: child.id })
      ? [{ code: 'author_lost_access', ...about }]
      : [];

  function planOn(date) {
    const hours = hoursOn(school, date, child);
    const routine = routineOn(routines, hours.weekday, date);
    const usual = usualValues(school, hours, routine);
    const [record] = recordsOn(date);
    const own = record?.plan;
    const firstDay = !own && routine && takeover(routine)?.date === date;
    return {
      childId: child.id,
      date,
      ...(own ? savedValues(own) : usual),
      isUsual: !own,
      version: `${record?.stamp ?? 0}${ROUTINE_MARK}${routine?.stamp ?? 0}`,
      usual,
      alerts: [
        ...accessAlerts(own ? record : hours.open ? routine : null),
        ...requestsOn(date).flatMap((request) => accessAlerts(request, { requestId: request.id })),
      ],
      ...shownAuthor(context, firstDay && !(record?.at > routine.at) ? routine : record),
      ...(firstDay && { was: usualValues(school, hours, takeover(routine).was) }),
    };
  }

  return {
    planOn,
    requestsOn: (date) =>
      requestsOn(date)
        .map((request) => shownRequest(context, request))
        .sort(requestOrder),
    screeningOn: (date) =>
      screeningStatus(context, { child, school }, store.screenings(child, date, date)[0]),
  };
}

/**
 * A source for `childDay` over some `children`, by default the caller's. It keeps what it has read, so make
 * a new one after a write. `range` is the `{from, to}` that will be asked for, if known.
 */
export function sourceFor(context, children = childrenOf(context), range) {
  const byId = new Map(children.map((child) => [child.id, child]));
  const readerOf = perKey((childId) => childReader(context, byId.get(childId), range));
  return {
    family: familyOf(context, children),
    now: context.now,
    planAt: ({ childId, date }) => readerOf(childId).planOn(date),
    requestsAt: ({ childId, date }) => readerOf(childId).requestsOn(date),
    screeningAt: ({ childId, date }) => readerOf(childId).screeningOn(date),
  };
}

/** The caller's family as the app would load it, with each child's `name`. */
export function familySource(context) {
  const source = sourceFor(context);
  return { ...source, family: withNames(source.family) };
}

/** One child's day, read afresh. */
export const readDay = (context, child, date) => childDay(sourceFor(context, [child]), child, date);

/** A day's plan as the API gives it. */
export const shownPlan = ({ plan, alerts }) => ({ ...plan, alerts });
