import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { test } from 'node:test';
import { createPlatform } from '@school-pickup/core/platform/index';
import fc from 'fast-check';
import { withDatabase } from '../../src/db/database.js';
import { createRosterTable } from '../../src/db/roster.js';
import { createSqliteStore } from '../../src/db/store.js';
import { importSchoolFile } from '../../src/services/import.service.js';
import { SchoolFileError, checkSchoolFile } from '../../src/services/schoolFile.service.js';
import { edited, everyDay, now, withdraw } from '../support/imports.js';
import { TODAY, TOMORROW, dismissal, late } from '../support/items.js';
import { folderFor } from '../support/platforms.js';

const RUNS = Number(process.env.UNDO_RUNS ?? 80);

const pick = (list, index) => list[index % list.length] ?? {};
const renamed = (file, from, to) =>
  Object.assign(file, JSON.parse(JSON.stringify(file).replaceAll(`"${from}"`, `"${to}"`)));
const setYear = (first) => (file, a) =>
  Object.assign(pick(file.schools, a), {
    firstDay: `${first}-08-30`,
    lastDay: `${first + 1}-06-15`,
    specialDays: [],
  });
const swap = (a, b, field) => ([a[field], b[field]] = [b[field], a[field]]);

const MISTAKES = {
  dropChild: (file, a) => withdraw(file, pick(file.children, a).id),
  moveChild: (file, a, b) =>
    Object.assign(pick(file.children, a), { schoolId: pick(file.schools, b).id, routine: everyDay('o3') }),
  renameChild: (file, a, b) =>
    (pick(file.children, a).firstName = pick(['Marcus', 'Anna', 'Ana', 'Theo'], b)),
  changeLastName: (file, a, b) => (pick(file.children, a).lastName = b % 2 ? 'Other' : undefined),
  renumberChild: (file, a, b) => renamed(file, pick(file.children, a).id, `new${b}`),
  swapChildIds: ({ children }, a, b) => swap(pick(children, a), pick(children, b), 'id'),
  addChild(file, a, b) {
    file.children.push({
      id: `extra${a}`,
      schoolId: file.schools[0].id,
      firstName: pick(['Noor', 'Ana'], a),
    });
    pick(file.accounts, b).childIds?.push(`extra${a}`);
  },
  endEnrolment: (file, a) => (pick(file.children, a).lastDay = '2027-03-01'),
  changeRoutine: (file, a, b) => (pick(file.children, a).routine = everyDay('o3').slice(b % 6)),
  mistypeSchool: (file, a) => renamed(file, pick(file.schools, a).id, pick(file.schools, a).id.toUpperCase()),
  keepOneSchool(file, a) {
    file.schools = [pick(file.schools, a)];
    for (const { id, schoolId } of file.children) if (schoolId !== file.schools[0].id) withdraw(file, id);
  },
  swapOptions: (file, a, b) =>
    swap(pick(file.schools[0].options, a), pick(file.schools[0].options, b), 'label'),
  endYearEarly: (file, a) => (pick(file.schools, a).lastDay = '2027-03-05'),
  mistypeFirstDay: (file, a) => (pick(file.schools, a).firstDay = '2025-08-31'),
  lastYearsDates: setYear(2025),
  nextYearsDates: setYear(2027),
  dropAccount: (file, a) => file.accounts.splice(a % 4, 1),
  mistypeEmail: (file, a, b) =>
    renamed(
      file,
      pick(file.accounts, a).email,
      `${b % 2 ? 'x' : 'someone.else.'}${pick(file.accounts, a).email}`,
    ),
  swapFamilies: ({ accounts }, a, b) => swap(pick(accounts, a), pick(accounts, b), 'childIds'),
  makeStaff: (file, a) => (pick(file.accounts, a).role = 'staff'),
};

