// Relayed writes other than `POST /changes`. A 2xx proves nothing, so each is read back before it is passed on.
import { Refusal } from '@school-pickup/core/api/Refusal';
import { sameValues } from '@school-pickup/core/rules/fields';
import { recordMatches } from '@school-pickup/core/rules/outcome';
import { NoAnswer } from './remoteClient.service.js';

/**
 * Writes with the call `name`, then reads with `readWith`. `shows(input, saved, reply)` gives the reply to
 * pass on, or false when what stands does not show the write.
 */
const readBack = (name, readWith, shows) => async (remote, input) => {
  const reply = await remote.call(name, input);
  const saved = await remote.call(readWith).catch((error) => {
    // A refusal of the reading says nothing about the write.
    throw error instanceof Refusal ? new NoAnswer(`status ${error.status} on reading back`) : error;
  });
  const shown = shows(input, saved, reply);
  if (!shown) throw new Refusal(409, 'not_saved');
  return shown;
};

const sameWeekday = (sent) => (routine) =>
  routine.childId === sent.childId && routine.weekday === sent.weekday;

const showsRemoval = ({ id }, { requests }, reply) =>
  reply.id === id && requests.every((request) => request.id !== id) && reply;

const showsRoutines = ({ routines }, saved) =>
  routines.every(
    (sent, index) =>
      routines.findLastIndex(sameWeekday(sent)) > index ||
      recordMatches({ ...sent, kind: 'dismissal' }, saved.routines.find(sameWeekday(sent))),
  ) && saved;

function showsConfirmation({ childId, weekdays, seen = [] }, saved) {
  const isAsked = ({ weekday }) => weekdays?.includes(weekday) ?? true;
  const asked = saved.routines.filter((routine) => routine.childId === childId && isAsked(routine));
  const stillStands = (plan) =>
    sameValues(
      asked.find(({ weekday }) => weekday === plan.weekday),
      plan,
    );
  return (
    asked.length > 0 &&
    asked.every((routine) => routine.confirmed) &&
    seen.filter(isAsked).every(stillStands) &&
    saved
  );
}

function showsScreening({ childId, date, answers }, { screenings }, reply) {
  const matches = (screening) =>
    screening.childId === childId &&
    screening.date === (date ?? reply.date) &&
    screening.questions.every(({ id }) => screening.answers[id] === answers[id]);
  return matches(reply) && screenings.find(matches);
}

const showsPreferences = (sent, saved) =>
  Object.keys(sent).every((name) => Boolean(saved[name]) === sent[name]) && saved;

/** A platform with no call for password links does not send them. */
const forgotPassword = (remote, input) =>
  remote.call('forgotPassword', input).catch((error) => {
    throw error instanceof NoAnswer && error.status === 404 ? new Refusal(409, 'email_unavailable') : error;
  });

export const REMOTE_WRITES = {
  removeRequest: readBack('removeRequest', 'requests', showsRemoval),
  saveRoutines: readBack('saveRoutines', 'routines', showsRoutines),
  confirmRoutines: readBack('confirmRoutines', 'routines', showsConfirmation),
  submitScreening: readBack('submitScreening', 'screenings', showsScreening),
  savePreferences: readBack('savePreferences', 'preferences', showsPreferences),
  forgotPassword,
};
