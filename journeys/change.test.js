import assert from 'node:assert/strict';
import { journey } from './support/journey.js';

journey(
  'at a school with 40 options, Car line with a time and a car number reaches the office',
  async ({ app, backend }) => {
    await app.press(/^Change .*Ana/);
    await app.type(/^(Search|Find)/, 'car l');
    await app.lacks('radio', /^Bus 1\d\d/);
    await app.choose(/^Car line/);
    await app.type(/^Early time/, '2:30');
    await app.type(/^Car number/, 'ab12');
    await app.has('textbox', /^Early time/, { description: /2:30 PM/ });
    await app.has('textbox', /^Car number/, { value: 'ab12', description: /A ?B ?1 ?2/ });
    await app.press(/^Review/);
    for (const shown of ['Maple Street Elementary', 'Tuesday, March 9, 2027', 'Bus 12', '2:30 PM'])
      await app.sees(shown);
    await app.press(/^Confirm/);
    await app.press('Done');

    await app.has('button', /^Change .*Ana/);
    await app.sees('2:30 PM');
    await backend.restart();
    await app.relaunch();
    await app.sees('AB12');
    const { option, earlyTime, carNumber } = await backend.listed('c1');
    assert.deepEqual([option, earlyTime, carNumber], ['Car line', '14:30', 'AB12']);
    assert.equal((await backend.listed('c2')).option, 'Bus 12');

    // The number is offered next time, and never filled in unasked.
    await app.press(/^Change .*Theo/);
    await app.choose(/^Carpool/);
    await app.has('textbox', /^Car number/, { value: '' });
    await app.press(/^AB12, used before/);
    await app.has('textbox', /^Car number/, { value: 'AB12' });
  },
);

journey(
  "the platform's picker fills the time, and cancelling it changes nothing",
  async ({ app, backend }) => {
    await app.press(/^Change .*Ana/);
    await app.choose(/^Car line/);
    await app.press(/^Pick a time/);
    await app.pickTime('13:45');
    await app.has('textbox', /^Early time/, { value: '1:45 PM' });

    await app.press(/^Pick a time/);
    await app.cancelTimePicker();
    await app.has('textbox', /^Early time/, { value: '1:45 PM' });
    await app.press(/^Review/);
    await app.press(/^Confirm/);
    await app.has('button', 'Done');
    assert.equal((await backend.listed('c1')).earlyTime, '13:45');
  },
);
