import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NEIGHBOUR, PARENT, dismissal, submit } from '../support/items.js';
import { mailServerFor } from '../support/mail.js';
import { fileWithOffices, officeAccount, openOffice } from '../support/office.js';

async function openWithMail(t, file = fileWithOffices()) {
  const mail = await mailServerFor(t);
  const { backend } = await openOffice(t, { file, smtpUrl: mail.smtpUrl });
  /** A school's mail once the clock has reached `moment`. A server sends all that is due before it stops. */
  async function mailAt(moment, schoolId = 'maple') {
    backend.setNow(moment);
    await backend.restart();
    await backend.restart();
    return mail.letters.filter(({ to }) => to[0] === officeAccount(schoolId).email);
  }
  return { mail, backend, mailAt };
}

test("an office is mailed its own school's changes at the cutoff, once, whatever restarts", async (t) => {
  const { mail, backend, mailAt } = await openWithMail(t);
  await submit(await backend.signIn(NEIGHBOUR), dismissal({ childId: 'c4', optionId: 'o3' }));
  const parent = await backend.signIn(PARENT);
  await parent('submitScreening', { childId: 'c3', answers: { q1: true, q2: true } });
  assert.deepEqual(await mailAt('2027-03-09T18:58:00Z'), []);
  mail.refuseWith = 451;
  assert.deepEqual(await mailAt('2027-03-09T19:00:00Z'), []);

  mail.refuseWith = null;
  const [letter] = await mailAt('2027-03-09T19:02:00Z');
  assert.match(
    letter.body,
    /Changes \(1\)\n- Kofi \(Room 9\): Car line · Car 007 → Bus 21 · Changed by a parent/,
  );
  assert.equal((await mailAt('2027-03-09T19:30:00Z')).length, 1);
  const [{ body }] = await mailAt('2027-03-09T19:31:00Z', 'lakeside');
  assert.match(body, /Nobody has changed a plan[^]*1 not cleared/);
  assert.doesNotMatch(body, /Kofi|Zoë/);

  assert.equal((await mailAt('2027-03-10T18:00:00Z')).length, 2);
  // Neither an evening nor a holiday has a use for a list.
  assert.equal((await mailAt('2027-03-12T23:00:00Z')).length, 2);
  assert.equal((await mailAt('2027-03-26T19:05:00Z')).length, 2);
});

test('a grade that leaves earlier has its list mailed at its own cutoff', async (t) => {
  const file = fileWithOffices();
  file.schools[0].gradeHours = [{ grades: ['K'], dismissalTime: '12:00', cutoffTime: '11:00' }];
  const { mailAt } = await openWithMail(t, file);
  assert.equal((await mailAt('2027-03-09T16:00:00Z')).length, 1);
  assert.equal((await mailAt('2027-03-09T19:00:00Z')).length, 2);
});
