import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp } from './support/app.js';
import { answerScreening } from './support/screens.js';
import {
  button,
  changeFor,
  confirmButton,
  field,
  radio,
  review,
  reviewAndConfirm,
  sees,
  storedText,
} from './support/steps.js';

test('a sample that cannot be downloaded says so, and opens on another try', async (t) => {
  const { page, context } = await openApp(t, { email: null });
  await button(page, 'Try sample family').waitFor();
  await context.setOffline(true);
  await button(page, 'Try sample family').click();
  await sees(page, /^You're offline/);
  await context.setOffline(false);
  await button(page, 'Try sample family').click();
  await button(page, 'Presets').waitFor();
});

test('every screen works in the sample family, which stores and sends nothing', async (t) => {
  const { page, context } = await openApp(t, { email: null });
  const calls = [];
  context.on('request', (request) => request.url().includes('/api') && calls.push(request.url()));
  const press = async (...names) => {
    for (const name of names) await button(page, name).click();
  };
  await press('Try sample family', 'Presets', 'New preset');
  await field(page, 'Name').fill('Other bus');
  await radio(page, /^Bus 21/).click();
  await press('Save preset');
  await sees(page, /^To use one/);
  await press('Back');

  await changeFor(page, 'Ana');
  await press('Apply preset', /^Other bus/);
  await reviewAndConfirm(page);
  await press('Done', 'Calendar', /March 9, today, has changes/, /^Restore usual/);
  await confirmButton(page).click();
  await press('Done');

  await changeFor(page, 'Theo');
  await radio(page, 'Late arrival').click();
  await field(page, 'Arrival time').fill('10');
  await field(page, 'Reason').fill('Dentist');
  await reviewAndConfirm(page);
  await press('Done', 'Back', 'Back', 'Requests', /^Remove: Theo/, 'Remove');
  await sees(page, 'Request removed');

  await press('Back', 'Routines', 'Edit the whole week', /^Show all/);
  await radio(page, /^Walker/).click();
  await review(page);
  await press('Save routine');
  await sees(page, /nothing reached a school/);
  await press('Done', 'Confirm routine');
  await sees(page, "Ana's routine is confirmed.");

  await press('Back', 'School info');
  await sees(page, '14 Maple Street, Exampleton');
  await press('Back', 'Health screening');
  await answerScreening(page, 'No', 'Yes');
  await press(/^Submit answers/);
  await sees(page, /Zoë is cleared/);

  assert.deepEqual(calls, []);
  assert.equal(await storedText(page), '');
});
