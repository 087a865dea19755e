import { once } from 'node:events';
import express from 'express';
import { backendFor } from './platforms.js';

/** A relay in front of a platform that answers with `answer(request, response)`. `received` lists its calls. */
export async function relayTo(t, answer, options) {
  const received = [];
  const server = express()
    .use(express.json({ limit: '2mb' }), (request, response) => {
      received.push(`${request.method} ${request.path}`);
      return answer(request, response);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  const platformUrl = `http://127.0.0.1:${server.address().port}/api`;
  return { ...(await backendFor(t, { platformUrl, ...options })), received };
}

/**
 * A relay in front of a real `platform` with some quirks. `quirks` holds, under a name like 'POST /changes',
 * a function of `(body, passOn)` that gives the `[status, body]` to answer with.
 */
export async function relayWithQuirks(t, quirks) {
  const platform = await backendFor(t);
  const relay = await relayTo(t, async ({ method, path, url, headers, body }, response) => {
    async function passOn(sent = body) {
      const reply = await fetch(platform.url + url, {
        method,
        headers: { authorization: headers.authorization ?? '', 'content-type': 'application/json' },
        body: sent && JSON.stringify(sent),
      });
      return [reply.status, await reply.json()];
    }
    const quirk = quirks[`${method} ${path.replace('/api', '')}`] ?? quirks.otherwise;
    const [status, reply] = await (quirk ? quirk(body, passOn) : passOn());
    response.status(status).json(reply);
  });
  return { ...relay, platform };
}
