import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createPlatform } from '../../src/platform/index.js';
import { createMemoryStore } from '../../src/platform/memoryStore.js';

/** The example family's calls at 10:00 on Tuesday 9 March 2027 in New York, or at another `time`. */
export function exampleParent({ time = '2027-03-09T15:00Z', edit = () => {} } = {}) {
  const file = JSON.parse(readFileSync(new URL('../fixtures/example-school.json', import.meta.url)));
  edit(file);
  const now = () => Date.parse(time);
  const platform = createPlatform({ store: createMemoryStore(file), newId: randomUUID, now });
  return Object.fromEntries(
    Object.entries(platform).map(([name, call]) => [name, (input) => call('parent@example.org', input)]),
  );
}
