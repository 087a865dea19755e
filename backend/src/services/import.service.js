import { randomUUID } from 'node:crypto';
import { createContext } from '@school-pickup/core/platform/context';
import { importRoutine } from '@school-pickup/core/platform/importRoutine';
import { createAccountTable } from '../db/accounts.js';
import { createRosterTable } from '../db/roster.js';
import { createSqliteStore } from '../db/store.js';
import { hashPassword, passwordMatches } from './password.service.js';

async function hashFor({ password, passwordHash }, stored, bcryptCost) {
  if (!password || stored?.passwordChanged) return passwordHash;
  // A fresh hash of the same password would end the parent's sessions.
  if (stored && (await passwordMatches(password, stored.passwordHash))) return stored.passwordHash;
  return hashPassword(password, bcryptCost);
}

/** The slow part, done before the database is locked. */
function hashPasswords(file, accounts, { bcryptCost, onProgress }) {
  const stored = file.accounts.map(({ email }) => accounts.byEmail(email));
  let done = 0;
  return Promise.all(
    file.accounts.map(async (account, index) => {
      const hash = await hashFor(account, stored[index], bcryptCost);
      onProgress?.(++done, file.accounts.length);
      return hash;
    }),
  );
}

/**
 * Loads a checked school file, all or nothing. The file speaks for the schools that it lists: their
 * children who are not in it are withdrawn, and accounts that are not in it lose those schools' children.
 * Nothing that parents saved is deleted, so importing the right file undoes importing a wrong one.
 */
export async function importSchoolFile(db, file, { now = Date.now, ...options }) {
  const [store, roster, accounts] = [createSqliteStore(db), createRosterTable(db), createAccountTable(db)];
  const hashes = file.accounts && (await hashPasswords(file, accounts, options));
  const schools = new Map(file.schools.map((school) => [school.id, school]));
  const schoolIds = [...schools.keys()];

  function saveAccount({ email, role, childIds }, passwordHash) {
    const stored = accounts.byEmail(email);
    const id = stored?.id ?? randomUUID();
    roster.putAccount({
      id,
      email,
      role,
      childIds,
      passwordHash: passwordHash ?? stored?.passwordHash ?? '',
    });
    if (stored && !stored.passwordChanged && passwordHash && passwordHash !== stored.passwordHash) {
      accounts.setPassword(id, passwordHash, { changed: false });
    }
  }

  return store.transaction(() => {
    const context = createContext({ store, now: now(), newId: randomUUID });
    for (const school of file.schools) roster.putSchool(school);
    for (const { routine, ...child } of file.children ?? []) {
      roster.putChild(child);
      if (routine) importRoutine(context, { child, school: schools.get(child.schoolId) }, routine);
    }
    const childIds = file.children?.map(({ id }) => id);
    const withdrawn = childIds ? roster.withdrawChildrenExcept(schoolIds, childIds) : 0;
    if (!file.accounts) return { withdrawn, closed: 0 };
    roster.revokeAccessAt(schoolIds);
    file.accounts.forEach((account, index) => saveAccount(account, hashes[index]));
    const closed = roster.closeChildlessAccountsExcept(file.accounts.map(({ email }) => email));
    roster.endSessionsOfNonParents();
    return { withdrawn, closed };
  });
}
