import { setTimeout as sleep } from 'node:timers/promises';
import { describeError } from '../utils/log.js';

const KEY_LIFE_MS = 90 * 86_400_000;
const SWEEP_EVERY_MS = 3_600_000;
// Small commits with pauses between them, so that clearing a large backlog does not slow the calls.
const ROWS_PER_COMMIT = 100;
const PAUSE_MS = 200;

/** Deletes the outcomes of old keys, now and hourly, until `stop()`. Plans and history are never deleted. */
export function keepDroppingOldKeys({ db, write, now, log }) {
  // Outcomes are stored in the order that they were saved, so the oldest are found without an index.
  const drop = db.prepare(`
    DELETE FROM outcomes
    WHERE rowid IN (SELECT rowid FROM outcomes ORDER BY rowid LIMIT ${ROWS_PER_COMMIT}) AND savedAt < ?`);
  let stopped = false;

  async function sweep() {
    try {
      while (!stopped && (await write(() => drop.run(now() - KEY_LIFE_MS).changes))) await sleep(PAUSE_MS);
    } catch (error) {
      log(describeError(error));
    }
  }

  let sweeping = sweep();
  const timer = setInterval(() => (sweeping = sweeping.then(sweep)), SWEEP_EVERY_MS).unref();
  return {
    stop() {
      stopped = true;
      clearInterval(timer);
      return sweeping;
    },
  };
}
