import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { filesIn } from './files.js';
import { EXPO_ENV, ROOT, run } from './run.js';

/** Exports the iOS and Android bundles, and gives each one's size in bytes. */
export function exportPhones() {
  const outDir = mkdtempSync(join(tmpdir(), 'school-pickup-export-'));
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  run('npx', ['expo', 'export', '-p', 'ios', '-p', 'android', '--output-dir', outDir, ...bytecode], {
    cwd: join(ROOT, 'mobile'),
    // These bundles are only measured, but a release bundle is refused without a backend's address.
    env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: 'https://pickup.example.org' },
  });
  const sizeOf = (platform) =>
    filesIn(join(outDir, '_expo/static/js', platform)).reduce((sum, path) => sum + statSync(path).size, 0);
  const sizes = { ios: sizeOf('ios'), android: sizeOf('android') };
  // A text and a property's name, both of which bytecode keeps as they are written.
  const withOffice = filesIn(join(outDir, '_expo/static/js')).some((path) =>
    /Find a pupil|changedSince/.test(readFileSync(path, 'latin1')),
  );
  rmSync(outDir, { recursive: true });
  if (withOffice) throw new Error("A phone's bundle holds part of the office's page.");
  return sizes;
}
