import { isUnseen, trimUnseen } from './text.js';

const MAX_LENGTH = 10;

// Only decoration is offered for removal. Without its comma, "12,14" could be another family's number.
function repairOf(text) {
  const repair = [...text].filter(
    (character) => !isUnseen(character) && !/[#!.\u2010-\u2015-]/.test(character),
  );
  return readPlain(repair.join('')).value ?? undefined;
}

function readPlain(text) {
  const character = [...text].find((candidate) => !/[A-Za-z0-9]/.test(candidate));
  if (character) {
    if (/\s/.test(character)) return { problem: { code: 'car_space' } };
    return { problem: isUnseen(character) ? { code: 'car_hidden' } : { code: 'car_character', character } };
  }
  if (text.length > MAX_LENGTH)
    return { problem: { code: 'car_too_long', length: text.length, max: MAX_LENGTH } };
  return { value: text.toUpperCase() || null };
}

/** Reads a car number into `{value}` (null when empty), or `{problem}` and perhaps a `repair` to offer. */
export function readCarNumber(typed) {
  const text = trimUnseen(typed);
  const reading = readPlain(text);
  return reading.problem ? { ...reading, repair: repairOf(text) } : reading;
}
