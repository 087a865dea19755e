import { runsOfDays } from '@school-pickup/core/calendar/runs';
import { alreadyStands, routineMoved } from '@school-pickup/core/day/items';
import { requestsTakenBy, setsPlan } from '@school-pickup/core/review/changes';
import { askedFacts, gather, hoursFacts } from '@school-pickup/core/review/groups';
import {
  describeChange,
  describePlan,
  describeRequest,
  describeUsual,
  inOneLine,
} from '@school-pickup/core/wording/describe';
import { datesIn, namesIn } from '@school-pickup/core/wording/formErrors';
import { describeRun } from '@school-pickup/core/wording/runs';
import { useText } from './useText';

const only = (description, isWanted) => ({ ...description, details: description.details.filter(isWanted) });

/** A description in one line, with what was typed for it but without the school's hours. */
export const asEntered = (description) => inOneLine(only(description, ({ type }) => type));

/** Shorter still: without notes and reasons, which can be long. */
export const inBrief = (description) => inOneLine(only(description, ({ type }) => type && type !== 'text'));

/** Reviewed and sent changes in words. */
export function useChangeWording() {
  const { t, wording } = useText();

  function askedOn(change) {
    const [removed] = change.item.kind === 'remove' ? requestsTakenBy(change) : [];
    if (removed) {
      const request = describeRequest(wording, removed);
      return { ...request, title: t('review.remove', { request: request.title }) };
    }
    const description = describeChange(wording, { ...change, plan: undefined });
    const optionGone = change.item.kind === 'dismissal' && !change.chosen;
    return optionGone ? { ...description, title: t('review.optionGone') } : description;
  }

  /** What some changes that ask for the same thing ask for, as Description's props. */
  function asked(changes) {
    const [{ item, chosen, usualOption }] = changes;
    const [first, ...others] = gather(changes, hoursFacts).map(([change]) => askedOn(change));
    const holdsForAll = ({ text }) => others.every(({ details }) => details.some((own) => own.text === text));
    const details = first.details
      .filter((detail) => holdsForAll(detail) || detail.field === 'dismissalTime')
      .map((detail) => (holdsForAll(detail) ? detail : { ...detail, text: t('review.eachDismissal') }));
    const kind = item.kind === 'restore' ? usualOption?.kind : chosen?.kind;
    return { description: { ...first, details }, kind: kind ?? item.kind };
  }

  /** What now stands where a change would go: the plan, or the requests that it would take the place of. */
  const current = (change) =>
    setsPlan(change)
      ? [describePlan(wording, change)]
      : requestsTakenBy(change).map((request) => describeRequest(wording, request));

  /** What a change takes the place of, as a sentence. */
  function replaced(change) {
    if (alreadyStands(change.item, change)) return t('review.alreadySo');
    const before = change.item.kind === 'remove' ? [] : current(change).map(asEntered);
    if (before.length) return t('review.insteadOf', { plan: before.join('; ') });
    return change.planStays ? t('review.planStays', { plan: inBrief(describePlan(wording, change)) }) : null;
  }

  /** The values that a change would clear, as in "Car number removed". */
  const cleared = (change) =>
    describeChange(wording, change).details.flatMap((detail) => (detail.cleared ? detail.text : []));

  /** A day's plan and each of its requests. */
  const wholeDay = (day) => [
    describePlan(wording, day),
    ...day.requests.map((request) => describeRequest(wording, request)),
  ];

  /** For a restore whose routine was edited meanwhile, what it would now restore. */
  const newUsual = (change) =>
    change.item.kind === 'restore' && change.usual && routineMoved(change.item, change.plan.version)
      ? t('review.newUsual', { plan: inBrief(describeUsual(wording, change)) })
      : null;

  /** Who and when, as in "Ana and Theo · Tuesdays, Jan 12 to Mar 16: 10 days". */
  function about(days) {
    const runs = runsOfDays(days);
    const dates = runs.length === 1 ? describeRun(wording, runs[0]) : datesIn(wording, days);
    return `${namesIn(wording, days)} · ${dates}`;
  }

  /** A send in a line or two: who and when, and what, if that is one thing. */
  const summary = (changes) => [
    about(changes),
    gather(changes, askedFacts).length === 1 &&
      t('draft.asked', { change: inBrief(asked(changes).description) }),
  ];

  return { asked, current, replaced, cleared, wholeDay, newUsual, about, summary };
}
