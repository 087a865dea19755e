// Review with many days, its questions, and Undo.
import assert from 'node:assert/strict';
import { datesFrom, weekdayOf } from '@school-pickup/core/calendar/dates';
import { COPARENT, PARENT, TODAY, TOMORROW, journey } from './support/journey.js';
import { SEND, changeLink, chooseFor, confirm, listedRequests, officeHas } from './support/reviewing.js';

const WEEKDAYS = datesFrom(TOMORROW, 100).filter((date) => weekdayOf(date) <= 5 && date !== '2027-03-26');
const TUESDAYS = WEEKDAYS.filter((date) => weekdayOf(date) === 2).slice(0, 10);
const LEAVE = { kind: 'leaveReturn', leaveTime: '13:00', returnTime: '13:45' };

async function changedPlans(backend) {
  const { plans } = await backend.call(PARENT, 'plans', { from: TODAY, to: WEEKDAYS.at(-1) });
  return plans.filter(({ isUsual }) => !isUsual);
}
const savedRequests = async (backend) => (await backend.call(PARENT, 'requests')).requests;

async function undoInThreeTaps(app, tally) {
  app.taps = 0;
  await app.press('Undo');
  await confirm(app, tally);
  await app.press('Done');
  await app.has('button', /^Change .*Ana/);
  assert.equal(app.taps, 3);
}

journey(
  'replacing an earlier change takes 4 taps, and a double tap on Review or Undo stays on Review',
  { before: ({ backend }) => backend.save(COPARENT, { optionId: 'o2', carNumber: 'AB12' }) },
  async ({ app, backend, network }) => {
    await chooseFor(app, 'Ana', /^Bus 21/);
    await app.press(/^Review/);
    await app.sees('Now: Car line · Car AB12');
    await app.has('radio', /^Replace/, { checked: true });
    await confirm(app, '1 confirmed');
    assert.equal(app.taps, 4);

    await app.press('Undo', { times: 2 });
    await app.sees('Instead of Bus 21');
    await app.back();
    await app.sees('1 confirmed');
    await app.press('Done');

    await chooseFor(app, 'Ana', /^Walker/);
    await app.press(/^Review/, { times: 2 });
    await app.sees('Nothing has been sent yet');
    assert.equal(network.sent(SEND).length, 1);
    await officeHas(backend, 'Bus 21');
  },
);

journey(
  'many earlier changes are one question, which opens to one for each',
  {
    link: changeLink(['c1'], TUESDAYS, 'option=o3&review=1'),
    before: ({ backend }) =>
      backend.save(COPARENT, ...TUESDAYS.map((date, at) => ({ date, optionId: 'o2', carNumber: `C${at}` }))),
  },
  async ({ app, backend }) => {
    await app.sees('Instead of Car line · Car C9');
    assert.equal((await app.names('radio', /^Keep/)).length, 1);
    await app.choose(/^Keep/);
    await app.sees('There is nothing to send');

    await app.press('Choose for each earlier change');
    await app.sees('Now: Car line · Car C9');
    await app.choose(/^Replace: .*March 23/);
    await confirm(app, '1 confirmed');
    await officeHas(backend, 'Car line', 'c1', TUESDAYS[0]);
    await officeHas(backend, 'Bus 21', 'c1', TUESDAYS[1]);
  },
);

journey(
  'ten Tuesdays read as a run, a trip is kept or replaced, and Undo brings each previous plan back',
  {
    link: changeLink(['c1', 'c2'], TUESDAYS, 'option=o3&review=1'),
    before: ({ backend }) =>
      backend.save(
        COPARENT,
        { date: TUESDAYS[0], optionId: 'o8', note: 'Trip' },
        { date: TUESDAYS[0], childId: 'c2', optionId: 'o2', earlyTime: '14:30', carNumber: '007' },
      ),
  },
  async ({ app, backend }) => {
    await app.sees('Now: Absent · Note: Trip');
    await app.sees('Replaces 2 earlier changes');
    await app.has('button', 'Confirm 20 changes', { disabled: false });
    await app.doesNotSee('April 6');
    await app.press('Tuesdays, Mar 23 to May 18: 9 days');
    await app.sees('Tuesday, April 6, 2027');

    await app.choose(/^Keep: Ana/);
    await confirm(app, '19 confirmed');
    await officeHas(backend, 'Absent', 'c1', TUESDAYS[0]);
    await officeHas(backend, 'Bus 21', 'c2', TUESDAYS[0]);

    await undoInThreeTaps(app, '19 confirmed');
    const { option, earlyTime, carNumber } = await backend.listed('c2', TUESDAYS[0]);
    assert.deepEqual([option, earlyTime, carNumber], ['Car line', '14:30', '007']);
    assert.equal((await changedPlans(backend)).length, 2);
  },
);

