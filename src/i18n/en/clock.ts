export default {
  location: {
    denied: {
      title: 'Location is required',
      message:
        "Allow location for Turnbloom in Settings. It's read once when you tap, and never tracked.",
    },
    servicesOff: {
      title: 'Location is turned off',
      message: 'Turn on Location Services for this phone, then try again.',
    },
    approximate: {
      title: 'Precise location is needed',
      message:
        'Your phone shares only your rough area. Turn on Precise Location for Turnbloom in Settings.',
    },
    noFix: {
      title: "Couldn't find your location",
      message: 'Turn on Wi-Fi or move near a window, then try again.',
    },
    stale: {
      title: 'Your location is out of date',
      message:
        'Your phone gave a location from earlier. Wait a few seconds, then try again.',
    },
    mocked: {
      title: 'This location is simulated',
      message: 'Turn off the app that changes your location, then try again.',
    },
  },
  notClockedIn: 'Not clocked in',
  clockIn: 'Clock In',
  clockInHint:
    'Tap when you arrive at {{shop}}. Your location is checked once, and never tracked.',
  locating: 'Finding your location…',
  clockingIn: 'Clocking in…',
  clockedIn: "You're clocked in",
  clockInFailed: "Couldn't clock you in",
  offlineMessage:
    'Clocking in needs the internet. Check your Wi-Fi or mobile data, then try again.',
  workedEarlier: 'You worked {{duration}} today',
  outOfZone: {
    title: "You're about {{distance}} from the shop",
    message:
      'Clock-in works within {{radiusM}} m of {{shop}}. Try again when you arrive.',
    shop: 'Shop',
    you: 'You',
  },
  lowAccuracy: {
    title: "Your location isn't precise enough",
    message:
      'Turn on Wi-Fi or move near a window, then try again. Your manager can also clock you in.',
  },
  clockedInAt: 'Clocked in {{time}}',
  workedToday: 'worked today',
  workedThisShift: 'worked this shift',
  sinceClockIn: 'since you clocked in, breaks included',
  workedDuration: '{{duration}} worked',
  autoBreak: {
    upcoming: 'Automatic break in {{duration}}',
    afterTurn: 'Your break starts after this turn',
    afterColleague: 'Your break waits for someone to get back',
    due: 'Your automatic break is due',
  },
  startBreak: 'Start Break',
  endBreak: 'End Break',
  breakStarted: 'Enjoy your break',
  breakEnded: "You're back in the rotation",
  startedAutomatically: 'Started automatically',
  startedAt: 'Started {{time}}',
  breakLeft: 'of your break left',
  breakOver: 'Your break is over',
  backAt: 'Back at {{time}}',
  thisShift: 'This shift',
  showAll: 'Show all {{total}}',
  showLatest: 'Show latest',
  eventsUnavailable: "Your turns and breaks couldn't load.",
  events: {
    clockedIn: 'Clocked in',
    clockedOut: 'Clocked out',
    distance: '{{meters}} m from the shop',
    atShop: 'At the shop',
    byManager: 'By a manager',
    break: 'Break',
    automatic: 'Automatic',
    inProgress: 'In progress',
    notStarted: 'Not started',
  },
  earlierShift: {
    message:
      'That shift is still open. If you forgot to clock out, ask your manager to close it at the time you left.',
    managerMessage:
      'That shift is still open. If you forgot to clock out, close it at the time you left.',
    correct: 'Correct this shift',
  },
  clockOut: 'Clock Out',
  clockedOut: "You're clocked out",
  clockOutSheet: {
    title: 'Clock out now?',
    message: "You'll leave the rotation until you clock in again.",
    dayTotal: '{{duration}} in all today',
    earlierShift:
      "This shift began on an earlier day. If you left before now, it will need a manager's correction.",
    dismiss: 'Keep working',
  },
  blocked: {
    clockOut:
      'You have a customer. You can clock out as soon as this turn is finished.',
    startBreak:
      'You have a customer. You can take a break as soon as this turn is finished.',
    openTurn: 'Open my turn',
  },
  breakLength: '{{duration}} break',
};
