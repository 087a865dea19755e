import assert from 'node:assert/strict';
import { COPARENT, PARENT, TOMORROW, journey } from './support/journey.js';

const ANA_LATE = { kind: 'late', arriveTime: '10:15', reason: 'Dentist' };
const THEO_OUT = {
  childId: 'c2',
  date: TOMORROW,
  kind: 'leaveReturn',
  leaveTime: '11:00',
  returnTime: '12:30',
};
const REMOVAL = 'DELETE /requests';

const startingWith = (...items) => ({
  before: ({ backend }) => backend.save(PARENT, ...items),
  link: '/parent/requests',
});

const savedFor = async (backend) =>
  (await backend.call(PARENT, 'requests')).requests.map(({ childId }) => childId);

const askToRemove = (app, name) => app.press(new RegExp(`^Remove: ${name}`));

async function remove(app, name) {
  await askToRemove(app, name);
  await app.press('Remove');
}

journey('a request is added, and removed only after confirmation', async ({ app, backend }) => {
  await app.press('Requests');
  await app.sees('No upcoming requests');
  await app.press('New request');
  await app.tick(/^Ana/);
  await app.tick(/^Wednesday, March 10/);
  await app.type(/^Arrival time/, '10:15');
  await app.type(/^Reason/, 'Dentist');
  await app.press(/^Review/);
  await app.press(/^Confirm/);
  await app.press('Done');

  await askToRemove(app, 'Ana');
  await app.press('Keep it');
  assert.deepEqual(await savedFor(backend), ['c1']);
  await remove(app, 'Ana');
  await app.sees('Request removed');
  await app.sees('No upcoming requests');
  assert.deepEqual(await savedFor(backend), []);
});

journey(
  'a request that the other parent replaced is not removed, and one that they removed is',
  startingWith(ANA_LATE, THEO_OUT),
  async ({ app, backend }) => {
    await remove(app, 'Theo');
    await app.sees('Request removed');

    await askToRemove(app, 'Ana');
    const [{ request }] = await backend.save(COPARENT, {
      ...ANA_LATE,
      arriveTime: '11:30',
      reason: 'Doctor',
    });
    await app.press('Remove');
    await app.sees('Not removed');
    await app.sees('was replaced from another device');
    await app.sees('Doctor');
    await app.doesNotSee('Request removed');
    assert.deepEqual(await savedFor(backend), ['c1']);

    await askToRemove(app, 'Ana');
    await backend.call(COPARENT, 'removeRequest', { id: request.id });
    await app.press('Remove');
    await app.sees('Request removed');
    await app.sees('No upcoming requests');
  },
);

journey(
  'after the cutoff a request stays, and the next day it is in the past',
  startingWith(ANA_LATE),
  async ({ app, backend, clock }) => {
    await askToRemove(app, 'Ana');
    await clock.setServer('2027-03-09T19:05:00Z');
    await app.press('Remove');
    await app.sees('Not removed');
    await app.sees('closed at 2:00 PM. Contact the school.');
    await app.lacks('button', /^Remove: Ana/);
    assert.deepEqual(await savedFor(backend), ['c1']);

    await clock.set('2027-03-10T14:00:00Z');
    await app.pullToRefresh();
    await app.sees('No upcoming requests');
    await app.choose('Past');
    await app.sees('Dentist');
  },
);

journey(
  'a removal without a reply is checked before anything is said',
  startingWith(ANA_LATE, THEO_OUT),
  async ({ app, backend, network }) => {
    network.loseRequest(REMOVAL);
    await remove(app, 'Ana');
    await app.sees("doesn't show this as done so far");

    network.loseReply(REMOVAL);
    await remove(app, 'Ana');
    await app.sees('Request removed');
    assert.deepEqual(await savedFor(backend), ['c2']);

    await askToRemove(app, 'Theo');
    network.loseReply(REMOVAL);
    network.loseRequest('GET /requests');
    const refresh = network.holdRequest('GET');
    await app.press('Remove');
    await app.sees('Not known yet');
    await app.doesNotSee(/Request removed|Not removed/);
    refresh.release();
    await app.sees('No upcoming requests');
    await app.doesNotSee('Not known yet');
  },
);

const APRIL = [5, 12, 19, 26].flatMap((monday) =>
  [0, 1, 2, 3, 4].map((offset) => `2027-04-${String(monday + offset).padStart(2, '0')}`),
);

journey(
  'a long list of requests scrolls to its last',
  startingWith(...APRIL.map((date) => ({ ...ANA_LATE, date }))),
  async ({ app }) => {
    await app.has('button', /^Remove: Ana, Monday, April 5/);
    await app.scrollToEnd();
    await app.has('button', /^Remove: Ana, Friday, April 30/);
  },
);
