import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emptySummary } from '../src/summary/index.js';
import { answer, entryAt } from '../src/summary/read.js';
import { exampleParent } from './support/examplePlatform.js';

const NOW = Date.parse('2027-03-09T15:00Z');
const at = (summary, time) => entryAt(summary, Date.parse(time));
const carLine = { optionId: 'o2', earlyTime: '14:30', carNumber: 'AB12' };

function changedSummary(query) {
  const parent = exampleParent();
  const about = { childId: 'c1', date: '2027-03-09' };
  parent.submitChanges({
    items: [
      { key: 'a', ...about, kind: 'dismissal', ...carLine },
      { key: 'b', ...about, kind: 'leaveReturn', leaveTime: '11:00', returnTime: '12:00' },
    ],
  });
  return parent.summary(query);
}

test('a row has the name, option, time and links of its own child', () => {
  const { dateText, status, children } = changedSummary().entries[0];
  assert.deepEqual([dateText, status], ['Tue, Mar 9', 'Updated Mar 9, 10:00 AM']);
  assert.deepEqual(children[0], {
    id: 'c1',
    name: 'Ana',
    title: 'Car line',
    time: 'Early, 2:30 PM',
    details: ['Car AB12'],
    requests: ['Leaves 11:00 AM, returns 12:00 PM'],
    alerts: [],
    warning: '',
    deadline: 'Changes close at 2:00 PM',
    link: 'schoolpickup://parent/day/2027-03-09?child=c1',
    changeLink: 'schoolpickup://parent/change?child=c1&date=2027-03-09',
  });
  // Option o2 is the car line at one school and a bus at the other.
  assert.equal(children[2].title, 'Bus 7');
});

test('entries turn over at staleness, cutoff and rollover, and end by asking for the app', () => {
  const summary = exampleParent().summary();
  assert.equal(at(summary, '2027-03-09T15:30:00Z').stale, false);
  assert.equal(at(summary, '2027-03-09T15:30:01Z').status, 'May be out of date · Mar 9, 10:00 AM');
  assert.notEqual(at(summary, '2027-03-09T18:59:59Z').children[0].changeLink, '');
  const { deadline, changeLink } = at(summary, '2027-03-09T19:00:00Z').children[0];
  assert.deepEqual([deadline, changeLink], ['Changes closed', '']);
  // 17:00 comes an hour later at the school in Chicago.
  assert.equal(at(summary, '2027-03-09T22:59:59Z').date, '2027-03-09');
  assert.equal(at(summary, '2027-03-09T23:00:00Z').date, '2027-03-10');
  assert.equal(at(summary, '2027-03-13T12:00:00Z').date, '2027-03-15');
  const last = at(summary, '2027-03-16T15:00:00Z');
  assert.deepEqual([last.message, last.children], ['Open the app to refresh plans.', []]);
});

test('the cutoff follows the school into daylight saving time', () => {
  const summary = exampleParent().summary();
  assert.equal(at(summary, '2027-03-15T17:59:59Z').children[0].deadline, 'Changes close at 2:00 PM');
  assert.equal(at(summary, '2027-03-15T18:00:00Z').children[0].deadline, 'Changes closed');
});

test('an early rollover waits for dismissal', () => {
  const summary = exampleParent().summary({ rollover: '12:00' });
  assert.equal(at(summary, '2027-03-09T21:29:00Z').date, '2027-03-09');
  assert.equal(at(summary, '2027-03-09T21:30:00Z').date, '2027-03-10');
});

test("the fetch time is the device's, and school time is named where it differs", () => {
  const [entry] = exampleParent().summary({ timezone: 'America/Chicago', hour12: 'false' }).entries;
  assert.equal(entry.status, 'Updated Mar 9, 09:00');
  assert.deepEqual(
    entry.children.map(({ deadline }) => deadline),
    ['Changes close at 14:00 school time', 'Changes close at 14:00 school time', 'Changes close at 13:00'],
  );
});

