import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withDatabase } from '../../src/db/database.js';
import { importRoster } from '../../src/services/rosterImport.service.js';
import { childrenOf, edited, everyDay, withdraw } from '../support/imports.js';
import { COPARENT, NEIGHBOUR, PARENT, planOf } from '../support/items.js';
import { backendFor } from '../support/platforms.js';

const MAY = '2027-05-11T14:00:00Z';
const JULY = '2027-07-01T14:00:00Z';
const FIRST_MONDAY = '2027-08-30';

const nextYear = (edit = () => {}) =>
  edited((file) => {
    for (const school of file.schools)
      Object.assign(school, { firstDay: FIRST_MONDAY, lastDay: '2028-06-15', specialDays: [] });
    file.children[0].routine = everyDay('o3');
    edit(file);
  });

async function thisYearOf(call) {
  const { family, plans, routines } = await call('snapshot', { from: '2027-05-11', to: '2027-06-30' });
  return [family.children, family.schools, family.options, plans, routines];
}

test("next year's file changes nothing in May, and takes over by itself after the last day", async (t) => {
  const backend = await backendFor(t, { now: MAY });
  const [parent, neighbour] = [await backend.signIn(PARENT), await backend.signIn(NEIGHBOUR)];
  await parent('saveRoutines', { routines: [{ childId: 'c1', weekday: 1, optionId: 'o2' }] });
  for (const childId of ['c1', 'c2']) await parent('confirmRoutines', { childId });
  const before = await thisYearOf(parent);

  const report = await backend.importFile(
    nextYear((file) => withdraw(file, 'c4')),
    { yes: false },
  );
  assert.deepEqual([report.applied, report.changes, report.nextYear.startsOn], [true, null, '2027-06-18']);
  assert.deepEqual(
    report.nextYear.changes.withdrawn.map(({ name }) => name),
    ['Kofi'],
  );
  assert.deepEqual(await thisYearOf(parent), before);
  backend.setNow('2027-06-18T03:58:00Z');
  assert.deepEqual(await childrenOf(neighbour), ['c4']);

  backend.setNow('2027-06-18T04:00:00Z');
  assert.deepEqual(await childrenOf(neighbour), []);
  const plan = await planOf(parent, 'c1', FIRST_MONDAY);
  assert.deepEqual([plan.optionLabel, plan.was], ['Bus 21', undefined]);
  assert.deepEqual(
    (await parent('routines')).routines.filter(({ confirmed }) => confirmed),
    [],
  );
});

test("list shows next year's dates from the file that is waiting", async (t) => {
  // The command reads the real clock, so both years are far ahead.
  const year = (first, optionId) =>
    edited((file) => {
      for (const school of file.schools)
        Object.assign(school, { firstDay: `${first}-08-30`, lastDay: `${first + 1}-06-15`, specialDays: [] });
      file.children[0].routine = everyDay(optionId);
    });
  const backend = await backendFor(t, { file: year(2096, 'o1') });
  await backend.importFile(year(2097, 'o3'));
  assert.match(await backend.cli('list', '2097-09-03', '--csv'), /^(?=.*Ana).*Bus 21/m);
  assert.match(await backend.cli('list', '2097-05-07', '--csv'), /^(?=.*Ana).*Bus 12/m);
});

test('what the school changes while next year waits still stands when it starts', async (t) => {
  const backend = await backendFor(t, { now: MAY });
  await backend.importFile(nextYear());
  await backend.importFile(
    edited((file) => {
      file.schools[0].lastDay = '2027-06-22';
      file.accounts[1].childIds = ['c2'];
      withdraw(file, 'c4');
      file.children.push({ id: 'c5', schoolId: 'maple', firstName: 'Noor' });
      file.accounts[2].childIds.push('c5', 'c2');
    }),
  );
  backend.setNow('2027-06-21T14:00:00Z');
  assert.equal((await planOf(await backend.signIn(PARENT), 'c1', '2027-06-22')).optionLabel, 'Bus 12');

  backend.setNow(JULY);
  assert.equal((await planOf(await backend.signIn(PARENT), 'c1', FIRST_MONDAY)).optionLabel, 'Bus 21');
  assert.deepEqual(await childrenOf(await backend.signIn(COPARENT)), ['c2']);
  assert.deepEqual(await childrenOf(await backend.signIn(NEIGHBOUR)), ['c5', 'c2']);
});

