// An alert is something saved that no longer fits: a rule's problem, with `requestId` if it is about a request.
import { checkFields } from '../rules/item.js';
import { checkSavedOption } from '../rules/option.js';

// Saved plans were sent in time, so check them without the deadline.
const problemsOf = (change, option, { child, school, hours }) =>
  checkFields(change, option, { child, school, hours }).problems;

/** The alerts of a plan or a routine on `day`. `offered` is the school's option that has the plan's id. */
export function planAlerts(plan, offered, day) {
  const gone = checkSavedOption(offered, plan);
  return gone ? [{ ...gone, field: 'optionId' }] : problemsOf({ ...plan, kind: 'dismissal' }, offered, day);
}

/** How a request contradicts the rest of its day, or null when it does not. */
export function contradictionOf(request, { plan, option, requests }) {
  if (option?.kind === 'absent') return { code: 'request_while_absent' };
  const atSchoolFrom = request.arriveTime ?? request.returnTime;
  if (plan.earlyTime && atSchoolFrom >= plan.earlyTime) {
    return { code: 'request_after_pickup', limit: plan.earlyTime };
  }
  const arrival = requests.find(({ kind }) => kind === 'late')?.arriveTime;
  return request.leaveTime <= arrival ? { code: 'leave_before_arrival', limit: arrival } : null;
}

function requestAlerts(request, day) {
  const problem = day.hours.open
    ? (problemsOf(request, undefined, day)[0] ?? contradictionOf(request, day))
    : { code: 'day_closed' };
  return problem ? [{ ...problem, requestId: request.id }] : [];
}

/** Everything saved for a day that the school's rules, as they are now, do not allow. */
export function findAlerts(day, offered) {
  const { plan, hours, requests } = day;
  const cancelled = plan.isUsual ? [] : [{ code: 'day_closed' }];
  return [
    ...(hours.open ? planAlerts(plan, offered, day) : cancelled),
    ...requests.flatMap((request) => requestAlerts(request, day)),
  ];
}

/** Adds the alerts that only the platform can know of, such as a plan by someone who has lost access. */
export function withPlatformAlerts(found, { alerts }, requests = []) {
  const isNew = ({ code, requestId }) =>
    !found.some((alert) => alert.code === code) &&
    (!requestId || requests.some(({ id }) => id === requestId));
  return [...found, ...(alerts ?? []).filter(isNew)];
}
