import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { openApiDocument } from '../src/schemas/openapi.js';

const text = readFileSync(new URL('../../docs/openapi.json', import.meta.url), 'utf8');

test('docs/openapi.json is what the schemas give', () => {
  assert.deepEqual(JSON.parse(text), openApiDocument(), 'It is stale. Run: npm run openapi -w backend');
});

test('every reference in it leads to a schema', () => {
  const names = [...text.matchAll(/"\$ref": "([^"]+)"/g)].map(([, ref]) =>
    ref.replace('#/components/schemas/', ''),
  );
  assert.deepEqual(new Set(names), new Set(Object.keys(JSON.parse(text).components.schemas)));
});
