/** Who is told of a child's changes, and the history that tells what those were. */
export function createGuardianTable(db) {
  // Until an account has a password, nothing shows that its address was typed right.
  const recipients = db.prepare(`
    SELECT id, emailConfirmations, emailNotices FROM access JOIN accounts ON id = accountId
    WHERE childId = ? AND role = 'parent' AND passwordHash != ''`);
  const setLanguage = db.prepare(
    'UPDATE accounts SET language = @language WHERE id = @id AND language IS NOT @language',
  );
  const lastEntryId = db.prepare('SELECT coalesce(max(id), 0) FROM history').pluck();
  const entriesAfter = db.prepare('SELECT record FROM history WHERE id > ? ORDER BY id').pluck();

  return {
    recipientsFor: (childId) => recipients.all(childId),
    setLanguage: (id, language) => setLanguage.run({ id, language }),
    lastEntryId: () => lastEntryId.get(),
    entriesAfter: (id) => entriesAfter.all(id).map((text) => JSON.parse(text)),
  };
}
