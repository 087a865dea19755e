import { withDatabase } from '../db/database.js';
import { refuseDemoData } from '../services/demo.service.js';
import { readText } from '../services/import/readText.js';
import { importRoster } from '../services/rosterImport.service.js';
import { printReport } from './importOutput.js';

export async function run({ dataDir }, path, { school, sameChild, ...flags }) {
  const text = readText(path, 'CSV UTF-8');
  await refuseDemoData(dataDir);
  const options = { ...flags, schoolId: school, sameChildIds: sameChild };
  printReport(await withDatabase(dataDir, {}, (db) => importRoster(db, text, options)), flags);
}
