import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { startBackend, tempDir } from '../../backend/test/support/backend.js';
import { WATCH_TEXTS } from '../../mobile/plugins/deviceTexts.js';

export const PARENT = { email: 'parent@example.org', password: 'example-parent-1' };

export const OLD_SUMMARY = JSON.parse(
  readFileSync(new URL('../support/summary-0.1.0.json', import.meta.url)),
);

/**
 * The watch's network, which a test can break. `offline` drops every call. `onChanges(forward)` stands
 * between `POST /changes` and the backend, and gives the `{status, body}` to reply with, or null to drop it.
 */
async function startNetwork(backendUrl) {
  const network = { offline: false, sends: 0, onChanges: (forward) => forward() };
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const body = (await text(request)) || undefined;
    async function forward() {
      const kept = { authorization: headers.authorization ?? '', 'content-type': 'application/json' };
      const reply = await fetch(backendUrl + url, { method, body, headers: kept });
      return { status: reply.status, body: await reply.text() };
    }
    const isSend = !network.offline && method === 'POST' && url === '/api/changes';
    if (isSend) network.sends += 1;
    const reply = !network.offline && (await (isSend ? network.onChanges(forward) : forward()));
    if (reply) response.writeHead(reply.status, { connection: 'close' }).end(reply.body);
    else response.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(network, { server, url: `http://127.0.0.1:${server.address().port}` });
}

/** The real backend and the watch's compiled logic, with no phone. `tap(action, values)` gives the screen. */
export async function startWatch(t, { language = 'en', signedIn = true, address } = {}) {
  const backend = await startBackend();
  const network = await startNetwork(backend.url);
  const folder = tempDir();
  let app;
  let screens;
  function launch() {
    app?.kill('SIGKILL');
    app = spawn(
      process.env.WATCH_DRIVER,
      [address ?? network.url, folder, language, JSON.stringify(WATCH_TEXTS)],
      {
        stdio: ['pipe', 'pipe', 'inherit'],
      },
    );
    screens = createInterface(app.stdout)[Symbol.asyncIterator]();
  }
  async function tap(action, values) {
    app.stdin.write(`${JSON.stringify({ action, ...values })}\n`);
    return JSON.parse((await screens.next()).value ?? 'null');
  }
  t.after(async () => {
    app.kill();
    network.server.close();
    await backend.close();
    rmSync(folder, { recursive: true });
  });
  launch();
  if (signedIn) await tap('signIn', PARENT);
  return { backend, network, folder, tap, relaunch: launch };
}
