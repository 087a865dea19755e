export default {
  account: {
    switch: 'Switch account',
    switchQuestion: 'Switch to another account?',
    signOut: 'Sign out',
    signOutQuestion: 'Sign out?',
    forgetQuestion: 'Remove this account?',
    removed:
      "This account's saved plans, reminders, avatars and widget choices will be removed from this device. Your presets stay.",
    sampleRemoved: 'The sample family and your changes to it will be cleared.',
    draftsLost_one: '1 change is not confirmed, and its draft will be lost.',
    draftsLost_other: '{{count}} changes are not confirmed, and their drafts will be lost.',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    sample: "The sample family's password starts as {{password}}",
    forgotten: 'Forgotten it? Sign out, and choose Forgot password.',
    new: 'New password',
    repeat: 'Repeat the new password',
    differs: "This doesn't match the new password.",
    others: 'Your other devices, and your watch, will have to sign in again.',
    unsure: 'If only the reply was lost, the new password is already in use.',
    changed: 'Password changed',
  },
  sharing: {
    title: 'Family sharing',
    explanation:
      'Invite up to six family members. Each signs in with their own school account. The invitation holds no password and nothing about your children.',
    heading: 'Invitation',
    invitation:
      "I use the School Pickup app to see and change school dismissal plans. Install it and sign in with your own school account. If you don't have one, ask the school.",
    address: 'It also works in a browser: {{address}}',
    share: 'Share invitation',
    copied: 'Invitation copied. Paste it into a message.',
    failed: "The invitation couldn't be shared. Select its text and copy it.",
  },
  crash: {
    title: 'Something went wrong',
    message:
      'Try again, then check Today: a change counts only if it shows there. For anything urgent, contact the school.',
  },
};
