// Who wrote what, and when.

/** The caller as a record's author: `{by, at}`. An import has no account, and counts as the office. */
export const authorship = ({ account, office, now }) => ({
  by: { accountId: account?.id, ...((office || !account) && { office: true }) },
  at: new Date(now).toISOString(),
});

/** A short random mark for one write. Versions are made of these, so a version never comes back. */
export const newStamp = ({ newId }) => newId().slice(-8);

/** A record's author as the caller may know them: by name or role, and never by email address. */
export function shownAuthor(context, { by, at } = {}) {
  if (!by) return {};
  if (by.office) return { changedBy: { who: 'office' }, changedAt: at };
  const name = context.accountOf(by.accountId)?.name;
  const who = by.accountId === context.account?.id && !context.office ? 'you' : 'parent';
  return { changedBy: { who, ...(name && { name }) }, changedAt: at };
}

export const authorLostAccess = (context, { by, childId }) =>
  Boolean(by) && !by.office && !context.accountOf(by.accountId)?.childIds.includes(childId);

/**
 * Adds a write to the child's history. `entry` is `{kind, before, after}` with a `date` or a `weekday`, where
 * `before` and `after` are each `{plan}`, `{requests}` or a screening's `{status}`.
 */
export function recordWrite(context, child, entry) {
  context.store.addHistory({ childId: child.id, schoolId: child.schoolId, ...entry, ...authorship(context) });
}
