// Installs the dependencies when they are missing or older than the lock file.
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './lib/run.js';

const changedAt = (path) => statSync(join(ROOT, path), { throwIfNoEntry: false })?.mtimeMs ?? 0;
const installedAt = changedAt('node_modules/.package-lock.json');
const CLOCK_SLACK_MS = 5000;

if (changedAt('package-lock.json') > installedAt + CLOCK_SLACK_MS) {
  console.log('Installing dependencies. The first time takes a few minutes.');
  run('npm', [installedAt ? 'install' : 'ci', '--include=dev'], { env: { JOBS: 'max' } });
}
