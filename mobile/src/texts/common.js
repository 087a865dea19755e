export default {
  en: {
    common: {
      back: 'Back',
      cancel: 'Cancel',
      done: 'Done',
      loading: 'Loading',
      retry: 'Try again',
      showMore: 'Show more ({{count}} left)',
      toToday: 'Go to Today',
      notFound: "This page doesn't exist",
    },
    leave: {
      title: 'Discard your edits?',
      message: "They haven't been sent or saved.",
      discard: 'Discard',
      stay: 'Keep editing',
    },
    strip: {
      sample: 'Sample',
      sampleMessage: 'Nothing reaches a school.',
      exitSample: 'Exit sample',
      readOnly: 'Read-only',
      readOnlyMessage: 'Saved plans may be out of date.',
    },
    error: {
      offline: "You're offline. Check your connection and try again.",
      unreadable: "The server's reply couldn't be read. If this Wi-Fi has a login page, open it first.",
      insecure_backend: 'This app has no secure (HTTPS) server address, so it sends nothing.',
      signed_out: 'You have been signed out.',
      storage_failed: "Couldn't save on this device. Free up some space and try again.",
      unexpected: 'Something went wrong. Try again.',
    },
  },
  es: {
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
  },
};
