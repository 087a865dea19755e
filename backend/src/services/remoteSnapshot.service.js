import { fingerprint } from '@school-pickup/core/fingerprint';

/** `GET /snapshot`, put together from a platform's separate calls. `read(name, input)` makes one of those. */
export async function composeSnapshot(read, { from, to, revision: known }) {
  const [{ serverTime, ...family }, plans, { requests }, { routines }] = await Promise.all([
    read('family', {}),
    read('plans', { from, to }),
    read('requests', {}),
    read('routines', {}),
  ]);
  const asked = family.schools.some((school) => school.healthScreeningEnabled);
  const screenings = (asked ? (await read('screenings', {})).screenings : []).map(
    ({ childId, date, status }) => ({ childId, date, status }),
  );
  const data = { family, ...plans, requests, routines, screenings };
  const revision = fingerprint(data);
  return { ...(known !== revision && data), revision, serverTime };
}
