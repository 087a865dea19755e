export default {
  help: {
    title: 'Ayuda y preguntas',
    tutorial: 'Primeros pasos',
    urgent: 'Para cambios urgentes, comunícate con la escuela por su vía habitual.',
    faq: {
      confirmed: {
        question: '¿Cómo sé que la escuela tiene mi cambio?',
        answer:
          'El resultado dice Confirmado en cada estudiante y fecha que la escuela guardó. Lo demás queda en Hoy como borrador, junto al plan que sigue vigente.',
      },
      deadline: {
        question: '¿Por qué no puedo cambiar el plan de hoy?',
        answer:
          'Tu escuela decide cuándo cierran los cambios, según su hora local. Después, comunícate con la escuela.',
      },
      option: {
        question: '¿Por qué falta una opción?',
        answer:
          'Cada escuela decide qué opciones ofrece, qué días, y cuáles admiten salida temprana o número de auto.',
      },
      offline: {
        question: '¿La app funciona sin conexión?',
        answer:
          'Puedes ver tus planes guardados, que pueden estar desactualizados. Para enviar un cambio necesitas conexión, y nada se envía solo más tarde.',
      },
      routine: {
        question: '¿Qué son las rutinas y las plantillas?',
        answer:
          'Una rutina es el plan habitual de cada día de la semana, y la guarda la escuela. Una plantilla se guarda en este dispositivo y solo llena el formulario para que lo revises.',
      },
      reminder: {
        question: '¿Por qué no me llegó un recordatorio?',
        answer:
          'Necesitas la app en un teléfono, con las notificaciones permitidas. Los recordatorios se programan cuando la app se actualiza, así que ábrela cada pocas semanas.',
      },
      account: {
        question: 'Falta uno de mis hijos u olvidé mi contraseña.',
        answer:
          'Si falta un hijo, pregunta en la oficina de la escuela. Para una contraseña nueva, elige Olvidé mi contraseña al iniciar sesión.',
      },
    },
  },
  about: {
    title: 'Acerca de',
    version: 'Versión {{version}}',
    control: 'Tu escuela decide las opciones de salida y los plazos.',
    privacy:
      'Tus planes se guardan en este dispositivo hasta que cierras sesión. Los informes de fallos no llevan nombres, notas ni números de auto.',
  },
};
