// Gathers changes that read the same, so that a year of them fits a screen. Keys compare values, not words,
// since wording thousands of days would be slow.
import { groupBy, unique } from '../lists.js';
import { COMPARED_FIELDS } from '../rules/outcome.js';
import { requestsTakenBy, setsPlan } from './changes.js';

/** The groups of `values` for which `factsOf` gives the same data. */
export const gather = (values, factsOf) => [
  ...groupBy(values, (value) => JSON.stringify(factsOf(value))).values(),
];

const valuesOf = (record) => record && [record.optionLabel, ...COMPARED_FIELDS.map((field) => record[field])];

/** What a change asks for. */
export function askedFacts(change) {
  const { item, school, usual } = change;
  const record = item.kind === 'remove' ? requestsTakenBy(change)[0] : item.kind === 'restore' ? usual : item;
  return [item.kind, setsPlan(change) && school.id, valuesOf(record)];
}

/** What a change takes the place of. */
export const replacedFacts = (change) => [
  valuesOf(change.plan),
  change.plan?.isUsual,
  change.planStays,
  requestsTakenBy(change).map(valuesOf),
];

/** All that is saved for a day. */
export const dayFacts = ({ school, plan, requests }) => [school.id, valuesOf(plan), requests.map(valuesOf)];

export const hoursFacts = ({ hours }) => [
  hours.dismissalTime,
  hours.unusual && [hours.label, hours.startTime],
];

export const childrenIn = (days) => unique(days.map(({ child }) => child));

/** Splits days by child, but keeps siblings at one school together when their dates and facts are the same. */
export const byChildren = (days, factsOf = () => null) =>
  gather([...groupBy(days, ({ childId }) => childId).values()], (own) => [
    own[0].school.id,
    own.map((day) => [day.date, factsOf(day)]),
  ]).map((same) => same.flat());

/** Groups of days that share their facts, children and dates, so that one sentence or one answer fits each. */
export const alikeDays = (days, factsOf) => gather(days, factsOf).flatMap((same) => byChildren(same));

const overwriteFacts = (change) => [
  change.overwrite.conflict && dayFacts(change),
  replacedFacts(change),
  change.plan.changedBy,
];

const contradictionFacts = (change) => [
  dayFacts(change),
  valuesOf(change.usual),
  change.contradiction.mends.map(({ id }) => id),
];

/**
 * One card for each distinct thing asked for. Its days are those with an `overwrite` question, those with a
 * `contradiction`, and the `plain` rest. Cards that have a question come first.
 */
export function planCards(changes) {
  const cards = gather(changes, askedFacts).map((same) => {
    const asking = (question) => same.filter((change) => change[question]);
    const plain = same.filter((change) => !change.overwrite && !change.contradiction);
    return {
      id: JSON.stringify(askedFacts(same[0])),
      changes: same,
      overwrite: alikeDays(asking('overwrite'), overwriteFacts).sort(
        ([a], [b]) => b.overwrite.conflict - a.overwrite.conflict,
      ),
      contradictions: alikeDays(asking('contradiction'), contradictionFacts),
      plain: byChildren(plain, replacedFacts),
    };
  });
  const asks = ({ overwrite, contradictions }) => overwrite.length + contradictions.length > 0;
  return cards.sort((a, b) => asks(b) - asks(a));
}

/** How many of these groups of days must be drawn, from the first on, for every child to show. */
export function countToShowEveryChild(groups) {
  const firstPlace = (child) => groups.findIndex((days) => days.some((day) => day.child === child));
  return Math.max(0, ...childrenIn(groups.flat()).map((child) => firstPlace(child) + 1));
}
