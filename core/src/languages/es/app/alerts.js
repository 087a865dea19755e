export default {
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
};
