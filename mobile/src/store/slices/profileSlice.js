import { unique } from '@school-pickup/core/lists';
import { createAccountSlice } from './accountSlice';

const MOST_RECENT = 5;

const initialState = {
  /** Child id to avatar name. */
  avatars: {},
  /** Null shows every child. */
  widgetChildIds: null,
  /** Newest first: `{schoolId, optionId, carNumber}` of confirmed changes. */
  recent: [],
};

export const profileSlice = createAccountSlice({
  name: 'profile',
  initialState,
  revive: (saved) => ({ ...initialState, ...saved }),
  reducers: {
    avatarChosen(state, { payload: { childId, avatar } }) {
      state.avatars[childId] = avatar;
    },
    widgetChildrenChosen(state, { payload }) {
      state.widgetChildIds = payload;
    },
    choicesUsed(state, { payload: choices }) {
      const all = unique([...choices, ...state.recent].map((choice) => JSON.stringify(choice))).map((text) =>
        JSON.parse(text),
      );
      state.recent = unique(all.map(({ schoolId }) => schoolId)).flatMap((id) =>
        all.filter(({ schoolId }) => schoolId === id).slice(0, MOST_RECENT),
      );
    },
  },
});

export const { avatarChosen, widgetChildrenChosen, choicesUsed } = profileSlice.actions;
