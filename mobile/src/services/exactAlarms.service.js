// Only Android delivers a reminder late unless asked otherwise; see `exactAlarms.service.android.js`.
export const needsExactAlarms = () => false;

export async function askForExactAlarms() {}
