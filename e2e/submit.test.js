import assert from 'node:assert/strict';
import test from 'node:test';
import { datesFrom, weekdayOf } from '@school-pickup/core/calendar/dates';
import { TODAY, openApp } from './support/app.js';
import { editorLink, largeFamilyFile } from './support/largeFamily.js';
import {
  PARENT,
  button,
  changeFor,
  confirmButton,
  field,
  fieldState,
  heading,
  radio,
  review,
  sees,
  storedText,
  submitSignIn,
  text,
} from './support/steps.js';

const CHANGES = '**/api/changes';
const REFRESH = '**/api/snapshot?*';

async function reviewBus21(t, options) {
  const app = await openApp(t, options);
  await changeFor(app.page, 'Ana');
  await radio(app.page, /^Bus 21/).click();
  await review(app.page);
  return app;
}

async function changedPlans(backend, to = TODAY) {
  const { plans } = await (await backend.signIn(PARENT))('plans', { from: TODAY, to });
  return plans.filter(({ isUsual }) => !isUsual);
}

/** The next request reaches the backend; `then` decides what the app hears. */
const tamper = (page, then) =>
  page.route(CHANGES, async (route) => then(route, await (await route.fetch()).json()), { times: 1 });

test('a double tap on Confirm writes once, and one on Review stays on Review', async (t) => {
  const { page, sent } = await openApp(t);
  await changeFor(page, 'Ana');
  await radio(page, /^Bus 21/).click();
  await button(page, 'Review').dblclick();
  await sees(page, 'Nothing has been sent yet');
  assert.deepEqual(sent, []);
  await confirmButton(page).evaluate((element) => [element.click(), element.click()]);
  await sees(page, '1 confirmed');
  assert.equal(sent.length, 1);
});

