export default {
  channels: {
    alerts: 'Turns and breaks',
    connection: 'Your position while clocked in',
  },
  turnAssigned: "It's your turn",
  turnCancelled: 'Your turn was cancelled',
  nextBody: "You're first in the rotation.",
  breakStarted: {
    auto: 'Time for your break',
    manual: 'Your manager started your break',
    body: 'Your break is {{duration}}.',
  },
  breakEnded: {
    title: 'Your break is over',
    body: "You're back in the rotation.",
  },
  connection: {
    working: 'With a customer',
    onBreak: 'On break until {{time}}',
    clockedIn: 'Clocked in at {{shopName}}',
    reconnecting: "Turn alerts can't reach this phone until it's back online.",
  },
  lockedPhone: {
    ios: 'A locked iPhone can get break reminders, but not new turns. Keep Turnbloom on screen while you wait.',
    android:
      "With notifications on, turns reach this phone even when it's locked. Swiping Turnbloom away or a battery saver can stop them.",
  },
  prompt: {
    title: 'Never miss a turn',
    turn: 'When a turn is yours',
    next: "When you're next",
    break: 'When a break starts or ends',
    message: "You're clocked in. Get an alert with a sound:",
  },
  turnOn: 'Turn on notifications',
};
