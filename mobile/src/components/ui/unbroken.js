import { TIME_OR_DATE } from './timesAndDates';

/** Keeps each time and date in a text on one line. */
export const unbroken = (text) => text.replace(TIME_OR_DATE, (found) => found.replaceAll(' ', '\u00a0'));
