import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hoursOn } from '@school-pickup/core/calendar/hours';
import { openDatabase } from '../../src/db/database.js';
import {
  clearOfficeDay,
  removeGuardian,
  restoreGuardian,
  setOfficeDay,
} from '../../src/services/officeEntries.service.js';
import { applySchoolRoster, previewSchoolRoster } from '../../src/services/rosterImport.service.js';
import { exampleSchool } from '../support/backend.js';
import { childrenOf, edited, now, riskCodes } from '../support/imports.js';
import { COPARENT, PARENT, TODAY, dismissal, submit, verdicts } from '../support/items.js';
import { backendFor } from '../support/platforms.js';

async function officeFor(t, options) {
  const backend = await backendFor(t, options);
  const db = openDatabase(backend.dataDir);
  t.after(() => db.close());
  return { backend, db, parent: await backend.signIn(PARENT) };
}

const mapleHours = async (call, date, child) => hoursOn((await call('family')).schools[0], date, child);

test('a guardian whom the office removed stays removed, whatever a later file calls them or the child', async (t) => {
  const { backend, db } = await officeFor(t);
  const coparent = await backend.signIn(COPARENT);
  const guardian = { childId: 'c1', accountId: coparent.accountId };
  await submit(coparent, dismissal());
  assert.throws(() => removeGuardian(db, 'lakeside', guardian), { code: 'child_unknown' });
  assert.equal(removeGuardian(db, 'maple', guardian, { now }).misfits[0].code, 'author_lost_access');

  const { changes } = await backend.importFile(exampleSchool());
  assert.deepEqual(
    changes.accessWithheld.map(({ email, name }) => [email, name]),
    [[COPARENT, 'Ana']],
  );
  applySchoolRoster(db, 'maple', `ID,First name,Parent email\nc1,Ana,${COPARENT}`, { now, add: true });
  assert.deepEqual(await childrenOf(coparent), ['c2']);
  const renumbered = JSON.parse(JSON.stringify(exampleSchool()).replaceAll('"c1"', '"1001"'));
  for (const file of [
    renumbered,
    exampleSchool(),
    edited(({ children }) => (children[0].firstName = 'Lucía')),
    exampleSchool(),
  ]) {
    await backend.importFile(file);
    assert.deepEqual(await childrenOf(coparent), ['c2']);
  }

  const elsewhere = { email: 'coparent@example.net', password: 'another password' };
  await backend.importFile(edited((file) => Object.assign(file.accounts[1], elsewhere)));
  assert.deepEqual(await childrenOf(await backend.signIn(elsewhere.email, elsewhere.password)), ['c2']);
  const unknown = edited((file) =>
    file.accounts.push({ email: 'x@example.org', role: 'parent', childIds: ['c1'] }),
  );
  assert.deepEqual(riskCodes(await backend.importFile(unknown, { yes: false })), ['guardian_after_removal']);

  restoreGuardian(db, 'maple', guardian);
  await backend.importFile(exampleSchool());
  assert.deepEqual(await childrenOf(await backend.signIn(COPARENT)), ['c1', 'c2']);
});

test("the office's early closing outlives imports, even one that renumbers what it cancelled", async (t) => {
  const { backend, db, parent } = await officeFor(t);
  await submit(parent, dismissal({ optionId: 'o7', note: 'Dad' }));
  const storm = { date: TODAY, label: 'Storm', dismissalTime: '12:00', cancelledOptions: ['o7'] };
  const { misfits } = setOfficeDay(db, 'maple', storm, { now, dryRun: true });
  assert.deepEqual(
    misfits.map(({ name, code }) => [name, code]),
    [['Ana', 'option_cancelled']],
  );
  assert.equal((await mapleHours(parent, TODAY)).dismissalTime, '15:00');

  setOfficeDay(db, 'maple', storm, { now });
  const { changes } = await backend.importFile(
    edited(({ schools: [maple] }) => {
      maple.options[6].id = 'chess';
      maple.specialDays.push(
        { date: TODAY, label: 'Fair', dismissalTime: '16:00' },
        { date: '2027-03-08', endDate: '2027-03-10', grades: ['5'], dismissalTime: '17:00' },
      );
    }),
  );
  assert.match(changes.notes[0], /what the office entered for 2027-03-09 stays/);
  for (const child of [undefined, { grade: '5' }]) {
    const { label, dismissalTime } = await mapleHours(parent, TODAY, child);
    assert.deepEqual([label, dismissalTime], ['Storm', '12:00']);
  }
  assert.equal((await mapleHours(parent, '2027-03-10', { grade: '5' })).dismissalTime, '17:00');
  assert.deepEqual(await verdicts(parent, dismissal({ optionId: 'chess', note: 'Dad' })), [
    'option_cancelled',
  ]);

  clearOfficeDay(db, 'maple', TODAY, { now });
  assert.equal((await mapleHours(parent, TODAY)).label, 'Fair');
});

test('an office day that makes no sense is refused, and nothing of it is kept', async (t) => {
  const { db, parent } = await officeFor(t);
  const { schools } = await parent('family');
  const cases = [
    ['date', { date: '2027-03-08', closed: true }],
    ['date', { date: '2027-03-13', dismissalTime: '12:00' }],
    ['date', { date: '2028-03-09', closed: true }],
    ['dismissalTime', { date: TODAY, dismissalTime: '01:00' }],
    ['dismissalTime', { date: TODAY, dismissalTime: '07:00' }],
    ['startTime', { date: '2027-03-11', startTime: '12:30' }],
    ['cancelledOptions', { date: TODAY, cancelledOptions: ['o9'] }],
  ];
  for (const [name, day] of cases)
    assert.throws(() => setOfficeDay(db, 'maple', day, { now }), { details: { name } });
  assert.deepEqual((await parent('family')).schools, schools);
});

test("an office's upload reaches no other school's children or accounts", async (t) => {
  const file = edited(({ accounts }) => {
    Object.assign(accounts[0], { name: 'Pat Reyes' });
    Object.assign(accounts[3], { name: 'Clerk', officeSchoolIds: ['maple'], childIds: ['c4'] });
  });
  const { backend, db, parent } = await officeFor(t, { file });
  const upload = (rows, send = applySchoolRoster) =>
    send(db, 'lakeside', `School,ID,First name,Parent name,Parent email\n${rows}`, {
      now,
      yes: true,
      sameChildIds: ['c1'],
    });
  for (const send of [previewSchoolRoster, applySchoolRoster]) {
    assert.throws(
      () => upload('maple,c9,Noor,,x@example.org', send),
      /row 2: the school "maple" is not "lakeside"/,
    );
    assert.throws(() => upload(`lakeside,c1,Ana,,${PARENT}`, send), {
      problems: [{ row: 2, message: 'the id c1 is in use at another school' }],
    });
  }

  const report = upload(`lakeside,c9,Noor,Renamed,${PARENT}\nlakeside,c9,Noor,Renamed,staff@example.org`);
  assert.doesNotMatch(JSON.stringify(report), /maple|Ana|Theo|Kofi|coparent|backup/i);
  assert.deepEqual(await childrenOf(await backend.signIn('staff@example.org')), ['c9']);
  upload('lakeside,c8,Ivo,,');
  assert.deepEqual(await childrenOf(parent), ['c1', 'c2']);
  const rights = db.prepare(
    'SELECT name, schoolId FROM accounts LEFT JOIN offices ON id = accountId WHERE name NOTNULL AND role != ? ORDER BY name',
  );
  assert.deepEqual(rights.raw().all('closed'), [
    ['Clerk', 'maple'],
    ['Pat Reyes', null],
  ]);
});
