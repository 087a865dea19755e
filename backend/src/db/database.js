import { existsSync, mkdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { OperatorError } from '../utils/OperatorError.js';
import { keepBackup } from './backups.js';
import { hasForeignLog, isDamaged } from './damage.js';
import { MIGRATIONS } from './migrations.js';

// Past this size, comparing every index with its table would add many seconds to each command.
const THOROUGH_CHECK_BYTES = 32 * 1024 * 1024;

export const databasePath = (dataDir) => join(dataDir, 'school-pickup.db');

/** The database's format, which is 0 for a new file. A newer one than this version reads is refused. */
export function readFormat(db, name = db.name) {
  const format = db.pragma('user_version', { simple: true });
  if (format > MIGRATIONS.length) {
    throw new OperatorError(
      `${name} has format ${format}, and this version reads up to ${MIGRATIONS.length}. Upgrade school-pickup.`,
    );
  }
  return format;
}

/** Brings the database to the current format, all or nothing. */
export const migrate = (db) =>
  db
    .transaction(() => {
      for (const step of MIGRATIONS.slice(readFormat(db))) db.exec(step);
      db.pragma(`user_version = ${MIGRATIONS.length}`);
    })
    .immediate();

function upgrade(db) {
  const format = readFormat(db);
  if (format === MIGRATIONS.length) return;
  if (format > 0) keepBackup(db, 'upgrade');
  migrate(db);
}

// A process checks a file only before its first connection: closing a file drops the process's locks on it.
const checkedPaths = new Set();

const damaged = (path, cause) =>
  new OperatorError(`${path} ${cause}. Put a backup in place with "school-pickup restore FILE".`);

/** Opens the database in `dataDir` at the current format. Only with `create` may it be a new one. */
export function openDatabase(dataDir, { create = false } = {}) {
  const path = databasePath(dataDir);
  if (!existsSync(path)) {
    if (!create) {
      throw new OperatorError(
        `There is no database in ${dataDir}. Check DATA_DIR, or start one with "school-pickup import FILE".` +
          (existsSync(databasePath(join(dataDir, 'demo'))) ? ' For the demo, use "demo" or --demo.' : ''),
      );
    }
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    // SQLite would make the file readable by everyone; its journal takes this file's mode.
    writeFileSync(path, '', { flag: 'a', mode: 0o600 });
  }
  const { size } = statSync(path);
  if (!size && !create) throw damaged(path, 'is empty');
  const unchecked = !checkedPaths.has(path);
  if (unchecked && hasForeignLog(path)) {
    throw damaged(path, 'was copied over another database, whose -wal file is still there');
  }
  const db = new Database(path);
  try {
    if (unchecked && isDamaged(db, { thorough: size < THOROUGH_CHECK_BYTES })) {
      throw damaged(path, 'is damaged');
    }
    checkedPaths.add(path);
    upgrade(db);
    db.pragma('journal_mode = WAL');
    // A confirmed change has to outlive a power cut, so every commit waits for the disk.
    db.pragma('synchronous = FULL');
    return db;
  } catch (error) {
    db.close();
    throw error;
  }
}

export async function withDatabase(dataDir, options, work) {
  const db = openDatabase(dataDir, options);
  try {
    return await work(db);
  } finally {
    db.close();
  }
}

export const readMeta = (db, name) => db.prepare('SELECT value FROM meta WHERE name = ?').pluck().get(name);

/** Stores `value` unless the name already has one, and returns the one that stands. */
export function keepMeta(db, name, value) {
  if (readMeta(db, name) === undefined)
    db.prepare('INSERT OR IGNORE INTO meta VALUES (?, ?)').run(name, value);
  return readMeta(db, name);
}
