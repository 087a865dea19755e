import { LANGUAGES } from '@school-pickup/core/languages/index';
import { getCalendars, getLocales } from 'expo-localization';

export const deviceLanguage = () =>
  getLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => LANGUAGES.includes(code)) ?? 'en';

export function deviceUses12Hours() {
  const { uses24hourClock } = getCalendars()[0];
  // Browsers report no such setting; their language decides.
  return uses24hourClock === null
    ? new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12
    : !uses24hourClock;
}

export const deviceZone = () => getCalendars()[0].timeZone ?? 'UTC';
