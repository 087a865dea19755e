export default {
  common: {
    back: 'Back',
    cancel: 'Cancel',
    done: 'Done',
    loading: 'Loading',
    retry: 'Try again',
    showMore: 'Show more ({{count}} left)',
    toToday: 'Go to Today',
    notFound: "This page doesn't exist",
  },
  leave: {
    title: 'Discard your edits?',
    message: "They haven't been sent or saved.",
    discard: 'Discard',
    stay: 'Keep editing',
  },
  strip: {
    sample: 'Sample',
    sampleMessage: 'Nothing reaches a school.',
    exitSample: 'Exit sample',
    readOnly: 'Read-only',
    readOnlyMessage: 'Saved plans may be out of date.',
  },
  error: {
    offline: "You're offline. Check your connection and try again.",
    unreadable: "The server's reply couldn't be read. If this Wi-Fi has a login page, open it first.",
    insecure_backend: 'This app has no secure (HTTPS) server address, so it sends nothing.',
    signed_out: 'You have been signed out.',
    storage_failed: "Couldn't save on this device. Free up some space and try again.",
    unexpected: 'Something went wrong. Try again.',
  },
};
