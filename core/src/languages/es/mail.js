// Subjects show on lock screens, so they name no child.
export default {
  confirmation: {
    subject: 'Cambio de plan escolar confirmado',
    opening: 'La escuela guardó tu cambio. Esto es lo que tiene ahora.',
    closing: 'Si no fuiste tú, comunícate con la escuela y cambia tu contraseña.',
  },
  change: {
    subject: 'Cambió un plan escolar',
    opening: 'Otra persona cambió los planes de tu hijo o hija. Esto es lo que la escuela tiene ahora.',
    closing: 'Si no es correcto, cámbialo en la app o comunícate con la escuela.',
  },
  alert: {
    subject: 'Un plan escolar necesita tu atención',
    opening: 'Hay que revisar algo guardado para tu hijo o hija. Esto es lo que la escuela tiene ahora.',
    closing: 'Corrígelo en la app o comunícate con la escuela.',
  },
  turnOff: 'Puedes desactivar estos correos en los ajustes de la app.',
  routine: 'Plan habitual: {{weekdays}}',
  days: 'En {{count}} días:',
  before: 'Antes: {{text}}',
  removed: 'Se quitó: {{text}}',
  attention: 'Requiere atención: {{text}}',
  more_one: 'La app muestra 1 día más.',
  more_other: 'La app muestra {{count}} días más.',
};
