import assert from 'node:assert/strict';
import test from 'node:test';
import { eventually } from '../journeys/support/eventually.js';
import { TODAY, openApp } from './support/app.js';
import { audit } from './support/audit.js';
import { saveAtSchool } from './support/screens.js';
import {
  COPARENT,
  PARENT,
  button,
  changeFor,
  confirmButton,
  field,
  heading,
  radio,
  review,
  reviewAndConfirm,
  sees,
  storedText,
  submitSignIn,
  text,
} from './support/steps.js';

test('acceptance 1: the sample family takes a change, and leaves nothing behind', async (t) => {
  const { page } = await openApp(t, { email: null, deviceNow: '2027-12-25T23:30:00Z' });
  const apiCalls = [];
  page.on('request', (request) => request.url().includes('/api/') && apiCalls.push(request.url()));
  await button(page, 'Try sample family').click();
  for (const shown of ['Ana', 'Theo', 'Zoë', /^Sample$/]) await sees(page, shown);
  await changeFor(page, 'Ana');
  await radio(page, /^Bus 21/).click();
  await reviewAndConfirm(page);
  for (const shown of ['1 confirmed', 'nothing reached a school', /^Sample$/]) await sees(page, shown);
  assert.deepEqual([apiCalls, await storedText(page)], [[], '']);

  await page.reload();
  await button(page, 'Try sample family').click();
  await sees(page, 'Bus 12');
  assert.equal(await text(page, 'Bus 21').count(), 0);
});

test('acceptance 2: after a refresh the plans match the platform, and Last updated is now', async (t) => {
  const { page, context, backend } = await openApp(t);
  await sees(page, 'Last updated 9:00 AM');
  const coparent = await backend.signIn(COPARENT);
  await coparent('submitChanges', {
    items: [
      { key: 'k', childId: 'c2', date: TODAY, kind: 'dismissal', optionId: 'o4', note: '<b>Gran</b> {{x}}' },
    ],
  });
  assert.equal(await text(page, /^Stale/).count(), 0);

  // With no answer to the app's own refreshes, the plans grow old.
  await context.route('**/api/snapshot*', () => {});
  await context.clock.fastForward('31:30');
  backend.setNow('2027-03-09T14:32:00Z');
  await sees(page, /^Stale/);
  await context.route('**/api/snapshot*', (route) => route.continue());
  await button(page, 'Refresh').click();
  for (const shown of ['Last updated 9:32 AM', 'Walker, north gate', 'Note: <b>Gran</b> {{x}}', /^Changed$/])
    await sees(page, shown);
  assert.equal(await text(page, /^Stale/).count(), 0);
});

test('acceptance 3: at 14:05 a change for today is blocked, and tomorrow is open', async (t) => {
  const { page } = await openApp(t, { now: '2027-03-09T19:05:00Z' });
  await changeFor(page, 'Ana');
  await heading(page, 'Change plan').waitFor();
  await sees(page, 'Changes closed at 2:00 PM. Contact the school.');
  await sees(page, /Stays for Ana.*Bus 12/);
  await button(page, /^Call school/).waitFor();
  assert.equal(await radio(page, /^Bus/).count(), 0);
  await review(page);
  assert.ok(await confirmButton(page).isDisabled());

  await button(page, 'Choose dates').click();
  await page.getByRole('checkbox', { name: /March 10/ }).click();
  await radio(page, /^Bus 21/).click();
  await reviewAndConfirm(page);
  await sees(page, 'Wednesday, March 10, 2027');
  await sees(page, /^1 confirmed$/);
});

test('acceptance 7: offline, saved plans show as stale and nothing can be sent, then or on reconnecting', async (t) => {
  const { page, context, sent } = await openApp(t);
  await context.route('**/api/**', (route) => route.abort());
  await page.reload();
  for (const shown of ['Bus 12', /^Stale/, "You're offline"]) await sees(page, shown);
  await changeFor(page, 'Ana');
  await radio(page, /^Bus 21/).click();
  await review(page);
  await sees(page, "You're offline");
  assert.ok(await confirmButton(page).isDisabled());

  await context.unrouteAll();
  await context.setOffline(true);
  await context.setOffline(false);
  await text(page, "You're offline").waitFor({ state: 'hidden' });
  assert.ok(await confirmButton(page).isEnabled());
  assert.deepEqual(sent, []);
});

