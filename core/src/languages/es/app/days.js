export default {
  calendar: {
    title: 'Calendario',
    legend: {
      open: 'Día de clases',
      closed: 'No hay clases',
      changed: 'Con cambios',
      unusual: 'Horario especial',
      today: 'Hoy',
    },
    tapHint: 'Toca un día para ver sus planes.',
    loading: 'Cargando los planes de estas fechas…',
    notLoaded: 'Los planes de estas fechas no están cargados',
  },
  comingUp: {
    title: 'Próximamente',
    none: 'No hay cambios, solicitudes ni avisos por delante.',
    change: 'Cambiar',
    cancel: 'Anular',
  },
  dayDetail: {
    title: 'Día',
    badDate: 'Este enlace tiene una fecha que no se puede usar',
    badDateMessage: 'Elige el día en el calendario.',
    openCalendar: 'Abrir el calendario',
    unknownChild: 'Este estudiante no está en tu cuenta',
    unknownChildMessage: 'El enlace puede ser antiguo o de otra cuenta.',
    seeAll: 'Ver a todos',
    restore: 'Volver al habitual',
  },
  writing: {
    offline: 'No se puede cambiar nada hasta que tengas conexión.',
    readOnly: 'Tu sesión terminó. Inicia sesión de nuevo para hacer cambios.',
  },
};
