// The real backend for a jest test. It runs apart because jest replaces Node's globals with a phone's.
import { startSchool } from '../../../journeys/support/school.js';

let school;

async function run(command, args) {
  if (command !== 'start') return school[command](...args);
  school = await startSchool(...args);
  return school.url;
}

process.on('message', async ({ id, command, args }) => {
  const reply = await run(command, args).then(
    (result) => ({ result }),
    (error) => ({ error: error.stack }),
  );
  if (process.connected) process.send({ id, ...reply });
});
process.on('disconnect', () => school?.close());
