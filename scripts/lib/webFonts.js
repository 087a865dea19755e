import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { filesIn } from './files.js';
import { INTER_WEIGHTS, LATIN } from './fonts.js';
import { ROOT } from './run.js';

const ICONS = join(ROOT, 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons');

/** `[name, codePoint]` for every icon whose name stands as a string somewhere in the app. A few spare ones cost little. */
function usedIcons() {
  const glyphs = JSON.parse(readFileSync(join(ICONS, 'glyphmaps/Ionicons.json'), 'utf8'));
  const sources = ['mobile/app', 'mobile/src'].flatMap((folder) => filesIn(join(ROOT, folder)));
  const words = sources.flatMap(
    (path) => readFileSync(path, 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [],
  );
  return [...new Set(words)]
    .filter((word) => Object.hasOwn(glyphs, word))
    .map((name) => [name, glyphs[name]]);
}

/** Writes small WOFF2 files into the web build, and gives the HTML that loads them. */
export async function writeWebFonts(outDir) {
  const icons = usedIcons();
  const faces = [
    ...Object.entries(INTER_WEIGHTS).map(([weight, name]) => ({
      source: join(ROOT, `mobile/assets/fonts/Inter-${name}.ttf`),
      text: LATIN,
      rule: `font-family:Inter;font-weight:${weight};font-display:swap`,
    })),
    {
      source: join(ICONS, 'Fonts/Ionicons.ttf'),
      text: String.fromCodePoint(...icons.map(([, codePoint]) => codePoint)),
      rule: 'font-family:Ionicons;font-display:block',
    },
  ];
  mkdirSync(join(outDir, 'fonts'), { recursive: true });
  let links = '';
  let rules = '';
  for (const { source, text, rule } of faces) {
    const font = await subsetFont(readFileSync(source), text, {
      targetFormat: 'woff2',
      keepFeatures: ['kern'],
    });
    const url = `/fonts/${createHash('sha256').update(font).digest('hex').slice(0, 16)}.woff2`;
    writeFileSync(join(outDir, url), font);
    links += `<link rel="preload" as="font" type="font/woff2" href="${url}" crossorigin>`;
    rules += `@font-face{${rule};src:url(${url})}`;
  }
  for (const [name, codePoint] of icons)
    rules += `[data-icon=${name}]::before{content:"\\${codePoint.toString(16)}"}`;
  return `${links}<style>${rules}</style>`;
}
