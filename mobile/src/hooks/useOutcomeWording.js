import { requestsTakenBy, setsPlan } from '@school-pickup/core/review/changes';
import { mostUrgent } from '@school-pickup/core/review/outcomes';
import { needsTheSchool } from '@school-pickup/core/rules/deadline';
import { describeAuthor } from '@school-pickup/core/wording/describe';
import { inBrief, useChangeWording } from './useChangeWording';
import { useText } from './useText';

/** The tone and icon for each state of a sent change. */
export const STATE_LOOKS = {
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  missing: { tone: 'warning', icon: 'help-circle-outline' },
  unknown: { tone: 'warning', icon: 'help-circle-outline' },
  submitting: { tone: 'neutral', icon: 'time-outline' },
  overtaken: { tone: 'warning', icon: 'swap-horizontal-outline' },
  confirmed: { tone: 'success', icon: 'checkmark-circle' },
};

export const wantsACall = ({ draft }) => draft.status === 'unknown' || needsTheSchool(draft.code);

/** What became of sent changes, in words. */
export function useOutcomeWording() {
  const { t, wording, explain } = useText();
  const { wholeDay, newUsual } = useChangeWording();

  /** The most urgent thing to say of a send. */
  function headline(outcomes) {
    const state = mostUrgent(outcomes);
    const count = outcomes.filter((outcome) => outcome.state === state).length;
    return t(`result.headline.${state}`, { count });
  }

  /** "5 confirmed, 1 failed". */
  const tally = (outcomes) =>
    ['confirmed', 'failed', 'unknown']
      .map((status) => ({ status, count: outcomes.filter(({ draft }) => draft.status === status).length }))
      .flatMap(({ status, count }) => (count ? t(`result.count.${status}`, { count }) : []))
      .join(', ');

  /** For a change that is not known to stand: a `title` with what does stand, and `lines` that say why. */
  function explainOutcome(outcome) {
    const { state, draft, plan, school } = outcome;
    const stands = wholeDay(outcome).map(inBrief).join('; ');
    const lines = [state === 'failed' ? explain(draft) : t(`draft.why.${state}`)];
    if (state === 'overtaken' || draft.code === 'plan_changed') {
      const record = setsPlan(outcome) ? plan : requestsTakenBy(outcome)[0];
      lines.push((state === 'failed' && newUsual(outcome)) || describeAuthor(wording, record, school));
    }
    return { title: t(`draft.stands.${state}`, { plan: stands }), lines: lines.filter(Boolean) };
  }

  return { headline, tally, explainOutcome };
}
