import { normalEmail } from '@school-pickup/core/rules/password';
import { createAccountTable } from '../db/accounts.js';
import { withDatabase } from '../db/database.js';
import { hashPassword } from '../services/password.service.js';
import { OperatorError } from '../utils/OperatorError.js';
import { readableCode } from '../utils/readableCode.js';

export const run = ({ dataDir, bcryptCost }, email) =>
  withDatabase(dataDir, {}, async (db) => {
    const accounts = createAccountTable(db);
    const account = accounts.byEmail(normalEmail(email));
    if (!account) throw new OperatorError(`There is no account for ${email}.`);
    const password = readableCode(4);
    const passwordHash = await hashPassword(password, bcryptCost);
    db.transaction(() => accounts.setPassword(account.id, passwordHash, { changed: true })).immediate();
    console.log(`${account.email} is signed out everywhere. New password: ${password}`);
  });
