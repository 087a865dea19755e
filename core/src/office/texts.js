// The office's words in lists and mail. They are apart from the rest so that parents' apps do not hold them.
import { createTranslator } from '../wording/index.js';

export const LIST_TEXTS = {
  en: {
    unnamedParent: 'a parent',
    attention: 'Needs attention',
    changes: 'Changes',
    byTime: 'Early pickups and requests',
    subject: '{{school}}: dismissal changes for {{date}}',
    opening: 'This is the list at {{time}}. Later changes are on the office page.',
    noChanges: 'Nobody has changed a plan.',
    screenings:
      'Health screening: {{notCleared}} not cleared, {{pending}} not answered. The office page names them.',
  },
  es: {
    unnamedParent: 'un familiar',
    attention: 'Requiere atención',
    changes: 'Cambios',
    byTime: 'Salidas tempranas y solicitudes',
    subject: '{{school}}: cambios de salida del {{date}}',
    opening: 'Lista a las {{time}}; los cambios posteriores están en la página de la oficina.',
    noChanges: 'Nadie ha cambiado un plan.',
    screenings:
      'Control de salud: {{notCleared}} sin poder asistir, {{pending}} sin responder. Los nombres están en la página de la oficina.',
  },
};

const translator = createTranslator(LIST_TEXTS);

export const listText = ({ language }, key, values) => translator.t(key, { ...values, lng: language });
