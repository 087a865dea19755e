import { Refusal } from '@school-pickup/core/api/Refusal';
import { normalEmail } from '@school-pickup/core/rules/password';
import { ipKeyGenerator } from 'express-rate-limit';
import { digest } from '../utils/digest.js';
import { createRecentEvents } from '../utils/recentEvents.js';

// A whole school can share one address, so 700 parents who each use all their tries stay under its limits.
/** Wrong passwords and wrong set-password codes in any 15 minutes. */
export const GUESSES = {
  perEmailAndAddress: 10,
  perEmail: 50,
  perAddress: 10_000,
  perPasswordChange: 10,
  codesPerAddress: 1000,
};
/** "Forgot password" requests in any hour. */
export const LINK_REQUESTS = { perEmail: 3, perAddress: 3000 };

const MINUTE_MS = 60_000;
const BUSY_SECONDS = 5;
const RELAYED_CHECKS_AT_ONCE = 500;

function refuseUntil(...waitsMs) {
  const waitMs = Math.max(...waitsMs);
  if (!waitMs) return;
  const refusal = new Refusal(429, 'too_many_attempts', { minutes: Math.ceil(waitMs / MINUTE_MS) });
  throw Object.assign(refusal, { retryAfter: Math.ceil(waitMs / 1000) });
}

/**
 * Gives `inTurn(key, work)`, which runs one key's work one at a time, so that guesses sent together are
 * each judged after the one before has been counted. Past `capacity` it refuses at once.
 */
function createTurns(capacity) {
  const lastTurns = new Map();
  let underWay = 0;
  return async (key, work) => {
    if (underWay >= capacity)
      throw Object.assign(new Refusal(429, 'server_busy'), { retryAfter: BUSY_SECONDS });
    underWay++;
    const turn = (lastTurns.get(key) ?? Promise.resolve()).then(work, work);
    lastTurns.set(key, turn);
    try {
      return await turn;
    } finally {
      underWay--;
      if (lastTurns.get(key) === turn) lastTurns.delete(key);
    }
  };
}

/** A `catch` handler that notes one refusal, and passes every error on. */
const onRefusal = (code, note) => (error) => {
  if (error.code === code) note();
  throw error;
};

/**
 * The `platform`, built in or remote, with limits on each call that checks or sends a secret. Only the
 * platform's own "wrong" counts, so neither a dropped connection nor an outage locks anybody out.
 */
export function withGuessLimits(platform, now) {
  const guesses = createRecentEvents(15 * MINUTE_MS, now);
  const linkRequests = createRecentEvents(60 * MINUTE_MS, now);
  const inTurn = createTurns(platform.passwordChecksAtOnce ?? RELAYED_CHECKS_AT_ONCE);
  const emailKey = (email) => `email ${normalEmail(email)}`;

  const signIn = (send, { email }, { address }) =>
    inTurn(emailKey(email), () => {
      // Only guesses at the current password count, so a reset ends a lock even from another process.
      const version = platform.passwordVersion?.(email);
      const isCurrent = (guess) => guess.version === version;
      const isFromHere = (guess) => isCurrent(guess) && guess.address === address;
      refuseUntil(
        guesses.waitMs(emailKey(email), GUESSES.perEmailAndAddress, isFromHere),
        guesses.waitMs(emailKey(email), GUESSES.perEmail, isCurrent),
        guesses.waitMs(`address ${address}`, GUESSES.perAddress),
      );
      return send().catch(
        onRefusal('wrong_credentials', () => {
          guesses.add(emailKey(email), { address, version });
          guesses.add(`address ${address}`);
        }),
      );
    });

  function changePassword(send, _input, { session }) {
    const key = `session ${session.idHash ?? session.token}`;
    return inTurn(key, () => {
      refuseUntil(guesses.waitMs(key, GUESSES.perPasswordChange));
      return send().catch(onRefusal('wrong_password', () => guesses.add(key)));
    });
  }

  const forgotPassword = (send, { email }, { address }) =>
    inTurn(`link ${emailKey(email)}`, async () => {
      refuseUntil(
        linkRequests.waitMs(emailKey(email), LINK_REQUESTS.perEmail),
        linkRequests.waitMs(`address ${address}`, LINK_REQUESTS.perAddress),
      );
      const reply = await send();
      linkRequests.add(emailKey(email));
      linkRequests.add(`address ${address}`);
      return reply;
    });

  const resetPassword = (send, { code }, { address }) =>
    inTurn(`code ${code}`, async () => {
      const key = `codes ${address}`;
      refuseUntil(guesses.waitMs(key, GUESSES.codesPerAddress));
      const reply = await send().catch(onRefusal('link_invalid', () => guesses.add(key)));
      // A relay cannot see a password's version, so it ends the lock when a reset passes through it.
      if (reply.email) guesses.forget(emailKey(reply.email));
      return reply;
    });

  const limited = { signIn, officeSignIn: signIn, changePassword, forgotPassword, resetPassword };

  function call(name, input, caller) {
    const send = () => platform.call(name, input, caller);
    if (!limited[name]) return send();
    return limited[name](send, input, { ...caller, address: digest(ipKeyGenerator(caller.address ?? '')) });
  }

  return { ...platform, call };
}
