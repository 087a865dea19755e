import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mailServerFor } from '../backend/test/support/mail.js';
import { openApp } from './support/app.js';
import { audit } from './support/audit.js';
import { PARENT, button, field, heading, sees, storedText, submitSignIn } from './support/steps.js';

const PUBLIC_URL = 'https://pickup.example.org';

async function setPassword(page, password) {
  await field(page, /^(New password|Contraseña nueva)/).fill(password);
  await field(page, /^(Repeat|Repite)/).fill(password);
  await button(page, /^(Set password|Crear contraseña)/).click();
}

test('a forgotten password is set from an emailed link, whose code stays out of every address', async (t) => {
  const mail = await mailServerFor(t);
  const { page, context } = await openApp(t, {
    email: null,
    path: '/auth/sign-in',
    width: 320,
    smtpUrl: mail.smtpUrl,
    publicUrl: PUBLIC_URL,
  });
  await field(page, 'Email').fill(PARENT);
  await button(page, 'Forgot password').click();
  await button(page, 'Send link').click();
  await sees(page, `If ${PARENT} has an account`);
  await audit(page);

  const [{ body }] = await mail.received(1);
  const [, path, code] = /example\.org(\/\S+#code=(\S+))/.exec(body);
  const requests = [];
  context.on('request', (request) => requests.push(`${request.url()} ${request.headers().referer}`));
  await page.goto(path);
  await setPassword(page, 'short');
  await audit(page);
  await setPassword(page, 'my own password');
  await button(page, /^Change .*Ana/).waitFor();
  const traces = [...requests, page.url(), await storedText(page)].join('\n');
  assert.doesNotMatch(traces, new RegExp(`${code.replaceAll('-', '-?')}|my own password`));

  await page.goto(path);
  await button(page, 'Español').click();
  await setPassword(page, 'a second try');
  await sees(page, /^Este enlace o código no sirve/);
  await audit(page);
  await button(page, 'Pedir otro enlace').click();
  await heading(page, 'Olvidé mi contraseña').waitFor();
  await audit(page);
});

test('a locked sign-in says how long to wait', async (t) => {
  const { page, backend } = await openApp(t, { email: null, path: '/auth/sign-in', locale: 'es-US' });
  for (let count = 0; count < 10; count++) await backend.send('signIn', { email: PARENT, password: 'guess' });
  await submitSignIn(page, PARENT);
  await sees(page, 'Demasiados intentos. Inténtalo de nuevo en 15 minutos.');
});
