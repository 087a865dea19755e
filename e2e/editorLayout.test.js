import assert from 'node:assert/strict';
import test from 'node:test';
import { exampleSchool } from '../backend/test/support/backend.js';
import { addBuses } from '../journeys/support/largeSchool.js';
import { openApp } from './support/app.js';
import { audit } from './support/audit.js';
import { schoolWithRules, visitEditorStates } from './support/editorStates.js';
import { button, changeFor, radio, sees } from './support/steps.js';

for (const count of [8, 40]) {
  test(`at 390x760, six of ${count} options are in view on opening`, async (t) => {
    const file = exampleSchool();
    addBuses(file.schools[0], count);
    const { page } = await openApp(t, { file });
    await page.setViewportSize({ width: 390, height: 760 });
    await changeFor(page, 'Ana');
    await sees(page, 'Ana · Tuesday, March 9');
    await sees(page, 'Changes close at 2:00 PM');
    const options = page.getByRole('radiogroup', { name: 'Dismissal for Ana' }).getByRole('radio');
    const sixth = await options.nth(5).boundingBox();
    const footerTop = (await button(page, 'Review').boundingBox()).y - 13;
    assert.ok(sixth.y + sixth.height <= footerTop);
  });
}

for (const locale of ['en-US', 'es-US']) {
  test(`each state of the editor passes the audit in ${locale}`, async (t) => {
    const app = await openApp(t, { file: schoolWithRules(), width: 320, locale });
    await visitEditorStates(app, () => audit(app.page));
  });
}

test('the time dialog stays put when an hour is tapped', async (t) => {
  const { page } = await openApp(t, { width: 320 });
  await changeFor(page, 'Ana');
  await radio(page, /^Car line/).click();
  await button(page, /^Pick a time/).click();
  const before = await radio(page, '11 AM').boundingBox();
  await radio(page, '11 AM').click();
  assert.deepEqual(await radio(page, '11 AM').boundingBox(), before);
});

/** Runs in the page. For each time and date in these texts, how many lines it lies on. */
function linesOfTimesAndDates(texts) {
  return texts.flatMap((text) => {
    const tops = [];
    const walker = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      for (let at = 0; at < walker.currentNode.length; at++) {
        const letter = new Range();
        letter.setStart(walker.currentNode, at);
        letter.setEnd(walker.currentNode, at + 1);
        tops.push(letter.getBoundingClientRect().top);
      }
    }
    return [...text.textContent.matchAll(/\d+:\d\d [AP]M|March 11|Mar 11/g)].map(
      ({ 0: found, index }) => new Set(tops.slice(index, index + found.length)).size,
    );
  });
}

test('a time or a date never breaks across lines', async (t) => {
  const { page } = await openApp(t, {
    path: '/parent/change?child=c1&date=2027-03-11&option=o2&earlyTime=1:30',
  });
  await sees(page, 'The latest pickup is 11:30 AM');
  for (let width = 320; width <= 400; width += 8) {
    await page.setViewportSize({ width, height: 760 });
    const lines = await page.locator('.text').filter({ visible: true }).evaluateAll(linesOfTimesAndDates);
    assert.ok(lines.length >= 4);
    assert.deepEqual([...new Set(lines)], [1]);
  }
});
