export default {
  account: {
    switch: 'Cambiar de cuenta',
    switchQuestion: '¿Cambiar a otra cuenta?',
    signOut: 'Cerrar sesión',
    signOutQuestion: '¿Cerrar sesión?',
    forgetQuestion: '¿Quitar esta cuenta?',
    removed:
      'Se quitarán de este dispositivo los planes guardados, los recordatorios, los avatares y la selección de los widgets de esta cuenta. Tus plantillas se conservan.',
    sampleRemoved: 'Se borrarán la familia de ejemplo y los cambios que le hiciste.',
    draftsLost_one: '1 cambio no está confirmado y se perderá su borrador.',
    draftsLost_other: '{{count}} cambios no están confirmados y se perderán sus borradores.',
  },
  password: {
    title: 'Cambiar contraseña',
    current: 'Contraseña actual',
    sample: 'La contraseña inicial del ejemplo es {{password}}',
    forgotten: '¿La olvidaste? Cierra sesión y elige Olvidé mi contraseña.',
    new: 'Contraseña nueva',
    repeat: 'Repite la contraseña nueva',
    differs: 'No coincide con la contraseña nueva.',
    others: 'Tendrás que volver a iniciar sesión en tus otros dispositivos y en tu reloj.',
    unsure: 'Si solo se perdió la respuesta, la contraseña nueva ya está en uso.',
    changed: 'Contraseña cambiada',
  },
  sharing: {
    title: 'Compartir en familia',
    explanation:
      'Invita hasta a seis familiares. Cada uno inicia sesión con su propia cuenta de la escuela. La invitación no lleva contraseñas ni datos de tus hijos.',
    heading: 'Invitación',
    invitation:
      'Uso la app School Pickup para ver y cambiar los planes de salida de la escuela. Instálala e inicia sesión con tu propia cuenta de la escuela. Si no tienes una, pídesela a la escuela.',
    address: 'También funciona en un navegador: {{address}}',
    share: 'Compartir invitación',
    copied: 'Invitación copiada. Pégala en un mensaje.',
    failed: 'No se pudo compartir la invitación. Selecciona su texto y cópialo.',
  },
  crash: {
    title: 'Algo salió mal',
    message:
      'Reintenta y revisa Hoy: un cambio solo cuenta si aparece ahí. Si es urgente, comunícate con la escuela.',
  },
};
