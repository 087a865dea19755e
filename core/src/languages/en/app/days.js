export default {
  calendar: {
    title: 'Calendar',
    legend: {
      open: 'School day',
      closed: 'No school',
      changed: 'Has changes',
      unusual: 'Unusual hours',
      today: 'Today',
    },
    tapHint: 'Tap a day to see its plans.',
    loading: 'Loading the plans for these dates…',
    notLoaded: "The plans for these dates aren't loaded",
  },
  comingUp: {
    title: 'Coming up',
    none: 'No changes, requests or alerts are ahead.',
    change: 'Change',
    cancel: 'Take back',
  },
  dayDetail: {
    title: 'Day',
    badDate: "This link has a date that can't be used",
    badDateMessage: 'Choose the day in the calendar instead.',
    openCalendar: 'Open the calendar',
    unknownChild: "This child isn't on your account",
    unknownChildMessage: 'The link may be old, or made for another account.',
    seeAll: 'See all children',
    restore: 'Restore usual',
  },
  writing: {
    offline: "Nothing can be changed until you're back online.",
    readOnly: 'Your session has ended. Sign in again to make changes.',
  },
};
