import { Refusal } from '../api/Refusal.js';
import { addDays } from '../calendar/dates.js';
import { schoolToday } from '../calendar/schoolDays.js';
import {
  answersThatStand,
  isAnswered,
  judgeScreening,
  sameAnswers,
  screeningDate,
} from '../day/screening.js';
import { fingerprint } from '../fingerprint.js';
import { enrolmentsOf, requireEnrolment } from './family.js';
import { newStamp, recordWrite } from './history.js';

const questionsOf = (school) => school.healthQuestions ?? [];

const screenedEnrolments = (context) =>
  enrolmentsOf(context).filter(({ school }) => school.healthScreeningEnabled);

/** The status of a saved screening, or undefined when there is none. A finished day keeps its result. */
export function screeningStatus({ now }, enrolment, saved) {
  if (!saved) return undefined;
  const openDate = screeningDate(enrolment, now);
  return openDate && saved.date >= openDate
    ? judgeScreening(saved, questionsOf(enrolment.school))
    : saved.status;
}

/** The statuses saved from yesterday on, without their answers. */
export const screeningStatuses = (context) =>
  screenedEnrolments(context).flatMap(({ child, school }) =>
    context.store
      .screenings(child, addDays(schoolToday(school, context.now), -1), '9999-12-31')
      .map((saved) => ({
        childId: child.id,
        date: saved.date,
        status: screeningStatus(context, { child, school }, saved),
      })),
  );

/** The screening that can be answered now, or null when the child has no school day left. */
function openScreening(context, enrolment) {
  const date = screeningDate(enrolment, context.now);
  if (!date) return null;
  const [saved] = context.store.screenings(enrolment.child, date, date);
  const questions = questionsOf(enrolment.school).map(({ id, text }) => ({ id, text }));
  return {
    childId: enrolment.child.id,
    date,
    questions,
    answers: answersThatStand(saved?.answers ?? {}, questions, saved?.questions),
    status: screeningStatus(context, enrolment, saved) ?? 'pending',
    version: `${saved?.stamp ?? 0}.${fingerprint([date, questions])}`,
  };
}

/** The open screening of each child whose school asks for one. */
export const screenings = (context) => ({
  screenings: screenedEnrolments(context).flatMap((enrolment) => openScreening(context, enrolment) ?? []),
});

export function submitScreening(context, { childId, date, baseVersion, answers: sent }) {
  const enrolment = requireEnrolment(context, childId);
  const { child, school } = enrolment;
  if (!school.healthScreeningEnabled) throw new Refusal(409, 'screening_disabled');
  const current = openScreening(context, enrolment);
  if (!current || (date && date !== current.date)) throw new Refusal(409, 'screening_outdated');

  const { questions } = current;
  const answers = answersThatStand(sent ?? {}, questions);
  const status = judgeScreening({ answers }, questionsOf(school));
  const complete = questions.every((question) => isAnswered(answers, question));
  // Asking for what already stands succeeds, whoever saved it.
  if (complete && status === current.status && sameAnswers(answers, current.answers)) return current;
  if (baseVersion && baseVersion !== current.version) throw new Refusal(409, 'screening_changed');
  if (!complete) throw new Refusal(422, 'answers_missing');

  const day = { childId, schoolId: school.id, date: current.date };
  context.store.putScreening({ ...day, questions, answers, status, stamp: newStamp(context) });
  recordWrite(context, child, {
    date: current.date,
    kind: 'screening',
    before: { status: current.status },
    after: { status },
  });
  return openScreening(context, enrolment);
}
