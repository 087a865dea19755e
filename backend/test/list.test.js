import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { exampleSchool, startBackend } from './support/backend.js';
import { PARENT, TODAY, dismissal, late, leaveReturn, submit } from './support/items.js';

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
  assert.match(table, /Ana +│ c1 │ 14:30 │ AB12 │ yes .*second line/);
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
