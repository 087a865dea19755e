import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

const THREADS = Math.min(availableParallelism(), 4);

// bcryptjs is plain JavaScript: on the main thread, a morning's sign-ins would hold up every change.
const threads = new Piscina({
  filename: new URL('./password.worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: THREADS,
  idleTimeout: 1000,
});

export const hashPassword = (password, cost) => threads.run({ password, cost }, { name: 'hash' });

export const passwordMatches = (password, passwordHash) =>
  threads.run({ password, passwordHash }, { name: 'matches' });

/** A well-formed hash that no password has, so that an unknown email takes as long as a known one. */
export const decoyHash = (cost) => `$2b$${String(cost).padStart(2, '0')}$${'.'.repeat(53)}`;

/** About three seconds of work: a check takes some 0.1 s at cost 10, and twice as long with each step up. */
export const passwordChecksAtOnce = (cost) => THREADS * Math.ceil(32 / 2 ** (cost - 10));
