/** A browser has no widgets or voice to keep a summary for. */
export function summary() {}
