import { randomInt } from 'node:crypto';
import { normalEmail } from '@school-pickup/core/rules/password';
import { createAccountTable } from '../db/accounts.js';
import { withDatabase } from '../db/database.js';
import { hashPassword } from '../services/password.service.js';
import { OperatorError } from '../utils/OperatorError.js';

// It gets read out over the phone, so nothing that looks like something else.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

const randomGroup = () => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

export const run = ({ dataDir, bcryptCost }, email) =>
  withDatabase(dataDir, {}, async (db) => {
    const accounts = createAccountTable(db);
    const account = accounts.byEmail(normalEmail(email));
    if (!account) throw new OperatorError(`There is no account for ${email}.`);
    const password = Array.from({ length: 4 }, randomGroup).join('-');
    const passwordHash = await hashPassword(password, bcryptCost);
    db.transaction(() => accounts.setPassword(account.id, passwordHash, { changed: true })).immediate();
    console.log(`${account.email} is signed out everywhere. New password: ${password}`);
  });
