const LOCK_PATIENCE_MS = 5000;
const LOCK_RETRY_MS = 20;

/**
 * Gives `write(work)`, which resolves with what `work` returns once that is on disk. Writes that arrive
 * together share one commit, and so one wait for the disk. One that throws is rolled back alone.
 */
export function createGroupCommit(db) {
  // SQLite would otherwise write a large savepoint's undo log to a temporary file.
  db.pragma('temp_store = MEMORY');
  const inSavepoint = db.transaction((work) => work());
  let waiting = [];

  const commit = db.transaction((writes) =>
    writes.map(({ work, resolve, reject }) => {
      try {
        const value = inSavepoint(work);
        return () => resolve(value);
      } catch (error) {
        // On a full disk SQLite may roll back everything, the writes before this one included.
        if (!db.inTransaction) throw error;
        return () => reject(error);
      }
    }),
  ).immediate;

  function flush() {
    const writes = waiting;
    waiting = [];
    try {
      // While an import holds the lock, wait on a timer: SQLite's own wait would hold up every read too.
      db.exec('PRAGMA busy_timeout = 0');
      for (const settle of commit(writes)) settle();
    } catch (error) {
      for (const write of writes) {
        const mayWait = error.code === 'SQLITE_BUSY' && performance.now() - write.since < LOCK_PATIENCE_MS;
        if (!mayWait) write.reject(error);
        else if (waiting.push(write) === 1) setTimeout(flush, LOCK_RETRY_MS);
      }
    }
    if (db.open) db.exec(`PRAGMA busy_timeout = ${LOCK_PATIENCE_MS}`);
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject, since: performance.now() }) === 1) setImmediate(flush);
    });
}
