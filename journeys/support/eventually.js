import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_SECONDS = 25;

/** Repeats `check` until it stops throwing, and gives what it returns. */
export async function eventually(check) {
  // Made before any waiting, so that its stack names the journey's own line.
  const failure = new Error();
  // Uptime, because journeys move the clock.
  const deadline = process.uptime() + PATIENCE_SECONDS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (process.uptime() > deadline) throw Object.assign(failure, { message: error.message });
    }
    await pause(40);
  }
}
