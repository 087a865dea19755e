import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp } from './support/app.js';
import { auditInBothLanguages, loseReplies } from './support/screens.js';
import {
  COPARENT,
  PARENT,
  button,
  checkbox,
  field,
  fieldState,
  radio,
  review,
  sees,
  text,
} from './support/steps.js';

const EDIT_ANA = '/parent/routines/edit?child=c1';

async function anasWeek(backend) {
  const { routines } = await (await backend.signIn(PARENT))('routines');
  return routines
    .filter(({ childId }) => childId === 'c1')
    .map((row) =>
      [row.optionId, row.earlyTime, row.carNumber, row.confirmed && 'confirmed'].filter(Boolean).join(' '),
    );
}

test('several weekdays are set alike, plans follow, and editing clears the confirmation', async (t) => {
  const { page, backend } = await openApp(t);
  await button(page, 'Routines').click();
  await button(page, 'Confirm routine').click();
  await sees(page, "Ana's routine is confirmed.");

  await button(page, /^Tuesday.*Confirmed/).click();
  await checkbox(page, 'Thursday').click();
  await button(page, /^Show all/).click();
  await radio(page, /^Car line/).click();
  await field(page, /^Early time/).fill('2:30');
  await field(page, /^Car number/).fill('ab12');
  await review(page);
  await sees(page, 'Once saved, this applies from Tuesday, March 9');
  await sees(page, 'Tuesday and Thursday');
  await button(page, 'Save routine').click();
  await sees(page, 'Routine saved');
  await button(page, 'Done').click();

  await button(page, /^Thursday.*Not confirmed.*Car line/).waitFor();
  const [bus, car] = ['o1 confirmed', 'o2 14:30 AB12'];
  assert.deepEqual(await anasWeek(backend), [bus, car, bus, car, bus]);
  await button(page, 'Back').click();
  await sees(page, 'Early, 2:30 PM');
});

test("each weekday's own hours and options apply, and the weekday at fault can be dropped", async (t) => {
  const { page, backend } = await openApp(t, { path: '/parent/routines' });
  await button(page, 'Edit the whole week').click();
  await button(page, /^Show all/).click();
  await radio(page, /^Chess club/).click();
  await sees(page, 'Ana, Monday, Wednesday, Thursday and Friday: Offered only on Tuesday.');

  await button(page, /^Show all/).click();
  await radio(page, /^Early pickup/).click();
  await field(page, /^Early time/).fill('14:30');
  await review(page);
  assert.deepEqual(await fieldState(field(page, /^Early time/)), {
    invalid: true,
    line: 'Ana, Wednesday: The time must be before dismissal at 2:00 PM.',
  });
  await button(page, 'Drop Wednesday for Ana').click();
  await review(page);
  await button(page, 'Save routine').click();
  await sees(page, 'Routine saved');
  assert.deepEqual(await anasWeek(backend), ['o5 14:30', 'o5 14:30', 'o1', 'o5 14:30', 'o5 14:30']);
});

test("another parent's edit is shown before it is replaced or confirmed", async (t) => {
  const { page, backend } = await openApp(t);
  const coparent = await backend.signIn(COPARENT);
  const setMonday = (optionId) =>
    coparent('saveRoutines', { routines: [{ childId: 'c1', weekday: 1, optionId }] });
  await button(page, 'Routines').click();
  await setMonday('o4');
  await button(page, 'Confirm routine').click();
  await sees(page, 'Someone else changed this plan after you opened it.');
  assert.deepEqual(await anasWeek(backend), ['o4', 'o1', 'o1', 'o1', 'o1']);

  const refreshed = button(page, /^Monday.*Walker/);
  await refreshed.waitFor();
  await Promise.all([page.waitForResponse('**/api/snapshot*'), refreshed.click()]);
  await button(page, /^Show all/).click();
  await radio(page, /^Bus 21/).click();
  await review(page);
  await setMonday('o1');
  await button(page, 'Save routine').click();
  await sees(page, 'Someone else changed this plan after you opened it.');
  await sees(page, /^Monday is now: Bus 12/);
  assert.equal((await anasWeek(backend))[0], 'o1');
  await button(page, 'Save mine instead').click();
  await sees(page, 'Routine saved');
  assert.equal((await anasWeek(backend))[0], 'o3');
});

