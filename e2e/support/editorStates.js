import { exampleSchool } from '../../backend/test/support/backend.js';
import { addBuses } from '../../journeys/support/largeSchool.js';
import { TODAY } from './app.js';
import { editorLink } from './largeFamily.js';
import { saveAtSchool } from './screens.js';
import { button, checkbox, field, radio } from './steps.js';

/** The example file with 40 options at Maple Street, some of which have rules of their own. */
export function schoolWithRules() {
  const file = exampleSchool();
  const [maple] = file.schools;
  addBuses(maple, 40);
  maple.options[1].supportsCollectedBy = true;
  maple.options[2].time = '16:40';
  maple.options[5].noticeDays = 1;
  return file;
}

/** Takes a signed-in app on `schoolWithRules` through each state of the editor, and calls `look(name)` on each. */
export async function visitEditorStates({ page, backend }, look) {
  const type = (label, text) => field(page, label).fill(text);
  const earlyTime = /^(Early time|Hora de salida temprana)/;
  async function open(children, dates, query = '') {
    await page.goto(editorLink(children, dates, query));
    await button(page, /^(Review|Revisar)/).waitFor();
    await page.waitForLoadState('networkidle');
  }
  page.on('dialog', (dialog) => dialog.accept());
  const earlier = { optionId: 'o2', carNumber: 'XK204', collectedBy: 'Rosa Ruiz' };
  await saveAtSchool(backend, [{ childId: 'c2', date: '2027-03-12', kind: 'dismissal', ...earlier }]);

  await open(['c1'], [TODAY]);
  await look('opening');
  await type(/^(Search|Buscar)/, 'bus 2');
  await look('search');
  await type(/^(Search|Buscar)/, 'car');
  await radio(page, /^Car line/).click();
  await look('fields');
  await type(earlyTime, '4:15 pm');
  await type(/^(Car number|Número de auto)/, 'ab-12');
  await look('mistakes');
  await type(earlyTime, 'half past 1');
  await button(page, /AB12/).click();
  await look('understood');
  await button(page, /^(Pick a time|Elegir cuándo)/).click();
  await look('time dialog');
  await page.keyboard.press('Escape');

  await checkbox(page, /March 11|11 de marzo/).click();
  await look('two dates');
  await button(page, /^(Drop|Quitar)/).scrollIntoViewIfNeeded();
  await look('short day');
  // An unfolded phone has no such button, since its calendar is always open.
  for (const more of await button(page, /^(More dates|Más fechas)/).all()) await more.click();
  await look('calendar');
  await button(page, /^(Repeat|Repetir)$/).click();
  await look('repeat');
  await radio(page, /^(End of|Fin del)/).click();
  await checkbox(page, /^(Fridays|.*[vV]iernes)$/).click();
  await button(page, /^(Don't repeat|No repetir)/).evaluate((stop) => stop.scrollIntoView());
  await look('skipped dates');

  await open(['c1', 'c2', 'c3'], [TODAY, '2027-03-12'], '&school=maple&option=o4');
  await look('two schools');
  await radio(page, /^(Usual plan|Plan habitual)/).click();
  await look('usual plan');

  await open(['c1'], ['2027-03-10'], '&kind=late');
  await look('late arrival');
  await radio(page, /^(Leave and return|Salir y volver)/).click();
  await button(page, /^11 /).first().click();
  await look('leave and return');

  await open(['c1'], ['2027-03-08']);
  await look('closed');
}
