import { describeDay, inOneLine } from '@school-pickup/core/wording/describe';
import { wordingFor } from '@school-pickup/core/wording/index';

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

function paragraph(wording, day) {
  const { plan, requests } = describeDay(wording, day);
  return [
    `${day.child.firstName}, ${day.school.name}`,
    wording.date(day.date, 'full'),
    ...[plan, ...requests].map(inOneLine),
  ];
}

export function confirmationLetter(to, saved, language) {
  const { subject, opening, closing } = LETTERS[language];
  const days = saved.map((item) => paragraph(wordingFor(language), item));
  return { to, subject, paragraphs: [opening, ...days, closing] };
}
