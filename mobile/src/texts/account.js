export default {
  en: {
    account: {
      switch: 'Switch account',
      switchQuestion: 'Switch to another account?',
      signOut: 'Sign out',
      signOutQuestion: 'Sign out?',
      forgetQuestion: 'Remove this account?',
      removed:
        "This account's saved plans, reminders, avatars and widget choices will be removed from this device. Your presets stay.",
      sampleRemoved: 'The sample family and your changes to it will be cleared.',
      draftsLost_one: '1 change is not confirmed, and its draft will be lost.',
      draftsLost_other: '{{count}} changes are not confirmed, and their drafts will be lost.',
    },
    password: {
      title: 'Change password',
      current: 'Current password',
      sample: "The sample family's password starts as {{password}}",
      forgotten: 'Forgotten it? Sign out, and choose Forgot password.',
      new: 'New password',
      repeat: 'Repeat the new password',
      differs: "This doesn't match the new password.",
      others: 'Your other devices, and your watch, will have to sign in again.',
      unsure: 'If only the reply was lost, the new password is already in use.',
      changed: 'Password changed',
    },
    sharing: {
      title: 'Family sharing',
      explanation:
        'Invite up to six family members. Each signs in with their own school account. The invitation holds no password and nothing about your children.',
      heading: 'Invitation',
      invitation:
        "I use the School Pickup app to see and change school dismissal plans. Install it and sign in with your own school account. If you don't have one, ask the school.",
      address: 'It also works in a browser: {{address}}',
      share: 'Share invitation',
      copied: 'Invitation copied. Paste it into a message.',
      failed: "The invitation couldn't be shared. Select its text and copy it.",
    },
    crash: {
      title: 'Something went wrong',
      message:
        'Try again, then check Today: a change counts only if it shows there. For anything urgent, contact the school.',
    },
  },
  es: {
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
  },
};
