import { groupBy } from '@school-pickup/core/lists';
import { isCorrectedEmail, sameName, sameText, similarAccount, similarName } from './likeness.js';
import { replacedAccounts } from './passwords.js';

/** The accounts under the emails that they are stored with, which differ where the import corrects one. */
function withStoredEmails(accounts, roster) {
  const replacedBy = replacedAccounts(accounts, roster);
  return accounts.map((listed) => {
    const stored =
      roster.accounts.get(listed.email) ?? replacedBy(listed).find((old) => isCorrectedEmail(listed, old));
    return { ...listed, email: stored?.email ?? listed.email };
  });
}

/**
 * Finds the stored child that each child of an import is, as a Map from the import's id. An id alone
 * proves nothing, since schools reuse and renumber them, so names and guardians must agree with it.
 * A child with no match starts with no records.
 */
export function matchChildren(load, roster) {
  const { children = [], sameChildIds = [] } = load;
  const accounts = withStoredEmails(load.accounts ?? [], roster);
  const listedEmails = new Set(accounts.map(({ email }) => email));
  const grants = accounts.flatMap((account) => account.childIds.map((childId) => ({ childId, account })));
  const grantsByChild = groupBy(grants, ({ childId }) => childId);
  const guardiansOf = (child) => (grantsByChild.get(child.id) ?? []).map(({ account }) => account);

  const storedChildren = [...roster.children.values()];
  const retiredById = groupBy(storedChildren, ({ formerId }) => formerId);
  const ties = storedChildren.flatMap((stored) =>
    stored.everGuardians.map(({ email }) => ({ email, stored })),
  );
  const tiesByEmail = groupBy(ties, ({ email }) => email);

  const holder = (child) => (roster.children.has(child.id) ? [roster.children.get(child.id)] : []);
  const everHolders = (child) => [...holder(child), ...(retiredById.get(child.id) ?? [])];
  // Of two children with one name in a family, the later is the double that a wrong file made.
  const family = (child) =>
    guardiansOf(child)
      .flatMap(({ email }) => (tiesByEmail.get(email) ?? []).map(({ stored }) => stored))
      .sort((a, b) => a.arrival - b.arrival);

  const isNewAddress = (listed, stored) =>
    !listedEmails.has(stored.email) &&
    (similarAccount(listed, stored) ||
      (listed.ownPassword && listed.passwordHash === stored.filePasswordHash));
  const sharesGuardian = (child, stored, isSame = (a, b) => a.email === b.email) =>
    guardiansOf(child).some((listed) => stored.everGuardians.some((known) => isSame(listed, known)));
  const guardiansUnknown = (child, stored) => !guardiansOf(child).length || !stored.everGuardians.length;
  const sameSchool = (child, stored) => child.schoolId === stored.record.schoolId;
  const inPlace = (child, stored) => stored.enrolled && sameSchool(child, stored);
  const sameLastName = (child, stored) => sameText(child.lastName, stored.record.lastName);

  // Where to look and what must hold, from the strongest evidence to the weakest.
  const rules = [
    [holder, (child) => sameChildIds.includes(child.id)],
    [everHolders, (child, stored) => sameName(child, stored.record) && sharesGuardian(child, stored)],
    [family, (child, stored) => sameName(child, stored.record) && sameSchool(child, stored)],
    [
      everHolders,
      (child, stored) =>
        sameName(child, stored.record) &&
        (sameLastName(child, stored) ||
          guardiansUnknown(child, stored) ||
          (inPlace(child, stored) && sharesGuardian(child, stored, isNewAddress))),
    ],
    [
      holder,
      (child, stored) =>
        inPlace(child, stored) &&
        similarName(child, stored.record) &&
        (sharesGuardian(child, stored) || (guardiansUnknown(child, stored) && sameLastName(child, stored))),
    ],
  ];

  const matches = new Map();
  const taken = new Set();
  for (const [candidates, holds] of rules) {
    for (const child of children.filter(({ id }) => !matches.has(id))) {
      const inReach = (stored) => !taken.has(stored) && (!load.onlySchool || sameSchool(child, stored));
      const found = candidates(child).find((stored) => inReach(stored) && holds(child, stored));
      if (!found) continue;
      matches.set(child.id, found);
      taken.add(found);
    }
  }
  return matches;
}

/** The load's children whose ids are another school's to give. An office may not even move a child. */
export const childrenWithTakenIds = (load, roster, matches) =>
  (load.children ?? []).filter(({ id }) => {
    const [holder, match] = [roster.children.get(id), matches.get(id)];
    if (!holder || load.schoolIds.includes(holder.record.schoolId)) return false;
    return load.onlySchool || (holder.enrolled && holder !== match && !match?.formerId);
  });
