/**
 * A school is stored twice: as its file gave it (`imported`), and with the office's days laid over that
 * (`record`), which is what everything else reads.
 */
export function createSchoolTable(db) {
  const run = (sql, ...values) => db.prepare(sql).run(...values);
  const parsed = (sql, ...values) =>
    db
      .prepare(sql)
      .pluck()
      .all(...values)
      .map((text) => JSON.parse(text));

  return {
    imported: (id) => parsed('SELECT coalesce(imported, record) FROM schools WHERE id = ?', id)[0],
    put: (imported, record) =>
      run(
        `INSERT INTO schools (id, imported, record) VALUES (?, ?, ?)
         ON CONFLICT DO UPDATE SET imported = excluded.imported, record = excluded.record, retired = 0`,
        imported.id,
        JSON.stringify(imported),
        JSON.stringify(record),
      ),
    /** Hides a school until a file lists it again. */
    retire: (id) => run('UPDATE schools SET retired = 1 WHERE id = ?', id),
    officeDays: (id) => parsed('SELECT record FROM officeDays WHERE schoolId = ? ORDER BY date', id),
    putOfficeDay: (id, day) =>
      run('REPLACE INTO officeDays VALUES (?, ?, ?)', id, day.date, JSON.stringify(day)),
    deleteOfficeDay: (id, date) => run('DELETE FROM officeDays WHERE schoolId = ? AND date = ?', id, date),
  };
}
