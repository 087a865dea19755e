import assert from 'node:assert/strict';
import test from 'node:test';
import { exampleSchool } from '../backend/test/support/backend.js';
import { addBuses } from '../journeys/support/largeSchool.js';
import { openApp } from './support/app.js';
import { audit } from './support/audit.js';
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

test('at 320 wide a repeat passes the audit, and the time dialog stays put', async (t) => {
  const { page } = await openApp(t, { width: 320 });
  await changeFor(page, 'Ana');
  await button(page, 'Repeat').click();
  await radio(page, '4 weeks').click();
  await button(page, /^Until/).click();
  await audit(page);

  await radio(page, /^Car line/).click();
  await button(page, /^Pick a time/).click();
  const before = await radio(page, '11 AM').boundingBox();
  await radio(page, '11 AM').click();
  assert.deepEqual(await radio(page, '11 AM').boundingBox(), before);
});
