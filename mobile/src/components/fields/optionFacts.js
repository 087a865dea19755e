import { findProblems } from '@school-pickup/core/editor/days';
import { groupBy, unique } from '@school-pickup/core/lists';
import { optionDeadline } from '@school-pickup/core/rules/deadline';
import { checkOptionOffered } from '@school-pickup/core/rules/option';
import { describeFormError, namesIn } from '@school-pickup/core/wording/formErrors';

const childCount = (days) => unique(days.map(({ childId }) => childId)).length;

/** Gives `factsOf(option)`, OptionRow's words about an option on these `days`. */
export function optionFacts({ t, wording }, days) {
  const dated = days.filter(({ date }) => date);
  const soonest = dated.reduce((first, day) => (day.date < first.date ? day : first), dated[0]);
  const uses = {
    current: groupBy(dated, (day) => day.option?.id),
    usual: groupBy(dated, (day) => day.usualOption?.id),
  };

  function mark(name, users) {
    if (users.length === days.length) return t(`option.${name}`);
    return childCount(users) < childCount(days)
      ? t(`option.${name}For`, { names: namesIn(wording, users) })
      : t(`option.${name}SomeDays`);
  }

  function closes(option) {
    const deadline = soonest ? optionDeadline(option, soonest) : { time: option.cutoffTime };
    if (!deadline?.time) return null;
    const time = wording.time(deadline.time);
    if (!option.noticeDays) return t('option.closes', { time });
    return soonest && t('option.closesOn', { time, date: wording.date(deadline.date, 'short') });
  }

  // A list of weekdays already says which dates it is about.
  const sentence = (error) =>
    soonest && !error.problem.weekdays ? describeFormError(wording, error) : wording.problem(error.problem);

  return (option) => {
    const errors = findProblems(days, (day) => checkOptionOffered(option, day));
    return {
      marks: Object.entries(uses)
        .filter(([, byOption]) => byOption.has(option.id))
        .map(([name, byOption]) => mark(name, byOption.get(option.id)))
        .join(' · '),
      closes: errors.length ? null : closes(option),
      reason: errors.map(sentence).join('\n'),
      disabled: errors.length > 0 && !errors[0].droppable,
    };
  };
}
