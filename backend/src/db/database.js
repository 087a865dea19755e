import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { OperatorError } from '../utils/OperatorError.js';
import { MIGRATIONS } from './migrations.js';

export const databasePath = (dataDir) => join(dataDir, 'school-pickup.db');

function migrate(db) {
  const format = () => db.pragma('user_version', { simple: true });
  if (format() > MIGRATIONS.length) {
    throw new OperatorError(
      `${db.name} has format ${format()}, and this version reads up to ${MIGRATIONS.length}. Upgrade school-pickup.`,
    );
  }
  if (format() === MIGRATIONS.length) return;
  db.transaction(() => {
    for (const step of MIGRATIONS.slice(format())) db.exec(step);
    db.pragma(`user_version = ${MIGRATIONS.length}`);
  }).immediate();
}

/** Opens the database in `dataDir` at the current format. Only with `create` may it be a new one. */
export function openDatabase(dataDir, { create = false } = {}) {
  const path = databasePath(dataDir);
  if (!existsSync(path)) {
    if (!create) {
      throw new OperatorError(
        `There is no database in ${dataDir}. Check DATA_DIR, run "school-pickup import FILE", or add --demo for the demo's data.`,
      );
    }
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    // SQLite would make the file readable by everyone; its journal takes this file's mode.
    writeFileSync(path, '', { flag: 'a', mode: 0o600 });
  }
  const db = new Database(path);
  try {
    migrate(db);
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
