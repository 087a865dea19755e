import assert from 'node:assert/strict';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { startBackend, tempDir } from './support/backend.js';

const FILES = { 'index.html': '<p>The app</p>', '_expo/app-1a2b.js': 'start()', 'sw.js': 'save()' };
const folder = tempDir();
// npx and version managers install under dot folders.
const webDir = join(folder, '.npm', 'dist');
let backend;

before(async () => {
  mkdirSync(join(webDir, '_expo'), { recursive: true });
  for (const [name, content] of Object.entries(FILES)) {
    writeFileSync(join(webDir, name), content);
    writeFileSync(join(webDir, `${name}.br`), brotliCompressSync(content));
    writeFileSync(join(webDir, `${name}.gz`), gzipSync(content));
  }
  writeFileSync(join(webDir, '../outside.txt'), 'private');
  backend = await startBackend({ webDir });
});
after(() => backend.close().then(() => rmSync(folder, { recursive: true })));

async function get(path, encodings = 'gzip, br') {
  const response = await fetch(backend.url + path, { headers: { 'Accept-Encoding': encodings } });
  const header = (name) => response.headers.get(name);
  return { status: response.status, body: await response.text(), header };
}

test("every screen's address gets the page, which is never cached blindly", async () => {
  for (const path of ['/', '/parent/day/2027-03-09?child=c.1', '/auth/sign-in/']) {
    const { body, header } = await get(path);
    assert.deepEqual([body, header('Cache-Control')], [FILES['index.html'], 'no-cache']);
    assert.match(header('Content-Type'), /^text\/html/);
  }
});

test('the service worker is never cached blindly, so an upgrade is noticed', async () => {
  const { body, header } = await get('/sw.js');
  assert.deepEqual([body, header('Cache-Control')], ['save()', 'no-cache']);
  assert.match(header('Content-Type'), /javascript/);
});

test('hashed files are immutable and come precompressed', async () => {
  for (const [accepted, used] of [
    ['gzip, br', 'br'],
    ['gzip', 'gzip'],
    ['identity', null],
  ]) {
    const { body, header } = await get('/_expo/app-1a2b.js', accepted);
    assert.deepEqual([body, header('Content-Encoding')], ['start()', used]);
    assert.match(header('Cache-Control'), /immutable/);
  }
});

test('a missing file, a path outside the build and an unknown call are 404, not the page', async () => {
  for (const path of ['/_expo/old.js', '/..%2Foutside.txt', '/api/nothing', '/api']) {
    const { status, body, header } = await get(path);
    assert.deepEqual(
      [status, JSON.parse(body).code, header('Cache-Control')],
      [404, 'not_found', 'no-store'],
    );
  }
});

test("the content policy allows only the app's own scripts, and works over plain http", async () => {
  const policy = (await get('/')).header('Content-Security-Policy').split(';');
  for (const directive of ["default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"])
    assert.ok(policy.includes(directive));
  assert.ok(!policy.includes('upgrade-insecure-requests'));
});

test('health needs no token, and API replies are never stored', async () => {
  const { status, header } = await get('/api/health');
  assert.deepEqual([status, header('Cache-Control')], [200, 'no-store']);
});
