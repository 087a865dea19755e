import assert from 'node:assert/strict';
import {
  PARENT,
  TODAY,
  dismissal,
  late,
  leaveReturn,
  planOf,
  refusalOf,
  submit,
  verdicts,
} from '../support/items.js';
import { onEveryPlatform } from '../support/platforms.js';

onEveryPlatform(
  'requests stand beside the plan, and are removed only before the cutoff',
  async ({ send, signIn, setNow }) => {
    const parent = await signIn(PARENT);
    const saved = (await submit(parent, leaveReturn(), late())).map(({ request }) => request);
    assert.deepEqual((await parent('requests')).requests, saved.toReversed());
    assert.equal((await planOf(parent)).isUsual, true);

    const remove = ({ id }) => send('removeRequest', { id }, parent.token);
    assert.deepEqual((await remove(saved[0])).data, { id: saved[0].id, status: 'removed' });
    assert.equal(refusalOf(await remove(saved[0])), '404 request_unknown');
    setNow('2027-03-09T19:00:00Z');
    const tooLate = await remove(saved[1]);
    assert.deepEqual([refusalOf(tooLate), tooLate.data.details], ['409 deadline_passed', { limit: '14:00' }]);
    assert.deepEqual((await parent('requests')).requests, [saved[1]]);
  },
);

onEveryPlatform('a routine alters no closed day and no dated change', async ({ signIn, setNow }) => {
  const parent = await signIn(PARENT);
  await submit(parent, dismissal({ date: '2027-03-23', optionId: 'o4' }));
  setNow('2027-03-09T19:30:00Z');
  await parent('saveRoutines', {
    routines: [{ childId: 'c1', weekday: 2, optionId: 'o6', carNumber: 'ab12' }],
  });
  const plans = await Promise.all(
    ['02', '09', '16', '23'].map((day) => planOf(parent, 'c1', `2027-03-${day}`)),
  );
  assert.deepEqual(
    plans.map(({ optionId }) => optionId),
    ['o1', 'o1', 'o6', 'o4'],
  );
  assert.equal(plans[2].carNumber, 'AB12');
});

onEveryPlatform(
  'routines are saved all or nothing, and an edit clears the confirmation',
  async ({ send, signIn }) => {
    const parent = await signIn(PARENT);
    const confirmedDays = ({ routines }) =>
      routines.filter(({ confirmed }) => confirmed).map(({ weekday }) => weekday);
    assert.deepEqual(confirmedDays(await parent('confirmRoutines', { childId: 'c1' })), [1, 2, 3, 4, 5]);

    const walks = { childId: 'c1', weekday: 1, optionId: 'o4' };
    const refused = await send(
      'saveRoutines',
      { routines: [walks, { ...walks, weekday: 3, optionId: 'o7' }] },
      parent.token,
    );
    assert.equal(refusalOf(refused), '422 option_not_offered');
    assert.deepEqual(confirmedDays(await parent('routines')), [1, 2, 3, 4, 5]);
    assert.deepEqual(confirmedDays(await parent('saveRoutines', { routines: [walks] })), [2, 3, 4, 5]);
  },
);

onEveryPlatform(
  'a routine that changed since the parent saw it is neither replaced nor confirmed',
  async ({ send, signIn }) => {
    const parent = await signIn(PARENT);
    const refusal = async (name, input) => refusalOf(await send(name, input, parent.token));
    const monday = { childId: 'c1', weekday: 1 };
    const walks = { routines: [{ ...monday, optionId: 'o4', seen: { optionId: 'o1' } }] };
    const saved = await parent('saveRoutines', walks);

    const late = [2, 1].map((weekday) => ({ ...monday, weekday, optionId: 'o3', seen: { optionId: 'o1' } }));
    assert.equal(await refusal('saveRoutines', { routines: late }), '409 plan_changed');
    const seen = [{ weekday: 1, optionId: 'o1' }];
    assert.equal(await refusal('confirmRoutines', { childId: 'c1', seen }), '409 plan_changed');
    const altered = [{ ...monday, optionId: 'o3', optionVersion: 'older' }];
    assert.equal(await refusal('saveRoutines', { routines: altered }), '422 option_changed');
    assert.deepEqual(await parent('routines'), saved);
    assert.deepEqual(await parent('saveRoutines', walks), saved, 'a repeat is no conflict');
  },
);

onEveryPlatform('health screening is for the schools that ask for it', async ({ send, signIn }) => {
  const parent = await signIn(PARENT);
  const statuses = async () =>
    (await parent('screenings')).screenings.map(({ childId, status }) => `${childId} ${status}`);
  const answer = (childId, answers) =>
    send('submitScreening', { childId, date: TODAY, answers }, parent.token);
  assert.deepEqual(await statuses(), ['c3 pending']);
  assert.equal(refusalOf(await answer('c1', {})), '409 screening_disabled');
  assert.equal(refusalOf(await answer('c3', { q1: false })), '422 answers_missing');
  assert.equal((await answer('c3', { q1: true, q2: true })).data.status, 'notCleared');
  await answer('c3', { q1: false, q2: true });
  assert.deepEqual(await statuses(), ['c3 cleared']);
});

onEveryPlatform('with no mail server, email confirmations are unavailable', async ({ send, signIn }) => {
  const parent = await signIn(PARENT);
  assert.deepEqual(await parent('preferences'), {
    emailConfirmations: false,
    emailNotices: false,
    emailAvailable: false,
  });
  assert.equal(
    refusalOf(await send('savePreferences', { emailConfirmations: true }, parent.token)),
    '409 email_unavailable',
  );
});

onEveryPlatform('a preview saves nothing, and its item then shows in the summary', async ({ signIn }) => {
  const parent = await signIn(PARENT);
  const items = [dismissal({ earlyTime: '2:30', carNumber: 'ab12' }), dismissal({ carNumber: 'AB!12' })];
  const [good, bad] = (await parent('previewChanges', { items })).previews;
  assert.deepEqual([good.item.earlyTime, good.item.carNumber, bad.item], ['14:30', 'AB12', null]);
  assert.equal((await planOf(parent)).isUsual, true);

  assert.deepEqual(await verdicts(parent, { ...good.item, key: 'from-the-watch' }), ['confirmed']);
  const [ana] = (await parent('summary', { language: 'es', hour12: false })).entries[0].children;
  assert.equal(ana.title, 'Car line');
  assert.match(ana.time, /14:30/);
});
