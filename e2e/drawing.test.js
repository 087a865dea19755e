// What makes screens open quickly must not show, send or lose anything.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp } from './support/app.js';
import { largeFamilyFile } from './support/largeFamily.js';
import { button, checkbox, heading, sees } from './support/steps.js';

const focusedText = (page) => page.evaluate(() => document.activeElement.textContent);

test('the screens that Today warms up stay hidden, call nothing and then go', async (t) => {
  const { page } = await openApp(t);
  const calls = [];
  page.on('request', (request) => calls.push(...(request.url().match(/(?<=\/api\/)[\w-]+/) ?? [])));
  await page.reload();
  const editor = page.locator('h1', { hasText: 'Change plan' });
  await editor.waitFor({ state: 'attached' });
  assert.equal(await editor.isVisible(), false);
  await editor.waitFor({ state: 'detached' });
  assert.equal(await focusedText(page), 'Tuesday, March 9');
  assert.deepEqual(calls.sort(), ['family', 'plans', 'requests', 'routines']);
});

test('a covered screen is out of reach of the keyboard, and keeps its place', async (t) => {
  const { page } = await openApp(t, { file: largeFamilyFile() });
  await button(page, 'Presets').scrollIntoViewIfNeeded();
  const place = await button(page, 'Presets').boundingBox();
  await button(page, 'Presets').click();
  await heading(page, 'Presets').waitFor();
  for (let presses = 0; presses < 8; presses++) {
    await page.keyboard.press('Shift+Tab');
    assert.equal(await page.evaluate(() => document.activeElement.closest('[aria-hidden=true]')), null);
  }
  await button(page, 'Back').click();
  assert.deepEqual(await button(page, 'Presets').boundingBox(), place);
});

test('a long list is drawn whole after its first screenful', async (t) => {
  const { page } = await openApp(t, { file: largeFamilyFile() });
  for (const path of ['day/2027-03-09', 'settings/avatars']) {
    await page.goto(`/parent/${path}`);
    await sees(page, 'Liam');
    assert.equal(await page.getByRole('heading', { level: 2 }).count(), 6);
  }
});

test('a held Enter presses once', async (t) => {
  const { page } = await openApp(t, { path: '/parent/change?child=c1&date=2027-03-09' });
  const date = checkbox(page, /March 10/);
  await date.focus();
  await page.keyboard.down('Enter');
  await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');
  assert.equal(await date.isChecked(), true);
});
