import { TIME_WORDS } from '@school-pickup/core/languages/index';

const patterns = TIME_WORDS.flatMap(({ unbroken }) => unbroken).map(({ source }) => source);

/** Finds times and dates as core's wording writes them. They keep plain spaces there, for the API and mail. */
export const TIME_OR_DATE = new RegExp(`\\b(${patterns.join('|')})`, 'g');
