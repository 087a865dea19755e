import { Refusal } from '../api/Refusal.js';
import { schoolDayFrom, schoolToday } from '../calendar/schoolDays.js';
import { pupilsOf, requirePupil } from './family.js';

function screeningOf({ store, now }, { child, school }) {
  const today = schoolToday(school, now);
  const date = schoolDayFrom(school, today) ?? today;
  const saved = store.screening(child.id, date);
  return {
    childId: child.id,
    date,
    questions: (school.healthQuestions ?? []).map(({ id, text }) => ({ id, text })),
    answers: saved?.answers ?? {},
    status: saved?.status ?? 'pending',
  };
}

/** The screening for today, or for the next school day, of each child whose school asks for one. */
export const screenings = (context) => ({
  screenings: pupilsOf(context)
    .filter(({ school }) => school.healthScreeningEnabled)
    .map((pupil) => screeningOf(context, pupil)),
});

export function submitScreening(context, { childId, date, answers }) {
  const pupil = requirePupil(context, childId);
  if (!pupil.school.healthScreeningEnabled) throw new Refusal(409, 'screening_disabled');
  const current = screeningOf(context, pupil);
  if (date && date !== current.date) throw new Refusal(409, 'screening_outdated');
  const questions = pupil.school.healthQuestions ?? [];
  if (!questions.every(({ id }) => typeof answers?.[id] === 'boolean'))
    throw new Refusal(422, 'answers_missing');

  const cleared = questions.every(({ id, clearedAnswer }) => answers[id] === clearedAnswer);
  context.store.putScreening({
    childId,
    date: current.date,
    answers: Object.fromEntries(questions.map(({ id }) => [id, answers[id]])),
    status: cleared ? 'cleared' : 'notCleared',
  });
  return screeningOf(context, pupil);
}
