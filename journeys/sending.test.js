import assert from 'node:assert/strict';
import { journey } from './support/journey.js';

const SEND = 'POST /changes';
const MAYBE_SAVED = /may have been saved/i;

async function reviewBus21(app) {
  await app.press(/^Change .*Ana/);
  await app.choose(/^Bus 21/);
  await app.press(/^Review/);
}

async function endsOnBus21({ app, backend, network }) {
  await app.has('button', /^Change .*Ana/);
  await app.doesNotSee(MAYBE_SAVED);
  await app.sees(/^Bus 21$/);
  assert.equal((await backend.listed('c1')).option, 'Bus 21');
  assert.equal(network.sent(SEND).length, 1);
}

journey('a double tap on Confirm sends once', async ({ app, backend, network }) => {
  await reviewBus21(app);
  const reply = network.holdReply(SEND);
  await app.press(/^Confirm/, { times: 2 });
  await reply.reached();
  reply.release();
  await app.press('Done');
  await endsOnBus21({ app, backend, network });
});

journey(
  'a lost reply is called neither saved nor failed, and is looked up, not sent again',
  async ({ app, backend, network }) => {
    await reviewBus21(app);
    network.loseReply(SEND);
    network.answer('GET /changes', 500, { times: Infinity });
    await app.press(/^Confirm/);
    await app.sees(MAYBE_SAVED);
    await app.press('Done');

    network.mend();
    await app.has('button', /^Change .*Ana/);
    await app.pullToRefresh();
    await endsOnBus21({ app, backend, network });
  },
);

journey(
  'killed after the school saved a change, the app finds it on the next launch',
  async ({ app, backend, network }) => {
    await reviewBus21(app);
    const reply = network.holdReply(SEND);
    await app.press(/^Confirm/);
    await reply.reached();
    await app.relaunch();
    await endsOnBus21({ app, backend, network });
  },
);

journey(
  'killed before a change reached the school, the app says so and sends nothing by itself',
  async ({ app, backend, network }) => {
    await reviewBus21(app);
    const request = network.holdRequest(SEND);
    await app.press(/^Confirm/);
    await request.reached();
    await app.kill();
    await network.goOffline();
    await app.launch();
    await app.sees(MAYBE_SAVED);

    await network.goOnline();
    await app.sees(/no record/);
    assert.equal((await backend.listed('c1')).option, 'Bus 12');
    assert.equal(network.sent(SEND).length, 1);
  },
);
