export default {
  unnamedParent: 'un familiar',
  attention: 'Requiere atención',
  changes: 'Cambios',
  byTime: 'Salidas tempranas y solicitudes',
  subject: '{{school}}: cambios de salida del {{date}}',
  opening: 'Lista a las {{time}}; los cambios posteriores están en la página de la oficina.',
  noChanges: 'Nadie ha cambiado un plan.',
  screenings:
    'Control de salud: {{notCleared}} sin poder asistir, {{pending}} sin responder. Los nombres están en la página de la oficina.',
};
