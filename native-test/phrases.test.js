import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { LANGUAGES, WATCH_TEXTS, deviceTexts } from '../mobile/plugins/deviceTexts.js';

const FOLDER = new URL('../mobile/plugins/voice/', import.meta.url);
const read = (name) => readFileSync(new URL(name, FOLDER), 'utf8');
const placeholdersIn = (text) => text.match(/\$\{\w+\}/g);

test("every one of Siri's phrases, titles and questions is in each language", () => {
  const swift = readdirSync(FOLDER)
    .filter((name) => name.endsWith('.swift'))
    .map((name) => read(name).replace(/^\s*\/\/.*/gm, ''))
    .join();
  // Texts that a person reads start with a capital, and so does one folder's name.
  const texts = [...swift.matchAll(/"([A-Z][^"\n]*)"/g)]
    .map(([, text]) => text.replace(/\\\((?:\\\.\$|\.)(\w+)\)/g, '$${$1}'))
    .filter((text) => text !== 'Preferences');
  assert.ok(texts.length > 60);
  for (const language of LANGUAGES.filter((code) => code !== 'en')) {
    const { AppShortcuts, Localizable } = deviceTexts(language).siri;
    for (const text of texts) {
      const translated = (text.includes('${applicationName}') ? AppShortcuts : Localizable)[text];
      assert.ok(translated, `"${text}" is missing in ${language}`);
      assert.deepEqual(placeholdersIn(translated), placeholdersIn(text));
    }
  }
});

test("every one of the watch's own phrases is in each language", () => {
  const cases = [...read('../../targets/_shared/Phrase.swift').matchAll(/^ +case (.+)/gm)];
  const names = cases.flatMap(([, list]) => list.split(', '));
  for (const texts of Object.values(WATCH_TEXTS)) assert.deepEqual(Object.keys(texts), names);
});
