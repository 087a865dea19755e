import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { withDatabase } from '../../src/db/database.js';
import { importRoster } from '../../src/services/rosterImport.service.js';
import { exampleSchool } from '../support/backend.js';
import {
  childrenOf,
  databaseWith,
  edited,
  now,
  riskCodes,
  rosterCsv,
  runImportCommand,
} from '../support/imports.js';
import { NEIGHBOUR, PARENT, planOf } from '../support/items.js';
import { backendFor } from '../support/platforms.js';

const MAPLE = { schools: [exampleSchool().schools[0]] };
const ROWS = [
  [
    'Student ID',
    'Last Name',
    'First Name',
    'GRADE',
    'Teacher',
    'Usual dismissal',
    'Parent name',
    'Relationship',
    'E-mail',
  ],
  ...[
    '00417|Peña|Inés|K|Room 2|bus 12|Marta Peña|Mother|Marta.Pena@example.org ',
    '00417|Peña|Inés|K|Room 2|bus 12|Luis Peña|Father|luis.pena@example.org',
    '00417|Peña|Inés|K|Room 2|bus 12|Dana Roe|Neighbour|dana.roe@example.org',
    '00418|Peña|Tomás|3|Room 9|Car line|Marta Peña|Mother|marta.pena@example.org',
    "00502|O'Neil; Jr|Sam|5|Room 14||Pat O'Neil|Legal guardian|",
  ].map((line) => line.split('|')),
];

const csv = (rows, separator = ',', end = '\n') =>
  rows
    .map((cells) => cells.map((cell) => (cell.includes(separator) ? `"${cell}"` : cell)).join(separator))
    .join(end);
const CLEAN = csv(ROWS);
const AS_EXCEL_SAVES_IT = `\ufeffMaple Street Elementary - contacts 2026/27;;;;;;;;\r\n;;;;;;;;\r\n${csv(ROWS, ';', '\r\n')}\r\n;;;;;;;;\r\n`;

const emptySchool = await databaseWith(MAPLE);
const preview = (text, db = emptySchool, options) =>
  importRoster(db, text, { now, dryRun: true, ...options });
const load = ({ dataDir }, text, options) =>
  withDatabase(dataDir, {}, (db) => importRoster(db, text, { now, ...options }));

test("import-roster loads an office's spreadsheet, and says who and what is missing", async (t) => {
  const backend = await backendFor(t, { file: MAPLE });
  const output = await runImportCommand(backend, 'import-roster', AS_EXCEL_SAVES_IT);
  assert.match(output, /No plan \(1\):\n {2}Sam O'Neil; Jr \(00502\)\nNo guardian's email \(1\):\n {2}Sam/);
  assert.match(output, /Left out 1 contact.*neighbour \(1\).\nImported 1 school, 3 children and 2 accounts/);

  const [, password] = /New password: (\S+)/.exec(
    await backend.cli('reset-password', 'marta.pena@example.org'),
  );
  const marta = await backend.signIn('marta.pena@example.org', password);
  assert.deepEqual((await marta('family')).children, [
    { id: '00417', schoolId: 'maple', firstName: 'Inés', lastName: 'Peña', grade: 'K', homeroom: 'Room 2' },
    { id: '00418', schoolId: 'maple', firstName: 'Tomás', lastName: 'Peña', grade: '3', homeroom: 'Room 9' },
  ]);
  assert.equal((await planOf(marta, '00417')).optionLabel, 'Bus 12');
  const { changes } = await load(backend, CLEAN.replaceAll('\n00', '\n'));
  assert.deepEqual([changes.joined, changes.withdrawn, changes.renumbered], [[], [], []]);
});

test('a spreadsheet reads the same however it was saved', () => {
  const eachCell = (change) => ROWS.map((cells) => cells.map(change));
  const forms = {
    AS_EXCEL_SAVES_IT,
    tabs: csv(ROWS, '\t'),
    pipes: csv(ROWS, '|'),
    oldMac: csv(ROWS, ',', '\r'),
    mixedEnds: CLEAN.replace('\n', '\r\n'),
    separatorHint: `sep=;\n${csv(ROWS, ';')}`,
    quotedTitle: `"Maple" contacts, by grade\n\n${CLEAN}`,
    allQuoted: csv(eachCell((cell) => `"${cell}"`)),
    padded: csv(eachCell((cell) => ` ${cell}\u00a0`)),
    quotedAfterSpace: csv(eachCell((cell) => ` "${cell}"`)),
    wholeNumbersWithPoint: CLEAN.replace(/^\d+/gm, '$&.0'),
    decomposed: CLEAN.normalize('NFD'),
    reordered: csv(ROWS.map((cells) => cells.toReversed())),
    otherHeaders: csv([ROWS[0].map((header) => header.toLowerCase().replace(' ', '_')), ...ROWS.slice(1)]),
    trailingSeparator: csv([ROWS[0], ...ROWS.slice(1).map((cells) => [...cells, ''])]),
    headersOnEachPage: csv([...ROWS.slice(0, 3), [], ROWS[0], ...ROWS.slice(3)]),
    pupilOnFirstRowOnly: CLEAN.replace('Peña,Inés,K,Room 2,bus 12,Luis', ',,,,,Luis'),
  };
  for (const [name, text] of Object.entries(forms)) assert.deepEqual(preview(text), preview(CLEAN), name);
  const remarked = `${csv(ROWS.map((cells) => [...cells, 'Remark']))}\n,,,,,,,,,Remark`;
  assert.deepEqual(preview(remarked), { ...preview(CLEAN), ignoredColumns: ['Remark'] });
});

