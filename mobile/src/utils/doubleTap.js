const DOUBLE_TAP_MS = 350;

/** Wait for this before opening Review from a button that can be anywhere, so a second tap cannot hit Confirm. */
export const doubleTapOver = () => new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
