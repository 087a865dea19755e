import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appLink, callLink, changePath, dayPath } from '../src/links.js';

test('lists repeat their name, and what is empty is left out', () => {
  assert.equal(
    appLink(changePath({ childIds: ['c1', 'c2'], dates: ['2027-03-09'], texts: { note: '' }, review: true })),
    'schoolpickup://parent/change?child=c1&child=c2&date=2027-03-09&review=1',
  );
  assert.equal(changePath({ review: false }), '/parent/change');
});

test('text stays text', () => {
  const text = 'a&option=o3#?+% é';
  const { searchParams } = new URL(appLink(changePath({ texts: { note: text } })));
  assert.deepEqual([...searchParams], [['note', text]]);
  assert.equal(new URL(appLink(dayPath('2027-03-09', text))).searchParams.get('child'), text);
});

test('a call link holds the number, and any extension after a pause', () => {
  assert.equal(callLink('+1 (212) 555-0142 ext. 7'), 'tel:+12125550142,7');
});
