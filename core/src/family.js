// Look-ups in the reply of `GET /family`: `{children, schools, options}`.

export const findChild = (family, childId) => family.children.find((child) => child.id === childId);

export const schoolOf = (family, child) => family.schools.find((school) => school.id === child.schoolId);

export const optionsAt = (family, schoolId) =>
  family.options.filter((option) => option.schoolId === schoolId);

/** Option ids repeat between schools, so the school is always part of the question. */
export const findOption = (family, schoolId, optionId) =>
  family.options.find((option) => option.id === optionId && option.schoolId === schoolId);

/** Names one child's one date. The date has a fixed length, so no child id can collide. */
export const slotId = ({ childId, date }) => `${date}/${childId}`;

export const STALE_AFTER_MS = 30 * 60_000;
