import { slotId } from '../family.js';
import { planValues } from './plans.js';

/**
 * The store that a platform runs on, held in memory and filled from a school file. Any store has these
 * synchronous methods. Rows come back as they were put; look-ups give undefined when there is none.
 */
export function createMemoryStore(file) {
  const byId = (records) => new Map(records.map((record) => [record.id, record]));
  const schools = byId(file.schools);
  const children = byId(file.children.map(({ id, schoolId, firstName }) => ({ id, schoolId, firstName })));
  const accounts = byId(
    file.accounts.map(({ email, id = email, childIds }) => ({
      id,
      email,
      childIds,
      emailConfirmations: false,
    })),
  );
  const [routines, changes, requests, outcomes, screenings] = Array.from({ length: 5 }, () => new Map());
  const ofChild = (rows, childId) => [...rows.values()].filter((row) => row.childId === childId);
  const between = (rows, childId, from, to) =>
    ofChild(rows, childId).filter(({ date }) => date >= from && date <= to);

  const store = {
    // A platform checks everything before its first write, so memory needs no rollback.
    transaction: (work) => work(),
    account: (id) => accounts.get(id),
    setEmailConfirmations: (id, emailConfirmations) =>
      accounts.set(id, { ...accounts.get(id), emailConfirmations }),
    child: (id) => children.get(id),
    school: (id) => schools.get(id),
    routines: (childId) => ofChild(routines, childId),
    putRoutine: (row) => routines.set(`${row.weekday}/${row.fromDate}/${row.childId}`, row),
    changes: (childId, from, to) => between(changes, childId, from, to),
    putChange: (row) => changes.set(slotId(row), row),
    deleteChange: (childId, date) => changes.delete(slotId({ childId, date })),
    requests: (childId, from, to) => between(requests, childId, from, to),
    request: (id) => requests.get(id),
    putRequest: (row) => requests.set(row.id, row),
    deleteRequest: (id) => requests.delete(id),
    outcome: (accountId, key) => outcomes.get(`${accountId},${key}`),
    putOutcome: (accountId, key, result) => outcomes.set(`${accountId},${key}`, result),
    screening: (childId, date) => screenings.get(slotId({ childId, date })),
    putScreening: (row) => screenings.set(slotId(row), row),
  };

  for (const { id: childId, schoolId, routine = [] } of file.children) {
    for (const entry of routine) {
      const about = { childId, schoolId, weekday: entry.weekday, fromDate: '0000-01-01' };
      store.putRoutine({ ...about, ...planValues(entry), confirmed: false, byParent: false });
    }
  }
  return store;
}
