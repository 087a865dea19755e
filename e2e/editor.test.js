import assert from 'node:assert/strict';
import test from 'node:test';
import { exampleSchool } from '../backend/test/support/backend.js';
import { TODAY, openApp } from './support/app.js';
import { audit } from './support/audit.js';
import { editorLink, largeFamilyFile } from './support/largeFamily.js';
import {
  button,
  changeFor,
  checkbox,
  confirmButton,
  field,
  fieldState,
  heading,
  radio,
  review,
  reviewAndConfirm,
  sees,
  text,
} from './support/steps.js';

const time = (page) => field(page, /^(Early time|Hora de salida)/);
const car = (page) => field(page, /^(Car number|Número de auto)/);
const asked = (items) =>
  items.map(({ key: _key, baseVersion: _base, optionVersion: _seen, kind: _kind, ...fields }) => fields);

async function openCarLine(t, options) {
  const app = await openApp(t, options);
  await changeFor(app.page, 'Ana');
  await radio(app.page, /^Car line/).click();
  return app;
}

test('changing an option takes four taps, and only what the option takes is sent', async (t) => {
  const { page, sent } = await openCarLine(t);
  await time(page).fill('2:30');
  await car(page).fill('AB!12');
  await button(page, 'Show all 8 options').click();
  await radio(page, /^Bus 21/).click();
  await reviewAndConfirm(page);
  await button(page, 'Done').click();

  for (const tap of [
    button(page, /^Change .*Theo/),
    radio(page, /^Walker/),
    button(page, 'Review'),
    confirmButton(page),
  ])
    await tap.click();
  await sees(page, '1 confirmed');
  assert.deepEqual(asked(sent.flat()), [
    { childId: 'c1', date: TODAY, optionId: 'o3' },
    { childId: 'c2', date: TODAY, optionId: 'o4' },
  ]);
});

