import { Refusal } from '../api/Refusal.js';
import { unique } from '../lists.js';
import { perObject } from '../memo.js';
import { optionVersion } from './optionVersion.js';

/** A school as its own office changes plans at it: with no cutoff, free to restore, and nobody to call. */
export const officeView = perObject((school) => ({
  ...school,
  cutoffsWaived: true,
  allowsRestoreUsual: true,
  phone: null,
}));

const schoolFor = ({ store, office }, id) => (office ? officeView(store.school(id)) : store.school(id));

/** A child that the caller may see, as `{child, school}`, or null. Every call reaches children through here. */
export function enrolmentOf(context, childId) {
  const { store, account, office } = context;
  const child = typeof childId === 'string' && store.child(childId);
  const allowed = office
    ? account.officeSchoolIds.includes(child?.schoolId)
    : account.childIds.includes(childId);
  return child && allowed ? { child, school: schoolFor(context, child.schoolId) } : null;
}

export function requireEnrolment(context, childId) {
  const enrolment = enrolmentOf(context, childId);
  if (!enrolment) throw new Refusal(404, 'child_unknown');
  return enrolment;
}

export const enrolmentsOf = (context) =>
  context.childIds.map((childId) => enrolmentOf(context, childId)).filter(Boolean);

export const childrenOf = (context) => enrolmentsOf(context).map(({ child }) => child);

// The health questions hold the answers that clear a child, so they stay on the platform.
const published = perObject(({ options, healthQuestions: _questions, ...school }) => ({
  school,
  options: options.map((option) => ({ ...option, schoolId: school.id, version: optionVersion(option) })),
}));

export const offeredOption = (school, optionId) =>
  published(school).options.find(({ id }) => id === optionId);

/** Some children with their schools and options, as the API gives a family. */
export function familyOf(context, children) {
  const schools = unique(children.map(({ schoolId }) => schoolId)).map((id) =>
    published(schoolFor(context, id)),
  );
  return {
    children,
    schools: schools.map(({ school }) => school),
    options: [].concat(...schools.map(({ options }) => options)),
  };
}

export const family = (context) => ({
  ...familyOf(context, childrenOf(context)),
  serverTime: new Date(context.now).toISOString(),
});
