import assert from 'node:assert/strict';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { checkSchoolFile, readSchoolFile } from '../../src/services/schoolFile.service.js';
import { exampleSchool, tempDir } from '../support/backend.js';

const folder = tempDir();
after(() => rmSync(folder, { recursive: true }));

function read(content) {
  writeFileSync(join(folder, 'school.json'), content);
  return readSchoolFile(join(folder, 'school.json'));
}

function problemsAfter(spoil) {
  const file = exampleSchool();
  spoil(file);
  try {
    checkSchoolFile(file);
    return [];
  } catch (error) {
    return error.message
      .split('\n')
      .slice(1)
      .map((line) => line.trim());
  }
}

const PROBLEMS = {
  'children[1].routine[2].optionId (c2): unknown option "o9" at school "maple"': (file) =>
    (file.children[1].routine[2].optionId = 'o9'),
  'children[2].routine[0].optionId (c3): unknown option "o4" at school "lakeside"': (file) =>
    (file.children[2].routine[0].optionId = 'o4'),
  'children[0].routine[0].optionId (c1): Offered only on Tuesday.': (file) =>
    Object.assign(file.children[0].routine[0], { optionId: 'o7', note: 'Dad' }),
  "children[3].routine[0].carNumber (c4): A car number can't contain “!”.": (file) =>
    (file.children[3].routine[0].carNumber = 'AB!12'),
  'children[3].routine[0].carNumber (c4): Invalid input: expected string': (file) =>
    (file.children[3].routine[0].carNumber = 7),
  'children[0].routine[1].weekday (c1): duplicate weekday "1"': (file) =>
    (file.children[0].routine[1].weekday = 1),
  'children[4].id (c1): duplicate id "c1", first used by children[0]': (file) =>
    file.children.push(file.children[0]),
  'children[0].schoolId (c1): unknown school "oak"': (file) => (file.children[0].schoolId = 'oak'),
  'children[0].firstName (c1): is missing': (file) => delete file.children[0].firstName,
  'schools[0].timezone (maple): "Mars/Olympus" is not a time zone': (file) =>
    (file.schools[0].timezone = 'Mars/Olympus'),
  'schools[0].timezone (maple): "EST" is an abbreviation': (file) => (file.schools[0].timezone = 'EST'),
  'schools[0].cutoffTime (maple): must be a 24-hour time': (file) => (file.schools[0].cutoffTime = '2:00'),
  'schools[0].specialDays[0] (maple): unknown field "cutofTime"': (file) =>
    (file.schools[0].specialDays[0].cutofTime = '09:00'),
  'schools[0].specialDays[0] (maple): dismissal at 07:00 is not after': (file) =>
    (file.schools[0].specialDays[0].dismissalTime = '07:00'),
  'schools[0].options[2].id (maple): duplicate id "o1"': (file) => (file.schools[0].options[2].id = 'o1'),
  'schools[0].busRouteUrl (maple): must be an http': (file) =>
    (file.schools[0].busRouteUrl = 'javascript:alert(1)'),
  'schools[0].lastDay (maple): is before firstDay': (file) => (file.schools[0].lastDay = '2026-06-17'),
  'schools[1].healthQuestions (lakeside): health screening is enabled': (file) =>
    delete file.schools[1].healthQuestions,
  'accounts[1].email (PARENT@example.org): duplicate email': (file) =>
    (file.accounts[1].email = 'PARENT@example.org'),
  'accounts[0].childIds[3] (parent@example.org): unknown child "c9"': (file) =>
    file.accounts[0].childIds.push('c9'),
  'accounts[0].password (parent@example.org): Use at least 8': (file) =>
    (file.accounts[0].password = 'short'),
  'schools[0].cutoffTime (maple): 02:00 is in the night; for the afternoon, write 14:00': (file) =>
    (file.schools[0].cutoffTime = '02:00'),
  'schools[0].specialDays[0].date (maple): 2026-03-11 is outside the school year; did you mean 2027-03-11?': (
    file,
  ) => (file.schools[0].specialDays[0].date = '2026-03-11'),
  'schools[0].specialDays[1].date (maple): duplicate date': (file) =>
    (file.schools[0].specialDays[1].date = '2027-03-11'),
  'schools[0].specialDays[1].endDate (maple): is before date': (file) =>
    (file.schools[0].specialDays[1].endDate = '2027-03-25'),
  'schools[0].specialDays[1].endDate (maple): makes a run of over': (file) =>
    (file.schools[0].specialDays[1].endDate = '2028-03-30'),
  'schools[0].specialDays[0].cancelledOptions[0] (maple): unknown option "chess"': (file) =>
    (file.schools[0].specialDays[0].cancelledOptions = ['chess']),
  'schools[0].specialDays[2].follows (maple): the day is closed': (file) =>
    file.schools[0].specialDays.push({ date: '2027-03-13', follows: 5 }),
  'schools[0].gradeHours[1].grades (maple): repeats a grade of gradeHours[0]': (file) =>
    (file.schools[0].gradeHours = [{ grades: ['K', '1'] }, { grades: ['k'] }]),
  'schools[0].gradeHours[0] (maple): dismissal at 07:30 is not after': (file) =>
    (file.schools[0].gradeHours = [{ grades: ['K'], dismissalTime: '07:30' }]),
  'schools[0] (maple): one grade is written as "3" and "03"': (file) =>
    (file.schools[0].options[2].grades = [3, '03']),
  'schools[0].options[2].time (maple): 06:00 is not after the start': (file) =>
    (file.schools[0].options[2].time = '06:00'),
  'children[0].routine[0].optionId (c1): Offered only to': (file) => {
    file.schools[0].options[2].grades = ['5'];
    file.children[0].routine[0].optionId = 'o3';
  },
  'children[0].lastDay (c1): is before firstDay': (file) =>
    Object.assign(file.children[0], { firstDay: '2027-04-12', lastDay: '2027-04-09' }),
  'accounts[0].childIds (parent@example.org): is missing': (file) => delete file.accounts[0].childIds,
  'accounts[3].officeSchoolIds[0] (staff@example.org): unknown school "oak"': (file) =>
    (file.accounts[3].officeSchoolIds = ['oak']),
};

