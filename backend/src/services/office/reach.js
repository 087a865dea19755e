// What an office account may reach. Every office call finds its school or its child through here or core.
import { Refusal } from '@school-pickup/core/api/Refusal';

/** A refusal that only the office can get. Its sentence is given here, since core's go to every parent's app. */
export const officeRefusal = (status, code, message, details) =>
  Object.assign(new Refusal(status, code, details), { message });

/** The caller's school with this id. An office with one school may leave the id out. */
export function requireSchool({ account: { officeSchoolIds }, store }, schoolId) {
  const id = schoolId ?? (officeSchoolIds.length === 1 ? officeSchoolIds[0] : null);
  if (officeSchoolIds.includes(id)) return store.school(id);
  throw officeRefusal(404, 'school_unknown', "Give the id of one of this office's schools.");
}
