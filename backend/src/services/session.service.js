import { createSecretKey, randomBytes, randomUUID } from 'node:crypto';
import { Refusal } from '@school-pickup/core/api/Refusal';
import { perKey } from '@school-pickup/core/memo';
import { checkNewPassword, normalEmail } from '@school-pickup/core/rules/password';
import jwt from 'jsonwebtoken';
import { createAccountTable } from '../db/accounts.js';
import { keepMeta } from '../db/database.js';
import { digest } from '../utils/digest.js';
import { decoyHash, hashPassword, passwordMatches } from './password.service.js';

const SESSION_SECONDS = 90 * 86_400;
const TOKENS_REMEMBERED = 20_000;

/**
 * Sign-in for the built-in platform. A token is a signed JWT that names a row in `sessions`. The row holds
 * only a digest of that name, so a copy of the database is not enough to make a token.
 */
export function createSessions({ db, write, now, bcryptCost }) {
  const accounts = createAccountTable(db);
  const secret = createSecretKey(keepMeta(db, 'signingSecret', randomBytes(32).toString('hex')), 'hex');
  const seconds = () => Math.floor(now() / 1000);

  function liveSession(idHash) {
    const session = accounts.session(idHash);
    if (!session) throw new Refusal(401, 'session_expired');
    return session;
  }

  function claimsOf(token) {
    try {
      return jwt.verify(token, secret, { algorithms: ['HS256'], clockTimestamp: seconds() });
    } catch {
      throw new Refusal(401, 'session_expired');
    }
  }

  // Every open app refreshes each minute, so a token's signature is checked only the first time.
  const idHashOf = perKey((token) => digest(claimsOf(token).jti), TOKENS_REMEMBERED);

  function authenticate(token) {
    const session = liveSession(idHashOf(token));
    if (session.expiresAt <= now()) throw new Refusal(401, 'session_expired');
    return session;
  }

  function open({ id: accountId }, office) {
    const claims = { jti: randomUUID(), iat: seconds(), exp: seconds() + SESSION_SECONDS };
    const expiresAt = claims.exp * 1000;
    accounts.addSession({ idHash: digest(claims.jti), accountId, expiresAt, office: Number(office) }, now());
    return { accountId, token: jwt.sign(claims, secret), expiresAt: new Date(expiresAt).toISOString() };
  }

  // An account that has not set a password yet has an empty hash, and is treated like an unknown one.
  const hashOf = (email) => accounts.byEmail(normalEmail(email))?.passwordHash || decoyHash(bcryptCost);

  async function signIn({ email, password }, office) {
    const checkedHash = hashOf(email);
    if (!(await passwordMatches(password, checkedHash))) throw new Refusal(401, 'wrong_credentials');
    return write(() => {
      // A reset or an import may have landed while the password was being checked.
      const account = accounts.byEmail(normalEmail(email));
      if (account?.passwordHash !== checkedHash) throw new Refusal(401, 'wrong_credentials');
      if (office && !account.isOffice) throw new Refusal(403, 'no_office_account');
      if (!office && !account.isParent) throw new Refusal(403, 'no_parent_account');
      return open(account, office);
    });
  }

  async function signOut(_input, { idHash }) {
    await write(() => accounts.endSession(idHash));
    return {};
  }

  async function changePassword({ currentPassword, newPassword }, { accountId, idHash }) {
    const known = await passwordMatches(currentPassword, accounts.byId(accountId).passwordHash);
    if (!known) throw new Refusal(403, 'wrong_password');
    const problem = checkNewPassword(newPassword, currentPassword);
    if (problem) throw Refusal.of(422, problem);
    const passwordHash = await hashPassword(newPassword, bcryptCost);
    await write(() => {
      liveSession(idHash);
      accounts.setPassword(accountId, passwordHash, { changed: true, keptSession: idHash });
    });
    return {};
  }

  return {
    authenticate,
    liveSession,
    /** Changes whenever the password for `email` does. */
    passwordVersion: (email) => digest(hashOf(email)),
    calls: {
      signIn: (input) => signIn(input, false),
      officeSignIn: (input) => signIn(input, true),
      signOut,
      officeSignOut: signOut,
      changePassword,
    },
  };
}
