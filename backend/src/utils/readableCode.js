import { randomInt } from 'node:crypto';

// Codes are read out over the phone and typed from paper, so no character looks like another.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

const randomGroup = () => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** A secret like "k7mq-x2ab-9rtw". Each group holds nearly 20 random bits. */
export const readableCode = (groups) => Array.from({ length: groups }, randomGroup).join('-');
