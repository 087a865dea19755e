import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { filesIn } from './files.js';
import { EXPO_ENV, run } from './run.js';
import { writeServiceWorker } from './serviceWorker.js';

async function precompress(path) {
  const content = readFileSync(path);
  writeFileSync(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
  writeFileSync(`${path}.br`, await promisify(brotliCompress)(content));
}

/** Builds an Expo project for the browser, installable and compressed. `makeHead` gives HTML for its page's head. */
export async function buildWeb(projectDir, outDir, makeHead = () => '') {
  run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outDir], {
    cwd: projectDir,
    // Exports become plain values and not getters, which is 130 KB less to parse. No module here reassigns one.
    env: { ...EXPO_ENV, EXPO_UNSTABLE_LIVE_BINDINGS: 'false' },
  });
  const page = join(outDir, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${await makeHead()}</head>`));
  await writeServiceWorker(outDir);
  await Promise.all(
    filesIn(outDir)
      .filter((path) => /\.(js|html|css)$/.test(path))
      .map(precompress),
  );
}
