import assert from 'node:assert/strict';
import { test } from 'node:test';
import { exampleSchool } from '../support/backend.js';
import { childrenOf, edited } from '../support/imports.js';
import { COPARENT, NEIGHBOUR, PARENT, dismissal, planOf, submit } from '../support/items.js';
import { backendFor } from '../support/platforms.js';

const OWN_PASSWORD = 'my own password';

async function withOwnPassword(backend, email, currentPassword) {
  const call = await backend.signIn(email);
  await call('changePassword', { currentPassword, newPassword: OWN_PASSWORD });
  return call;
}

test('a file for Lakeside alone leaves a shared parent their Maple children', async (t) => {
  const backend = await backendFor(t);
  const { schools, children, accounts } = exampleSchool();
  const file = {
    schools: [schools[1]],
    children: [children[2]],
    accounts: [{ ...accounts[0], childIds: ['c3'] }],
  };
  assert.deepEqual(Object.values((await backend.importFile(file)).changes).flat(), []);
  const parent = await backend.signIn(PARENT);
  assert.deepEqual(await childrenOf(parent), ['c1', 'c2', 'c3']);

  await backend.importFile({
    ...file,
    accounts: [{ email: PARENT, role: 'staff', officeSchoolIds: ['lakeside'] }],
  });
  assert.deepEqual(await childrenOf(parent), ['c1', 'c2']);
});

test("a corrected email keeps its owner's password and plans, and the first password stays dead", async (t) => {
  const backend = await backendFor(t);
  const neighbour = await withOwnPassword(backend, NEIGHBOUR, 'example-parent-3');
  const [{ plan }] = await submit(neighbour, dismissal({ childId: 'c4' }));
  const email = 'neighbor@example.org';
  const { changes } = await backend.importFile(
    edited((file) => (file.accounts[2].email = email)),
    { yes: false },
  );

  assert.deepEqual(changes.emailsCorrected, [{ email, was: NEIGHBOUR }]);
  await assert.rejects(backend.signIn(email, 'example-parent-3'), /wrong_credentials/);
  await assert.rejects(backend.signIn(NEIGHBOUR, OWN_PASSWORD), /wrong_credentials/);
  assert.deepEqual(await planOf(await backend.signIn(email, OWN_PASSWORD), 'c4'), plan);
});

test('an email that may be another person opens with neither old password', async (t) => {
  const backend = await backendFor(t);
  const coparent = await withOwnPassword(backend, COPARENT, 'example-parent-2');
  const email = 'stepfather@example.org';
  const file = edited((file) => (file.accounts[1].email = email));
  assert.deepEqual((await backend.importFile(file)).changes.needPassword, [{ email }]);
  await backend.importFile(file);

  for (const password of ['example-parent-2', OWN_PASSWORD])
    await assert.rejects(backend.signIn(email, password), /wrong_credentials/);
  assert.equal((await coparent('family')).code, 'session_expired');
  file.accounts[1].password = 'a fresh password';
  await backend.importFile(file);
  await backend.signIn(email, 'a fresh password');

  await backend.importFile(exampleSchool());
  assert.deepEqual(await childrenOf(await backend.signIn(COPARENT, OWN_PASSWORD)), ['c1', 'c2']);
});

test('a file of schools and office staff sets office rights, and leaves the families alone', async (t) => {
  const backend = await backendFor(t);
  const [parent, neighbour] = [await backend.signIn(PARENT), await backend.signIn(NEIGHBOUR)];
  const { schools } = exampleSchool();
  const clerk = (email, ...officeSchoolIds) => ({ email, role: 'staff', officeSchoolIds });
  await backend.importFile({ schools, accounts: [clerk(NEIGHBOUR, 'maple', 'lakeside')] });
  const { changes } = await backend.importFile(
    { schools: [schools[0]], accounts: [clerk('new@example.org', 'maple')] },
    { yes: false },
  );

  assert.deepEqual(changes.officeGained, [{ email: 'new@example.org', schoolId: 'maple' }]);
  assert.deepEqual(changes.officeLost, [{ email: NEIGHBOUR, schoolId: 'maple' }]);
  assert.deepEqual([await childrenOf(parent), await childrenOf(neighbour)], [['c1', 'c2', 'c3'], ['c4']]);
  await assert.rejects(
    backend.importFile({
      schools: [schools[0]],
      accounts: [{ email: NEIGHBOUR, role: 'parent', childIds: ['c3'] }],
    }),
    /unknown child "c3"/,
  );
});
