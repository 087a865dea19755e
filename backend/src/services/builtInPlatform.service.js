import { randomUUID } from 'node:crypto';
import { createPlatform } from '@school-pickup/core/platform/index';
import { TEXT_CALLS } from '@school-pickup/core/summary/calls';
import { openDatabase } from '../db/database.js';
import { createGroupCommit } from '../db/groupCommit.js';
import { keepDroppingOldKeys } from '../db/oldKeys.js';
import { createSqliteStore } from '../db/store.js';
import { writesNothing } from '../schemas/calls.schema.js';
import { createBudget } from './budget.service.js';
import { startDueYears } from './import/nextYear.js';
import { createMailer } from './mail.service.js';
import { startDelivery } from './mailDelivery.service.js';
import { withMail } from './mailQueue.service.js';
import { commitsItself, createOfficeCalls } from './office.service.js';
import { passwordChecksAtOnce } from './password.service.js';
import { createPasswordLinks } from './passwordLink.service.js';
import { createSessions } from './session.service.js';
import { createWriteCheck } from './writeCheck.service.js';

/** Core's platform on the database in `dataDir`, with its own sign-in and mail. */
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
  const emailAvailable = Boolean(mailer);
  const familyCalls = createPlatform({
    // `write` already gives each call a transaction.
    store: { ...createSqliteStore(db), transaction: (work) => work() },
    furtherReads: TEXT_CALLS,
    newId: randomUUID,
    now,
    emailAvailable,
  });
  const platform = { ...familyCalls, ...createOfficeCalls({ db, now, passwordLinks, emailAvailable }) };
  const withinBudget = createBudget({ ...settings, db });
  const delivery = startDelivery({ db, write, mailer, now, log });
  const oldKeys = keepDroppingOldKeys({ db, write, now, log });

  async function call(name, input, { session, language }) {
    startDueYears(db, now());
    if (accountCalls[name]) return accountCalls[name](input, session);
    delivery?.noteLanguage(session.accountId, language);
    if (commitsItself(name)) return platform[name](sessions.liveSession(session.idHash).accountId, input);
    if (writesNothing(name)) return read(() => platform[name](session.accountId, input));
    const reply = await write(() => {
      // The session may have ended while the body was on its way.
      const save = () => platform[name](sessions.liveSession(session.idHash).accountId, input);
      return withinBudget(session, () => (delivery ? withMail(db, now(), save) : save()));
    });
    delivery?.wake();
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
      await Promise.all([oldKeys.stop(), delivery?.close()]);
      await mailer?.close();
      db.close();
    },
  };
}
