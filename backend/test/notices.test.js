import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@school-pickup/core/calendar/dates';
import { apiClient, exampleSchool } from './support/backend.js';
import { COPARENT, PARENT, TODAY, dismissal, late, restore, submit, validInputs } from './support/items.js';
import { mailServerFor } from './support/mail.js';
import { backendFor } from './support/platforms.js';

/** A backend that sends mail, with everyone's preferences as they start. */
async function setUp(t) {
  const mail = await mailServerFor(t);
  const backend = await backendFor(t, { smtpUrl: mail.smtpUrl });
  /** The letters since it was last called. A clean shutdown sends all that are due. */
  const newLetters = () => backend.restart().then(() => mail.letters.splice(0));
  return { backend, mail, newLetters, parent: await backend.signIn(PARENT) };
}

const recipients = (letters) => letters.flatMap(({ to }) => to).sort();

test('the other guardian is told of each kind of change, for their own children only, and can turn it off', async (t) => {
  const { backend, parent, newLetters } = await setUp(t);
  const [, { request }] = await submit(
    parent,
    dismissal({ carNumber: 'AB12' }),
    late(),
    late({ childId: 'c3' }),
  );
  let letters = await newLetters();
  assert.deepEqual(recipients(letters), [COPARENT]);
  assert.match(letters[0].head, /Subject: A school plan was changed/);
  assert.match(
    letters[0].body,
    /Ana, Maple.*\nTuesday, March 9, 2027\nCar line.*AB12\nBefore: Bus 12.*\nLate arrival, 10:00 AM.*\nChanged by another parent, Mar 9, 9:00 AM/,
  );
  assert.doesNotMatch(letters[0].body, /Zoë|@/);

  await submit(parent, restore(), restore({ kind: 'remove', requestId: request.id }));
  letters = await newLetters();
  assert.match(
    letters[0].body,
    /\nBus 12.*\nBefore: Car line.*\nRemoved: Late arrival.*\nChanged by another parent/,
  );

  await parent('saveRoutines', {
    routines: [1, 4].map((weekday) => ({ childId: 'c1', weekday, optionId: 'o3' })),
  });
  await parent('confirmRoutines', { childId: 'c1' });
  await parent('submitScreening', validInputs().submitScreening);
  letters = await newLetters();
  assert.equal(letters.length, 1);
  assert.match(letters[0].body, /Usual plan: Monday and Thursday\nBus 21.*\nBefore: Bus 12/);

  await (
    await backend.signIn(COPARENT)
  )('savePreferences', { emailNotices: false });
  await submit(parent, dismissal());
  assert.deepEqual(await newLetters(), []);
});

test("many dates stay short, in the reader's language", async (t) => {
  const { backend, parent, newLetters } = await setUp(t);
  const inSpanish = apiClient({ baseURL: `${backend.url}/api`, headers: { 'Accept-Language': 'es' } });
  await inSpanish('family', undefined, (await backend.signIn(COPARENT)).token);
  const tuesdays = Array.from({ length: 12 }, (_, week) => addDays(TODAY, 7 * week));
  await submit(parent, ...tuesdays.map((date) => dismissal({ date })));
  const [{ body }] = await newLetters();
  assert.match(body, /En 12 días:\nMarzo de 2027: mar 9, mar 16, mar 23, mar 30\nAbril.*\nMayo.*\nCar line/);
  assert.equal(body.split('\n\n').length, 3);

  const { plans } = await parent('plans', { from: TODAY, to: addDays(TODAY, 60) });
  const dates = plans.filter(({ childId }) => childId === 'c1').map(({ date }) => date);
  await submit(parent, ...dates.map((date) => dismissal({ date, note: date })));
  assert.match((await newLetters())[0].body, new RegExp(`La app muestra ${dates.length - 15} días más`));
});

test('an import tells every guardian of a new alert, once', async (t) => {
  const { backend, parent, newLetters } = await setUp(t);
  await submit(parent, dismissal({ earlyTime: '14:30' }));
  await newLetters();
  const file = exampleSchool();
  file.schools[0].specialDays.push({ date: TODAY, label: 'Storm', dismissalTime: '12:00' });
  await backend.importFile(file);
  const letters = await newLetters();
  assert.deepEqual(recipients(letters), [COPARENT, PARENT]);
  for (const { head, body } of letters) {
    assert.match(head, /Subject: A school plan needs your attention/);
    assert.match(body, /Early, 2:30 PM[^]*Needs attention: Storm.*12:00 PM/);
  }
  await backend.importFile(file);
  assert.deepEqual(await newLetters(), []);
});

test('a letter that waits is not sent to someone who has since lost the child', async (t) => {
  const { backend, mail, parent, newLetters } = await setUp(t);
  mail.refuseWith = 451;
  await submit(parent, dismissal({ note: 'At the side gate' }));
  await newLetters();
  const file = exampleSchool();
  file.accounts.find(({ email }) => email === COPARENT).childIds = ['c2'];
  await backend.importFile(file);
  mail.refuseWith = null;
  backend.setNow('2027-03-09T15:00:00Z');
  assert.deepEqual(await newLetters(), []);
});
