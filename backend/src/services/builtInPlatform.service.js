import { randomUUID } from 'node:crypto';
import { createPlatform } from '@school-pickup/core/platform/index';
import { openDatabase } from '../db/database.js';
import { createGroupCommit } from '../db/groupCommit.js';
import { createSqliteStore } from '../db/store.js';
import { writesNothing } from '../schemas/calls.schema.js';
import { createMailer } from './mail.service.js';
import { createSessions } from './session.service.js';

/** Core's platform on the database in `dataDir`, with its own sign-in and email confirmations. */
export function openBuiltInPlatform({ dataDir, bcryptCost, smtpUrl, mailFrom, now, log }) {
  const db = openDatabase(dataDir, { create: true });
  const write = createGroupCommit(db);
  // One snapshot per call, so that an import in another process is seen whole or not at all.
  const read = db.transaction((work) => work());
  const sessions = createSessions({ db, write, now, bcryptCost });
  const mailer = smtpUrl ? createMailer({ smtpUrl, mailFrom, log }) : null;
  const toMail = [];
  const platform = createPlatform({
    store: createSqliteStore(db),
    newId: randomUUID,
    now,
    emailAvailable: Boolean(mailer),
    onSaved(account, saved) {
      if (mailer && account.emailConfirmations) toMail.push({ ...saved, email: account.email });
    },
  });

  async function call(name, input, { session, language }) {
    if (sessions.calls[name]) return sessions.calls[name](input, session);
    let saved;
    const reply = await (writesNothing(name) ? read : write)(() => {
      try {
        // The session may have ended while the body was on its way.
        return platform[name](sessions.liveSession(session.idHash).accountId, input);
      } finally {
        saved = toMail.splice(0);
      }
    });
    if (saved.length) mailer.confirm(saved[0].email, saved, language);
    return reply;
  }

  return {
    authenticate: sessions.authenticate,
    call,
    async close() {
      await mailer?.close();
      db.close();
    },
  };
}
