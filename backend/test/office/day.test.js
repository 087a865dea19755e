import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeLine, searchRows, sectionsOf } from '@school-pickup/core/office/sections';
import { marksOf, sheetsOf } from '@school-pickup/core/office/sheets';
import { parse } from 'csv-parse/sync';
import { withdraw } from '../support/imports.js';
import {
  COPARENT,
  PARENT,
  TODAY,
  TOMORROW,
  dismissal,
  late,
  planOf,
  restore,
  submit,
  verdicts,
} from '../support/items.js';
import { entryFor, fileWithOffices, namesOf, openOffice, signInOffice } from '../support/office.js';

test('a phoned change is taken after the cutoff, and shows to the family and in the history', async (t) => {
  const { backend, office } = await openOffice(t);
  const parent = await backend.signIn(PARENT);
  await submit(parent, ...[TODAY, TOMORROW].map((date) => dismissal({ date, optionId: 'o3' })));
  await submit(await backend.signIn(COPARENT), late({ childId: 'c2' }));
  assert.equal(entryFor(await office('officeDay'), 'c1').text.author, 'Changed by Sam Reyes, Mar 9, 9:00 AM');

  backend.setNow('2027-03-09T19:05:00Z');
  const phoned = dismissal({ earlyTime: '14:30', carNumber: 'ab12' });
  assert.deepEqual(await verdicts(parent, phoned), ['deadline_passed']);
  assert.equal((await office('officeSubmitChanges', { items: [phoned] })).results[0].status, 'confirmed');
  assert.deepEqual((await planOf(parent)).changedBy, { who: 'office' });

  const list = await office('officeDay', { school: 'maple', date: TODAY });
  const { changes, visits, everyone } = sectionsOf(list);
  assert.equal(list.cutoffTime, '14:00');
  assert.deepEqual(changes.map(changeLine), ['Bus 12 → Car line · Early, 2:30 PM · Car AB12']);
  assert.deepEqual(
    visits.map(({ time, entry, author }) => [time, entry.name, author]),
    [
      ['10:00', 'Theo', 'Changed by a parent, Mar 9, 9:00 AM'],
      ['14:30', 'Ana', 'Changed by the school office, Mar 9, 2:05 PM'],
    ],
  );
  const find = (typed) => namesOf(searchRows(everyone, typed, ({ name, homeroom }) => [name, homeroom]));
  assert.deepEqual([' ÁNA ', 'room 1', 'room 10'].map(find), [['Ana'], [], ['Theo']]);

  const { history } = await office('officeChild', { child: 'c1', hour12: false });
  assert.deepEqual(
    history.map(({ dates, before, after, changedBy }) => [dates, before, after, changedBy.who]),
    [
      [[TODAY], 'Bus 21', 'Car line · Early, 14:30 · Car AB12', 'office'],
      [[TODAY, TOMORROW], 'Bus 12', 'Bus 21', 'parent'],
    ],
  );
});

test('an unchanged day is not sent again, and a write, an import or the clock changes it', async (t) => {
  const { backend } = await openOffice(t);
  const [office, parent] = [await signInOffice(backend, 'lakeside'), await backend.signIn(PARENT)];
  let { revision } = await office('officeDay');
  async function news(input) {
    const reply = await office('officeDay', { revision, ...input });
    revision = reply.revision;
    return reply.groups ? reply : null;
  }
  await submit(parent, dismissal());
  assert.equal(await news(), null);
  backend.setNow('2027-03-09T21:31:00Z');
  assert.deepEqual(sectionsOf(await news()).pending, []);
  backend.setNow('2027-03-10T13:00:00Z');
  assert.deepEqual(namesOf(sectionsOf(await news()).pending), ['Zoë']);
  await parent('submitScreening', { childId: 'c3', answers: { q1: true, q2: true } });
  assert.deepEqual(namesOf(sectionsOf(await news()).attention), ['Zoë']);
  const file = fileWithOffices();
  file.children[2].homeroom = '7B';
  await backend.importFile(file);
  assert.equal(entryFor(await news(), 'c3').homeroom, '7B');
  assert.match(entryFor(await news({ language: 'es' }), 'c3').text.screening, /no puede asistir/);
});

