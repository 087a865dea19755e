import { chmodSync, copyFileSync, existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { OperatorError } from '../utils/OperatorError.js';
import { dropOldBackups, hasSchools, newBackupPath, withPartialFile, writeBackup } from './backups.js';
import { hasForeignLog, isDamageError, isDamaged } from './damage.js';
import { databasePath, migrate, readFormat } from './database.js';

/** Copies a database file with its write-ahead log, so that checking it cannot alter the original. */
function copyWithLog(from, to) {
  const withLog = existsSync(`${from}-wal`) && !hasForeignLog(from);
  for (const suffix of withLog ? ['', '-wal'] : ['']) {
    copyFileSync(from + suffix, to + suffix);
    chmodSync(to + suffix, 0o600);
  }
}

function checkBackup(db, name) {
  const refuse = (cause) => new OperatorError(`${name} ${cause}. Nothing was changed.`);
  if (isDamaged(db, { thorough: true })) throw refuse('is damaged, or is not a database');
  const isOurs = readFormat(db, name) && db.pragma('table_info(schools)').length && hasSchools(db);
  if (!isOurs) throw refuse('holds no schools');
}

/** Every open connection holds a shared lock, so an exclusive one shows that there is none. */
function refuseWhileInUse(path) {
  // Opening the file would apply a foreign log to it.
  if (hasForeignLog(path)) return;
  const db = new Database(path, { timeout: 0 });
  try {
    db.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE; ROLLBACK');
  } catch (error) {
    if (error.code === 'SQLITE_BUSY') {
      throw new OperatorError(`${path} is in use. Stop the server, then restore. Nothing was changed.`);
    }
    if (!isDamageError(error)) throw error;
  } finally {
    db.close();
  }
}

/** Moves the database among the backups as it is, since a damaged one cannot be copied by SQLite. */
function setAside(path) {
  refuseWhileInUse(path);
  const kept = newBackupPath(path, 'restore');
  renameSync(path, kept);
  if (existsSync(`${path}-wal`)) renameSync(`${path}-wal`, `${kept}-wal`);
  dropOldBackups(dirname(kept), 'restore');
  return kept;
}

/** Checks `backupPath` and makes it the database in `dataDir`. Returns where the old one went, if any. */
export function restoreBackup(dataDir, backupPath) {
  if (!existsSync(backupPath)) throw new OperatorError(`There is no file ${backupPath}.`);
  const path = databasePath(dataDir);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return withPartialFile(path, (partial) => {
    const ready = `${partial}.ready`;
    copyWithLog(backupPath, partial);
    const db = new Database(partial);
    try {
      checkBackup(db, backupPath);
      migrate(db);
      // History ids will be used again, so without this an app could take new changes for ones that it has.
      db.exec("UPDATE meta SET value = hex(randomblob(8)) WHERE name = 'rosterRevision'");
      // SQLite syncs its own copy to disk, and leaves it as one file.
      writeBackup(db, ready);
    } finally {
      db.close();
    }
    const kept = existsSync(path) ? setAside(path) : null;
    for (const suffix of ['-wal', '-shm', '-journal']) rmSync(path + suffix, { force: true });
    renameSync(ready, path);
    return kept;
  });
}
