import { shallowEqual } from 'react-redux';

/** Calls `onChange(now, before)` whenever the value, or shallow list of values, that `select` gives changes. */
export function watch(store, select, onChange) {
  let last = select(store.getState());
  return store.subscribe(() => {
    const before = last;
    last = select(store.getState());
    const same = Array.isArray(last) ? shallowEqual(last, before) : last === before;
    if (!same) onChange(last, before);
  });
}
