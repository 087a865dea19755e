import { createAccountSlice } from './accountSlice';

/** Each preset is `{id, name, kind, schoolId, fields, createdAt}`; `fields` are an item's, as clean values. */
export const presetsSlice = createAccountSlice({
  name: 'presets',
  initialState: [],
  revive: (saved) => Array.isArray(saved) && saved.filter((preset) => preset?.id && preset.fields),
  reducers: {
    presetsSaved: (_presets, { payload }) => payload,
  },
});

export const { presetsSaved } = presetsSlice.actions;
