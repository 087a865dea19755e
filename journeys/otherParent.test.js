// Review and the result when the other parent acts in the middle. Each ends on what the office's list has.
import assert from 'node:assert/strict';
import { COPARENT, PARENT, TODAY, TOMORROW, journey } from './support/journey.js';
import {
  SEND,
  changeLink,
  chooseFor,
  confirm,
  listedRequests,
  officeHas,
  openReview,
  refreshingBy,
} from './support/reviewing.js';

const WALKER = 'Walker, north gate';
const RESTORE = changeLink(['c1'], [TODAY], 'kind=restore&review=1');
const walkerToday = ({ backend }) => backend.save(PARENT, { optionId: 'o4' });
const setTuesdays = (backend, email, plan) =>
  backend.call(email, 'saveRoutines', { routines: [{ childId: 'c1', weekday: 2, ...plan }] });

journey(
  'Restore usual asks again when the routine is edited meanwhile',
  { before: walkerToday, link: RESTORE },
  async ({ app, backend }) => {
    await app.sees(`Instead of ${WALKER}`);
    await app.sees(/^Bus 12$/);
    await setTuesdays(backend, COPARENT, { optionId: 'o3' });
    await app.background();
    await app.foreground();
    await app.sees('The usual plan is now Bus 21');
    await app.has('button', /^Confirm/, { disabled: true });
    await officeHas(backend, WALKER);

    await app.choose(/^Replace/);
    await setTuesdays(backend, COPARENT, { optionId: 'o2' });
    await confirm(app, '1 failed');
    await app.sees(`Not changed: still ${WALKER}`);
    await app.sees('The usual plan is now Car line');
    await officeHas(backend, WALKER);

    await app.press(/^Use mine/);
    await confirm(app, '1 confirmed');
    await app.sees(/^Car line$/);
    await officeHas(backend, 'Car line');
  },
);

journey(
  'Restore usual shows the routine in force today, not one that starts next week',
  {
    now: '2027-03-09T18:30:00Z',
    link: RESTORE,
    async before({ backend }) {
      await walkerToday({ backend });
      await setTuesdays(backend, PARENT, { optionId: 'o2', earlyTime: '13:00' });
    },
  },
  async ({ app, backend }) => {
    await app.sees(`Instead of ${WALKER}`);
    await app.sees(/^Bus 12$/);
    await confirm(app, '1 confirmed');
    await app.sees(/^Bus 12$/);
    await app.doesNotSee('Car line');
    await officeHas(backend, 'Bus 12');
  },
);

journey(
  "a leave or late arrival replaces the other parent's only when asked",
  async ({ app, backend, network }) => {
    await app.open(changeLink(['c1'], [TODAY], 'kind=leaveReturn'));
    await app.type(/^Leave time/, '11:00');
    await app.type(/^Return time/, '13:00');
    await backend.save(COPARENT, { kind: 'leaveReturn', leaveTime: '10:00', returnTime: '11:30' });
    await app.press(/^Review/);
    await app.sees('Now: Leaves 10:00 AM, returns 11:30 AM');
    await app.has('button', /^Confirm/, { disabled: true });
    await app.choose(/^Keep/);
    await app.press('Leave it as it is');
    await app.press('Done');
    assert.deepEqual([await listedRequests(backend), network.sent(SEND)], [['10:00'], []]);

    await app.has('button', /^Change .*Ana/);
    await app.open(changeLink(['c1'], [TODAY], 'kind=late'));
    await app.type(/^Arrival time/, '9:45');
    await app.type(/^Reason/, 'Dentist');
    await openReview({ app, network });
    await backend.save(COPARENT, { kind: 'late', arriveTime: '09:30', reason: 'Traffic' });
    await confirm(app, '1 failed');
    await app.sees(/^Not changed: .*Late arrival, 9:30 AM/);
    await app.sees('You asked for: Late arrival, 9:45 AM · Reason: Dentist');
    assert.deepEqual(await listedRequests(backend), ['09:30', '10:00']);
    await app.press(/^Use mine/);
    await confirm(app, '1 confirmed');
    assert.deepEqual(await listedRequests(backend), ['09:45', '10:00']);
  },
);

journey(
  'a change made while the app is in the background is still asked about',
  async ({ app, backend, network }) => {
    await chooseFor(app, 'Ana', /^Car line/);
    await app.background();
    await backend.save(COPARENT, { optionId: 'o3' });
    await refreshingBy(network, app.foreground);
    await app.type(/^Car number/, 'AB12');
    await app.press(/^Review/);
    await app.sees('Changed since you began');
    await app.sees('Now: Bus 21');
    await app.sees('Changed by another parent');
    await app.has('button', /^Confirm/, { disabled: true });
    await officeHas(backend, 'Bus 21');

    await app.choose(/^Replace/);
    await confirm(app, '1 confirmed');
    await officeHas(backend, 'Car line');
  },
);

journey(
  "after the cutoff, Review shows the other parent's last-minute plan as what stays",
  { now: '2027-03-09T18:58:00Z' },
  async ({ app, backend, clock }) => {
    await chooseFor(app, 'Ana', /^Bus 21/);
    await clock.setServer('2027-03-09T18:59:00Z');
    await backend.save(COPARENT, { optionId: 'o4' });
    await clock.set('2027-03-09T19:00:05Z');
    await app.press(/^Review/);
    await app.sees(/^Stays.*Walker/);
    await app.has('button', /^Confirm/, { disabled: true });
    await officeHas(backend, WALKER);
  },
);

journey('both parents choose Walker, and it is confirmed', async ({ app, backend, network }) => {
  await chooseFor(app, 'Ana', /^Walker/);
  await openReview({ app, network });
  await backend.save(COPARENT, { optionId: 'o4' });
  await confirm(app, '1 confirmed');
  await officeHas(backend, WALKER);
});

journey(
  'acceptance 4: of two children on three dates one is refused, and stays a draft with its own note',
  { link: changeLink(['c1', 'c2'], [TODAY, TOMORROW, '2027-03-12'], 'option=o3&review=0') },
  async ({ app, backend, network }) => {
    await app.choose('Per child');
    await app.type(/^Note for Ana/, 'With Mia');
    await app.type(/^Note for Theo/, 'With Sam');
    await openReview({ app, network });
    await backend.save(COPARENT, { childId: 'c2', optionId: 'o4' });
    await confirm(app, '5 confirmed, 1 failed');
    await app.sees(`Not changed: still ${WALKER}`);
    await app.sees('You asked for: Bus 21 · Note: With Sam');
    await officeHas(backend, WALKER, 'c2');
    assert.equal((await backend.listed('c1')).note, 'With Mia');
    assert.equal((await backend.listed('c2', TOMORROW)).note, 'With Sam');

    await app.press('Done');
    await app.press(/^Edit: Theo/);
    await app.has('textbox', /^Note/, { value: 'With Sam' });
    await app.press('Back');
    await app.press(/^Discard: Theo/);
    await app.doesNotSee(/Not changed|wasn't saved/);
  },
);
