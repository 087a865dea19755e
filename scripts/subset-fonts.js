// Rewrites mobile/assets/fonts from the full Inter files. Run it after changing lib/fonts.js.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { INTER_WEIGHTS, LATIN_EXTENDED } from './lib/fonts.js';
import { ROOT } from './lib/run.js';

for (const [weight, name] of Object.entries(INTER_WEIGHTS)) {
  const source = join(
    ROOT,
    'node_modules/@expo-google-fonts/inter',
    weight + name,
    `Inter_${weight}${name}.ttf`,
  );
  const font = await subsetFont(readFileSync(source), LATIN_EXTENDED, { targetFormat: 'sfnt' });
  writeFileSync(join(ROOT, 'mobile/assets/fonts', `Inter-${name}.ttf`), font);
}
