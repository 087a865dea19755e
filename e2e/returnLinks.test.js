import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp } from './support/app.js';
import {
  PARENT,
  button,
  changeFor,
  confirmButton,
  field,
  radio,
  reviewAndConfirm,
  sees,
  submitSignIn,
} from './support/steps.js';

const FIELDS = 'date=2027-03-11&option=o2&carNumber=AB12&note=Grandma';
const LINK = `/parent/change?child=c1&${FIELDS}`;
const ENDED = 'Your session has ended. Sign in again.';

const endSession = async ({ page, backend }) =>
  backend.send('signOut', undefined, await page.evaluate(() => localStorage.getItem('pickup.token')));

test('Change on another day opens that child and day after signing in, with nothing of an earlier link', async (t) => {
  const app = await openApp(t, { path: '/parent/day/2027-03-11?note=Leftover' });
  const { page, sent } = app;
  await button(page, /^Change .*Theo/).waitFor();
  await page.waitForLoadState('networkidle');
  await endSession(app);
  await changeFor(page, 'Theo');
  await sees(page, ENDED);
  await submitSignIn(page, PARENT);
  await radio(page, /^Walker/).click();
  await reviewAndConfirm(page);
  assert.deepEqual(
    sent.flat().map(({ childId, date, note }) => [childId, date, note ?? null]),
    [['c2', '2027-03-11', null]],
  );
});

test('a link whose change was sent as the session ended leaves a draft, and does not open again', async (t) => {
  const app = await openApp(t, { path: `${LINK}&review=1` });
  await confirmButton(app.page).waitFor();
  await endSession(app);
  await confirmButton(app.page).click();
  await sees(app.page, '1 change is not confirmed. It is kept as a draft.');
  await submitSignIn(app.page, PARENT);
  await sees(app.page, /^Last updated/);
  assert.equal(new URL(app.page.url()).pathname, '/parent');
});

test('a link opened while signed out is followed by its own family alone', async (t) => {
  const { page } = await openApp(t, { email: null });
  async function openAndSignIn(link, email) {
    await page.evaluate(() => localStorage.clear());
    await page.goto(link);
    await button(page, 'Sign in').click();
    await submitSignIn(page, email);
  }
  await openAndSignIn(LINK, 'neighbour@example.org');
  await button(page, /^Change .*Kofi/).waitFor();
  assert.doesNotMatch(page.url() + (await page.content()), /AB12|Grandma/);

  await openAndSignIn(`/parent/change?${FIELDS}`, 'neighbour@example.org');
  await radio(page, /^Car line/).click();
  assert.doesNotMatch(page.url() + (await page.content()), /AB12|Grandma/);

  await openAndSignIn(LINK, PARENT);
  assert.equal(await field(page, /^Car number/).inputValue(), 'AB12');
});
