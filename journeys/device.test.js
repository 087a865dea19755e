import assert from 'node:assert/strict';
import { COPARENT, eventually, journey } from './support/journey.js';

async function typeCarNumber(app) {
  await app.press(/^Change .*Ana/);
  await app.choose(/^Car line/);
  await app.type(/^Car number/, 'AB12');
}

const keepsCarNumber = (app) => app.has('textbox', /^Car number/, { value: 'AB12' });

journey(
  "acceptance 2: a pull, or coming back to the app, shows the other parent's change",
  async ({ app, backend }) => {
    await backend.save(COPARENT, { optionId: 'o3' });
    await app.pullToRefresh();
    await app.sees('Bus 21');

    await app.background();
    await backend.save(COPARENT, { optionId: 'o4' });
    await app.foreground();
    await app.sees('Walker, north gate');
  },
);

journey(
  "the system's Back steps from Review to the form, and asks before discarding it",
  async ({ app, network }) => {
    await typeCarNumber(app);
    await app.press(/^Review/);
    await app.has('button', /^Confirm/);
    await app.back();
    await keepsCarNumber(app);

    await app.back();
    await app.press('Keep editing');
    await keepsCarNumber(app);
    await app.back();
    await app.press('Discard');
    await app.has('button', /^Change .*Ana/);
    assert.deepEqual(network.sent('POST /changes'), []);
  },
);

journey('a form outlasts folding and the background, but not the cutoff', async ({ app, clock, network }) => {
  await typeCarNumber(app);
  await app.unfold();
  await keepsCarNumber(app);
  await app.fold();
  await app.background();
  await clock.set('2027-03-09T18:30:00Z');
  await app.foreground();
  await keepsCarNumber(app);
  await app.press(/^Review/);
  await app.has('button', /^Confirm/, { disabled: false });

  await app.background();
  await clock.set('2027-03-09T19:05:00Z');
  await app.foreground();
  await app.has('button', /^Confirm/, { disabled: true });
  await app.sees(/Contact the school/);
  assert.deepEqual(network.sent('POST /changes'), []);
});

journey("the tutorial's pages turn, and stay put on unfolding", { email: null }, async ({ app }) => {
  const titles = () => app.names('heading');
  await app.has('button', 'Try sample family');
  const first = await titles();
  await app.press(/^Next/);
  await eventually(async () => {
    const now = await titles();
    assert.equal(now.length, first.length);
    assert.notDeepEqual(now, first);
  });
  const second = await titles();
  await app.unfold();
  await eventually(async () => assert.deepEqual(await titles(), second));
});

journey('a reply that a sleeping device reads a day late does not turn its clock back', async (world) => {
  const { app, backend, clock, network } = world;
  await backend.save(COPARENT, { optionId: 'o3' });
  const reply = network.holdReply('GET /snapshot');
  await app.pullToRefresh();
  await reply.reached();
  network.loseRequest('GET /snapshot', { times: Infinity });
  await clock.set('2027-03-10T14:00:00Z');
  reply.release();
  await app.sees('Wednesday, March 10');
  await app.sees('Stale');
  await app.doesNotSee('Tuesday, March 9');
});
