import { isUnseen, trimUnseen } from './text.js';

const MAX_LENGTH = 10;

const isDecoration = (character) => isUnseen(character) || /[#!.\u2010-\u2015-]/.test(character);

/** The number without its decoration. "12-14" gets no repair, since 1214 could be another family's number. */
function repairOf(text) {
  const spaced = [...text].map((character) => (isDecoration(character) ? ' ' : character)).join('');
  if (/\d +\d/.test(spaced)) return undefined;
  return readPlain(spaced.replaceAll(' ', '')).value ?? undefined;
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
