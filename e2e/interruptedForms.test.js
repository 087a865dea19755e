import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY, openApp } from './support/app.js';
import { answerScreening } from './support/screens.js';
import { PARENT, button, field, radio, sees, storedText, submitSignIn } from './support/steps.js';

const CAR_LINE = {
  async fill(page) {
    await radio(page, /^Car line/).click();
    await field(page, /^Car number/).fill('kept42');
  },
  isKept: async (page) => (await field(page, /^Car number/).inputValue()) === 'kept42',
};

const FORMS = {
  'the Change Editor': { path: `/parent/change?child=c1&date=${TODAY}`, ...CAR_LINE },
  'the routine editor': { path: '/parent/routines/edit?child=c1&weekday=1&option=o2', ...CAR_LINE },
  'the preset editor': { path: '/parent/presets/edit', ...CAR_LINE },
  'Health Screening': {
    path: '/parent/health',
    fill: (page) => answerScreening(page, 'Yes'),
    isKept: (page) => radio(page, 'Yes').first().isChecked(),
  },
};

/** Fills the form, and then the session ends behind the app's back and a refresh finds out. */
async function interrupt(t, { path, fill }) {
  const app = await openApp(t, { path });
  const { page, backend, context } = app;
  await fill(page);
  await backend.send('signOut', undefined, await page.evaluate(() => localStorage.getItem('pickup.token')));
  await context.setOffline(true);
  await context.setOffline(false);
  await sees(page, 'Your session has ended. Sign in again.');
  return app;
}

for (const [name, form] of Object.entries(FORMS)) {
  test(`${name} reopens as it was left after the session expires`, async (t) => {
    const { page, sent } = await interrupt(t, form);
    assert.doesNotMatch(await storedText(page), /kept42/i);
    await submitSignIn(page, PARENT);
    assert.equal(await form.isKept(page), true);
    await button(page, 'Back').click();
    await button(page, 'Discard').waitFor();
    assert.deepEqual(sent, []);
  });
}

test("one account's unsent form never opens for another", async (t) => {
  const { page } = await interrupt(t, FORMS['the preset editor']);
  await submitSignIn(page, 'neighbour@example.org');
  await button(page, 'Presets').click();
  await button(page, 'New preset').click();
  await radio(page, /^Car line/).waitFor();
  assert.equal(await field(page, /^Car number/).count(), 0);
});

test("yesterday's unsent health answers are not offered for today", async (t) => {
  const form = FORMS['Health Screening'];
  const { page, backend } = await interrupt(t, form);
  await backend.setNow('2027-03-10T14:00:00Z');
  await submitSignIn(page, PARENT);
  await sees(page, 'Wednesday, March 10, 2027');
  assert.equal(await form.isKept(page), false);
});

test("unsent health answers give way to another parent's result", async (t) => {
  const { page, backend } = await interrupt(t, FORMS['Health Screening']);
  const call = await backend.signIn(PARENT);
  const [{ childId, questions }] = (await call('screenings')).screenings;
  await call('submitScreening', {
    childId,
    answers: Object.fromEntries(questions.map(({ id }) => [id, true])),
  });
  await submitSignIn(page, PARENT);
  await sees(page, 'Not cleared');
  assert.equal(await radio(page, 'Yes').count(), 0);
});
