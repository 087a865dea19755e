import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { requestFor } from '@school-pickup/core/api/calls';
import axios from 'axios';
import { readSettings } from '../../src/config/settings.js';
import { withDatabase } from '../../src/db/database.js';
import { startServer } from '../../src/server.js';
import { importSchoolFile } from '../../src/services/import.service.js';
import { checkSchoolFile } from '../../src/services/schoolFile.service.js';

export const CLI = fileURLToPath(new URL('../../src/cli.js', import.meta.url));
export const EXAMPLE_PATH = fileURLToPath(
  new URL('../../../core/test/fixtures/example-school.json', import.meta.url),
);

export const exampleSchool = () => JSON.parse(readFileSync(EXAMPLE_PATH, 'utf8'));

export const tempDir = () => mkdtempSync(join(tmpdir(), 'school-pickup-'));

/** The settings of a command under test: none of the developer's own, and cheap hashes. */
export const commandEnv = (env) => ({ PATH: process.env.PATH, PORT: '0', BCRYPT_COST: '4', ...env });

/** Runs the real command. Resolves with `{stdout, stderr}`, or rejects with them and the exit `code`. */
export const runCli = (dataDir, args, env) =>
  promisify(execFile)(process.execPath, [CLI, ...args], {
    cwd: dataDir,
    env: commandEnv({ DATA_DIR: dataDir, ...env }),
    maxBuffer: Infinity,
  });

/** Gives `send(callName, input, token)`, which resolves with the axios response whatever its status. */
export function apiClient(config) {
  const http = axios.create({ validateStatus: null, proxy: false, ...config });
  return (name, input, token) =>
    http.request({ ...requestFor(name, input), headers: token ? { Authorization: `Bearer ${token}` } : {} });
}

/** Signs in, and gives `call(callName, input)`, which resolves with the reply's body. */
export async function signInWith(send, email, password) {
  const { status, data } = await send('signIn', { email, password });
  if (status !== 200) throw new Error(`Signing in as ${email} gave ${status} ${data.code}`);
  const call = async (name, input) => (await send(name, input, data.token)).data;
  return Object.assign(call, { token: data.token, accountId: data.accountId });
}

/** A backend in this process, on a free port and a folder of its own. Its clock starts at `now` and runs. */
export async function startBackend({
  file = exampleSchool(),
  now = '2027-03-09T14:00:00Z',
  ...serverOptions
} = {}) {
  const dataDir = tempDir();
  let offset;
  const setNow = (iso) => {
    offset = Date.parse(iso) - Date.now();
  };
  setNow(now);
  const settings = {
    ...readSettings(commandEnv({ DATA_DIR: dataDir, WEB_DIR: process.env.WEB_DIR ?? '' })),
    now: () => Date.now() + offset,
    log: () => {},
    ...serverOptions,
  };
  const importFile = (content, options) =>
    withDatabase(dataDir, { create: true }, (db) =>
      importSchoolFile(db, checkSchoolFile(content), { ...settings, yes: true, ...options }),
    );
  if (!settings.platformUrl) await importFile(file);

  let server = await startServer(settings);
  // No connection is kept, so that none outlives a restart.
  const send = apiClient({ baseURL: `${server.url}/api`, headers: { Connection: 'close' } });
  const passwordOf = (email) => file.accounts.find((account) => account.email === email)?.password;
  let stopping;
  const stop = () => (stopping ??= server.close());
  return {
    url: server.url,
    dataDir,
    setNow,
    importFile,
    send,
    signIn: (email, password = passwordOf(email)) => signInWith(send, email, password),
    stop,
    async restart() {
      await stop();
      server = await startServer({ ...settings, port: server.port });
      stopping = null;
    },
    cli: async (...args) =>
      (await runCli(dataDir, args, { PUBLIC_URL: settings.publicUrl, SMTP_URL: settings.smtpUrl })).stdout,
    async close() {
      await stop();
      rmSync(dataDir, { recursive: true });
    },
  };
}
