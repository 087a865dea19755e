import { readFileSync, statSync } from 'node:fs';
import { OperatorError } from '../../utils/OperatorError.js';

const LARGEST_FILE_MB = 100;

/** A file's text. `format` is what to save it as if it is not UTF-8. */
export function readText(path, format) {
  if (statSync(path).size > LARGEST_FILE_MB * 2 ** 20) {
    throw new OperatorError(`Nothing was imported. ${path} is over ${LARGEST_FILE_MB} MB.`);
  }
  const bytes = readFileSync(path);
  try {
    // Drops a byte-order mark, and refuses to guess at a name in another encoding.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new OperatorError(`Nothing was imported. ${path} is not UTF-8 text. Save it as ${format}.`);
  }
}
