import { groupBy, unique } from '@school-pickup/core/lists';
import { hashPassword, passwordMatches } from '../password.service.js';

const rightsOf = ({ childIds, officeSchoolIds = [] }) => [
  ...childIds.map((id) => `child ${id}`),
  ...officeSchoolIds.map((id) => `office ${id}`),
];

/** Gives `replacedBy(account)`: the stored accounts that the import drops and that ever had one of its rights. */
export function replacedAccounts(listed, roster) {
  const emails = new Set(listed.map(({ email }) => email));
  const ties = [
    ...[...roster.children.values()].flatMap(({ id, everGuardians }) =>
      everGuardians.map((stored) => ({ right: `child ${id}`, stored })),
    ),
    ...[...roster.accounts.values()].flatMap((stored) =>
      stored.officeSchoolIds.map((id) => ({ right: `office ${id}`, stored })),
    ),
  ];
  const byRight = groupBy(
    ties.filter(({ stored }) => !emails.has(stored.email)),
    ({ right }) => right,
  );
  return (account) =>
    unique(rightsOf(account).flatMap((right) => (byRight.get(right) ?? []).map(({ stored }) => stored)));
}

/** A password that an earlier file gave keeps its hash, so that equal hashes mean "not a new password". */
async function hashFor({ password, passwordHash }, earlier, bcryptCost) {
  if (!password) return passwordHash;
  for (const { filePasswordHash } of earlier) {
    if (filePasswordHash && (await passwordMatches(password, filePasswordHash))) return filePasswordHash;
  }
  return hashPassword(password, bcryptCost);
}

/**
 * The accounts with hashes in place of passwords, and `ownPassword` where no other account shares it.
 * This is the slow part of an import, so it is done before the database is locked.
 */
export function hashPasswords(accounts, roster, { bcryptCost, onProgress }) {
  const replacedBy = replacedAccounts(accounts, roster);
  const secretOf = ({ password, passwordHash }) => password ?? passwordHash;
  const sharers = groupBy(accounts, secretOf);
  let done = 0;
  return Promise.all(
    accounts.map(async (account) => {
      const stored = roster.accounts.get(account.email);
      const passwordHash = await hashFor(account, stored ? [stored] : replacedBy(account), bcryptCost);
      const ownPassword = Boolean(passwordHash) && sharers.get(secretOf(account)).length === 1;
      onProgress?.(++done, accounts.length);
      return { ...account, password: undefined, passwordHash, ownPassword };
    }),
  );
}
