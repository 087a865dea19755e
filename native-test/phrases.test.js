import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';

const FOLDER = new URL('../mobile/plugins/voice/', import.meta.url);
const read = (name) => readFileSync(new URL(name, FOLDER), 'utf8');
const placeholdersIn = (text) => text.match(/\$\{\w+\}/g);

test("every one of Siri's phrases, titles and questions has its Spanish", () => {
  const phrases = JSON.parse(read('phrases.json'));
  const swift = readdirSync(FOLDER)
    .filter((name) => name.endsWith('.swift'))
    .map((name) => read(name).replace(/^\s*\/\/.*/gm, ''))
    .join();
  // Texts that a person reads start with a capital, and so does one folder's name.
  const texts = [...swift.matchAll(/"([A-Z][^"\n]*)"/g)]
    .map(([, text]) => text.replace(/\\\((?:\\\.\$|\.)(\w+)\)/g, '$${$1}'))
    .filter((text) => text !== 'Preferences');
  assert.ok(texts.length > 60);
  for (const text of texts) {
    const spanish = phrases[text.includes('${applicationName}') ? 'AppShortcuts' : 'Localizable'][text];
    assert.ok(spanish, `No Spanish for "${text}"`);
    assert.deepEqual(placeholdersIn(spanish), placeholdersIn(text));
  }
});
