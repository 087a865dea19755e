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

/** `(child, ...values)`: the child's records at its present school that meet a further `condition`. */
function ofChild(records, condition = '') {
  const select = records.all(`childId = ? AND schoolId = ? ${condition}`);
  return (child, ...values) => select(child.id, child.schoolId, ...values);
}

function accountReader(db) {
  const select = db.prepare(
    'SELECT id, email, name, language, emailConfirmations, emailNotices FROM accounts WHERE id = ?',
  );
  const childIds = db.prepare('SELECT childId FROM access WHERE accountId = ? ORDER BY position').pluck();
  const officeSchoolIds = db.prepare('SELECT schoolId FROM offices WHERE accountId = ?').pluck();
  return (id) => {
    const row = select.get(id);
    return (
      row && {
        ...row,
        emailConfirmations: row.emailConfirmations === 1,
        emailNotices: row.emailNotices === 1,
        childIds: childIds.all(id),
        officeSchoolIds: officeSchoolIds.all(id),
      }
    );
  };
}

/** The store that core's platform runs on (see its `memoryStore.js`), in SQLite. */
export function createSqliteStore(db) {
  const routines = recordsIn(db, 'routines', ['childId', 'schoolId', 'weekday', 'fromDate']);
  const days = recordsIn(db, 'days', ['childId', 'schoolId', 'date']);
  const requests = recordsIn(db, 'requests', ['id', 'childId', 'schoolId', 'date']);
  const screenings = recordsIn(db, 'screenings', ['childId', 'schoolId', 'date']);
  const history = recordsIn(db, 'history', ['childId', 'schoolId']);
  const outcomes = recordsIn(db, 'outcomes', ['accountId', 'key', 'savedAt']);
  const putPreferences = db.prepare(
    'UPDATE accounts SET emailConfirmations = ?, emailNotices = ? WHERE id = ?',
  );
  const rosterRevision = db.prepare("SELECT value FROM meta WHERE name = 'rosterRevision'").pluck();
  const lastWrite = db.prepare('SELECT max(id) FROM history WHERE childId = ?').pluck();
  const inRange = 'AND date BETWEEN ? AND ?';

  return {
    transaction: db.transaction((work) => work()).immediate,
    revision: (childIds) => [rosterRevision.get(), ...childIds.map((id) => lastWrite.get(id))],
    account: accountReader(db),
    putPreferences: ({ id, emailConfirmations, emailNotices }) =>
      putPreferences.run(Number(emailConfirmations), Number(emailNotices), id),
    child: recordsIn(db, 'children', ['id']).one('id = ? AND enrolled'),
    school: schoolReader(db),
    routines: ofChild(routines),
    putRoutine: routines.put,
    days: ofChild(days, inRange),
    putDay: days.put,
    requests: ofChild(requests, inRange),
    request: requests.one('id = ?'),
    putRequest: requests.put,
    deleteRequest: requests.remove('id = ?'),
    screenings: ofChild(screenings, inRange),
    putScreening: screenings.put,
    history: ofChild(history, 'ORDER BY id DESC LIMIT ?'),
    addHistory: history.put,
    outcome: outcomes.one('accountId = ? AND key = ?'),
    putOutcome: (keys, result) => outcomes.put(result, keys),
  };
}
