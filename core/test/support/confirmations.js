// The confirmation rule's cases. `matchOutcomes` and the watch's `Verdict.swift` must both give these outcomes.
const DAY = { childId: 'c1', date: '2027-03-09' };

const DISMISSAL = { ...DAY, kind: 'dismissal', optionId: 'o2', earlyTime: '14:30' };
const LATE = { ...DAY, kind: 'late', arriveTime: '10:15', reason: 'Café' };

const result = (values) => ({ key: 'k', ...DAY, status: 'confirmed', ...values });
const saved = (values) => result({ plan: { ...DISMISSAL, carNumber: null, ...values } });
const refused = (code) => result({ status: 'failed', code });
const reply = (...results) => ({ results });

/** Each is `[name, reply, outcome, item]` for an item with the key 'k'. A failure's outcome is its code. */
export const CONFIRMATIONS = [
  ['the record matches', reply(saved()), 'confirmed'],
  ['an empty text stands for none', reply(saved({ note: '' })), 'confirmed'],
  ['other results are passed over', reply(null, 7, { ...refused('x'), key: 'other' }, saved()), 'confirmed'],
  ['another option was saved', reply(saved({ optionId: 'o1' })), 'not_saved'],
  ['the time was dropped', reply(saved({ earlyTime: null })), 'not_saved'],
  ['a name was added', reply(saved({ collectedBy: 'Sam' })), 'not_saved'],
  ['a car number was added, as a number', reply(saved({ carNumber: 7 })), 'not_saved'],
  ['a car number was added, as zero', reply(saved({ carNumber: 0 })), 'not_saved'],
  ['it was refused', reply(refused('deadline_passed')), 'deadline_passed'],
  ['a refusal has no code', reply(refused(undefined)), 'unknown'],
  ['there is no record', reply(result()), 'unknown'],
  ["the record is another child's", reply(saved({ childId: 'c2' })), 'unknown'],
  ["the result is another date's", reply({ ...saved(), date: '2027-03-10' }), 'unknown'],
  ['the status is unknown', reply({ ...saved(), status: 'unknown' }), 'unknown'],
  ['there is no result', reply(), 'unknown'],
  ['there is no list', { results: 'ok' }, 'unknown'],
  ['a confirmation is repeated', reply(saved(), saved()), 'confirmed'],
  ['a refusal is repeated', reply(refused('plan_changed'), refused('day_past')), 'plan_changed'],
  ['a repeat holds another option', reply(saved(), saved({ optionId: 'o1' })), 'unknown'],
  ['a repeat holds the right option', reply(saved({ optionId: 'o1' }), saved()), 'unknown'],
  ['a repeat is a refusal', reply(saved(), refused('plan_changed')), 'unknown'],
  ['a repeat has no record', reply(saved(), result()), 'unknown'],
  ['the request matches', reply(result({ request: LATE })), 'confirmed', LATE],
  [
    'the request is of another kind',
    reply(result({ request: { ...LATE, kind: 'leaveReturn' } })),
    'not_saved',
    LATE,
  ],
  [
    'an accent was re-encoded',
    reply(result({ request: { ...LATE, reason: 'Cafe\u0301' } })),
    'not_saved',
    LATE,
  ],
  ['a request got only a plan back', reply(saved()), 'unknown', LATE],
].map(([name, body, outcome, item = DISMISSAL]) => [name, body, outcome, item]);
