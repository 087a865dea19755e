import assert from 'node:assert/strict';
import { journey } from './support/journey.js';

const [A, B] = ['parent@example.org', 'coparent@example.org'];
const SNAPSHOT = 'GET /snapshot';
const addSpecialDays =
  (...days) =>
  (file) =>
    file.schools[0].specialDays.push(...days);

journey(
  "within a minute Today shows the other parent's change, says who made it, and points to those on other days",
  { school: (file) => (file.accounts[1].name = 'Sam') },
  async ({ app, backend, clock }) => {
    await backend.save(B, { optionId: 'o3' }, { childId: 'c2', date: '2027-03-12', optionId: 'o4' });
    await backend.call(B, 'saveRoutines', { routines: [{ childId: 'c2', weekday: 1, optionId: 'o3' }] });
    await clock.set('2027-03-09T14:01:00Z');
    for (const text of [/^Bus 21$/, /^Changed$/, 'Was: Bus 12', /^Changed by Sam, Mar\s9, 9:00\sAM/])
      await app.sees(text);

    await app.press(/^Someone else changed plans: Theo, Friday, March\s12/);
    await app.sees('Walker, north gate');
    await app.back();
    await app.press('Someone else changed the usual week: Theo');
    await app.sees(/^Changed by Sam/);
    await app.back();
    await app.has('button', /^Check and confirm the usual week: Ana, Theo and Zoë/);
    await app.doesNotSee(/^Someone else/);
  },
);

journey(
  "the school's changes put alerts on the card, on the routine and in Today's pointer",
  async ({ app, backend }) => {
    await backend.save(A, { childId: 'c2', optionId: 'o2', earlyTime: '13:30' });
    await backend.save(B, { date: '2027-03-10', optionId: 'o5', earlyTime: '11:00' });
    await backend.call(A, 'saveRoutines', {
      routines: [{ childId: 'c1', weekday: 2, optionId: 'o7', note: 'Gran' }],
    });
    await backend.reimport((file) => {
      addSpecialDays({ date: '2027-03-09', label: 'Storm', dismissalTime: '12:00' })(file);
      file.schools[0].options.find(({ id }) => id === 'o7').weekdays = [4];
      file.accounts[1].childIds = ['c2'];
    });
    await app.pullToRefresh();
    await app.sees(/^Storm: school ends at 12:00\sPM\. 1:30\sPM is too late\./);
    await app.sees('Offered only on Thursday.');
    await app.has('button', /^Change .*Theo/);
    await app.has('button', /^Needs attention: Ana, Mar\s10 and Mar\s16/);
    await app.press(/^Wednesday, March\s10/);
    await app.sees(/no longer has access/);
    await app.press('Routines');
    await app.sees('Offered only on Thursday.');
  },
);

journey(
  'Today follows its strip, offers no Change on a past day, and comes back to today',
  async ({ app, clock }) => {
    await app.press('Later dates');
    await app.has('heading', /^Monday, March\s15/);
    await app.press('Back to today');
    await app.press(/^Monday, March\s8/);
    await app.lacks('button', /^Change plan/);

    await app.press(/^Thursday, March\s11, Conferences: school ends at 12:00\sPM/);
    await app.background();
    await clock.set('2027-03-09T14:02:00Z');
    await app.foreground();
    await app.sees(/^Last updated \d+:02/);
    await app.has('heading', /^Thursday, March\s11/);
    await app.background();
    await clock.set('2027-03-09T19:32:00Z');
    await app.foreground();
    await app.has('heading', /^Tuesday, March\s9/);
  },
);

journey(
  "Today and the calendar follow the school's published rules",
  {
    school(file) {
      const [maple] = file.schools;
      maple.gradeHours = [{ grades: ['K'], dismissalTime: '14:00', cutoffTime: '13:00' }];
      maple.options.push({ id: 'late', label: 'Late bus', kind: 'bus', time: '16:40' });
      addSpecialDays(
        { date: '2027-03-13', label: 'Make-up day', dismissalTime: '12:00', follows: 5 },
        { date: '2027-04-05', endDate: '2027-04-09', label: 'Spring break', closed: true },
      )(file);
      file.children[1].grade = 'K';
      file.children[2].firstDay = '2027-04-12';
    },
    before: ({ backend }) => backend.save(A, { optionId: 'late' }),
  },
  async ({ app, backend }) => {
    for (const text of [
      /^Leaves at 4:40/,
      /^Normal dismissal, 2:00/,
      /^Changes close at 1:00/,
      /^No school$/,
    ])
      await app.sees(text);
    await app.doesNotSee(/3:00\sPM/);
    await app.lacks('button', /^Change .*Zoë/);
    assert.equal(await backend.listed('c3'), undefined);

    await app.press(/^Saturday, March\s13/);
    await app.sees(/^Make-up day: school ends at 12:00/);
    assert.equal((await backend.listed('c1', '2027-03-13')).option, 'Bus 12');
    await app.press('Calendar');
    await app.has('button', /^Saturday, March\s13, Make-up day/);
    await app.press('Later dates');
    await app.sees(/^Apr\s5 – Apr\s9$/);
    await app.sees('No school: Spring break');
  },
);

journey("a screening that is pending or not cleared shows on the child's card", async ({ app, backend }) => {
  await app.has('button', 'Health screening not answered yet');
  await backend.call(A, 'submitScreening', { childId: 'c3', answers: { q1: true, q2: true } });
  await app.pullToRefresh();
  await app.has('button', 'Health screening: not cleared');
});

journey('returning to Today refreshes it with one request', async ({ app, backend, network }) => {
  await app.press('Settings');
  await app.has('heading', 'Settings');
  await backend.save(B, { optionId: 'o3' });
  await app.back();
  await app.sees(/^Bus 21$/);
  assert.equal(network.sent('GET').length, network.sent(SNAPSHOT).length);
});
