import assert from 'node:assert/strict';
import { after } from 'node:test';
import { startBackend } from '../../backend/test/support/backend.js';
import { launchChromium } from './chromium.js';
import { PARENT, signIn } from './steps.js';

/** Tuesday, 09:00 at Maple Street and 08:00 at Lakeside. */
export const NOW = '2027-03-09T14:00:00Z';
export const TODAY = '2027-03-09';

let launching;
after(async () => (await launching)?.close());

/** A phone-sized browser of its own on `url`, with its clock at `now`. `errors` collects what its pages throw. */
export async function openContext({ url, now, width = 390, locale, timezoneId, serviceWorkers }) {
  const browser = await (launching ??= launchChromium());
  const context = await browser.newContext({
    baseURL: url,
    viewport: { width, height: 844 },
    locale: locale ?? 'en-US',
    timezoneId: timezoneId ?? 'America/New_York',
    // A worker would answer requests before a test's routes see them.
    serviceWorkers: serviceWorkers ?? 'block',
  });
  context.setDefaultTimeout(15_000);
  await context.clock.install({ time: new Date(now) });
  const errors = [];
  context.on('weberror', (error) => errors.push(error.error()));
  return { context, errors };
}

/**
 * A real backend and a phone-sized page on it, closed when test `t` ends. The device's clock agrees
 * with the server's unless `deviceNow` is given. With `email: null` nobody signs in.
 */
export async function openApp(t, options = {}) {
  const { now = NOW, deviceNow = now, email = PARENT, path, ...rest } = options;
  const { width, locale, timezoneId, serviceWorkers, ...backendOptions } = rest;
  const backend = await startBackend({ now, ...backendOptions });
  const device = { now: deviceNow, width, locale, timezoneId, serviceWorkers };
  const { context, errors } = await openContext({ url: backend.url, ...device });

  const sent = [];
  context.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/api/changes'))
      sent.push(request.postDataJSON().items);
  });
  t.after(async () => {
    await context.close();
    await backend.close();
    assert.deepEqual(errors, []);
  });

  const page = await context.newPage();
  if (email) await signIn(page, email);
  if (path || !email) await page.goto(path ?? '/');
  return { page, context, backend, sent };
}
