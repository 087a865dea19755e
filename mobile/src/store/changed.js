/** A listener's predicate: true when an action has changed what any of the selectors gives. */
export const changed =
  (...selectors) =>
  (_action, state, before) =>
    selectors.some((select) => select(state) !== select(before));
