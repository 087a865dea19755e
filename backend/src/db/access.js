/**
 * Who may see which child. Access that ends is remembered in `formerAccess` with what ended it: an
 * 'import', the child's 'withdrawal', or the 'office'.
 */
export function createAccessTable(db) {
  const insert = db.prepare('INSERT INTO access (accountId, position, childId) VALUES (?, ?, ?)');
  const remove = db.prepare('DELETE FROM access WHERE accountId = ? AND childId = ? RETURNING position');
  const positions = db.prepare('SELECT position FROM access WHERE accountId = ?').pluck();
  const remember = db.prepare('REPLACE INTO formerAccess VALUES (@childId, @accountId, @position, @endedBy)');
  const forget = db.prepare('DELETE FROM formerAccess WHERE accountId = ? AND childId = ?');
  const ended = db.prepare(`
    SELECT accountId, email, name, position FROM formerAccess JOIN accounts ON id = accountId
    WHERE childId = ? AND endedBy = ? ORDER BY email`);
  const reopen = db.prepare(`UPDATE accounts SET role = 'parent' WHERE id = ? AND role = 'closed'`);

  /** Puts the children in the account's first free places, so that its other children keep theirs. */
  function grant(accountId, childIds, position = 0) {
    for (const childId of childIds) remove.get(accountId, childId);
    const taken = positions.all(accountId);
    for (const childId of childIds) {
      while (taken.includes(position)) position++;
      insert.run(accountId, position++, childId);
      forget.run(accountId, childId);
    }
  }

  return {
    grant,
    end(accountId, childId, endedBy) {
      const position = remove.get(accountId, childId)?.position ?? 0;
      remember.run({ accountId, childId, position, endedBy });
    },
    /** The `{accountId, email, name, position}` of those whose access to a child `endedBy` this cause. */
    ended: (childId, endedBy) => ended.all(childId, endedBy),
    /** Gives back what one row of `ended` lost. */
    restore({ accountId, position }, childId) {
      grant(accountId, [childId], position);
      reopen.run(accountId);
    },
  };
}
