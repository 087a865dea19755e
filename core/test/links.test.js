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

const PHONES = {
  '+1 (212) 555-0142 ext. 7': 'tel:+12125550142,7',
  '212-555-0142x204': 'tel:2125550142,204',
  '212.555.0142, extensión 12 (7:30-4)': 'tel:2125550142,12',
  '212-555-0142 (ext. 3)': 'tel:2125550142,3',
  '212-555-0142, option 2': 'tel:2125550142',
  '212-555-0142 / 212-555-0143': 'tel:2125550142',
  '212-555-0142 212-555-0143': 'tel:2125550142',
  '(212) 555-0142 or (212) 555-0143 x9': 'tel:2125550142',
  '212-555-0142 fax 212-555-0199': 'tel:2125550142',
  '212-555-0142/43': 'tel:2125550142',
  '212-555-0142 (7:30-4)': 'tel:2125550142',
  '212-555-0142 8-4': 'tel:2125550142',
  'Office (7:30-4): 212/555-0142': 'tel:2125550142',
  '7:30-4 212-555-0142': 'tel:2125550142',
  'Room 101 (212) 555-0142': 'tel:2125550142',
  'Text or call 1 212 555 0142': 'tel:12125550142',
  '\u202a(212)\u00a0555\u20110142\u202c': 'tel:2125550142',
  2125550142: 'tel:2125550142',
  '+12125550142': 'tel:+12125550142',
  '555-0142': 'tel:5550142',
  '555-0142 555-0143': 'tel:5550142',
  '+44 (0)20 7946 0958 (8-4)': 'tel:+442079460958',
  '+44 20 7946 0958 (ext 5)': 'tel:+442079460958,5',
  '+52 222 555 0142': 'tel:+522225550142',
  '(+34) 912 345 678 / 912 345 679': 'tel:+34912345678',
  '55 1234 5678': 'tel:5512345678',
  '(21) 555 0142': 'tel:215550142',
  '+ 44 20 7946 0958': 'tel:+442079460958',
  '01 23 45 67 89': 'tel:0123456789',
  '020 7946 0958 020 7946 0959': '',
  'Ask at the desk, 8-4': '',
};

test('a call link dials the first number alone, and its extension after a pause', () => {
  assert.deepEqual(Object.fromEntries(Object.keys(PHONES).map((phone) => [phone, callLink(phone)])), PHONES);
});
