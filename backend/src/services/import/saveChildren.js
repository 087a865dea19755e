import { randomUUID } from 'node:crypto';
import { importRoutine, startRoutine } from '@school-pickup/core/platform/importRoutine';
import { sameText, similarSchool } from './likeness.js';

const withoutBlanks = (record) =>
  Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null));

/** A spreadsheet has no column for some fields, so a child who stays at the school keeps those. */
function keptFields(stored, school) {
  if (stored?.schoolId !== school.id) return {};
  return stored.lastDay < school.firstDay ? { ...stored, lastDay: null } : stored;
}

/** Moves each stored child to the id that the import gives them. One whose id is taken is set aside. */
function reassignIds({ writes, before, matches }, children) {
  const newIds = new Map([...matches].map(([id, stored]) => [stored, id]));
  const displaced = children.flatMap(({ id }) => {
    const [holder, match] = [before.children.get(id), matches.get(id)];
    return holder === match ? [] : [holder, match].filter(Boolean);
  });
  // Two steps, since ids may have been swapped.
  const retiredIds = new Map(displaced.map((stored) => [stored, `retired ${randomUUID()}`]));
  for (const [stored, id] of retiredIds) writes.changeChildId(stored.id, id, stored.formerId ?? stored.id);
  for (const [stored, id] of retiredIds) if (newIds.has(stored)) writes.changeChildId(id, newIds.get(stored));
}

/** The schools that the load lists under another id: in other capitals, or as a twin that takes their children. */
function supersededSchoolIds({ before, matches }, load) {
  const added = load.schools.filter(({ id }) => !before.schools.has(id));
  const sources = new Set([...matches.values()].map(({ record }) => record.schoolId));
  const respelt = (school) => load.schools.some(({ id }) => sameText(id, school.id));
  const hasTwin = (school) => sources.has(school.id) && added.some((twin) => similarSchool(twin, school));
  return [...before.schools.values()]
    .filter((school) => respelt(school) || hasTwin(school))
    .map(({ id }) => id);
}

function withdrawOthers({ writes, access, before, matches }, load) {
  const schoolIds = [...load.schoolIds, ...supersededSchoolIds({ before, matches }, load)];
  const staying = new Set(matches.values());
  const [listedIds, keptIds] = [new Set(load.children.map(({ id }) => id)), new Set(load.keptChildIds)];
  for (const stored of before.children.values()) {
    const dropped = !load.add && schoolIds.includes(stored.record.schoolId) && !keptIds.has(stored.id);
    if (!stored.enrolled || staying.has(stored) || !(dropped || listedIds.has(stored.id))) continue;
    writes.withdraw(stored.id);
    for (const { id } of stored.guardians) access.end(id, stored.id, 'withdrawal');
  }
}

/** A child who comes back has the same guardians, unless the import says who they are. */
function readmit({ access }, load, childId) {
  for (const former of access.ended(childId, 'withdrawal')) {
    if (load.accounts) access.end(former.accountId, childId, 'import');
    else access.restore(former, childId);
  }
}

/** Saves the import's children and their routines. Gives the weekdays that changed, by child id. */
export function saveChildren(context, load) {
  const { store, writes, matches } = context;
  withdrawOthers(context, load);
  reassignIds(context, load.children);
  const schools = new Map(load.schoolIds.map((id) => [id, store.school(id)]));
  const routineChanges = new Map();
  for (const { routine, row: _row, ...fields } of load.children) {
    const [stored, school] = [matches.get(fields.id), schools.get(fields.schoolId)];
    const child = withoutBlanks({ ...(load.isRoster && keptFields(stored?.record, school)), ...fields });
    writes.putChild(child);
    if (stored && !stored.enrolled) readmit(context, load, child.id);
    if (routine && stored) routineChanges.set(child.id, importRoutine(context, { child, school }, routine));
    else if (routine) startRoutine(context, { child, school }, routine);
  }
  return routineChanges;
}
