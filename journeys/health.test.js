import assert from 'node:assert/strict';
import { journey } from './support/journey.js';

const COPARENT = 'coparent@example.org';
const CLEARED = 'Zoë is cleared for school on this day.';
const CONFLICT = 'Other answers reached the school';

const START = { link: '/parent/health', school: (file) => void file.accounts[1].childIds.push('c3') };

const report = (backend, fever) =>
  backend.call(COPARENT, 'submitScreening', { childId: 'c3', answers: { q1: fever, q2: true } });

const saved = async (backend) => (await backend.call(COPARENT, 'screenings')).screenings[0];

async function answerWell(app) {
  await app.choose('No', { nth: 0 });
  await app.choose('Yes', { nth: 1 });
}

journey(
  "the other parent's fever stops an old form, and shows on an open screen",
  START,
  async ({ app, backend, network }) => {
    await answerWell(app);
    const request = network.holdRequest('POST /health-screening');
    await app.press(/^Submit answers/);
    await request.reached();
    await report(backend, true);
    request.release();
    for (const text of [CONFLICT, 'Not cleared', 'Saved answer: Yes']) await app.sees(text);
    await app.has('button', /^Keep saved answers/);
    assert.equal((await saved(backend)).status, 'notCleared');

    await app.press(/^Submit mine instead/);
    await app.sees(CLEARED);
    await report(backend, true);
    await app.background();
    await app.foreground();
    await app.sees('Not cleared');
    await app.doesNotSee(CLEARED);
    await app.doesNotSee(CONFLICT);
  },
);

journey(
  'a new question is asked, and an evening answer counts for tomorrow',
  START,
  async ({ app, backend, network, clock }) => {
    await answerWell(app);
    await backend.reimport((file) => {
      file.schools[1].healthQuestions.push({ id: 'q3', text: 'A cough?', clearedAnswer: false });
    });
    await app.pullToRefresh();
    await app.sees('The school has changed its questions');
    await app.choose('No', { nth: 2 });
    await app.press(/^Submit answers/);
    await app.sees(CLEARED);

    await clock.set('2027-03-09T20:30:00-06:00');
    await app.sees('Wednesday, March 10, 2027');
    await app.doesNotSee(CLEARED);
    await app.press(/^Answer the questions/);
    await answerWell(app);
    await app.choose('No', { nth: 2 });
    await app.press(/^Submit answers/);
    await app.sees(CLEARED);
    assert.equal((await saved(backend)).date, '2027-03-10');

    await network.goOffline();
    await clock.set('2027-03-11T07:00:00-06:00');
    await app.sees("The questions couldn't be loaded");
    await app.doesNotSee(CLEARED);
    await network.goOnline();
    await app.sees('Thursday, March 11, 2027');
  },
);
