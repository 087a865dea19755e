// What a screen with no rules of its own may offer for one child's change.
import { datesFrom } from '../calendar/dates.js';
import { schoolDayFrom, schoolToday } from '../calendar/schoolDays.js';
import { slotFor } from '../editor/slots.js';
import { optionsAt, schoolOf } from '../family.js';
import { checkOptionOffered, optionVersion } from '../rules/option.js';
import { capitalised } from '../wording/index.js';

export const PREVIEW_KINDS = ['dismissal', 'late', 'leaveReturn'];

const DAYS_OFFERED = 14;

function dateChoices({ wording, family, now }, { child, date: chosen }) {
  const school = schoolOf(family, child);
  const first = schoolDayFrom(school, schoolToday(school, now));
  const open = (first ? datesFrom(first, DAYS_OFFERED) : []).filter(
    (date) => date !== chosen && !slotFor(family, child, date, now).blocked,
  );
  return [chosen, ...open].sort().map((id) => ({ id, label: capitalised(wording.date(id, 'short')) }));
}

const optionChoices = ({ wording, family }, { school, day, clock }) =>
  optionsAt(family, school.id).map((option) => {
    const problem = checkOptionOffered(option, day, clock);
    return {
      id: option.id,
      version: optionVersion(option),
      label: option.label,
      hint: problem ? wording.problem(problem) : (option.hint ?? ''),
      available: !problem,
    };
  });

const fieldChoices = (wording, needs) =>
  Object.entries(needs)
    .filter(([, need]) => need)
    .map(([id, need]) => {
      const label = wording.t(`summary.field.${id}`);
      return { id, label: need === 'required' ? label : wording.t('summary.optional', { label }) };
    });

export const choicesFor = (source, row) => ({
  dates: dateChoices(source, row),
  kinds: PREVIEW_KINDS.map((id) => ({ id, label: source.wording.t(`summary.kind.${id}`) })),
  options: row.item.kind === 'dismissal' ? optionChoices(source, row) : [],
  fields: fieldChoices(source.wording, row.needs),
});
