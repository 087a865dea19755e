// Spoken sentences. Each is `{topic, childIds, text}` with a `date` or `weekday`, so a voice only filters.
import { SCHOOL_WEEKDAYS } from '../calendar/dates.js';
import { slotFor } from '../editor/slots.js';
import { findOption, schoolOf } from '../family.js';
import { groupBy } from '../lists.js';
import { routineDay } from '../rules/routine.js';
import { describePlan, spelledOut } from '../wording/describe.js';
import { namesIn } from '../wording/issues.js';
import { closingText, describeDay } from './days.js';

export const withFullStop = (text) => (/[.!?]$/.test(text) ? text : `${text}.`);

function aloud(wording, { title, details }) {
  const parts = details.map(({ field, value, text }) =>
    field === 'carNumber' ? wording.t('plan.car', { number: spelledOut(value) }) : text,
  );
  return [title, ...parts].map(withFullStop).join(' ');
}

export function planSentences(source, dates) {
  const { wording, family, now } = source;
  return dates.flatMap((date) =>
    family.children.map((child) => {
      const { plan, requests, warning } = describeDay(source, slotFor(family, child, date, now));
      const said = [...[plan, ...requests].map((part) => aloud(wording, part)), warning];
      const values = { name: child.firstName, date: wording.date(date), plan: said.join(' ').trim() };
      return { topic: 'plan', childIds: [child.id], date, text: wording.t('summary.spoken.plan', values) };
    }),
  );
}

export const routineSentences = ({ wording, family, routines }) =>
  family.children.flatMap((child) =>
    SCHOOL_WEEKDAYS.map((weekday) => {
      const plan = routines.find((row) => row.childId === child.id && row.weekday === weekday) ?? {};
      const option = findOption(family, child.schoolId, plan.optionId);
      const day = routineDay(schoolOf(family, child), weekday);
      const text = wording.t('summary.spoken.routine', {
        name: child.firstName,
        weekday: wording.weekday(weekday),
        plan: aloud(wording, describePlan(wording, { plan, option, day })),
      });
      return { topic: 'routine', childIds: [child.id], weekday, text };
    }),
  );

/** One sentence for each school, over its children's `slots` on one date. */
export function deadlineSentences(source, slots) {
  const { wording } = source;
  return [...groupBy(slots, ({ school }) => school.id).values()].map((siblings) => {
    const [slot] = siblings;
    const text = wording.t('summary.spoken.deadline', {
      names: namesIn(wording, siblings),
      date: wording.date(slot.date),
      deadline: slot.blocked ? wording.problem(slot.blocked) : withFullStop(closingText(source, slot)),
    });
    return { topic: 'deadline', childIds: siblings.map(({ childId }) => childId), date: slot.date, text };
  });
}
