import { closeSync, openSync, readSync, statSync } from 'node:fs';

// In SQLite's file header, this byte is 2 for a database that uses a write-ahead log, and 1 in a backup.
const JOURNAL_BYTE = 18;

/** Whether `path` is a backup that lies beside the write-ahead log of the database it was copied over. */
export function hasForeignLog(path) {
  if (!statSync(`${path}-wal`, { throwIfNoEntry: false })?.size) return false;
  const byte = Buffer.alloc(1);
  const file = openSync(path, 'r');
  readSync(file, byte, { position: JOURNAL_BYTE });
  closeSync(file);
  return byte[0] !== 2;
}

export const isDamageError = (error) => /^SQLITE_(CORRUPT|NOTADB)/.test(error.code);

/** Whether SQLite finds damage in the file. `thorough` also compares each index with its table. */
export function isDamaged(db, { thorough }) {
  try {
    return db.pragma(thorough ? 'integrity_check(1)' : 'quick_check(1)', { simple: true }) !== 'ok';
  } catch (error) {
    if (isDamageError(error)) return true;
    throw error;
  }
}
