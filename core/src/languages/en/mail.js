// Subjects show on lock screens, so they name no child.
export default {
  confirmation: {
    subject: 'School plan change confirmed',
    opening: 'The school has saved your change. This is what it now has.',
    closing: "If this wasn't you, contact the school and change your password.",
  },
  change: {
    subject: 'A school plan was changed',
    opening: "Someone else changed your child's plans. This is what the school now has.",
    closing: "If this isn't right, change it in the app or contact the school.",
  },
  alert: {
    subject: 'A school plan needs your attention',
    opening: 'Something saved for your child needs a second look. This is what the school now has.',
    closing: 'Put it right in the app, or contact the school.',
  },
  turnOff: "You can turn these emails off in the app's Settings.",
  routine: 'Usual plan: {{weekdays}}',
  days: 'On {{count}} days:',
  before: 'Before: {{text}}',
  removed: 'Removed: {{text}}',
  attention: 'Needs attention: {{text}}',
  more_one: 'The app shows 1 more day.',
  more_other: 'The app shows {{count}} more days.',
};
