// What a screen with no rules of its own may offer for one child's change.
import { datesFrom } from '../calendar/dates.js';
import { schoolDayFrom, schoolToday } from '../calendar/schoolDays.js';
import { childDay } from '../day/childDay.js';
import { optionsAt, schoolOf } from '../family.js';
import { checkDeadline } from '../rules/deadline.js';
import { checkOptionOffered } from '../rules/option.js';
import { capitalised } from '../wording/index.js';

export const PREVIEW_KINDS = ['dismissal', 'late', 'leaveReturn'];

const DAYS_OFFERED = 14;

function dateChoices(source, { child, item, date: chosen }) {
  const { wording, family, now } = source;
  const school = schoolOf(family, child);
  const first = schoolDayFrom(school, schoolToday(school, now), child);
  const open = (first ? datesFrom(first, DAYS_OFFERED) : []).filter(
    (date) => date !== chosen && !checkDeadline(childDay(source, child, date), item.kind),
  );
  return [chosen, ...open].sort().map((id) => ({ id, label: capitalised(wording.date(id, 'short')) }));
}

const optionChoices = ({ wording, family }, day) =>
  optionsAt(family, day.school.id).map((option) => {
    const problem = checkOptionOffered(option, day);
    const leaves = option.time && wording.t('plan.leavesAt', { time: wording.time(option.time) });
    return {
      id: option.id,
      version: option.version,
      label: option.label,
      hint: problem ? wording.problem(problem) : [leaves, option.hint].filter(Boolean).join(' · '),
      available: !problem,
    };
  });

const fieldChoices = (wording, needs) =>
  Object.entries(needs).map(([id, need]) => {
    const label = wording.t(`field.${id}.label`);
    return { id, label: need === 'required' ? label : wording.t('summary.optional', { label }) };
  });

export const choicesFor = (source, change) => ({
  dates: dateChoices(source, change),
  kinds: PREVIEW_KINDS.map((id) => ({ id, label: source.wording.t(`summary.kind.${id}`) })),
  options: change.item.kind === 'dismissal' ? optionChoices(source, change) : [],
  fields: fieldChoices(source.wording, change.needs),
});