test('saved plans show while every request is still waiting', async (t) => {
  const { page, context } = await openApp(t);
  await context.route('**/api/**', () => {});
  await page.reload();
  await button(page, /^Change .*Zoë/).waitFor();
  assert.equal(await text(page, 'Bus 12').count(), 2);
});

test('the plans and the way to the other screens are in view without scrolling', async (t) => {
  const { page, backend } = await openApp(t);
  await saveAtSchool(backend, [
    { childId: 'c2', date: TODAY, kind: 'dismissal', optionId: 'o2', earlyTime: '13:30', carNumber: 'AB12' },
  ]);
  await button(page, 'Refresh').click();
  await sees(page, 'AB12');
  const screens = ['Calendar', 'Requests', 'Routines'];
  for (const [width, height, shown] of [
    [390, 760, ['Bus 12', 'Car line', 'Bus 7', ...screens]],
    [320, 568, ['Bus 12', ...screens]],
  ]) {
    await page.setViewportSize({ width, height });
    for (const name of shown) {
      const box = await text(page, name).first().boundingBox();
      assert.ok(box.y + box.height <= height, `${name} at ${width}×${height}`);
    }
  }
});

test('Today rolls over in the evening, and its week strip shows other days', async (t) => {
  const { page, context, backend } = await openApp(t, { now: '2027-03-12T22:58:00Z' });
  await heading(page, 'Friday, March 12').waitFor();
  backend.setNow('2027-03-12T23:00:30Z');
  await context.clock.fastForward('02:00');
  await heading(page, 'Monday, March 15').waitFor();
  for (const shown of ['Next school day', 'Changes close at 2:00 PM', 'Chicago time'])
    await sees(page, shown);
  await button(page, 'Later dates').click();
  await button(page, /March 26/).click();
  await sees(page, 'No school: Spring holiday');
  assert.equal(await button(page, /^Change plan/).count(), 1);
});

test('the week strip turns with a swipe, and shows four weeks unfolded', async (t) => {
  const { page } = await openApp(t);
  await page.locator('[aria-hidden=true] [aria-label*="March 15"]').waitFor({ state: 'attached' });
  const { x, y } = await button(page, /March 12/).boundingBox();
  // The library attaches its gesture a moment after it draws the pages, so a first swipe can come too soon.
  await eventually(async () => {
    await page.mouse.move(x + 20, y + 20);
    await page.mouse.down();
    await page.mouse.move(x - 240, y + 20, { steps: 12 });
    await page.mouse.up();
    await heading(page, 'Monday, March 15').waitFor({ timeout: 8000 });
  });
  await sees(page, 'Mar 15 – Mar 19');
  await page.setViewportSize({ width: 840, height: 844 });
  await sees(page, 'Mar 8 – Apr 2');
  assert.equal(await button(page, /^\w+day, (March|April) \d/).count(), 20);
});

test('each way that signing in fails has its own message, and a link waits for the sign-in', async (t) => {
  const { page, context } = await openApp(t, { email: null, path: `/parent/change?child=c2&date=${TODAY}` });
  await button(page, 'Sign in').click();
  await submitSignIn(page, PARENT, 'not-the-password');
  await sees(page, "don't match");
  await submitSignIn(page, 'staff@example.org');
  await sees(page, 'no parent account');
  await context.setOffline(true);
  await submitSignIn(page, PARENT);
  await sees(page, "You're offline");
  assert.equal(await field(page, 'Email').inputValue(), PARENT);
  await context.setOffline(false);
  await submitSignIn(page, ' Parent@Example.org ', 'example-parent-1');
  await page.getByRole('checkbox', { name: 'Theo', checked: true }).waitFor();
  await button(page, 'Back').click();
  await heading(page, 'Tuesday, March 9').waitFor();
});

for (const locale of ['en-US', 'es-US']) {
  test(`Welcome, Sign-in and Today pass the audit at 320 wide in ${locale}`, async (t) => {
    const { page } = await openApp(t, { email: null, width: 320, locale });
    await heading(page, 'School Pickup').waitFor();
    await audit(page);
    await button(page, /^(Sign in|Iniciar sesión)$/).click();
    await field(page, /^(Email|Correo)/).fill('x');
    await button(page, /^(Sign in|Iniciar sesión)$/).click();
    await audit(page);
    await submitSignIn(page, PARENT);
    await sees(page, 'Bus 7');
    await audit(page);
  });
}
