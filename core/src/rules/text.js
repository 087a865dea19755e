// White space, and the marks that ride along unseen in pasted text.
const UNSEEN = /[\s\u00ad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u2069]/;

export const isUnseen = (character) => UNSEEN.test(character);

export function trimUnseen(text) {
  let start = 0;
  let end = text.length;
  while (start < end && isUnseen(text[start])) start++;
  while (end > start && isUnseen(text[end - 1])) end--;
  return text.slice(start, end);
}

/** Text for comparing what people type: no case, accents, unseen marks or runs of space. */
export const foldText = (text) =>
  [...text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '')]
    .filter((character) => /\s/.test(character) || !isUnseen(character))
    .join('')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

/** The words and numbers of a label, folded for comparing. */
export const wordsOf = (text) => foldText(text).match(/\d+|[^\d\s.,#()/-]+/g) ?? [];

export const NOTE_LIMIT = 500;
export const NAME_LIMIT = 60;

/** An emoji counts as one character. Spreading the text into a list would be slow for a huge one. */
function characterCount(text) {
  let count = 0;
  for (let index = 0; index < text.length; index += text.codePointAt(index) > 0xffff ? 2 : 1) count++;
  return count;
}

/** Text into `{value}` (null when empty), or `{problem}` when it is longer than `max`. It is never cut. */
export function readWithin(text, max) {
  const value = trimUnseen(text);
  const length = characterCount(value);
  return length > max ? { problem: { code: 'text_too_long', length, max } } : { value: value || null };
}

/** Reads a note or a reason. */
export const readNote = (text) => readWithin(text.replace(/\r\n?/g, '\n'), NOTE_LIMIT);

/** Reads a person's name, which is kept on one line. */
export const readName = (text) => readWithin(text.replace(/\s+/g, ' '), NAME_LIMIT);
