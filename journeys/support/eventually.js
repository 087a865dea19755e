import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_SECONDS = 25;

function reworded(error, message) {
  const journeyLines = error.stack.split('\n').filter((line) => line.includes('.test.js'));
  return Object.assign(error, { message, stack: [`Error: ${message}`, ...journeyLines].join('\n') });
}

/** Repeats `check` until it stops throwing, and gives what it returns. `explain` adds to a failure's message. */
export async function eventually(check, explain = () => '') {
  // Made before any waiting, so that its stack names the journey's own line.
  const failure = new Error();
  // Uptime, because journeys move the clock.
  const deadline = process.uptime() + PATIENCE_SECONDS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (process.uptime() > deadline) throw reworded(failure, error.message + (await explain()));
    }
    await pause(40);
  }
}
