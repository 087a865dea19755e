import { schoolClock } from '@school-pickup/core/calendar/clock';
import { LANGUAGES, wordingFor } from '@school-pickup/core/wording/index';

/** What invitations say, by email and on paper. */
export const INVITATION_TEXTS = {
  en: {
    title: 'Set your School Pickup password',
    forParent: (schools) =>
      `With School Pickup you can see and change how your children go home from ${schools}.`,
    forOffice: (schools) => `You have an office account on School Pickup for ${schools}.`,
    forgotten: 'Somebody asked for a link to set your School Pickup password.',
    open: 'Open this link and choose a password:',
    scan: "Point your phone's camera at the square code, and choose a password.",
    type: 'No camera? Open the address above and type the code.',
    signIn: (email) => `From then on, sign in with ${email} and that password.`,
    before: (date) => `This invitation works once. Use it before ${date}.`,
    withinHour: "It works once, within an hour. If you didn't ask, ignore this email: nothing has changed.",
    secret: 'Keep it to yourself: whoever has it can open your account.',
  },
  es: {
    title: 'Crea tu contraseña de School Pickup',
    forParent: (schools) =>
      `Con School Pickup puedes ver y cambiar cómo vuelven tus hijos a casa desde ${schools}.`,
    forOffice: (schools) => `Tienes una cuenta de oficina en School Pickup para ${schools}.`,
    forgotten: 'Alguien pidió un enlace para crear tu contraseña de School Pickup.',
    open: 'Abre este enlace y elige una contraseña:',
    scan: 'Apunta la cámara de tu teléfono al código cuadrado y elige una contraseña.',
    type: '¿No tienes cámara? Abre la dirección de arriba y escribe el código.',
    signIn: (email) => `Después, inicia sesión con ${email} y esa contraseña.`,
    before: (date) => `Esta invitación sirve una sola vez. Úsala antes del ${date}.`,
    withinHour: 'Sirve una sola vez, durante una hora. Si no lo pediste, ignora este correo: nada cambió.',
    secret: 'No la compartas: quien la tenga puede entrar en tu cuenta.',
  },
};

/** The sentences of an invitation that depend on whom it is for. */
export function invitationSentences({ email, children, schools, expiresAt }, language) {
  const [texts, wording] = [INVITATION_TEXTS[language], wordingFor(language)];
  const lastDay = schoolClock(schools[0] ?? { timezone: 'UTC' }, expiresAt).date;
  const purpose = children.length ? texts.forParent : texts.forOffice;
  return {
    purpose: schools.length ? purpose(wording.list(schools.map(({ name }) => name))) : `${texts.title}.`,
    signIn: texts.signIn(email),
    limits: `${texts.before(wording.date(lastDay, 'full'))} ${texts.secret}`,
  };
}

/** An email in the account's language, or in every language until that is known. It names no child. */
function emailFor({ email, language }, paragraphsIn) {
  const languages = LANGUAGES.includes(language) ? [language] : LANGUAGES;
  return {
    to: email,
    subject: languages.map((each) => INVITATION_TEXTS[each].title).join(' / '),
    paragraphs: languages.flatMap((each) => paragraphsIn(INVITATION_TEXTS[each], each)),
  };
}

export const invitationEmail = (link) =>
  emailFor(link, (texts, language) => {
    const { purpose, signIn, limits } = invitationSentences(link, language);
    return [purpose, [texts.open, link.url], limits, signIn];
  });

export const forgottenEmail = (link) =>
  emailFor(link, (texts) => [texts.forgotten, [texts.open, link.url], texts.withinHour]);
