import { setTimeout as sleep } from 'node:timers/promises';
import nodemailer from 'nodemailer';
import { oneLine } from '../utils/plainText.js';

export const MAIL_PATIENCE_MS = 10_000;
const TRIES_IN_MEMORY = 6;

/** The wait after a letter's nth failure: half a minute, doubling up to half an hour. */
export const retryDelay = (failures) => Math.min(30_000 * 2 ** (failures - 1), 30 * 60_000);

/** Whether the mail server has refused this letter for good, as for a mailbox that does not exist. */
export const isRefusedForGood = (error) =>
  error.responseCode >= 500 && ['RCPT TO', 'DATA'].includes(error.command);

/** A log line that leaves out the server's own words, which can quote an address. */
export const describeFailure = (error, willRetry) =>
  `An email was not sent (${[error.code ?? error.name, error.responseCode].filter(Boolean).join(' ')}), and will ${willRetry ? '' : 'not '}be tried again.`;

// A note or a name could forge a paragraph with line breaks, or with a run of spaces that a mail app wraps.
const asLine = (text) => oneLine(text).replace(/\s{2,}/g, ' ');

const textOf = (paragraphs) => paragraphs.map((lines) => [lines].flat().map(asLine).join('\n')).join('\n\n');

/**
 * Sends plain-text mail and stores nothing; null without `smtpUrl`. A letter is `{to, subject, paragraphs}`,
 * and a paragraph is a line or a list of lines.
 */
export function createMailer({ smtpUrl, smtpNeedsTls, mailFrom, log }) {
  if (!smtpUrl) return null;
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    requireTLS: smtpNeedsTls,
    pool: true,
    connectionTimeout: MAIL_PATIENCE_MS,
    greetingTimeout: MAIL_PATIENCE_MS,
    socketTimeout: MAIL_PATIENCE_MS,
  });
  const sending = new Set();
  let closed = false;

  function send({ to, subject, paragraphs }) {
    const delivery = transport
      .sendMail({
        from: mailFrom,
        to: { name: '', address: to },
        subject: oneLine(subject),
        text: textOf(paragraphs),
        headers: { 'Auto-Submitted': 'auto-generated' },
      })
      .finally(() => sending.delete(delivery));
    sending.add(delivery);
    return delivery;
  }

  async function keepTrying(letter) {
    for (let tries = 1; !closed; tries++) {
      try {
        return await send(letter);
      } catch (error) {
        const willRetry = !closed && tries < TRIES_IN_MEMORY && !isRefusedForGood(error);
        log(describeFailure(error, willRetry));
        if (!willRetry) return;
        await sleep(retryDelay(tries), undefined, { ref: false });
      }
    }
  }

  return {
    /** Tries once, and rejects unless the mail server takes the letter. */
    send,
    /** Sends in the background, with retries that end with the process. For letters that hold a secret. */
    sendSoon: (letter) => void keepTrying(letter),
    async close() {
      closed = true;
      const giveUp = setTimeout(() => transport.close(), MAIL_PATIENCE_MS);
      await Promise.allSettled(sending);
      clearTimeout(giveUp);
      transport.close();
    },
  };
}
