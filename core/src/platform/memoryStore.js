import { schoolYearOf } from '../calendar/schoolDays.js';
import { offeredOption } from './family.js';
import { savedValues } from './usualPlan.js';

/** Records that belong to a child at one school. `keyOf` tells one child's records apart. */
function childRecords(keyOf) {
  const byChild = new Map();
  function own(childId, schoolId) {
    const id = JSON.stringify([childId, schoolId]);
    if (!byChild.has(id)) byChild.set(id, new Map());
    return byChild.get(id);
  }
  const all = (child) => [...own(child.id, child.schoolId).values()];
  return {
    all,
    between: (child, from, to) => all(child).filter(({ date }) => date >= from && date <= to),
    put: (record) => own(record.childId, record.schoolId).set(keyOf(record), record),
    find: (key) => [...byChild.values()].find((records) => records.has(key))?.get(key),
    remove: (key) => byChild.forEach((records) => records.delete(key)),
  };
}

const byId = (records) => new Map(records.map((record) => [record.id, record]));

const rosterOf = (file) => ({
  schools: byId(file.schools),
  children: byId(file.children.map(({ routine: _routine, ...child }) => child)),
  accounts: byId(
    file.accounts.map(({ email, id = email, name, childIds, officeSchoolIds = [] }) => ({
      ...{ id, email, name, childIds, officeSchoolIds },
      ...{ emailConfirmations: false, emailNotices: true },
    })),
  ),
});

/**
 * The store that a platform runs on, held in memory and filled from a school file. Any store has these
 * synchronous methods. Records come back as they were put; look-ups give undefined when there is none.
 * A child's records are those at its present school, and `child` finds only a child who is enrolled.
 */
export function createMemoryStore(file) {
  let roster = rosterOf(file);
  let [rosters, writes] = [0, 0];
  const routines = childRecords(({ weekday, fromDate }) => `${weekday}/${fromDate}`);
  const [days, screenings] = [childRecords(({ date }) => date), childRecords(({ date }) => date)];
  const requests = childRecords(({ id }) => id);
  const history = childRecords(() => ++writes);
  const outcomes = new Map();

  for (const { id: childId, schoolId, routine = [] } of file.children) {
    const school = roster.schools.get(schoolId);
    for (const entry of routine) {
      routines.put({
        ...{ childId, schoolId, weekday: entry.weekday, fromDate: '0000-01-01', year: schoolYearOf(school) },
        ...savedValues({ ...entry, optionLabel: offeredOption(school, entry.optionId)?.label }),
        ...{ confirmed: false, byParent: false, stamp: 'file' },
      });
    }
  }

  return {
    // A platform checks everything before its first write, so memory needs no rollback.
    transaction: (work) => work(),
    /** Differs after any write to these children's records, and after any change to the roster. */
    revision: (childIds) => [rosters, ...childIds.map((id) => history.all(roster.children.get(id)).length)],
    account: (id) => roster.accounts.get(id),
    putPreferences: (account) => roster.accounts.set(account.id, account),
    child: (id) => roster.children.get(id),
    school: (id) => roster.schools.get(id),
    routines: routines.all,
    putRoutine: routines.put,
    days: days.between,
    putDay: days.put,
    requests: requests.between,
    request: requests.find,
    putRequest: requests.put,
    deleteRequest: requests.remove,
    screenings: screenings.between,
    putScreening: screenings.put,
    /** The child's newest `count` writes, newest first. */
    history: (child, count) => history.all(child).reverse().slice(0, count),
    addHistory: history.put,
    outcome: (accountId, key) => outcomes.get(`${accountId},${key}`),
    putOutcome: ({ accountId, key }, result) => outcomes.set(`${accountId},${key}`, result),
    /** In memory only: takes another file's schools, children and accounts, and keeps what was saved. */
    replaceRoster(nextFile) {
      roster = rosterOf(nextFile);
      rosters++;
    },
  };
}
