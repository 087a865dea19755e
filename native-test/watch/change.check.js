import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { CONFIRMATIONS } from '../../core/test/support/confirmations.js';
import { startWatch } from './harness.js';

const ANA = { childId: 'c1', date: '2027-03-09', kind: 'dismissal' };
const CAR_LINE = { optionId: 'o2', earlyTime: '2:30', carNumber: 'ab12' };

async function onReview(t, draft = CAR_LINE, options) {
  const watch = await startWatch(t, options);
  await watch.tap('start', { draft: { ...ANA, ...draft } });
  return { ...watch, screen: await watch.tap('review') };
}

const outcomesOn = ({ sent }) => sent.map(({ outcome }) => outcome);
const CONFIRMED = [{ confirmed: {} }];

test('review, then confirm: the office sees exactly what was reviewed, once', async (t) => {
  const { backend, network, tap, screen } = await onReview(t);
  assert.deepEqual(screen.review.before, ['Bus 12', 'Normal dismissal, 3:00 PM']);
  assert.deepEqual(screen.review.after, ['Car line', 'Early, 2:30 PM', 'Car AB12']);
  assert.equal(network.sends, 0);
  const after = await tap('confirmTwice');
  assert.deepEqual([outcomesOn(after), network.sends, after.canConfirm], [CONFIRMED, 1, false]);
  assert.equal(after.today.children[0].time, 'Early, 2:30 PM');
  assert.match(await backend.cli('list', ANA.date), /Ana.*(14:30|2:30).*AB12/);
});

for (const [draft, shown] of [
  [{ kind: 'late', arriveTime: '10:15', reason: 'Dentist' }, 'Late arrival, 10:15 AM'],
  [{ kind: 'leaveReturn', leaveTime: '11', returnTime: '1' }, 'Leaves 11:00 AM, returns 1:00 PM'],
]) {
  test(`a ${draft.kind} request is confirmed beside the plan`, async (t) => {
    const screen = await (await onReview(t, draft)).tap('confirm');
    const { title, requests } = screen.today.children[0];
    assert.deepEqual([outcomesOn(screen), title, requests], [CONFIRMED, 'Bus 12', [shown]]);
  });
}

test('a problem, or an edit after Review, leaves nothing to confirm', async (t) => {
  const { network, tap, screen } = await onReview(t, { optionId: 'o2', carNumber: 'AB!12' });
  assert.match(screen.review.problems[0], /can't contain “!”/);
  await tap('confirm');
  await tap('edit', { draft: { carNumber: 'AB12' } });
  assert.equal((await tap('review')).canConfirm, true);
  await tap('edit', { draft: { carNumber: 'XY9' } });
  await tap('confirm');
  assert.equal(network.sends, 0);
});

test("a refusal gives its reason in the parent's language, and the plan that stands", async (t) => {
  const { backend, tap } = await onReview(t, CAR_LINE, { language: 'es' });
  backend.setNow('2027-03-09T19:05:00Z');
  const [{ failed }] = outcomesOn(await tap('confirm'));
  assert.match(failed.reason, /\(2:00 p\.\sm\.\) ya cerró/);
  assert.equal(failed.standing[0], 'Bus 12');
});

test("another parent's change in the meantime fails it, and the draft can be reviewed again", async (t) => {
  const { backend, tap } = await onReview(t);
  const coparent = await backend.signIn('coparent@example.org');
  await coparent('submitChanges', { items: [{ key: 'k', ...ANA, optionId: 'o3' }] });
  const [{ failed }] = outcomesOn(await tap('confirm'));
  assert.match(failed.reason, /Someone else changed/);
  await tap('editFailed');
  assert.equal((await tap('review')).review.before[0], 'Bus 21');
  assert.deepEqual(outcomesOn(await tap('confirm')), CONFIRMED);
});

test('offline, Confirm sends nothing, and neither does coming back online', async (t) => {
  const { network, tap } = await onReview(t);
  network.offline = true;
  const screen = await tap('confirm');
  assert.deepEqual([screen.notice, screen.sent], ["You're offline. Nothing was sent.", []]);
  network.offline = false;
  await tap('refresh');
  assert.equal(network.sends, 0);
  assert.deepEqual(outcomesOn(await tap('confirm')), CONFIRMED);
});

for (const [name, reply] of Object.entries({
  'a lost reply': null,
  'a 502': { status: 502, body: '{"code":"platform_unavailable"}' },
  'a login page': { status: 200, body: '<html>' },
})) {
  test(`${name} is not known, until its key is looked up`, async (t) => {
    const { network, tap, relaunch } = await onReview(t);
    network.onChanges = async (forward) => {
      await forward();
      network.offline = true;
      return reply;
    };
    assert.deepEqual(outcomesOn(await tap('confirm')), [{ unknown: { lookedUp: false } }]);
    network.offline = false;
    relaunch();
    assert.deepEqual([outcomesOn(await tap('refresh')), network.sends], [CONFIRMED, 1]);
  });
}

test('a change that never arrived stays not known, and is not sent again', async (t) => {
  const { network, tap } = await onReview(t);
  network.onChanges = () => null;
  const screen = await tap('confirm');
  assert.deepEqual([outcomesOn(screen), network.sends], [[{ unknown: { lookedUp: true } }], 1]);
  assert.equal(screen.today.children[0].title, 'Bus 12');
});

test('a kill in mid-send loses nothing, since the key was saved first', async (t) => {
  const { network, tap, relaunch } = await onReview(t);
  network.onChanges = (forward) => forward().then(relaunch);
  await tap('confirm');
  assert.deepEqual(outcomesOn(await tap('look')), [{ unknown: { lookedUp: false } }]);
  assert.deepEqual(outcomesOn(await tap('refresh')), CONFIRMED);
});

test('"confirmed" with another bus in the record is not believed', async (t) => {
  const { network, tap } = await onReview(t, { optionId: 'o3' });
  network.onChanges = async (forward) => ({
    status: 200,
    body: (await forward()).body.replace('"o3"', '"o1"'),
  });
  assert.match(outcomesOn(await tap('confirm'))[0].failed.reason, /didn't save this change as sent/);
});

test("each reply gets the phone's outcome", async (t) => {
  const { tap } = await startWatch(t);
  for (const [name, reply, outcome, draft] of CONFIRMATIONS) {
    await tap('start', { draft });
    await tap('review');
    assert.equal((await tap('look', { reply: JSON.stringify(reply) })).text, outcome, name);
  }
});

test('a 401 on Confirm fails the change and asks for sign-in', async (t) => {
  const { backend, folder, tap } = await onReview(t);
  await backend.send('signOut', {}, readFileSync(join(folder, 'keychain'), 'utf8'));
  const screen = await tap('confirm');
  assert.match(outcomesOn(screen)[0].failed.reason, /session has ended/);
  assert.equal(screen.signedIn, false);
});

test('a confirmed change marks the saved plan as doubtful until it is fetched again', async (t) => {
  const { network, tap } = await onReview(t);
  network.onChanges = (forward) => forward().finally(() => (network.offline = true));
  const screen = await tap('confirm', ANA);
  assert.deepEqual(
    [outcomesOn(screen), screen.today.children[0].title, screen.unsure],
    [CONFIRMED, 'Bus 12', true],
  );
  network.offline = false;
  assert.equal((await tap('refresh', ANA)).unsure, false);
});
