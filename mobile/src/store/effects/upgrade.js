/** A phone's app is upgraded by its store. */
export function upgrade() {}
