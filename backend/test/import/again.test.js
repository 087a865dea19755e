import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import bcrypt from 'bcryptjs';
import { withDatabase } from '../../src/db/database.js';
import { exampleSchool } from '../support/backend.js';
import { childrenOf, edited } from '../support/imports.js';
import { COPARENT, NEIGHBOUR, PARENT, dismissal, late, planOf, submit, verdicts } from '../support/items.js';
import { backendFor } from '../support/platforms.js';

test("importing again keeps parents' changes, requests, routines, passwords and sessions", async (t) => {
  const backend = await backendFor(t);
  const [parent, coparent] = [await backend.signIn(PARENT), await backend.signIn(COPARENT)];
  const [, { request }] = await submit(parent, dismissal(), late());
  const plan = await planOf(coparent);
  await parent('saveRoutines', { routines: [{ childId: 'c1', weekday: 1, optionId: 'o4' }] });
  const routines = await parent('confirmRoutines', { childId: 'c1' });
  await parent('changePassword', { currentPassword: 'example-parent-1', newPassword: 'my own password' });

  await backend.importFile(exampleSchool());
  assert.deepEqual(await planOf(coparent), plan);
  assert.deepEqual((await parent('requests')).requests, [request]);
  assert.deepEqual(await parent('routines'), routines);
  await assert.rejects(backend.signIn(PARENT), /wrong_credentials/);
  assert.equal((await backend.signIn(PARENT, 'my own password')).accountId, parent.accountId);
});

test("a running server obeys a school's new rules at once", async (t) => {
  const backend = await backendFor(t);
  const parent = await backend.signIn(PARENT);
  assert.deepEqual(await verdicts(parent, dismissal()), ['confirmed']);
  await backend.importFile(edited((file) => (file.schools[0].cutoffTime = '08:30')));
  assert.deepEqual(await verdicts(parent, dismissal()), ['deadline_passed']);
});

test("the school's new routine alters no day that is over, and no weekday that a parent edited", async (t) => {
  const backend = await backendFor(t, { now: '2027-03-09T20:30:00Z' });
  const parent = await backend.signIn(PARENT);
  await parent('saveRoutines', { routines: [{ childId: 'c1', weekday: 3, optionId: 'o4' }] });
  const routine = [1, 2, 3, 4].map((weekday) => ({ weekday, optionId: 'o3' }));
  await backend.importFile(edited((file) => (file.children[0].routine = routine)));
  const plans = await Promise.all(
    ['08', '09', '10', '11', '12', '16'].map((day) => planOf(parent, 'c1', `2027-03-${day}`)),
  );
  assert.deepEqual(
    plans.map(({ optionId }) => optionId),
    ['o1', 'o1', 'o4', 'o3', null, 'o3'],
  );
  assert.equal(
    (await parent('confirmRoutines', { childId: 'c1' })).routines.filter(({ confirmed }) => confirmed).length,
    4,
  );
});

test("a child who moves school never gets the new school's option of the same id", async (t) => {
  const backend = await backendFor(t);
  const parent = await backend.signIn(PARENT);
  await submit(parent, dismissal({ optionId: 'o2' }));
  await parent('saveRoutines', { routines: [{ childId: 'c1', weekday: 2, optionId: 'o3' }] });
  await backend.importFile(
    edited((file) => Object.assign(file.children[0], { schoolId: 'lakeside', routine: [] })),
  );
  assert.equal((await planOf(parent)).optionId, null);
});

test("a child taken off an account disappears from that parent's app", async (t) => {
  const backend = await backendFor(t);
  const coparent = await backend.signIn(COPARENT);
  const [{ key }] = await submit(coparent, dismissal(), late());
  await backend.importFile(edited((file) => (file.accounts[1].childIds = ['c2'])));

  assert.deepEqual(await childrenOf(coparent), ['c2']);
  assert.equal(await planOf(coparent), undefined);
  assert.deepEqual((await coparent('requests')).requests, []);
  assert.equal((await coparent('lookUpChanges', { keys: key })).results[0].plan, undefined);
  assert.deepEqual(await verdicts(coparent, dismissal()), ['child_unknown']);
  const { optionId, alerts } = await planOf(await backend.signIn(PARENT));
  assert.deepEqual([optionId, alerts[0].code], ['o2', 'author_lost_access']);
});

test('what the file drops is closed, and the right file brings it back', async (t) => {
  const backend = await backendFor(t);
  const neighbour = await backend.signIn(NEIGHBOUR);
  const [{ plan }] = await submit(neighbour, dismissal({ childId: 'c4' }));
  const { changes } = await backend.importFile(
    edited((file) => {
      file.children.pop();
      file.accounts.splice(2, 1);
    }),
  );
  assert.deepEqual([changes.withdrawn.length, changes.closed.length], [1, 1]);
  assert.equal((await neighbour('family')).code, 'session_expired');
  await assert.rejects(backend.signIn(NEIGHBOUR), /no_parent_account/);
  assert.doesNotMatch(await backend.cli('list', plan.date), /Kofi/);

  await backend.importFile(exampleSchool());
  assert.deepEqual(await planOf(await backend.signIn(NEIGHBOUR), 'c4'), plan);
});

test('a file leaves the schools that it does not list alone', async (t) => {
  const backend = await backendFor(t);
  const { schools, children } = exampleSchool();
  await backend.importFile({ schools: [schools[1]], children: [children[2]], accounts: [] });
  assert.deepEqual(await childrenOf(await backend.signIn(PARENT)), ['c1', 'c2']);
});

test('a password in the file is hashed, can be replaced, and need not be repeated', async (t) => {
  const backend = await backendFor(t);
  const coparent = await backend.signIn(COPARENT);
  await backend.importFile(
    edited(({ accounts }) => {
      for (const account of accounts) delete account.password;
      accounts[1].passwordHash = bcrypt.hashSync('from the office', 4).replace('$2b$', '$2y$');
    }),
  );
  await backend.signIn(PARENT);
  await backend.signIn(COPARENT, 'from the office');
  assert.equal((await coparent('family')).code, 'session_expired');
  for (const name of readdirSync(backend.dataDir, { recursive: true }).filter((name) =>
    name.includes('.db'),
  )) {
    assert.ok(!readFileSync(join(backend.dataDir, name)).includes('example-parent'), name);
  }
  const newcomer = { email: 'new@example.org', role: 'parent', childIds: [] };
  await backend.importFile(edited((file) => file.accounts.push(newcomer)));
  await assert.rejects(backend.signIn(newcomer.email, 'any password'), /wrong_credentials/);
});

test('an import that fails at its last write changes nothing', async (t) => {
  const backend = await backendFor(t);
  const parent = await backend.signIn(PARENT);
  await withDatabase(backend.dataDir, {}, (db) =>
    db.exec(
      "CREATE TRIGGER fail BEFORE UPDATE ON accounts WHEN NEW.role = 'staff' BEGIN SELECT RAISE(ABORT, 'disk'); END",
    ),
  );
  await assert.rejects(backend.importFile(edited((file) => (file.schools[0].name = 'Renamed'))), /disk/);
  const { schools, children } = await parent('family');
  assert.deepEqual([schools[0].name, children.length], ['Maple Street Elementary', 3]);
});
