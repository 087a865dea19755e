import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_ROLLOVER } from '@school-pickup/core/calendar/schoolDays';

const initialState = {
  /** Null follows the device. */
  language: null,
  icon: 'original',
  rolloverTime: DEFAULT_ROLLOVER,
  remindersEnabled: false,
  leadMinutes: 30,
  privateText: true,
};

/** The device's own settings, which outlast any account. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsLoaded: (_state, { payload }) => ({ ...initialState, ...payload }),
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { settingsLoaded, settingsChanged } = settingsSlice.actions;
