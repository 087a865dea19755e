import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { FIELD_NAMES } from '@school-pickup/core/rules/fields';
import { LIST_FORMATS } from '../src/commands/listFormats.js';
import { withDatabase } from '../src/db/database.js';
import { dismissalList } from '../src/services/dismissalList.service.js';
import { exampleSchool, startBackend } from './support/backend.js';
import { now } from './support/imports.js';
import { PARENT, TODAY, dismissal, late, leaveReturn, submit } from './support/items.js';
import { backendFor } from './support/platforms.js';

const HOSTILE_NOTE = ' \u001b[2J\u009b31m\u202e\nsecond line';
const TERMINAL_CODES = /(?!\n)[\p{Cc}\u202e]/u;
let backend;

before(async () => {
  const file = exampleSchool();
  file.children[1].lastName = 'Reyes';
  file.schools[0].options[1].label = '@Car\u001b]0;title\u0007 line';
  backend = await startBackend({ file });
  await submit(
    await backend.signIn(PARENT),
    dismissal({ earlyTime: '14:30', carNumber: 'AB12', note: `=1+1${HOSTILE_NOTE}` }),
    late({ childId: 'c2', reason: '-2, "bus"', note: 'Late;=2+2' }),
    leaveReturn({ childId: 'c2' }),
    dismissal({ childId: 'c3', optionId: 'o3' }),
  );
  file.schools[1].options.pop();
  await backend.importFile(file);
});
after(() => backend.close());

test('JSON groups by option, marks changes and keeps text exactly', async () => {
  const output = await backend.cli('list', TODAY, '--json');
  assert.doesNotMatch(output, TERMINAL_CODES);
  const [maple, lakeside] = JSON.parse(output).schools;
  assert.deepEqual(
    maple.groups.map(({ optionId, children }) => [
      optionId,
      ...children.map(({ name, changed }) => `${name} ${changed}`),
    ]),
    [
      ['o1', 'Theo Reyes false'],
      ['o2', 'Ana true', 'Kofi false'],
    ],
  );
  assert.equal(maple.groups[1].children[0].note, `=1+1${HOSTILE_NOTE}`);
  assert.deepEqual(
    [maple.lateArrivals[0].arriveTime, maple.leaveAndReturns[0].returnTime],
    ['10:00', '12:30'],
  );
  assert.equal(lakeside.groups[0].option, 'After-school care (no longer offered)');
});

test('the table shows everything and carries no terminal code', async () => {
  const table = await backend.cli('list', TODAY);
  assert.doesNotMatch(table, TERMINAL_CODES);
  assert.match(table, /Ana +│ c1 │ 14:30 +│ AB12 +│.*second line.*│ Bus 12 → @Car/);
  assert.match(table, /Changed by a parent, Mar 9,/);
  assert.match(
    table,
    /Late arrivals \(1\)[^]*Theo Reyes │ c2 │ 10:00[^]*Leave and return \(1\)[^]*11:00 +│ 12:30/,
  );
});

test('no CSV cell can run as a formula', async () => {
  const csv = await backend.cli('list', TODAY, '--csv', '--school', 'maple');
  assert.doesNotMatch(csv, TERMINAL_CODES);
  // A spreadsheet set to a European locale splits at semicolons.
  assert.doesNotMatch(csv, /(^|[,;])"?\s*[=+@-]/m);
  assert.match(csv, /c1,Ana,yes,14:30,AB12,,,,,"?'=1\+1/);
  assert.match(csv, /late,,c2,Theo Reyes,,,,10:00,,,"'-2, ""bus"""/);
  assert.equal(csv.trimEnd().split('\n').length, 6);
});

test('CSV and JSON keep the columns and fields of 0.1.0, ahead of the new ones', async () => {
  const [header] = (await backend.cli('list', TODAY, '--csv')).split('\n');
  assert.match(
    header,
    /^date,school,kind,option,childId,name,changed,earlyTime,carNumber,arriveTime,leaveTime,returnTime,reason,note,/,
  );
  for (const field of FIELD_NAMES) assert.ok(header.split(',').includes(field), field);
  const [maple] = JSON.parse(await backend.cli('list', TODAY, '--json')).schools;
  const kofi = maple.groups[1].children[1];
  const old = { childId: 'c4', name: 'Kofi', optionId: 'o2', earlyTime: null, carNumber: '007', note: null };
  assert.deepEqual(kofi, { ...kofi, ...old, changed: false });
  assert.deepEqual(maple, { ...maple, schoolId: 'maple', open: true, label: null, dismissalTime: '15:00' });
});

test('--changes leaves out the children whose day is as usual', async () => {
  for (const format of [[], ['--csv'], ['--json']]) {
    const output = await backend.cli('list', TODAY, '--changes', ...format);
    assert.match(output, /Ana/);
    assert.match(output, /Theo Reyes/);
    assert.doesNotMatch(output, /Kofi/);
  }
});

test('the table puts alerts first, gives each child their own time, and wraps a long note whole', async (t) => {
  const file = exampleSchool();
  const [maple] = file.schools;
  maple.gradeHours = [{ grades: ['K'], dismissalTime: '12:30' }];
  maple.options[2].time = '16:15';
  file.children[3].grade = 'K';
  file.children.push({ id: 'c5', schoolId: 'lakeside', firstName: 'Ravi' });
  const own = await backendFor(t, { file });
  const parent = await own.signIn(PARENT);
  const note = `${'Ж'.repeat(200)} ${'Ж '.repeat(149)}`;
  await submit(parent, dismissal({ optionId: 'o3', note }));
  await parent('submitScreening', { childId: 'c3', answers: { q1: true, q2: true } });
  const table = LIST_FORMATS.table(
    await withDatabase(own.dataDir, {}, (db) => dismissalList(db, TODAY, { now: now() })),
  );
  assert.match(table, /Ana +│ c1 │ 16:15 .*│ Bus 12 → Bus 21/);
  assert.match(table, /Kofi +│ c4 │ 12:30/);
  assert.match(table, /Needs attention \(2\)[^]*Zoë .*not cleared[^]*Ravi .*no way home[^]*Bus 7 \(1\)/);
  assert.match(table, /not answered yet \(1\)[^]*Ravi/);
  assert.equal(table.match(/Ж/g).length, 349);
  assert.ok(table.split('\n').every((line) => line.length <= 100));
});

test('a closed day says so', async () => {
  const table = await backend.cli('list', '2027-03-26');
  assert.match(table, /Maple .*Spring holiday · no school/);
  assert.doesNotMatch(table, /Ana/);
});

test('a bad date or school is refused', async () => {
  await assert.rejects(backend.cli('list', '03/09/2027'), { code: 1, stderr: /YYYY-MM-DD/ });
  await assert.rejects(backend.cli('list', TODAY, '--school', 'oak'), {
    code: 1,
    stderr: /no school with the id/,
  });
});