for (const [problem, spoil] of Object.entries(PROBLEMS)) {
  test(`names the problem ${problem}`, () => {
    assert.deepEqual(
      problemsAfter(spoil).map((line) => line.slice(0, problem.length)),
      [problem],
    );
  });
}

test('problems of every kind are named in one run', () => {
  const problems = problemsAfter((file) => {
    file.schools[1].timezone = 'Chicago/America';
    file.children[0].routine[0].optionId = 'o9';
    file.children.push(file.children[1]);
  });
  assert.deepEqual(
    problems.map((line) => line.split(' ')[0]),
    ['schools[1].timezone', 'children[4].id', 'children[0].routine[0].optionId'],
  );
});

test('a file as people save it loads like a clean one', () => {
  const file = exampleSchool();
  file.accounts[0].email = '  Parent@Example.ORG ';
  file.schools[0].timezone = 'US/Eastern';
  file.accounts[0].role = 'Parent ';
  file.children[0].firstName = 'Ana ';
  file.children[0].routine[0].weekday = '1';
  const saved = `\ufeff${JSON.stringify(file, null, '\t').replaceAll('\n', '\r\n')}\r\n`;
  assert.deepEqual(read(saved), checkSchoolFile(exampleSchool()));
});

test("schools' published rules load together", () => {
  const problems = problemsAfter(({ schools: [maple], children }) => {
    Object.assign(maple, { cutoffTime: '08:00', lateCutoffTime: '11:00' });
    maple.gradeHours = [{ grades: ['K'], dismissalTime: '14:00', cutoffTime: '13:00' }];
    maple.specialDays.push(
      { date: '2027-03-13', label: 'Make-up day', dismissalTime: '12:00', follows: 5 },
      { date: '2027-03-20', label: 'Make-up day', dismissalTime: '12:00' },
      { date: '2027-03-09', label: 'Storm', dismissalTime: '12:00', cancelledOptions: ['o7'] },
      { date: '2027-03-11', grades: ['K'], closed: true },
      { date: '2027-04-05', endDate: '2027-04-09', closed: true },
    );
    maple.options.push(
      { id: 'late', label: 'Late bus', kind: 'bus', time: '16:40', weekdays: [2, 3, 4] },
      { id: 'pass', label: 'Bus pass', kind: 'bus', noticeDays: 1 },
      { id: 'friend', label: 'With a friend', kind: 'other', requiresCollectedBy: true, grades: ['K'] },
    );
    children[0].firstDay = '2027-04-12';
    children[1].grade = 'Kindergarten';
    children[1].routine[0] = { weekday: 1, optionId: 'friend', collectedBy: 'Dana Roe' };
  });
  assert.deepEqual(problems, []);
});

test('a zone gets its current name, and never an old alias', () => {
  const zoneOf = (timezone) =>
    checkSchoolFile({ schools: [{ ...exampleSchool().schools[0], timezone }] }).schools[0].timezone;
  for (const name of [
    'America/Indiana/Indianapolis',
    'Asia/Kolkata',
    'Europe/Kyiv',
    'America/Detroit',
    'UTC',
  ])
    assert.equal(zoneOf(name), name);
  assert.equal(zoneOf('US/East-Indiana'), 'America/Indiana/Indianapolis');
});

test('a repeated key is named with its lines', () => {
  const text = JSON.stringify(exampleSchool()).replace('"options"', '\n"specialDays": [],"options"');
  assert.throws(() => read(text), /line 2: duplicate key "specialDays", first used on line 1/);
});

test('a file that is not UTF-8 JSON says why', () => {
  assert.throws(() => read(Buffer.from(JSON.stringify(exampleSchool()), 'latin1')), /not UTF-8/);
  assert.throws(() => read('{\n"schools": [],\n}'), /not valid JSON.*line 3/);
  assert.throws(() => read(''), /not valid JSON/);
  assert.throws(() => read('null'), /the file: .*expected object/);
});

test('broken JSON never puts a password on the screen', () => {
  assert.throws(
    () => read('{"password": hunter2x}'),
    ({ message }) => /not valid JSON/.test(message) && !/hunter2/.test(message),
  );
});
