import assert from 'node:assert/strict';
import { test } from 'node:test';
import { exampleSchool } from '../support/backend.js';
import { childrenOf, edited, everyDay, riskCodes, runImportCommand, withdraw } from '../support/imports.js';
import { NEIGHBOUR, PARENT, TODAY, TOMORROW, dismissal, late, planOf, submit } from '../support/items.js';
import { backendFor } from '../support/platforms.js';

/** A backend where Ana has a private note, a request and a confirmed routine of her own. */
async function withAnasRecords(t) {
  const backend = await backendFor(t);
  const parent = await backend.signIn(PARENT);
  await submit(parent, dismissal({ note: 'Private note' }), late({ reason: 'Private reason' }));
  await parent('saveRoutines', {
    routines: [{ childId: 'c1', weekday: 3, optionId: 'o2', note: 'Private routine' }],
  });
  await parent('confirmRoutines', { childId: 'c1' });
  return { backend, parent };
}

async function viewOf(call) {
  const { family, plans, requests, routines } = await call('snapshot', { from: TODAY, to: '2027-03-19' });
  return { children: family.children, plans, requests, routines };
}

test('a child at the wrong school, or a mistyped school id, is undone by the right file', async (t) => {
  const { backend, parent } = await withAnasRecords(t);
  const [view, list] = [await viewOf(parent), await backend.cli('list', TODAY, '--csv')];

  const { changes } = await backend.importFile(edited((file) => (file.children[0].schoolId = 'lakeside')));
  assert.deepEqual(changes.moved[0].savedDates, [TODAY]);
  assert.doesNotMatch(await backend.cli('list', TODAY), /Private/);
  await backend.importFile(exampleSchool());
  assert.deepEqual(await viewOf(parent), view);

  await backend.importFile(JSON.parse(JSON.stringify(exampleSchool()).replaceAll('"maple"', '"Maple"')));
  await backend.importFile(exampleSchool());
  assert.deepEqual(await viewOf(parent), view);
  assert.equal(await backend.cli('list', TODAY, '--csv'), list);
  await assert.rejects(backend.cli('list', TODAY, '--school', 'Maple'), { stderr: /no school/ });
});

test('a mistyped school id is undone even when its children got new ids', async (t) => {
  const { backend, parent } = await withAnasRecords(t);
  const view = await viewOf(parent);
  await backend.importFile(
    JSON.parse(JSON.stringify(exampleSchool()).replace(/"(maple|c[124])"/g, (id) => id.toUpperCase())),
  );
  await backend.importFile(exampleSchool());
  assert.deepEqual(await viewOf(parent), view);
});

for (const firstName of ['Marcus', 'Ana']) {
  test(`another family's ${firstName}, given the id of Ana who left, gets none of her records`, async (t) => {
    const { backend, parent } = await withAnasRecords(t);
    const view = await viewOf(parent);
    const file = edited((file) => withdraw(file, 'c1'));
    await backend.importFile(file);
    file.children.push({ id: 'c1', schoolId: 'maple', firstName, routine: everyDay('o4') });
    file.accounts[2].childIds.push('c1');
    assert.deepEqual(riskCodes(await backend.importFile(file)), ['child_id_reused']);

    const neighbour = await backend.signIn(NEIGHBOUR);
    assert.doesNotMatch(JSON.stringify(await viewOf(neighbour)), /Private/);
    assert.equal((await planOf(neighbour, 'c1', TOMORROW)).optionId, 'o4');
    await submit(neighbour, late({ reason: 'Of the other child' }));
    await backend.importFile(exampleSchool());
    assert.deepEqual(await viewOf(parent), view);
    assert.deepEqual(await childrenOf(neighbour), ['c4']);
  });
}

test('records follow siblings whose ids are swapped', async (t) => {
  const { backend, parent } = await withAnasRecords(t);
  const { changes } = await backend.importFile(
    edited(({ children }) => ([children[0].id, children[1].id] = ['c2', 'c1'])),
  );
  assert.deepEqual(
    changes.renumbered.map(({ name, childId }) => `${name} ${childId}`),
    ['Theo c1', 'Ana c2'].sort(),
  );
  assert.deepEqual(
    [(await planOf(parent, 'c1')).note, (await planOf(parent, 'c2')).note],
    [null, 'Private note'],
  );
  assert.equal((await parent('requests')).requests[0].childId, 'c2');
});

test('--same-child keeps the plans of a child who goes by a new name', async (t) => {
  const { backend, parent } = await withAnasRecords(t);
  const file = edited(({ children }) => (children[0].firstName = 'Lucía'));
  await assert.rejects(runImportCommand(backend, 'import', file), { stderr: /add --same-child c1/ });
  assert.match(await runImportCommand(backend, 'import', file, '--same-child', 'c1'), /Ana → Lucía/);
  assert.equal((await planOf(parent)).note, 'Private note');
});

test('a file cannot take the id of a child at a school that it does not list', async (t) => {
  const backend = await backendFor(t);
  const children = [{ id: 'c1', schoolId: 'lakeside', firstName: 'Marcus' }];
  await assert.rejects(
    backend.importFile({ schools: [exampleSchool().schools[1]], children }),
    /children\[0\].id \(c1\): belongs to another child/,
  );
});

test('a file with no accounts gives a returning child their guardians back, and a new child none', async (t) => {
  const { backend, parent } = await withAnasRecords(t);
  const view = await viewOf(parent);
  const { schools, children } = exampleSchool();
  await backend.importFile({
    schools,
    children: [{ ...children[0], firstName: 'Ava' }, ...children.slice(2)],
  });
  assert.deepEqual(await childrenOf(parent), ['c3']);
  await backend.importFile({ schools, children });
  await backend.importFile({ schools });
  assert.deepEqual(await viewOf(parent), view);
});
