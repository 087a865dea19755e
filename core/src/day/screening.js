// Health screening: which day is asked about, and what saved answers come to.
import { hoursOn } from '../calendar/hours.js';
import { DEFAULT_ROLLOVER, dateInView, schoolToday } from '../calendar/schoolDays.js';
import { foldText } from '../rules/text.js';

/** The day that an answer counts for: today until the child's dismissal, then the next school day, or null. */
export function screeningDate({ child, school }, now) {
  const { dismissalTime } = hoursOn(school, schoolToday(school, now), child);
  return dateInView({ child, school }, now, dismissalTime ?? DEFAULT_ROLLOVER);
}

export const sameAnswers = (a, b) => Object.keys({ ...a, ...b }).every((id) => a[id] === b[id]);

export const isAnswered = (answers, { id }) => typeof answers[id] === 'boolean';

/**
 * Those of the `answers` to the `asked` questions that also answer the present `questions`. A reworded
 * question is a new one. Where what was asked is not known, a question goes by its id alone.
 */
export function answersThatStand(answers, questions, asked = questions) {
  const wasAsked = ({ id, text }) =>
    asked.some((old) => old.id === id && foldText(old.text) === foldText(text));
  const answered = questions.filter((question) => isAnswered(answers, question) && wasAsked(question));
  return Object.fromEntries(answered.map(({ id }) => [id, answers[id]]));
}

/** What a `saved` screening comes to under the school's present `questions`. */
export function judgeScreening(saved, questions) {
  const answers = answersThatStand(saved.answers, questions, saved.questions);
  // A reported fever is not forgotten because the school has since reworded or dropped its question.
  const stillHeld = saved.status === 'notCleared' && !sameAnswers(answers, saved.answers);
  if (stillHeld || questions.some(({ id, clearedAnswer }) => answers[id] === !clearedAnswer))
    return 'notCleared';
  return questions.every((question) => isAnswered(answers, question)) ? 'cleared' : 'pending';
}
