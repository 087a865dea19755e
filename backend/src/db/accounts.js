/** Sign-in details and sessions, which core's platform never sees. */
export function createAccountTable(db) {
  const byEmail = db.prepare('SELECT * FROM accounts WHERE email = ?');
  const byId = db.prepare('SELECT * FROM accounts WHERE id = ?');
  const setPassword = db.prepare('UPDATE accounts SET passwordHash = ?, passwordChanged = ? WHERE id = ?');
  const addSession = db.prepare('INSERT INTO sessions VALUES (@idHash, @accountId, @expiresAt)');
  const session = db.prepare('SELECT * FROM sessions WHERE idHash = ?');
  const endSession = db.prepare('DELETE FROM sessions WHERE idHash = ?');
  const endSessions = db.prepare('DELETE FROM sessions WHERE accountId = ? AND idHash IS NOT ?');
  const dropExpired = db.prepare('DELETE FROM sessions WHERE accountId = ? AND expiresAt <= ?');

  return {
    byEmail: (email) => byEmail.get(email),
    byId: (id) => byId.get(id),
    /** Ends the account's sessions, but for `keptSession`. An import leaves a `changed` password alone. */
    setPassword(id, passwordHash, { changed, keptSession = null }) {
      setPassword.run(passwordHash, Number(changed), id);
      endSessions.run(id, keptSession);
    },
    addSession(row, now) {
      dropExpired.run(row.accountId, now);
      addSession.run(row);
    },
    session: (idHash) => session.get(idHash),
    endSession: (idHash) => endSession.run(idHash),
  };
}
