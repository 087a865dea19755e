import assert from 'node:assert/strict';
import { PARENT, TOMORROW, journey } from './support/journey.js';
import { confirm } from './support/reviewing.js';

/** Sends the form's `count` changes and undoes them, and gives their items. With Done, the job takes `taps`. */
async function finish({ app, network, backend }, count, taps) {
  await app.press(count > 1 ? `Review ${count} changes` : 'Review');
  await confirm(app, `${count} confirmed`);
  await app.has('button', 'Done');
  const tapsBeforeDone = app.taps;
  assert.equal(tapsBeforeDone + 1, taps);
  const items = network.sent('POST /changes').flatMap((body) => body.items);

  await app.press(/^Undo/);
  await confirm(app, `${count} confirmed`);
  await app.press('Done');
  assert.equal(app.taps - tapsBeforeDone, 3);
  const { plans, requests } = await backend.call(PARENT, 'snapshot', {
    from: '2027-01-01',
    to: '2027-06-30',
  });
  assert.deepEqual([plans.filter(({ isUsual }) => !isUsual), requests], [[], []]);
  return items;
}

journey('a two-week trip for two children takes 10 taps, and says what it skipped', async (world) => {
  const { app } = world;
  await app.press(/^Change .*Ana/);
  await app.tick('Theo');
  await app.press('Repeat');
  await app.press(/^From/);
  await app.press(/^Monday, March 15/);
  await app.press(/^Friday, March 26/);
  await app.sees('Fri, Mar 26 · No school: Spring holiday');
  await app.choose(/^Absent/);
  const items = await finish(world, 18, 10);
  assert.deepEqual([items[0].date, items.at(-1).date], ['2027-03-15', '2027-03-25']);
});

journey('ten Tuesdays take 8 taps', async (world) => {
  const { app } = world;
  await app.press(/^Change .*Ana/);
  await app.choose(/^Walker/);
  await app.press('Repeat');
  await app.tick('Tuesdays');
  await app.choose('10 weeks');
  await app.sees('Tuesdays, Mar 9 to May 11: 10 days');
  await finish(world, 10, 8);
});

journey('a weekly leave and return until June takes 10 taps and no typing', async (world) => {
  const { app } = world;
  await app.press(/^Change .*Ana/);
  await app.choose('Leave and return');
  await app.sees('New request');
  await app.press('10 AM, Leave time');
  await app.press('11 AM, Return time');
  await app.press('Repeat');
  await app.tick('Fridays');
  await app.choose('End of the school year');
  const { date, leaveTime, returnTime } = (await finish(world, 13, 10)).at(-1);
  assert.deepEqual([date, leaveTime, returnTime], ['2027-06-11', '10:00', '11:00']);
});

journey(
  'alternate weeks from January to June take 8 taps',
  { now: '2027-01-04T14:00:00Z' },
  async (world) => {
    const { app } = world;
    await app.press(/^Change .*Ana/);
    await app.choose(/^Bus 21/);
    await app.press('Repeat');
    await app.toggle('Alternate weeks');
    await app.choose('End of the school year');
    const dates = (await finish(world, 60, 8)).map(({ date }) => date);
    assert.deepEqual(dates.slice(4, 6), ['2027-01-08', '2027-01-18']);
  },
);

journey('a repeat follows the holidays of a child who is added to it', async ({ app }) => {
  await app.press(/^Change .*Ana/);
  await app.press('Repeat');
  await app.tick('Fridays');
  await app.choose('4 weeks');
  await app.tick('Zoë');
  await app.sees('Fri, Mar 26 · Ana · No school: Spring holiday');
  await app.has('button', 'Review 7 changes');
});

journey('ticking tomorrow says that two dates are ticked, and offers it alone', async (world) => {
  const { app } = world;
  await app.press(/^Change .*Ana/);
  await app.tick(/March 10/);
  await app.sees('2 dates ticked');
  await app.has('button', 'Review 2 changes');
  await app.press('Only Mar 10');
  await app.choose(/^Bus 21/);
  assert.equal((await finish(world, 1, 7))[0].date, TOMORROW);
});
