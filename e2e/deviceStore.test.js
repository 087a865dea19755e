import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp } from './support/app.js';
import { DRAFT, openWithSavedWork, seesPreset, storedNames } from './support/savedWork.js';
import { openSettings } from './support/settings.js';
import { PARENT, button, radio, sees, signIn, storedText, text } from './support/steps.js';

const FAILED_SAVE = /Couldn't save on this device/;

/** Replaces each stored value whose key matches. */
const overwrite = (page, keys, value) =>
  page.evaluate(
    ([pattern, content]) => {
      for (const key of Object.keys(localStorage)) if (pattern.test(key)) localStorage.setItem(key, content);
    },
    [keys, value],
  );

/** Uses up the browser's real quota. */
const fillStorage = (page) =>
  page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch {
        // A smaller piece may still fit.
      }
    }
  });

test('with one value of every record damaged, only the cached plans are lost', async (t) => {
  const { page } = await openWithSavedWork(t);
  for (const damage of ['{"format":1,"data":{"fam', '{"format":1,"data":0}']) {
    await overwrite(page, /^pickup\/.*(?<!\.copy)$/, damage);
    await page.reload();
    await sees(page, DRAFT);
    await seesPreset(page);
  }
});

test('settings with impossible values fall back to the defaults', async (t) => {
  const { page } = await openApp(t, { path: '/parent/settings/language' });
  await radio(page, 'English').click();
  const data = { language: 'xx', rolloverTime: 17, leadMinutes: 'soon', remindersEnabled: true };
  await overwrite(page, /^pickup\/settings/, JSON.stringify({ format: 1, data }));
  await page.goto('/parent/settings');
  await sees(page, 'Today moves on at 5:00 PM');
  await sees(page, 'Same as the device');
});

test("when the session's record is lost, drafts wait for their account and the plans go", async (t) => {
  const { page } = await openWithSavedWork(t);
  await overwrite(page, /^pickup\/session/, '\0');
  await page.reload();
  await button(page, 'Try sample family').waitFor();
  assert.ok(!(await storedNames(page)).includes('plans'));
  await signIn(page, PARENT);
  await sees(page, DRAFT);

  await overwrite(page, /^pickup\/session/, '\0');
  await signIn(page, 'neighbour@example.org');
  assert.doesNotMatch(await storedText(page), /AB12/);
});

test('a full store gives up the plans first, and then shows that a save failed', async (t) => {
  const { page } = await openWithSavedWork(t);
  await openSettings(page, 'Avatars');
  await fillStorage(page);
  await radio(page, 'Panda').first().click();
  assert.ok(!(await storedNames(page)).includes('plans'));
  assert.equal(await text(page, FAILED_SAVE).count(), 0);

  await fillStorage(page);
  await radio(page, 'Panda').last().click();
  await sees(page, FAILED_SAVE);

  await page.goto('/');
  await sees(page, DRAFT);
  await seesPreset(page);
});
