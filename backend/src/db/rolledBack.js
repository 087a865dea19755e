/** Returns what `work` returns, and keeps nothing that it wrote. */
export function rolledBack(db, work) {
  const [begin, undo] = db.inTransaction
    ? ['SAVEPOINT trial', 'ROLLBACK TO trial; RELEASE trial']
    : ['BEGIN IMMEDIATE', 'ROLLBACK'];
  db.exec(begin);
  try {
    return work();
  } finally {
    // On a full disk SQLite has rolled back already.
    if (db.inTransaction) db.exec(undo);
  }
}
