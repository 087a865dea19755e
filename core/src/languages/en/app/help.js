export default {
  help: {
    title: 'Help and FAQ',
    tutorial: 'Tutorial',
    urgent: 'For urgent changes, contact the school by its usual procedure.',
    faq: {
      confirmed: {
        question: 'How do I know that the school has my change?',
        answer:
          'The result says Confirmed for each child and date that the school saved. Anything else stays on Today as a draft, beside the plan that still stands.',
      },
      deadline: {
        question: "Why can't I change today's plan?",
        answer: 'Your school sets when changes close, on its own clock. After that, contact the school.',
      },
      option: {
        question: 'Why is an option missing?',
        answer:
          'Each school decides which options it offers, on which weekdays, and which take an early time or a car number.',
      },
      offline: {
        question: 'Does the app work offline?',
        answer:
          'You can read your saved plans, which may be out of date. Sending a change needs a connection, and nothing is sent later by itself.',
      },
      routine: {
        question: 'What are routines and presets?',
        answer:
          "A routine is a child's usual plan for each weekday, kept by the school. A preset is kept on this device and only fills in the editor for you to review.",
      },
      reminder: {
        question: "Why didn't I get a reminder?",
        answer:
          'Reminders need the app on a phone, with notifications allowed. They are scheduled when the app refreshes, so open it every few weeks.',
      },
      account: {
        question: 'A child is missing, or I forgot my password.',
        answer:
          'For a missing child, ask the school office. For a new password, choose Forgot password when you sign in.',
      },
    },
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    control: 'Your school controls the dismissal options and the deadlines.',
    privacy:
      'Your plans are saved on this device until you sign out. Crash reports hold no names, notes or car numbers.',
  },
};
