import { randomUUID } from 'node:crypto';
import { groupBy, unique } from '@school-pickup/core/lists';
import { isCorrectedEmail, similarAccount } from './likeness.js';
import { replacedAccounts } from './passwords.js';

const without = (values, others) => values.filter((value) => !others.includes(value));

/**
 * Gives `isRemoved(account, childId)`. The office's removal also holds when an import gives the guardian
 * a new address, or describes the child so differently that they get new records.
 */
function officeRemovals(roster) {
  const retiredById = groupBy(roster.children.values(), ({ formerId }) => formerId);
  return (account, childId) => {
    const child = roster.children.get(childId);
    const among = (accounts) => accounts.some(({ id }) => id === account.id);
    if (among(child.guardians)) return false;
    const removed = [child, ...(retiredById.get(childId) ?? [])].flatMap((each) => each.removedGuardians);
    const looksRemoved = removed.some((other) => similarAccount(account, other));
    return among(removed) || (looksRemoved && !among(child.everGuardians));
  };
}

/**
 * Saves the import's accounts, and changes rights at its schools only. `roster` is read after the children
 * were saved. Gives the access that was `withheld`, and the new accounts that `needPassword`.
 */
export function saveAccounts({ writes, access, signIns, before }, load, roster) {
  const atSchool = (schoolId) => load.schoolIds.includes(schoolId);
  const keptIds = new Set(load.keptChildIds);
  const spokenFor = (childId) =>
    atSchool(roster.children.get(childId).record.schoolId) && !keptIds.has(childId);
  const hasOtherRights = ({ childIds, officeSchoolIds }) =>
    !childIds.every(spokenFor) || !officeSchoolIds.every(atSchool);
  const isRemoved = officeRemovals(roster);
  const replacedBy = replacedAccounts(load.accounts, before);
  const [savedIds, withheld, needPassword] = [new Set(), [], []];

  /** The stored account that a listed one is: by its email, or as the same person at a corrected one. */
  function storedAs(listed) {
    if (roster.accounts.has(listed.email)) return roster.accounts.get(listed.email);
    return replacedBy(listed)
      .map(({ email }) => roster.accounts.get(email))
      .filter((old) => !savedIds.has(old.id) && !hasOtherRights(old))
      .find((old) => isCorrectedEmail(listed, old));
  }

  function savePassword(id, listed, stored) {
    const { passwordHash } = listed;
    if (!passwordHash || stored?.passwordChanged || stored?.filePasswordHash === passwordHash) return;
    // A first password that its owner has replaced must not work again under another address.
    // Format 1 did not keep it, and then any password could be that one.
    const wasFirst = (old) => old.passwordChanged && (old.filePasswordHash ?? passwordHash) === passwordHash;
    if (!stored && replacedBy(listed).some(wasFirst)) needPassword.push(listed.email);
    else signIns.setPassword(id, passwordHash, { changed: false });
  }

  function saveAccess(account, listed, held) {
    // A file of schools and office staff says nothing of their own children, whom a roster brought.
    const onlyAdds = load.add || (!load.children && !listed.childIds.length);
    const given = listed.role === 'parent' ? listed.childIds : [];
    const removed = given.filter((childId) => isRemoved(account, childId));
    const wanted = unique([...(onlyAdds ? held : []), ...without(given, removed)]);
    for (const childId of without(held, wanted)) access.end(account.id, childId, 'import');
    for (const childId of removed) {
      access.end(account.id, childId, 'office');
      withheld.push({ email: account.email, childId });
    }
    if (wanted.some((childId, index) => childId !== held[index])) access.grant(account.id, wanted);
    return { wanted, removed };
  }

  function saveOffices(id, wanted, stored) {
    if (load.isRoster) return;
    const held = stored?.officeSchoolIds.filter(atSchool) ?? [];
    for (const schoolId of without(held, wanted)) writes.removeOffice(id, schoolId);
    for (const schoolId of wanted) writes.addOffice(id, schoolId);
  }

  for (const listed of load.accounts) {
    const stored = storedAs(listed);
    const keepsName = stored && load.onlySchool && hasOtherRights(stored);
    const account = {
      id: stored?.id ?? randomUUID(),
      email: listed.email,
      name: (keepsName ? null : listed.name) ?? stored?.name ?? null,
      role: listed.role,
      filePasswordHash: listed.passwordHash ?? (stored ? stored.filePasswordHash : ''),
    };
    writes.putAccount(account);
    savedIds.add(account.id);
    savePassword(account.id, listed, stored);
    saveOffices(account.id, listed.officeSchoolIds ?? [], stored);

    // Format 1 let staff hold children that they could not see, and a new role must not reveal those.
    const childIds = stored?.role === 'parent' ? stored.childIds : [];
    for (const childId of without(stored?.childIds ?? [], childIds))
      access.end(account.id, childId, 'import');
    const { wanted, removed } = saveAccess(account, listed, childIds.filter(spokenFor));
    const hasChildren = wanted.length > 0 || !childIds.every(spokenFor);
    if (hasChildren && account.role !== 'parent') writes.putAccount({ ...account, role: 'parent' });
    // An account that exists only to be kept out must get no invitation.
    if (removed.length && stored?.role !== 'parent') writes.closeIfUnused(account.id);
  }

  for (const stored of roster.accounts.values()) {
    if (savedIds.has(stored.id)) continue;
    saveOffices(stored.id, [], stored);
    if (!load.children || load.add) continue;
    for (const childId of stored.childIds.filter(spokenFor)) access.end(stored.id, childId, 'import');
  }
  return { savedIds, withheld, needPassword };
}
