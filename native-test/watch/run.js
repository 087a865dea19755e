// `npm run test:watch`: parses every Swift file, compiles those that need only Foundation, and runs them.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT, run } from '../../scripts/lib/run.js';

const swiftc = process.env.SWIFTC || 'swiftc';
if (spawnSync(swiftc, ['--version']).status !== 0) {
  console.error(
    `No Swift compiler runs as "${swiftc}". Put swiftc 6 or later on PATH, or name it in SWIFTC.`,
  );
  process.exit(1);
}

const filesIn = (folder, ending = '.swift') =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((name) => name.endsWith(ending))
    .map((name) => join(ROOT, folder, name));

const all = [...filesIn('mobile/targets'), ...filesIn('mobile/plugins')];
// App groups exist only on Apple's systems.
const compiled = all.filter(
  (file) => /_shared|Logic|VoiceLinks/.test(file.slice(ROOT.length)) && !file.endsWith('SharedFolder.swift'),
);

const folder = mkdtempSync(join(tmpdir(), 'school-pickup-watch-'));
process.on('exit', () => rmSync(folder, { recursive: true }));
const driver = join(folder, 'driver');
const common = ['-swift-version', '5', '-parse-as-library', '-warnings-as-errors'];

run(swiftc, [...common, '-parse', ...all]);
run(swiftc, [...common, '-wmo', ...compiled, ...filesIn('native-test/watch'), '-o', driver]);
console.log(`Parsed ${all.length} Swift files and compiled ${compiled.length} of them.`);
run(process.execPath, ['--test', '--test-reporter=spec', ...filesIn('native-test/watch', '.check.js')], {
  env: { WATCH_DRIVER: driver },
});
