import { Refusal } from '@school-pickup/core/api/Refusal';
import { describeError } from '../utils/log.js';

// Anyone may ask for /health, so one answer serves for a while.
const ANSWER_KEPT_MS = 5000;
// More than one change writes, so that the last free pages of a disk do not pass for health.
const PROBE_BYTES = 64 * 1024;

/** Gives a function that rejects unless the database takes a real write. */
export function createWriteCheck({ db, write, now, log }) {
  const probe = db.prepare(`REPLACE INTO meta VALUES ('writeCheck', hex(randomblob(${PROBE_BYTES / 2})))`);
  let last = { at: -Infinity };

  return () => {
    if (Math.abs(now() - last.at) >= ANSWER_KEPT_MS) {
      const answer = write(() => probe.run()).catch((error) => {
        log(describeError(error));
        throw new Refusal(503, 'storage_unavailable');
      });
      last = { at: now(), answer };
    }
    return last.answer;
  };
}
