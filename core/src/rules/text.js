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

export const NOTE_LIMIT = 500;

/** Reads a note or a reason into `{value}` (null when empty) or `{problem}`. It is never cut. */
export function readNote(text) {
  const value = trimUnseen(text.replace(/\r\n?/g, '\n'));
  const length = [...value].length;
  if (length > NOTE_LIMIT) return { problem: { code: 'text_too_long', length, max: NOTE_LIMIT } };
  return { value: value || null };
}
