// What an account may sign in to, as conditions on a row of `accounts`.
const IS_PARENT = `role = 'parent'`;
const IS_OFFICE = `(role != 'closed' AND id IN (SELECT accountId FROM offices))`;
const ACCOUNTS = `SELECT *, ${IS_PARENT} AS isParent, ${IS_OFFICE} AS isOffice FROM accounts`;
const SESSION_HAS_ACCESS = `EXISTS (
  SELECT 1 FROM accounts WHERE id = sessions.accountId AND iif(sessions.office, ${IS_OFFICE}, ${IS_PARENT}))`;

/** Sign-in details, sessions and set-password links, which core's platform never sees. */
export function createAccountTable(db) {
  const byEmail = db.prepare(`${ACCOUNTS} WHERE email = ?`);
  const byId = db.prepare(`${ACCOUNTS} WHERE id = ?`);
  const withoutPassword = db.prepare(
    `${ACCOUNTS} WHERE passwordHash = '' AND (isParent OR isOffice) ORDER BY email`,
  );
  const setPassword = db.prepare('UPDATE accounts SET passwordHash = ?, passwordChanged = ? WHERE id = ?');
  const noteSignIn = db.prepare('UPDATE accounts SET lastSignInAt = ? WHERE id = ?');

  const addSession = db.prepare(`
    INSERT INTO sessions (idHash, accountId, expiresAt, office)
    VALUES (@idHash, @accountId, @expiresAt, @office)`);
  const session = db.prepare(`SELECT * FROM sessions WHERE idHash = ? AND ${SESSION_HAS_ACCESS}`);
  const endSession = db.prepare('DELETE FROM sessions WHERE idHash = ?');
  const endSessions = db.prepare('DELETE FROM sessions WHERE accountId = ? AND idHash IS NOT ?');
  const endSessionsWithoutAccess = db.prepare(`DELETE FROM sessions WHERE NOT ${SESSION_HAS_ACCESS}`);
  const dropExpiredSessions = db.prepare('DELETE FROM sessions WHERE accountId = ? AND expiresAt <= ?');

  const addLink = db.prepare('INSERT INTO passwordLinks VALUES (@codeHash, @accountId, @email, @expiresAt)');
  // A link sent to a mistyped email stops working when that email is corrected.
  const byLink = db.prepare(`
    ${ACCOUNTS} WHERE (isParent OR isOffice)
    AND (id, email) IN (SELECT accountId, email FROM passwordLinks WHERE codeHash = ? AND expiresAt > ?)`);
  const endLinks = db.prepare('DELETE FROM passwordLinks WHERE accountId = ?');
  const dropExpiredLinks = db.prepare('DELETE FROM passwordLinks WHERE accountId = ? AND expiresAt <= ?');

  return {
    byEmail: (email) => byEmail.get(email),
    byId: (id) => byId.get(id),
    /** The accounts that could sign in if they had a password. */
    withoutPassword: () => withoutPassword.all(),
    /**
     * Ends the account's links, and its sessions but for `keptSession`. An import leaves a `changed`
     * password alone.
     */
    setPassword(id, passwordHash, { changed, keptSession = null }) {
      setPassword.run(passwordHash, Number(changed), id);
      endSessions.run(id, keptSession);
      endLinks.run(id);
    },
    addSession(row, now) {
      dropExpiredSessions.run(row.accountId, now);
      addSession.run(row);
      noteSignIn.run(now, row.accountId);
    },
    /** The session, while its account still has what it signed in to. */
    session: (idHash) => session.get(idHash),
    endSession: (idHash) => endSession.run(idHash),
    /** Run after access is taken away, so that giving it back does not revive an old session. */
    endSessionsWithoutAccess: () => endSessionsWithoutAccess.run(),
    addLink(row, now) {
      dropExpiredLinks.run(row.accountId, now);
      addLink.run(row);
    },
    /** The account whose password a link can set at `now`. */
    byLink: (codeHash, now) => byLink.get(codeHash, now),
  };
}