test('what is unclear is refused with its row and cause', () => {
  const cases = [
    [/row 2: "bus 13" is not an option at Maple Street Elementary, which has "Bus 12"/, /bus 12/g, 'bus 13'],
    [/row 5: pupil 00417 has the first name "Tomás" here, but "Inés" in row 2/, '00418', '00417'],
    [/row 3: the id "00417" may be "417" of row 2/, '00417', '417'],
    [/row 5: has no pupil id/, '00418', ''],
    [/row 5: a spreadsheet has rounded the id/, '00418', '1.23457E+11'],
    [/row 5: has no first name/, 'Tomás', ''],
    [/row 3: "luis at example.org" is not one email address/, 'luis.pena@', 'luis at '],
    [/row 3: "mailto:luis.pena@example.org" is not one email/, 'luis.pena@', 'mailto:luis.pena@'],
    [/row 6: has 10 cells under 9 headers/, '; Jr', ', Jr'],
    [/row 5: a quotation mark is not closed/, 'Tomás', '"Tomás'],
    [/row 5: has an unprintable character/, 'Tomás', 'Tom\u001b[2J'],
    [/row 1: no column holds the pupil's id/, 'Student ID', 'Code'],
    [/row 1: two columns are headed "GRADE"/, 'Teacher', 'Grade'],
    [/row 1: "Parent 2 email" puts contacts side by side/, 'Teacher', 'Parent 2 email'],
    [/row 1: "E-mail" could be anyone's/, 'Parent name,Relationship', 'Contact name,Phone'],
    [/not UTF-8/, 'ñ', '\ufffd'],
    [/no pupils below the headers/, /\n[^]*/, ''],
    [/no row of headers/, /.*\n/, ''],
    [/no row of headers/, /[^]*/, ''],
  ];
  for (const [message, from, to] of cases) assert.throws(() => preview(CLEAN.replace(from, to)), message);
});

test("Clever's students.csv gives access to guardians only, and its other columns are never stored", async (t) => {
  const file = edited((file) => (file.schools[0].gradeHours = [{ grades: ['K'], dismissalTime: '14:00' }]));
  const backend = await backendFor(t, { file });
  const contacts = [
    `Mother,Primary,Pat,${PARENT}`,
    'Grandparent,Parent/Guardian,Gran,gran@example.org',
    'Grandmother,Family,Nana,left-out-1@example.org',
    'Father,Emergency,Sam,left-out-2@example.org',
    'Stepfather,Secondary,Lee,left-out-3@example.org',
    ',,Kim,left-out-4@example.org',
  ];
  const text = [
    'School_id,Student_id,Student_number,Last_name,First_name,Grade,DOB,Student_email,Contact_relationship,Contact_type,Contact_name,Contact_email,Password',
    ...contacts.map(
      (contact) =>
        `104,9001,77,Haddad,Noor,Kindergarten,left-out-dob,left-out@example.org,${contact},left-out-password`,
    ),
  ].join('\n');
  await assert.rejects(load(backend, text), /row 2: the school "104" is not "maple" or "lakeside"/);
  const output = await runImportCommand(backend, 'import-roster', text, '--school', 'maple', '--add');

  assert.match(output, /Noor Haddad \(9001\), gran@example.org, parent@example.org\n[^]*Left out 4 contacts/);
  const { children } = await (await backend.signIn(PARENT))('family');
  assert.deepEqual([children.map(({ id }) => id), children[3].grade], [['c1', 'c2', 'c3', '9001'], 'K']);
  for (const name of readdirSync(backend.dataDir).filter((name) => name.includes('.db'))) {
    assert.ok(!readFileSync(join(backend.dataDir, name)).includes('left-out'), name);
  }
});

test('a spreadsheet keeps what it has no column for', async (t) => {
  const backend = await backendFor(t, { file: edited((file) => (file.children[3].homeroom = 'Room 9')) });
  const neighbour = await backend.signIn(NEIGHBOUR);
  const roster = (usual) => `School,ID,Student,Dismissal\nMaple Street Elementary,c4,"Mensah, Kofi",${usual}`;
  await assert.rejects(load(backend, 'ID,Student\nc4,Kofi'), /add --school ID/);
  const { changes } = await load(backend, roster('Carpool'), { add: true });
  assert.deepEqual(
    changes.misfits.map(({ name, code }) => [name, code]),
    [['Kofi Mensah', 'value_required']],
  );

  await load(backend, roster('CAR LINE'), { add: true });
  assert.equal((await planOf(neighbour, 'c4')).carNumber, '007');
  assert.equal((await neighbour('family')).children[0].homeroom, 'Room 9');
  assert.deepEqual(await childrenOf(await backend.signIn(PARENT)), ['c1', 'c2', 'c3']);
});

test("one homeroom's export cannot withdraw a school of 450", async (t) => {
  const backend = await backendFor(t, { file: MAPLE });
  const { counts } = await load(backend, rosterCsv({ children: 450, guardians: 700 }));
  assert.deepEqual(counts, { schools: 1, children: 450, accounts: 700, withoutPassword: 700 });
  const part = rosterCsv({ children: 25, guardians: 25 });
  const report = await load(backend, part);
  assert.deepEqual([report.applied, riskCodes(report)], [false, ['many_withdrawn']]);
  assert.deepEqual(Object.values((await load(backend, part, { add: true })).changes).flat(), []);
});
