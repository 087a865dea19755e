const LISTED = '(SELECT value FROM json_each(?))';

/** Schools, children and who may see them: what an import writes and the office reads. */
export function createRosterTable(db) {
  const putSchool = db.prepare(
    'INSERT INTO schools VALUES (?, ?) ON CONFLICT DO UPDATE SET record = excluded.record',
  );
  const putChild = db.prepare(`
    INSERT INTO children VALUES (?, ?, 1, ?)
    ON CONFLICT DO UPDATE SET schoolId = excluded.schoolId, enrolled = 1, record = excluded.record`);
  const putAccount = db.prepare(`
    INSERT INTO accounts (id, email, role, passwordHash) VALUES (@id, @email, @role, @passwordHash)
    ON CONFLICT DO UPDATE SET role = excluded.role`);
  const clearAccess = db.prepare('DELETE FROM access WHERE accountId = ?');
  const grantAccess = db.prepare('INSERT INTO access VALUES (?, ?, ?)');
  const records = (sql, ...values) =>
    db
      .prepare(sql)
      .pluck()
      .all(...values)
      .map((text) => JSON.parse(text));
  const change = (sql, ...lists) => db.prepare(sql).run(...lists.map((list) => JSON.stringify(list))).changes;

  return {
    schools: () => records('SELECT record FROM schools ORDER BY rowid'),
    childrenAt: (schoolId) =>
      records('SELECT record FROM children WHERE schoolId = ? AND enrolled', schoolId),
    putSchool: (school) => putSchool.run(school.id, JSON.stringify(school)),
    putChild: (child) => putChild.run(child.id, child.schoolId, JSON.stringify(child)),
    putAccount({ childIds, ...account }) {
      putAccount.run(account);
      clearAccess.run(account.id);
      childIds.forEach((childId, position) => grantAccess.run(account.id, position, childId));
    },
    withdrawChildrenExcept: (schoolIds, childIds) =>
      change(
        `UPDATE children SET enrolled = 0 WHERE enrolled AND schoolId IN ${LISTED} AND id NOT IN ${LISTED}`,
        schoolIds,
        childIds,
      ),
    revokeAccessAt: (schoolIds) =>
      change(
        `DELETE FROM access WHERE childId IN (SELECT id FROM children WHERE schoolId IN ${LISTED})`,
        schoolIds,
      ),
    closeChildlessAccountsExcept: (emails) =>
      change(
        `UPDATE accounts SET role = 'closed'
         WHERE role != 'closed' AND email NOT IN ${LISTED} AND id NOT IN (SELECT accountId FROM access)`,
        emails,
      ),
    endSessionsOfNonParents: () =>
      change(`DELETE FROM sessions WHERE accountId IN (SELECT id FROM accounts WHERE role != 'parent')`),
  };
}
