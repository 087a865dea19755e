import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY, openApp } from './support/app.js';
import { LATE, auditInBothLanguages, saveAtSchool } from './support/screens.js';
import { button, confirmButton, heading, sees, signIn, text } from './support/steps.js';

const CHANGES = [
  { childId: 'c1', date: '2027-03-10', kind: 'dismissal', optionId: 'o3' },
  { childId: 'c3', date: '2027-03-10', kind: 'dismissal', optionId: 'o3' },
  { childId: 'c2', date: '2027-04-06', ...LATE },
];

async function openWithChanges(t, path, options) {
  const app = await openApp(t, options);
  const call = await saveAtSchool(app.backend, CHANGES);
  await app.page.goto(path);
  return { ...app, call };
}

test('the calendar marks changes and closed days in each month, and a tap opens the day', async (t) => {
  const { page } = await openWithChanges(t, '/parent/calendar');
  await button(page, 'Wednesday, March 10, has changes').waitFor();
  await sees(page, 'Conferences: school ends at 12:00 PM');
  await sees(page, 'No school: Spring holiday');
  await button(page, 'Later dates').click();
  await button(page, 'Tuesday, April 6, has changes').click();
  await heading(page, 'Tuesday, April 6').waitFor();
  await sees(page, 'Late arrival, 10:15 AM');

  await button(page, 'Back').click();
  await button(page, 'Later dates').click();
  await button(page, 'Later dates').click();
  await button(page, 'Friday, June 18, no school').waitFor();
  assert.equal(await button(page, 'Later dates').isDisabled(), true);
});

test('a month outside the loaded range is fetched, and says so when it cannot be', async (t) => {
  const { page, backend } = await openApp(t, { now: '2026-12-01T14:00:00Z' });
  await saveAtSchool(backend, [{ ...CHANGES[0], date: '2026-12-02' }]);
  backend.setNow('2027-03-09T14:00:00Z');
  await page.clock.setSystemTime(new Date('2027-03-09T14:00:00Z'));
  await page.evaluate(() => localStorage.clear());
  await signIn(page);
  await button(page, 'Calendar').click();

  await page.route('**/api/plans?from=2026-12-01*', (route) => route.abort(), { times: 1 });
  for (let month = 0; month < 3; month++) await button(page, 'Earlier dates').click();
  await sees(page, "The plans for these dates aren't loaded");
  await button(page, 'Try again').click();
  await button(page, 'Wednesday, December 2, has changes').click();
  await sees(page, 'Bus 21');
});

test('unfolded, the tapped day shows beside the calendar', async (t) => {
  const { page } = await openWithChanges(t, '/parent/calendar', { width: 840 });
  const day = button(page, 'Wednesday, March 10, has changes');
  await day.click();
  const [cell, plan] = [await day.boundingBox(), await text(page, 'Bus 21').first().boundingBox()];
  assert.ok(plan.x > cell.x + cell.width);
  assert.match(page.url(), /\/calendar$/);
});

test('Day Detail shows the linked child, then all, and restores only where the school allows', async (t) => {
  const { page, call } = await openWithChanges(t, '/parent/day/2027-03-10?child=c1');
  await sees(page, 'Bus 21');
  assert.equal(await text(page, /Theo|Lakeside/).count(), 0);

  await button(page, 'See all children').click();
  await sees(page, 'After-school care');
  assert.equal(await button(page, /^Call school/).count(), 2, 'Lakeside has no phone');
  await button(page, /^Restore usual/).click();
  await confirmButton(page).click();
  await sees(page, '1 confirmed');
  await button(page, 'Done').click();
  await heading(page, 'Wednesday, March 10').waitFor();
  assert.equal(await button(page, /^Restore usual/).count(), 0);
  const { plans } = await call('plans', { from: '2027-03-10', to: '2027-03-10' });
  assert.deepEqual(
    plans.map(({ isUsual }) => isUsual),
    [true, true, false],
  );
});

test('Day Detail offers no restore after the cutoff', async (t) => {
  const { page, backend } = await openApp(t);
  await saveAtSchool(backend, [{ ...CHANGES[0], date: TODAY }]);
  backend.setNow('2027-03-09T19:05:00Z');
  await page.goto(`/parent/day/${TODAY}?child=c1`);
  await sees(page, 'Changes closed at 2:00 PM. Contact the school.');
  await sees(page, 'Bus 21');
  assert.equal(await button(page, /^Restore usual/).count(), 0);
});

test('Day Detail explains an unknown child and a bad date, and shows no plan for them', async (t) => {
  const { page } = await openApp(t, { path: `/parent/day/${TODAY}?child=c4` });
  await sees(page, "This child isn't on your account");
  assert.equal(await text(page, /Bus \d/).count(), 0);
  await page.goto('/parent/day/2027-02-30');
  await sees(page, "This link has a date that can't be used");
  await button(page, 'Open the calendar').click();
  await sees(page, 'March 2027');
});

test('the Calendar and Day Detail pass the audit', (t) =>
  auditInBothLanguages(
    t,
    async (page, check) => {
      await page.goto('/parent/calendar');
      await check('March 2027', 'Marzo de 2027');
      await page.goto('/parent/day/2027-03-10');
      await check('Restore usual', 'Volver al habitual');
    },
    CHANGES,
  ));
