import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OFFICE_CALLS } from '@school-pickup/core/api/calls';
import { childrenOf } from '../support/imports.js';
import { COPARENT, NEIGHBOUR, PARENT, TODAY, dismissal, refusalOf, submit } from '../support/items.js';
import { mailServerFor } from '../support/mail.js';
import { entryFor, fileWithOffices, openOffice, signInOffice } from '../support/office.js';

const publicUrl = 'https://pickup.example.org';

test("no office call serves a parent, another school's office, or a caller with no token", async (t) => {
  const { backend, office } = await openOffice(t, { publicUrl });
  const [parent, other] = [await backend.signIn(COPARENT), await signInOffice(backend, 'lakeside')];
  const saved = dismissal({ optionId: 'o3' });
  await office('officeSubmitChanges', { items: [saved] });
  const day = { school: 'maple', date: TODAY };
  const upload = { school: 'maple', csv: 'Student ID,First name\n9,Ravi', add: true };
  const { previewId } = await office('officeUploadRoster', upload);
  const ids = (reply) => reply.schools.map(({ id }) => id).join();
  const verdict = ({ results }) => results.map(({ code, status }) => code ?? status).join();
  // Each call with Maple's input, what Lakeside's office gets for it, and how to read a reply.
  const calls = {
    officeSchools: [{}, 'lakeside', ids],
    officeDay: [day, 'school_unknown'],
    officeCsv: [day, 'school_unknown'],
    officeNotePrinted: [
      { ...day, printedAt: '2027-03-09T14:00:00Z', sheets: [{ id: 'option/o1', marks: [] }] },
      'school_unknown',
    ],
    officeChild: [{ child: 'c1' }, 'child_unknown'],
    officeSnapshot: [{ child: 'c1', from: TODAY, to: TODAY }, 'child_unknown'],
    officeSubmitChanges: [{ items: [dismissal()] }, 'child_unknown', verdict],
    officeLookUpChanges: [{ keys: saved.key }, '', verdict],
    officeRoster: [{ school: 'maple' }, 'school_unknown'],
    officeUploadRoster: [{ ...upload, accept: previewId }, 'school_unknown'],
    officeSendLinks: [{ school: 'maple', accountIds: [parent.accountId] }, 'school_unknown'],
    officeSetAccess: [{ childId: 'c1', accountId: parent.accountId, allowed: false }, 'child_unknown'],
    officeSetHours: [{ ...day, closed: true }, 'school_unknown'],
  };
  assert.deepEqual(
    [...Object.keys(calls), 'officeSignIn', 'officeSignOut'].sort(),
    Object.keys(OFFICE_CALLS).sort(),
  );

  const { revision } = await office('officeDay', day);
  for (const [name, [input, expected, read = ({ code }) => code]] of Object.entries(calls)) {
    for (const token of [parent.token, undefined])
      assert.equal(refusalOf(await backend.send(name, input, token)), '401 session_expired', name);
    assert.equal(read(await other(name, input)), expected, name);
  }
  assert.equal((await other('officeSendLinks', { accountIds: [parent.accountId] })).code, 'guardian_unknown');
  assert.equal((await office('officeDay', day)).revision, revision);
  for (const [name, [input]] of Object.entries(calls))
    assert.equal((await office(name, input)).code, undefined, name);
});

test("the editor's snapshot holds siblings at the office's own school only", async (t) => {
  const { office } = await openOffice(t);
  const snapshot = (child, revision) => office('officeSnapshot', { child, from: TODAY, to: TODAY, revision });
  const first = await snapshot('c2');
  assert.deepEqual(
    first.family.children.map(({ id }) => id),
    ['c2', 'c1'],
  );
  assert.doesNotMatch(JSON.stringify([first, await office('officeChild', { child: 'c2' })]), /Zoë|lakeside/i);
  assert.equal((await snapshot('c2', first.revision)).family, undefined);
  assert.equal((await snapshot('c1', first.revision)).family.children[0].id, 'c1');
});

test("a removed guardian loses the child, their plan is flagged, and an import doesn't undo it", async (t) => {
  const { backend, office } = await openOffice(t);
  const parent = await backend.signIn(COPARENT);
  await submit(parent, dismissal());
  const access = (allowed) =>
    office('officeSetAccess', { childId: 'c1', accountId: parent.accountId, allowed });
  await access(false);
  await backend.importFile(fileWithOffices());
  assert.deepEqual(await childrenOf(parent), ['c2']);
  assert.deepEqual(entryFor(await office('officeDay'), 'c1').alerts, [{ code: 'author_lost_access' }]);
  const { guardians, removedGuardians } = await office('officeChild', { child: 'c1' });
  assert.deepEqual(
    [guardians, removedGuardians].map((list) => list.map(({ email }) => email)),
    [[PARENT], [COPARENT]],
  );
  await access(true);
  assert.deepEqual(await childrenOf(parent), ['c1', 'c2']);
});

test('a link is emailed to any guardian, and printed only if it opens nothing beyond this office', async (t) => {
  const mail = await mailServerFor(t);
  const file = fileWithOffices();
  file.accounts.find(({ email }) => email === NEIGHBOUR).officeSchoolIds = ['lakeside'];
  const { backend, office } = await openOffice(t, { file, publicUrl, smtpUrl: mail.smtpUrl });
  const { children } = await office('officeRoster');
  const accountIds = children.flatMap(({ guardians }) => guardians.map(({ accountId }) => accountId));

  const { failed, letters } = await office('officeSendLinks', { accountIds, print: true });
  assert.deepEqual(
    failed,
    [PARENT, NEIGHBOUR].map((email) => ({ email, code: 'letter_not_allowed' })),
  );
  const codes = [...letters.matchAll(/<code>(.*?)</g)].map(([, code]) => code);
  assert.equal(codes.length, 1);
  const reset = await backend.send('resetPassword', { code: codes[0], newPassword: 'from a letter' });
  assert.equal(reset.data.email, COPARENT);

  const mailed = await office('officeSendLinks', { accountIds });
  assert.deepEqual([mailed.sent.sort(), mailed.letters], [[COPARENT, NEIGHBOUR, PARENT], null]);
  assert.equal(mail.letters.length, 3);
  mail.refuseWith = 550;
  assert.deepEqual((await office('officeSendLinks', { accountIds: accountIds.slice(0, 1) })).failed, [
    { email: COPARENT, code: 'email_not_sent' },
  ]);
});
