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

/**
 * A real backend and a phone-sized page on it, closed when test `t` ends. The device's clock agrees
 * with the server's unless `deviceNow` is given. With `email: null` nobody signs in.
 */
export async function openApp(t, options = {}) {
  const { now = NOW, deviceNow = now, email = PARENT, path, serviceWorkers = 'block', ...rest } = options;
  const { width = 390, locale = 'en-US', timezoneId = 'America/New_York', ...backendOptions } = rest;
  const backend = await startBackend({ now, ...backendOptions });
  const browser = await (launching ??= launchChromium());
  const context = await browser.newContext({
    baseURL: backend.url,
    viewport: { width, height: 844 },
    locale,
    timezoneId,
    // A worker would answer requests before a test's routes see them.
    serviceWorkers,
  });
  context.setDefaultTimeout(15_000);
  await context.clock.install({ time: new Date(deviceNow) });

  const errors = [];
  const sent = [];
  context.on('weberror', (error) => errors.push(error.error()));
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
