// Whether two spellings mean one thing. People retype names, emails, ids and grades between imports.
import { fullName } from '@school-pickup/core/family';
import { perKey } from '@school-pickup/core/memo';
import { foldText } from '@school-pickup/core/rules/text';

const folded = perKey((text) => foldText(text).replace(/[’`]/g, "'"));

export const sameText = (a, b) => Boolean(a && b) && (a === b || folded(a) === folded(b));

/** Equal, or apart by one letter that is wrong, missing or swapped with the next. */
function withinOneSlip(a, b) {
  let same = 0;
  while (same < a.length && a[same] === b[same]) same++;
  const restsMatch = (skipA, skipB) => a.slice(same + skipA) === b.slice(same + skipB);
  const swapped = a[same] === b[same + 1] && a[same + 1] === b[same];
  return restsMatch(1, 1) || restsMatch(1, 0) || restsMatch(0, 1) || (swapped && restsMatch(2, 2));
}

/** "Anna" and "Ana", or "Theo" and "Theodore". */
function similarText(a, b) {
  const [short, long] = [folded(a), folded(b)].sort((x, y) => x.length - y.length);
  return withinOneSlip(short, long) || (short.length >= 3 && long.startsWith(short));
}

export const sameName = (a, b) =>
  sameText(fullName(a), fullName(b)) || (sameText(a.firstName, b.firstName) && !(a.lastName && b.lastName));

/** A new last name, or a first name that is spelt a little differently; never both. */
export const similarName = (a, b) =>
  sameText(a.firstName, b.firstName) ||
  (similarText(a.firstName, b.firstName) &&
    (!(a.lastName && b.lastName) || sameText(a.lastName, b.lastName)));

/** Whether two accounts look like one person's: by name where both have one, or else by address. */
export function similarAccount(a, b) {
  if (a.name && b.name) return sameText(a.name, b.name);
  return similarText(...[a, b].map(({ email }) => email.split('@')[0]));
}

/** Whether a listed account is a stored one at a new address: alike, and with a password given to it alone. */
export const isCorrectedEmail = (listed, stored) =>
  Boolean(listed.ownPassword) &&
  listed.passwordHash === stored.filePasswordHash &&
  similarAccount(listed, stored);

export const similarSchool = (a, b) => sameText(a.id, b.id) || sameText(a.name, b.name);

/** A spreadsheet turns the id 00417 into 417. */
export const idKey = (id) => folded(id).replace(/^0*(\d+)$/, '$1');
