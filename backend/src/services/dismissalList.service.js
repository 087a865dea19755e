import { dayList } from '@school-pickup/core/office/dayList';
import { standsOut } from '@school-pickup/core/office/sections';
import { createContext } from '@school-pickup/core/platform/context';
import { wordingFor } from '@school-pickup/core/wording/index';
import { createRosterTable } from '../db/roster.js';
import { createSqliteStore } from '../db/store.js';

const withChangesOnly = (list) => ({
  ...list,
  groups: list.groups
    .map((group) => ({ ...group, children: group.children.filter(standsOut) }))
    .filter(({ children }) => children.length),
});

/**
 * Each school's list for one date, in English with 24-hour times. `changesOnly` leaves out the children whose
 * day is as usual.
 */
export function dismissalList(db, date, { schoolId, changesOnly, now = Date.now() } = {}) {
  const roster = createRosterTable(db);
  const context = createContext({ store: createSqliteStore(db), now });
  const wording = wordingFor('en', false);
  return db.transaction(() => ({
    date,
    schools: roster
      .schools()
      .filter(({ id }) => id === (schoolId ?? id))
      .map((school) => dayList(context, { school, children: roster.childrenAt(school.id), date, wording }))
      .map((list) => (changesOnly ? withChangesOnly(list) : list)),
  }))();
}
