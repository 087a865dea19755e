// Look-ups in the reply of `GET /family`: `{children, schools, options}`.
import { groupBy, unique } from './lists.js';
import { foldText } from './rules/text.js';

export const findChild = (family, childId) => family.children.find((child) => child.id === childId);

export const schoolOf = (family, child) => family.schools.find((school) => school.id === child.schoolId);

export const optionsAt = (family, schoolId) =>
  family.options.filter((option) => option.schoolId === schoolId);

/** Option ids repeat between schools, so the school is always part of the question. */
export const findOption = (family, schoolId, optionId) =>
  family.options.find((option) => option.id === optionId && option.schoolId === schoolId);

/** Names one child's one date. The date has a fixed length, so no child id can collide. */
export const dayId = ({ childId, date }) => `${date}/${childId}`;

export const STALE_AFTER_MS = 30 * 60_000;

export const fullName = ({ firstName, lastName }) => (lastName ? `${firstName} ${lastName}` : firstName);

/**
 * Gives each child the `name` to show: the first name, and for children who share one, what tells them apart.
 * The office has many an Ana, so it asks for names `inFull`.
 */
export function withNames(family, inFull) {
  const noting = (factOf) => (child) =>
    factOf(child) ? `${child.firstName} (${factOf(child)})` : child.firstName;
  const ways = [
    (child) => child.firstName,
    fullName,
    noting((child) => schoolOf(family, child)?.name),
    ...['homeroom', 'grade', 'id'].map((fact) => noting((child) => child[fact])),
  ].slice(inFull ? 1 : 0);
  const namesakes = groupBy(family.children, ({ firstName }) => foldText(firstName));
  function nameOf(child) {
    const same = namesakes.get(foldText(child.firstName));
    const tellsApart = (way) => unique(same.map(way).map(foldText)).length === same.length;
    return (ways.find(tellsApart) ?? ways.at(-1))(child);
  }
  return { ...family, children: family.children.map((child) => ({ ...child, name: nameOf(child) })) };
}
