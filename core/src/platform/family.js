import { Refusal } from '../api/Refusal.js';
import { unique } from '../lists.js';

/** The account's own child with its school, or null. Every call reaches children through here. */
export function pupilOf({ store, account }, childId) {
  if (!account.childIds.includes(childId)) return null;
  const child = store.child(childId);
  return { child, school: store.school(child.schoolId) };
}

export function requirePupil(context, childId) {
  const pupil = pupilOf(context, childId);
  if (!pupil) throw new Refusal(404, 'child_unknown');
  return pupil;
}

export const pupilsOf = (context) => context.account.childIds.map((childId) => pupilOf(context, childId));

export const offeredOption = (school, optionId) => school.options.find((option) => option.id === optionId);

export function family(context) {
  const children = pupilsOf(context).map(({ child }) => child);
  const schools = unique(children.map((child) => child.schoolId)).map((id) => context.store.school(id));
  return {
    children,
    // The questions hold the answers that clear a child, so they stay on the platform.
    schools: schools.map(({ options: _options, healthQuestions: _questions, ...school }) => school),
    options: schools.flatMap((school) =>
      school.options.map((option) => ({ ...option, schoolId: school.id })),
    ),
    serverTime: new Date(context.now).toISOString(),
  };
}
