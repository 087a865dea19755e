import { createSlice } from '@reduxjs/toolkit';
import { isTime } from '@school-pickup/core/calendar/clock';
import { DEFAULT_ROLLOVER } from '@school-pickup/core/calendar/schoolDays';
import { LEAD_MINUTES } from '@school-pickup/core/reminders';
import { LANGUAGES } from '@school-pickup/core/languages/index';

const initialState = {
  /** Null follows the device. */
  language: null,
  icon: 'original',
  rolloverTime: DEFAULT_ROLLOVER,
  remindersEnabled: false,
  leadMinutes: 30,
  privateText: true,
};

/** Use the default for any stored setting that is damaged. */
const revive = (saved) => ({
  language: LANGUAGES.includes(saved.language) ? saved.language : null,
  icon: saved.icon === 'bus' ? 'bus' : initialState.icon,
  rolloverTime: isTime(saved.rolloverTime) ? saved.rolloverTime : initialState.rolloverTime,
  remindersEnabled: saved.remindersEnabled === true,
  leadMinutes: LEAD_MINUTES.includes(saved.leadMinutes) ? saved.leadMinutes : initialState.leadMinutes,
  privateText: saved.privateText !== false,
});

/** The device's own settings, which outlast any account. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsLoaded: (_state, { payload }) => revive(payload ?? initialState),
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { settingsLoaded, settingsChanged } = settingsSlice.actions;
