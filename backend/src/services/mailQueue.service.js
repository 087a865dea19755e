// Puts mail in the outbox, in the transaction of the change that it tells of. The server sends it from there.
import { groupBy } from '@school-pickup/core/lists';
import { perKey, perObject } from '@school-pickup/core/memo';
import { createGuardianTable } from '../db/guardians.js';
import { createOutboxTable } from '../db/outbox.js';

// These writes change nothing about how a child comes or goes.
const UNTOLD_KINDS = ['confirmRoutine', 'screening'];

const tablesOf = perObject((db) => ({
  guardians: createGuardianTable(db),
  outbox: createOutboxTable(db),
}));

/** Queues one letter for each guardian who wants it: a confirmation for the author, a notice for the rest. */
function queue({ guardians, outbox }, entries, now) {
  const recipientsFor = perKey(guardians.recipientsFor);
  const wanted = entries.flatMap(({ after: _after, ...entry }) =>
    recipientsFor(entry.childId).flatMap((account) => {
      const isAuthor = entry.by?.accountId === account.id && !entry.by.office;
      const preference = isAuthor ? 'emailConfirmations' : 'emailNotices';
      return account[preference] ? [{ accountId: account.id, preference, entry }] : [];
    }),
  );
  for (const parts of groupBy(wanted, ({ accountId, preference }) => accountId + preference).values()) {
    const [{ accountId, preference }] = parts;
    outbox.add(
      { accountId, preference, entries: parts.map(({ entry }) => entry), queuedAt: now, tries: 0 },
      now,
    );
  }
}

const alertEntry = ({ childId, school, date }) => ({ kind: 'alert', childId, schoolId: school.id, date });

/**
 * Runs `work`, and queues mail about the plans, requests and routines that it changes, and about `alertDays`,
 * the days to which it gives a new alert. Call it inside a transaction.
 */
export function withMail(db, now, work, alertDays = []) {
  const tables = tablesOf(db);
  if (!tables.outbox.inUse()) return work();
  const lastEntryId = tables.guardians.lastEntryId();
  const result = work();
  const changes = tables.guardians
    .entriesAfter(lastEntryId)
    .filter(({ kind }) => !UNTOLD_KINDS.includes(kind));
  queue(tables, [...changes, ...alertDays.map(alertEntry)], now);
  return result;
}
