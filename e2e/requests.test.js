import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY, openApp } from './support/app.js';
import { LATE, auditInBothLanguages, loseReplies, saveAtSchool } from './support/screens.js';
import { button, checkbox, field, radio, reviewAndConfirm, sees, text } from './support/steps.js';

const ANA_LATE = { childId: 'c1', date: TODAY, ...LATE };
const THEO_OUT = {
  childId: 'c2',
  date: '2027-03-12',
  kind: 'leaveReturn',
  leaveTime: '11:00',
  returnTime: '12:30',
};
const ONE_REQUEST = '**/api/requests/*';

async function openRequests(t, items) {
  const app = await openApp(t);
  const call = await saveAtSchool(app.backend, items);
  await app.page.goto('/parent/requests');
  return { ...app, saved: async () => (await call('requests')).requests.map(({ childId }) => childId) };
}

async function removeFor(page, name) {
  await button(page, new RegExp(`^Remove: ${name}`)).click();
  await button(page, 'Remove').click();
}

test('a request is added, and removed only after confirmation', async (t) => {
  const { page, saved } = await openRequests(t, []);
  await sees(page, 'No upcoming requests');
  await button(page, 'New request').click();
  await checkbox(page, 'Ana').click();
  await checkbox(page, /^Wednesday, March 10/).click();
  await field(page, /^Arrival time/).fill('10:15');
  await field(page, /^Reason/).fill('Dentist');
  await reviewAndConfirm(page);
  await button(page, 'Done').click();

  await button(page, /^Remove: Ana/).click();
  await button(page, 'Keep it').click();
  assert.deepEqual(await saved(), ['c1']);
  await removeFor(page, 'Ana');
  await sees(page, 'Request removed');
  await sees(page, 'No upcoming requests');
  assert.deepEqual(await saved(), []);
});

test('a swipe asks, and removes that request alone', async (t) => {
  const { page, saved } = await openRequests(t, [ANA_LATE, THEO_OUT]);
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

test('after the cutoff a request stays, and the next day it is in the past', async (t) => {
  const { page, backend, saved } = await openRequests(t, [ANA_LATE]);
  await button(page, /^Remove: Ana/).click();
  await page.waitForLoadState('networkidle');
  backend.setNow('2027-03-09T19:05:00Z');
  await button(page, 'Remove').click();
  await sees(page, 'Not removed');
  await sees(page, 'Changes closed at 2:00 PM. Contact the school.');
  await button(page, /^Remove: Ana/).waitFor({ state: 'detached' });
  assert.deepEqual(await saved(), ['c1']);

  backend.setNow('2027-03-10T14:00:00Z');
  await button(page, 'Refresh').click();
  await sees(page, 'No upcoming requests');
  await radio(page, 'Past').click();
  await sees(page, 'Reason: Dentist');
});

test('a lost reply is checked before anything is said', async (t) => {
  const { page, saved } = await openRequests(t, [ANA_LATE, THEO_OUT]);
  await page.route(ONE_REQUEST, (route) => route.abort(), { times: 1 });
  await removeFor(page, 'Ana');
  await sees(page, /doesn't show this as done so far/);

  await loseReplies(page, 'DELETE', ONE_REQUEST);
  await removeFor(page, 'Ana');
  await sees(page, 'Request removed');
  assert.deepEqual(await saved(), ['c2']);
});

test('a removal that cannot be checked is not known until a refresh settles it', async (t) => {
  const { page } = await openRequests(t, [ANA_LATE]);
  await button(page, /^Remove: Ana/).click();
  await loseReplies(page, 'DELETE', ONE_REQUEST);
  await page.route('**/api/requests', (route) => route.abort());
  await button(page, 'Remove').click();
  await sees(page, 'Not known yet');
  await sees(page, "You're offline");
  assert.equal(await text(page, /Request removed|Not removed/).count(), 0);
  assert.equal(await button(page, /^Remove: Ana/).isDisabled(), true);

  await page.unroute('**/api/requests');
  await button(page, 'Try again').click();
  await sees(page, 'No upcoming requests');
});

test('a long list is drawn a page at a time', async (t) => {
  const dates = ['15', '16', '17', '18', '19', '22', '23'].map((day) => `2027-03-${day}`);
  const { page } = await openRequests(
    t,
    dates.map((date) => ({ ...ANA_LATE, date })),
  );
  await button(page, 'Show more (2 left)').click();
  await sees(page, 'Tuesday, March 23, 2027');
  assert.equal(await button(page, /^Remove: Ana/).count(), 7);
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
