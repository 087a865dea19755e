import { EventEmitter, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

function readLetter(message) {
  const [head, ...parts] = message.split('\r\n\r\n');
  const encoded = parts.join('\r\n\r\n');
  let body = encoded;
  if (/Encoding: base64/.test(head)) body = Buffer.from(encoded, 'base64').toString();
  if (/Encoding: quoted-printable/.test(head)) {
    body = decodeURIComponent(encoded.replaceAll('=\r\n', '').replaceAll('%', '%25').replaceAll('=', '%'));
  }
  return { head, body: body.replaceAll('\r\n', '\n').trimEnd() };
}

/**
 * A mail server without TLS, closed when the test `t` ends. `letters` holds each `{to, head, body}`, and
 * `received(count)` waits for that many. Set `refuseWith` to an SMTP code to turn recipients down.
 */
export async function mailServerFor(t) {
  const arrivals = new EventEmitter();
  const mail = { letters: [], logins: [], refuseWith: null };
  const refusal = (address) =>
    mail.refuseWith && Object.assign(new Error(`Not for ${address}`), { responseCode: mail.refuseWith });
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username }, _session, done) => done(null, { user: mail.logins.push(username) }),
    onRcptTo: ({ address }, _session, done) => done(refusal(address)),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      mail.letters.push({ to, ...readLetter(await text(stream)) });
      done();
      arrivals.emit('letter');
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const stop = () => new Promise((resolve) => smtp.close(resolve));
  t.after(stop);
  return Object.assign(mail, {
    smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}`,
    stop,
    async received(count) {
      while (mail.letters.length < count) await once(arrivals, 'letter');
      return mail.letters;
    },
  });
}
