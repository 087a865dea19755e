import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp } from './support/app.js';
import { leaveAccount, openSettings } from './support/settings.js';
import {
  PARENT,
  button,
  changeFor,
  field,
  radio,
  reviewAndConfirm,
  sees,
  signIn,
  storedText,
  submitSignIn,
} from './support/steps.js';

async function openTwoTabs(t) {
  const app = await openApp(t);
  const other = await app.context.newPage();
  await other.goto('/');
  await sees(other, 'Bus 12');
  return { ...app, other };
}

test("a sign-out clears the other tab and its unsent form, and leaves the next family's session alone", async (t) => {
  const { page, other } = await openTwoTabs(t);
  await changeFor(other, 'Ana');
  await radio(other, /^Car line/).click();
  await field(other, /^Car number/).fill('AB12');

  await openSettings(page);
  await leaveAccount(page);
  await button(other, 'Try sample family').waitFor();
  assert.doesNotMatch((await other.locator('body').innerHTML()) + (await storedText(other)), /\bAna\b|AB12/);

  await signIn(page, 'neighbour@example.org');
  await other.reload();
  await sees(other, /^Last updated/);
});

test('signing in again in one tab renews the other', async (t) => {
  const { page, other, backend } = await openTwoTabs(t);
  await backend.send('signOut', {}, await page.evaluate(() => localStorage.getItem('pickup.token')));
  await page.reload();
  await submitSignIn(page, PARENT);
  await sees(page, 'Bus 12');

  await changeFor(other, 'Ana');
  await radio(other, /^Bus 21/).click();
  await reviewAndConfirm(other);
  await page.reload();
  await sees(page, 'Bus 21');
});

test('presets saved in two tabs are both kept', async (t) => {
  const { page, other } = await openTwoTabs(t);
  for (const [name, tab] of Object.entries({ Grandma: page, Grandpa: other })) {
    await button(tab, 'Presets').click();
    await button(tab, 'New preset').click();
    await field(tab, 'Name').fill(name);
    await radio(tab, /^Bus 21/).click();
    await button(tab, 'Save preset').click();
    await button(tab, new RegExp(`^${name}`)).waitFor();
  }
  await page.reload();
  for (const name of [/^Grandma/, /^Grandpa/]) await button(page, name).waitFor();
});

test('drafts from two tabs are both kept', async (t) => {
  const { page, other, context } = await openTwoTabs(t);
  await context.route('**/api/changes*', (route) => route.abort());
  for (const [name, tab] of Object.entries({ Ana: page, Theo: other })) {
    await changeFor(tab, name);
    await radio(tab, /^Bus 21/).click();
    await reviewAndConfirm(tab);
  }
  await page.goto('/');
  for (const name of [/^Check again.*Ana/, /^Check again.*Theo/]) await button(page, name).waitFor();
});
