import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SCHOOL_WEEKDAYS } from '@school-pickup/core/calendar/dates';
import Database from 'better-sqlite3';
import { migrate } from '../../src/db/database.js';
import { importSchoolFile } from '../../src/services/import.service.js';
import { checkSchoolFile } from '../../src/services/schoolFile.service.js';
import { exampleSchool } from './backend.js';

/** The example file after `edit` has altered it. */
export function edited(edit) {
  const file = exampleSchool();
  edit(file);
  return file;
}

export const everyDay = (optionId) => SCHOOL_WEEKDAYS.map((weekday) => ({ weekday, optionId }));

/** Takes a child out of a file, and off its accounts. */
export function withdraw(file, childId) {
  file.children = file.children.filter(({ id }) => id !== childId);
  for (const account of file.accounts) account.childIds = account.childIds.filter((id) => id !== childId);
}

export const childrenOf = async (call) => (await call('family')).children.map(({ id }) => id);

export const riskCodes = ({ risks }) => risks.map(({ code }) => code);

/** Runs an import command on `content`, which is text or a school file. */
export function runImportCommand(backend, command, content, ...flags) {
  const path = join(backend.dataDir, 'upload');
  writeFileSync(path, typeof content === 'string' ? content : JSON.stringify(content));
  return backend.cli(command, path, ...flags);
}

/** The test clock, for services that are called without a server. */
export const now = () => Date.parse('2027-03-09T14:00:00Z');

/** A database in memory that holds `file`, for dry runs. */
export async function databaseWith(file) {
  const db = new Database(':memory:');
  migrate(db);
  await importSchoolFile(db, checkSchoolFile(file), { now, bcryptCost: 4 });
  return db;
}

/** A spreadsheet for Maple. The first pupils have two guardians each, as far as `guardians` go. */
export function rosterCsv({ children, guardians }) {
  const usual = ['Bus 12', 'Bus 21', 'Car line', '"Walker, north gate"'];
  const rows = Array.from({ length: guardians }, (_, index) => {
    const number = index % children;
    const child = [
      10_000 + number,
      `Child ${number}`,
      `Family ${number}`,
      number % 6 || 'K',
      `Room ${number % 18}`,
    ];
    const guardian = [
      `Guardian ${index}`,
      index < children ? 'Mother' : 'Father',
      `guardian${index}@example.org`,
    ];
    return [...child, usual[number % usual.length], ...guardian].join();
  });
  return [
    'Student ID,First name,Last name,Grade,Homeroom,Usual dismissal,Parent name,Relationship,Email',
    ...rows,
  ].join('\n');
}
