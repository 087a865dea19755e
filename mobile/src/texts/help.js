export default {
  en: {
    help: {
      title: 'Help and FAQ',
      tutorial: 'Tutorial',
      urgent: 'For urgent changes, contact the school by its usual procedure.',
      faq: {
        confirmed: {
          question: 'How do I know that the school has my change?',
          answer:
            'The result says Confirmed for each child and date that the school saved. Anything else stays on Today as a draft, beside the plan that still stands.',
        },
        deadline: {
          question: "Why can't I change today's plan?",
          answer: 'Your school sets when changes close, on its own clock. After that, contact the school.',
        },
        option: {
          question: 'Why is an option missing?',
          answer:
            'Each school decides which options it offers, on which weekdays, and which take an early time or a car number.',
        },
        offline: {
          question: 'Does the app work offline?',
          answer:
            'You can read your saved plans, which may be out of date. Sending a change needs a connection, and nothing is sent later by itself.',
        },
        routine: {
          question: 'What are routines and presets?',
          answer:
            "A routine is a child's usual plan for each weekday, kept by the school. A preset is kept on this device and only fills in the editor for you to review.",
        },
        reminder: {
          question: "Why didn't I get a reminder?",
          answer:
            'Reminders need the app on a phone, with notifications allowed. They are scheduled when the app refreshes, so open it every few weeks.',
        },
        account: {
          question: 'A child is missing, or I forgot my password.',
          answer:
            'For a missing child, ask the school office. For a new password, choose Forgot password when you sign in.',
        },
      },
    },
    about: {
      title: 'About',
      version: 'Version {{version}}',
      control: 'Your school controls the dismissal options and the deadlines.',
      privacy:
        'Your plans are saved on this device until you sign out. Crash reports hold no names, notes or car numbers.',
    },
  },
  es: {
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
  },
};
