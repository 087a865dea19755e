// Relayed writes other than `POST /changes`. A 2xx proves nothing, so each is read back before it is passed on.
import { Refusal } from '@school-pickup/core/api/Refusal';
import { sameValues } from '@school-pickup/core/rules/fields';
import { recordMatches } from '@school-pickup/core/rules/outcome';
import { NoAnswer } from './remoteClient.service.js';

/**
 * Writes with the call `name`, then reads with `readWith`. `shows(input, standing, reply)` gives the reply to
 * pass on, or false when what stands does not show the write.
 */
const readBack = (name, readWith, shows) => async (remote, input) => {
  const reply = await remote.call(name, input);
  const standing = await remote.call(readWith).catch((error) => {
    // A refusal of the reading says nothing about the write.
    throw error instanceof Refusal ? new NoAnswer(`status ${error.status} on reading back`) : error;
  });
  const shown = shows(input, standing, reply);
  if (!shown) throw new Refusal(409, 'not_saved');
  return shown;
};

const sameWeekday = (sent) => (row) => row.childId === sent.childId && row.weekday === sent.weekday;

const showsRemoval = ({ id }, { requests }, reply) =>
  reply.id === id && requests.every((request) => request.id !== id) && reply;

const showsRoutines = ({ routines }, standing) =>
  routines.every(
    (sent, index) =>
      routines.findLastIndex(sameWeekday(sent)) > index ||
      recordMatches({ ...sent, kind: 'dismissal' }, standing.routines.find(sameWeekday(sent))),
  ) && standing;

function showsConfirmation({ childId, weekdays, seen = [] }, standing) {
  const isAsked = ({ weekday }) => weekdays?.includes(weekday) ?? true;
  const rows = standing.routines.filter((row) => row.childId === childId && isAsked(row));
  const stillStands = (plan) =>
    sameValues(
      rows.find(({ weekday }) => weekday === plan.weekday),
      plan,
    );
  return (
    rows.length > 0 &&
    rows.every((row) => row.confirmed) &&
    seen.filter(isAsked).every(stillStands) &&
    standing
  );
}

function showsScreening({ childId, date, answers }, { screenings }, reply) {
  const matches = (screening) =>
    screening.childId === childId &&
    screening.date === (date ?? reply.date) &&
    screening.questions.every(({ id }) => screening.answers[id] === answers[id]);
  return matches(reply) && screenings.find(matches);
}

const showsPreferences = (sent, standing) =>
  Object.keys(sent).every((name) => Boolean(standing[name]) === sent[name]) && standing;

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
