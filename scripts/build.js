// Builds the browser version of the app into mobile/dist, or WEB_DIR.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { filesIn } from './lib/files.js';
import { EXPO_ENV, ROOT, run } from './lib/run.js';
import { writeWebFonts } from './lib/webFonts.js';

const outDir = resolve(process.env.WEB_DIR ?? join(ROOT, 'mobile/dist'));
const stampFile = join(outDir, '.source-hash');

function sourceHash() {
  const folders = ['core/src', 'mobile/app', 'mobile/src', 'mobile/assets', 'mobile/public', 'scripts'];
  const configs = ['app', 'metro', 'postcss'].map((name) => `mobile/${name}.config.js`);
  const files = ['package-lock.json', 'mobile/index.js', ...configs];
  const paths = [
    ...folders.flatMap((name) => filesIn(join(ROOT, name))),
    ...files.map((name) => join(ROOT, name)),
  ];
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_API_URL ?? '');
  for (const path of paths) hash.update(path).update(readFileSync(path));
  return hash.digest('hex');
}

async function precompress(path) {
  const content = readFileSync(path);
  writeFileSync(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
  writeFileSync(`${path}.br`, await promisify(brotliCompress)(content));
}

const hash = sourceHash();
const upToDate = existsSync(stampFile) && readFileSync(stampFile, 'utf8') === hash;

if (!(upToDate && process.argv.includes('--if-changed'))) {
  run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outDir], {
    cwd: join(ROOT, 'mobile'),
    env: EXPO_ENV,
  });
  const page = join(outDir, 'index.html');
  const fonts = await writeWebFonts(outDir);
  const build = `<meta name="build" content="${hash.slice(0, 16)}">`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${build}${fonts}</head>`));
  // Workbox is slow to load, so a start that has nothing to build does without it.
  const { writeServiceWorker } = await import('./lib/serviceWorker.js');
  await writeServiceWorker(outDir);
  await Promise.all(
    filesIn(outDir)
      .filter((path) => /\.(js|html|css)$/.test(path))
      .map(precompress),
  );
  writeFileSync(stampFile, hash);
}
