import { wordingFor } from '@school-pickup/core/wording/index';
import Table from 'cli-table3';
import { stringify } from 'csv-stringify/sync';
import { counted, oneLine, printableJson } from '../utils/plainText.js';

const CSV_COLUMNS = [
  ...['date', 'school', 'kind', 'option', 'childId', 'name', 'changed', 'earlyTime', 'carNumber'],
  ...['arriveTime', 'leaveTime', 'returnTime', 'reason', 'note'],
];

const PLAN_COLUMNS = { earlyTime: 'Early', carNumber: 'Car', changed: 'Changed' };
const LATE_COLUMNS = { arriveTime: 'Arrives', reason: 'Reason' };
const LEAVE_COLUMNS = { leaveTime: 'Leaves', returnTime: 'Returns' };

const cell = (value) => (typeof value === 'string' ? oneLine(value) : value ? 'yes' : '');

function section(title, rows, ownColumns) {
  if (!rows.length) return [];
  const columns = { name: 'Child', childId: 'Id', ...ownColumns, note: 'Note' };
  const table = new Table({ head: Object.values(columns), style: { head: [], border: [], compact: true } });
  for (const row of rows) table.push(Object.keys(columns).map((field) => cell(row[field])));
  return [`${oneLine(title)} (${rows.length})\n${table}`];
}

function heading(date, { school, open, label, dismissalTime, groups }) {
  const changed = groups.flatMap(({ children }) => children).filter((child) => child.changed).length;
  const facts = open
    ? [dismissalTime && `dismissal at ${dismissalTime}`, counted(changed, 'change')]
    : ['no school'];
  return oneLine([school, wordingFor('en').date(date, 'full'), label, ...facts].filter(Boolean).join(' · '));
}

const table = ({ date, schools }) =>
  `${schools
    .flatMap((school) => [
      heading(date, school),
      ...school.groups.flatMap(({ option, children }) => section(option, children, PLAN_COLUMNS)),
      ...section('Late arrivals', school.lateArrivals, LATE_COLUMNS),
      ...section('Leave and return', school.leaveAndReturns, LEAVE_COLUMNS),
    ])
    .join('\n\n')}\n`;

// `escape_formulas` guards the start of a cell, but in many locales a spreadsheet also splits at semicolons.
const csvText = (text) =>
  oneLine(text)
    .trim()
    .replace(/;(?=[\s"]*[=+@-])/g, ";'");

function csv({ date, schools }) {
  const rows = schools.flatMap(({ school, groups, lateArrivals, leaveAndReturns }) =>
    [
      ...groups.flatMap(({ option, children }) =>
        children.map((child) => ({ ...child, option, kind: 'dismissal' })),
      ),
      ...lateArrivals,
      ...leaveAndReturns,
    ].map((row) => ({ ...row, date, school })),
  );
  return stringify(rows, {
    header: true,
    columns: CSV_COLUMNS,
    escape_formulas: true,
    cast: { string: csvText, boolean: (flag) => (flag ? 'yes' : 'no') },
  });
}

export const LIST_FORMATS = { table, csv, json: (list) => `${printableJson(list)}\n` };
