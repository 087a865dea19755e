import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { reviewForm } from '../src/editor/review.js';
import { dayId } from '../src/family.js';
import { NO_ANSWERS, applyAnswers, withAnswer } from '../src/review/answers.js';
import { daysAt, reviewItems } from '../src/review/changes.js';
import { fitsOneForm, formForItems } from '../src/review/formForItems.js';
import { countToShowEveryChild, dayFacts, planCards } from '../src/review/groups.js';
import { outcomesOf } from '../src/review/outcomes.js';
import { takeBack, undoSend } from '../src/review/takeBack.js';
import { wordingFor } from '../src/wording/index.js';
import { PARENT, fixture, openSchool } from './support/school.js';

const DATES = ['2027-03-12', '2027-03-15', '2027-03-16'];
const [FRIDAY, MONDAY] = DATES;
const PLACES = ['c1', 'c2', 'c3'].flatMap((childId) => DATES.map((date) => ({ childId, date })));
const LATE = { kind: 'late', arriveTime: '11:00', reason: 'Dentist' };
const leave = (leaveTime, returnTime) => ({ kind: 'leaveReturn', leaveTime, returnTime });

/** A parent whose app is always up to date with the platform. An item is Ana's on Friday unless it says otherwise. */
function openReviewer(...options) {
  const { platform, context, family, submit } = openSchool(...options);
  function source() {
    const { plans, requests } = platform.snapshot(PARENT, { from: '2027-03-09', to: DATES.at(-1) });
    const on = (day) => (record) => dayId(record) === dayId(day);
    return {
      ...context,
      planAt: (day) => plans.find(on(day)),
      requestsAt: (day) => requests.filter(on(day)),
    };
  }
  const itemsFor = (...wanted) =>
    wanted
      .map((fields) => ({ childId: 'c1', date: FRIDAY, kind: 'dismissal', ...fields }))
      .map((item) => ({ ...item, baseVersion: source().planAt(item).version }));
  function send(items) {
    for (const { status, reason } of submit(items)) assert.equal(status, 'confirmed', reason);
    return items.map((item) => ({ item, status: 'confirmed' }));
  }
  return {
    source,
    itemsFor,
    send,
    save: (...wanted) => send(itemsFor(...wanted)),
    review: (items, answers = NO_ANSWERS) => applyAnswers(reviewItems(items, source()), answers, family),
  };
}

test('whatever stood before, a mended send leaves no contradiction, and Undo puts every day back', () => {
  const requests = [LATE, leave('10:00', '11:30'), leave('12:00', '13:00'), leave('11:15', '14:00')];
  const asks = {
    maple: [
      { optionId: 'o3' },
      { optionId: 'o8', note: 'Trip' },
      { optionId: 'o2', earlyTime: '12:30', carNumber: '007' },
      { kind: 'restore' },
    ],
    lakeside: [{ optionId: 'o3' }, { optionId: 'o1', earlyTime: '10:30' }],
  };
  const wanted = fc
    .constantFrom(...PLACES.filter(({ date }) => date === FRIDAY))
    .chain((place) =>
      fc
        .constantFrom(...requests, ...asks[place.childId === 'c3' ? 'lakeside' : 'maple'])
        .map((fields) => ({ ...place, ...fields })),
    );
  const history = fc.array(wanted, { maxLength: 8 });
  const sends = fc.uniqueArray(wanted, { selector: dayId, minLength: 1 });
  let mended = 0;

  const property = fc.property(history, sends, fc.nat(), (earlier, chosen, pick) => {
    const { source, itemsFor, send, review } = openReviewer();
    const days = () => daysAt(PLACES, source());
    function sendMended(items) {
      const asked = review(items).changes.filter(({ contradiction }) => contradiction);
      const answers = asked.reduce((sofar, change) => {
        const { mends } = change.contradiction;
        return withAnswer(sofar, 'contradiction', [change], mends[pick % mends.length]?.id ?? 'skip');
      }, NO_ANSWERS);
      mended += asked.length;
      const { toSend, awaits } = review(items, answers);
      return awaits ? [[], []] : [send(toSend.map(({ item }) => item)), toSend];
    }

    for (const fields of earlier) sendMended(itemsFor(fields));
    const before = days().map(dayFacts);
    const [drafts, reviewed] = sendMended(itemsFor(...chosen));
    assert.deepEqual(
      days().flatMap(({ alerts }) => alerts),
      [],
    );

    const undo = undoSend(outcomesOf(drafts, source()), reviewed);
    assert.deepEqual([review(undo.items).awaits, undo.dropped], [undefined, []]);
    send(undo.items);
    assert.deepEqual(days().map(dayFacts), before);
  });
  fc.assert(property, { seed: 12, numRuns: 60 });
  assert.ok(mended > 10);
});

