/**
 * Gives `write(work)`, which resolves with what `work` returns once that is on disk. Writes that arrive
 * together share one commit, and so one wait for the disk. One that throws is rolled back alone.
 */
export function createGroupCommit(db) {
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
      for (const settle of commit(writes)) settle();
    } catch (error) {
      for (const { reject } of writes) reject(error);
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(flush);
    });
}
