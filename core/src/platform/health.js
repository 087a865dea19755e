import { Refusal } from '../api/Refusal.js';
import { addDays } from '../calendar/dates.js';
import { schoolDayFrom, schoolToday } from '../calendar/schoolDays.js';
import { enrolmentsOf, requireEnrolment } from './family.js';
import { recordWrite } from './history.js';

/** The status of a saved screening, or undefined when there is none. */
export const screeningStatus = (_school, saved) => saved?.status;

/** The statuses saved from yesterday on, without their answers. */
export const screeningStatuses = (context) =>
  enrolmentsOf(context).flatMap(({ child, school }) =>
    context.store
      .screenings(child, addDays(schoolToday(school, context.now), -1), '9999-12-31')
      .map((saved) => ({ childId: child.id, date: saved.date, status: screeningStatus(school, saved) })),
  );

function screeningOf({ store, now }, { child, school }) {
  const today = schoolToday(school, now);
  const date = schoolDayFrom(school, today, child) ?? today;
  const [saved] = store.screenings(child, date, date);
  return {
    childId: child.id,
    date,
    questions: (school.healthQuestions ?? []).map(({ id, text }) => ({ id, text })),
    answers: saved?.answers ?? {},
    status: screeningStatus(school, saved) ?? 'pending',
  };
}

/** The screening for today, or for the next school day, of each child whose school asks for one. */
export const screenings = (context) => ({
  screenings: enrolmentsOf(context)
    .filter(({ school }) => school.healthScreeningEnabled)
    .map((enrolment) => screeningOf(context, enrolment)),
});

export function submitScreening(context, { childId, date, answers }) {
  const enrolment = requireEnrolment(context, childId);
  if (!enrolment.school.healthScreeningEnabled) throw new Refusal(409, 'screening_disabled');
  const current = screeningOf(context, enrolment);
  if (date && date !== current.date) throw new Refusal(409, 'screening_outdated');
  const questions = enrolment.school.healthQuestions ?? [];
  if (!questions.every(({ id }) => typeof answers?.[id] === 'boolean'))
    throw new Refusal(422, 'answers_missing');

  const cleared = questions.every(({ id, clearedAnswer }) => answers[id] === clearedAnswer);
  const status = cleared ? 'cleared' : 'notCleared';
  context.store.putScreening({
    childId,
    schoolId: enrolment.school.id,
    date: current.date,
    answers: Object.fromEntries(questions.map(({ id }) => [id, answers[id]])),
    status,
  });
  recordWrite(context, enrolment.child, {
    date: current.date,
    kind: 'screening',
    before: { status: current.status },
    after: { status },
  });
  return screeningOf(context, enrolment);
}
