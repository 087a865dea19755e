/** Statements for a table that holds JSON records, found by some of their own fields. */
function recordsIn(db, table, columns) {
  const names = [...columns, 'record'];
  const insert = db.prepare(`REPLACE INTO ${table} (${names}) VALUES (${names.map(() => '?')})`);
  const select = (where) => db.prepare(`SELECT record FROM ${table} WHERE ${where}`).pluck();
  return {
    put: (record, keys = record) =>
      insert.run(...columns.map((column) => keys[column]), JSON.stringify(record)),
    one(where) {
      const statement = select(where);
      return (...values) => {
        const text = statement.get(...values);
        return text && JSON.parse(text);
      };
    },
    all(where) {
      const statement = select(where);
      return (...values) => statement.all(...values).map((text) => JSON.parse(text));
    },
    remove(where) {
      const statement = db.prepare(`DELETE FROM ${table} WHERE ${where}`);
      return (...values) => statement.run(...values);
    },
  };
}

/** Core indexes a school's days once per object, so the object lives until an import alters it. */
function schoolReader(db) {
  const select = db.prepare('SELECT record FROM schools WHERE id = ?').pluck();
  const parsed = new Map();
  return (id) => {
    const text = select.get(id);
    if (text && parsed.get(id)?.text !== text) parsed.set(id, { text, school: JSON.parse(text) });
    return parsed.get(id)?.school;
  };
}

/** The store that core's platform runs on (see its `memoryStore.js`), in SQLite. */
export function createSqliteStore(db) {
  const routines = recordsIn(db, 'routines', ['childId', 'weekday', 'fromDate']);
  const changes = recordsIn(db, 'changes', ['childId', 'date']);
  const requests = recordsIn(db, 'requests', ['id', 'childId', 'date']);
  const outcomes = recordsIn(db, 'outcomes', ['accountId', 'key']);
  const screenings = recordsIn(db, 'screenings', ['childId', 'date']);
  const account = db.prepare('SELECT id, email, emailConfirmations FROM accounts WHERE id = ?');
  const childIds = db.prepare('SELECT childId FROM access WHERE accountId = ? ORDER BY position').pluck();
  const setEmailConfirmations = db.prepare('UPDATE accounts SET emailConfirmations = ? WHERE id = ?');
  const onDate = 'childId = ? AND date = ?';
  const inRange = 'childId = ? AND date BETWEEN ? AND ?';

  return {
    transaction: db.transaction((work) => work()).immediate,
    account(id) {
      const row = account.get(id);
      return row && { ...row, emailConfirmations: row.emailConfirmations === 1, childIds: childIds.all(id) };
    },
    setEmailConfirmations: (id, wanted) => setEmailConfirmations.run(Number(wanted), id),
    child: recordsIn(db, 'children', ['id']).one('id = ?'),
    school: schoolReader(db),
    routines: routines.all('childId = ?'),
    putRoutine: routines.put,
    changes: changes.all(inRange),
    putChange: changes.put,
    deleteChange: changes.remove(onDate),
    requests: requests.all(inRange),
    request: requests.one('id = ?'),
    putRequest: requests.put,
    deleteRequest: requests.remove('id = ?'),
    outcome: outcomes.one('accountId = ? AND key = ?'),
    putOutcome: (accountId, key, result) => outcomes.put(result, { accountId, key }),
    screening: screenings.one(onDate),
    putScreening: screenings.put,
  };
}