test('a lost reply is not known, then confirmed by look-up, with one write', async (t) => {
  const { page, sent } = await reviewBus21(t);
  await page.route('**/api/changes?*', (route) => route.abort(), { times: 1 });
  await tamper(page, (route) => route.abort());
  await confirmButton(page).click();
  for (const shown of ["1 waiting for the school's reply", 'may have been saved']) await sees(page, shown);
  await button(page, /^Call school/).waitFor();
  assert.equal(await text(page, /You're offline|Confirmed/).count(), 0);
  await button(page, /^Check again/).click();
  await sees(page, '1 confirmed');
  assert.equal(sent.length, 1);
});

test('after a kill in mid-send the key is looked up, and nothing is sent again', async (t) => {
  const { page, context, sent } = await reviewBus21(t);
  const saved = new Promise((resolve) => tamper(page, resolve));
  await confirmButton(page).click();
  await saved;
  assert.ok((await storedText(page)).includes(sent[0][0].key));
  await page.close();

  const relaunched = await context.newPage();
  await relaunched.route('**/api/changes?*', (route) => route.abort(), { times: 1 });
  await relaunched.goto('/');
  await sees(relaunched, 'may have been saved');
  await button(relaunched, /^Check again/).click();
  await sees(relaunched, 'The school has your change');
  await sees(relaunched, /^Bus 21$/);
  assert.equal(sent.length, 1);
});

test('a Wi-Fi login page confirms nothing; sent again, the item keeps its key unless it is edited', async (t) => {
  const { page, sent } = await reviewBus21(t);
  await page.route(
    CHANGES,
    (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Welcome</h1>' }),
    { times: 2 },
  );
  for (const edit of [false, true]) {
    await confirmButton(page).click();
    await sees(page, 'The school has no record of this change');
    await button(page, /^Edit/).click();
    if (edit) await field(page, /^Note/).fill('With Sam');
    await review(page);
  }
  await confirmButton(page).click();
  await sees(page, '1 confirmed');
  const [first, second, third] = sent.map(([item]) => item.key);
  assert.deepEqual([second === first, third === first], [true, false]);
  await button(page, 'Done').click();
  assert.equal(await text(page, /no record|hasn't reached/).count(), 0);
});

test('a change that arrives after an empty look-up cannot be discarded, and is found', async (t) => {
  const { page, context, backend, sent } = await reviewBus21(t);
  await page.route(CHANGES, (route) => route.abort(), { times: 1 });
  await confirmButton(page).click();
  await button(page, 'Done').click();
  await sees(page, 'may still be saved');
  assert.equal(await button(page, /^Discard/).count(), 0);

  await (
    await backend.signIn(PARENT)
  )('submitChanges', { items: sent[0] });
  await page.waitForFunction(() => !document.querySelector('[aria-busy=true]'));
  await context.clock.fastForward(16_000);
  await sees(page, /^Bus 21$/);
  assert.equal(await text(page, /no record|hasn't reached/).count(), 0);
});

test('results that are missing, reordered or about another plan confirm only what matches', async (t) => {
  const { page } = await openApp(t, {
    path: editorLink(['c1', 'c2'], [TODAY, '2027-03-10'], '&option=o3&review=1'),
  });
  await page.route('**/api/changes?*', (route) => route.abort());
  await tamper(page, (route, { results: [a, b, , d] }) =>
    route.fulfill({ json: { results: [d, { ...b, plan: { ...b.plan, optionId: 'o1' } }, a] } }),
  );
  await confirmButton(page).click();
  await sees(page, "2 confirmed, 1 failed, 1 waiting for the school's reply");
});

test('when the cutoff passes on Review, Confirm is disabled', async (t) => {
  const { page, context, backend } = await reviewBus21(t, { now: '2027-03-09T18:58:00Z' });
  assert.ok(await confirmButton(page).isEnabled());
  await backend.setNow('2027-03-09T19:00:00Z');
  await context.clock.fastForward('02:00');
  await sees(page, /Stays for Ana.*Bus 12/);
  assert.ok(await confirmButton(page).isDisabled());
});

test("the server's clock decides when the device's is 20 minutes, or years, off", async (t) => {
  for (const deviceNow of ['2027-03-09T19:10:00Z', '2020-01-01T00:00:00Z']) {
    const { page } = await reviewBus21(t, { now: '2027-03-09T18:50:00Z', deviceNow });
    await confirmButton(page).click();
    await sees(page, '1 confirmed');
  }
  const { page } = await openApp(t, { now: '2027-03-09T19:05:00Z', deviceNow: '2027-03-09T18:45:00Z' });
  await changeFor(page, 'Ana');
  await sees(page, /Stays for Ana/);
});

for (const timezoneId of ['Asia/Tokyo', 'Pacific/Honolulu']) {
  test(`a device in ${timezoneId} changes the school's day at the school's time`, async (t) => {
    const { page, backend } = await openApp(t, {
      timezoneId,
      now: timezoneId === 'Asia/Tokyo' ? '2027-03-09T16:00:00Z' : '2027-03-09T07:00:00Z',
    });
    await heading(page, 'Tuesday, March 9').waitFor();
    await changeFor(page, 'Ana');
    await radio(page, /^Car line/).click();
    await field(page, /^Early time/).fill('2:30');
    assert.equal((await fieldState(field(page, /^Early time/))).line, 'Leaves at 2:30 PM · New York time');
    await review(page);
    await confirmButton(page).click();
    await sees(page, '1 confirmed');
    assert.equal((await changedPlans(backend))[0].earlyTime, '14:30');
  });
}

test('a slow refresh that lands after a confirm does not bring the old plan back', async (t) => {
  const { page } = await openApp(t);
  await changeFor(page, 'Ana');
  await radio(page, /^Bus 21/).click();
  const held = new Promise((resolve) => {
    // Without its revision, the request gets every plan and not merely "unchanged".
    const fetchAll = (route) =>
      route.fetch({
        url: route
          .request()
          .url()
          .replace(/&revision=.*/, ''),
      });
    page.route(REFRESH, async (route) => resolve({ route, response: await fetchAll(route) }), { times: 1 });
  });
  await review(page);
  const { route, response } = await held;
  await page.route(REFRESH, (next) => next.abort());
  await confirmButton(page).click();
  await button(page, 'Done').click();
  await route.fulfill({ response });
  await sees(page, /^Stale/);
  assert.equal(await text(page, /^Bus 21$/).count(), 1);
});

const endSession = async (page, backend) =>
  backend.send('signOut', undefined, await page.evaluate(() => localStorage.getItem('pickup.token')));

test('a 401 between the parts of a large batch keeps the rest as drafts, to be sent together', async (t) => {
  const file = largeFamilyFile({ children: 8 });
  const dates = datesFrom('2027-03-10', 100)
    .filter((date) => weekdayOf(date) <= 5 && date !== '2027-03-26')
    .slice(0, 64);
  const path = editorLink(
    file.children.map(({ id }) => id),
    dates,
    '&option=o3&review=1',
  );
  const { page, backend, sent } = await openApp(t, { file, path });
  await tamper(page, async (route, json) => {
    await endSession(page, backend);
    await route.fulfill({ json });
  });
  await button(page, 'Confirm 512 changes').click();
  await sees(page, '12 changes are not confirmed');
  assert.equal((await changedPlans(backend, dates.at(-1))).length, 500);

  await submitSignIn(page, PARENT);
  await button(page, /^Send 12 again/)
    .first()
    .click();
  assert.deepEqual(
    sent.map((items) => items.length),
    [500, 12],
  );
  await confirmButton(page).click();
  await sees(page, '12 confirmed');
  assert.equal((await changedPlans(backend, dates.at(-1))).length, 512);
});

test('what was typed survives a session that ends in mid-edit', async (t) => {
  const { page, context, backend, sent } = await openApp(t);
  await changeFor(page, 'Ana');
  await field(page, /^Note/).fill('Gran collects');
  await endSession(page, backend);
  await context.setOffline(true);
  await context.setOffline(false);
  await submitSignIn(page, PARENT);
  assert.equal(await field(page, /^Note/).inputValue(), 'Gran collects');
  assert.deepEqual(sent, []);
});
