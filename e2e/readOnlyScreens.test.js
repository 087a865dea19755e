import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY, openApp } from './support/app.js';
import { LATE, saveAtSchool } from './support/screens.js';
import { button, sees } from './support/steps.js';

test('after the session ends, the saved plans show and no screen can change them', async (t) => {
  const { page, backend } = await openApp(t);
  await saveAtSchool(backend, [
    { childId: 'c1', date: TODAY, ...LATE },
    { childId: 'c1', date: TODAY, kind: 'dismissal', optionId: 'o3' },
  ]);
  await button(page, 'Refresh').click();
  await sees(page, 'Reason: Dentist');
  await page.route('**/api/**', (route) => route.fulfill({ status: 401, json: { code: 'session_expired' } }));
  await button(page, 'Refresh').click();
  await button(page, /saved plans/i).click();

  const locked = {
    Requests: [/^Remove: Ana/, 'New request'],
    Routines: ['Edit the whole week', 'Confirm routine'],
    Presets: ['New preset'],
    'Health screening': [],
  };
  for (const [screen, names] of Object.entries(locked)) {
    await button(page, screen).click();
    await sees(page, 'Sign in again to make changes.');
    for (const name of names) assert.equal(await button(page, name).isDisabled(), true, `${screen}: ${name}`);
    await button(page, 'Back').click();
  }

  await button(page, 'Calendar').click();
  await button(page, /March 9, today/).click();
  await sees(page, 'Bus 21');
  assert.equal(await button(page, /^(Change|Restore)/).count(), 0);
});
