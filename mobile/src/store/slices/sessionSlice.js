import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  /** 'starting', 'signedOut', 'active' or 'expired'. The token stays in the API service. */
  status: 'starting',
  accountId: null,
  email: null,
  expiresAt: null,
  isSample: false,
  /** After expiry, the parent chose to look at the saved plans. */
  viewingSaved: false,
  /** Where to go after signing in, and each `{href, form}` that an expiry interrupted, lowest screen first. */
  returnTo: null,
  interrupted: [],
  /** Where someone who is signed out starts. */
  entrance: '/auth/welcome',
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** `saved` holds the account's stored records; each slice takes its own. */
    accountOpened: (state, { payload: { saved: _saved, ...session } }) => ({
      ...state,
      viewingSaved: false,
      ...session,
    }),
    accountClosed: (_state, { payload }) => ({ ...initialState, status: 'signedOut', ...payload }),
    sessionExpired: (state) =>
      state.status === 'expired' ? state : { ...state, status: 'expired', interrupted: [] },
    savedPlansViewed: (state, { payload }) => ({ ...state, viewingSaved: payload }),
    returnPlanned: (state, { payload }) => ({ ...state, returnTo: payload }),
    editInterrupted: (state, { payload }) => ({ ...state, interrupted: [...state.interrupted, payload] }),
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
