export default {
  en: {
    settings: {
      title: 'Settings',
      groups: { alerts: 'Alerts', display: 'Display', help: 'Help', account: 'Account' },
      unavailable: 'Not available',
      off: 'Off',
    },
    rollover: {
      title: 'Next school day',
      summary: 'Today moves on at {{time}}',
      explanation:
        "From this time, Today and the widgets show the next school day. It is on the school's clock, and Today never moves on before that day's dismissal.",
      change: 'Change the time',
    },
    language: {
      title: 'Language',
      device: 'Same as the device',
      en: 'English',
      es: 'Español',
      schoolWords: "Your school's own words, such as the names of its options, aren't translated.",
    },
    avatars: {
      title: 'Avatars',
      forChild: 'Avatar for {{name}}',
      name: { fox: 'Fox', frog: 'Frog', owl: 'Owl', bear: 'Bear', cat: 'Cat', panda: 'Panda' },
    },
    appIcon: {
      title: 'App icon',
      name: { original: 'Original', bus: 'School bus' },
      unavailable: "The icon can't be changed here. Use the app installed on a phone.",
      sample: 'In the sample, the icon on your Home Screen stays as it is.',
      failed: "The phone didn't change the icon. Try again.",
      reopenFirst: 'To switch back, close the app fully and open it from its new icon.',
    },
    widgetChildren: {
      title: 'Widgets',
      choose: 'Children shown in widgets',
      explanation: 'Widgets show saved plans, which may be out of date. Open the app to refresh them.',
      none: 'No child is chosen, so widgets show no plans.',
      sample: 'The sample family never appears in your widgets.',
    },
  },
  es: {
    settings: {
      title: 'Ajustes',
      groups: { alerts: 'Avisos', display: 'Pantalla', help: 'Ayuda', account: 'Cuenta' },
      unavailable: 'No disponible',
      off: 'Desactivados',
    },
    rollover: {
      title: 'Próximo día de clases',
      summary: 'Cambio de día: {{time}}',
      explanation:
        'A partir de esta hora, Hoy y los widgets muestran el próximo día de clases. Es la hora de la escuela, y Hoy nunca avanza antes de la salida de ese día.',
      change: 'Cambiar la hora',
    },
    language: {
      title: 'Idioma',
      device: 'El del dispositivo',
      en: 'English',
      es: 'Español',
      schoolWords: 'Lo que escribe tu escuela, como los nombres de sus opciones, no se traduce.',
    },
    avatars: {
      title: 'Avatares',
      forChild: 'Avatar de {{name}}',
      name: { fox: 'Zorro', frog: 'Rana', owl: 'Búho', bear: 'Oso', cat: 'Gato', panda: 'Panda' },
    },
    appIcon: {
      title: 'Ícono de la app',
      name: { original: 'Original', bus: 'Autobús escolar' },
      unavailable: 'Aquí no se puede cambiar el ícono. Puedes hacerlo en la app instalada en un teléfono.',
      sample: 'En el ejemplo, el ícono de tu pantalla de inicio no cambia.',
      failed: 'El teléfono no cambió el ícono. Inténtalo de nuevo.',
      reopenFirst: 'Para volver al anterior, cierra la app del todo y ábrela desde su nuevo ícono.',
    },
    widgetChildren: {
      title: 'Widgets',
      choose: 'Quién aparece en los widgets',
      explanation:
        'Los widgets muestran planes guardados, que pueden estar desactualizados. Abre la app para actualizarlos.',
      none: 'No elegiste a nadie, así que los widgets no muestran planes.',
      sample: 'La familia de ejemplo nunca aparece en tus widgets.',
    },
  },
};
