import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CALLS, OFFICE_CALLS } from '@school-pickup/core/api/calls';
import { exampleSchool } from './support/backend.js';
import { NEIGHBOUR, PARENT, refusalOf, validInputs } from './support/items.js';
import { SERVERS, backendFor } from './support/platforms.js';

const STAFF = { email: 'staff@example.org', password: 'example-staff-1' };
const PARENT_AT_DESK = { email: PARENT, password: 'example-parent-1' };

function schoolFile(officeSchoolIds) {
  const file = exampleSchool();
  for (const account of file.accounts)
    if ([STAFF.email, PARENT].includes(account.email)) account.officeSchoolIds = officeSchoolIds;
  return file;
}

const tokenFor = async ({ send }, name, credentials) => (await send(name, credentials)).data.token;

async function assertAllRefuse({ send }, calls, token) {
  for (const name of Object.keys(calls).filter((call) => !calls[call].noToken))
    assert.equal(
      refusalOf(await send(name, validInputs()[name] ?? { id: 'x' }, token)),
      '401 session_expired',
      name,
    );
}

test("the office's token opens office calls only, and no other token does, even for one person", async (t) => {
  const backend = await backendFor(t, { file: schoolFile(['maple']) });
  const office = await tokenFor(backend, 'officeSignIn', PARENT_AT_DESK);
  const parent = await tokenFor(backend, 'signIn', PARENT_AT_DESK);
  await assertAllRefuse(backend, CALLS, office);
  for (const token of [parent, 'made-up', undefined]) await assertAllRefuse(backend, OFFICE_CALLS, token);

  assert.equal((await backend.send('officeSignOut', undefined, office)).status, 200);
  await assertAllRefuse(backend, OFFICE_CALLS, office);
  assert.equal((await backend.send('family', undefined, parent)).status, 200);
});

test('only the right password learns that an account has no office', async (t) => {
  const { send } = await backendFor(t, { file: schoolFile(['maple']) });
  const attempt = async (password) => refusalOf(await send('officeSignIn', { email: NEIGHBOUR, password }));
  assert.equal(await attempt('guess'), '401 wrong_credentials');
  assert.equal(await attempt('example-parent-3'), '403 no_office_account');
  assert.equal(refusalOf(await send('signIn', STAFF)), '403 no_parent_account');
});

test('an office session outlasts an import, and ends for good with its offices', async (t) => {
  const backend = await backendFor(t, { file: schoolFile(['maple']) });
  const kept = await tokenFor(backend, 'officeSignIn', STAFF);
  const lost = await tokenFor(backend, 'officeSignIn', PARENT_AT_DESK);
  const parent = await backend.signIn(PARENT);
  await backend.importFile(schoolFile(['maple', 'lakeside']));
  assert.equal((await backend.send('officeSignOut', undefined, kept)).status, 200);

  await backend.importFile(schoolFile([]));
  await assertAllRefuse(backend, OFFICE_CALLS, lost);
  await backend.importFile(schoolFile(['maple']));
  await assertAllRefuse(backend, OFFICE_CALLS, lost);
  assert.equal((await parent('family')).children.length, 3);
});

test('a relay says that its platform holds the list', async (t) => {
  const relay = await SERVERS.relay();
  t.after(relay.close);
  assert.equal(refusalOf(await relay.send('officeSignIn', STAFF)), '409 office_unavailable');
});
