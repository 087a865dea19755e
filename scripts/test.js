// Lint, then every test, quickest first. `npm test -- PART...` runs only those parts.
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { ensureChromium } from '../e2e/support/chromium.js';
import { exportPhones } from './lib/exportPhones.js';
import { filesIn } from './lib/files.js';
import { EXPO_ENV, ROOT, run } from './lib/run.js';

// Browsers and bundlers use more than a core each.
const WORKERS = Math.max(1, Math.floor(availableParallelism() / 2));

function nodeTests(...folders) {
  const files = folders
    .flatMap((folder) => filesIn(join(ROOT, folder)))
    .filter((path) => path.endsWith('.test.js'));
  run(process.execPath, ['--test', '--test-reporter=spec', `--test-concurrency=${WORKERS}`, ...files], {
    env: EXPO_ENV,
  });
}

const buildWeb = () => run(process.execPath, ['scripts/build.js', '--if-changed']);

const PARTS = {
  lint: () => run('npm', ['run', 'lint']),
  core: () => nodeTests('core/test'),
  backend() {
    buildWeb();
    nodeTests('backend/test');
  },
  phones: () => run('npx', ['jest', `--maxWorkers=${WORKERS}`], { cwd: join(ROOT, 'mobile'), env: EXPO_ENV }),
  native() {
    exportPhones();
    nodeTests('native-test');
  },
  browser() {
    buildWeb();
    ensureChromium();
    nodeTests('e2e', 'journeys');
  },
};

const asked = process.argv.slice(2);
for (const name of asked.length ? asked : Object.keys(PARTS)) {
  if (!PARTS[name]) throw new Error(`Unknown part ${name}. The parts are ${Object.keys(PARTS).join(', ')}.`);
  console.log(`\n== ${name}`);
  PARTS[name]();
}
