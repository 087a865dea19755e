// Retakes docs/images/screens.png from the built app: Today, the editor, Review and the result.
import { join } from 'node:path';
import { startBackend } from '../backend/test/support/backend.js';
import { launchChromium } from '../e2e/support/chromium.js';
import { changeFor, confirmButton, field, radio, review, signIn } from '../e2e/support/steps.js';
import { ROOT } from './lib/run.js';

const backend = await startBackend();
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
await browser.close();
await backend.close();
