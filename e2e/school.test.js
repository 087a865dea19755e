import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp } from './support/app.js';
import { auditInBothLanguages } from './support/screens.js';
import { button, sees } from './support/steps.js';

/** School Info, from a platform that gives Maple Street this bus-route link. */
async function openWithLink(t, linkFor) {
  const app = await openApp(t);
  await app.page.route('**/api/snapshot*', async (route) => {
    const url = route.request().url().replace('revision=', 'revision=older');
    const json = await (await route.fetch({ url })).json();
    Object.assign(json.family.schools[0], { busRouteUrl: linkFor(app.backend), address: '1 New Road' });
    await route.fulfill({ json: { ...json, revision: 'edited' } });
  });
  await app.page.goto('/parent/school');
  await sees(app.page, '1 New Road');
  return app;
}

test('School Info gives each school its contact details, hours and bus routes', async (t) => {
  const { page, context, backend } = await openWithLink(t, ({ url }) => `${url}/api/health`);
  await sees(page, '+1 212 555 0142');
  await sees(page, 'Monday, Tuesday, Thursday and Friday');
  await sees(page, /Dismissal at 2:00 PM\s+Changes close at 1:00 PM/);
  await sees(page, 'Hours · Chicago time');
  assert.equal(
    await button(page, /^Call school/).getAttribute('aria-label'),
    'Call school, Maple Street Elementary',
  );

  const [tab] = await Promise.all([context.waitForEvent('page'), button(page, /^Bus routes/).click()]);
  await tab.waitForURL(`${backend.url}/api/health`);
});

test('a bus-route link that is not http or https is not offered', async (t) => {
  const { page } = await openWithLink(t, () => 'javascript:void(0)');
  assert.equal(await button(page, /^Bus routes/).count(), 0);
});

test('School Info passes the audit', (t) =>
  auditInBothLanguages(t, async (page, check) => {
    await page.goto('/parent/school');
    await check('Monday to Friday', 'De lunes a viernes');
  }));
