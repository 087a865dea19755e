import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp } from './support/app.js';
import { audit } from './support/audit.js';
import { loseReplies } from './support/screens.js';
import { isOn, leaveAccount, openSettings, toggle } from './support/settings.js';
import { PARENT, button, field, fieldState, radio, sees, storedText } from './support/steps.js';

// Nothing is mailed here, so nothing has to listen.
const WITH_MAIL = { smtpUrl: 'smtp://127.0.0.1:1', path: '/parent/settings/email' };

async function changePassword(page, ...passwords) {
  const labels = ['Current password', 'New password', 'Repeat the new password'];
  for (const [index, label] of labels.entries()) await field(page, label).fill(passwords[index]);
  await button(page, 'Change password').click();
}

test('email confirmations are saved on the platform, and a failed save leaves the switch as it was', async (t) => {
  const { page, context, backend } = await openApp(t, { width: 320, ...WITH_MAIL });
  await toggle(page, /^Email me/).click();
  await isOn(page, 'switch', /^Email me/);
  assert.equal((await (await backend.signIn(PARENT))('preferences')).emailConfirmations, true);

  await context.setOffline(true);
  await toggle(page, /^Email me/).click();
  await sees(page, /^You're offline/);
  assert.equal(await toggle(page, /^Email me/).isChecked(), true);
  await audit(page);
});

test('after a lost reply the email switch shows what the platform has, or that it is not known', async (t) => {
  const { page } = await openApp(t, WITH_MAIL);
  await loseReplies(page, 'PUT', '**/api/preferences');
  await toggle(page, /^Email me/).click();
  await isOn(page, 'switch', /^Email me/);
  assert.equal(await page.getByRole('alert').count(), 0);

  await loseReplies(page, 'GET', '**/api/preferences');
  await toggle(page, /^Email me/).click();
  await sees(page, /your choice may have been saved/);
  assert.equal(await page.getByRole('switch').count(), 0);
  await page.unroute('**/api/preferences');
  await button(page, 'Try again').click();
  assert.equal(await toggle(page, /^Email me/).isChecked(), false);
});

test('email confirmations that cannot be loaded offer a retry, and say when there is no email', async (t) => {
  const { page } = await openApp(t);
  await page.route('**/api/preferences', (route) => route.abort(), { times: 1 });
  await openSettings(page, 'Email confirmations');
  await button(page, 'Try again').click();
  await sees(page, "This school's platform doesn't send email.");
  assert.equal(await page.getByRole('switch').count(), 0);
});

test('each fault in a password change shows at its field, and a good one takes effect', async (t) => {
  const { page, backend } = await openApp(t, { width: 320 });
  await openSettings(page, 'Change password');
  const lineOf = async (label) => (await fieldState(field(page, label))).line;
  await changePassword(page, '', 'short', 'other');
  await sees(page, 'Enter your password.');
  assert.deepEqual(await fieldState(field(page, 'New password')), {
    invalid: true,
    line: 'Use at least 8 characters.',
  });
  assert.equal(await lineOf('Repeat the new password'), "This doesn't match the new password.");
  await audit(page);

  await changePassword(page, 'example-parent-1', 'example-parent-1', 'example-parent-1');
  assert.equal(await lineOf('New password'), 'This is your current password. Choose a different one.');

  await changePassword(page, 'not-this-one', 'a longer password', 'a longer password');
  await sees(page, "That isn't your current password.");
  assert.equal(await lineOf('Current password'), "That isn't your current password.");
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  assert.equal(await field(page, 'New password').inputValue(), 'a longer password');

  await changePassword(page, 'example-parent-1', 'a longer password', 'a longer password');
  await sees(page, 'Password changed');
  await backend.signIn(PARENT, 'a longer password');
  await assert.rejects(backend.signIn(PARENT), /wrong_credentials/);
  assert.doesNotMatch(await storedText(page), /a longer password/);
});

test('Settings works in the sample family, which stores and sends nothing', async (t) => {
  const { page, context } = await openApp(t, { email: null });
  const calls = [];
  context.on('request', (request) => request.url().includes('/api') && calls.push(request.url()));
  await button(page, 'Try sample family').click();
  await openSettings(page);
  await button(page, 'Email confirmations').click();
  await toggle(page, /^Email me/).click();
  await isOn(page, 'switch', /^Email me/);
  await button(page, 'Back').click();
  await button(page, 'Avatars').click();
  await radio(page, 'Panda').first().click();
  await button(page, 'Back').click();
  await button(page, 'Change password').click();
  await changePassword(page, 'example-parent-1', 'a longer password', 'a longer password');
  await sees(page, 'Password changed');
  await button(page, 'Back').click();
  await button(page, /^Language/).click();
  await radio(page, 'Español').click();
  await button(page, 'Atrás').click();
  await leaveAccount(page, 'Cerrar sesión');

  await button(page, 'Try sample family').waitFor();
  assert.deepEqual(calls, []);
  assert.equal(await storedText(page), '');
});
