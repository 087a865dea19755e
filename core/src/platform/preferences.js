import { Refusal } from '../api/Refusal.js';

/** Mail about the account's own changes, and mail about other people's changes and new alerts. */
export const EMAIL_PREFERENCES = ['emailConfirmations', 'emailNotices'];

export const preferences = ({ account, emailAvailable }) => ({
  ...Object.fromEntries(EMAIL_PREFERENCES.map((name) => [name, emailAvailable && account[name]])),
  emailAvailable,
});

/** Saves the preferences that are sent, and leaves the others alone. */
export function savePreferences(context, input) {
  const sent = EMAIL_PREFERENCES.filter((name) => input[name] !== undefined);
  if (!sent.length || sent.some((name) => typeof input[name] !== 'boolean'))
    throw new Refusal(400, 'request_invalid');
  if (sent.some((name) => input[name]) && !context.emailAvailable)
    throw new Refusal(409, 'email_unavailable');
  const account = { ...context.account, ...Object.fromEntries(sent.map((name) => [name, input[name]])) };
  context.store.putPreferences(account);
  return preferences({ ...context, account });
}
