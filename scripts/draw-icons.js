// Redraws the phones' icons in mobile/assets/icons, and the installed browser app's in mobile/public/icons.
import { join } from 'node:path';
import { launchChromium } from '../e2e/support/chromium.js';
import { ROOT } from './lib/run.js';

const INDIGO = '#4f46e5';
const AMBER = '#fbbf24';
const box = (x, y, width, height, radius, fill) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const stroke = (path, color, width) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const school = (ink, mark, flag) =>
  stroke('M50 34V17', ink, 2.5) +
  `<path d="M51 15.5L65 21L51 26.5Z" fill="${flag}"/>` +
  `<path d="M50 32L76 49V77H24V49Z" fill="${ink}" stroke="${ink}" stroke-width="6" stroke-linejoin="round"/>` +
  stroke('M38 60l9 9l16-17', mark, 6.5);

const bus = [
  box(29, 70, 11, 13, 3, '#fff'),
  box(60, 70, 11, 13, 3, '#fff'),
  box(16, 35, 5, 13, 2.5, '#fff'),
  box(79, 35, 5, 13, 2.5, '#fff'),
  box(23, 18, 54, 57, 10, AMBER),
  box(40, 23, 20, 4, 2, INDIGO),
  box(29, 31, 42, 20, 4, INDIGO),
  box(29, 58, 9, 9, 4.5, '#fff'),
  box(62, 58, 9, 9, 4.5, '#fff'),
  box(43, 61, 14, 3, 1.5, INDIGO),
].join('');

const original = school('#fff', INDIGO, AMBER);
const tile = (art, radius = 0) => box(0, 0, 100, 100, radius, INDIGO) + art;
// Android shows only the middle of an adaptive icon.
const inset = (art) => `<g transform="translate(18 18) scale(.64)">${art}</g>`;
// Android takes a status bar icon's shape and ignores its colours.
const silhouette = `<mask id="m">${school('#fff', '#000', '#fff')}</mask><g mask="url(#m)">${box(0, 0, 100, 100, 0, '#fff')}</g>`;

const ICONS = {
  original: [1024, tile(original)],
  'original-foreground': [1024, inset(original)],
  bus: [1024, tile(bus)],
  'bus-foreground': [1024, inset(bus)],
  notification: [96, silhouette],
  favicon: [48, tile(original, 22)],
};

const BROWSER_ICONS = {
  192: [192, tile(original, 22)],
  512: [512, tile(original, 22)],
  // A launcher may cut a maskable icon down to a circle of 80% of its width.
  maskable: [512, tile(`<g transform="translate(10 10) scale(.8)">${original}</g>`)],
  'apple-touch': [180, tile(original)],
};

const browser = await launchChromium();
for (const [folder, icons] of Object.entries({ assets: ICONS, public: BROWSER_ICONS })) {
  for (const [name, [size, art]] of Object.entries(icons)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="0 0 100 100">${art}</svg>`,
    );
    await page.screenshot({ path: join(ROOT, `mobile/${folder}/icons/${name}.png`), omitBackground: true });
  }
}
await browser.close();