test('acceptance 5: car number AB!12 shows an error, and Confirm is disabled', async (t) => {
  const { page } = await openCarLine(t);
  await car(page).pressSequentially('ab!12');
  assert.equal(await car(page).inputValue(), 'ab!12');
  assert.match((await fieldState(car(page))).line, /can't contain “!”/);
  await review(page);
  assert.ok(await confirmButton(page).isDisabled());
  await button(page, 'Fix the car number').click();
  await page.waitForFunction(() => document.activeElement.value === 'ab!12');
  await button(page, 'Use AB12').click();
  assert.deepEqual(await fieldState(car(page)), { invalid: false, line: 'The school will see AB12' });
});

test('typed times and car numbers are read back, and errors wait until they are certain', async (t) => {
  const { page } = await openCarLine(t);
  assert.match((await fieldState(time(page))).line, /^From 9:01 AM to 2:59 PM/);
  for (const key of '1:45 p.m.') {
    await time(page).pressSequentially(key);
    assert.equal((await fieldState(time(page))).invalid, false, await time(page).inputValue());
  }
  const cases = [
    [time, '230', false, /2:30 PM/],
    [time, 'mediodía', false, /12:00 PM/],
    [time, '2:3', true, /can't be read/],
    [time, '3:00', true, /^Neither.*before dismissal at 3:00 PM/],
    [time, '2:30 AM', true, /before school starts at 8:00 AM/],
    [time, '8:30', true, /already past/],
    [car, '\u200e007\u00a0', false, /see 007$/],
    [car, '  AB12345678 ', false, /AB12345678$/],
    [car, 'AB123456789', true, /longer than 10/],
    [car, 'AB 12', true, /a space/],
  ];
  for (const [input, typed, invalid, line] of cases) {
    await input(page).fill(typed);
    await input(page).blur();
    const state = await fieldState(input(page));
    assert.equal(state.invalid, invalid, typed);
    assert.match(state.line, line);
  }
});

test('the picker fills the time in a 24-hour form, and cancelling changes nothing', async (t) => {
  const { page } = await openCarLine(t, { locale: 'en-GB' });
  await button(page, /^Pick a time/).click();
  await radio(page, '14:00').click();
  await radio(page, ':35').click();
  await audit(page);
  await button(page, 'Use 14:35').click();
  await button(page, /^Pick a time/).click();
  await radio(page, '10:00').click();
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  assert.equal(await time(page).inputValue(), '14:35');
});

test('a date that does not fit is named and can be dropped', async (t) => {
  const { page, sent } = await openCarLine(t);
  await checkbox(page, /March 10/).click();
  await time(page).fill('2:30');
  assert.equal(
    (await fieldState(time(page))).line,
    'Ana, Wednesday, March 10: The time must be before dismissal at 2:00 PM.',
  );
  await button(page, /^Drop Wednesday/).click();
  await reviewAndConfirm(page);
  assert.deepEqual(asked(sent[0]), [{ childId: 'c1', date: TODAY, optionId: 'o2', earlyTime: '14:30' }]);
});

test("two schools that both use o1, and split siblings, each get their own school's option", async (t) => {
  const { page, backend } = await openApp(t, { path: editorLink(['c1', 'c2', 'c3'], [TODAY]) });
  await page.getByRole('switch').click();
  for (const [name, option] of [
    ['Ana', /^Bus 12/],
    ['Theo', /^Walker/],
    ['Zoë', /^Parent pickup/],
  ]) {
    await radio(page.getByRole('radiogroup', { name: `Dismissal for ${name}` }), option).click();
  }
  await reviewAndConfirm(page);
  const list = await backend.cli('list', TODAY, '--csv');
  for (const row of [/^(?=.*Ana).*Bus 12/m, /^(?=.*Theo).*Walker/m, /^(?=.*Zoë).*Parent pickup/m])
    assert.match(list, row);
});

test('an option says why it cannot be had, and 40 can be searched', async (t) => {
  const { page } = await openApp(t, { file: largeFamilyFile(), path: editorLink(['c1'], [TODAY]) });
  await radio(page, /^Bus 12, Current · Usual/).waitFor();
  assert.ok(await radio(page, /^Absent.*closed at 8:00 AM/).isDisabled());
  await checkbox(page, /March 10/).click();
  assert.ok(await radio(page, /^Chess.*Offered only on Tuesday/).isEnabled());
  await field(page, 'Search options').fill('CARPOOL');
  await radio(page, /^Bus 12,/).waitFor({ state: 'hidden' });
  await radio(page, /^Carpool.*Needs a car number/).click();
  await page.waitForFunction(() => {
    const { bottom } = document.querySelector('[aria-label="Car number"]').getBoundingClientRect();
    return bottom < window.innerHeight - 76;
  });
});

test('an option that the school alters must be chosen again, and typing is kept', async (t) => {
  const { page, context, backend } = await openCarLine(t);
  await car(page).fill('ab12');
  const file = exampleSchool();
  file.schools[0].options[1].label = 'Car line, south lot';
  await backend.importFile(file);
  await review(page);
  await sees(page, 'The school changed this option');
  assert.equal(await confirmButton(page).isDisabled(), true);
  await button(page, /^Edit/).click();
  await radio(page, /^Car line, south lot/).click();
  assert.equal(await car(page).inputValue(), 'ab12');

  file.schools[0].options = [];
  for (const child of file.children) if (child.schoolId === 'maple') child.routine = [];
  await backend.importFile(file);
  await context.setOffline(true);
  await context.setOffline(false);
  await sees(page, 'This school lists no dismissal options. Contact the school.');
});

test('leaving with unsent edits asks first, and folding loses nothing', async (t) => {
  const { page } = await openCarLine(t);
  await car(page).fill('ab12');
  await page.setViewportSize({ width: 840, height: 844 });
  await sees(page, 'March 2027');
  await page.setViewportSize({ width: 390, height: 844 });
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await review(page);
  await page.goBack();
  assert.equal(await car(page).inputValue(), 'ab12');
  await page.goBack();
  await button(page, 'Keep editing').click();
  assert.match(page.url(), /parent\/change/);
  await page.goBack();
  await button(page, 'Discard').click();
  await heading(page, 'Tuesday, March 9').waitFor();
  assert.match(page.url(), /parent$/);
});

test('the whole job can be done by keyboard', async (t) => {
  const { page, sent } = await openApp(t);
  async function tabTo(target) {
    await target.waitFor();
    for (let presses = 0; presses < 40; presses++) {
      if (await target.evaluate((element) => element === document.activeElement)) return;
      await page.keyboard.press('Tab');
    }
    assert.fail(`Tab never reached ${target}`);
  }
  const steps = [
    [button(page, /^Change .*Ana/), 'Enter'],
    [checkbox(page, 'Theo'), 'Space'],
    [radio(page, /^Bus 12/), 'ArrowDown', 'ArrowDown', 'ArrowUp', 'Space'],
    [time(page), '2', '3', '0'],
    [car(page), '7'],
    [button(page, 'Review 2 changes'), 'Enter'],
    [confirmButton(page), 'Enter'],
  ];
  for (const [target, ...keys] of steps) {
    await tabTo(target);
    for (const key of keys) await page.keyboard.press(key);
  }
  await sees(page, '2 confirmed');
  assert.deepEqual(asked(sent[0])[1], {
    childId: 'c2',
    date: TODAY,
    optionId: 'o2',
    earlyTime: '14:30',
    carNumber: '7',
  });
});

test('a link can open Review but never sends, and says what it could not use', async (t) => {
  const link = editorLink(['c1'], [TODAY], '&option=o2&earlyTime=2.30&review=1&confirm=1');
  const { page, sent } = await openApp(t, { path: link });
  await sees(page, 'Early, 2:30 PM');
  page.on('dialog', (dialog) => dialog.accept());
  await page.goto(editorLink(['c4'], ['tomorrow'], '&review=1'));
  for (const shown of ["a child who isn't on this account", "a date that can't be used"])
    await sees(page, shown);
  assert.equal(await text(page, 'Kofi').count(), 0);
  assert.deepEqual(sent, []);
});

for (const locale of ['en-US', 'es-US']) {
  test(`the editor, Review and the result pass the audit at 320 wide in ${locale}, errors showing`, async (t) => {
    const path = editorLink(['c1', 'c3'], [TODAY, '2027-03-10']);
    const { page, backend } = await openApp(t, { file: largeFamilyFile(), width: 320, locale, path });
    await radio(page, /^Car line/).waitFor();
    await audit(page);
    await radio(page, /^Car line/).click();
    await time(page).fill('2:30');
    await car(page).fill('AB-12');
    await audit(page);
    await review(page);
    await audit(page);
    await button(page, /^(Fix the car|Corregir el número)/).click();
    await car(page).fill('WWWWWWWWWW');
    await time(page).fill('1:30');
    await review(page);
    await audit(page);
    backend.setNow('2027-03-09T19:00:00Z');
    await confirmButton(page).click();
    await sees(page, /^2 confirm.*, 2 fa/);
    await audit(page);
  });
}
