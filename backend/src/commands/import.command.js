import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { databasePath, migrate, withDatabase } from '../db/database.js';
import { refuseDemoData } from '../services/demo.service.js';
import { importSchoolFile } from '../services/import.service.js';
import { readSchoolFile } from '../services/schoolFile.service.js';
import { printReport } from './importOutput.js';

const LARGE_FILE_ACCOUNTS = 100;
const PROGRESS_LINES = 20;

function showProgress(done, total) {
  const due = done === 1 || done === total || done % Math.ceil(total / PROGRESS_LINES) === 0;
  if (total >= LARGE_FILE_ACCOUNTS && due) console.error(`Preparing accounts: ${done} of ${total}`);
}

function emptyDatabase() {
  const db = new Database(':memory:');
  migrate(db);
  return db;
}

export async function run({ dataDir, bcryptCost }, path, { dryRun, yes, sameChild }) {
  const file = readSchoolFile(path);
  await refuseDemoData(dataDir);
  const options = { bcryptCost, onProgress: showProgress, dryRun, yes, sameChildIds: sameChild };
  const load = (db) => importSchoolFile(db, file, options);
  // A dry run of the first import must leave no empty database for "serve" to find.
  const inMemory = dryRun && !existsSync(databasePath(dataDir));
  printReport(
    await (inMemory ? load(emptyDatabase()) : withDatabase(dataDir, { create: true }, load)),
    options,
  );
}
