import { groupBy } from '@school-pickup/core/lists';
import { createAccountSlice } from './accountSlice';

const MOST_RECENT = 5;

const initialState = {
  /** Child id to avatar name. */
  avatars: {},
  /** Null shows every child. */
  widgetChildIds: null,
  /** The remembered fields of confirmed changes, such as `{schoolId, carNumber}`. Each field's newest is first. */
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
    valuesUsed(state, { payload: used }) {
      const distinct = new Map([...used, ...state.recent].map((entry) => [JSON.stringify(entry), entry]));
      const lists = groupBy(distinct.values(), (entry) =>
        JSON.stringify([entry.schoolId, Object.keys(entry)]),
      );
      state.recent = [...lists.values()].flatMap((list) => list.slice(0, MOST_RECENT));
    },
  },
});

export const { avatarChosen, widgetChildrenChosen, valuesUsed } = profileSlice.actions;
