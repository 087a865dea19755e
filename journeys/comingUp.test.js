import assert from 'node:assert/strict';
import { addDays } from '@school-pickup/core/calendar/dates';
import { journey } from './support/journey.js';

const A = 'parent@example.org';
const weekly = (first, count, item) =>
  Array.from({ length: count }, (_, week) => ({ date: addDays(first, 7 * week), ...item }));
const saveRuns = ({ backend }) =>
  backend.save(
    A,
    ...['c1', 'c2'].flatMap((childId) => weekly('2027-03-16', 10, { childId, optionId: 'o4' })),
    ...weekly('2027-03-15', 6, {
      kind: 'leaveReturn',
      optionId: null,
      leaveTime: '10:00',
      returnTime: '11:00',
    }),
  );

async function confirm(app) {
  await app.press(/^Confirm/);
  await app.press('Done');
}

journey(
  'Coming up lists runs, and a run is changed or taken back whole',
  { before: saveRuns },
  async ({ app, backend }) => {
    await app.press('Calendar');
    await app.press(/^Change: Ana and Theo, Tuesdays, Mar\s16 to May\s18: 10 days, Walker/);
    await app.choose(/^Bus 21/);
    await app.press(/^Review/);
    await confirm(app);
    assert.equal((await backend.listed('c2', '2027-05-18')).option, 'Bus 21');

    await app.press(/^Change: Ana, Mondays/);
    await app.has('textbox', /^Leave time/, { value: '10:00 AM' });
    await app.type(/^Return time/, '11:30');
    await app.press(/^Review/);
    await confirm(app);

    await app.press(/^Take back: Ana, Mondays.*6 days.*returns 11:30/);
    await confirm(app);
    await app.press(/^Take back: Ana and Theo/);
    await confirm(app);
    await app.sees('No changes, requests or alerts are ahead.');
    assert.deepEqual((await backend.call(A, 'requests')).requests, []);
    assert.equal((await backend.listed('c1', '2027-04-13')).option, 'Bus 12');
  },
);
