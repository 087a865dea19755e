import { isIPv4 } from 'node:net';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { OperatorError } from '../utils/OperatorError.js';

const BUILT_APP = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));

const isLoopback = (host) =>
  ['localhost', '[::1]'].includes(host) || (isIPv4(host) && host.startsWith('127.'));

const wholeNumber = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

const secureAddress = (example) =>
  z
    .url({ protocol: /^https?$/, error: `must be an address like ${example}`, abort: true })
    .transform((text) => new URL(text))
    .refine(
      (url) => url.protocol === 'https:' || isLoopback(url.hostname),
      'must use https unless it is on this machine, because passwords pass through it',
    )
    .refine((url) => !url.username && !url.search && !url.hash, 'must have no user name, query or fragment');

const platformUrl = secureAddress('https://platform.example.org/api').transform((url) => url.href);

const publicUrl = secureAddress('https://pickup.example.org')
  .refine((url) => url.pathname === '/', 'must have no path, because the app is served at the root')
  .transform((url) => url.origin);

const origins = z
  .string()
  .transform((text) => text.split(',').map((origin) => origin.trim()))
  .refine(
    (list) => list.every((origin) => URL.parse(origin)?.origin === origin),
    'must be origins like https://app.example.org, separated by commas',
  );

const Environment = z.object({
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  WEB_DIR: z.string().default(BUILT_APP),
  PLATFORM_URL: platformUrl.optional(),
  PLATFORM_TIMEOUT_MS: wholeNumber(1, 120_000).default(10_000),
  PUBLIC_URL: publicUrl.optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be an address like smtps://user:password@host' })
    .optional(),
  MAIL_FROM: z.string().default('School Pickup <no-reply@localhost>'),
  CORS_ORIGINS: origins.default([]),
  TRUST_PROXY: wholeNumber(0, 9).optional(),
  BCRYPT_COST: wholeNumber(4, 15).default(10),
});

/** The settings in `env`, checked. An empty variable counts as unset. */
export function readSettings(env) {
  const given = Object.entries(env).filter(([, value]) => value.trim());
  const { data, error } = Environment.safeParse(Object.fromEntries(given));
  if (error)
    throw new OperatorError(error.issues.map(({ path, message }) => `${path[0]} ${message}.`).join('\n'));
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    webDir: resolve(data.WEB_DIR),
    platformUrl: data.PLATFORM_URL,
    platformTimeoutMs: data.PLATFORM_TIMEOUT_MS,
    publicUrl: data.PUBLIC_URL,
    smtpUrl: data.SMTP_URL,
    smtpNeedsTls: Boolean(data.SMTP_URL) && !isLoopback(new URL(data.SMTP_URL).hostname),
    mailFrom: data.MAIL_FROM,
    corsOrigins: data.CORS_ORIGINS,
    // By default only a proxy on this machine is believed about a client's address.
    trustProxy: data.TRUST_PROXY ?? 'loopback',
    bcryptCost: data.BCRYPT_COST,
  };
}
