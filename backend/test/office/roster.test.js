import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NEIGHBOUR, dismissal, submit } from '../support/items.js';
import { namesOf, openOffice } from '../support/office.js';

const HEADER = 'Student ID,First name,Usual dismissal,Relationship,Email';

test('an upload is saved only as it was previewed, and a bad one names its rows', async (t) => {
  const { backend, office } = await openOffice(t);
  const bad = await office('officeUploadRoster', {
    csv: `${HEADER}\n9,Ravi,Bus 404,Mother,ravi@example.org`,
  });
  assert.deepEqual([bad.code, bad.details.problems[0].row], ['roster_invalid', 2]);

  const csv = `${HEADER}\n9,Ravi,Bus 21,Mother,ravi@example.org`;
  const leaving = ({ sections }) => sections.find(({ name }) => name === 'withdrawn').lines.join();
  const first = await office('officeUploadRoster', { csv });
  await submit(await backend.signIn(NEIGHBOUR), dismissal({ childId: 'c4', optionId: 'o1' }));
  const second = await office('officeUploadRoster', { csv, accept: first.previewId });
  assert.deepEqual([first.applied, second.applied], [false, false]);
  assert.match(leaving(second), /Kofi \(c4\); what is saved for 2027-03-09/);
  assert.deepEqual(namesOf((await office('officeRoster')).children), ['Ana', 'Kofi', 'Theo']);

  assert.equal((await office('officeUploadRoster', { csv, accept: second.previewId })).applied, true);
  assert.deepEqual(namesOf((await office('officeRoster')).children), ['Ravi']);
});

test('the roster says who has signed in and confirmed a routine', async (t) => {
  const { backend, office } = await openOffice(t);
  let revision;
  async function kofi() {
    const reply = await office('officeRoster', { revision });
    revision = reply.revision;
    const child = reply.children?.find(({ childId }) => childId === 'c4');
    return child ? [child.guardians[0].signedIn, child.routine] : 'unchanged';
  }
  assert.deepEqual(await kofi(), [false, 'unconfirmed']);
  assert.equal(await kofi(), 'unchanged');
  const parent = await backend.signIn(NEIGHBOUR);
  assert.deepEqual(await kofi(), [true, 'unconfirmed']);
  await parent('confirmRoutines', { childId: 'c4' });
  assert.deepEqual(await kofi(), [true, 'confirmed']);
});
