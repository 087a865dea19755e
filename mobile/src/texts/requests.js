export default {
  en: {
    requests: {
      title: 'Requests',
      add: 'New request',
      period: 'Which requests to show',
      periods: { upcoming: 'Upcoming', past: 'Past' },
      none: { upcoming: 'No upcoming requests', past: 'No past requests' },
      noneMessage: 'Late arrivals and leave-and-return plans show here once the school has saved them.',
      remove: 'Remove',
      keep: 'Keep it',
      askTitle: 'Remove this request?',
      askMessage: 'The dismissal plan stays as it is.',
      removed: 'Request removed',
      notRemoved: 'Not removed',
      replaced:
        'That request was replaced from another device. The newer one is in the list and still stands.',
    },
  },
  es: {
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
      replaced:
        'Esa solicitud se reemplazó desde otro dispositivo. La nueva está en la lista y sigue vigente.',
    },
  },
};
