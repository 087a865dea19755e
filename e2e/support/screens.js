import { audit } from './audit.js';
import { openApp } from './app.js';
import { PARENT, radio, sees } from './steps.js';

export const LATE = { kind: 'late', arriveTime: '10:15', reason: 'Dentist' };

/** Saves changes at the school as another device would. Gives `call(callName, input)` for that account. */
export async function saveAtSchool(backend, items) {
  const call = await backend.signIn(PARENT);
  const { results } = await call('submitChanges', {
    items: items.map((item) => ({ key: crypto.randomUUID(), ...item })),
  });
  const failed = results.find(({ status }) => status !== 'confirmed');
  if (failed) throw new Error(failed.reason);
  return call;
}

export async function answerScreening(page, ...answers) {
  for (const [index, answer] of answers.entries()) await radio(page, answer).nth(index).click();
}

/** Lets the school handle matching calls, and then loses its reply. */
export const loseReplies = (page, method, url) =>
  page.route(url, async (route) => {
    if (route.request().method() !== method) return route.fallback();
    await route.fetch();
    await route.abort();
  });

/** Runs `visit(page, check)` on the narrowest phone in each language. `check(english, spanish)` audits once that shows. */
export async function auditInBothLanguages(t, visit, items = []) {
  for (const locale of ['en-US', 'es-US']) {
    const { page, backend } = await openApp(t, { width: 320, locale });
    await saveAtSchool(backend, items);
    await visit(page, async (english, spanish) => {
      await sees(page, locale === 'en-US' ? english : spanish);
      await audit(page);
    });
  }
}
