import { unique } from '@school-pickup/core/lists';
import { entriesOf } from '@school-pickup/core/office/sections';
import { FIELD_NAMES } from '@school-pickup/core/rules/fields';
import { stringify } from 'csv-stringify/sync';
import { oneLine } from '../utils/plainText.js';

// Scripts read these by position, so any other column goes after them.
const FIRST_COLUMNS = [
  ...['date', 'school', 'kind', 'option', 'childId', 'name', 'changed', 'earlyTime', 'carNumber'],
  ...['arriveTime', 'leaveTime', 'returnTime', 'reason', 'note'],
];
const DAY_COLUMNS = ['grade', 'homeroom', 'leavesAt', 'was', 'changedBy', 'changedAt', 'alerts', 'screening'];
const COLUMNS = unique([...FIRST_COLUMNS, ...DAY_COLUMNS, ...FIELD_NAMES]);

// `escape_formulas` guards the start of a cell, but in many locales a spreadsheet also splits at semicolons.
const csvText = (text) =>
  oneLine(text)
    .trim()
    .replace(/;(?=[\s"]*[=+@-])/g, ";'");

// A spreadsheet reads these as numbers, and would show car 007 as 7 and car 1E5 as 100000.
const CHANGED_AS_A_NUMBER = /^(0\d+|\d+e\d+|\d{12,})$/i;
const spreadsheetText = (text) => csvText(text).replace(CHANGED_AS_A_NUMBER, "'$&");

const planRow = (entry) => ({
  ...entry,
  kind: 'dismissal',
  option: entry.text.plan,
  was: entry.text.was,
  alerts: entry.text.alerts.join(' '),
});

function rowsOf(list) {
  const entries = new Map(entriesOf(list).map((entry) => [entry.childId, entry]));
  function requestRow(request) {
    const { grade, homeroom } = entries.get(request.childId);
    return { ...request, grade, homeroom };
  }
  return [
    ...list.groups.flatMap(({ children }) => children.map(planRow)),
    ...[...list.lateArrivals, ...list.leaveAndReturns].map(requestRow),
  ].map((row) => ({ ...row, school: list.school, changedBy: row.changedBy?.name ?? row.changedBy?.who }));
}

const writeCsv = ({ date, schools }, writeText) =>
  stringify(
    schools.flatMap(rowsOf).map((row) => ({ ...row, date })),
    {
      header: true,
      columns: COLUMNS,
      escape_formulas: true,
      cast: { string: writeText, boolean: (flag) => (flag ? 'yes' : 'no') },
    },
  );

/** A `dismissalList` as CSV for a script, with a row for each plan and each request. */
export const listCsv = (list) => writeCsv(list, csvText);

/** The same rows, for opening in a spreadsheet. */
export const listSpreadsheet = (list) => writeCsv(list, spreadsheetText);
