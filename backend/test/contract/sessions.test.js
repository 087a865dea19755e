import assert from 'node:assert/strict';
import { CALLS } from '@school-pickup/core/api/calls';
import { COPARENT, PARENT, refusalOf, validInputs } from '../support/items.js';
import { onEveryPlatform } from '../support/platforms.js';

const PASSWORD = 'example-parent-1';

async function assertEveryCallRefuses(send, token) {
  for (const name of Object.keys(CALLS).filter((call) => !CALLS[call].noToken)) {
    assert.equal(refusalOf(await send(name, validInputs()[name], token)), '401 session_expired', name);
  }
}

onEveryPlatform('sign-in ignores capitals and spaces around the email', async ({ send }) => {
  const { data } = await send('signIn', { email: ' Parent@Example.ORG ', password: PASSWORD });
  assert.doesNotMatch(data.accountId, /parent|example/i);
  assert.equal((await send('family', undefined, data.token)).data.children.length, 3);
});

onEveryPlatform('an unknown email and a wrong password get the same answer', async ({ send }) => {
  const unknown = await send('signIn', { email: 'nobody@example.org', password: PASSWORD });
  assert.equal(refusalOf(unknown), '401 wrong_credentials');
  for (const email of [PARENT, 'staff@example.org']) {
    const wrong = await send('signIn', { email, password: 'not-the-password' });
    assert.deepEqual([wrong.status, wrong.data], [401, unknown.data]);
  }
  assert.equal(refusalOf(await send('signIn', { email: 7 })), '400 request_invalid');
});

onEveryPlatform('staff have no parent account', async ({ send }) => {
  const reply = await send('signIn', { email: 'staff@example.org', password: 'example-staff-1' });
  assert.equal(refusalOf(reply), '403 no_parent_account');
});

onEveryPlatform('every call refuses no token and a made-up one', async ({ send }) => {
  await assertEveryCallRefuses(send, undefined);
  await assertEveryCallRefuses(send, 'made-up');
});

onEveryPlatform('every call refuses an expired token', async ({ send, setNow }) => {
  const { token, expiresAt } = (await send('signIn', { email: PARENT, password: PASSWORD })).data;
  setNow(new Date(Date.parse(expiresAt) - 3_600_000).toISOString());
  assert.equal((await send('family', undefined, token)).status, 200);
  setNow(expiresAt);
  await assertEveryCallRefuses(send, token);
});

onEveryPlatform(
  'every call refuses a signed-out token, and the watch stays signed in',
  async ({ send, signIn }) => {
    const [phone, watch] = [await signIn(PARENT), await signIn(PARENT)];
    await phone('signOut');
    await assertEveryCallRefuses(send, phone.token);
    assert.equal((await watch('family')).children.length, 3);
  },
);

onEveryPlatform("a new password ends that account's other sessions", async ({ send, signIn }) => {
  const [phone, watch, coparent] = [await signIn(PARENT), await signIn(PARENT), await signIn(COPARENT)];
  const change = (currentPassword, newPassword) =>
    send('changePassword', { currentPassword, newPassword }, phone.token);
  assert.equal(refusalOf(await change('not-the-password', 'a new password')), '403 wrong_password');
  assert.equal(refusalOf(await change(PASSWORD, 'short')), '422 password_too_short');
  assert.equal(refusalOf(await change(PASSWORD, 'ñ'.repeat(37))), '422 password_too_long');
  assert.equal(refusalOf(await change(PASSWORD, PASSWORD)), '422 password_unchanged');
  assert.ok((await watch('family')).children);

  const longest = 'x'.repeat(72);
  assert.equal((await change(PASSWORD, longest)).status, 200);
  assert.equal((await watch('family')).code, 'session_expired');
  assert.ok((await phone('family')).children);
  assert.ok((await coparent('family')).children);
  await assert.rejects(signIn(PARENT), /wrong_credentials/);
  await assert.rejects(signIn(PARENT, `${longest}y`), /wrong_credentials/);
  await signIn(PARENT, longest);
  await signIn(COPARENT);
});
