import { existsSync } from 'node:fs';
import { writeBackup } from '../db/backups.js';
import { withDatabase } from '../db/database.js';
import { OperatorError } from '../utils/OperatorError.js';

export const run = ({ dataDir }, path) =>
  withDatabase(dataDir, {}, (db) => {
    if (existsSync(path))
      throw new OperatorError(`${path} already exists. A backup never overwrites a file.`);
    // Finish the copy despite a stop signal, which would otherwise leave a partial file behind.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
    writeBackup(db, path);
    console.log(`Backed up to ${path}`);
  });
