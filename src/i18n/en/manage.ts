export default {
  overview: {
    clockedIn: 'Clocked in',
    turnsToday: 'Turns today',
    waiting: 'Waiting',
  },
  menu: {
    serviceCount_one: '{{count}} service',
    serviceCount_other: '{{count}} services',
    noServices: 'None yet',
    staffCount_one: '{{count}} person',
    staffCount_other: '{{count}} people',
    inviteCount_one: '{{count}} invited',
    inviteCount_other: '{{count}} invited',
    requestsCount: 'Requests count as turns',
    requestsAreFree: "Requests don't count as turns",
    timesheetsDetail: 'Hours, corrections and export',
    overdueShifts_one: '{{count}} shift is still open from an earlier day',
    overdueShifts_other: '{{count}} shifts are still open from an earlier day',
    shopDetail: '{{radiusM}} m zone · Break after {{duration}}',
  },
  checklist: {
    title: 'Get ready to open',
    progress: '{{doneCount}} of {{stepCount}} done',
    done: 'Done',
    shop: {
      title: 'Set up your shop',
      detail: 'Its name and clock-in zone',
    },
    services: {
      title: 'Add your services',
      detail: 'One tap adds the usual ones',
    },
    staff: {
      title: 'Add your technicians',
      detail: 'With or without a phone',
    },
  },
  shop: {
    title: 'Shop Setup',
    displayName: 'Your name',
    displayNameHint: 'Your staff will see this name.',
    name: 'Shop name',
    address: 'Address (optional)',
    create: 'Create shop',
    save: 'Save shop',
    created: '{{name}} is set up',
    saved: 'Shop saved',
  },
  zone: {
    title: 'Clock-in zone',
    noCenter:
      'Staff can only clock in near the shop. Show Turnbloom where it is.',
    description: 'A circle of {{radiusM}} m around the shop',
    useLocation: 'Use my current location',
    coordinates: 'Coordinates',
    coordinatesHint:
      'Not at the shop? Press and hold it in a maps app, then copy the two numbers.',
    readAs:
      'Centre: {{latitude}}° {{latHemisphere}}, {{longitude}}° {{lngHemisphere}}',
    north: 'north',
    south: 'south',
    east: 'east',
    west: 'west',
    radius: 'Radius',
    poorFix:
      'This location could be {{accuracyM}} m off, which may stop staff clocking in. Try again near a window, or paste the coordinates.',
    unknownAccuracy:
      "Your phone can't tell how precise this location is. Try again near a window, or paste the coordinates.",
    farFromTimeZone:
      "This spot is far from the shop's time zone. Check for a missing minus sign, or change the time zone.",
    problem: {
      empty: "Use your current location, or paste the shop's coordinates.",
      link: "That's a link. Copy the two numbers instead, like 37.33548, -121.89303.",
      incomplete:
        "That's only one number. Enter latitude and longitude, like 37.33548, -121.89303.",
      imprecise:
        "That's too rough to find the shop. Include all the decimals, like 37.33548, -121.89303.",
      outOfRange:
        'Latitude comes first and is at most 90; longitude is at most 180. Are they swapped?',
      hemisphere:
        'Mark each number with N, S, E or W, and leave out minus signs.',
      unreadable:
        "These don't look like coordinates. Enter two numbers, like 37.33548, -121.89303.",
    },
  },
  breaks: {
    title: 'Automatic break',
    after: 'Starts after working',
    hours: 'Hours',
    minutes: 'Minutes',
    length: 'Break length (minutes)',
    summary:
      'After {{after}} of work, a {{length}} break starts as soon as the technician is free.',
    notWhole: 'Use a whole number.',
    outOfRange: 'Use {{minimum}} to {{maximum}}.',
    wholeHours: '{{hours}} h',
  },
  timeZone: {
    title: 'Time zone',
    hint: 'Turn counts restart at midnight in this time zone.',
    search: 'City or country',
    suggested: 'Suggested',
    results: 'Results',
    thisPhone: 'This phone',
    hasMore: 'Keep typing to narrow the list.',
    empty: {
      title: 'No time zone found',
      message: 'Try your country or the nearest big city.',
    },
    unknown: 'Choose your time zone from the list.',
  },
  services: {
    title: 'Services',
    add: 'Add a service',
    edit: 'Edit service',
    empty: {
      title: 'What does your shop offer?',
      message:
        'Start with the usual ones. You can change or archive any of them.',
    },
    addStarterSet: 'Add these services',
    addOwn: 'Add my own',
    starterSetAdded: 'Services added',
    archivedSection: 'Archived',
    name: 'Name',
    color: 'Colour · {{color}}',
    colorShared: 'Same colour as {{names}}',
    duration: 'Duration',
    weight: 'Turns it counts as',
    weightHint: {
      none: "Doesn't count. The technician keeps the same position in the rotation.",
      half: 'Half a turn, for quick jobs. Two of these equal one turn.',
      one: 'One full turn, like most services.',
      oneAndHalf: 'A turn and a half, for bigger jobs.',
      two: 'Two turns, for the biggest jobs.',
    },
    saved: '{{name}} saved',
    archive: 'Archive service',
    archiveTitle: 'Archive {{name}}?',
    archiveMessage:
      "It can't be assigned any more. Past and active turns keep it, and you can restore it at any time.",
    archived: '{{name}} archived',
    archivedNotice: "This service is archived, so it can't be assigned.",
    restore: 'Restore service',
    restored: '{{name}} restored',
  },
  starter: {
    gelManicure: 'Gel Manicure',
    classicManicure: 'Classic Manicure',
    spaPedicure: 'Spa Pedicure',
    gelPedicure: 'Gel Pedicure',
    acrylicFullSet: 'Acrylic Full Set',
    acrylicFill: 'Acrylic Fill',
    dipPowder: 'Dip Powder',
    polishChange: 'Polish Change',
  },
  colors: {
    pink: 'Pink',
    red: 'Red',
    orange: 'Orange',
    gold: 'Gold',
    lime: 'Lime',
    green: 'Green',
    teal: 'Teal',
    sky: 'Sky',
    blue: 'Blue',
    violet: 'Violet',
    brown: 'Brown',
    slate: 'Slate',
  },
  staff: {
    title: 'Staff',
    add: 'Add a technician',
    sections: {
      active: 'Working here',
      invited: 'Invited',
      inactive: 'Deactivated',
    },
    status: {
      invited: 'Invited',
      expired: 'Code expired',
      inactive: 'Deactivated',
    },
    noPhone: 'No phone',
    empty: {
      title: "It's just you so far",
      message: 'Add your technicians so they can clock in and take turns.',
    },
    missing: {
      title: 'No longer on your staff',
      message: 'This person was removed. Their past turns and hours are kept.',
    },
    name: 'Name',
    nameTaken: 'Someone is already called {{name}}. Add an initial.',
    nameHint: 'Shown on the Board and the turn sheet.',
    email: 'Email',
    emailHint:
      'No email is sent. You get a code to share, and it only works with this address.',
    phoneChoice: 'How they take turns',
    withPhone: 'Has a phone',
    noPhoneHint:
      'You clock them in and start and finish their turns from the Board. You can invite them later.',
    addWithoutPhone: 'Add to staff',
    added: '{{name}} added',
    saved: 'Changes saved',
    rename: 'Change name',
    access: 'Access',
    memberTitle: 'Staff member',
  },
  skills: {
    title: 'Skills',
    all: 'Does every service',
    some: 'Does {{skillCount}} of {{serviceCount}} services',
    explanation:
      'Tick what {{name}} does. For anything else, Assign proposes the next technician and {{name}} keeps the same position.',
  },
  invite: {
    section: 'Invite',
    create: 'Get invite code',
    start: 'Invite to the app',
    startDetail: 'Turns and hours carry over',
    screenTitle: 'Invite {{name}}',
    show: 'Show invite code',
    validUntil: 'Works until {{time}}',
    reissue: 'Get a new code',
    reissueDetail: 'The old code stops working',
    expiredDetail: 'The last code has expired',
    changeEmail: 'Change email',
    title: "{{name}}'s invite code",
    instructions:
      '{{name}} creates an account with {{email}} and enters this code. It works once, until {{time}}.',
    shareText:
      'Join {{shopName}} on Turnbloom: create an account with {{email}}, then enter the invite code {{code}}.',
  },
  shareCode: 'Share code',
  signInCode: {
    issue: 'Get a sign-in code',
    issueDetail: 'For a forgotten password',
    title: "{{name}}'s sign-in code",
    instructions:
      '{{name}} taps “Forgot password?”, then enters {{email}}, this code and a new password. It works once, until {{time}}.',
    shareText:
      'Your Turnbloom sign-in code is {{code}}. Tap “Forgot password?” and use it by {{time}}.',
  },
  actions: {
    promote: {
      label: 'Make manager',
      detail: 'For an owner or the front desk',
      title: 'Make {{name}} a manager?',
      message:
        "{{name}} will be able to assign turns, see and correct everyone's hours, and change the shop and its staff, including you.",
      success: '{{name}} is now a manager',
    },
    demote: {
      label: 'Make technician',
      detail: 'Takes turns, but no longer manages',
      title: 'Make {{name}} a technician?',
      message:
        '{{name}} will lose the Manage tab and can no longer assign turns. Only a manager can undo this.',
      success: '{{name}} is now a technician',
    },
    deactivate: {
      label: 'Deactivate',
      detail: 'For time away; you can undo it',
      title: 'Deactivate {{name}}?',
      message:
        "{{name}} will be clocked out and signed out, and can't take turns until you reactivate them. Past turns and hours are kept.",
      success: '{{name}} deactivated',
    },
    reactivate: {
      label: 'Reactivate',
      detail: 'Back on your staff',
      title: 'Reactivate {{name}}?',
      message: '{{name}} will be able to clock in and take turns again.',
      success: '{{name}} reactivated',
    },
    withdraw: {
      label: 'Withdraw invite',
      detail: 'The code stops working',
      title: "Withdraw {{name}}'s invite?",
      message:
        'The code will stop working. You can invite {{name}} again at any time.',
      success: "{{name}}'s invite withdrawn",
    },
    remove: {
      label: 'Remove from shop',
      detail: 'For someone who has left',
      title: 'Remove {{name}}?',
      message:
        '{{name}} will be taken off your staff and lose access to the shop. An open shift ends now. Past turns and hours are kept.',
      success: '{{name}} removed',
    },
    turnWarning: 'The turn that {{name}} has now will be cancelled.',
  },
};
