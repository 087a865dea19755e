import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { importSchoolFile } from '../../src/services/import.service.js';
import { checkSchoolFile } from '../../src/services/schoolFile.service.js';
import { EXAMPLE_PATH, exampleSchool, runCli } from '../support/backend.js';
import { DISTRICT_PASSWORD, districtFile } from '../support/district.js';
import {
  childrenOf,
  databaseWith,
  edited,
  everyDay,
  now,
  riskCodes,
  runImportCommand,
  withdraw,
} from '../support/imports.js';
import { PARENT, TODAY, TOMORROW, dismissal, leaveReturn, planOf, submit } from '../support/items.js';
import { backendFor, folderFor } from '../support/platforms.js';

const preview = (db, file) =>
  importSchoolFile(db, checkSchoolFile(file), { now, bcryptCost: 4, dryRun: true });

test('a file that holds only one new pupil changes nothing without --yes', async (t) => {
  const file = districtFile({ children: 450, perFamily: 1 });
  const backend = await backendFor(t, { file });
  const parent = await backend.signIn('parent7@example.org', DISTRICT_PASSWORD);
  const wrong = { ...file, children: [{ id: 'new', schoolId: 's0', firstName: 'Noor' }], accounts: [] };

  await assert.rejects(runImportCommand(backend, 'import', wrong), {
    code: 1,
    stdout: /Joining \(1\):\n {2}Noor \(new\)\nLeaving \(450\):\n {2}Child 0 \(c0\)/,
    stderr: /Nothing was imported[^]*450 of the 450 children at School 0 are withdrawn[^]*--yes/,
  });
  assert.match(await runImportCommand(backend, 'import', wrong, '--dry-run', '--yes'), /Dry run: nothing/);
  assert.deepEqual(await childrenOf(parent), ['c7']);

  const output = await runImportCommand(backend, 'import', wrong, '--yes');
  assert.equal((await parent('family')).code, 'session_expired');
  assert.ok(existsSync(/from before is in (.*)/.exec(output)[1]));
});

test('a dry run of the first import creates no database', async (t) => {
  const folder = folderFor(t);
  assert.match((await runCli(folder, ['import', EXAMPLE_PATH, '--dry-run'])).stdout, /Joining \(4\)/);
  assert.deepEqual(readdirSync(folder), []);
});

test('withdrawals are risky above three children and a tenth of the school', async () => {
  for (const [children, mostAllowed] of [
    [10, 3],
    [100, 10],
  ]) {
    const file = districtFile({ children, perFamily: 1 });
    const db = await databaseWith(file);
    for (let index = 0; index < mostAllowed; index++) withdraw(file, `c${index}`);
    assert.deepEqual(riskCodes(await preview(db, file)), []);
    withdraw(file, `c${mostAllowed}`);
    assert.deepEqual(riskCodes(await preview(db, file)), ['many_withdrawn']);
  }
});

test('each other kind of risk is found, and everyday changes have none', async () => {
  const db = await databaseWith(exampleSchool());
  const cases = [
    [['child_moved'], (file) => Object.assign(file.children[0], { schoolId: 'lakeside' })],
    [['child_id_reused'], (file) => (file.children[0].firstName = 'Marcus')],
    [['option_id_reused'], (file) => (file.schools[0].options[2].label = 'Bus 22')],
    [['year_ends_early'], (file) => (file.schools[0].lastDay = '2027-03-17')],
    [['year_ends_early'], (file) => (file.schools[1].firstDay = '2027-04-24')],
    [['many_lose_access'], (file) => (file.accounts = [])],
    [['school_repeated'], (file) => file.schools.push({ ...file.schools[0], id: 'Maple' })],
    [[], (file) => (file.schools[0].options[1].label = 'Car line (front circle)')],
    [[], (file) => (file.schools[0].lastDay = '2027-06-22')],
    [[], (file) => (file.children[1].firstName = 'Theodore')],
    [[], (file) => Object.assign(file.children[2], { firstName: 'ZOE', lastName: 'Reyes' })],
    [[], (file) => (file.accounts[2].email = 'k.mensah@example.org')],
    [[], (file) => withdraw(file, 'c4')],
  ];
  for (const [codes, edit] of cases)
    assert.deepEqual(riskCodes(await preview(db, edited(edit))), codes, String(edit));
});

test('the report names the saved plans that stop fitting, once', async (t) => {
  const backend = await backendFor(t);
  const parent = await backend.signIn(PARENT);
  const date = '2027-04-06';
  await submit(parent, dismissal({ date, earlyTime: '14:00' }), leaveReturn({ date }), dismissal());
  await parent('saveRoutines', { routines: [{ childId: 'c2', weekday: 2, optionId: 'o7', note: 'Dad' }] });
  const storm = edited((file) =>
    file.schools[0].specialDays.push({ date, dismissalTime: '12:00', cancelledOptions: ['o7'] }),
  );
  const { misfits } = (await backend.importFile(storm)).changes;
  assert.deepEqual(
    misfits.map(({ name, code, dates }) => `${name} ${dates} ${code}`),
    [
      `Ana ${date} time_not_before_dismissal`,
      `Ana ${date} time_not_before_dismissal`,
      `Theo ${date} option_cancelled`,
    ],
  );
  assert.deepEqual((await backend.importFile(storm)).changes.misfits, []);
});

test('renumbered options never turn a confirmed Bus 21 into Walker', async (t) => {
  const backend = await backendFor(t);
  const parent = await backend.signIn(PARENT);
  const [{ plan }] = await submit(parent, dismissal({ date: TOMORROW, optionId: 'o3' }));
  const { changes } = await backend.importFile(
    edited(({ schools: [{ options }] }) => ([options[2].id, options[3].id] = ['o4', 'o3'])),
  );
  assert.deepEqual(
    changes.misfits.map(({ name, plan }) => [name, plan]),
    [['Ana', 'Bus 21']],
  );
  const { optionLabel, alerts } = await planOf(parent, 'c1', TOMORROW);
  assert.deepEqual([optionLabel, alerts[0].code], ['Bus 21', 'option_replaced']);
  assert.doesNotMatch(await backend.cli('list', TOMORROW, '--csv'), /Walker/);

  await backend.importFile(exampleSchool());
  assert.deepEqual(await planOf(parent, 'c1', TOMORROW), plan);
});

test("a bus corrected at 14:05 reaches today's plan, marked as changed", async (t) => {
  const backend = await backendFor(t, { now: `${TODAY}T19:05:00Z` });
  const parent = await backend.signIn(PARENT);
  const { changes } = await backend.importFile(edited((file) => (file.children[0].routine = everyDay('o3'))));
  assert.deepEqual(
    changes.routines.map(({ name, was, now }) => [name, was, now]),
    [['Ana', 'Bus 12', 'Bus 21']],
  );
  const plan = await planOf(parent);
  assert.deepEqual(
    [plan.optionLabel, plan.was.optionLabel, plan.changedBy],
    ['Bus 21', 'Bus 12', { who: 'office' }],
  );
  assert.match(await backend.cli('list', TODAY, '--csv'), /^(?=.*Ana).*Bus 21/m);
  assert.equal((await planOf(parent, 'c1', '2027-03-08')).optionLabel, 'Bus 12');
});
