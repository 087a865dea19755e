export default {
  en: {
    reminders: {
      title: 'Reminders',
      channel: 'Change deadlines',
      enable: 'Remind me',
      enableHint: 'Each school day, before changes close',
      lead: 'How long before',
      minutes: '{{minutes}} min',
      summary: '{{minutes}} min before changes close',
      private: 'Private text',
      privateOn: 'Reminders say only “{{text}}”',
      privateOff: 'Reminders show names and the closing time, also on the Lock Screen',
      denied: 'Enable notifications in system settings',
      openSettings: 'Open system settings',
      leaveOff: 'Leave reminders off',
      caveat: 'Reminders depend on loaded plans and on your notification settings. They can arrive late.',
      browser:
        "A browser can't deliver reminders. These choices are kept here, but not shared with your phone.",
      sample: 'The sample family sends no notifications.',
    },
    emails: {
      title: 'Email confirmations',
      enable: 'Email me when a change is saved',
      explanation: "Your school's platform sends these to {{email}}. They are separate from reminders.",
    },
  },
  es: {
    reminders: {
      title: 'Recordatorios',
      channel: 'Cierre de cambios',
      enable: 'Avisarme',
      enableHint: 'Cada día de clases, antes del cierre de cambios',
      lead: 'Con cuánta antelación',
      minutes: '{{minutes}} min',
      summary: '{{minutes}} min antes del cierre de cambios',
      private: 'Texto privado',
      privateOn: 'Solo dirán «{{text}}»',
      privateOff: 'Mostrarán los nombres y la hora de cierre, también en la pantalla de bloqueo',
      denied: 'Activa las notificaciones en los ajustes del sistema',
      openSettings: 'Abrir los ajustes del sistema',
      leaveOff: 'Dejarlos desactivados',
      caveat:
        'Los recordatorios dependen de los planes cargados y de tus ajustes de notificaciones. Pueden llegar tarde.',
      browser:
        'Un navegador no puede enviar recordatorios. Tus opciones se guardan aquí, pero no pasan a tu teléfono.',
      sample: 'La familia de ejemplo no envía notificaciones.',
    },
    emails: {
      title: 'Confirmaciones por correo',
      enable: 'Enviarme un correo cuando se guarde un cambio',
      explanation: 'La plataforma de tu escuela los envía a {{email}}. No dependen de los recordatorios.',
    },
  },
};
