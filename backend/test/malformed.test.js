import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { CALLS } from '@school-pickup/core/api/calls';
import fc from 'fast-check';
import { bodyLimit } from '../src/middleware/readInput.js';
import { inputPlace } from '../src/schemas/calls.schema.js';
import { PARENT, validInputs } from './support/items.js';
import { SERVERS } from './support/platforms.js';

const SEEDED = { seed: 20270309, numRuns: 40 };
const BODY_CALLS = Object.keys(CALLS).filter((name) => inputPlace(name) === 'body');

const oddText = fc.constantFrom(
  '',
  '.',
  '..',
  '__proto__',
  'constructor',
  '\u0000',
  '{{x}}',
  '$t(am)',
  '9'.repeat(3000),
);
const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  oddText,
  fc.constantFrom({ toString: 1 }, [[]], '\ud800', -1, null),
);

/** `value` with one part of it, at any depth, replaced by junk. */
function spoiled(value) {
  if (typeof value !== 'object') return junk;
  const inside = Object.keys(value).map((key) =>
    spoiled(value[key]).map((part) => Object.assign(structuredClone(value), { [key]: part })),
  );
  return fc.oneof(junk, ...inside.map((arbitrary) => ({ arbitrary, weight: 4 })));
}

for (const [serverName, start] of Object.entries(SERVERS)) {
  describe(`malformed requests to the ${serverName}`, () => {
    let backend, token;
    before(async () => {
      backend = await start();
      ({ token } = await backend.signIn(PARENT));
    });
    after(() => backend.close());

    async function send(name, { tail = '', body, headers }) {
      const { method, path } = CALLS[name];
      const response = await fetch(`${backend.url}/api${path.replace(':id', 'r')}${tail}`, {
        method,
        body,
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers },
      });
      return {
        status: response.status,
        ...(await response.json().then(({ code, message }) => ({ code, message }))),
      };
    }

    function assertRefused({ status, code, message }) {
      assert.ok(status >= 400 && status < 500, `status ${status}`);
      assert.ok(code && message);
    }

    for (const name of BODY_CALLS) {
      it(`${name}: a body of the wrong form is a 4xx`, async () => {
        const valid = JSON.stringify(validInputs()[name]);
        const bodies = fc.oneof(
          fc.uint8Array(),
          fc.json({ maxDepth: 2 }),
          fc.nat(valid.length - 1).map((length) => valid.slice(0, length)),
        );
        await fc.assert(
          fc.asyncProperty(bodies, async (body) => assertRefused(await send(name, { body }))),
          SEEDED,
        );
        for (const headers of [
          { 'Content-Type': 'text/plain' },
          { 'Content-Type': 'application/json; charset=koi8-r' },
          ...['gzip', 'br', 'zip'].map((encoding) => ({ 'Content-Encoding': encoding })),
        ]) {
          assertRefused(await send(name, { body: valid, headers }));
        }
        assertRefused(
          await send(name, {
            body: `{"items":${'['.repeat(bodyLimit(name) / 4)}${']'.repeat(bodyLimit(name) / 4)}}`,
          }),
        );
        const flood = JSON.stringify({
          [Object.keys(validInputs()[name]).at(-1)]: Array(bodyLimit(name) / 4).fill(0),
        });
        assert.equal((await send(name, { body: flood })).code, 'too_many_items');
        assert.equal((await send(name, { body: valid.padEnd(bodyLimit(name) + 1) })).code, 'body_too_large');
      });

      it(`${name}: junk in one field is never a 5xx`, () =>
        fc.assert(
          fc.asyncProperty(spoiled(validInputs()[name]), async (input) => {
            const reply = await send(name, { body: JSON.stringify(input) });
            if (reply.status !== 200) assertRefused(reply);
          }),
          { ...SEEDED, numRuns: name.endsWith('Changes') ? 150 : 40 },
        ));
    }

    for (const name of Object.keys(CALLS).filter((call) => !BODY_CALLS.includes(call))) {
      it(`${name}: junk in the address or the token is never a 5xx`, async () => {
        const valid = validInputs()[name] ?? { extra: '' };
        const query = fc
          .tuple(
            fc.constantFrom(...Object.keys(valid)),
            fc.array(fc.oneof(oddText, fc.string()), { maxLength: 2 }),
          )
          .map(([field, values]) => [
            ...Object.entries(valid).filter(([key]) => key !== field),
            ...values.map((value) => [field, value]),
          ]);
        await fc.assert(
          fc.asyncProperty(query, fc.stringMatching(/^[!-~]+$/), async (pairs, badToken) => {
            const tail = `?${new URLSearchParams(pairs)}`;
            assertRefused(await send(name, { tail, headers: { Authorization: `Bearer ${badToken}` } }));
            if (name === 'signOut') return;
            const reply = await send(name, { tail });
            if (reply.status !== 200) assertRefused(reply);
          }),
          { ...SEEDED, numRuns: 20 },
        );
        for (const tail of ['%', '%E0%A4%A', '%00', '%2F..%2F..%2Fsession', '/more'])
          assertRefused(await send(name, { tail }));
      });
    }
  });
}
