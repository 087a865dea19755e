import { Refusal } from '../api/Refusal.js';
import { SCHOOL_WEEKDAYS } from '../calendar/dates.js';
import { schoolYearOf } from '../calendar/schoolDays.js';
import { planAlerts } from '../day/alerts.js';
import { planValues, sameValues } from '../rules/fields.js';
import { isSameOption } from '../rules/option.js';
import { checkRoutine, replacesUnseen, routineDay, routineStart } from '../rules/routine.js';
import { checkItemCount } from './changes.js';
import { enrolmentsOf, offeredOption, requireEnrolment } from './family.js';
import { authorLostAccess, authorship, newStamp, recordWrite, shownAuthor } from './history.js';
import { newestRoutine, savedValues } from './usualPlan.js';

export const ALWAYS = '0000-01-01';

const weekOf = (editions) =>
  SCHOOL_WEEKDAYS.map((weekday) => newestRoutine(editions, weekday)).filter((edition) => edition?.optionId);

const ruleAlerts = (enrolment, edition) =>
  planAlerts(
    edition,
    offeredOption(enrolment.school, edition.optionId),
    routineDay(enrolment, edition.weekday),
  );

function shownRoutine(context, enrolment, edition) {
  const lostAccess = authorLostAccess(context, edition);
  return {
    childId: edition.childId,
    weekday: edition.weekday,
    ...savedValues(edition),
    // A confirmation holds for one school year, and only while its author is still a guardian.
    confirmed: edition.confirmed && edition.year === schoolYearOf(enrolment.school) && !lostAccess,
    alerts: [...ruleAlerts(enrolment, edition), ...(lostAccess ? [{ code: 'author_lost_access' }] : [])],
    ...(edition.fromDate !== ALWAYS && shownAuthor(context, edition)),
  };
}

export const routines = (context) => ({
  routines: enrolmentsOf(context).flatMap((enrolment) =>
    weekOf(context.store.routines(enrolment.child)).map((edition) =>
      shownRoutine(context, enrolment, edition),
    ),
  ),
});

const brokenRule = (problem, { childId, weekday }) => Refusal.of(422, { ...problem, childId, weekday });

const changedSinceSeen = (childId, weekday) => new Refusal(409, 'plan_changed', { childId, weekday });

/** A routine's clean values, ready to save. */
export function validRoutine(enrolment, routine) {
  if (!SCHOOL_WEEKDAYS.includes(routine.weekday)) throw new Refusal(400, 'item_invalid', { name: 'weekday' });
  const option = offeredOption(enrolment.school, routine.optionId);
  const { values, problems } = checkRoutine(routine, option, enrolment);
  if (problems.length) throw brokenRule(problems[0], routine);
  return { ...planValues(values), optionLabel: option.label };
}

/** Gives a weekday new `values` from their first possible date, unless it already has them. */
function reviseRoutine(context, enrolment, editions, { weekday, values }) {
  const { child, school } = enrolment;
  const current = newestRoutine(editions, weekday);
  const unchanged =
    sameValues(current, values) && isSameOption(current?.optionLabel ?? '', values.optionLabel ?? '');
  if (unchanged && !(current && authorLostAccess(context, current))) return;

  const option = offeredOption(school, values.optionId);
  const start = routineStart(values, option, enrolment, context.now);
  const laterStarts = editions.filter((edition) => edition.weekday === weekday && edition.fromDate > start);
  for (const fromDate of [start, ...laterStarts.map((edition) => edition.fromDate)]) {
    context.store.putRoutine({
      ...{ childId: child.id, schoolId: school.id, weekday, fromDate, year: schoolYearOf(school) },
      ...{ ...values, confirmed: false, byParent: true, stamp: newStamp(context) },
      ...authorship(context),
    });
  }
  recordWrite(context, child, {
    weekday,
    kind: 'routine',
    before: { plan: savedValues(current) },
    after: { plan: values },
  });
}

/** Saves the weekdays that are sent, all or nothing, and leaves the others alone. */
export function saveRoutines(context, input) {
  checkItemCount(input.routines);
  const checked = input.routines.map((routine) => {
    const enrolment = requireEnrolment(context, routine?.childId);
    const { childId, weekday, seen } = routine;
    const values = validRoutine(enrolment, routine);
    const current = newestRoutine(context.store.routines(enrolment.child), weekday);
    if (seen && replacesUnseen(values, current, seen)) throw changedSinceSeen(childId, weekday);
    return { enrolment, weekday, values };
  });
  for (const { enrolment, ...change } of checked) {
    reviseRoutine(context, enrolment, context.store.routines(enrolment.child), change);
  }
  return routines(context);
}

export function confirmRoutines(context, { childId, weekdays = SCHOOL_WEEKDAYS, seen = [] }) {
  const enrolment = requireEnrolment(context, childId);
  if (!Array.isArray(weekdays)) throw new Refusal(400, 'request_invalid');
  const editions = context.store.routines(enrolment.child);
  const outdated = seen.find((plan) => !sameValues(newestRoutine(editions, plan.weekday), plan));
  if (outdated) throw changedSinceSeen(childId, outdated.weekday);
  const chosen = weekOf(editions).filter(({ weekday }) => weekdays.includes(weekday));
  for (const edition of chosen) {
    const [alert] = ruleAlerts(enrolment, edition);
    if (alert) throw brokenRule(alert, edition);
  }
  for (const edition of chosen) {
    // Whoever confirms the routine of someone who has lost access takes it over.
    const author = authorLostAccess(context, edition) && authorship(context);
    context.store.putRoutine({
      ...edition,
      ...author,
      confirmed: true,
      year: schoolYearOf(enrolment.school),
    });
    const same = { plan: savedValues(edition) };
    recordWrite(context, enrolment.child, {
      weekday: edition.weekday,
      kind: 'confirmRoutine',
      before: same,
      after: same,
    });
  }
  return routines(context);
}
