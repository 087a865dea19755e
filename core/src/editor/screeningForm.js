// The health questions as a form. Its state is `{seen, answers, sent}`: the screening that the parent is
// answering, their answers, and whether they have tried to submit them.
import { answersThatStand, sameAnswers } from '../day/screening.js';

export const startScreeningForm = (screening) => ({ seen: screening, answers: screening.answers });

export const hasUnsentAnswers = ({ seen, answers, sent }) =>
  Boolean(sent) || !sameAnswers(answers, seen.answers);

/**
 * The form brought up to date with the school's `screening`, or null when it has nothing left to ask.
 * Its `notice` says what happened meanwhile: 'newDay', 'newQuestions', or 'conflict' when other answers
 * were saved. A conflict lasts until the parent has chosen between the two.
 */
export function followScreening(form, screening) {
  if (!form) return null;
  const { seen } = form;
  const unsent = hasUnsentAnswers(form);
  if (seen.date !== screening.date) {
    if (unsent) return { ...startScreeningForm(screening), notice: 'newDay' };
    return screening.status === 'pending' ? startScreeningForm(screening) : null;
  }

  const [answers, seenAnswers] = [form, seen].map((each) =>
    answersThatStand(each.answers, screening.questions, seen.questions),
  );
  const followed = { seen: { ...screening, answers: seenAnswers }, answers, sent: form.sent };
  if (!sameAnswers(seenAnswers, screening.answers)) {
    const contradicts = !sameAnswers({ ...screening.answers, ...answers }, screening.answers);
    return unsent && contradicts ? { ...followed, notice: 'conflict' } : null;
  }
  const sameQuestions = JSON.stringify(seen.questions) === JSON.stringify(screening.questions);
  return sameQuestions ? followed : { ...followed, notice: 'newQuestions' };
}
