import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { describe, it } from 'node:test';
import { createSampleAdapter } from '@school-pickup/core/sample/adapter';
import { CALL_SCHEMAS } from '../../src/schemas/calls.schema.js';
import { Problem } from '../../src/schemas/records.schema.js';
import { apiClient, exampleSchool, signInWith, startBackend, tempDir } from './backend.js';

function startSample() {
  let now = Date.parse('2027-03-09T14:00:00Z');
  const adapter = createSampleAdapter(exampleSchool(), {
    newId: randomUUID,
    now: () => now,
    emailAvailable: false,
  });
  return { send: apiClient({ adapter }), setNow: (iso) => (now = Date.parse(iso)), close() {} };
}

async function startRelay() {
  const platform = await startBackend();
  const relay = await startBackend({ platformUrl: `${platform.url}/api` });
  return { ...relay, platform, setNow: platform.setNow, close: () => relay.close().then(platform.close) };
}

export const SERVERS = { 'built-in platform': startBackend, relay: startRelay };
const PLATFORMS = { 'sample adapter': startSample, ...SERVERS };

/** Holds every reply to the schemas that the OpenAPI file is made from. */
const checked = (send) => async (name, input, token) => {
  const response = await send(name, input, token);
  assert.ifError(
    (response.status === 200 ? CALL_SCHEMAS[name].reply : Problem).safeParse(response.data).error,
  );
  return response;
};

/** Runs one test against a fresh copy of each platform. `test` gets `{send, signIn, setNow}`. */
export function onEveryPlatform(title, test) {
  describe(title, () => {
    for (const [name, start] of Object.entries(PLATFORMS)) {
      it(name, async (t) => {
        const platform = await start();
        t.after(platform.close);
        const send = checked(platform.send);
        const passwordOf = (email) =>
          exampleSchool().accounts.find((account) => account.email === email).password;
        const signIn = (email, password = passwordOf(email)) => signInWith(send, email, password);
        await test({ send, signIn, setNow: platform.setNow });
      });
    }
  });
}

/** A backend that is closed when the test `t` ends. */
export async function backendFor(t, options) {
  const backend = await startBackend(options);
  t.after(backend.close);
  return backend;
}

/** An empty folder that is removed when the test `t` ends. */
export function folderFor(t) {
  const folder = tempDir();
  t.after(() => rmSync(folder, { recursive: true }));
  return folder;
}
