import { Refusal } from '@school-pickup/core/api/Refusal';
import { createAllowance } from '../utils/allowance.js';

// Six children with three kinds of change on each of 180 days, sent, undone and sent again, make 9,720.
export const WRITE_BUDGETS = {
  parent: { size: 30_000, perDay: 1000 },
  office: { size: 300_000, perDay: 20_000 },
};
// A call counts as its items, or as one change for each 2 KB that it adds to the database if that is more.
const BYTES_PER_CHANGE = 2048;

/** Gives `withinBudget(session, work)`, which runs a write unless the account has stored too much lately. */
export function createBudget({ db, now, writeBudgets = WRITE_BUDGETS }) {
  const pageCount = db.prepare('PRAGMA page_count').pluck();
  const changesPerPage = db.pragma('page_size', { simple: true }) / BYTES_PER_CHANGE;
  const parents = createAllowance(writeBudgets.parent, now);
  const offices = createAllowance(writeBudgets.office, now);

  return ({ accountId, office }, work) => {
    const allowance = office ? offices : parents;
    const wait = allowance.waitFor(accountId);
    if (wait)
      throw Object.assign(new Refusal(429, 'too_many_changes'), { retryAfter: Math.ceil(wait / 1000) });
    const pagesBefore = pageCount.get();
    const reply = work();
    const growth = (pageCount.get() - pagesBefore) * changesPerPage;
    allowance.spend(accountId, Math.max(reply.results?.length ?? 1, growth));
    return reply;
  };
}
