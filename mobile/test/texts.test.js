import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { APP_TEXTS, LANGUAGES, WORDING_TEXTS } from '@school-pickup/core/languages/index';
import * as schoolTexts from '@school-pickup/core/languages/school';
import { LANGUAGES as FOLDERS } from '../plugins/deviceTexts';

const ROOT = path.join(__dirname, '../..');

const flattened = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattened(value, `${prefix}${name}.`),
  );

/** Each key with the placeholders of its text. */
const shapeOf = (texts) =>
  Object.fromEntries(
    flattened(texts).map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
  );

/** The code in these folders, without the texts themselves. */
const sourcesIn = (...folders) =>
  folders.flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true })
      .filter((name) => name.endsWith('.js') && !name.startsWith('languages'))
      .map((name) => readFileSync(path.join(ROOT, folder, name), 'utf8')),
  );

/** The keys in the first argument of each call. A `${…}` in one stands for any name. */
const keysUsed = (sources, call) =>
  sources
    .flatMap((source) => [...source.matchAll(new RegExp(`${call}\\(((?:[^(),\`]|\`[^\`]*\`)*)`, 'g'))])
    .flatMap(([, argument]) => [...argument.matchAll(/(?:^|[?:])\s*(?:'([\w.]+)'(?!\s*[=!]=)|`([^`]+)`)/g)])
    .map(([, plain, template]) => plain ?? template);

function undefinedKeys(used, texts) {
  const defined = flattened(texts).map(([key]) => key.replace(/_(one|other)$/, ''));
  return used.filter((key) => {
    const pattern = new RegExp(`^${key.replaceAll('.', '\\.').replace(/\$\{.*?\}/g, '.+')}$`);
    return !defined.some((candidate) => pattern.test(candidate));
  });
}

test.each(Object.entries({ APP_TEXTS, WORDING_TEXTS, ...schoolTexts }))(
  '%s has every text in each language, with the same placeholders',
  (_name, texts) => {
    expect(Object.keys(texts).sort()).toEqual(FOLDERS);
    for (const language of LANGUAGES) expect(shapeOf(texts[language])).toEqual(shapeOf(texts.en));
    expect(flattened(texts).filter(([, text]) => !text.trim())).toEqual([]);
  },
);

test.each([
  ['app', APP_TEXTS],
  ['office', schoolTexts.OFFICE_TEXTS],
])('every file of %s texts is listed, and none hides the names of another', (name, texts) => {
  const folder = path.join(ROOT, 'core/src/languages/en', name);
  const names = readdirSync(folder)
    .filter((file) => file !== 'index.js')
    .flatMap((file) => Object.keys(require(path.join(folder, file)).default));
  expect(names.sort()).toEqual(Object.keys(texts.en).sort());
});

test('the search for undefined texts reads plain keys, choices and templates', () => {
  const source =
    "t('about.title'); t(kind === 'late' ? 'no.first' : 'no.second'); t(`no.${name}`, { a: 'b' })";
  expect(undefinedKeys(keysUsed([source], '\\bt'), APP_TEXTS.en)).toEqual([
    'no.first',
    'no.second',
    'no.${name}',
  ]);
});

test('every text that the app uses is defined', () => {
  const usedIn = (...folders) => keysUsed(sourcesIn(...folders), '(?<![\\w.])(?:i18n\\.)?t');
  const used = usedIn('mobile/app', 'mobile/src');
  expect(used.length).toBeGreaterThan(200);
  // Only the office's page loads the office's texts, so nothing else may use one.
  const forOffice = undefinedKeys(usedIn('mobile/src/components/office'), APP_TEXTS.en);
  expect(undefinedKeys(used, APP_TEXTS.en).sort()).toEqual(forOffice.sort());
  expect(undefinedKeys(forOffice, schoolTexts.OFFICE_TEXTS.en)).toEqual([]);
});

test("every use of core's wording is defined", () => {
  const used = keysUsed(sourcesIn('core/src', 'backend/src', 'mobile/app', 'mobile/src'), 'wording\\.t');
  expect(used.length).toBeGreaterThan(30);
  expect(undefinedKeys(used, WORDING_TEXTS.en)).toEqual([]);
});

test('every problem that core can raise has its sentence', () => {
  const codes = sourcesIn('core/src').flatMap((source) =>
    [...source.matchAll(/(?:code: |new Refusal\(\d+, )'(\w+)'/g)].map(([, code]) => `problem.${code}`),
  );
  expect(codes.length).toBeGreaterThan(30);
  expect(undefinedKeys(codes, WORDING_TEXTS.en)).toEqual([]);
});
