export default {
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
};
