import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { shownDate } from '@school-pickup/core/calendar/schoolDays';
import { SAMPLE_SIGN_IN } from '@school-pickup/core/sample/schoolFile';
import { apiClient, signInWith } from '../support/backend.js';
import { startProcess } from '../support/command.js';
import { dismissal, verdicts } from '../support/items.js';
import { folderFor } from '../support/platforms.js';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const REAL_INSTALLS = {
  skip: !process.env.TEST_INSTALLS && 'takes minutes and a registry; set TEST_INSTALLS=1',
};

const manifestOf = (folder) => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
const run = async (cwd, command, ...args) => (await promisify(execFile)(command, args, { cwd })).stdout;

async function pack(folder, ...flags) {
  const [{ filename, files }] = JSON.parse(
    await run(ROOT, 'npm', 'pack', '--json', '--pack-destination', folder, ...flags),
  );
  return { tarball: join(folder, filename), paths: files.map(({ path }) => path) };
}

async function assertDemoWorks(script, cwd) {
  const demo = await startProcess(['demo'], {}, { script, cwd });
  try {
    const page = await (await fetch(`${demo.url}/parent`)).text();
    const code = await fetch(demo.url + /<script src="([^"]+)"/.exec(page)[1]);
    assert.match(code.headers.get('Content-Type'), /javascript/);
    assert.ok((await code.text()).length);
    const parent = await signInWith(
      apiClient({ baseURL: `${demo.url}/api` }),
      SAMPLE_SIGN_IN.email,
      SAMPLE_SIGN_IN.password,
    );
    const date = shownDate(await parent('family'), Date.now() + 2 * 86_400_000);
    assert.deepEqual(await verdicts(parent, dismissal({ date, carNumber: 'AB12' })), ['confirmed']);
    assert.match(await run(cwd, process.execPath, script, 'list', date, '--demo'), /Ana.*AB12/);
  } finally {
    await demo.stop();
  }
}

async function assertInstalls(folder, source) {
  writeFileSync(join(folder, 'package.json'), '{"private": true}');
  await run(folder, 'npm', 'install', source);
  await assertDemoWorks(join(folder, 'node_modules/.bin/school-pickup'), folder);
}

test("the package declares the backend's dependencies", () => {
  assert.deepEqual(manifestOf(ROOT).dependencies, manifestOf(join(ROOT, 'backend')).dependencies);
});

test('the tarball, given only what it declares, serves the app and takes a change', async (t) => {
  assert.ok(existsSync(join(ROOT, 'mobile/dist/index.html')), 'Run "npm run build" first.');
  const folder = folderFor(t);
  const { tarball, paths } = await pack(folder, '--ignore-scripts');
  assert.deepEqual(
    paths.filter((path) => /\.env|\.db$|^backend\/test/.test(path)),
    [],
  );
  await run(folder, 'tar', '-xzf', tarball);

  const { dependencies, bundleDependencies, bin } = manifestOf(join(folder, 'package'));
  mkdirSync(join(folder, 'node_modules'));
  for (const name of Object.keys(dependencies).filter((other) => !bundleDependencies.includes(other))) {
    const places = createRequire(import.meta.url)
      .resolve.paths(name)
      .map((place) => join(place, name));
    symlinkSync(places.find(existsSync), join(folder, 'node_modules', name));
  }
  await assertDemoWorks(join(folder, 'package', bin['school-pickup']), folder);
});

test('npm installs it from the tarball', REAL_INSTALLS, async (t) => {
  const folder = folderFor(t);
  await assertInstalls(folder, (await pack(folder)).tarball);
});

test('npm installs the last commit from a git URL', REAL_INSTALLS, (t) =>
  assertInstalls(folderFor(t), `git+${pathToFileURL(ROOT)}`),
);

test('a global install from a git URL names the way that works', REAL_INSTALLS, async (t) => {
  const folder = folderFor(t);
  const install = (source) => run(folder, 'npm', 'install', '--global', '--prefix', folder, source);
  const { stderr } = await install(`git+${pathToFileURL(ROOT)}`).then(assert.fail, (error) => error);
  const [, gitUrl, tarball] = /Run: npm pack "(.+)" && npm install --global (\S+)/.exec(stderr);
  await run(folder, 'npm', 'pack', gitUrl);
  await install(tarball);
  await assertDemoWorks(join(folder, 'bin/school-pickup'), folder);
});
