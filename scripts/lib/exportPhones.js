import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { filesIn } from './files.js';
import { EXPO_ENV, ROOT, run } from './run.js';

// These bundles are never run, but a release bundle is refused without a backend's address.
export const RELEASE_ENV = { ...EXPO_ENV, EXPO_PUBLIC_API_URL: 'https://pickup.example.org' };

/** Checks that the iOS and Android bundles can be made, and that they hold nothing of the office's page. */
export function exportPhones() {
  const outDir = mkdtempSync(join(tmpdir(), 'school-pickup-export-'));
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  run('npx', ['expo', 'export', '-p', 'ios', '-p', 'android', '--output-dir', outDir, ...bytecode], {
    cwd: join(ROOT, 'mobile'),
    env: RELEASE_ENV,
  });
  // A text and a property's name, both of which bytecode keeps as they are written.
  const withOffice = filesIn(join(outDir, '_expo/static/js')).some((path) =>
    /Find a pupil|notRiding/.test(readFileSync(path, 'latin1')),
  );
  rmSync(outDir, { recursive: true });
  if (withOffice) throw new Error("A phone's bundle holds part of the office's page.");
}
