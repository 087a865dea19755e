import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp } from './support/app.js';
import { DRAFT, openWithSavedWork, seesPreset, storedNames } from './support/savedWork.js';
import { confirmDialog, leaveAccount, openSettings } from './support/settings.js';
import { PARENT, button, heading, sees, storedText, submitSignIn, text } from './support/steps.js';

const NEIGHBOUR = 'neighbour@example.org';
const FIRST_FAMILY = /"Ana"|Theo|Zoë|AB12|parent@example/;

const tokenIn = (page) => page.evaluate(() => localStorage.getItem('pickup.token'));

async function expireSession({ page, backend }) {
  await backend.send('signOut', undefined, await tokenIn(page));
  await button(page, 'Refresh').click();
  await sees(page, 'Your session has ended. Sign in again.');
}

test('sign-out asks first, warns of drafts, and offline too leaves only the presets', async (t) => {
  const { page, context } = await openWithSavedWork(t);
  await context.setOffline(true);
  await openSettings(page, 'Sign out');
  await sees(page, '1 change is not confirmed, and its draft will be lost.');
  await confirmDialog(page, 'Cancel');
  assert.match(await storedText(page), /AB12/);

  await leaveAccount(page);
  await button(page, 'Try sample family').waitFor();
  assert.deepEqual(await storedNames(page), ['presets']);
  assert.doesNotMatch(await storedText(page), FIRST_FAMILY);
});

test('a refresh that lands after sign-out stores nothing, and the token is dead', async (t) => {
  const { page, backend } = await openApp(t);
  const token = await tokenIn(page);
  let release;
  const held = new Promise((resolve) => {
    page.route('**/api/snapshot?*', async (route) => {
      const response = await route.fetch();
      release = () => route.fulfill({ response });
      resolve();
    });
  });
  await button(page, 'Refresh').click();
  await held;
  await openSettings(page);
  const ended = page.waitForResponse('**/api/session');
  await leaveAccount(page);
  await ended;
  await Promise.all([
    page.waitForEvent('requestfinished', (request) => /snapshot/.test(request.url())),
    release(),
  ]);
  await button(page, 'Sign in').click();
  await heading(page, 'Sign in').waitFor();
  assert.equal(await storedText(page), '');
  assert.equal((await backend.send('family', undefined, token)).status, 401);
});

test('presets wait for their own account alone', async (t) => {
  const { page } = await openWithSavedWork(t);
  await openSettings(page);
  await leaveAccount(page, 'Switch account');
  await submitSignIn(page, NEIGHBOUR);
  await button(page, 'Presets').click();
  await button(page, 'New preset').waitFor();
  assert.equal(await text(page, 'Grandma').count(), 0);

  await button(page, 'Back').click();
  await openSettings(page);
  await leaveAccount(page, 'Switch account');
  await submitSignIn(page, PARENT);
  await seesPreset(page);
  assert.equal(await text(page, DRAFT).count(), 0);
});

test('an expired session offers the saved plans read-only, and keeps drafts through a relaunch', async (t) => {
  const app = await openWithSavedWork(t);
  const { page } = app;
  await expireSession(app);
  assert.equal(await tokenIn(page), null);
  await page.goto('/');
  await sees(page, '1 change is not confirmed. It is kept as a draft.');
  await button(page, 'View saved plans').click();
  await sees(page, DRAFT);
  assert.equal(await button(page, /^Change /).count(), 0);
  await openSettings(page, 'Change password');
  await sees(page, 'Sign in again to make changes.');

  await button(page, 'Sign in').click();
  await submitSignIn(page, PARENT);
  await button(page, /^Change .*Ana/).waitFor();
  await sees(page, DRAFT);
});

test('after an expiry, signing in as someone else leaves nothing of the first family', async (t) => {
  const app = await openWithSavedWork(t);
  await expireSession(app);
  await submitSignIn(app.page, NEIGHBOUR);
  await sees(app.page, 'Kofi');
  assert.doesNotMatch(await app.page.locator('body').textContent(), /Ana|Theo|Zoë/);
  assert.doesNotMatch(await storedText(app.page), FIRST_FAMILY);
});

test('an expired account can be removed, after a question', async (t) => {
  const app = await openWithSavedWork(t);
  await expireSession(app);
  await leaveAccount(app.page, 'Remove this account');
  await text(app.page, /session has ended/).waitFor({ state: 'detached' });
  assert.deepEqual(await storedNames(app.page), ['presets']);
  assert.equal(await app.page.getByRole('textbox', { name: 'Email' }).inputValue(), '');
});
