import { sectionsOf, warningsOf } from '@school-pickup/core/office/sections';
import { PLAN_FIELDS, fieldsOf } from '@school-pickup/core/rules/fields';
import { wordingFor } from '@school-pickup/core/wording/index';
import Table from 'cli-table3';
import { listCsv } from '../services/listCsv.service.js';
import { counted, oneLine, printableJson } from '../utils/plainText.js';

const wording = wordingFor('en');

// Up to 30 characters, ending at a space where there is one. The table's own wrapping cuts long words short.
const CELL_LINE = /\S.{0,29}(?=\s|$)|\S.{29}/gu;

const cell = (value) =>
  [value]
    .flat()
    .flatMap((text) => oneLine(text || '').match(CELL_LINE) ?? [])
    .join('\n');

/** Columns are `{heading: valueOf(row)}`. */
const fieldColumns = (fields) =>
  Object.fromEntries(fields.map((field) => [wording.t(`field.${field}.label`), (row) => row[field]]));

const requestColumns = (kind) => fieldColumns(Object.keys(fieldsOf(kind)));

const planColumns = ({ dismissalTime }) => ({
  Leaves: ({ leavesAt, earlyTime }) => !earlyTime && leavesAt !== dismissalTime && leavesAt,
  ...fieldColumns(PLAN_FIELDS),
  Changed: ({ changed, text }) => changed && [text.was ? `${text.was} → ${text.plan}` : 'yes', text.author],
});

/** A titled table, without the columns that are empty in every row. */
function section(title, rows, ownColumns) {
  if (!rows.length) return [];
  const columns = Object.entries({
    Child: ({ name }) => name,
    Id: ({ childId }) => childId,
    Homeroom: ({ homeroom }) => homeroom,
    ...ownColumns,
  }).filter(([, valueOf]) => rows.some(valueOf));
  const head = columns.map(([heading]) => heading);
  const table = new Table({ head, style: { head: [], border: [], compact: true } });
  for (const row of rows) table.push(columns.map(([, valueOf]) => cell(valueOf(row))));
  return [`${oneLine(title)} (${rows.length})\n${table}`];
}

function heading(date, { school, open, label, dismissalTime }, changes) {
  const facts = open
    ? [dismissalTime && `dismissal at ${dismissalTime}`, counted(changes.length, 'change')]
    : ['no school'];
  return oneLine([school, wording.date(date, 'full'), label, ...facts].filter(Boolean).join(' · '));
}

function schoolTables(date, list) {
  const { attention, pending, changes } = sectionsOf(list);
  return [
    heading(date, list, changes),
    ...section('Needs attention', attention, { Why: warningsOf }),
    ...list.groups.flatMap(({ option, children }) => section(option, children, planColumns(list))),
    ...section('Late arrivals', list.lateArrivals, requestColumns('late')),
    ...section('Leave and return', list.leaveAndReturns, requestColumns('leaveReturn')),
    ...section(wording.t('screening.pending'), pending),
  ];
}

export const LIST_FORMATS = {
  table: ({ date, schools }) => `${schools.flatMap((list) => schoolTables(date, list)).join('\n\n')}\n`,
  csv: listCsv,
  json: (list) => `${printableJson(list)}\n`,
};
