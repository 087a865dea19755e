// Addresses of the app's screens. A link can fill an editor; it can never submit.
export const SCHEME = 'schoolpickup';

/** A list repeats its name, and what is empty is left out. */
function withQuery(path, values) {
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

export const routinePath = ({ childId, weekday, optionId, texts }) =>
  withQuery('/parent/routines/edit', { child: childId, weekday, option: optionId, ...texts });

/** The saved summary's answer on a `topic`: 'plan', 'deadline' or 'routine'. */
export const answerPath = ({ topic, childId, date, weekday }) =>
  withQuery('/parent/answer', { topic, child: childId, date, weekday });

/** A path as an address that opens the app from outside it. */
export const appLink = (path) => `${SCHEME}:/${path}`;

/** Dials the number alone; an extension follows after a pause. */
export function callLink(phone) {
  const [number, extension] = phone.split(/ext|x|#/i).map((part) => part.replace(/[^\d+]/g, ''));
  return `tel:${number}${extension ? `,${extension}` : ''}`;
}

/** A school's link is opened only if it is a web page, never another app or a script. */
export const isWebAddress = (address) =>
  typeof address === 'string' && /^https?:\/\/[^\s/]\S*$/i.test(address);
