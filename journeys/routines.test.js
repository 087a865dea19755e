import assert from 'node:assert/strict';
import { journey } from './support/journey.js';

const A = 'parent@example.org';
const SAVE = 'PUT /routines';

async function reviewTuesdays(app) {
  await app.press('Routines');
  await app.press(/^Tuesday(?!,)/);
  await app.press(/^Show all/);
  await app.choose(/^Bus 21/);
  await app.press(/^Review/);
}

journey(
  'a routine names the dates that keep their own change, and Today is stale until its plans are in',
  {
    before: ({ backend }) =>
      backend.save(A, ...['03-16', '03-17'].map((day) => ({ date: `2027-${day}`, optionId: 'o4' }))),
  },
  async ({ app, backend, network }) => {
    await reviewTuesdays(app);
    await app.sees(/^Tuesday, March\s16$/);
    await app.doesNotSee(/March\s17/);
    const plans = network.holdRequest('GET /snapshot', { times: Infinity });
    await app.press('Save routine');
    await app.press('Done');
    await app.has('heading', 'Routines');
    await app.press('Back');
    await app.has('button', /^Change .*Ana/);
    await app.sees(/^Stale/);
    network.mend();
    plans.release();
    await app.sees('Was: Bus 12');
    await app.doesNotSee(/^Stale/);
    assert.equal((await backend.listed('c1')).changed, true);
  },
);

journey(
  'a routine whose reply was lost is shown as saved once the school is seen to have it',
  async ({ app, network, clock }) => {
    await reviewTuesdays(app);
    network.loseReply(SAVE);
    network.answer('GET', 500, { times: Infinity });
    await app.press('Save routine');
    await app.sees(/may have been saved/);
    await app.press('Back to editing');
    network.mend();
    await clock.set('2027-03-09T14:02:00Z');
    await app.sees('The school has saved the routine that you sent.');

    await app.press(/^Show all/);
    await app.choose(/^Walker/);
    await app.press(/^Review/);
    await app.doesNotSee(/Someone else/);
    await app.press('Save routine');
    await app.has('heading', 'Routine saved');
  },
);

journey(
  "one weekday's note does not spread to another that is ticked",
  {
    before: ({ backend }) =>
      backend.call(A, 'saveRoutines', {
        routines: [{ childId: 'c1', weekday: 2, optionId: 'o2', note: 'Grandma collects' }],
      }),
    link: '/parent/routines/edit?child=c1&weekday=2',
  },
  async ({ app }) => {
    await app.has('textbox', /^Note/, { value: 'Grandma collects' });
    await app.tick('Wednesday');
    await app.has('textbox', /^Note/, { value: '' });
  },
);
