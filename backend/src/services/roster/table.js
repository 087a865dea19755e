import { trimUnseen } from '@school-pickup/core/rules/text';
import { CsvError, parse } from 'csv-parse/sync';
import { findColumns, headerProblems } from './columns.js';
import { RosterError } from './RosterError.js';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 30;
const MOST_ROWS = 100_000;
const MOST_COLUMNS = 500;
const LONGEST_CELL = 254;
const CSV = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

const refusal = (message, row) => new RosterError([{ row, message }]);

/** A cell without stray spaces, or the ".0" that some exports add to whole numbers. */
const tidy = (cell = '') =>
  trimUnseen(cell.normalize())
    .replace(/[^\S\r\n]+/g, ' ')
    .replace(/^(\d+)\.0$/, '$1');

/** The row and the separator that give the most known headers. */
function findHeader(text) {
  const candidates = SEPARATORS.flatMap((delimiter) =>
    parse(text.slice(0, 65_536), {
      ...CSV,
      delimiter,
      to: HEADER_WITHIN_ROWS,
      skip_records_with_error: true,
    }).map((cells, index) => ({ delimiter, index, columns: findColumns(cells.slice(0, MOST_COLUMNS)) })),
  );
  const known = ({ columns }) => Object.keys(columns).length;
  const [best] = candidates.sort((a, b) => known(b) - known(a));
  if (best && known(best) >= 2) return best;
  throw refusal(
    'no row of headers was found; the file must be CSV with "Student ID" and "First name" columns',
  );
}

function parseRecords(text, delimiter) {
  try {
    return parse(text, { ...CSV, delimiter, to: MOST_ROWS + 1 });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // The library's message quotes the cell, which may be a password.
    throw refusal('a quotation mark is not closed', error.records + 1);
  }
}

function rowProblem({ cells, values }, headers, narrowest) {
  const overflows = cells.length > Math.max(headers.length, narrowest);
  if (overflows || cells.slice(headers.length).some(tidy)) {
    return `has ${cells.length} cells under ${headers.length} headers; put quotes around a cell that holds the separator`;
  }
  const texts = Object.values(values);
  if (texts.some((text) => /[\r\n]/.test(text))) return 'a cell runs over several lines; check its quotes';
  if (texts.some((text) => /\p{Cc}/u.test(text) || !text.isWellFormed()))
    return 'has an unprintable character';
  if (texts.some((text) => text.length > LONGEST_CELL)) return `a cell is over ${LONGEST_CELL} characters`;
  return null;
}

/**
 * Reads CSV text into `rows` of `{row, ...known columns}`, where `row` is the number that a spreadsheet
 * shows. The other columns go no further than here; only their headers do, as `ignoredColumns`.
 */
export function readTable(text) {
  if (text.includes('\ufffd') || text.includes('\0')) {
    throw refusal('the file is not UTF-8 text; save it as "CSV UTF-8"');
  }
  const { delimiter, index, columns } = findHeader(text);
  const records = parseRecords(text, delimiter);
  if (records.length > MOST_ROWS)
    throw refusal(`the file has over ${MOST_ROWS.toLocaleString('en-US')} rows`);
  if (records[index].length > MOST_COLUMNS) throw refusal(`the file has over ${MOST_COLUMNS} columns`);
  const headers = records[index].map(tidy);
  const unclear = [...headerProblems(headers, columns)];
  if (unclear.length) throw new RosterError(unclear.map((message) => ({ row: index + 1, message })));

  const places = Object.entries(columns);
  const lines = records
    .map((cells, place) => ({ row: place + 1, cells }))
    .slice(index + 1)
    .map((line) => ({
      ...line,
      values: Object.fromEntries(places.map(([column, place]) => [column, tidy(line.cells[place])])),
    }))
    // A report that was made for printing repeats its headers on each page.
    .filter(({ values }) => Object.values(values).some(Boolean) && values.id !== headers[columns.id]);
  if (!lines.length) throw refusal('there are no pupils below the headers', index + 1);

  const narrowest = lines.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const problems = lines
    .map((line) => ({ row: line.row, message: rowProblem(line, headers, narrowest) }))
    .filter(({ message }) => message);
  if (problems.length) throw new RosterError(problems);
  return {
    columns,
    rows: lines.map(({ row, values }) => ({ row, ...values })),
    ignoredColumns: headers.filter((header, place) => header && !Object.values(columns).includes(place)),
  };
}
