/** Statements that change a child's id in each table that has one, so that no table can be forgotten. */
function idUpdates(db) {
  const tables = db.prepare(`SELECT name FROM sqlite_schema WHERE type = 'table'`).pluck().all();
  return tables.flatMap((table) => {
    const columns = db.pragma(`table_info(${table})`).map(({ name }) => name);
    if (!columns.includes('childId')) return [];
    const inRecord = columns.includes('record') ? `, record = json_replace(record, '$.childId', @to)` : '';
    return db.prepare(`UPDATE ${table} SET childId = @to${inRecord} WHERE childId = @from`);
  });
}

/** An import's writes to children and accounts. */
export function createRosterWrites(db) {
  const arrival = db.prepare('SELECT count(*) FROM children').pluck().get();
  const putChild = db.prepare(`
    INSERT INTO children (id, schoolId, enrolled, record, arrival) VALUES (?, ?, 1, ?, ?)
    ON CONFLICT DO UPDATE SET schoolId = excluded.schoolId, enrolled = 1, record = excluded.record
    WHERE NOT enrolled OR record != excluded.record`);
  const withdraw = db.prepare('UPDATE children SET enrolled = 0 WHERE id = ?');
  const copyChild = db.prepare(`
    INSERT INTO children (id, schoolId, enrolled, arrival, record, formerId)
    SELECT @to, schoolId, enrolled, arrival, json_set(record, '$.id', @to), @formerId
    FROM children WHERE id = @from`);
  const deleteChild = db.prepare('DELETE FROM children WHERE id = ?');
  const updates = idUpdates(db);
  const putAccount = db.prepare(`
    INSERT INTO accounts (id, email, name, role, passwordHash, filePasswordHash)
    VALUES (@id, @email, @name, @role, '', @filePasswordHash)
    ON CONFLICT (id) DO UPDATE
    SET email = @email, name = @name, role = @role, filePasswordHash = @filePasswordHash`);
  const closeAccount = db.prepare(`
    UPDATE accounts SET role = 'closed' WHERE id = @id
    AND NOT EXISTS (SELECT 1 FROM access WHERE accountId = @id)
    AND NOT EXISTS (SELECT 1 FROM offices WHERE accountId = @id)`);
  const addOffice = db.prepare('INSERT OR IGNORE INTO offices (accountId, schoolId) VALUES (?, ?)');
  const removeOffice = db.prepare('DELETE FROM offices WHERE accountId = ? AND schoolId = ?');

  return {
    putChild: (child) => putChild.run(child.id, child.schoolId, JSON.stringify(child), arrival),
    withdraw: (childId) => withdraw.run(childId),
    /** Gives a child, with all that is saved about them, an id that is not in use. */
    changeChildId(from, to, formerId = null) {
      copyChild.run({ from, to, formerId });
      for (const update of updates) update.run({ from, to });
      deleteChild.run(from);
    },
    putAccount: (account) => putAccount.run(account),
    closeIfUnused: (id) => closeAccount.run({ id }),
    addOffice: (accountId, schoolId) => addOffice.run(accountId, schoolId),
    removeOffice: (accountId, schoolId) => removeOffice.run(accountId, schoolId),
  };
}
