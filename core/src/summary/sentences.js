// Spoken sentences. Each is `{topic, childIds, text}` with a `date` or `weekday`, so a voice only filters.
import { SCHOOL_WEEKDAYS } from '../calendar/dates.js';
import { routineAsDay } from '../day/childDay.js';
import { groupBy } from '../lists.js';
import { checkDeadline } from '../rules/deadline.js';
import { describeDay, spokenDetail } from '../wording/describe.js';
import { namesIn } from '../wording/formErrors.js';
import { closingText, lateClosingText, summariseDay } from './days.js';

export const withFullStop = (text) => (/[.!?]$/.test(text) ? text : `${text}.`);

const asSpeech = (parts) => parts.filter(Boolean).map(withFullStop).join(' ');

function aloud(wording, { plan, requests, alerts, warning }) {
  const said = [plan, ...requests].flatMap(({ title, details }) => [
    title,
    ...details.map((detail) => spokenDetail(wording, detail)),
  ]);
  return asSpeech([...said, alerts.length && wording.t('summary.spoken.alert'), ...alerts, warning]);
}

export function planSentence(source, day, dateName = source.wording.date(day.date)) {
  const { wording } = source;
  const values = { name: day.child.name, date: dateName, plan: aloud(wording, summariseDay(source, day)) };
  return {
    topic: 'plan',
    childIds: [day.childId],
    date: day.date,
    text: wording.t('summary.spoken.plan', values),
  };
}

export const routineSentences = ({ wording, family, routines }) =>
  family.children.flatMap((child) =>
    SCHOOL_WEEKDAYS.map((weekday) => {
      const routine = routines.find((saved) => saved.childId === child.id && saved.weekday === weekday);
      const text = wording.t('summary.spoken.routine', {
        name: child.name,
        weekday: wording.weekday(weekday),
        plan: aloud(wording, describeDay(wording, routineAsDay(family, child, weekday, routine))),
      });
      return { topic: 'routine', childIds: [child.id], weekday, text };
    }),
  );

function deadlineAloud(source, day) {
  const blocked = checkDeadline(day);
  return asSpeech([
    blocked ? source.wording.problem(blocked) : closingText(source, day),
    lateClosingText(source, day),
  ]);
}

/** Takes the children's `days` on one date. Siblings share a sentence when their deadline is the same. */
export function deadlineSentences(source, days, dateName) {
  const { wording } = source;
  const worded = days.map((day) => ({ ...day, deadline: deadlineAloud(source, day) }));
  return [...groupBy(worded, ({ school, deadline }) => deadline + school.id).values()].map((siblings) => {
    const [{ date, deadline }] = siblings;
    const values = { names: namesIn(wording, siblings), date: dateName ?? wording.date(date), deadline };
    const text = wording.t('summary.spoken.deadline', values);
    return { topic: 'deadline', childIds: siblings.map(({ childId }) => childId), date, text };
  });
}
