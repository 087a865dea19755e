import { CALLS } from '../api/calls.js';
import { Refusal } from '../api/Refusal.js';
import { createPlatform } from '../platform/index.js';
import { createMemoryStore } from '../platform/memoryStore.js';
import { checkNewPassword, normalEmail } from '../rules/password.js';
import { TEXT_CALLS } from '../summary/calls.js';
import { translateStore } from './translate.js';

const SESSION_MS = 365 * 86_400_000;

function requireText(...values) {
  if (values.some((value) => typeof value !== 'string')) throw new Refusal(400, 'request_invalid');
}

function createSessions(accounts, newId, now) {
  const sessions = new Map();
  return {
    accountOf(token) {
      if (!(now() < sessions.get(token)?.expiresAt)) throw new Refusal(401, 'session_expired');
      return sessions.get(token).accountId;
    },
    signIn({ email, password }) {
      requireText(email, password);
      const account = accounts.find((candidate) => candidate.email === normalEmail(email));
      if (!account || account.password !== password) throw new Refusal(401, 'wrong_credentials');
      if (account.role !== 'parent') throw new Refusal(403, 'no_parent_account');
      const [token, expiresAt] = [newId(), now() + SESSION_MS];
      sessions.set(token, { accountId: account.id, expiresAt });
      return { accountId: account.id, token, expiresAt: new Date(expiresAt).toISOString() };
    },
    // The sample sends no email, so it has no links.
    forgotPassword() {
      throw new Refusal(409, 'email_unavailable');
    },
    resetPassword() {
      throw new Refusal(403, 'link_invalid');
    },
    signOut(_accountId, _input, token) {
      sessions.delete(token);
      return {};
    },
    changePassword(accountId, { currentPassword, newPassword }, token) {
      requireText(currentPassword, newPassword);
      const account = accounts.find(({ id }) => id === accountId);
      if (account.password !== currentPassword) throw new Refusal(403, 'wrong_password');
      const problem = checkNewPassword(newPassword, currentPassword);
      if (problem) throw Refusal.of(422, problem);
      account.password = newPassword;
      for (const [other, session] of sessions) {
        if (session.accountId === accountId && other !== token) sessions.delete(other);
      }
      return {};
    },
  };
}

function route({ method, url, params, data }) {
  for (const [name, call] of Object.entries(CALLS)) {
    const match = new RegExp(`^${call.path.replace(':id', '([^/]+)')}$`).exec(url);
    if (match && call.method === method.toUpperCase()) {
      return {
        name,
        input: match[1] ? { id: decodeURIComponent(match[1]) } : (params ?? JSON.parse(data ?? '{}')),
      };
    }
  }
  throw new Refusal(404, 'not_found');
}

/**
 * An axios adapter that answers the whole API from memory. It resolves for every status, so the
 * axios instance must set `validateStatus: null`. Its `translate(file)` takes the same file in another language.
 */
export function createSampleAdapter(file, { newId, now = Date.now, emailAvailable = true }) {
  const accounts = file.accounts.map((account, index) => ({ ...account, id: `sample-${index + 1}` }));
  const sessions = createSessions(accounts, newId, now);
  const store = createMemoryStore({ ...file, accounts });
  const platform = createPlatform({
    store,
    newId,
    now,
    emailAvailable,
    furtherReads: TEXT_CALLS,
  });

  function answer(config) {
    const { name, input } = route(config);
    if (CALLS[name].noToken) return sessions[name](input);
    const token = config.headers.Authorization?.replace('Bearer ', '');
    return (sessions[name] ?? platform[name])(sessions.accountOf(token), input, token);
  }

  const adapter = async (config) => {
    // Through JSON, as on the wire, so that callers never hold the store's own objects.
    const reply = (status, body) => ({ status, data: JSON.stringify(body), headers: {}, config });
    try {
      return reply(200, answer(config));
    } catch (error) {
      if (error instanceof Refusal) return reply(error.status, error);
      throw error;
    }
  };
  adapter.translate = (translated) => translateStore(store, { ...translated, accounts });
  return adapter;
}