const ACTIONS = {
  change: (childId, a) => [
    'submitChanges',
    {
      items: [
        dismissal({ childId, date: pick([TODAY, TOMORROW], a), optionId: 'o3', note: `Private ${childId}` }),
      ],
    },
  ],
  request: (childId) => ['submitChanges', { items: [late({ childId, reason: `Private ${childId}` })] }],
  routine: (childId, a) => [
    'saveRoutines',
    { routines: [{ childId, weekday: (a % 5) + 1, optionId: 'o3', note: `Private ${childId}` }] },
  ],
  confirm: (childId) => ['confirmRoutines', { childId }],
};

// prettier-ignore
const ONCE_FAILED = [
  [false, [], [['addChild', 0, 0], ['mistypeSchool', 0, 0]], null],
  [false, [['change', 2, 0]], [['makeStaff', 0, 0], ['mistypeEmail', 0, 1]], null],
  [false, [], [['mistypeEmail', 2, 0], ['dropChild', 3, 0], ['mistypeSchool', 0, 0]], null],
  [false, [['change', 2, 2]], [['mistypeEmail', 0, 1], ['dropChild', 2, 0]], null],
  [false, [['change', 0, 0]], [['renameChild', 1, 2], ['renumberChild', 0, 0]], null],
  [false, [['change', 0, 1]], [['renumberChild', 1, 0], ['renameChild', 0, 3]], null],
];

const steps = (table, size) =>
  fc.array(fc.tuple(fc.constantFrom(...Object.keys(table)), fc.nat(11), fc.nat(11)), size);

const rightFile = (lastNames) =>
  edited(({ accounts, children }) => {
    accounts.forEach((account, index) =>
      Object.assign(account, { password: null, passwordHash: `$2b$04$${String(index).repeat(53)}` }),
    );
    if (lastNames) for (const child of children) child.lastName = child.id === 'c4' ? 'Mensah' : 'Reyes';
  });

const parentsIn = (db) =>
  [...createRosterTable(db).snapshot().accounts.values()]
    .filter(({ role }) => role === 'parent')
    .sort((a, b) => a.email.localeCompare(b.email));

/** All that each parent signs in with and sees. Versions are left out, since a version never comes back. */
function views(db, platform) {
  const seen = parentsIn(db).map(({ id, email, passwordHash }) => ({
    email,
    passwordHash,
    ...platform.snapshot(id, { from: '2027-03-01', to: '2027-03-19' }),
  }));
  return JSON.parse(
    JSON.stringify(seen, (key, value) => (key === 'version' || key === 'revision' ? undefined : value)),
  );
}

test("any wrong import, followed by the right one, restores every family's view", async (t) => {
  const folder = folderFor(t);
  let imported = 0;
  const undone = (lastNames, actions, mistakes, leftOut) =>
    withDatabase(join(folder, randomUUID()), { create: true }, async (db) => {
      db.pragma('synchronous = OFF');
      const load = async (file) => importSchoolFile(db, checkSchoolFile(file), { now, yes: true });
      const platform = createPlatform({ store: createSqliteStore(db), newId: randomUUID, now });
      await load(rightFile(lastNames));
      for (const [name, a, b] of actions) {
        const parent = pick(parentsIn(db), a);
        const [call, input] = ACTIONS[name](pick(parent.childIds, b), a + b);
        platform[call](parent.id, input);
      }
      const before = views(db, platform);

      const wrong = rightFile(lastNames);
      for (const [name, a, b] of mistakes) MISTAKES[name](wrong, a, b);
      delete wrong[leftOut];
      await load(wrong).then(
        () => imported++,
        (error) => assert.ok(error instanceof SchoolFileError, error),
      );
      await load(rightFile(lastNames));
      assert.deepEqual(views(db, platform), before);
    });

  const leftOut = fc.constantFrom(null, null, null, 'accounts', 'children');
  await fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      steps(ACTIONS, { minLength: 6 }),
      steps(MISTAKES, { minLength: 1, maxLength: 5 }),
      leftOut,
      undone,
    ),
    { seed: 2027, numRuns: RUNS, examples: ONCE_FAILED, includeErrorInReport: true },
  );
  assert.ok(imported > RUNS * 0.75, `only ${imported} wrong files got past the checks`);
});
