import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY, openApp } from './support/app.js';
import { LATE, auditInBothLanguages, saveAtSchool } from './support/screens.js';
import { button, sees, text } from './support/steps.js';

const ANA_LATE = { childId: 'c1', date: TODAY, ...LATE };
const THEO_OUT = {
  childId: 'c2',
  date: '2027-03-12',
  kind: 'leaveReturn',
  leaveTime: '11:00',
  returnTime: '12:30',
};

async function openRequests(t, items) {
  const app = await openApp(t);
  const call = await saveAtSchool(app.backend, items);
  await app.page.goto('/parent/requests');
  return { ...app, saved: async () => (await call('requests')).requests.map(({ childId }) => childId) };
}

test('a swipe asks, and removes that request alone', async (t) => {
  const { page, saved } = await openRequests(t, [ANA_LATE, THEO_OUT]);
  // Rows can be swiped once the gestures have loaded.
  await page.getByRole('main').locator('[style*=pan-y]').first().waitFor();
  const { y } = await text(page, 'Reason: Dentist').boundingBox();
  await page.mouse.move(330, y);
  await page.mouse.down();
  await page.mouse.move(120, y, { steps: 10 });
  await page.mouse.up();
  await sees(page, 'Remove this request?');
  assert.deepEqual(await saved(), ['c1', 'c2']);
  await button(page, 'Remove').click();
  await sees(page, 'Request removed');
  assert.deepEqual(await saved(), ['c2']);
});

test('Requests passes the audit', (t) =>
  auditInBothLanguages(
    t,
    async (page, check) => {
      await page.goto('/parent/requests');
      await check('Reason: Dentist', 'Motivo: Dentist');
      await button(page, /^(Remove|Quitar): Ana/).click();
      await check('Remove this request?', '¿Quitar esta solicitud?');
    },
    [ANA_LATE, THEO_OUT],
  ));