journey(
  'Undo removes a weekly leave and brings back the one that it replaced, and a link takes that back too',
  {
    link: changeLink(['c1'], TUESDAYS, 'kind=leaveReturn&leaveTime=12:30&returnTime=13:30&review=1'),
    before: ({ backend }) => backend.save(COPARENT, { ...LEAVE, date: TUESDAYS[3] }),
  },
  async ({ app, backend }) => {
    await app.sees('The way home stays: Bus 12');
    await confirm(app, '10 confirmed');
    assert.equal((await savedRequests(backend)).length, 10);
    await undoInThreeTaps(app, '10 confirmed');
    const left = (await savedRequests(backend)).map(({ date, leaveTime }) => [date, leaveTime]);
    assert.deepEqual(left, [[TUESDAYS[3], '13:00']]);

    await app.open(changeLink(['c1'], TUESDAYS, 'takeBack=leaveReturn'));
    await app.sees('Remove “Leaves 1:00 PM, returns 1:45 PM”');
    assert.equal((await savedRequests(backend)).length, 1);
    await confirm(app, '1 confirmed');
    assert.deepEqual(await savedRequests(backend), []);
  },
);

journey(
  'a dropped day is named with its hours and what stands on it',
  { link: changeLink(['c1'], [TODAY, '2027-03-11'], 'option=o2&earlyTime=13:30&review=1') },
  async ({ app, backend }) => {
    await app.has('button', /^Confirm/, { disabled: true });
    await app.press(/^Drop/);
    await app.sees('Left out of this change');
    await app.sees('Thursday, March 11, 2027');
    await app.sees('Conferences: school ends at 12:00 PM');
    await app.sees('Stays: Bus 12');
    await confirm(app, '1 confirmed');
    await officeHas(backend, 'Bus 12', 'c1', '2027-03-11');
  },
);

journey(
  'a late arrival for an absent child is mended in the same send, by the usual plan or another way home',
  {
    link: changeLink(['c2'], [TOMORROW], 'kind=late&arriveTime=10:00&reason=Better&review=1'),
    before: ({ backend }) => backend.save(PARENT, { childId: 'c2', date: TOMORROW, optionId: 'o8' }),
  },
  async ({ app, backend, network }) => {
    await app.sees(/^Late arrival, 10:00 AM: .*no way home/);
    await app.has('button', /^Confirm/, { disabled: true });
    await app.choose('Go home as usual: Bus 12');
    await app.has('button', 'Confirm 2 changes', { disabled: false });
    await app.choose('Choose a way home');
    await app.lacks('radio', /^(Absent|Carpool)/);
    await app.choose('Walker, north gate');
    await app.sees('Instead of Absent');
    await confirm(app, '2 confirmed');

    const { option, alerts } = await backend.listed('c2', TOMORROW);
    assert.deepEqual([option, alerts], ['Walker, north gate', []]);
    assert.deepEqual(await listedRequests(backend, 'c2', TOMORROW), ['10:00']);
    assert.equal(network.sent(SEND).length, 1);

    await undoInThreeTaps(app, '2 confirmed');
    await officeHas(backend, 'Absent', 'c2', TOMORROW);
    assert.deepEqual(await savedRequests(backend), []);
  },
);

journey(
  'a leave and an early pickup that do not fit are named, whichever comes second',
  {
    link: changeLink(['c1'], [TODAY], 'option=o2&earlyTime=12:00&carNumber=AB12&review=1'),
    before: ({ backend }) => backend.save(COPARENT, LEAVE),
  },
  async ({ app, backend }) => {
    await app.sees('does not fit with the early pickup at 12:00 PM');
    await app.choose(/^Remove “Leaves 1:00 PM/);
    await confirm(app, '2 confirmed');
    assert.deepEqual(await listedRequests(backend), []);
    await app.press('Done');

    await app.has('button', /^Change .*Ana/);
    await app.open(changeLink(['c1'], [TODAY], 'kind=leaveReturn&leaveTime=13:00&returnTime=13:45&review=1'));
    await app.sees('does not fit with the early pickup at 12:00 PM');
    await app.choose('Choose a way home');
    await app.choose('Car line · Car AB12');
    await confirm(app, '2 confirmed');
    const { option, earlyTime, carNumber } = await backend.listed('c1');
    assert.deepEqual([option, earlyTime, carNumber], ['Car line', null, 'AB12']);
    assert.deepEqual(await listedRequests(backend), ['13:00']);
  },
);

const NAMES = ['Bea', 'Cy', 'Dev', 'Eli', 'Fay', 'Gus', 'Hal', 'Ivy'];

journey(
  'Review of 512 changes names every child in one card',
  {
    link: changeLink(NAMES, WEEKDAYS.slice(0, 64), 'option=o3&review=1'),
    school({ children, accounts }) {
      children.push(...NAMES.map((id) => ({ ...children[0], id, firstName: id })));
      accounts[0].childIds.push(...NAMES);
    },
  },
  async ({ app, backend }) => {
    await app.sees('Bea, Cy, Dev, Eli, Fay, Gus, Hal and Ivy');
    assert.equal((await app.names('button', /^Every school day, Mar 10 to Jun 8: 64 days$/)).length, 1);
    await app.sees("At each day's dismissal time");
    await app.sees(/Mar 11.*Conferences: school ends at 12:00 PM/);
    await confirm(app, '512 confirmed');
    assert.equal((await changedPlans(backend)).length, 512);
  },
);
