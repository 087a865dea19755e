// The fixtures come from release 0.1.0: its database, and its replies from that database. Each option in them
// has the version that 0.1.0's app works out for itself.
import assert from 'node:assert/strict';
import { readFileSync, rmSync } from 'node:fs';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { databasePath } from '../src/db/database.js';
import { exampleSchool } from './support/backend.js';
import { PARENT, dismissal, late, planOf, verdicts } from './support/items.js';
import { backendFor } from './support/platforms.js';

const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');
const CALLS_THEN = JSON.parse(fixture('format-1-replies.json'));

async function upgradedBackend(t) {
  const backend = await backendFor(t);
  await backend.stop();
  rmSync(databasePath(backend.dataDir));
  new Database(databasePath(backend.dataDir)).exec(fixture('format-1.sql')).close();
  await backend.restart();
  return backend;
}

/** `now` cut down to the fields that `then` has. A day's version is opaque, so it may differ. */
function asThen(now, then) {
  if (Array.isArray(now)) return now.map((entry, index) => asThen(entry, then[index]));
  if (!now || !then || typeof then !== 'object') return now;
  const part = (name) => (name === 'version' && then.date ? then.version : asThen(now[name], then[name]));
  return Object.fromEntries(Object.keys(then).map((name) => [name, part(name)]));
}

test('a database of 0.1.0 opens whole, and stays so through an import of the same file', async (t) => {
  const backend = await upgradedBackend(t);
  const parent = await backend.signIn(PARENT);
  for (const step of [() => {}, () => backend.importFile(exampleSchool())]) {
    await step();
    for (const { name, input, reply } of CALLS_THEN)
      assert.deepEqual(asThen(await parent(name, input), reply), reply);
  }
  const { optionLabel, usual, alerts } = await planOf(parent);
  assert.deepEqual([optionLabel, usual.optionLabel, alerts], ['Car line', 'Bus 12', []]);
});

test("items as 0.1.0's app sends them still confirm", async (t) => {
  const parent = await (await upgradedBackend(t)).signIn(PARENT);
  const { options } = CALLS_THEN.find(({ name }) => name === 'family').reply;
  const pickup = dismissal({
    baseVersion: (await planOf(parent)).version,
    optionVersion: options.find(({ label }) => label === 'Car line').version,
    carNumber: 'AB12',
  });
  assert.deepEqual(await verdicts(parent, pickup, late()), ['confirmed', 'confirmed']);
});
