import { randomUUID } from 'node:crypto';
import { createContext } from '@school-pickup/core/platform/context';
import { readDay } from '@school-pickup/core/platform/source';
import { createPlatform } from '@school-pickup/core/platform/index';
import { TEXT_CALLS } from '@school-pickup/core/summary/calls';
import { openDatabase } from '../db/database.js';
import { createGroupCommit } from '../db/groupCommit.js';
import { createSqliteStore } from '../db/store.js';
import { writesNothing } from '../schemas/calls.schema.js';
import { confirmationLetter } from './mailLetters.service.js';
import { createMailer } from './mail.service.js';
import { passwordChecksAtOnce } from './password.service.js';
import { createPasswordLinks } from './passwordLink.service.js';
import { createSessions } from './session.service.js';
import { createWriteCheck } from './writeCheck.service.js';

/** Core's platform on the database in `dataDir`, with its own sign-in and email confirmations. */
export function openBuiltInPlatform(settings) {
  const { dataDir, bcryptCost, now, log } = settings;
  const db = openDatabase(dataDir);
  const write = createGroupCommit(db);
  // One snapshot per call, so that an import in another process is seen whole or not at all.
  const read = db.transaction((work) => work());
  const mailer = createMailer(settings);
  const sessions = createSessions({ db, write, now, bcryptCost });
  const passwordLinks = createPasswordLinks({ ...settings, db, write, mailer });
  const accountCalls = { ...sessions.calls, ...passwordLinks.calls };
  const toMail = [];
  const store = createSqliteStore(db);
  const platform = createPlatform({
    store,
    furtherReads: TEXT_CALLS,
    newId: randomUUID,
    now,
    emailAvailable: Boolean(mailer),
    onWrite({ childId, date, kind, by }) {
      const account = mailer && date && kind !== 'screening' && store.account(by.accountId);
      if (!account?.emailConfirmations) return;
      const day = readDay(createContext({ store, now: now() }), store.child(childId), date);
      toMail.push({ ...day, email: account.email });
    },
  });

  async function call(name, input, { session, language }) {
    if (accountCalls[name]) return accountCalls[name](input, session);
    let saved;
    const reply = await (writesNothing(name) ? read : write)(() => {
      try {
        // The session may have ended while the body was on its way.
        return platform[name](sessions.liveSession(session.idHash).accountId, input);
      } finally {
        saved = toMail.splice(0);
      }
    });
    if (saved.length) mailer.sendSoon(confirmationLetter(saved[0].email, saved, language));
    return reply;
  }

  return {
    authenticate: sessions.authenticate,
    call,
    hasOffice: true,
    passwordVersion: sessions.passwordVersion,
    passwordChecksAtOnce: passwordChecksAtOnce(bcryptCost),
    checkHealth: createWriteCheck({ db, write, now, log }),
    async close() {
      await passwordLinks.close();
      await mailer?.close();
      db.close();
    },
  };
}
