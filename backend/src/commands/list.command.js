import { isDate } from '@school-pickup/core/calendar/dates';
import { withDatabase } from '../db/database.js';
import { dismissalList } from '../services/dismissalList.service.js';
import { inYearOf } from '../services/import/nextYear.js';
import { OperatorError } from '../utils/OperatorError.js';
import { LIST_FORMATS } from './listFormats.js';

export async function run({ dataDir }, date, { json, csv, school, changes }) {
  if (!isDate(date)) throw new OperatorError(`"${date}" is not a date. Write it as YYYY-MM-DD.`);
  const list = await withDatabase(dataDir, {}, (db) =>
    inYearOf(db, date, Date.now(), () => dismissalList(db, date, { schoolId: school, changesOnly: changes })),
  );
  if (!list.schools.length) {
    throw new OperatorError(
      school ? `There is no school with the id "${school}".` : 'No school has been imported.',
    );
  }
  process.stdout.write(LIST_FORMATS[json ? 'json' : csv ? 'csv' : 'table'](list));
}