test("a bus's sheet has who is added and not riding, and is marked once it is out of date", async (t) => {
  const { backend, office } = await openOffice(t);
  const parent = await backend.signIn(PARENT);
  async function sheets(language) {
    const list = await office('officeDay', { language });
    const { homerooms, options } = sheetsOf(list, list.printed);
    return Object.fromEntries([...homerooms, ...options].map((sheet) => [sheet.title, sheet]));
  }
  const outdated = async (language) =>
    Object.values(await sheets(language)).flatMap(({ title, changedSince }) =>
      changedSince.map((childId) => `${title}: ${childId}`),
    );
  await submit(parent, dismissal({ optionId: 'o3' }));
  const first = await sheets();
  const parts = ({ riding, added, notRiding }) => [riding, added, notRiding].map(namesOf);
  assert.deepEqual(Object.keys(first), ['Room 9', 'Room 10', 'Bus 12', 'Car line', 'Bus 21']);
  assert.deepEqual(parts(first['Bus 12']), [['Theo'], [], ['Ana']]);
  assert.deepEqual(parts(first['Bus 21']), [['Ana'], ['Ana'], []]);
  assert.deepEqual([first['Room 9'].changes, first['Room 9'].asUsual].map(namesOf), [['Ana'], ['Kofi']]);

  await office('officeNotePrinted', {
    date: TODAY,
    printedAt: '2027-03-09T14:00:00Z',
    sheets: Object.values(first).map((sheet) => ({ id: sheet.id, marks: marksOf(sheet) })),
  });
  await backend.restart();
  assert.deepEqual(await outdated('es'), []);
  // Ana is no longer a change at all, but three sheets on teachers' desks still say that she is.
  await submit(parent, restore());
  assert.deepEqual(await outdated(), ['Room 9: c1', 'Bus 12: c1', 'Bus 21: c1']);
  await submit(parent, dismissal({ optionId: 'o4' }));
  assert.ok((await outdated()).includes('Walker, north gate: c1'));
  await submit(parent, dismissal({ optionId: 'o3' }));
  assert.deepEqual(await outdated(), []);

  const file = fileWithOffices();
  withdraw(file, 'c2');
  file.schools[0].options[2].label = 'Bus 99';
  await backend.importFile(file);
  assert.deepEqual(await outdated(), ['Room 9: c1', 'Room 10: c2', 'Bus 12: c2', 'Bus 12: c1', 'Bus 99: c1']);
  assert.deepEqual(parts((await sheets())['Bus 99']), [[], [], []]);
});

test('closing early says which plans it affects before anything is saved, and can be taken back', async (t) => {
  const { backend, office } = await openOffice(t);
  const parent = await backend.signIn(PARENT);
  await submit(parent, dismissal({ earlyTime: '13:30' }));
  const storm = { date: TODAY, label: 'Storm', dismissalTime: '12:00', cancelledOptions: ['o1'] };
  const alerts = async () => (await planOf(parent)).alerts.map(({ code }) => code);
  assert.deepEqual(namesOf((await office('officeSetHours', { ...storm, dryRun: true })).misfits), [
    'Ana',
    'Theo',
  ]);
  assert.deepEqual(await alerts(), []);

  await office('officeSetHours', storm);
  assert.deepEqual(await alerts(), ['time_not_before_dismissal']);
  const list = await office('officeDay');
  assert.deepEqual([list.label, list.dismissalTime, list.options[0].cancelled], ['Storm', '12:00', true]);
  assert.deepEqual(namesOf(sectionsOf(list).attention), ['Ana', 'Theo']);
  // A mistyped field must not read as an empty entry, which would take the closure back.
  assert.equal((await office('officeSetHours', { date: TODAY, close: true })).code, 'request_invalid');

  await office('officeSetHours', { date: TODAY });
  assert.deepEqual([await alerts(), (await office('officeDay')).officeDays], [[], []]);
});

test('the downloaded CSV keeps a spreadsheet from turning a car number into another', async (t) => {
  const { backend, office } = await openOffice(t);
  await submit(
    await backend.signIn(PARENT),
    dismissal({ carNumber: '1e5' }),
    dismissal({ childId: 'c2', carNumber: '120' }),
  );
  const rows = parse((await office('officeCsv', { date: TODAY })).csv, { columns: true });
  const carOf = (id) => rows.find(({ childId }) => childId === id).carNumber;
  assert.deepEqual(['c1', 'c2', 'c4'].map(carOf), ["'1E5", '120', "'007"]);
});
