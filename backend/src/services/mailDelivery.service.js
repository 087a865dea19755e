import { createGuardianTable } from '../db/guardians.js';
import { createOutboxTable } from '../db/outbox.js';
import { createAllowance } from '../utils/allowance.js';
import { describeError } from '../utils/log.js';
import { MAIL_PATIENCE_MS, describeFailure, isRefusedForGood, retryDelay } from './mail.service.js';
import { createLetterWriter, subjectOf } from './mailLetters.service.js';
import { createCutoffMail } from './office/cutoffMail.js';

// How often to look for retries, and for mail that a command has queued from another process.
const LOOK_EVERY_MS = 1000;
const LETTERS_AT_ONCE = 5;
const GIVE_UP_AFTER_MS = 3 * 86_400_000;

// Past this allowance an account's letters are gathered, so that one parent cannot flood another's mailbox.
export const SEPARATE_LETTERS = { size: 30, perDay: 240 };
const GATHER_MS = 10 * 60_000;

/** Sends what is in the outbox until `close()`. `wake()` makes it look at once. */
export function startDelivery({ db, write, mailer, now, log }) {
  const outbox = createOutboxTable(db);
  if (outbox.inUse() !== Boolean(mailer)) outbox.setInUse(Boolean(mailer));
  if (!mailer) return null;
  const familyLetterFor = createLetterWriter(db);
  const cutoffMail = createCutoffMail({ db, write });
  const separateLetters = createAllowance(SEPARATE_LETTERS, now);
  const guardians = createGuardianTable(db);
  const languages = new Map();
  const logError = (error) => log(describeError(error));
  let running = null;
  let stopAt = Infinity;

  function gather(queued) {
    const dueAt = (Math.floor(now() / GATHER_MS) + 1) * GATHER_MS;
    const twin = outbox.twinAt(queued, dueAt);
    if (twin) outbox.remove(twin);
    const all = [...(twin?.entries ?? []), ...queued.entries];
    const latest = new Map(all.map((entry) => [`${entry.kind}/${subjectOf(entry)}`, entry]));
    outbox.postpone({ ...queued, entries: [...latest.values()], gathered: true }, dueAt);
  }

  /** Books each letter's next try before this one, so that neither a crash nor a full disk makes it loop. */
  function claim(queued) {
    if (!queued.tries && !queued.gathered) {
      if (separateLetters.waitFor(queued.accountId)) return void gather(queued);
      separateLetters.spend(queued.accountId, 1);
    }
    outbox.postpone({ ...queued, tries: queued.tries + 1 }, now() + retryDelay(queued.tries + 1));
    return queued;
  }

  async function deliver(queued) {
    try {
      const letter = await (queued.list ? cutoffMail.letterFor : familyLetterFor)(queued, now());
      if (letter) await mailer.send(letter);
    } catch (error) {
      const willRetry = !isRefusedForGood(error) && now() - queued.queuedAt < GIVE_UP_AFTER_MS;
      log(describeFailure(error, willRetry));
      if (willRetry) return;
    }
    await write(() => outbox.remove(queued));
  }

  async function deliverDue() {
    await cutoffMail.queueDue(now());
    while (performance.now() < stopAt && outbox.due(now(), 1).length) {
      const claimed = await write(() => outbox.due(now(), LETTERS_AT_ONCE).filter(claim));
      await Promise.all(claimed.map(deliver));
    }
  }

  const wake = () =>
    (running ??= deliverDue()
      .catch(logError)
      .finally(() => (running = null)));

  const timer = setInterval(wake, LOOK_EVERY_MS).unref();
  return {
    wake,
    /** An account's mail is in the language of its last call that named one. */
    noteLanguage(accountId, language) {
      if (!language || languages.get(accountId) === language) return;
      languages.set(accountId, language);
      write(() => guardians.setLanguage(accountId, language)).catch(logError);
    },
    /** Gives the mail that is due a last chance. The rest waits for the next start. */
    async close() {
      clearInterval(timer);
      stopAt = performance.now() + MAIL_PATIENCE_MS;
      await wake();
    },
  };
}
