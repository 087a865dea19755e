// How the kit behaves and is laid out in a browser.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp } from './support/app.js';
import { largeFamilyFile } from './support/largeFamily.js';
import { button, checkbox, field, heading } from './support/steps.js';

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

test('a held Enter presses once', async (t) => {
  const { page } = await openApp(t, { path: '/parent/change?child=c1&date=2027-03-09' });
  const date = checkbox(page, /March 10/);
  await date.focus();
  await page.keyboard.down('Enter');
  await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');
  assert.equal(await date.isChecked(), true);
});

test('a field of several lines grows with its text, and shrinks again', async (t) => {
  const { page } = await openApp(t, { path: '/parent/change?child=c1&date=2027-03-09&kind=late' });
  const note = field(page, /^Note/);
  const measure = () => note.evaluate(({ clientHeight, scrollHeight }) => ({ clientHeight, scrollHeight }));
  const empty = await measure();
  await note.fill('Her uncle collects her at the north gate. '.repeat(10));
  const full = await measure();
  assert.ok(full.clientHeight > empty.clientHeight);
  assert.equal(full.scrollHeight, full.clientHeight);
  await note.fill('');
  assert.deepEqual(await measure(), empty);
});

test('buttons in a row have one width', async (t) => {
  const { page } = await openApp(t, { path: '/parent/change?child=c1&date=2027-03-09&kind=late' });
  await field(page, /^Reason/).fill('Dentist');
  await button(page, 'Back').click();
  const widthOf = async (name) => Math.round((await button(page, name).boundingBox()).width);
  assert.equal(await widthOf('Keep editing'), await widthOf('Discard'));
});
