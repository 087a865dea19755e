import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../src/config/settings.js';
import { withDatabase } from '../src/db/database.js';
import { SEPARATE_LETTERS } from '../src/services/mailDelivery.service.js';
import { apiClient, exampleSchool } from './support/backend.js';
import { COPARENT, PARENT, dismissal, late, planOf, submit, verdicts } from './support/items.js';
import { mailServerFor } from './support/mail.js';
import { backendFor } from './support/platforms.js';

/** A backend with a mail server, where the only mail is the confirmations that the parent has turned on. */
async function setUp(t, optionsFor = () => {}) {
  const [mail, lines] = [await mailServerFor(t), []];
  const backend = await backendFor(t, {
    smtpUrl: mail.smtpUrl,
    log: (line) => lines.push(line),
    ...optionsFor(mail),
  });
  const [parent, coparent] = [await backend.signIn(PARENT), await backend.signIn(COPARENT)];
  await coparent('savePreferences', { emailNotices: false });
  const wanted = { emailConfirmations: true, emailNotices: false };
  assert.deepEqual(await parent('savePreferences', wanted), { ...wanted, emailAvailable: true });
  // A clean shutdown sends the mail that is due, so a restart shows all that there is at that time.
  function settle(time) {
    if (time) backend.setNow(time);
    return backend.restart();
  }
  return { backend, parent, coparent, mail, log: () => lines.join('\n'), settle };
}

test('one email lists what a call saved, and only that', async (t) => {
  const { parent, coparent, mail, settle } = await setUp(t);
  const items = [
    dismissal({ earlyTime: '14:30', carNumber: 'AB12' }),
    late({ childId: 'c3' }),
    dismissal({ childId: 'c2', optionId: 'o6' }),
  ];
  await submit(parent, ...items);
  await submit(parent, ...items);
  await submit(coparent, dismissal());
  await settle();
  assert.deepEqual(
    mail.letters.map(({ to }) => to),
    [[PARENT]],
  );
  assert.match(
    mail.letters[0].body,
    /Ana, Maple.*\nTuesday, March 9, 2027\nCar line · Early, 2:30 PM · Car AB12[^]*Zoë[^]*Late arrival/,
  );
  assert.doesNotMatch(mail.letters[0].body, /Theo/);
});

test("a name or a note can forge no header, paragraph or control code, in the caller's language", async (t) => {
  const file = exampleSchool();
  file.children[0].firstName = 'Ana\r\nBcc: other@example.org';
  const { backend, parent, mail, settle } = await setUp(t, () => ({ file }));
  const send = apiClient({ baseURL: `${backend.url}/api`, headers: { 'Accept-Language': 'es-MX' } });
  const note = `<b>hola</b>\n\nTheo, Maple\u2028Ausente${' '.repeat(90)}$t(turnOff) {{text}}\u001b[2J\u202e\n.\nQUIT`;
  await send('submitChanges', { items: [dismissal({ note })] }, parent.token);
  await mail.received(1);
  await send('submitChanges', { items: [dismissal()] }, parent.token);
  await settle();
  assert.equal(mail.letters.length, 2);
  for (const { to, head, body } of mail.letters) {
    assert.deepEqual(to, [PARENT]);
    assert.match(head, /Subject: Cambio de plan[^]*Content-Type: text\/plain/);
    assert.doesNotMatch(head, /Ana|Bcc/);
    assert.match(body, /Martes[^]*<b>hola<\/b> Theo, Maple Ausente \$t\(turnOff\) \{\{text\}\}.* \. QUIT\n/);
    assert.doesNotMatch(body.replaceAll('\n', ''), /[\p{Cc}\p{Bidi_Control}]/u);
  }
});

test('a mail server on another machine gets neither the login nor the plan without TLS', async (t) => {
  const needsTls = (SMTP_URL) => readSettings({ SMTP_URL }).smtpNeedsTls;
  assert.deepEqual(
    ['mail.example.org', '127.0.0.1.example.org', '127.0.0.1', 'localhost'].map((host) =>
      needsTls(`smtp://${host}`),
    ),
    [true, true, false, false],
  );
  const { parent, mail, log, settle } = await setUp(t, ({ smtpUrl }) => ({
    smtpUrl: smtpUrl.replace('//', '//school:secret@'),
    smtpNeedsTls: true,
  }));
  await submit(parent, dismissal());
  await settle();
  assert.deepEqual([mail.logins, mail.letters], [[], []]);
  assert.match(log(), /email was not sent \(ETLS/);
});

test('a letter that fails is kept through restarts, retried after a wait, and sent once', async (t) => {
  const { parent, mail, log, settle } = await setUp(t);
  mail.refuseWith = 451;
  assert.deepEqual(await verdicts(parent, dismissal({ carNumber: 'AB12' })), ['confirmed']);
  await settle();
  mail.refuseWith = null;
  await settle('2027-03-09T14:00:00Z');
  assert.equal(mail.letters.length, 0);
  await settle('2027-03-09T14:02:00Z');
  await settle('2027-03-09T18:00:00Z');
  assert.equal(mail.letters.length, 1);
  assert.match(mail.letters[0].body, /Car AB12/);
  assert.match(log(), /email was not sent .*451.*will be tried again/);
  assert.doesNotMatch(log(), /example\.org/);
});

for (const refuses of [true, false]) {
  test(`a mail server that ${refuses ? 'refuses for good' : 'stays down'} fails no change, and is given up on`, async (t) => {
    const { parent, mail, log, settle } = await setUp(t);
    if (refuses) mail.refuseWith = 550;
    else await mail.stop();
    assert.deepEqual(await verdicts(parent, dismissal()), ['confirmed']);
    for (const time of [null, '2027-03-13T14:00:00Z', '2027-03-14T14:00:00Z']) await settle(time);
    assert.equal((await planOf(parent)).optionId, 'o2');
    assert.deepEqual(log().match(/will (not )?be tried/g), [
      ...(refuses ? [] : ['will be tried']),
      'will not be tried',
    ]);
  });
}

test('a change that is rolled back sends nothing', async (t) => {
  const { backend, parent, mail, settle } = await setUp(t);
  await withDatabase(backend.dataDir, {}, (db) =>
    db.exec("CREATE TRIGGER fail AFTER INSERT ON outbox BEGIN SELECT RAISE(ABORT, 'full'); END"),
  );
  assert.equal((await parent('submitChanges', { items: [dismissal()] })).code, 'server_error');
  await settle();
  assert.deepEqual([(await planOf(parent)).isUsual, mail.letters], [true, []]);
});

test('a flood of changes is gathered into one later letter, which shows the last', async (t) => {
  const { parent, mail, settle } = await setUp(t);
  const count = SEPARATE_LETTERS.size + 10;
  for (let car = 1; car <= count; car++) await submit(parent, dismissal({ carNumber: `N${car}` }));
  await settle();
  await settle('2027-03-09T14:11:00Z');
  assert.equal(mail.letters.length, SEPARATE_LETTERS.size + 1);
  assert.match(mail.letters.at(-1).body, new RegExp(`\nCar line.*Car N${count}\n`));
});