test('a child who changes school in the summer finishes the year at the old one', async (t) => {
  const backend = await backendFor(t, { now: MAY });
  const parent = await backend.signIn(PARENT);
  await backend.importFile(
    edited((file) => {
      Object.assign(file.schools[1], { firstDay: FIRST_MONDAY, lastDay: '2028-06-02' });
      Object.assign(file.children[0], { schoolId: 'lakeside', routine: everyDay('o2') });
    }),
  );
  backend.setNow('2027-06-17T14:00:00Z');
  assert.equal((await planOf(parent, 'c1', '2027-06-17')).optionLabel, 'Bus 12');
  backend.setNow(JULY);
  assert.equal((await planOf(await backend.signIn(COPARENT), 'c1', FIRST_MONDAY)).optionLabel, 'Bus 7');
});

test("next year's spreadsheet waits with next year's file", async (t) => {
  const backend = await backendFor(t, { now: MAY });
  const parent = await backend.signIn(PARENT);
  const text = `Student ID,First name,Grade,Usual dismissal,Parent email\nc2,Theo,1,Car line,${PARENT}`;
  const options = { now: () => Date.parse(MAY), schoolId: 'maple', nextYear: true };
  const load = () => withDatabase(backend.dataDir, {}, (db) => importRoster(db, text, options));
  await assert.rejects(load(), /next year's school file is not loaded/);
  await backend.importFile({ schools: nextYear().schools });
  await load();
  await backend.importFile({ schools: nextYear().schools });
  assert.deepEqual(await childrenOf(parent), ['c1', 'c2', 'c3']);

  backend.setNow(JULY);
  assert.deepEqual(await childrenOf(parent), ['c2', 'c3']);
  assert.equal((await planOf(parent, 'c2', FIRST_MONDAY)).optionLabel, 'Car line');
});

test('a waiting file takes nothing from children who were enrolled after it', async (t) => {
  const backend = await backendFor(t, { now: MAY });
  const load = (row, options) =>
    withDatabase(backend.dataDir, {}, (db) =>
      importRoster(db, `ID,First name,Parent email\n${row}`, {
        now: () => Date.parse(MAY),
        add: true,
        ...options,
      }),
    );
  const accounts = [{ email: 'staff@example.org', role: 'staff', officeSchoolIds: ['maple'] }];
  await backend.importFile({ schools: nextYear().schools, accounts });
  await load(`c9,Noor,${COPARENT}`, { schoolId: 'lakeside', nextYear: true });
  await load(`c9,Ivo,${NEIGHBOUR}`, { schoolId: 'maple' });

  backend.setNow(JULY);
  assert.deepEqual(await childrenOf(await backend.signIn(NEIGHBOUR)), ['c4', 'c9']);
  assert.deepEqual(await childrenOf(await backend.signIn(COPARENT)), ['c1', 'c2']);
});

test("correcting this year's dates keeps routines confirmed, and a new year in the same calendar year does not", async (t) => {
  const backend = await backendFor(t, { now: MAY });
  const parent = await backend.signIn(PARENT);
  const confirmed = await parent('confirmRoutines', { childId: 'c2' });
  await backend.importFile(edited((file) => (file.schools[0].firstDay = '2027-01-11')));
  assert.deepEqual(await parent('routines'), confirmed);

  const late = await backendFor(t, {
    now: MAY,
    file: edited((file) => (file.schools[0].firstDay = '2027-01-11')),
  });
  const newcomer = await late.signIn(PARENT);
  await newcomer('confirmRoutines', { childId: 'c2' });
  late.setNow(JULY);
  await late.importFile({ schools: nextYear().schools });
  assert.deepEqual(
    (await newcomer('routines')).routines.filter((routine) => routine.confirmed),
    [],
  );
});
