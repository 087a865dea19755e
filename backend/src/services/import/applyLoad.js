import { randomUUID } from 'node:crypto';
import { createContext } from '@school-pickup/core/platform/context';
import { createAccessTable } from '../../db/access.js';
import { createAccountTable } from '../../db/accounts.js';
import { createRosterTable } from '../../db/roster.js';
import { createRosterWrites } from '../../db/rosterWrites.js';
import { createSchoolTable } from '../../db/schools.js';
import { createSqliteStore } from '../../db/store.js';
import { similarSchool } from './likeness.js';
import { matchChildren } from './matchChildren.js';
import { saveSchool } from './saveSchool.js';
import { saveAccounts } from './saveAccounts.js';
import { saveChildren } from './saveChildren.js';

/** Hides the school that a mistyped id made, once the file with the right id has taken its children back. */
function retireEmptiedSchools({ db, writes, before }, load) {
  const enrolled = [...before.children.values()].filter((stored) => stored.enrolled);
  const hadChildren = new Set(enrolled.map(({ record }) => record.schoolId));
  for (const school of before.schools.values()) {
    if (load.schoolIds.includes(school.id)) continue;
    const replaced =
      hadChildren.has(school.id) || load.schools.some((listed) => similarSchool(listed, school));
    if (!replaced || createRosterTable(db).childrenAt(school.id).length) continue;
    createSchoolTable(db).retire(school.id);
    if (load.accounts) for (const { id } of before.accounts.values()) writes.removeOffice(id, school.id);
  }
}

/** Closes accounts that lost their last right. Only a file for every school closes one that never had any. */
function closeUnusedAccounts({ db, writes, before }, load, savedIds) {
  const listsEveryone =
    load.children && load.accounts && createRosterTable(db).schools().length === load.schools.length;
  for (const { id, childIds, officeSchoolIds } of before.accounts.values()) {
    const hadRights = childIds.length > 0 || officeSchoolIds.length > 0;
    if (!savedIds?.has(id) && (hadRights || listsEveryone)) writes.closeIfUnused(id);
  }
}

/**
 * Writes a load, inside the caller's transaction. A load is a school file or a roster in one shape:
 *
 * - `schoolIds`: the schools that it speaks for. It leaves the others alone.
 * - `schools`, and perhaps `children` and `accounts`: its records.
 * - `isRoster`, `add`, `onlySchool`, `sameChildIds`: how it was asked for.
 * - `keptChildIds`: children that it neither lists nor withdraws.
 *
 * Nothing that parents saved is deleted, so that the right file undoes a wrong one.
 */
export function applyLoad(db, load, now) {
  const roster = createRosterTable(db);
  const before = roster.snapshot();
  const matches = matchChildren(load, before);
  const context = {
    ...createContext({ store: createSqliteStore(db), now, newId: randomUUID }),
    db,
    before,
    matches,
    writes: createRosterWrites(db),
    access: createAccessTable(db),
    signIns: createAccountTable(db),
  };
  for (const school of load.schools) saveSchool(db, school);
  const routineChanges = load.children ? saveChildren(context, load) : new Map();
  const {
    savedIds,
    withheld = [],
    needPassword = [],
  } = load.accounts ? saveAccounts(context, load, roster.snapshot()) : {};
  if (!load.isRoster) retireEmptiedSchools(context, load);
  closeUnusedAccounts(context, load, savedIds);
  context.signIns.endSessionsWithoutAccess();
  return { before, matches, routineChanges, withheld, needPassword };
}
