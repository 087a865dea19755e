export default {
  requests: {
    title: 'Solicitudes',
    add: 'Nueva solicitud',
    period: 'Qué solicitudes mostrar',
    periods: { upcoming: 'Próximas', past: 'Pasadas' },
    none: { upcoming: 'No hay solicitudes próximas', past: 'No hay solicitudes pasadas' },
    noneMessage:
      'Las llegadas tarde y los planes de salir y volver aparecen aquí cuando la escuela los guarda.',
    remove: 'Quitar',
    keep: 'Mantenerla',
    askTitle: '¿Quitar esta solicitud?',
    askMessage: 'El plan de salida no cambia.',
    removed: 'Solicitud quitada',
    notRemoved: 'No se quitó',
    replaced: 'Esa solicitud se reemplazó desde otro dispositivo. La nueva está en la lista y sigue vigente.',
  },
};
