import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { apiClient, exampleSchool } from './support/backend.js';
import { COPARENT, PARENT, dismissal, late, planOf, submit, verdicts } from './support/items.js';
import { backendFor } from './support/platforms.js';

/** A backend with a mail server, and a parent who has turned confirmations on. */
async function setUp(t, { refuse = false, file } = {}) {
  const [letters, lines] = [[], []];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, done) => done(refuse ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const [head, ...body] = (await text(stream)).split('\r\n\r\n');
      const unfolded = body.join('\n\n').replaceAll('=\r\n', '');
      letters.push({
        to: envelope.rcptTo.map(({ address }) => address),
        head,
        body: decodeURIComponent(unfolded.replaceAll('=', '%')),
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const smtpUrl = `smtp://127.0.0.1:${smtp.server.address().port}`;
  const backend = await backendFor(t, { file, smtpUrl, log: (line) => lines.push(line) });
  const stopMail = () => new Promise((resolve) => smtp.close(resolve));
  t.after(stopMail);
  const parent = await backend.signIn(PARENT);
  assert.deepEqual(await parent('savePreferences', { emailConfirmations: true }), {
    emailConfirmations: true,
    emailAvailable: true,
  });
  // A clean shutdown waits for mail on its way, so a restart shows all that will ever be sent.
  return { backend, parent, letters, lines, stopMail, settle: backend.restart };
}

test('one email lists what a call saved, and only that', async (t) => {
  const { backend, parent, letters, settle } = await setUp(t);
  const items = [
    dismissal({ earlyTime: '14:30', carNumber: 'AB12' }),
    late({ childId: 'c3' }),
    dismissal({ childId: 'c2', optionId: 'o6' }),
  ];
  await submit(parent, ...items);
  await submit(parent, ...items);
  await submit(await backend.signIn(COPARENT), dismissal());
  await settle();
  assert.deepEqual(
    letters.map(({ to }) => to),
    [[PARENT]],
  );
  assert.match(
    letters[0].body,
    /Ana, Maple.*\s+Tuesday, March 9, 2027\s+Car line · Early, 2:30 PM · Car AB12[^]*Zoë[^]*Late arrival/,
  );
  assert.doesNotMatch(letters[0].body, /Theo/);
});

test("names and notes stay plain text in the body, in the caller's language", async (t) => {
  const file = exampleSchool();
  file.children[0].firstName = 'Ana\r\nBcc: other@example.org';
  const { backend, parent, letters, settle } = await setUp(t, { file });
  const send = apiClient({ baseURL: `${backend.url}/api`, headers: { 'Accept-Language': 'es-MX' } });
  await send('submitChanges', { items: [dismissal({ note: '<b>hola</b>\n.\nQUIT' })] }, parent.token);
  await settle();
  const [{ to, head, body }] = letters;
  assert.deepEqual(to, [PARENT]);
  assert.match(head, /Subject: Cambio de plan[^]*Content-Type: text\/plain/);
  assert.doesNotMatch(head, /Ana|Bcc/);
  assert.match(body, /martes[^]*<b>hola<\/b>\s+\.\s+QUIT/);
});

for (const refuse of [true, false]) {
  test(`a mail server that ${refuse ? 'refuses' : 'is down'} fails no change`, async (t) => {
    const { parent, lines, stopMail, settle } = await setUp(t, { refuse });
    if (!refuse) await stopMail();
    assert.deepEqual(await verdicts(parent, dismissal()), ['confirmed']);
    await settle();
    assert.equal((await planOf(parent)).optionId, 'o2');
    assert.match(lines.join('\n'), /email was not sent/);
    assert.doesNotMatch(lines.join('\n'), /example\.org/);
  });
}
