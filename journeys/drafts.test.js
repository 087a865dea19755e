// Sends that the network, the session or the app's own end cut short.
import assert from 'node:assert/strict';
import { COPARENT, PARENT, TODAY, TOMORROW, journey } from './support/journey.js';
import { SEND, changeLink, chooseFor, confirm, officeHas, openReview } from './support/reviewing.js';

const WAITING = "1 waiting for the school's reply";
const THREE_DATES = [TODAY, TOMORROW, '2027-03-12'];

async function switchApps(app) {
  await app.background();
  await app.foreground();
}

/** Sends Walker, which gets lost. The function that this gives makes it arrive after all. */
async function loseWalker({ app, backend, network }) {
  await chooseFor(app, 'Ana', /^Walker/);
  await app.press(/^Review/);
  network.loseRequest(SEND);
  await confirm(app, WAITING);
  await app.sees('Not changed so far: still Bus 12');
  return async () => (await backend.call(PARENT, 'submitChanges', network.sent(SEND)[0])).results[0];
}

journey('a lost reply is told as saved, and since changed', async ({ app, backend, network }) => {
  await chooseFor(app, 'Ana', /^Car line/);
  await app.press(/^Review/);
  network.loseReply(SEND);
  network.loseRequest('GET /changes', { times: Infinity });
  await confirm(app, WAITING);
  await network.goOffline();
  await backend.save(COPARENT, { optionId: 'o3' });
  network.mend();
  await network.goOnline();

  await app.sees('Saved, and since changed to Bus 21');
  await app.sees('Changed by another parent');
  await app.doesNotSee(/^Confirmed$|The school has your/);
  await app.lacks('button', 'Undo');
  await officeHas(backend, 'Bus 21');
});

journey('a change that arrives while it is being edited is told, and leaving asks nothing', async (world) => {
  const { app, backend, network } = world;
  const arrive = await loseWalker(world);
  await app.press('Edit');
  await app.has('radio', /^Walker/, { checked: true });
  await arrive();
  await switchApps(app);
  await app.sees('The school has your change');

  await app.press('Back');
  await app.press('OK');
  await app.doesNotSee(/The school has your change|haven't been sent/);
  await app.sees(/^Walker, north gate$/);
  await officeHas(backend, 'Walker, north gate');
  assert.equal(network.sent(SEND).length, 1);
});

journey('a change that arrives after a later one was made and undone fails', async (world) => {
  const { app, backend } = world;
  const arrive = await loseWalker(world);
  await app.press('Edit');
  await app.press(/^Show all/);
  await app.choose(/^Bus 21/);
  await app.press(/^Review/);
  await confirm(app, '1 confirmed');
  await app.press('Undo');
  await confirm(app, '1 confirmed');
  await app.press('Done');

  assert.equal((await arrive()).code, 'plan_changed');
  await app.has('button', /^Change .*Ana/);
  await app.doesNotSee(/Walker|Bus 21/);
  await officeHas(backend, 'Bus 12');
});

journey(
  'a draft shows on its own date, Today points to it, and it ends with that day',
  { link: changeLink(['c1'], [TOMORROW], 'option=o3') },
  async ({ app, backend, network, clock }) => {
    await app.has('radio', /^Bus 21/, { checked: true });
    await openReview({ app, network });
    await backend.save(COPARENT, { date: TOMORROW, optionId: 'o4' });
    await confirm(app, '1 failed');
    await app.press('Done');
    await app.sees('Ana · Wednesday, March 10');
    await app.doesNotSee('Not changed');
    await app.press('See details');
    await app.sees('Not changed: still Walker');
    await app.press('Done');

    await clock.set('2027-03-10T14:00:00Z');
    await switchApps(app);
    await app.has('button', /^Discard: Ana/);
    await app.sees('Not changed: still Walker');
    await officeHas(backend, 'Walker, north gate', 'c1', TOMORROW);

    await clock.set('2027-03-11T14:00:00Z');
    await switchApps(app);
    await app.doesNotSee(/Not changed|wasn't saved/);
  },
);

journey(
  'nine changes at two schools get a 500 and then an ended session, and one Review sends them all again',
  { link: changeLink(['c1', 'c2', 'c3'], THREE_DATES, 'school=maple&option=o3') },
  async ({ app, backend, network }) => {
    await app.choose(/^After-school care/);
    await app.press(/^Review/);
    network.answer(SEND, 500);
    await confirm(app, "9 waiting for the school's reply");

    await app.press(/^Send 9 again/);
    network.answer(SEND, 401, { body: { code: 'session_expired', message: 'Ended' } });
    await app.press('Confirm 9 changes');
    await app.signIn(PARENT, 'example-parent-1');

    await app.press('Send 9 again…');
    await app.has('button', 'Confirm 9 changes');
    assert.equal(network.sent(SEND).length, 2);
    await confirm(app, '9 confirmed');
    const [first, , last] = network.sent(SEND);
    assert.deepEqual(last, first);
    for (const date of THREE_DATES) {
      await officeHas(backend, 'Bus 21', 'c2', date);
      await officeHas(backend, 'After-school care', 'c3', date);
    }
    await app.press('Done');
    await app.has('button', /^Change .*Ana/);
    await app.lacks('button', /^Send|^See details/);
  },
);

journey('closed at Confirm, the app opens with the outcome at the top of Today', async (world) => {
  const { app, backend, network } = world;
  await app.open(changeLink(['c1'], ['2027-03-16'], 'option=o3&review=1'));
  const reply = network.holdReply(SEND);
  await app.press(/^Confirm/);
  await reply.reached();
  await app.relaunch();

  await app.sees('The school has your change');
  await app.sees('Ana · Tuesday, March 16');
  await app.press('See details');
  await app.sees(/^Bus 21$/);
  await app.press('Done');
  await app.has('button', /^Change .*Ana/);
  await app.doesNotSee('The school has your change');
  await officeHas(backend, 'Bus 21', 'c1', '2027-03-16');
  assert.equal(network.sent(SEND).length, 1);
});