test('an answer covers only the day as it was seen', () => {
  const { itemsFor, save, send, review } = openReviewer();
  const items = itemsFor({ optionId: 'o3' });
  save({ optionId: 'o4' });
  assert.equal(review(items).awaits, 'overwrite');
  const answers = withAnswer(NO_ANSWERS, 'overwrite', review(items).changes, 'replace');
  assert.equal(review(items, answers).awaits, undefined);

  save({ optionId: 'o8' });
  assert.equal(review(items, answers).awaits, 'overwrite');
  const again = withAnswer(answers, 'overwrite', review(items).changes, 'replace');
  send(review(items, again).toSend.map(({ item }) => item));
});

test('a late arrival that nothing can mend, since only it is still open, can be sent as it is', () => {
  const file = fixture('example-school');
  Object.assign(file.schools[0], { cutoffTime: '08:30', lateCutoffTime: '12:00' });
  file.children[0].routine[1].optionId = 'o8';
  const { itemsFor, review } = openReviewer(undefined, file);
  const { awaits, changes } = review(itemsFor({ ...LATE, date: '2027-03-09' }));
  const { mends, others } = changes[0].contradiction;
  assert.deepEqual([awaits, mends, others], ['contradiction', [], ['anyway']]);
});

test('Undo leaves alone a day that someone has changed again', () => {
  const { source, itemsFor, save, send, review } = openReviewer();
  const items = itemsFor({ optionId: 'o3' }, { optionId: 'o3', date: MONDAY });
  const { toSend } = review(items);
  const drafts = send(items);
  save({ optionId: 'o4' });
  const { items: undoing, dropped } = undoSend(outcomesOf(drafts, source()), toSend);
  assert.deepEqual(
    [undoing, dropped].map((list) => list.map(({ date }) => date)),
    [[MONDAY], [FRIDAY]],
  );
});

test('taking back restores only changed days, and asks for the usual option where restoring is not allowed', () => {
  const { source, save } = openReviewer();
  save({ optionId: 'o3' }, { childId: 'c3', optionId: 'o3' }, LATE, leave('12:00', '13:00'));
  const taken = (...what) =>
    takeBack(daysAt(PLACES, source()), ...what).items.map(({ childId, kind, optionId }) => [
      childId,
      optionId ?? kind,
    ]);
  assert.deepEqual(taken('dismissal'), [
    ['c1', 'restore'],
    ['c3', 'o2'],
  ]);
  assert.deepEqual(taken('late'), [['c1', 'remove']]);
  assert.deepEqual(taken('late', ['another']), []);
});

test('drafts fill a form that makes the same items again, across schools, siblings and notes', () => {
  const { source, itemsFor } = openReviewer();
  const car = { optionId: 'o2', earlyTime: '09:30', carNumber: 'AB12' };
  const context = { ...source(), wording: wordingFor('en') };
  for (const items of [
    itemsFor({ ...car, note: 'Dentist' }, { ...car, childId: 'c2', date: MONDAY, note: 'Dentist' }),
    itemsFor({ ...car, note: 'Gran' }, { childId: 'c2', optionId: 'o3' }, { childId: 'c3', optionId: 'o3' }),
    itemsFor({ ...LATE, note: 'First' }, { ...LATE, date: MONDAY, note: 'Second' }),
  ]) {
    assert.ok(fitsOneForm(items));
    const { changes } = reviewForm(formForItems(items, context).form, context);
    assert.deepEqual(
      changes.map(({ item: { optionVersion: _version, ...item } }) => item),
      items,
    );
  }
  assert.ok(!fitsOneForm(itemsFor(car, { optionId: 'o3', date: MONDAY })));
});

test('the first draw reaches the last child, however many cards come before', () => {
  const { itemsFor, review } = openReviewer();
  const items = itemsFor(
    ...PLACES.map((place, index) => ({ ...place, optionId: 'o3', note: `Note ${index}` })),
  );
  const cards = planCards(review(items).changes);
  assert.deepEqual([cards.length, countToShowEveryChild(cards.map(({ changes }) => changes))], [9, 7]);
});
