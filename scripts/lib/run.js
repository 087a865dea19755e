import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command to its end in view of the user, and stops this script if it fails. */
export function run(command, args, { cwd = ROOT, env } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
    // npm and npx are batch files on Windows.
    shell: process.platform === 'win32' && command.startsWith('np'),
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}
