import { mkdirSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { OperatorError } from '../utils/OperatorError.js';

export const KEPT_BACKUPS = 10;

/**
 * Runs `work` with the path of an empty private file to build `path` in. The file has a folder of its own,
 * so that a failure leaves neither a partial copy nor SQLite's journal behind.
 */
export function withPartialFile(path, work) {
  const folder = `${path}.${process.pid}.partial`;
  mkdirSync(folder, { mode: 0o700 });
  try {
    const partial = join(folder, 'copy');
    writeFileSync(partial, '', { mode: 0o600 });
    return work(partial);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Copies the database to `path`, whole or not at all. */
export function writeBackup(db, path) {
  try {
    withPartialFile(path, (partial) => {
      // VACUUM INTO reads one snapshot while a server writes; SQLite's backup API would restart at each write.
      db.prepare('VACUUM INTO ?').run(partial);
      renameSync(partial, path);
    });
  } catch (error) {
    const cause = error.code === 'ENOENT' ? `there is no folder ${dirname(path)}` : error.message;
    throw new OperatorError(`No backup could be written to ${path}: ${cause}. Nothing was changed.`);
  }
}

const ending = (reason) => `-before-${reason}.db`;

/** A new name in the `backups` folder beside the database. Names sort by time. */
export function newBackupPath(databaseFile, reason) {
  const folder = join(dirname(databaseFile), 'backups');
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return join(folder, new Date().toISOString().replaceAll(':', '') + ending(reason));
}

/** Keeps the newest backups of each reason, so that nightly imports never push out an upgrade's. */
export function dropOldBackups(folder, reason) {
  const names = readdirSync(folder).filter((name) => name.includes(ending(reason)));
  const kept = names
    .filter((name) => name.endsWith('.db'))
    .sort()
    .slice(-KEPT_BACKUPS);
  for (const name of names) {
    if (!kept.some((backup) => name.startsWith(backup))) rmSync(join(folder, name), { recursive: true });
  }
}

export const hasSchools = (db) => Boolean(db.prepare('SELECT 1 FROM schools').get());

/**
 * Backs the database up before an 'import' or an 'upgrade', and returns the backup's path, or null when
 * there is nothing to lose yet. Call it outside a transaction.
 */
export function keepBackup(db, reason) {
  if (!hasSchools(db)) return null;
  const path = newBackupPath(db.name, reason);
  writeBackup(db, path);
  dropOldBackups(dirname(path), reason);
  return path;
}
