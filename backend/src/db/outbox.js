/**
 * Mail that is still to be sent. A row is `{id, accountId, preference, entries, queuedAt, tries}`: it names
 * what the letter is about, and the text is written when it is sent.
 */
export function createOutboxTable(db) {
  const add = db.prepare('INSERT INTO outbox (dueAt, record) VALUES (?, ?)');
  const update = db.prepare('UPDATE outbox SET dueAt = ?, record = ? WHERE id = ?');
  const remove = db.prepare('DELETE FROM outbox WHERE id = ?');
  const due = db.prepare('SELECT id, record FROM outbox WHERE dueAt <= ? ORDER BY dueAt, id LIMIT ?');
  const dueFor = db.prepare(`
    SELECT id, record FROM outbox
    WHERE dueAt = ? AND record ->> 'accountId' = ? AND record ->> 'preference' = ?`);
  const inUse = db.prepare("SELECT 1 FROM meta WHERE name = 'sendsMail' AND value = 'true'");
  const setInUse = db.prepare("REPLACE INTO meta VALUES ('sendsMail', ?)");
  const parsed = (row) => row && { ...JSON.parse(row.record), id: row.id };

  return {
    add: (row, dueAt) => add.run(dueAt, JSON.stringify(row)),
    postpone: ({ id, ...row }, dueAt) => update.run(dueAt, JSON.stringify(row), id),
    remove: ({ id }) => remove.run(id),
    due: (now, limit) => due.all(now, limit).map(parsed),
    /** A row of the same account and preference that is due at exactly `dueAt`. */
    twinAt: ({ accountId, preference }, dueAt) => parsed(dueFor.get(dueAt, accountId, preference)),
    /** Whether the server sends mail. Commands ask this, since they may run without its settings. */
    inUse: () => Boolean(inUse.get()),
    setInUse: (sendsMail) => setInUse.run(String(sendsMail)),
  };
}
