import { groupBy } from '../lists.js';
import { OPTION_KINDS } from '../rules/option.js';
import { foldText, wordsOf } from '../rules/text.js';

/** Up to this many options fit a glance; more get headings and a search field. */
export const SHORT_LIST = 8;

const kindOf = ({ kind }) => (OPTION_KINDS.includes(kind) ? kind : 'other');

/** The options whose label or hint has every word of `query`, in any case, spacing or order. */
export function searchOptions(options, query) {
  const words = wordsOf(query);
  if (!words.length) return options;
  return options.filter(({ label, hint }) => {
    const text = foldText(`${label} ${hint ?? ''}`);
    return words.every((word) => text.includes(word));
  });
}

/** `{name, options}` sections: 'recent' first, then each kind in the school's own order. None is listed twice. */
export function optionSections(options, recentIds) {
  const recent = recentIds.map((id) => options.find((option) => option.id === id)).filter(Boolean);
  const byKind = groupBy(
    options.filter((option) => !recent.includes(option)),
    kindOf,
  );
  return [
    { name: 'recent', options: recent },
    ...OPTION_KINDS.map((name) => ({ name, options: byKind.get(name) ?? [] })),
  ].filter((section) => section.options.length > 0);
}
