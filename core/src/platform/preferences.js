import { Refusal } from '../api/Refusal.js';

export const preferences = ({ account, emailAvailable }) => ({
  emailConfirmations: emailAvailable && account.emailConfirmations,
  emailAvailable,
});

export function savePreferences({ store, account, emailAvailable }, { emailConfirmations }) {
  if (typeof emailConfirmations !== 'boolean') throw new Refusal(400, 'request_invalid');
  if (emailConfirmations && !emailAvailable) throw new Refusal(409, 'email_unavailable');
  store.setEmailConfirmations(account.id, emailConfirmations);
  return { emailConfirmations, emailAvailable };
}
