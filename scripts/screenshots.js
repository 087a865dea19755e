// Retakes the README's pictures from the built app: a parent's change, and then the office's day.
import { join } from 'node:path';
import { startBackend } from '../backend/test/support/backend.js';
import { COPARENT, dismissal, late, submit } from '../backend/test/support/items.js';
import { fileWithOffices } from '../backend/test/support/office.js';
import { launchChromium } from '../e2e/support/chromium.js';
import { signInAtDesk } from '../e2e/support/office.js';
import { changeFor, confirmButton, field, radio, review, signIn } from '../e2e/support/steps.js';
import { ROOT } from './lib/run.js';

const backend = await startBackend({ file: fileWithOffices() });
const browser = await launchChromium();
const viewport = { width: 390, height: 844 };
const page = await browser.newPage({ baseURL: backend.url, viewport, timezoneId: 'America/New_York' });

const steps = [
  () => signIn(page),
  async () => {
    await changeFor(page, 'Ana');
    await radio(page, /^Car line/).click();
    await field(page, /^Early time/).fill('230');
    await field(page, /^Car number/).fill('ab-12');
  },
  async () => {
    await field(page, /^Car number/).fill('ab12');
    await review(page);
  },
  () => confirmButton(page).click(),
];
let pictures = '';
for (const step of steps) {
  await step();
  await page.waitForTimeout(1000);
  const picture = (await page.screenshot()).toString('base64');
  pictures += `<img style="border-radius:20px" src="data:image/png;base64,${picture}">`;
}

const sheet = await browser.newPage({ viewport: { width: steps.length * 410 + 20, height: 884 } });
await sheet.setContent(`<body style="display:flex;gap:20px;margin:20px;background:#e0e7ff">${pictures}`);
await sheet.screenshot({ path: join(ROOT, 'docs/images/screens.png') });

const theo = { childId: 'c2' };
await submit(await backend.signIn(COPARENT), dismissal({ ...theo, optionId: 'o3' }), late(theo));
await page.setViewportSize({ width: 1280, height: 720 });
await page.goto('/office');
await signInAtDesk(page);
await page.waitForTimeout(1000);
await page.screenshot({ path: join(ROOT, 'docs/images/office.png') });
await browser.close();
await backend.close();
