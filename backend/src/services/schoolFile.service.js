import jsonc from 'jsonc-parser';
import { z } from 'zod';
import { crossCheck } from '../schemas/schoolFile.checks.js';
import { SchoolFile } from '../schemas/schoolFile.schema.js';
import { OperatorError } from '../utils/OperatorError.js';
import { problemList } from './import/problemList.js';
import { readText } from './import/readText.js';

/** "children[3].routine[0].optionId (c4)": the path, and the id that is easier to search for. */
function placeOf(file, path) {
  const record = path.length > 1 ? file[path[0]][path[1]] : null;
  const name = record?.id ?? record?.email;
  return (z.core.toDotPath(path) || 'the file') + (typeof name === 'string' ? ` (${name})` : '');
}

export class SchoolFileError extends OperatorError {
  constructor(file, problems) {
    super(problemList(problems.map(({ path, message }) => `${placeOf(file, path)}: ${message}`)));
  }
}

function plainMessage(issue) {
  if (issue.code === 'unrecognized_keys')
    return `unknown field ${issue.keys.map((key) => `"${key}"`).join(', ')}`;
  return issue.input === undefined ? 'is missing' : undefined;
}

/** The file with its values tidied, or a SchoolFileError that names every problem. */
export function checkSchoolFile(content) {
  const { data, error } = SchoolFile.safeParse(content, { error: plainMessage });
  const problems = [...(error?.issues ?? []), ...crossCheck(data ?? content, { parsed: Boolean(data) })];
  if (problems.length) throw new SchoolFileError(content, problems);
  return data;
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

/** JSON.parse keeps only the last of two equal keys, which would drop a whole list of special days. */
function refuseRepeatedKeys(text) {
  const [openObjects, problems] = [[], []];
  jsonc.visit(text, {
    onObjectBegin: () => void openObjects.push(new Map()),
    onObjectEnd: () => openObjects.pop(),
    onObjectProperty(key, _offset, _length, line) {
      const firstLines = openObjects.at(-1);
      if (!firstLines.has(key)) firstLines.set(key, line + 1);
      else
        problems.push(`line ${line + 1}: duplicate key "${key}", first used on line ${firstLines.get(key)}`);
    },
  });
  if (problems.length) throw new OperatorError(problemList(problems));
}

export function readSchoolFile(path) {
  const text = readText(path, 'UTF-8');
  const content = parseJson(text, path);
  refuseRepeatedKeys(text);
  return checkSchoolFile(content);
}
