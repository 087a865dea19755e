import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LIST_TEXTS } from '@school-pickup/core/office/texts';
import coreEn from '@school-pickup/core/wording/en';
import coreEs from '@school-pickup/core/wording/es';
import { TEXTS } from '@/texts';
import { OFFICE_TEXTS } from '@/texts/office';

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

const sourcesIn = (...folders) =>
  folders.flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true })
      .filter((name) => name.endsWith('.js'))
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

test.each([
  ['the app', TEXTS.en, TEXTS.es],
  ['core', coreEn, coreEs],
  ["the office's page", OFFICE_TEXTS.en, OFFICE_TEXTS.es],
  ["the office's list", LIST_TEXTS.en, LIST_TEXTS.es],
])('%s has every text in both languages, with the same placeholders', (_name, english, spanish) => {
  expect(shapeOf(spanish)).toEqual(shapeOf(english));
  expect([...flattened(english), ...flattened(spanish)].filter(([, text]) => !text.trim())).toEqual([]);
});

test('every file of texts is registered, and none hides the names of another', () => {
  const names = readdirSync(path.join(ROOT, 'mobile/src/texts'))
    .filter((file) => !['index.js', 'office'].includes(file))
    .flatMap((file) => Object.keys(require(`../src/texts/${file}`).default.en));
  expect(names.sort()).toEqual(Object.keys(TEXTS.en).sort());
});

test('the search for undefined texts reads plain keys, choices and templates', () => {
  const source =
    "t('about.title'); t(kind === 'late' ? 'no.first' : 'no.second'); t(`no.${name}`, { a: 'b' })";
  expect(undefinedKeys(keysUsed([source], '\\bt'), TEXTS.en)).toEqual([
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
  const forOffice = undefinedKeys(usedIn('mobile/src/components/office'), TEXTS.en);
  expect(undefinedKeys(used, TEXTS.en).sort()).toEqual(forOffice.sort());
  expect(undefinedKeys(forOffice, OFFICE_TEXTS.en)).toEqual([]);
});

test("every use of core's wording is defined", () => {
  const used = keysUsed(sourcesIn('core/src', 'backend/src', 'mobile/app', 'mobile/src'), 'wording\\.t');
  expect(used.length).toBeGreaterThan(30);
  expect(undefinedKeys(used, coreEn)).toEqual([]);
});

test('every problem that core can raise has its sentence', () => {
  const codes = sourcesIn('core/src').flatMap((source) =>
    [...source.matchAll(/(?:code: |new Refusal\(\d+, )'(\w+)'/g)].map(([, code]) => `problem.${code}`),
  );
  expect(codes.length).toBeGreaterThan(30);
  expect(undefinedKeys(codes, coreEn)).toEqual([]);
});
