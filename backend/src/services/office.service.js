import { randomUUID } from 'node:crypto';
import { lookUpChanges, submitChanges } from '@school-pickup/core/platform/changes';
import { createContext } from '@school-pickup/core/platform/context';
import { perKey } from '@school-pickup/core/memo';
import { createOfficeTable } from '../db/office.js';
import { createRosterTable } from '../db/roster.js';
import { createSqliteStore } from '../db/store.js';
import { officeChild, officeSetAccess, officeSnapshot } from './office/child.js';
import { officeCsv, officeDay, officeNotePrinted, officeSetHours } from './office/day.js';
import { officeRoster, officeSendLinks, officeUploadRoster } from './office/roster.js';

const officeSchools = ({ db, account }) => ({
  schools: createRosterTable(db)
    .schools()
    .filter(({ id }) => account.officeSchoolIds.includes(id))
    .map(({ id, name }) => ({ id, name })),
});

const CALLS = {
  officeSchools,
  officeDay,
  officeCsv,
  officeNotePrinted,
  officeSetHours,
  officeChild,
  officeSnapshot,
  officeSubmitChanges: submitChanges,
  officeLookUpChanges: lookUpChanges,
  officeSetAccess,
  officeRoster,
  officeUploadRoster,
  officeSendLinks,
};

/** These take a backup or wait for a mail server, so they run outside a transaction and commit by themselves. */
export const commitsItself = (name) => ['officeUploadRoster', 'officeSendLinks'].includes(name);

/** The office's calls, each `(accountId, input) => reply` like a platform's. */
export function createOfficeCalls({ now, ...parts }) {
  const [store, table] = [createSqliteStore(parts.db), createOfficeTable(parts.db)];
  // A list asks for its school once for each child, so a call reads each school only once.
  const contextFor = (accountId) =>
    createContext({
      ...{ ...parts, table, accountId, office: true, now: now(), newId: randomUUID },
      store: { ...store, school: perKey(store.school) },
    });
  return Object.fromEntries(
    Object.entries(CALLS).map(([name, call]) => [
      name,
      (accountId, input) => call(contextFor(accountId), input),
    ]),
  );
}
