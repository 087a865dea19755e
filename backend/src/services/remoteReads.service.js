// The replies that a relay puts together from a platform's basic calls. Each function takes a `remote`, whose
// `call(name, input)` gives the platform's checked reply.
import { LIMITS } from '@school-pickup/core/api/calls';
import { addDays, daysBetween, isDate, utcDate } from '@school-pickup/core/calendar/dates';
import { childDay, routineAsDay } from '@school-pickup/core/day/childDay';
import { dayId, findChild, withNames } from '@school-pickup/core/family';
import { groupBy, unique } from '@school-pickup/core/lists';
import { optionVersion } from '@school-pickup/core/platform/optionVersion';
import { checkRange } from '@school-pickup/core/platform/plans';
import { previewsOf, summaryOf } from '@school-pickup/core/summary/calls';
import { digest } from '../utils/digest.js';
import { canonicalZone } from '../utils/zones.js';

/** The fewest ranges that cover `dates`, each short enough for one call. */
export function rangesOver(dates) {
  const ranges = [];
  for (const date of unique(dates).sort()) {
    const last = ranges.at(-1);
    if (last && daysBetween(last.from, date) < LIMITS.daysPerRange) last.to = date;
    else ranges.push({ from: date, to: date });
  }
  return ranges;
}

/** The plans in `ranges` and all requests, as lists and as `planAt(day)` and `requestsAt(day)`. */
export async function readDays(remote, ranges) {
  const replies = await Promise.all(ranges.map((range) => remote.call('plans', range)));
  // Requests are read second, so that a plan's version is never newer than the requests shown beside it.
  const { requests } = await remote.call('requests');
  const plans = replies.flatMap((reply) => reply.plans);
  const onClosedDays = replies.flatMap((reply) => reply.onClosedDays ?? []);
  const [plansByDay, requestsByDay] = [[...plans, ...onClosedDays], requests].map((list) =>
    groupBy(list, dayId),
  );
  return {
    plans,
    onClosedDays,
    requests,
    planAt: (day) => plansByDay.get(dayId(day))?.[0],
    requestsAt: (day) => requestsByDay.get(dayId(day)) ?? [],
  };
}

async function family(remote) {
  const reply = await remote.call('family');
  return {
    ...reply,
    options: reply.options.map((option) => ({ ...option, version: option.version ?? optionVersion(option) })),
    schools: reply.schools.map((school) => ({
      ...school,
      timezone: canonicalZone(school.timezone) ?? school.timezone,
    })),
  };
}

async function screeningStatuses(remote, { schools }) {
  if (!schools.some((school) => school.healthScreeningEnabled)) return [];
  const { screenings } = await remote.call('screenings');
  return screenings
    .filter(({ status }) => status !== 'pending')
    .map(({ childId, date, status }) => ({ childId, date, status }));
}

/** A source for `childDay`. `rangesAt(now)` chooses the dates, given the platform's own time. */
async function readSource(remote, rangesAt) {
  const { children, schools, options, serverTime } = await family(remote);
  const familyReadAt = Date.now();
  const [days, { routines }, screenings] = await Promise.all([
    readDays(remote, rangesAt(Date.parse(serverTime))),
    remote.call('routines'),
    screeningStatuses(remote, { schools }),
  ]);
  return {
    ...days,
    routines,
    screenings,
    family: { children, schools, options },
    // The app sets its clock by this, so it includes the time that the later calls took.
    now: Date.parse(serverTime) + Date.now() - familyReadAt,
    screeningAt: (day) => screenings.find((screening) => dayId(screening) === dayId(day))?.status,
  };
}

/** Gives `alerts` to each record that the platform sent without them. */
const withAlerts = (source, records, dayOf) =>
  records.map((record) => {
    const child = !record.alerts && findChild(source.family, record.childId);
    return child ? { ...record, alerts: dayOf(child, record).alerts } : record;
  });

function plansOf(source) {
  const dayOf = (child, { date }) => childDay(source, child, date);
  return {
    plans: withAlerts(source, source.plans, dayOf),
    onClosedDays: withAlerts(source, source.onClosedDays, dayOf),
  };
}

async function plans(remote, range) {
  checkRange(range);
  const reply = await remote.call('plans', range);
  return reply.plans.every(({ alerts }) => alerts) ? reply : plansOf(await readSource(remote, () => [range]));
}

async function snapshot(remote, { from, to, revision: known }) {
  checkRange({ from, to });
  const source = await readSource(remote, () => [{ from, to }]);
  const routineDay = (child, routine) => routineAsDay(source.family, child, routine.weekday, routine);
  const content = {
    family: source.family,
    ...plansOf(source),
    requests: source.requests,
    routines: withAlerts(source, source.routines, routineDay),
    screenings: source.screenings,
  };
  const revision = digest(JSON.stringify([from, to, content]));
  return { revision, serverTime: new Date(source.now).toISOString(), ...(known !== revision && content) };
}

const named = (source) => ({ ...source, family: withNames(source.family) });

function yearAhead(now) {
  const from = addDays(utcDate(now), -1);
  return [{ from, to: addDays(from, LIMITS.daysPerRange - 1) }];
}

const summary = async (remote, query) => summaryOf(named(await readSource(remote, yearAhead)), query);

async function previewChanges(remote, input) {
  const dates = input.items.map((item) => item?.date).filter(isDate);
  function rangesAt(now) {
    const [{ from, to }] = yearAhead(now);
    return rangesOver(dates.filter((date) => date >= from && date <= to));
  }
  return previewsOf(named(await readSource(remote, rangesAt)), input);
}

export const REMOTE_READS = { family, plans, snapshot, summary, previewChanges };
