// Redraws mobile/assets/avatars.
import { join } from 'node:path';
import { launchChromium } from '../e2e/support/chromium.js';
import { ROOT } from './lib/run.js';

const INK = '#1f2937';
const oval = (x, y, rx, ry, fill) => `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
const dot = (x, y, radius, fill = INK) => oval(x, y, radius, radius, fill);
const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;
const line = (path) =>
  `<path d="${path}" fill="none" stroke="${INK}" stroke-width="2.5" stroke-linecap="round"/>`;
const mirrored = (half) => `${half}<g transform="translate(100) scale(-1 1)">${half}</g>`;
const face = (fill) => oval(50, 56, 31, 27, fill);
const muzzle = oval(50, 62, 4.5, 3.2, INK) + mirrored(line('M50 64q0 6-6 6'));
const eyes = mirrored(dot(38, 52, 3.4));

const AVATARS = {
  fox: [
    '#ffedd5',
    mirrored(shape('M20 48L22 16L46 32Z', '#c2410c')),
    face('#f97316'),
    mirrored(shape('M19 57Q40 55 50 70V83Q22 82 19 57', '#fff')),
    eyes,
    oval(50, 69, 4.5, 3.5, INK),
  ],
  frog: [
    '#d1fae5',
    face('#34d399'),
    mirrored(dot(33, 35, 13, '#34d399') + dot(33, 35, 8, '#fff') + dot(34, 35, 4)),
    line('M34 61q16 15 32 0'),
  ],
  owl: [
    '#e0e7ff',
    mirrored(shape('M20 50L22 20L46 32Z', '#6366f1')),
    face('#6366f1'),
    mirrored(dot(37, 52, 12, '#fff') + dot(38, 52, 5)),
    shape('M44 61H56L50 72Z', '#fbbf24'),
  ],
  bear: [
    '#fef3c7',
    mirrored(dot(27, 33, 11, '#b45309') + dot(27, 33, 5, '#fcd34d')),
    face('#b45309'),
    oval(50, 66, 14, 11, '#fde68a'),
    eyes,
    muzzle,
  ],
  cat: [
    '#fce7f3',
    mirrored(shape('M20 50L23 18L46 32Z', '#9ca3af') + shape('M26 38L27 26L37 32Z', '#f9a8d4')),
    face('#9ca3af'),
    eyes,
    muzzle,
    mirrored(line('M30 62l-15-2M30 67l-14 4')),
  ],
  panda: [
    '#bae6fd',
    mirrored(dot(27, 33, 11)),
    face('#fff'),
    mirrored(oval(37, 52, 7, 9, INK) + dot(38, 51, 2.6, '#fff')),
    muzzle,
  ],
};

const browser = await launchChromium();
const page = await browser.newPage({ viewport: { width: 132, height: 132 } });
for (const [name, [ground, ...parts]] of Object.entries(AVATARS)) {
  await page.setContent(
    `<body style="margin:0;background:${ground}"><svg viewBox="0 0 100 100">${parts.join('')}</svg>`,
  );
  await page.screenshot({ path: join(ROOT, `mobile/assets/avatars/${name}.png`) });
}
await browser.close();
