import { isDeepStrictEqual } from 'node:util';
import { SCHOOL_WEEKDAYS } from '@school-pickup/core/calendar/dates';
import { fullName } from '@school-pickup/core/family';
import { groupBy, unique } from '@school-pickup/core/lists';
import { newestRoutine } from '@school-pickup/core/platform/usualPlan';
import { PLAN_FIELDS } from '@school-pickup/core/rules/fields';

const about = ({ record }) => ({ childId: record.id, name: fullName(record), schoolId: record.schoolId });

const differingFields = (a, b) =>
  unique([...Object.keys(a), ...Object.keys(b)]).filter((field) => !isDeepStrictEqual(a[field], b[field]));

const missingFrom = (others) => (account) => !others.some(({ id }) => id === account.id);

const planText = ({ plan }) =>
  plan.optionId && [plan.optionLabel, ...PLAN_FIELDS.map((field) => plan[field])].filter(Boolean).join(', ');

function schoolChanges({ before, after }, load) {
  const schools = load.schools.map(({ id, name }) => ({ schoolId: id, name }));
  const fieldsOf = ({ schoolId }) =>
    differingFields(before.schools.get(schoolId), after.schools.get(schoolId));
  return {
    schoolsAdded: schools.filter(({ schoolId }) => !before.schools.has(schoolId)),
    schoolsEdited: schools
      .filter(({ schoolId }) => before.schools.has(schoolId))
      .map((school) => ({ ...school, fields: fieldsOf(school).filter((field) => field !== 'year') }))
      .filter(({ fields }) => fields.length),
  };
}

function childChanges({ before, after, matches, routineChanges }, load) {
  const newIds = new Map([...matches].map(([id, stored]) => [stored, id]));
  const listedIds = new Set(load.children?.map(({ id }) => id));
  const pairs = [...before.children.values()]
    .filter((was) => was.enrolled)
    .map((was) => ({
      was,
      now: after.children.get(newIds.get(was) ?? (listedIds.has(was.id) ? null : was.id)),
    }));
  const staying = pairs.filter(({ now }) => now?.enrolled);
  const stayingNow = new Set(staying.map(({ now }) => now));
  const each = (change) =>
    staying.flatMap(({ was, now }) =>
      [change(was, now) || []].flat().map((more) => ({ ...about(now), ...more })),
    );
  const emailsOnlyIn = (a, b) => a.guardians.filter(missingFrom(b.guardians)).map(({ email }) => ({ email }));

  return {
    joined: [...after.children.values()]
      .filter((now) => now.enrolled && !stayingNow.has(now))
      .map((now) => ({ ...about(now), guardians: now.guardians.map(({ email }) => email).sort() })),
    withdrawn: pairs
      .filter(({ now }) => !now?.enrolled)
      .map(({ was, now }) => ({
        ...about(was),
        ...(!now && { idGoesTo: about(after.children.get(was.id)).name }),
      })),
    moved: each((was, now) => was.record.schoolId !== now.record.schoolId && { was: was.record.schoolId }),
    renumbered: each((was, now) => was.id !== now.id && { was: was.id }),
    edited: each(({ record: was }, { record: now }) => {
      const fields = differingFields(was, now)
        .filter((field) => field !== 'id' && field !== 'schoolId')
        .map((field) => ({ field, was: was[field] ?? null, now: now[field] ?? null }));
      return fields.length > 0 && { fields };
    }),
    routines: each((_, { id }) => {
      const days = (routineChanges.get(id) ?? []).map((change) => ({
        weekday: change.weekday,
        was: planText(change.before),
        now: planText(change.after),
      }));
      return [...groupBy(days, ({ was, now }) => `${was}\n${now}`).values()].map((same) => ({
        weekdays: same.map(({ weekday }) => weekday),
        was: same[0].was,
        now: same[0].now,
      }));
    }).filter(({ was, now }) => was !== now),
    accessGained: each((was, now) => emailsOnlyIn(now, was)),
    accessLost: each(emailsOnlyIn),
  };
}

function accountChanges({ before, after, withheld, needPassword }) {
  const earlier = new Map([...before.accounts.values()].map((account) => [account.id, account]));
  const pairs = [...after.accounts.values()]
    .sort((a, b) => (a.email < b.email ? -1 : 1))
    .map((now) => ({ was: earlier.get(now.id), now, email: now.email }));
  const officesOnlyIn = (a, b, email) =>
    (a?.officeSchoolIds ?? [])
      .filter((id) => !b?.officeSchoolIds.includes(id))
      .map((schoolId) => ({ email, schoolId }));
  return {
    accessWithheld: withheld.map(({ email, childId }) => ({ ...about(after.children.get(childId)), email })),
    officeGained: pairs.flatMap(({ was, now, email }) => officesOnlyIn(now, was, email)),
    officeLost: pairs.flatMap(({ was, now, email }) => officesOnlyIn(was, now, email)),
    emailsCorrected: pairs.flatMap(({ was, email }) =>
      was && was.email !== email ? { email, was: was.email } : [],
    ),
    needPassword: needPassword.map((email) => ({ email })),
    closed: pairs.flatMap(({ was, now, email }) =>
      was && was.role !== now.role && now.role === 'closed' ? { email } : [],
    ),
  };
}

function gaps({ after }, load, store) {
  const listed = (load.children ?? []).map(({ id }) => after.children.get(id));
  return {
    noPlan: listed.flatMap((child) => {
      const editions = store.routines(child.record);
      const weekdays = SCHOOL_WEEKDAYS.filter((weekday) => !newestRoutine(editions, weekday)?.optionId);
      return weekdays.length ? { ...about(child), weekdays } : [];
    }),
    noGuardian: listed.filter(({ guardians }) => !guardians.length).map(about),
  };
}

/** What a load changed, as named lists. `outcome` is what `applyLoad` gave, with the roster `after` it. */
export const compare = (outcome, load, store) => ({
  ...schoolChanges(outcome, load),
  ...childChanges(outcome, load),
  ...accountChanges(outcome),
  ...gaps(outcome, load, store),
});
