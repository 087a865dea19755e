// Addresses of the app's screens. A link can fill an editor; it can never submit.
export const SCHEME = 'schoolpickup';

/** A list repeats its name, and what is empty is left out. */
export function withQuery(path, values) {
  const pairs = Object.entries(values).flatMap(([name, value]) =>
    [value]
      .flat()
      .filter(Boolean)
      .map((part) => `${name}=${encodeURIComponent(part)}`),
  );
  return pairs.length ? `${path}?${pairs.join('&')}` : path;
}

export const TODAY_PATH = '/parent';

export const dayPath = (date, childId) => withQuery(`/parent/day/${date}`, { child: childId });

/** `texts` are the editor's fields as typed. `optionId` applies only to the children at `schoolId`. */
export const changePath = ({ childIds, dates, kind, schoolId, optionId, texts, presetId, review } = {}) =>
  withQuery('/parent/change', {
    child: childIds,
    date: dates,
    kind,
    school: schoolId,
    option: optionId,
    ...texts,
    preset: presetId,
    review: review && '1',
  });

export const routinesPath = (childId) => withQuery('/parent/routines', { child: childId });

export const routinePath = ({ childId, weekday, optionId, texts }) =>
  withQuery('/parent/routines/edit', { child: childId, weekday, option: optionId, ...texts });

/** The saved summary's answer on a `topic`: 'plan', 'deadline' or 'routine'. */
export const answerPath = ({ topic, childId, date, weekday }) =>
  withQuery('/parent/answer', { topic, child: childId, date, weekday });

/** A path as an address that opens the app from outside it. */
export const appLink = (path) => `${SCHEME}:/${path}`;

// A time of day, or hours such as "7:30-4".
const HOURS = /\b\d\d?(:\d\d|\s?[ap]\.?m\b)(\s?-\s?\d\d?(:\d\d)?\b)?/gi;
// Digits, with the spaces, dots, dashes, slashes and brackets that people put between them.
const DIGIT_RUN = /(\+ ?)?\(?\d[\d\s()./-]*/g;
// A run that starts with another country's code, or a trunk 0, is not North American.
const OVERSEAS = /^\(?(\+[ (]*[2-9]|0)/;
const NORTH_AMERICAN = /((\+|\b)1\D{0,2}|\b)[2-9]\d\d\D{0,3}\d{3}\D{0,3}\d{4}\b|^\d{3}-\d{4}(?![\d-])/;
const NUMBER_END = /(?=[(/\n]|\s-\s|\.\s|\s\s)/;
const EXTENSION = /^[\s,;(]*(?:ext[a-zó]*|x|#)[\s.:#]*(\d+)/i;
const FEWEST_DIGITS = 7;
const MOST_DIGITS = 15;

const digitsIn = (text) => text.replace(/\D/g, '');

/** A run can go on into a second number or opening hours, so it is cut where the first number ends. */
function firstNumberIn(run) {
  const northAmerican = !OVERSEAS.test(run) && run.match(NORTH_AMERICAN);
  if (northAmerican) return northAmerican[0];
  return run
    .split(NUMBER_END)
    .reduce((number, part) => (digitsIn(number).length < FEWEST_DIGITS ? number + part : number));
}

/**
 * Dials the first number in a school's text, with its extension after a pause. It is '' when no number
 * can be told apart, since a guess could call a stranger.
 */
export function callLink(phone) {
  // Pasted numbers bring direction marks and odd dashes, and "(0)" after a country code is not dialled.
  const text = phone
    .replace(/\p{Cf}|\(0\)/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(HOURS, ';');
  const number = text
    .match(DIGIT_RUN)
    ?.map(firstNumberIn)
    .find((found) => digitsIn(found).length >= FEWEST_DIGITS);
  if (!number || digitsIn(number).length > MOST_DIGITS) return '';
  const extension = text.slice(text.indexOf(number) + number.length).match(EXTENSION)?.[1];
  return `tel:${number.replace(/[^\d+]/g, '')}${extension ? `,${extension}` : ''}`;
}

/** A school's link is opened only if it is a web page, never another app or a script. */
export const isWebAddress = (address) =>
  typeof address === 'string' && /^https?:\/\/[^\s/]\S*$/i.test(address);

/** Whether a password sent to this backend is encrypted, or never leaves the device. */
export const isSecureAddress = (address) =>
  /^(https:\/\/[^\s/]|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/i.test(address);
