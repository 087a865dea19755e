// Times as they are said and dictated: "half past 1", "quarter to two", "la una y media".
import { TIME_WORDS } from '../languages/index.js';

// Each language is read apart, so that "at once" is never the Spanish eleven.
const GRAMMARS = TIME_WORDS.map(({ leadIn, counting, otherNumbers, forms, ...rest }) => ({
  ...rest,
  leadIn: new RegExp(`^(?:${leadIn}) ?`),
  numbers: new Map([
    ...counting.split(' ').map((word, index) => [word, index + 1]),
    ...Object.entries(otherNumbers),
  ]),
  forms: forms.map((form) => new RegExp(`^${form}(?<suffix> ?[a-z].*)?$`)),
}));

function inDigits(text, { leadIn, numbers, compound, phrases }) {
  const words = text.replace(leadIn, '').replace(/([a-z])-(?=[a-z])/g, '$1 ');
  return phrases
    .reduce((result, [phrase, plain]) => result.replace(phrase, plain), words)
    .replace(compound, (_both, tens, units) => numbers.get(tens) + numbers.get(units))
    .replace(/[a-z]+/g, (word) => numbers.get(word) ?? word);
}

/**
 * The ways in which folded text starts with a spoken time, each `{hour, minute, suffix}`. `minute` is negative
 * for "quarter to two", and `suffix` is whatever follows, such as "in the afternoon".
 */
export function spokenTimes(text) {
  // A number word that touches a digit would join it into another number.
  if (/[a-z]\d|\d(?![ap])[a-z]/.test(text)) return [];
  return GRAMMARS.flatMap((language) => {
    const digits = inDigits(text, language);
    return language.forms.map((form) => form.exec(digits)?.groups);
  })
    .filter(Boolean)
    .map(({ hour, past = 0, to, suffix = '' }) => ({
      hour: Number(hour),
      minute: to ? -Number(to) : Number(past),
      suffix: suffix.trim(),
    }));
}
