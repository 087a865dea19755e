export default {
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
};
