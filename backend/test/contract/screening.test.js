import assert from 'node:assert/strict';
import { PARENT, TODAY, refusalOf } from '../support/items.js';
import { onEveryPlatform } from '../support/platforms.js';

onEveryPlatform(
  'an old form overwrites neither a fever nor a finished day',
  async ({ send, signIn, setNow }) => {
    const parent = await signIn(PARENT);
    const answer = ({ date, version }, fever) =>
      send(
        'submitScreening',
        { childId: 'c3', date, baseVersion: version, answers: { q1: fever, q2: true } },
        parent.token,
      );
    const [blank] = (await parent('screenings')).screenings;
    const fever = (await answer(blank, true)).data;
    assert.equal(refusalOf(await answer(blank, false)), '409 screening_changed');
    assert.deepEqual((await answer(blank, true)).data, fever);
    const { screenings } = await parent('snapshot', { from: TODAY, to: TODAY });
    assert.deepEqual(screenings, [{ childId: 'c3', date: TODAY, status: 'notCleared' }]);

    setNow('2027-03-09T20:30:00-06:00');
    assert.equal(refusalOf(await answer(fever, false)), '409 screening_outdated');
    const { date, status } = (await answer({}, false)).data;
    assert.deepEqual([date, status], ['2027-03-10', 'cleared']);
  },
);
