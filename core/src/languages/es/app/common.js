export default {
  common: {
    back: 'Atrás',
    cancel: 'Cancelar',
    done: 'Listo',
    loading: 'Cargando',
    retry: 'Reintentar',
    showMore: 'Ver más ({{count}} por ver)',
    toToday: 'Ir a Hoy',
    notFound: 'Esta página no existe',
  },
  leave: {
    title: '¿Descartar lo que editaste?',
    message: 'No se ha enviado ni guardado.',
    discard: 'Descartar',
    stay: 'Seguir editando',
  },
  strip: {
    sample: 'Ejemplo',
    sampleMessage: 'Nada llega a una escuela.',
    exitSample: 'Salir del ejemplo',
    readOnly: 'Solo lectura',
    readOnlyMessage: 'Los planes guardados pueden estar desactualizados.',
  },
  error: {
    offline: 'Estás sin conexión. Revisa tu conexión e inténtalo de nuevo.',
    unreadable:
      'No se pudo leer la respuesta del servidor. Si esta red wifi pide iniciar sesión, hazlo primero.',
    insecure_backend: 'Esta app no tiene una dirección de servidor segura (HTTPS), así que no envía nada.',
    signed_out: 'Se cerró tu sesión.',
    storage_failed: 'No se pudo guardar en este dispositivo. Libera espacio e inténtalo de nuevo.',
    unexpected: 'Algo salió mal. Inténtalo de nuevo.',
  },
};
