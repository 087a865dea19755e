// Crashlytics has no browser version, so a browser reports nothing.
export async function recordWithCrashlytics() {}

export const interceptUncaught = () => () => {};
