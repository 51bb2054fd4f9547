export default {
  alerts: 'Turn alerts',
  notifications: {
    title: 'Notifications',
    granted: 'On',
    denied: 'Off',
    undetermined: 'Not turned on yet',
    warning:
      "Without notifications, you're only alerted while Turnbloom is open.",
  },
  keepAwake: {
    title: 'Keep screen on while clocked in',
    detail: 'Uses more battery',
  },
  language: {
    phone: "Phone's language",
  },
  account: 'Account',
  signOut: {
    title: 'Sign out of Turnbloom?',
    message:
      'This phone will stop getting turn alerts. Signing out does not clock you out.',
    stillClockedIn:
      "You're still clocked in. Signing out does not clock you out: you stay in the rotation, but this phone stops getting turn alerts.",
  },
  version: 'Turnbloom version {{version}}',
};
