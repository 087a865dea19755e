import { groupBy } from '@school-pickup/core/lists';

const byKey = (rows, key) => new Map(rows.map((row) => [row[key], row]));

/** Schools, children and who may see them: what an import writes and the office reads. */
export function createRosterTable(db) {
  const rows = (sql, ...values) => db.prepare(sql).all(...values);
  const records = (sql, ...values) => rows(sql, ...values).map(({ record }) => JSON.parse(record));

  function accounts(access) {
    const accessOf = groupBy(access, ({ accountId }) => accountId);
    const officesOf = groupBy(rows('SELECT * FROM offices'), ({ accountId }) => accountId);
    const columns = 'id, email, name, role, passwordHash, passwordChanged, filePasswordHash';
    return rows(`SELECT ${columns} FROM accounts`).map((account) => ({
      ...account,
      access: accessOf.get(account.id) ?? [],
      childIds: (accessOf.get(account.id) ?? []).map(({ childId }) => childId),
      officeSchoolIds: (officesOf.get(account.id) ?? []).map(({ schoolId }) => schoolId),
    }));
  }

  function children(access, accountsById) {
    const tiesOf = groupBy([...access, ...rows('SELECT * FROM formerAccess')], ({ childId }) => childId);
    const accountsOf = (ties) => ties.map(({ accountId }) => accountsById.get(accountId));
    return rows('SELECT * FROM children').map(({ id, enrolled, formerId, arrival, record }) => {
      const ties = tiesOf.get(id) ?? [];
      return {
        id,
        formerId,
        arrival,
        enrolled: enrolled === 1,
        record: JSON.parse(record),
        guardians: accountsOf(ties.filter(({ endedBy }) => !endedBy)),
        removedGuardians: accountsOf(ties.filter(({ endedBy }) => endedBy === 'office')),
        everGuardians: accountsOf(ties),
      };
    });
  }

  const schools = () => records('SELECT record FROM schools WHERE NOT retired ORDER BY rowid');

  return {
    schools,
    childrenAt: (schoolId) =>
      records('SELECT record FROM children WHERE schoolId = ? AND enrolled', schoolId),
    /** Everything at once, withdrawn children too: `schools` and `children` by id, `accounts` by email. */
    snapshot() {
      const access = rows('SELECT * FROM access ORDER BY accountId, position');
      const allAccounts = accounts(access);
      return {
        schools: byKey(schools(), 'id'),
        children: byKey(children(access, byKey(allAccounts, 'id')), 'id'),
        accounts: byKey(allAccounts, 'email'),
      };
    },
  };
}
