export default {
  en: {
    calendar: {
      title: 'Calendar',
      legend: {
        open: 'School day',
        closed: 'No school',
        changed: 'Has changes',
        unusual: 'Unusual hours',
        today: 'Today',
      },
      tapHint: 'Tap a day to see its plans.',
      loading: 'Loading the plans for these dates…',
      notLoaded: "The plans for these dates aren't loaded",
    },
    comingUp: {
      title: 'Coming up',
      none: 'No changes, requests or alerts are ahead.',
      change: 'Change',
      cancel: 'Take back',
    },
    dayDetail: {
      title: 'Day',
      badDate: "This link has a date that can't be used",
      badDateMessage: 'Choose the day in the calendar instead.',
      openCalendar: 'Open the calendar',
      unknownChild: "This child isn't on your account",
      unknownChildMessage: 'The link may be old, or made for another account.',
      seeAll: 'See all children',
      restore: 'Restore usual',
    },
    writing: {
      offline: "Nothing can be changed until you're back online.",
      readOnly: 'Your session has ended. Sign in again to make changes.',
    },
  },
  es: {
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
  },
};
