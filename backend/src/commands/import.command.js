import { withDatabase } from '../db/database.js';
import { refuseDemoData } from '../services/demo.service.js';
import { importSchoolFile } from '../services/import.service.js';
import { readSchoolFile } from '../services/schoolFile.service.js';
import { counted } from '../utils/plainText.js';

const LARGE_FILE_ACCOUNTS = 100;
const PROGRESS_LINES = 20;

function showProgress(done, total) {
  const due = done === 1 || done === total || done % Math.ceil(total / PROGRESS_LINES) === 0;
  if (total >= LARGE_FILE_ACCOUNTS && due) console.error(`Preparing accounts: ${done} of ${total}`);
}

export async function run({ dataDir, bcryptCost }, path) {
  const file = readSchoolFile(path);
  await refuseDemoData(dataDir);
  const { withdrawn, closed } = await withDatabase(dataDir, { create: true }, (db) =>
    importSchoolFile(db, file, { bcryptCost, onProgress: showProgress }),
  );
  const children = (count) => counted(count, 'child', 'children');
  console.log(
    `Imported ${counted(file.schools.length, 'school')}, ${children(file.children.length)} and ${counted(file.accounts.length, 'account')}.`,
  );
  if (withdrawn) console.log(`Withdrew ${children(withdrawn)} that the file no longer lists.`);
  if (closed) console.log(`Closed ${counted(closed, 'account')} that the file no longer lists.`);
}
