// The questions that Review asks about a day, and what the parent's answers make of the send.
import { alreadyStands, isOutdated } from '../day/items.js';
import { dayId } from '../family.js';
import { groupBy } from '../lists.js';
import { requestsTakenBy, setsPlan } from './changes.js';
import { findContradiction } from './contradictions.js';

/**
 * By question and day id, `{value, version}`. To `overwrite` the value is 'keep' or 'replace'. To
 * `contradiction` it is a mend's id, 'skip' to leave the day out, or 'anyway' when nothing can mend it.
 */
export const NO_ANSWERS = { overwrite: {}, contradiction: {} };

/** An answer holds for the days as they now stand. If one changes again, the parent is asked again. */
export const withAnswer = (answers, question, days, value) => ({
  ...answers,
  [question]: {
    ...answers[question],
    ...Object.fromEntries(days.map((day) => [dayId(day), { value, version: day.plan.version }])),
  },
});

function answerFor(answers, question, day) {
  const answer = answers[question][dayId(day)];
  return answer && answer.version === day.plan.version ? answer.value : null;
}

/** Whether a change takes the place of one that was made earlier. */
export const overwrites = (change) =>
  !alreadyStands(change.item, change) &&
  (setsPlan(change) ? change.plan.isUsual === false : requestsTakenBy(change).length > 0);

const amendsOwnPlan = (change) => setsPlan(change) && change.plan.changedBy?.who === 'you';

/** Replace is the answer until the parent says otherwise, unless the day has changed since they began. */
function askOverwrite(changes, answers, { several, takesBack }) {
  const offersKeep = !takesBack && (several || !changes.every(amendsOwnPlan));
  const conflict = changes.some((change) => isOutdated(change.item, change));
  if (!conflict && !(offersKeep && changes.some(overwrites))) return null;
  return { conflict, answer: answerFor(answers, 'overwrite', changes[0]) ?? (conflict ? null : 'replace') };
}

function askContradiction(changes, answers, { family, several }) {
  const found = findContradiction(changes, family);
  if (!found) return null;
  const others = [!found.mends.length && 'anyway', several && 'skip'].filter(Boolean);
  const given = answerFor(answers, 'contradiction', changes[0]);
  const mend = found.mends.find(({ id }) => id === given);
  return { ...found, others, mend, answer: mend || others.includes(given) ? given : null };
}

function answerDay(changes, answers, context) {
  const overwrite = askOverwrite(changes, answers, context);
  const kept = overwrite?.answer === 'keep';
  const contradiction = kept ? null : askContradiction(changes, answers, context);
  const sends = !kept && contradiction?.answer !== 'skip';
  const seen = overwrite?.conflict &&
    overwrite.answer === 'replace' && { baseVersion: changes[0].plan.version };
  const all = [
    ...changes.map((change) => ({ ...change, item: { ...change.item, ...seen }, overwrite, contradiction })),
    ...(contradiction?.mend?.changes ?? []),
  ];
  const planStays = !all.some(setsPlan);
  return all.map((change) => ({ ...change, sends, planStays }));
}

/**
 * Applies the parent's `answers` to reviewed `changes`, and gives those that have no error, with any mends.
 * Each has its `overwrite` and `contradiction` questions, if any. `awaits` is what still stops Confirm:
 * 'errors' or a question. Keep is not offered where replacing is the whole point: with `takesBack`, and for
 * the parent's own plan on a single day.
 */
export function applyAnswers({ changes: proposed, errors, takesBack }, answers, family) {
  const inError = new Set(errors.flatMap(({ days }) => days.map(dayId)));
  const byDay = groupBy(proposed, dayId);
  const context = { family, takesBack, several: byDay.size > 1 };
  const changes = [...byDay].flatMap(([id, own]) =>
    inError.has(id) ? [] : answerDay(own, answers, context),
  );
  const unanswered = Object.keys(NO_ANSWERS).find((question) =>
    changes.some((change) => change[question]?.answer === null),
  );
  return {
    changes,
    errors,
    toSend: changes.filter(({ sends }) => sends),
    awaits: errors.length ? 'errors' : unanswered,
  };
}
