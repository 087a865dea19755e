// Next year's file may wait for months. Roster changes made in that time are newer, so they override it.
import { unique } from '@school-pickup/core/lists';
import { childrenWithTakenIds, matchChildren } from './matchChildren.js';

const RIGHTS = ['childIds', 'officeSchoolIds'];

const hasRights = (account) => RIGHTS.some((right) => account[right]?.length);

/** Who is enrolled at some schools, and each account's rights there, in a form that can be stored. */
export function rosterMark(roster, schoolIds) {
  const atSchool = (schoolId) => schoolIds.includes(schoolId);
  const isListed = ({ enrolled, record }) => enrolled && atSchool(record.schoolId);
  const accounts = [...roster.accounts.values()].map(({ email, childIds, officeSchoolIds }) => ({
    email,
    childIds: childIds.filter((id) => isListed(roster.children.get(id))),
    officeSchoolIds: officeSchoolIds.filter(atSchool),
  }));
  return {
    childIds: [...roster.children.values()].filter(isListed).map(({ id }) => id),
    accounts: accounts.filter(hasRights),
  };
}

const byEmail = (accounts) => new Map(accounts.map((account) => [account.email, account]));

function accountsNow(load, roster, marks, idsInLoad) {
  const [listed, then, now] = [load, ...marks].map(({ accounts }) => byEmail(accounts));
  return unique([...listed.keys(), ...now.keys()]).flatMap((email) => {
    const given = listed.get(email);
    const account = { email, role: roster.accounts.get(email)?.role, ...given };
    for (const right of RIGHTS) {
      const [had, has] = [then, now].map((mark) =>
        (mark.get(email)?.[right] ?? []).flatMap(idsInLoad[right]),
      );
      const notLost = (given?.[right] ?? []).filter((id) => has.includes(id) || !had.includes(id));
      account[right] = unique([...notLost, ...has.filter((id) => !had.includes(id))]);
    }
    // A file with no children leaves access alone, but for the accounts whose children it names.
    if (!load.children && !given?.childIds.length) account.childIds = [];
    return hasRights(account) || (given && !hasRights(given)) ? account : [];
  });
}

/** A waiting load, with the children who joined or left and the rights that changed since its `mark`. */
export function withLaterChanges({ load, waitsFor, mark }, roster) {
  const markNow = rosterMark(roster, waitsFor);
  const [enrolledThen, enrolledNow] = [mark, markNow].map(({ childIds }) => new Set(childIds));
  const atSchool = (schoolId) => load.schoolIds.includes(schoolId);
  const matches = matchChildren(load, roster);
  const newIds = new Map(
    load.children
      ? [...matches].map(([id, stored]) => [stored.id, id])
      : rosterMark(roster, load.schoolIds).childIds.map((id) => [id, id]),
  );
  const left = new Set(mark.childIds.filter((id) => !enrolledNow.has(id)).map((id) => newIds.get(id)));
  const taken = childrenWithTakenIds(load, roster, matches);
  const children = load.children?.filter((child) => !left.has(child.id) && !taken.includes(child));
  const childIds = new Set(children ? children.map(({ id }) => id) : newIds.keys());
  const idsInLoad = {
    childIds: (id) => newIds.get(id) ?? [],
    officeSchoolIds: (id) => (atSchool(id) && !load.isRoster ? id : []),
  };
  const accounts = load.accounts && accountsNow(load, roster, [mark, markNow], idsInLoad);
  return {
    ...load,
    children,
    keptChildIds: markNow.childIds.filter((id) => !enrolledThen.has(id) && !childIds.has(id)),
    accounts: accounts?.map((account) => ({
      ...account,
      childIds: account.childIds.filter((id) => childIds.has(id)),
    })),
  };
}
