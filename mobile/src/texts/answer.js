export default {
  en: {
    answer: {
      title: 'Quick answers',
      topic: 'Topic',
      plan: 'Plans',
      deadline: 'Deadline',
      routine: 'Usual plans',
      child: 'Child',
      everyone: 'Everyone',
      badDate: "The link's date isn't valid.",
      editRoutines: 'Edit routines',
      change: 'Change a plan',
    },
  },
  es: {
    answer: {
      title: 'Respuestas rápidas',
      topic: 'Tema',
      plan: 'Planes',
      deadline: 'Plazo',
      routine: 'Planes habituales',
      child: 'Estudiante',
      everyone: 'Todos',
      badDate: 'La fecha del enlace no es válida.',
      editRoutines: 'Editar rutinas',
      change: 'Cambiar un plan',
    },
  },
};
