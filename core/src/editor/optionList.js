import { perObject } from '../memo.js';
import { wordsOf } from '../rules/text.js';

/** Up to this many options fit a glance; more get a search field. */
export const SHORT_LIST = 8;

const wordsIn = perObject(({ label, hint }) => [wordsOf(label), wordsOf(hint ?? '')]);

// The ways in which a word of an option can match a word that is looked for, best first.
const MATCHES = [
  (word, wanted) => word === wanted || Number(word) === Number(wanted),
  (word, wanted) => word.startsWith(wanted),
  (word, wanted) => word.includes(wanted),
];

/** How far an option is from a wanted word: 0 for a whole word of its label, and Infinity for no match. */
function distance(option, wanted) {
  const found = wordsIn(option)
    .flatMap((words) => MATCHES.map((matches) => words.some((word) => matches(word, wanted))))
    .indexOf(true);
  return found < 0 ? Infinity : found;
}

/**
 * The options whose label or hint has every word of `query`, in any case, spacing or order. The closest come
 * first, so "bus 2" gives Bus 2, Bus 21, Bus 12. Equals keep the school's order.
 */
export function searchOptions(options, query) {
  const wanted = wordsOf(query);
  if (!wanted.length) return options;
  const isWholeLabel = (option) => wordsIn(option)[0].join(' ') === wanted.join(' ');
  const rankOf = (option) =>
    isWholeLabel(option) ? -1 : wanted.reduce((sum, word) => sum + distance(option, word), 0);
  return options
    .map((option) => ({ option, rank: rankOf(option) }))
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank)
    .map(({ option }) => option);
}