test("a refresh does not make another parent's edit count as seen", async (t) => {
  const { page, backend } = await openApp(t);
  await button(page, 'Routines').click();
  const coparent = await backend.signIn(COPARENT);
  await coparent('saveRoutines', { routines: [{ childId: 'c1', weekday: 1, optionId: 'o4' }] });
  await button(page, /^Monday.*Bus 12/).click();
  await field(page, /^Note/).fill('Has a cello');
  await review(page);
  await sees(page, /^Monday is now: Walker/);
  assert.equal(await button(page, 'Save routine').isDisabled(), true);
  assert.equal((await anasWeek(backend))[0], 'o4');
});

test('Review names what a new option clears, and it is not saved', async (t) => {
  const { page, backend } = await openApp(t);
  const routines = [{ childId: 'c1', weekday: 1, optionId: 'o2', earlyTime: '14:30', carNumber: '007' }];
  await (
    await backend.signIn(PARENT)
  )('saveRoutines', { routines });
  await page.goto('/parent/routines');
  await button(page, /^Monday.*Car line/).click();
  assert.equal(await field(page, /^Car number/).inputValue(), '007');
  await button(page, /^Show all/).click();
  await radio(page, /^Bus 21/).click();
  await review(page);
  await sees(page, 'Early time removed');
  await sees(page, 'Car number removed');
  await button(page, 'Save routine').click();
  await sees(page, 'Routine saved');
  assert.equal((await anasWeek(backend))[0], 'o3');
});

test('after the cutoff, a routine starts next week and says that today stays', async (t) => {
  const { page } = await openApp(t, { now: '2027-03-09T19:05:00Z', path: `${EDIT_ANA}&weekday=2&option=o3` });
  await review(page);
  await button(page, 'Save routine').click();
  await sees(page, 'This applies from Tuesday, March 16');
  await sees(page, /today's plan stays as it is/);
});

test('a link only fills the form, and leaving it asks first', async (t) => {
  const path = `${EDIT_ANA}&weekday=1&option=o2&earlyTime=2:30&carNumber=AB!12`;
  const { page, backend } = await openApp(t, { path });
  assert.equal((await fieldState(field(page, /^Early time/))).line, 'Leaves at 2:30 PM');
  assert.equal((await fieldState(field(page, /^Car number/))).invalid, true);
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await button(page, 'Calendar').waitFor();
  assert.deepEqual(await anasWeek(backend), Array(5).fill('o1'));

  await page.goto('/parent/routines/edit?child=c4&weekday=1');
  await sees(page, "This child isn't on your account");
});

test('offline nothing is saved, and a lost reply is checked', async (t) => {
  const { page, context, backend } = await openApp(t, { path: `${EDIT_ANA}&weekday=1&option=o3` });
  await review(page);
  await context.setOffline(true);
  await sees(page, "Nothing can be changed until you're back online.");
  assert.equal(await button(page, 'Save routine').isDisabled(), true);
  await context.setOffline(false);

  await page.route('**/api/routines', (route) =>
    route.request().method() === 'PUT' ? route.abort() : route.continue(),
  );
  await button(page, 'Save routine').click();
  await sees(page, 'Not known yet');
  assert.equal(await text(page, 'Routine saved').count(), 0);

  await loseReplies(page, 'PUT', '**/api/routines');
  await button(page, 'Save routine').click();
  await sees(page, 'Routine saved');
  assert.equal((await anasWeek(backend))[0], 'o3');
});

test('Routines passes the audit', (t) =>
  auditInBothLanguages(t, async (page, check) => {
    await page.goto('/parent/routines');
    await check('Confirm routine', 'Confirmar la rutina');
    await page.goto(`${EDIT_ANA}&weekday=1&weekday=3&option=o2&carNumber=AB12`);
    await check('Weekdays', 'Días de la semana');
    await review(page);
    await check('Save routine', 'Guardar la rutina');
  }));
