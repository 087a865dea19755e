// Builds the browser version of the app into mobile/dist, or WEB_DIR.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { filesIn } from './lib/files.js';
import { ROOT } from './lib/run.js';

const outDir = resolve(process.env.WEB_DIR ?? join(ROOT, 'mobile/dist'));
const stampFile = join(outDir, '.source-hash');

function sourceHash() {
  const folders = ['core/src', 'mobile/app', 'mobile/src', 'mobile/assets', 'mobile/public', 'scripts'];
  const configs = ['app', 'babel', 'metro', 'postcss'].map((name) => `mobile/${name}.config.js`);
  const files = ['package-lock.json', 'mobile/index.js', ...configs];
  const paths = [
    ...folders.flatMap((name) => filesIn(join(ROOT, name))),
    ...files.map((name) => join(ROOT, name)),
  ];
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_API_URL ?? '');
  for (const path of paths) hash.update(path).update(readFileSync(path));
  return hash.digest('hex');
}

const hash = sourceHash();
const upToDate = existsSync(stampFile) && readFileSync(stampFile, 'utf8') === hash;

if (!(upToDate && process.argv.includes('--if-changed'))) {
  // Workbox and the font cutter are slow to load, so a start that has nothing to build does without them.
  const { buildWeb } = await import('./lib/buildWeb.js');
  const { writeWebFonts } = await import('./lib/webFonts.js');
  const build = `<meta name="build" content="${hash.slice(0, 16)}">`;
  await buildWeb(join(ROOT, 'mobile'), outDir, async () => build + (await writeWebFonts(outDir)));
  writeFileSync(stampFile, hash);
}
