import { Refusal } from '@school-pickup/core/api/Refusal';
import { createAllowance } from '../utils/allowance.js';

// Six children with three kinds of change on each of 180 days, sent, undone and sent again, make 9,720.
export const WRITE_BUDGETS = {
  parent: { size: 30_000, perDay: 1000 },
  office: { size: 300_000, perDay: 20_000 },
};
const BYTES_PER_CHANGE = 1024;

// A reply shows what was stored, so its size makes changes with long notes count for more.
const costOf = (reply) =>
  Math.max(reply.results?.length ?? 1, Buffer.byteLength(JSON.stringify(reply)) / BYTES_PER_CHANGE);

/** Gives `withinBudget(session, work)`, which runs a write unless the account has stored too much lately. */
export function createBudget({ now, writeBudgets = WRITE_BUDGETS }) {
  const parents = createAllowance(writeBudgets.parent, now);
  const offices = createAllowance(writeBudgets.office, now);

  return ({ accountId, office }, work) => {
    const allowance = office ? offices : parents;
    const wait = allowance.waitFor(accountId);
    if (wait)
      throw Object.assign(new Refusal(429, 'too_many_changes'), { retryAfter: Math.ceil(wait / 1000) });
    const reply = work();
    allowance.spend(accountId, costOf(reply));
    return reply;
  };
}
