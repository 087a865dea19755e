import assert from 'node:assert/strict';
import { PARENT, journey } from './support/journey.js';

const FIELDS = 'date=2027-03-11&option=o2&carNumber=AB12&note=Grandma';
const LINK = `/parent/change?child=c1&${FIELDS}`;
const NEIGHBOUR = ['neighbour@example.org', 'example-parent-3'];
const NEW_PASSWORD = 'another-password-2';

/** Ends the app's session from another device, without the app noticing. */
const endSession = (backend) =>
  backend.call(PARENT, 'changePassword', { currentPassword: 'example-parent-1', newPassword: NEW_PASSWORD });

journey(
  'Change on another day opens that child and day after signing in, with nothing of an earlier link',
  { link: '/parent/day/2027-03-11?note=Leftover' },
  async ({ app, backend, network }) => {
    await app.has('button', /^Change .*Theo/);
    await endSession(backend);
    await app.press(/^Change .*Theo/);
    await app.sees('Your session has ended. Sign in again.');
    await app.signIn(PARENT, NEW_PASSWORD);
    await app.choose(/^Walker/);
    await app.press(/^Review/);
    await app.press(/^Confirm/);
    await app.has('button', 'Done');
    assert.equal(
      network
        .sent('POST /changes')[0]
        .items.map(({ childId, date, note }) => `${childId} ${date} ${note ?? '-'}`)
        .join(),
      'c2 2027-03-11 -',
    );
  },
);

journey(
  'a link whose change was sent as the session ended leaves a draft, and does not open again',
  { link: `${LINK}&review=1` },
  async ({ app, backend }) => {
    await app.has('button', /^Confirm/, { disabled: false });
    await endSession(backend);
    await app.press(/^Confirm/);
    await app.sees('1 change is not confirmed. It is kept as a draft.');
    await app.signIn(PARENT, NEW_PASSWORD);
    await app.has('button', /^Change .*Theo/);
    await app.lacks('button', /^Confirm/);
  },
);

journey(
  'a link opened before signing in outlasts the sample',
  { email: null, link: LINK },
  async ({ app }) => {
    await app.press('Try sample family');
    await app.press('Exit sample');
    await app.press('Sign in');
    await app.signIn(PARENT, 'example-parent-1');
    await app.has('textbox', /^Car number/, { value: 'AB12' });
  },
);

journey("another family gets nothing of a family's link", { email: null, link: LINK }, async ({ app }) => {
  await app.press('Sign in');
  await app.signIn(...NEIGHBOUR);
  await app.has('button', /^Change .*Kofi/);

  await app.open(LINK);
  await app.tick(/^Kofi/);
  await app.choose(/^Car line/);
  await app.has('textbox', /^Note/, { value: '' });
});

journey(
  'a link that names no child keeps its date but not its fields for whoever signs in',
  { email: null, link: `/parent/change?${FIELDS}` },
  async ({ app }) => {
    await app.press('Sign in');
    await app.signIn(...NEIGHBOUR);
    await app.choose(/^Walker/);
    await app.has('textbox', /^Note/, { value: '' });
    await app.press(/^Review/);
    await app.sees('March 11');
  },
);
