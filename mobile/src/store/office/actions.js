import { LIMITS } from '@school-pickup/core/api/calls';
import { chunks } from '@school-pickup/core/lists';
import { marksOf } from '@school-pickup/core/office/sheets';
import { ApiError, call } from '@/services/api.service';
import { downloadCsv } from '@/services/officeBrowser.service';
import { refresh } from '../actions/refresh';
import { accountOpened } from '../slices/sessionSlice';
import { askingFailed, officeChose, replyReceived, selectSchool } from './officeSlice';

const LINKS_PER_CALL = 20;

/** Brings the store's answer to one read up to date, and resolves to it. A reply to an older request is ignored. */
export const ask = (name, input) => (dispatch, getState, running) => {
  const question = JSON.stringify(input);
  const held = () => getState().office.answers[name];
  const revision = held()?.question === question ? held().reply?.revision : undefined;
  const received = (reply) =>
    replyReceived({
      ...{ name, question, checkedAt: reply.serverTime },
      reply: revision && reply.revision === revision ? null : reply,
    });
  const turn = call(name, { ...input, revision })
    .then(received, ({ code = 'unreadable' }) => askingFailed({ name, question, code }))
    .then((action) => {
      if (running[name] !== turn) return running[name];
      if (action.payload.code !== 'signed_out') dispatch(action);
      return held();
    });
  return (running[name] = turn);
};

/** Makes a call about the chosen school. Throws an ApiError when it cannot. */
const atSchool = (name, input) => (_dispatch, getState) =>
  call(name, { school: selectSchool(getState()).id, ...input });

export const setHours = (entry) => atSchool('officeSetHours', entry);

export const setAccess = (access) => () => call('officeSetAccess', access);

export const notePrinted = ({ list, printedAt, sheets }) =>
  atSchool('officeNotePrinted', {
    date: list.date,
    printedAt,
    sheets: sheets.map((sheet) => ({ id: sheet.id, marks: marksOf(sheet) })),
  });

export const saveCsv =
  ({ schoolId, date }) =>
  async (dispatch) =>
    downloadCsv(`${schoolId}-${date}.csv`, (await dispatch(atSchool('officeCsv', { date }))).csv);

export const uploadRoster = (file, choices) => async (dispatch) => {
  if (file.size > LIMITS.bodyBytes) throw new ApiError('roster_too_large');
  // A browser refuses to read a file that has been edited since it was chosen.
  const csv = await file.text().catch(() => Promise.reject(new ApiError('file_unreadable')));
  return dispatch(atSchool('officeUploadRoster', { csv, ...choices }));
};

/** Sends links a few at a time, and tells `onProgress` the `{count, sent, failed, letters}` so far. */
export const sendLinks =
  ({ accountIds, ...input }, onProgress) =>
  async () => {
    let done = { count: 0, sent: [], failed: [], letters: [] };
    for (const some of chunks(accountIds, LINKS_PER_CALL)) {
      const { sent, failed, letters } = await call('officeSendLinks', { ...input, accountIds: some });
      done = {
        count: done.count + some.length,
        sent: done.sent.concat(sent),
        failed: done.failed.concat(failed),
        letters: done.letters.concat(letters ?? []),
      };
      onProgress(done);
      // A mail server that took none of a whole batch is down, or has had enough for today.
      if (failed.filter(({ code }) => code === 'email_not_sent').length === LINKS_PER_CALL)
        throw new ApiError('email_not_sent');
    }
  };

/** Loads a child's family for the editor. The last family's plans, drafts and car numbers go. */
export const openFamily = (childId) => async (dispatch, getState) => {
  if (getState().office.childId !== childId) {
    dispatch(officeChose({ childId }));
    dispatch(accountOpened({ saved: {}, interrupted: [] }));
  }
  await dispatch(refresh());
  return childId;
};
