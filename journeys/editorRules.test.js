import assert from 'node:assert/strict';
import { PARENT, journey } from './support/journey.js';

/** Monday, 10:00 at Maple Street, in the editor for one child and date. */
const editing = (childId, date, edit) => ({
  now: '2027-03-08T15:00:00Z',
  link: `/parent/change?child=${childId}&date=${date}`,
  school: (file) => edit(file.schools[0], file.children),
});
const bus = (id, label, rules) => ({
  id,
  label,
  kind: 'bus',
  supportsEarlyTime: false,
  supportsCarNumber: false,
  ...rules,
});

async function send(app) {
  await app.press(/^Review/);
  await app.press(/^Confirm/);
  await app.sees('1 confirmed');
}

journey(
  "a time after kindergarten's own dismissal is refused for that child alone",
  editing('c1', '2027-03-09', (maple, [, theo]) => {
    maple.gradeHours = [{ grades: ['K'], dismissalTime: '14:00', cutoffTime: '13:00' }];
    theo.grade = 'K';
  }),
  async ({ app, backend }) => {
    await app.tick('Theo');
    await app.choose(/^Car line/);
    await app.type(/^Early time/, '2:30');
    await app.has('textbox', /^Early time/, { description: /^Theo, .*before dismissal at 2:00 PM/ });
    await app.press(/^Drop .*Theo/);
    await send(app);
    assert.equal((await backend.listed('c1')).earlyTime, '14:30');
  },
);

journey(
  'a make-up Saturday takes changes, and a repeat skips a break and the days before enrolment',
  editing('c1', '2027-03-13', (maple, [, theo]) => {
    maple.specialDays.push(
      { date: '2027-03-13', label: 'Make-up day', dismissalTime: '12:00', follows: 5 },
      { date: '2027-04-05', endDate: '2027-04-09', closed: true },
    );
    theo.firstDay = '2027-04-12';
  }),
  async ({ app, backend }) => {
    await app.has('checkbox', /^Saturday, March 13, Make-up day/, { checked: true });
    await app.sees('Make-up day: school ends at 12:00 PM');
    await app.has('radio', /^Bus 12, Current · Usual/);
    await app.press('Repeat');
    await app.choose('4 weeks');
    await app.sees('Apr 5 to Apr 9: 5 days · No school');
    await app.tick('Theo');
    await app.sees('Theo · Not enrolled then');
    await app.has('button', 'Review 15 changes');
    await app.tick('Theo');
    await app.press("Don't repeat");
    await app.choose(/^Walker/);
    await send(app);
    assert.match((await backend.listed('c1', '2027-03-13')).option, /^Walker/);
  },
);

journey(
  'options say when they are cancelled, leave at their own time or need notice',
  editing('c1', '2027-03-09', (maple) => {
    maple.specialDays.push({
      date: '2027-03-09',
      label: 'Storm',
      dismissalTime: '12:00',
      cancelledOptions: ['o7'],
    });
    maple.options.push(
      bus('late', 'Late bus', { time: '16:40', weekdays: [2, 3, 4] }),
      bus('pass', 'Bus pass', { noticeDays: 1 }),
    );
  }),
  async ({ app }) => {
    await app.sees('Storm: school ends at 12:00 PM');
    await app.has('radio', /^Chess.*cancelled/, { disabled: true });
    await app.has('radio', /^Late bus, Leaves at 4:40 PM/);
    await app.has('radio', /^Bus pass.*closes Mon, Mar 8 at 2:00 PM/, { disabled: false });
    await app.press('More dates');
    await app.tick(/March 15/);
    await app.press('Only Mar 15');
    await app.has('radio', /^Bus pass.*closes Fri, Mar 12 at 2:00 PM/);
  },
);

journey(
  'a late arrival is still taken when dismissal changes have closed',
  editing('c1', '2027-03-08', (maple) =>
    Object.assign(maple, { cutoffTime: '08:00', lateCutoffTime: '11:00' }),
  ),
  async ({ app }) => {
    await app.sees('Changes closed at 8:00 AM');
    await app.press('Report a late arrival');
    await app.type(/^Arrival time/, 'half past ten');
    await app.has('textbox', /^Arrival time/, { description: /^Arrives at 10:30 AM( · New York time)?$/ });
    await app.type(/^Reason/, 'Dentist');
    await send(app);
  },
);

journey(
  'choosing the option that stands amends it, and an earlier name is offered to a sibling',
  {
    school: (file) => (file.schools[0].options[1].supportsCollectedBy = true),
    before: ({ backend }) => backend.save(PARENT, { optionId: 'o2', carNumber: 'AB12', collectedBy: 'Rosa' }),
  },
  async ({ app, network }) => {
    await app.press(/^Change .*Ana/);
    await app.choose(/^Car line/);
    await app.type(/^Note/, 'Blue car');
    await send(app);
    const [{ carNumber, collectedBy, note }] = network.sent('POST /changes')[0].items;
    assert.deepEqual([carNumber, collectedBy, note], ['AB12', 'Rosa', 'Blue car']);
    await app.press('Done');

    await app.press(/^Change .*Theo/);
    await app.choose(/^Car line/);
    await app.has('textbox', /^Collected by/, { value: '' });
    await app.press('Rosa, used before');
    await app.has('textbox', /^Collected by/, { value: 'Rosa' });
    await app.tick('Zoë');
    await app.choose('Usual plan');
    await app.sees(/Zoë.*doesn't allow restoring/);
  },
);

journey('a double tap on Save preset ends on the list', { link: '/parent/presets' }, async ({ app }) => {
  await app.press('New preset');
  await app.type('Name', 'Other bus');
  await app.choose(/^Bus 21/);
  await app.press('Save preset', { times: 2 });
  await app.has('button', /^Other bus.*Bus 21.*Maple Street/s);
  await app.lacks('button', 'Save preset');
  assert.equal((await app.names('button', /^Other bus/)).length, 1);
});
