// A family's changes, requests and alerts as a short list, in which days that are alike make one entry.
import { runsOfDays } from '../calendar/runs.js';
import { groupBy, unique } from '../lists.js';
import { FIELD_NAMES } from '../rules/fields.js';

/** The parts of a day that are out of the ordinary, each a `record` (its plan or a request) with its alerts. */
function partsOf(day) {
  const part = (kind, record) => ({
    ...{ day, kind, record },
    alerts: day.alerts.filter(({ requestId }) => requestId === record.id),
  });
  const plan = part('dismissal', day.plan);
  const requests = day.requests.map((request) => part(request.kind, request));
  return day.plan.isUsual && !plan.alerts.length ? requests : [plan, ...requests];
}

const contentOf = ({ day, kind, record, alerts }) =>
  JSON.stringify([
    ...[day.school.id, kind, record.isUsual, record.optionId, day.hours.open],
    FIELD_NAMES.map((field) => record[field] ?? null),
    alerts.map((alert) => ({ ...alert, requestId: null })),
  ]);

/** One child's parts that are alike, split into runs of dates. */
function runsIn(parts) {
  const byDate = new Map(parts.map((part) => [part.day.date, part]));
  return runsOfDays(parts.map(({ day }) => day)).map((run) => ({
    run,
    parts: run.dates.map((date) => byDate.get(date)),
  }));
}

/**
 * The entries for `days`, soonest first. Each has its `run` of dates, the `children` who share it, all their
 * `days` and `requestIds`, and the first day's `kind`, `record` and `alerts`.
 */
export function comingUp(days) {
  const parts = days.filter(({ plan }) => plan).flatMap(partsOf);
  const runs = [...groupBy(parts, (part) => contentOf(part) + part.day.childId).values()].flatMap(runsIn);
  return [...groupBy(runs, (own) => contentOf(own.parts[0]) + own.run.dates)]
    .map(([id, shared]) => {
      const all = shared.flatMap((own) => own.parts);
      return {
        ...all[0],
        id,
        run: shared[0].run,
        days: all.map(({ day }) => day),
        children: unique(all.map(({ day }) => day.child)),
        requestIds: all.flatMap(({ record }) => record.id ?? []),
      };
    })
    .sort((a, b) => a.day.date.localeCompare(b.day.date));
}
