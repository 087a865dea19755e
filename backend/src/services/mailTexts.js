// The sentences around the days in a letter. Subjects show on lock screens, so they name no child.
export const MAIL_TEXTS = {
  en: {
    confirmation: {
      subject: 'School plan change confirmed',
      opening: 'The school has saved your change. This is what it now has.',
      closing: "If this wasn't you, contact the school and change your password.",
    },
    change: {
      subject: 'A school plan was changed',
      opening: "Someone else changed your child's plans. This is what the school now has.",
      closing: "If this isn't right, change it in the app or contact the school.",
    },
    alert: {
      subject: 'A school plan needs your attention',
      opening: 'Something saved for your child needs a second look. This is what the school now has.',
      closing: 'Put it right in the app, or contact the school.',
    },
    turnOff: "You can turn these emails off in the app's Settings.",
    routine: 'Usual plan: {{weekdays}}',
    days: 'On {{count}} days:',
    before: 'Before: {{text}}',
    removed: 'Removed: {{text}}',
    attention: 'Needs attention: {{text}}',
    more_one: 'The app shows 1 more day.',
    more_other: 'The app shows {{count}} more days.',
  },
  es: {
    confirmation: {
      subject: 'Cambio de plan escolar confirmado',
      opening: 'La escuela guardó tu cambio. Esto es lo que tiene ahora.',
      closing: 'Si no fuiste tú, comunícate con la escuela y cambia tu contraseña.',
    },
    change: {
      subject: 'Cambió un plan escolar',
      opening: 'Otra persona cambió los planes de tu hijo o hija. Esto es lo que la escuela tiene ahora.',
      closing: 'Si no es correcto, cámbialo en la app o comunícate con la escuela.',
    },
    alert: {
      subject: 'Un plan escolar necesita tu atención',
      opening: 'Hay que revisar algo guardado para tu hijo o hija. Esto es lo que la escuela tiene ahora.',
      closing: 'Corrígelo en la app o comunícate con la escuela.',
    },
    turnOff: 'Puedes desactivar estos correos en los ajustes de la app.',
    routine: 'Plan habitual: {{weekdays}}',
    days: 'En {{count}} días:',
    before: 'Antes: {{text}}',
    removed: 'Se quitó: {{text}}',
    attention: 'Requiere atención: {{text}}',
    more_one: 'La app muestra 1 día más.',
    more_other: 'La app muestra {{count}} días más.',
  },
};
