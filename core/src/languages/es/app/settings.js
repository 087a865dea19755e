export default {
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
};
