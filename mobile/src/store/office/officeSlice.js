import { createSlice } from '@reduxjs/toolkit';
import { accountClosed, sessionExpired } from '../slices/sessionSlice';

const initialState = {
  /** Null is the account's first school. */
  schoolId: null,
  /** Null follows the calendar: today, or the next school day. */
  date: null,
  /** The child whose family the parents' slices hold, for the editor. */
  childId: null,
  /** By call name: the `question` last asked, its `reply`, when that was last `checkedAt`, and any `failure`. */
  answers: {},
};

const answerTo = (state, { name, question }) =>
  state.answers[name]?.question === question ? state.answers[name] : (state.answers[name] = { question });

export const officeSlice = createSlice({
  name: 'office',
  initialState,
  reducers: {
    officeChose: (state, { payload }) => ({ ...state, ...payload }),
    /** With no `reply`, the one that is held is still current. */
    replyReceived(state, { payload: { reply, checkedAt, ...asked } }) {
      // A page that is left open overnight goes back to following the calendar.
      if (reply?.today > state.answers[asked.name]?.reply?.today) state.date = null;
      // Freezing the reply here spares immer a walk through every child in it.
      Object.assign(
        answerTo(state, asked),
        { checkedAt, failure: null },
        reply && { reply: Object.freeze(reply) },
      );
    },
    askingFailed(state, { payload: { code, ...asked } }) {
      const answer = answerTo(state, asked);
      answer.failure = code;
      // Drop the last reply if the office has lost access to it. After any other failure, keep showing it.
      if (['child_unknown', 'school_unknown'].includes(code)) delete answer.reply;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountClosed, () => initialState)
      .addCase(sessionExpired, (state) => ({ ...state, answers: {} })),
});

export const { officeChose, replyReceived, askingFailed } = officeSlice.actions;

export function selectSchool(state) {
  const schools = state.office.answers.officeSchools?.reply?.schools ?? [];
  return schools.find(({ id }) => id === state.office.schoolId) ?? schools[0];
}
