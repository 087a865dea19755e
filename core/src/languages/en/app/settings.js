export default {
  settings: {
    title: 'Settings',
    groups: { alerts: 'Alerts', display: 'Display', help: 'Help', account: 'Account' },
    unavailable: 'Not available',
    off: 'Off',
  },
  rollover: {
    title: 'Next school day',
    summary: 'Today moves on at {{time}}',
    explanation:
      "From this time, Today and the widgets show the next school day. It is on the school's clock, and Today never moves on before that day's dismissal.",
    change: 'Change the time',
  },
  language: {
    title: 'Language',
    device: 'Same as the device',
    schoolWords: "Your school's own words, such as the names of its options, aren't translated.",
  },
  avatars: {
    title: 'Avatars',
    forChild: 'Avatar for {{name}}',
    name: { fox: 'Fox', frog: 'Frog', owl: 'Owl', bear: 'Bear', cat: 'Cat', panda: 'Panda' },
  },
  appIcon: {
    title: 'App icon',
    name: { original: 'Original', bus: 'School bus' },
    unavailable: "The icon can't be changed here. Use the app installed on a phone.",
    sample: 'In the sample, the icon on your Home Screen stays as it is.',
    failed: "The phone didn't change the icon. Try again.",
    reopenFirst: 'To switch back, close the app fully and open it from its new icon.',
  },
  widgetChildren: {
    title: 'Widgets',
    choose: 'Children shown in widgets',
    explanation: 'Widgets show saved plans, which may be out of date. Open the app to refresh them.',
    none: 'No child is chosen, so widgets show no plans.',
    sample: 'The sample family never appears in your widgets.',
  },
};
