import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { relative } from 'node:path';
import { test } from 'node:test';
import { TODAY, openApp } from './support/app.js';
import {
  PARENT,
  button,
  changeFor,
  confirmButton,
  field,
  heading,
  radio,
  review,
  reviewAndConfirm,
  sees,
  submitSignIn,
} from './support/steps.js';
import { upgradableBuild } from './support/upgradableBuild.js';

/** Opens the app and waits until it is saved. The HTTP cache is emptied, so that only the saved copy can help. */
async function install(t, options) {
  const app = await openApp(t, { serviceWorkers: 'allow', ...options });
  await app.page.waitForFunction(() => navigator.serviceWorker.controller);
  const devtools = await app.context.newCDPSession(app.page);
  await devtools.send('Network.clearBrowserCache');
  return { ...app, devtools };
}

const runs = (page, build) =>
  page.locator(`meta[name=build][content=${build}]`).waitFor({ state: 'attached' });

/** Brings the app to the front. Resolves with the state in which the upgrade that it finds ends up. */
const returnToApp = (page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    const next = (target, name) => new Promise((resolve) => target.addEventListener(name, resolve));
    document.dispatchEvent(new Event('visibilitychange'));
    await next(registration, 'updatefound');
    return (await next(registration.installing, 'statechange')).target.state;
  });

const savedPaths = (page) =>
  page.evaluate(async () => {
    const names = await caches.keys();
    const requests = await Promise.all(names.map(async (name) => (await caches.open(name)).keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

test('the app can be installed, and saves neither the API nor the office page', async (t) => {
  const { page, devtools } = await install(t);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  assert.deepEqual(errors, []);
  const { display, icons } = JSON.parse(data);
  assert.equal(display, 'standalone');
  for (const { src, sizes } of icons) {
    const drawn = await page.evaluate(async (url) => {
      const { width, height } = await createImageBitmap(await (await fetch(url)).blob());
      return `${width}x${height}`;
    }, src);
    assert.equal(drawn, sizes);
  }
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  assert.deepEqual(
    installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
    [],
  );

  const apiReply = page.waitForResponse('**/api/**');
  assert.ok((await page.reload()).fromServiceWorker());
  assert.ok(!(await apiReply).fromServiceWorker());
  const notHashed = (await savedPaths(page)).filter((path) => !/^\/(_expo|assets|fonts)\//.test(path));
  assert.deepEqual(notHashed, ['/index.html']);
  assert.doesNotMatch(String(await savedPaths(page)), /office/i);
  for (const path of ['/office', '/api/health'])
    assert.ok(!(await page.goto(path)).fromServiceWorker(), path);
});

test('acceptance 7: with the server gone, the app opens on stale plans and can send nothing', async (t) => {
  const { page: firstVisit, context, backend, sent } = await install(t);
  await firstVisit.close();
  await backend.stop();

  const page = await context.newPage();
  const failed = [];
  page.on('requestfailed', (request) => failed.push(new URL(request.url()).pathname));
  await page.goto('/');
  for (const shown of ['Bus 12', /^Stale/, "You're offline"]) await sees(page, shown);
  await changeFor(page, 'Ana');
  await radio(page, /^Bus 21/).click();
  await review(page);
  await sees(page, "You're offline");
  assert.ok(await confirmButton(page).isDisabled());
  assert.deepEqual(sent, []);
  assert.doesNotMatch(String(failed), /_expo|assets|fonts/);

  const linked = await context.newPage();
  await linked.goto(`/parent/day/${TODAY}?child=c3`);
  await sees(linked, 'Bus 7');
});

test('an upgrade arrives with the next launch, keeps its link, and then opens offline', async (t) => {
  const { webDir, release } = upgradableBuild(t);
  const { page, backend } = await install(t, { webDir, email: null });
  release('second');
  await page.goto(`/parent/day/${TODAY}?child=c2`);
  await runs(page, 'second');
  await button(page, 'Sign in').click();
  await submitSignIn(page, PARENT);
  await heading(page, /Theo/).first().waitFor();
  assert.match(page.url(), /parent\/day/);

  await backend.stop();
  assert.match(await (await page.reload()).text(), /content="second"/);
  await sees(page, 'Bus 12');
});

test('an open form outlasts upgrades with all its scripts, and Today takes the next one', async (t) => {
  const { webDir, scripts, release } = upgradableBuild(t);
  release('first');
  const firstScripts = scripts().map((path) => `/${relative(webDir, path)}`);
  const { page } = await install(t, { webDir });
  await changeFor(page, 'Ana');
  await radio(page, /^Car line/).click();
  await field(page, /^Car number/).fill('AB12');

  for (const build of ['second', 'third']) {
    release(build);
    assert.equal(await returnToApp(page), 'installed');
  }
  for (const path of firstScripts.filter((name) => !/office/i.test(name)))
    assert.equal(await page.evaluate(async (url) => (await fetch(url)).status, path), 200);
  await reviewAndConfirm(page);
  await button(page, 'Done').click();
  await sees(page, /AB12/);
  await runs(page, 'first');

  await page.waitForURL('/parent');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await runs(page, 'third');
  await sees(page, /AB12/);
});

test('an upgrade that does not download whole leaves the saved copy working', async (t) => {
  const { webDir, scripts, release } = upgradableBuild(t);
  release('first');
  const { page, backend } = await install(t, { webDir });
  release('second');
  rmSync(scripts().find((path) => /index-/.test(path)));
  assert.equal(await returnToApp(page), 'redundant');

  await backend.stop();
  await page.reload();
  await sees(page, 'Bus 12');
  await runs(page, 'first');
});
