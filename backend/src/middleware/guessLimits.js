import { Refusal } from '@school-pickup/core/api/Refusal';
import { normalEmail } from '@school-pickup/core/rules/password';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

export const GUESSES = { perEmailAndAddress: 10, perEmail: 50, perAddress: 1000, perPasswordChange: 10 };
const WINDOW_MS = 15 * 60_000;

// Only wrong passwords count: a whole school can sign in from one address, and an outage locks nobody out.
const limitWrong = (wrongStatus, limit, keyGenerator) =>
  rateLimit({
    windowMs: WINDOW_MS,
    limit,
    keyGenerator,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_request, response) => response.statusCode !== wrongStatus,
    legacyHeaders: false,
    handler(request, response, next) {
      response.set(
        'Retry-After',
        String(Math.max(1, Math.ceil((request.rateLimit.resetTime - Date.now()) / 1000))),
      );
      next(new Refusal(429, 'too_many_attempts'));
    },
  });

const addressOf = (request) => ipKeyGenerator(request.ip ?? '');
const emailOf = (request) => normalEmail(request.input.email);

/** The limiters of each call that checks a password. */
export const createGuessLimits = () => ({
  signIn: [
    limitWrong(401, GUESSES.perEmailAndAddress, (request) => `${addressOf(request)} ${emailOf(request)}`),
    limitWrong(401, GUESSES.perEmail, emailOf),
    limitWrong(401, GUESSES.perAddress, addressOf),
  ],
  changePassword: [
    limitWrong(403, GUESSES.perPasswordChange, ({ session }) => session.accountId ?? session.token),
  ],
});