test('a bad rollover is refused, and an unknown zone or language is passed over', () => {
  assert.throws(() => exampleParent().summary({ rollover: '5pm' }), { status: 400, code: 'item_invalid' });
  assert.deepEqual(
    exampleParent().summary({ timezone: 'Nowhere', language: 'xx' }),
    exampleParent().summary(),
  );
});

const ANSWERS = {
  en: {
    plan: 'Ana, Tuesday, March 9: Car line. Early, 2:30 PM. Car A B 1 2. Leaves 11:00 AM, returns 12:00 PM.',
    weekend: 'Zoë, Saturday, March 13: No school.',
    deadline: 'Ana and Theo, Tuesday, March 9. Changes close at 2:00 PM.',
    closed: 'Zoë, Tuesday, March 9. Changes closed at 1:00 PM. Contact the school.',
    routine: "Ana's usual plan on Wednesday: Bus 12. Normal dismissal, 2:00 PM.",
    fresh: 'Last updated Mar 9, 10:00 AM.',
    stale: 'Last updated Mar 9, 10:00 AM, so this may be out of date.',
    notSaved: 'Nothing is saved for that day. Open the app to see it.',
    signedOut: 'Open the app and sign in to see plans.',
  },
  es: {
    plan: 'Ana, martes, 9 de marzo: Car line. Salida temprana, 2:30 p.\u00a0m. Auto A B 1 2. Sale: 11:00 a.\u00a0m., regresa: 12:00 p.\u00a0m.',
    weekend: 'Zoë, sábado, 13 de marzo: No hay clases.',
    deadline: 'Ana y Theo, martes, 9 de marzo. Cierre de cambios: 2:00 p.\u00a0m.',
    closed:
      'Zoë, martes, 9 de marzo. El plazo para cambios (1:00 p.\u00a0m.) ya cerró. Comunícate con la escuela.',
    routine: 'Plan habitual de Ana los miércoles: Bus 12. Salida normal, 2:00 p.\u00a0m.',
    fresh: 'Última actualización: 9 mar, 10:00 a.\u00a0m.',
    stale: 'Última actualización: 9 mar, 10:00 a.\u00a0m., así que puede haber cambios.',
    notSaved: 'No hay nada guardado para ese día. Abre la app para verlo.',
    signedOut: 'Abre la app e inicia sesión para ver los planes.',
  },
};

for (const [language, said] of Object.entries(ANSWERS)) {
  test(`spoken answers end with the fetch time (${language})`, () => {
    const summary = changedSummary({ language });
    const ask = (question, now = NOW) => answer(summary, now, question);
    assert.deepEqual(ask({ topic: 'plan', childId: 'c1' }), [said.plan, said.fresh]);
    assert.deepEqual(ask({ topic: 'plan', childId: 'c3', date: '2027-03-13' }), [said.weekend, said.fresh]);
    assert.deepEqual(
      ask({ topic: 'plan' })
        .map((text) => text.split(',')[0])
        .slice(0, -1),
      ['Ana', 'Theo', 'Zoë'],
    );
    assert.deepEqual(ask({ topic: 'deadline', childId: 'c2' }), [said.deadline, said.fresh]);
    assert.deepEqual(ask({ topic: 'deadline', childId: 'c3' }, NOW + 4 * 3_600_000), [
      said.closed,
      said.stale,
    ]);
    assert.deepEqual(ask({ topic: 'routine', childId: 'c1', weekday: 3 }), [said.routine, said.fresh]);
    assert.equal(ask({ topic: 'routine', childId: 'c1' }).length, 6);
    assert.deepEqual(ask({ topic: 'plan', date: '2027-06-01' }), [said.notSaved]);
    assert.deepEqual(answer(emptySummary({ language, now: NOW }), NOW, { topic: 'plan' }), [said.signedOut]);
  });
}

test('an option that the school has dropped is said to be unknown', () => {
  const parent = exampleParent({ edit: (file) => file.schools[0].options.shift() });
  assert.equal(parent.summary().entries[0].children[0].title, 'Unknown option. Contact the school.');
});

test('only a school with a phone has a number to call', () => {
  assert.deepEqual(
    exampleParent()
      .summary()
      .schools.map(({ callLink }) => callLink),
    ['tel:+12125550142', ''],
  );
});
