import { z } from 'zod';

const Nothing = z.object({});
const typed = z.string().max(1000);
const LIMITED = { 429: 'too_many_attempts, server_busy' };

const signIn = {
  summary: 'Sign in',
  input: z.object({ email: typed, password: typed }),
  reply: z.looseObject({
    accountId: z.string().min(1),
    token: z.string().min(1),
    expiresAt: z.iso.datetime({ offset: true }),
  }),
  refusals: { 401: 'wrong_credentials', 403: 'no_parent_account', ...LIMITED },
};

/** The entries of CALL_SCHEMAS for sessions and passwords. */
export const SESSION_SCHEMAS = {
  signIn,
  signOut: { summary: 'End this session', input: Nothing, reply: Nothing },
  changePassword: {
    summary: "Change the password, and end the account's other sessions",
    input: z.object({ currentPassword: typed, newPassword: z.string() }),
    reply: Nothing,
    refusals: {
      403: 'wrong_password',
      422: 'password_too_short, password_too_long, password_unchanged',
      ...LIMITED,
    },
  },
  forgotPassword: {
    summary: 'Email a set-password link. The reply is the same for any address',
    input: z.object({ email: typed }),
    reply: Nothing,
    refusals: { 409: 'email_unavailable', ...LIMITED },
  },
  resetPassword: {
    summary: "Set a password with a link's code, and end the account's sessions and links",
    input: z.object({ code: typed, newPassword: z.string() }),
    reply: z.object({
      email: z.string().optional().describe('The address to sign in with.'),
      officeOnly: z.boolean().optional().describe('The account signs in at /office alone.'),
    }),
    refusals: { 403: 'link_invalid', 422: 'password_too_short, password_too_long', ...LIMITED },
  },
  officeSignIn: {
    ...signIn,
    summary: 'Sign in to the office. The token opens /office calls only',
    refusals: { ...signIn.refusals, 403: 'no_office_account', 409: 'office_unavailable' },
  },
  officeSignOut: { summary: 'End this office session', input: Nothing, reply: Nothing },
};
