import { randomInt } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { Refusal } from '@school-pickup/core/api/Refusal';
import { unique } from '@school-pickup/core/lists';
import { checkNewPassword, normalCode, normalEmail } from '@school-pickup/core/rules/password';
import { createAccountTable } from '../db/accounts.js';
import { createSqliteStore } from '../db/store.js';
import { digest } from '../utils/digest.js';
import { describeError } from '../utils/log.js';
import { readableCode } from '../utils/readableCode.js';
import { lettersPage } from './invitationLetters.js';
import { forgottenEmail, invitationEmail } from './invitationTexts.js';
import { hashPassword } from './password.service.js';

const HOUR_MS = 3_600_000;
// A letter can lie in a backpack for a week, while a parent who asked for a link is waiting for it.
const LIFETIME_MS = { invitation: 14 * 24 * HOUR_MS, forgotten: HOUR_MS };
const CODE_GROUPS = 5;
const LONGEST_PAUSE_MS = 1000;

const hashOfCode = (code) => digest(normalCode(code));

/** The single-use links that set a password, for an invitation and for a forgotten password alike. */
export function createPasswordLinks({ db, write, now, bcryptCost, publicUrl, mailer, log }) {
  const accounts = createAccountTable(db);
  const store = createSqliteStore(db);
  const closing = new AbortController();
  setMaxListeners(0, closing.signal);
  const underWay = new Set();

  /** Stores a new code's digest, and gives all that an email or a letter says. Earlier links stay valid. */
  function issue({ id: accountId, email, name, language }, lifetimeMs) {
    const code = readableCode(CODE_GROUPS);
    const expiresAt = now() + lifetimeMs;
    accounts.addLink({ codeHash: hashOfCode(code), accountId, email, expiresAt }, now());

    const { childIds, officeSchoolIds = [] } = store.account(accountId);
    const children = childIds.map((id) => store.child(id));
    const schoolIds = unique([...children.map(({ schoolId }) => schoolId), ...officeSchoolIds]);
    const schools = schoolIds.map((id) => store.school(id));
    const page = `${publicUrl}/auth/set-password`;
    // A browser sends nothing after the "#", so the code reaches no log and no Referer header.
    return { url: `${page}#code=${code}`, page, code, expiresAt, email, name, language, children, schools };
  }

  /** A new invitation for one account, which nobody has been sent yet. */
  const newInvitation = (accountId) =>
    write(() => {
      if (!publicUrl) throw new Refusal(409, 'public_url_missing');
      const account = accounts.byId(accountId);
      if (!account?.isParent && !account?.isOffice) throw new Refusal(404, 'not_found');
      return issue(account, LIFETIME_MS.invitation);
    });

  /**
   * Emails one account its link, and gives `{email, sent: true}` once the mail server has it. With `print`,
   * or where there is no mail, gives `{email, sent: false, letter}`: a page of HTML to print.
   */
  async function sendLink(accountId, { print } = {}) {
    const invitation = await newInvitation(accountId);
    const { email } = invitation;
    if (print || !mailer) return { email, sent: false, letter: await lettersPage([invitation]) };
    await mailer.send(invitationEmail(invitation)).catch((error) => {
      throw Object.assign(new Refusal(409, 'email_not_sent'), { cause: error });
    });
    return { email, sent: true };
  }

  async function mailIfKnown(email) {
    // The work waits a random while, so that it does not slow the asker's next call and so give itself away.
    await pause(randomInt(LONGEST_PAUSE_MS), null, { signal: closing.signal }).catch(() => {});
    const link = await write(() => {
      const account = accounts.byEmail(normalEmail(email));
      return (account?.isParent || account?.isOffice) && issue(account, LIFETIME_MS.forgotten);
    });
    if (link) mailer.sendSoon(forgottenEmail(link));
  }

  /** Replies before it looks the email up, so neither the reply nor its delay tells who has an account. */
  async function forgotPassword({ email }) {
    if (!mailer || !publicUrl) throw new Refusal(409, 'email_unavailable');
    const work = mailIfKnown(email)
      .catch((error) => log(describeError(error)))
      .finally(() => underWay.delete(work));
    underWay.add(work);
    return {};
  }

  function accountForCode(code) {
    const account = accounts.byLink(hashOfCode(code), now());
    if (!account) throw new Refusal(403, 'link_invalid');
    return account;
  }

  async function resetPassword({ code, newPassword }) {
    accountForCode(code);
    const problem = checkNewPassword(newPassword);
    if (problem) throw Refusal.of(422, problem);
    const passwordHash = await hashPassword(newPassword, bcryptCost);
    return write(() => {
      // The link may have been used or ended while the password was being hashed.
      const { id, email, isParent } = accountForCode(code);
      accounts.setPassword(id, passwordHash, { changed: true });
      return { email, officeOnly: !isParent };
    });
  }

  return {
    newInvitation,
    sendLink,
    calls: { forgotPassword, resetPassword },
    /** Hands the links that were asked for to the mailer, with no more waiting. */
    async close() {
      closing.abort();
      await Promise.all(underWay);
    },
  };
}
