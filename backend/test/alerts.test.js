// What the school does after a plan was saved, as the family's API and the office's list then show it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withDatabase } from '../src/db/database.js';
import { createSqliteStore } from '../src/db/store.js';
import { dismissalList } from '../src/services/dismissalList.service.js';
import { exampleSchool } from './support/backend.js';
import {
  COPARENT,
  PARENT,
  TODAY,
  dismissal,
  late,
  leaveReturn,
  planOf,
  restore,
  submit,
} from './support/items.js';
import { backendFor } from './support/platforms.js';

const HALF_DAY = '2027-03-11';
const NOW = Date.parse('2027-03-09T14:00:00Z');
const codesOf = ({ alerts }) => alerts.map(({ code }) => code);

async function openSchool(t) {
  const file = exampleSchool();
  const backend = await backendFor(t, { file });
  const a = await backend.signIn(PARENT);
  const onList = (date = TODAY) =>
    withDatabase(backend.dataDir, {}, (db) =>
      dismissalList(db, date, { now: NOW })
        .schools[0].groups.flatMap(({ option, children }) => children.map((child) => ({ ...child, option })))
        .find(({ childId }) => childId === 'c1'),
    );
  return {
    backend,
    a,
    onList,
    setRoutine: (weekday, values, parent = a) =>
      parent('saveRoutines', { routines: [{ childId: 'c1', weekday, ...values }] }),
    routineOn: async (day) =>
      (await a('routines')).routines.find(({ childId, weekday }) => childId === 'c1' && weekday === day),
    async schoolEdits(edit) {
      edit(file.schools[0], file);
      await backend.importFile(file, { yes: true });
    },
    async hasAlerts(expected, date = TODAY) {
      assert.deepEqual(codesOf(await planOf(a, 'c1', date)), expected);
      assert.deepEqual(codesOf(await onList(date)), expected);
    },
  };
}

test('a pickup after a new noon closure is kept, with an alert', async (t) => {
  const { a, schoolEdits, hasAlerts } = await openSchool(t);
  await submit(a, dismissal({ earlyTime: '13:30' }));
  await hasAlerts([]);
  await schoolEdits((maple) =>
    maple.specialDays.push({ date: TODAY, label: 'Storm', dismissalTime: '12:00' }),
  );
  await hasAlerts(['time_not_before_dismissal']);
  assert.equal((await planOf(a)).earlyTime, '13:30');
});

test('a club that moves to another weekday gives an alert on the day and on the routine', async (t) => {
  const { setRoutine, routineOn, schoolEdits, hasAlerts } = await openSchool(t);
  await setRoutine(2, { optionId: 'o7', note: 'Grandma' });
  await schoolEdits((maple) => (maple.options[6].weekdays = [4]));
  await hasAlerts(['option_not_offered']);
  assert.deepEqual(codesOf(await routineOn(2)), ['option_not_offered']);
});

test("a routine's early time after a half day's end is an alert only if its option needs a time", async (t) => {
  const { setRoutine, hasAlerts, onList } = await openSchool(t);
  await setRoutine(4, { optionId: 'o5', earlyTime: '14:00' });
  await hasAlerts(['time_after_latest'], HALF_DAY);
  assert.equal((await onList(HALF_DAY)).earlyTime, '14:00');
  await setRoutine(4, { optionId: 'o2', earlyTime: '14:00' });
  await hasAlerts([], HALF_DAY);
  assert.equal((await onList(HALF_DAY)).earlyTime, null);
});

test('what someone saved before losing access has an alert until a guardian saves it again', async (t) => {
  const { backend, a, setRoutine, routineOn, schoolEdits, hasAlerts } = await openSchool(t);
  const b = await backend.signIn(COPARENT);
  const pickup = { optionId: 'o5', earlyTime: '11:00' };
  await submit(b, dismissal(pickup), leaveReturn({ date: '2027-03-12' }));
  await setRoutine(3, { optionId: 'o4' }, b);
  await schoolEdits((_maple, file) => (file.accounts[1].childIds = ['c2']));
  for (const date of [TODAY, '2027-03-10', '2027-03-12']) await hasAlerts(['author_lost_access'], date);
  assert.deepEqual(codesOf(await routineOn(3)), ['author_lost_access']);

  await submit(a, dismissal(pickup));
  await a('confirmRoutines', { childId: 'c1' });
  for (const date of [TODAY, '2027-03-10']) await hasAlerts([], date);
});

test('a request that contradicts the plan has an alert', async (t) => {
  const { a, hasAlerts } = await openSchool(t);
  const date = '2027-03-12';
  await submit(a, dismissal({ date, optionId: 'o8' }), late({ date }));
  await hasAlerts(['request_while_absent'], date);
  await submit(a, dismissal({ earlyTime: '10:30' }), leaveReturn());
  await hasAlerts(['request_after_pickup']);
  await submit(a, restore(), late({ arriveTime: '11:30' }));
  await hasAlerts(['leave_before_arrival']);
});

test('a plan whose option id now means something else keeps its own label', async (t) => {
  const { a, schoolEdits, hasAlerts, onList } = await openSchool(t);
  await submit(a, dismissal({ optionId: 'o3' }));
  await schoolEdits((maple) => (maple.options[2].label = 'Bus 21 (north loop)'));
  await hasAlerts([]);
  await schoolEdits((maple) => (maple.options[2].label = 'Bus 22'));
  await hasAlerts(['option_replaced']);
  assert.equal((await onList()).option, 'Bus 21 (no longer offered)');
});

test("the list marks a new routine's first day, with what it was", async (t) => {
  const { a, setRoutine, onList } = await openSchool(t);
  const marks = async (date) => [(await onList(date)).changed, (await onList(date)).was?.optionId];
  await setRoutine(2, { optionId: 'o3' });
  assert.deepEqual(
    [await marks(TODAY), await marks('2027-03-16')],
    [
      [true, 'o1'],
      [false, undefined],
    ],
  );
  await submit(a, dismissal());
  assert.deepEqual(await marks('2027-03-16'), [true, 'o1']);
});

test('the history has every write: who, when, before and after', async (t) => {
  const { backend, a, setRoutine } = await openSchool(t);
  const [, { request }] = await submit(a, dismissal(), late(), restore());
  await a('removeRequest', request);
  await setRoutine(2, { optionId: 'o3' });
  const history = await withDatabase(backend.dataDir, {}, (db) =>
    createSqliteStore(db).history({ id: 'c1', schoolId: 'maple' }, 10),
  );
  const short = ({ plan, requests }) =>
    plan?.optionLabel ?? requests.map(({ arriveTime }) => arriveTime).join();
  assert.deepEqual(
    history.reverse().map(({ kind, before, after }) => [kind, short(before), short(after)]),
    [
      ['dismissal', 'Bus 12', 'Car line'],
      ['late', '', '10:00'],
      ['restore', 'Car line', 'Bus 12'],
      ['remove', '10:00', ''],
      ['routine', 'Bus 12', 'Bus 21'],
    ],
  );
  assert.ok(history.every(({ by, at }) => by.accountId === a.accountId && at.startsWith(TODAY)));
});
