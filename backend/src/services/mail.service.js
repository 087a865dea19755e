import { schoolDay } from '@school-pickup/core/calendar/schoolDays';
import { offeredOption } from '@school-pickup/core/platform/family';
import { describePlan, describeRequest, inOneLine } from '@school-pickup/core/wording/describe';
import { wordingFor } from '@school-pickup/core/wording/index';
import nodemailer from 'nodemailer';

const PATIENCE_MS = 10_000;

// Subjects show on lock screens, so they name no child.
const LETTERS = {
  en: {
    subject: 'School plan change confirmed',
    opening: 'The school has saved the following.',
    closing: "If this wasn't you, contact the school and change your password.",
  },
  es: {
    subject: 'Cambio de plan escolar confirmado',
    opening: 'La escuela guardó lo siguiente.',
    closing: 'Si no fuiste tú, comunícate con la escuela y cambia tu contraseña.',
  },
};

function paragraph(wording, { child, school, result: { date, plan, request } }) {
  const saved = request
    ? describeRequest(wording, request)
    : describePlan(wording, {
        plan,
        option: offeredOption(school, plan.optionId),
        day: schoolDay(school, date),
      });
  return `${child.firstName}, ${school.name}\n${wording.date(date, 'full')}\n${inOneLine(saved)}`;
}

/** Sends confirmations in the background. A failure is logged and goes no further. */
export function createMailer({ smtpUrl, mailFrom, log }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    pool: true,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  const sending = new Set();

  async function send(address, saved, language) {
    const { subject, opening, closing } = LETTERS[language];
    const text = [opening, ...saved.map((item) => paragraph(wordingFor(language), item)), closing].join(
      '\n\n',
    );
    await transport.sendMail({ from: mailFrom, to: { name: '', address }, subject, text });
  }

  return {
    confirm(address, saved, language) {
      const delivery = send(address, saved, language)
        .catch((error) => log(`A confirmation email was not sent (${error.code ?? error.name}).`))
        .finally(() => sending.delete(delivery));
      sending.add(delivery);
    },
    async close() {
      const giveUp = setTimeout(() => transport.close(), PATIENCE_MS);
      await Promise.all(sending);
      clearTimeout(giveUp);
      transport.close();
    },
  };
}
