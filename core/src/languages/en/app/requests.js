export default {
  requests: {
    title: 'Requests',
    add: 'New request',
    period: 'Which requests to show',
    periods: { upcoming: 'Upcoming', past: 'Past' },
    none: { upcoming: 'No upcoming requests', past: 'No past requests' },
    noneMessage: 'Late arrivals and leave-and-return plans show here once the school has saved them.',
    remove: 'Remove',
    keep: 'Keep it',
    askTitle: 'Remove this request?',
    askMessage: 'The dismissal plan stays as it is.',
    removed: 'Request removed',
    notRemoved: 'Not removed',
    replaced: 'That request was replaced from another device. The newer one is in the list and still stands.',
  },
};
