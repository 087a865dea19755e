import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { CLI, commandEnv } from './backend.js';

/**
 * Starts a server as a process of its own, and resolves once it has printed its address. `stop(signal)`
 * resolves with the exit code.
 */
export async function startProcess(args, env, { script = CLI, cwd = env.DATA_DIR } = {}) {
  const child = spawn(process.execPath, [script, ...args], {
    cwd,
    env: commandEnv(env),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  const lines = [];
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (lines.push(line) === 1) resolve(/http:\S+/.exec(line)?.[0]);
    });
    closed.then(([code]) => reject(new Error(`The server left with code ${code} before it was listening.`)));
  });
  return {
    url,
    pid: child.pid,
    output: () => lines.join('\n'),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
