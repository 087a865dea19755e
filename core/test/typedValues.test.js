import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { readCarNumber } from '../src/rules/carNumber.js';
import { readTypedTime } from '../src/rules/typedTime.js';

const read = (text) => readTypedTime(text, [{ startTime: '08:00', dismissalTime: '15:00' }]);

const DICTATED = {
  '13:30': [
    'half past 1',
    'Half past one.',
    'half-past one',
    'one thirty',
    'one-thirty pm',
    'la una y media',
    'a la 1 y media de la tarde',
    'una treinta',
    'la 1:30',
    'trece treinta',
  ],
  '13:45': [
    'quarter to two',
    'at a quarter to 2',
    'quarter till two p.m.',
    'one forty-five',
    'las dos menos cuarto',
    'un cuarto para las dos',
    'la una y cuarenta y cinco',
  ],
  '13:50': ['ten to two', '10 minutes to 2', 'dos menos diez', 'diez para las dos', '10 para las 2'],
  '14:00': ['two', "two o'clock", 'two this afternoon', 'las dos en punto', 'a las dos de la tarde'],
  '14:05': ['two oh five', 'five past two', '5 after 2', 'las dos y cinco'],
  '14:15': ['quarter past two', 'two fifteen', 'las dos y cuarto', 'dos con quince'],
  '14:25': ['twenty-five past two', 'two twenty five', 'las dos y veinticinco'],
  '14:30': ['a las 2 y media', '2 y 30', 'fourteen thirty', '2:30.'],
  '12:45': ['quarter to one', 'quarter to 1 pm', 'la una menos cuarto de la tarde', 'cuarto para la una'],
  '11:45': ['quarter to twelve', 'quarter to noon', 'las doce menos cuarto de la mañana'],
  '12:30': ['half past twelve', 'half past noon', 'mediodía y media', 'las doce y media del mediodía'],
  '11:00': ['las once', 'eleven in the morning'],
  '01:30': ['half past one in the morning', 'la una y media de la mañana'],
};

test('dictated times are read in both languages', () => {
  for (const [time, texts] of Object.entries(DICTATED))
    for (const text of texts) assert.equal(read(text).value, time, text);
});

test('words that could be a span, another time or no time are refused', () => {
  const unclear = [
    'half one',
    '10 to 2',
    '1 to 2',
    'one to two',
    'at once',
    'two five',
    '10 y 11',
    'dos o tres',
    'half past',
    'quarter to',
    'half to two',
    'two sixty',
    'dos menos 45',
    'one1',
    'in ten minutes',
    'half past one tomorrow',
    'constructor',
  ];
  for (const text of unclear) assert.equal(read(text).problem?.code, 'time_unreadable', text);
});

test('a repair never joins two runs of digits', () => {
  for (const text of ['12 14', '12-14', '12 - 14', '12.14', '12\u200b14', 'AB 12 14'])
    assert.equal(readCarNumber(text).repair, undefined, text);
  assert.deepEqual(
    ['ab-12', '#214', '12 A 14'].map((text) => readCarNumber(text).repair),
    ['AB12', '214', '12A14'],
  );
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9aB #.,!-]{1,12}$/), (text) => {
      const { repair } = readCarNumber(text);
      if (repair) assert.deepEqual(repair.match(/\d+/g), text.match(/\d+/g));
    }),
    { seed: 2027, numRuns: 2000 },
  );
});
