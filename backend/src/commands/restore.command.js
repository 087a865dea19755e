import { restoreBackup } from '../db/restore.js';

export function run({ dataDir }, path) {
  const setAside = restoreBackup(dataDir, path);
  console.log(`Restored ${path}. Whatever was saved after that backup is no longer in force.`);
  if (setAside) console.log(`The database that it replaced is now ${setAside}`);
}
