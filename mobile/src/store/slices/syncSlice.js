import { createSlice } from '@reduxjs/toolkit';
import { outcomesReceived } from './draftsSlice';
import { plansOutdated, plansRefreshed, plansUnchanged, requestRemoved, routinesSaved } from './plansSlice';
import { accountClosed, sessionExpired } from './sessionSlice';

const initialState = {
  deviceOnline: true,
  refreshing: false,
  /** The code of the last refresh's failure. */
  failure: null,
  /** Counts the writes heard of, so that a refresh can tell that it was overtaken. */
  writes: 0,
  /** The records that the device failed to store. */
  unsaved: [],
  /** The server's clock at the start of this minute. Deadlines fall on whole minutes. */
  minute: 0,
};

const refreshed = (state) => ({ ...state, refreshing: false, failure: null });

const countWrite = (state) => {
  state.writes += 1;
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    networkChanged: (state, { payload }) => ({ ...state, deviceOnline: payload }),
    refreshStarted: (state) => ({ ...state, refreshing: true }),
    refreshFailed: (state, { payload }) => ({ ...state, refreshing: false, failure: payload }),
    minuteChanged(state, { payload }) {
      state.minute = payload;
    },
    recordStored(state, { payload: { name, saved } }) {
      if (state.unsaved.includes(name) !== saved) return;
      state.unsaved = saved ? state.unsaved.filter((other) => other !== name) : [...state.unsaved, name];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(plansRefreshed, refreshed)
      .addCase(plansUnchanged, refreshed)
      .addCase(plansOutdated, countWrite)
      .addCase(sessionExpired, (state) => ({ ...state, refreshing: false }))
      .addCase(requestRemoved, countWrite)
      .addCase(routinesSaved, countWrite)
      .addCase(outcomesReceived, (state, { payload: outcomes }) => {
        if (outcomes.some(({ plan, request }) => plan || request)) countWrite(state);
      })
      .addCase(accountClosed, ({ deviceOnline, minute }) => ({ ...initialState, deviceOnline, minute })),
});

export const { networkChanged, refreshStarted, refreshFailed, minuteChanged, recordStored } =
  syncSlice.actions;
