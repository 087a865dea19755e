import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  /** 'starting', 'signedOut', 'active' or 'expired'. The token stays in the API service. */
  status: 'starting',
  accountId: null,
  email: null,
  expiresAt: null,
  isSample: false,
  /** This is the office's own store, where the editor takes a phoned change. */
  isOffice: false,
  /** After expiry, the parent chose to look at the saved plans. */
  viewingSaved: false,
  /** The screen to open after signing in: its `href`, and the `childIds` that it names. */
  returnTo: null,
  /** Each `{href, form}` that an expiry interrupted, lowest screen first. */
  interrupted: [],
  /** Where someone who is signed out starts. */
  entrance: '/auth/welcome',
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** `saved` holds the account's stored records; each slice takes its own. */
    accountOpened(state, { payload: { saved: _saved, ...session } }) {
      Object.assign(state, { viewingSaved: false }, session);
      // The interrupted forms reopen first, and then the screen that was on top of them.
      if (state.interrupted.length) state.interrupted.at(-1).coveredBy = state.returnTo?.href;
    },
    accountClosed: (_state, { payload }) => ({ ...initialState, status: 'signedOut', ...payload }),
    sessionExpired: (state) =>
      state.status === 'expired' ? state : { ...state, status: 'expired', interrupted: [] },
    savedPlansViewed: (state, { payload }) => ({ ...state, viewingSaved: payload }),
    returnPlanned: (state, { payload }) => ({ ...state, returnTo: payload }),
    editInterrupted(state, { payload: { href, form, onTop } }) {
      state.interrupted.push({ href, form });
      // Reopen the interrupted form and not its link, since the parent may have edited it.
      if (onTop) state.returnTo = null;
    },
    editResumed: (state) => ({ ...state, interrupted: state.interrupted.slice(1) }),
  },
});

export const {
  accountOpened,
  accountClosed,
  sessionExpired,
  savedPlansViewed,
  returnPlanned,
  editInterrupted,
  editResumed,
} = sessionSlice.actions;

/** Whether the parent's screens are open: signed in, in the sample, or looking at the saved plans. */
export const selectIsInside = ({ session }) => session.status === 'active' || session.viewingSaved;
