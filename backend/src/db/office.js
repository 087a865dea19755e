/** What only the office reads and writes. */
export function createOfficeTable(db) {
  const GUARDIANS = `
    SELECT childId, accountId, email, name, lastSignInAt IS NOT NULL AS signedIn
    FROM children JOIN access ON childId = children.id JOIN accounts ON accounts.id = accountId
    WHERE enrolled AND role = 'parent'`;
  const guardiansAt = db.prepare(`${GUARDIANS} AND schoolId = ? ORDER BY email, childId`);
  const guardiansOf = db.prepare(`${GUARDIANS} AND childId = ? ORDER BY email`);
  const asGuardian = (row) => ({ ...row, signedIn: row.signedIn === 1 });
  // Until an account has a password, nothing shows that its address was typed right.
  const staffAt = db.prepare(`
    SELECT id FROM offices JOIN accounts ON id = accountId
    WHERE schoolId = ? AND role != 'closed' AND passwordHash != ''`);
  const revision = db.prepare(`
    SELECT (SELECT value FROM meta WHERE name = 'rosterRevision') AS roster,
      (SELECT max(id) FROM history WHERE schoolId = ?) AS lastWrite`);

  const ON_DATE = 'FROM printedSheets WHERE schoolId = ? AND date = ? ORDER BY id';
  const printed = db.prepare(`SELECT id, printedAt, marks ${ON_DATE}`);
  const printTimes = db.prepare(`SELECT printedAt ${ON_DATE}`).pluck();
  const putPrinted = db.prepare('REPLACE INTO printedSheets VALUES (?, ?, ?, ?, ?)');
  const dropPrinted = db.prepare('DELETE FROM printedSheets WHERE schoolId = ? AND date < ?');

  const lastCutoff = db.prepare('SELECT cutoff FROM mailedCutoffs WHERE schoolId = ?').pluck();
  const putCutoff = db.prepare('REPLACE INTO mailedCutoffs VALUES (?, ?)');

  return {
    guardiansAt: (schoolId) => guardiansAt.all(schoolId).map(asGuardian),
    guardiansOf: (childId) => guardiansOf.all(childId).map(asGuardian),
    staffIdsAt: (schoolId) => staffAt.all(schoolId).map(({ id }) => id),
    /** Differs after any write at the school, and after any change to the roster. */
    revision: (schoolId) => revision.get(schoolId),
    printed: (schoolId, date) =>
      printed.all(schoolId, date).map((row) => ({ ...row, marks: JSON.parse(row.marks) })),
    printTimes: (schoolId, date) => printTimes.all(schoolId, date),
    putPrinted: (schoolId, date, { id, printedAt, marks }) =>
      putPrinted.run(schoolId, date, id, printedAt, JSON.stringify(marks)),
    dropPrintedBefore: (schoolId, date) => dropPrinted.run(schoolId, date),
    /** The last cutoff at which the school's office was mailed, as "YYYY-MM-DD HH:mm". */
    lastMailedCutoff: (schoolId) => lastCutoff.get(schoolId) ?? '',
    putMailedCutoff: (schoolId, cutoff) => putCutoff.run(schoolId, cutoff),
  };
}
