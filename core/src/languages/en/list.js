export default {
  unnamedParent: 'a parent',
  attention: 'Needs attention',
  changes: 'Changes',
  byTime: 'Early pickups and requests',
  subject: '{{school}}: dismissal changes for {{date}}',
  opening: 'This is the list at {{time}}. Later changes are on the office page.',
  noChanges: 'Nobody has changed a plan.',
  screenings:
    'Health screening: {{notCleared}} not cleared, {{pending}} not answered. The office page names them.',
};
