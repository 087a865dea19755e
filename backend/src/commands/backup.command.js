import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { withDatabase } from '../db/database.js';
import { OperatorError } from '../utils/OperatorError.js';

export const run = ({ dataDir }, path) =>
  withDatabase(dataDir, {}, (db) => {
    if (existsSync(path))
      throw new OperatorError(`${path} already exists. A backup never overwrites a file.`);
    // Under another name until it is whole, so that a backup cut short is not taken for a good one.
    const partial = `${path}.${process.pid}.partial`;
    writeFileSync(partial, '', { flag: 'wx', mode: 0o600 });
    try {
      // One snapshot, while the server goes on writing. SQLite's backup API would restart at each write.
      db.prepare('VACUUM INTO ?').run(partial);
      renameSync(partial, path);
    } finally {
      rmSync(partial, { force: true });
    }
    console.log(`Backed up to ${path}`);
  });
