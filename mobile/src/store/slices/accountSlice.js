import { createSlice, original } from '@reduxjs/toolkit';
import { accountClosed, accountOpened } from './sessionSlice';

/** A reducer of the plain state and the payload, for state that is too large to walk through immer's proxies. */
export const plain = (reducer) => (draft, action) => reducer(original(draft), action.payload);

/** A slice that belongs to one account: filled from its stored record, and emptied when it leaves. */
export const createAccountSlice = ({
  name,
  initialState,
  reducers,
  extraReducers,
  revive = (saved) => saved,
}) =>
  createSlice({
    name,
    initialState,
    reducers,
    extraReducers(builder) {
      builder.addCase(accountOpened, (state, { payload: { saved } }) => {
        if (!saved) return state;
        return (saved[name] && revive(saved[name])) || initialState;
      });
      builder.addCase(accountClosed, () => initialState);
      extraReducers?.(builder);
    },
  });
