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
      alarmsNext: 'Android will open “Alarms & reminders”. Allow it, or a reminder can come an hour late.',
      alarmsNeeded: 'Reminders come on time only while “Alarms & reminders” is allowed for this app.',
      openAlarms: 'Check that setting',
      caveat: 'Reminders depend on loaded plans and on your notification settings. They can arrive late.',
      sample: 'The sample family sends no notifications.',
    },
    emails: {
      title: 'Email confirmations',
      emailConfirmations: 'Email me when a change is saved',
      emailNotices: 'Tell me when someone else changes a plan, or a plan no longer fits',
      unknown:
        'The reply was lost, so your choice may have been saved. Check your connection, then try again to see.',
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
      alarmsNext:
        'Android abrirá «Alarmas y recordatorios». Permítelo, o un aviso puede llegar una hora tarde.',
      alarmsNeeded: 'Los avisos solo llegan a tiempo si esta app tiene permitido «Alarmas y recordatorios».',
      openAlarms: 'Revisar ese ajuste',
      caveat:
        'Los recordatorios dependen de los planes cargados y de tus ajustes de notificaciones. Pueden llegar tarde.',
      sample: 'La familia de ejemplo no envía notificaciones.',
    },
    emails: {
      title: 'Confirmaciones por correo',
      emailConfirmations: 'Enviarme un correo cuando se guarde un cambio',
      emailNotices: 'Avisarme si otra persona cambia un plan o si un plan deja de ser válido',
      unknown:
        'Se perdió la respuesta y tu elección pudo haberse guardado. Revisa tu conexión y reintenta para verlo.',
      explanation: 'La plataforma de tu escuela los envía a {{email}}. No dependen de los recordatorios.',
    },
  },
};
