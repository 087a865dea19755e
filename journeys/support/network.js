import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { eventually } from './eventually.js';

// A reply that breaks off. Chromium would quietly repeat a request that got no bytes back at all.
const BROKEN = { status: 200, headers: { 'content-length': 2 }, body: '{' };

async function forward(backendUrl, { url, method, headers }, body) {
  const outgoing = http.request(backendUrl, { path: url, method, headers, agent: false }).end(body);
  const [reply] = await once(outgoing, 'response');
  return { status: reply.statusCode, headers: reply.headers, body: await buffer(reply) };
}

/**
 * The network between the app and the backend: a proxy that a journey can make misbehave.
 * A `route` is the start of a method and a path under /api, as in 'POST /changes', 'DELETE /requests' or 'GET'.
 * Each fault strikes the next matching request, or the next `times` of them, until `mend()`.
 */
export async function startNetwork(backendUrl) {
  const seen = [];
  let faults = [];
  let connected = true;

  async function replyTo(request) {
    const body = await buffer(request);
    const send = () => forward(backendUrl, request, body);
    if (!request.url.startsWith('/api/')) return send();
    if (!connected) return BROKEN;
    const line = `${request.method} ${request.url.slice('/api'.length)}`;
    seen.push({ line, body: body.length ? JSON.parse(body) : undefined });
    const fault = faults.find(({ route, times }) => times > 0 && line.startsWith(route));
    if (!fault) return send();
    fault.times -= 1;
    return fault.strike(send);
  }

  const server = http.createServer(async (request, response) => {
    const { status, headers, body } = await replyTo(request).catch(() => BROKEN);
    response.writeHead(status, { ...headers, connection: 'close' }).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const add = (route, strike, { times = 1 } = {}) => void faults.push({ route, strike, times });

  function hold(route, strike) {
    let reached = false;
    let release;
    const released = new Promise((resolve) => (release = resolve));
    function wait() {
      reached = true;
      return released;
    }
    add(route, (send) => strike(send, wait));
    return { release, reached: () => eventually(() => assert.ok(reached, `The app sent no ${route}.`)) };
  }

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    /** The bodies of the matching requests that the app has sent. */
    sent: (route) => seen.filter(({ line }) => line.startsWith(route)).map(({ body }) => body),
    loseRequest: (route, options) => add(route, () => BROKEN, options),
    loseReply: (route, options) => add(route, (send) => send().then(() => BROKEN), options),
    delay: (route, millis, options) => add(route, (send) => pause(millis).then(send), options),
    /** Answers in the backend's place. */
    answer(route, status, { body = {}, ...options } = {}) {
      const headers = { 'content-type': 'application/json' };
      add(route, () => ({ status, headers, body: JSON.stringify(body) }), options);
    },
    holdRequest: (route) => hold(route, (send, wait) => wait().then(send)),
    holdReply: (route) => hold(route, (send, wait) => send().finally(wait)),
    mend: () => void (faults = []),
    setConnected: (value) => void (connected = value),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
