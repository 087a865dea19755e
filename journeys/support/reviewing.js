import assert from 'node:assert/strict';
import { TODAY } from './journey.js';

export const SEND = 'POST /changes';

export const changeLink = (children, dates, rest) =>
  `/parent/change?${[...children.map((id) => `child=${id}`), ...dates.map((date) => `date=${date}`), rest].join('&')}`;

export async function chooseFor(app, name, option) {
  await app.press(new RegExp(`^Change .*${name}`));
  await app.choose(option);
}

/** Does something that refreshes, and waits for the answer, so that what happens next is unknown to the app. */
export async function refreshingBy(network, step) {
  const refresh = network.holdReply('GET /snapshot');
  await step();
  await refresh.reached();
  refresh.release();
}

export const openReview = ({ app, network }) => refreshingBy(network, () => app.press(/^Review/));

export async function confirm(app, tally) {
  await app.press(/^Confirm/);
  await app.sees(new RegExp(`^${tally}$`));
}

export const officeHas = async (backend, option, childId = 'c1', date = TODAY) =>
  assert.equal((await backend.listed(childId, date)).option, option);

/** When each of a child's requests on the office's list starts. */
export async function listedRequests(backend, childId = 'c1', date = TODAY) {
  const { schools } = await backend.list(date);
  return schools
    .flatMap(({ lateArrivals, leaveAndReturns }) => [...lateArrivals, ...leaveAndReturns])
    .filter((request) => request.childId === childId)
    .map(({ arriveTime, leaveTime }) => arriveTime ?? leaveTime);
}
