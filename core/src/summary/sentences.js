// Spoken sentences. Each is `{topic, childIds, text}` with a `date` or `weekday`, so a voice only filters.
import { SCHOOL_WEEKDAYS } from '../calendar/dates.js';
import { childDay, routineAsDay } from '../day/childDay.js';
import { groupBy } from '../lists.js';
import { describePlan, spokenDetail } from '../wording/describe.js';
import { namesIn } from '../wording/formErrors.js';
import { closingText, summariseDay } from './days.js';

export const withFullStop = (text) => (/[.!?]$/.test(text) ? text : `${text}.`);

function aloud(wording, { title, details }) {
  const parts = details.map((detail) => spokenDetail(wording, detail));
  return [title, ...parts].map(withFullStop).join(' ');
}

export function planSentences(source, dates) {
  const { wording, family } = source;
  return dates.flatMap((date) =>
    family.children.map((child) => {
      const { plan, requests, warning } = summariseDay(source, childDay(source, child, date));
      const said = [...[plan, ...requests].map((part) => aloud(wording, part)), warning];
      const values = { name: child.firstName, date: wording.date(date), plan: said.join(' ').trim() };
      return { topic: 'plan', childIds: [child.id], date, text: wording.t('summary.spoken.plan', values) };
    }),
  );
}

export const routineSentences = ({ wording, family, routines }) =>
  family.children.flatMap((child) =>
    SCHOOL_WEEKDAYS.map((weekday) => {
      const routine = routines.find((row) => row.childId === child.id && row.weekday === weekday);
      const text = wording.t('summary.spoken.routine', {
        name: child.firstName,
        weekday: wording.weekday(weekday),
        plan: aloud(wording, describePlan(wording, routineAsDay(family, child, weekday, routine))),
      });
      return { topic: 'routine', childIds: [child.id], weekday, text };
    }),
  );

/** One sentence for each school, over its children's `days` on one date. */
export function deadlineSentences(source, days) {
  const { wording } = source;
  return [...groupBy(days, ({ school }) => school.id).values()].map((siblings) => {
    const [day] = siblings;
    const text = wording.t('summary.spoken.deadline', {
      names: namesIn(wording, siblings),
      date: wording.date(day.date),
      deadline: day.blocked ? wording.problem(day.blocked) : withFullStop(closingText(source, day)),
    });
    return { topic: 'deadline', childIds: siblings.map(({ childId }) => childId), date: day.date, text };
  });
}
