import { readFileSync } from 'node:fs';
import jsonc from 'jsonc-parser';
import { z } from 'zod';
import { crossCheck } from '../schemas/schoolFile.checks.js';
import { SchoolFile } from '../schemas/schoolFile.schema.js';
import { OperatorError } from '../utils/OperatorError.js';
import { counted, oneLine } from '../utils/plainText.js';

/** "children[3].routine[0].optionId (c4)": the path, and the id that is easier to search for. */
function placeOf(file, path) {
  const record = path.length > 1 ? file[path[0]][path[1]] : null;
  const name = record?.id ?? record?.email;
  return (z.core.toDotPath(path) || 'the file') + (typeof name === 'string' ? ` (${name})` : '');
}

export class SchoolFileError extends OperatorError {
  constructor(file, faults) {
    const lines = faults.map(({ path, message }) => oneLine(`  ${placeOf(file, path)}: ${message}`));
    super([`Nothing was imported. The file has ${counted(faults.length, 'fault')}:`, ...lines].join('\n'));
  }
}

function plainMessage(issue) {
  if (issue.code === 'unrecognized_keys')
    return `unknown field ${issue.keys.map((key) => `"${key}"`).join(', ')}`;
  return issue.input === undefined ? 'is missing' : undefined;
}

/** The file with its values tidied, or a SchoolFileError that names every fault. */
export function checkSchoolFile(content) {
  const { data, error } = SchoolFile.safeParse(content, { error: plainMessage });
  const faults = [...(error?.issues ?? []), ...crossCheck(data ?? content, { parsed: Boolean(data) })];
  if (faults.length) throw new SchoolFileError(content, faults);
  return data;
}

function readText(path) {
  const bytes = readFileSync(path);
  try {
    // Drops a byte-order mark, and refuses to guess at a name in another encoding.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new OperatorError(`Nothing was imported. ${path} is not UTF-8 text. Save it as UTF-8.`);
  }
}

function parseJson(text, path) {
  try {
    return JSON.parse(text);
  } catch {
    // JSON.parse often names no place, and quotes the text instead, which may be a password.
    const errors = [];
    jsonc.parse(text, errors, { disallowComments: true });
    const [{ error, offset }] = errors;
    const line = text.slice(0, offset).split('\n').length;
    const cause = jsonc
      .printParseErrorCode(error)
      .replace(/\B[A-Z]/g, ' $&')
      .toLowerCase();
    throw new OperatorError(`Nothing was imported. ${path} is not valid JSON: ${cause} on line ${line}.`);
  }
}

export const readSchoolFile = (path) => checkSchoolFile(parseJson(readText(path), path));
