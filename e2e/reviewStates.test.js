// Every state of Review and the result, audited on the narrowest phone in both languages and at 200% text.
import test from 'node:test';
import { openApp } from './support/app.js';
import { audit } from './support/audit.js';
import { visitReviewStates } from './support/reviewStates.js';

for (const locale of ['en-US', 'es-US']) {
  test(`Review and the result pass the audit in ${locale}`, async (t) => {
    const app = await openApp(t, { width: 320, locale });
    await visitReviewStates(app, () => audit(app.page));
  });
}
