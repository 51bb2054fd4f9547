export default {
  waitlist: {
    title: 'Waiting',
    add: 'Add',
    empty: 'No one is waiting.',
    customer: 'Customer',
    waited: 'waiting {{duration}}',
    justArrived: 'just arrived',
    wants: 'wants {{name}}',
    goesTo: 'to {{name}}',
    nextFor: '{{name}} is free',
    estimate: '~{{duration}}',
    anyMinute: 'Any minute',
    requestedIsOff: "{{name}} isn't clocked in.",
    nobodySuitable: 'No one clocked in does this service.',
    assign: 'Assign',
    assignLabel: 'Assign {{customer}} to {{name}}',
    count_one: '{{count}} customer waiting',
    count_other: '{{count}} customers waiting',
    askedForYou_one: '{{count}} asked for you',
    askedForYou_other: '{{count}} asked for you',
    addTitle: 'Add a waiting customer',
    editTitle: 'Waiting customer',
    since: 'Since {{time}}',
    requested: 'Waiting for',
    anyone: 'Anyone',
    chooseRequested: 'Choose who the customer asked for.',
    saved: 'Changes saved',
    chooseTechnician: 'Choose a technician',
    notRequested:
      'This customer asked for {{name}}. With someone else it counts as a walk-in.',
    remove: 'Remove from waiting list',
    removeTitle: 'Remove {{customer}} from the waiting list?',
    removeUnnamedTitle: 'Remove this customer from the waiting list?',
    removeMessage:
      'No turn is assigned for {{service}}, and everyone behind moves up.',
    removeConfirm: 'Remove',
    keep: 'Keep waiting',
    removed: 'Removed from the waiting list',
    assignNow: 'Assign now',
  },
  sheet: {
    title: 'Turn sheet',
    now: 'now',
    adjusted: 'Adjusted',
    lateStart: 'Late start',
    noTurns: 'No turns yet',
    emptyTitle: 'A fresh sheet',
    emptyMessage:
      'Everyone who clocks in gets a row here, and every turn a cell.',
  },
  history: {
    title: 'History',
    open: 'Full history',
    emptyTitle: 'Nothing yet today',
    emptyMessage:
      'Every clock-in, turn and correction appears here as it happens.',
    permanent:
      'Everyone in the shop sees this. Entries are never changed or deleted.',
    showEarlier: 'Show earlier',
    shift: {
      opened: {
        own: '{{name}} clocked in.',
        other: '{{actor}} clocked {{name}} in.',
      },
      closed: {
        own: '{{name}} clocked out.',
        other: '{{actor}} clocked {{name}} out.',
      },
    },
    break: {
      started: {
        own: '{{name}} started a break.',
        other: "{{actor}} started {{name}}'s break.",
        automatic: "{{name}}'s automatic break started.",
      },
      ended: {
        own: '{{name}} came back from a break.',
        other: "{{actor}} ended {{name}}'s break.",
        automatic: "{{name}}'s break ended.",
      },
    },
    skills: {
      updated: '{{actor}} changed which services {{name}} does.',
    },
    rules: {
      updated: "{{actor}} changed the shop's turn or break rules.",
    },
    turn: {
      assigned: '{{actor}} assigned {{service}} to {{name}}.',
      started: {
        own: '{{name}} started {{service}}.',
        other: "{{actor}} marked {{name}}'s {{service}} as started.",
      },
      finished: {
        own: '{{name}} finished {{service}}.',
        other: "{{actor}} marked {{name}}'s {{service}} as finished.",
      },
      cancelled: "{{actor}} cancelled {{name}}'s {{service}}.",
      reopened: "{{actor}} undid the finish of {{name}}'s {{service}}.",
      reassigned:
        '{{actor}} moved {{service}} from {{previousName}} to {{name}}.',
      service_changed:
        "{{actor}} changed {{name}}'s {{previousService}} to {{service}}.",
    },
    credit: {
      added: "{{actor}} added {{turns}} to {{name}}'s count.",
      subtracted: "{{actor}} took {{turns}} off {{name}}'s count.",
      late_arrival:
        '{{name}} came in later and started level with the others, at {{turns}}.',
    },
    rotation: {
      moved:
        '{{actor}} moved {{name}} from position {{fromPosition}} to {{toPosition}}.',
    },
    waitlist: {
      added: '{{actor}} added a customer to the waiting list for {{service}}.',
      updated:
        '{{actor}} changed the details of a customer waiting for {{service}}.',
      removed: '{{actor}} removed a customer waiting for {{service}}.',
    },
    note: {
      proposed: 'The rotation proposed {{name}}.',
      counts: 'It counts as {{turns}}.',
      notCounted: "It doesn't count as a turn.",
      reopened:
        'It is in progress again, and off the count until it is finished.',
      alreadyFinished: 'It was already finished.',
      recounted: 'It now counts as {{turns}} instead of {{previousTurns}}.',
      reason: 'Reason: {{reason}}',
      requested: 'The customer asked for {{name}}.',
    },
    rule: {
      requestCountsAsTurn: {
        on: 'Requests now count as turns.',
        off: 'Requests no longer count as turns.',
      },
      appointmentCountsAsTurn: {
        on: 'Appointments now count as turns.',
        off: 'Appointments no longer count as turns.',
      },
      start_at_zero: 'Someone who comes in later now starts at zero.',
      start_at_minimum:
        'Someone who comes in later now starts level with the others.',
      breakAfter: 'The automatic break now starts after {{duration}} of work.',
      breakLength: 'A break now lasts {{duration}}.',
      breakLimit_one: 'At most {{count}} person is on automatic break at once.',
      breakLimit_other:
        'At most {{count}} people are on automatic break at once.',
      noBreakLimit: 'Any number of people can be on automatic break at once.',
    },
  },
  staff: {
    openTurn: 'Open turn',
    startBreak: 'Start break',
    endBreak: 'End break',
    clockIn: 'Clock in',
    clockOut: 'Clock out',
    closeShift: 'Close shift',
    earlierShift:
      'This shift is still open from an earlier day. Close it at the time {{name}} really left.',
    breakStarted: '{{name}} is on break',
    breakEnded: '{{name}} is back',
    clockedIn: '{{name}} is clocked in',
    clockedOut: '{{name}} is clocked out',
    clockOutTitle: 'Clock {{name}} out?',
    clockOutMessage:
      "The shift ends now and {{name}} leaves the rotation. Today's turns stay on the turn sheet.",
    hasActiveTurn: '{{name}} has a customer. Finish or cancel that turn first.',
    isClockedOut: '{{name}} has already clocked out.',
  },
  clockIn: {
    title: 'Clock someone in',
    label: 'Clock {{name}} in',
    action: 'Clock in',
    notJoined: "Hasn't joined yet",
    withLocation:
      "For anyone without their phone. Your location confirms that you're at the shop.",
    withoutLocation:
      "For anyone without their phone. You're clocked in, so no location is needed.",
    emptyTitle: 'No one left to clock in',
    emptyMessage:
      "Someone missing? Add them to your staff. They don't need a phone or an email.",
    openStaff: 'Go to Staff',
  },
  correct: {
    title: 'Correct this turn',
    finishedAt: 'Finished {{time}}',
    reassign: {
      action: 'Reassign',
      title: 'Move {{service}} from {{name}}',
      confirm: 'Move to {{name}}',
      done: 'Moved to {{name}}',
      counts:
        '{{previousName}} will have {{previousTurns}}, and {{name}} {{turns}}.',
      noShift: "{{name}} hasn't worked today.",
    },
    service: {
      action: 'Change service',
      hint: 'The turn will count as much as the new service does.',
      done: 'Changed to {{service}}',
    },
    undo: {
      action: 'Undo finish',
      title: "Undo the finish of {{name}}'s {{service}}?",
      message:
        '{{name}} is busy with it again, and it comes off the count until it is finished.',
      breakMessage:
        '{{name}} is busy with it again, and it comes off the count until it is finished. The automatic break is removed and waits for the real finish.',
      done: '{{service}} is in progress again',
      busy: 'Not while {{name}} has another customer.',
      on_break: "End {{name}}'s break first.",
      off: '{{name}} has clocked out since this turn.',
    },
  },
  picker: {
    nobodyWorked: 'No one else has worked today.',
    nobodyFree: 'No one else is free right now.',
  },
  adjust: {
    title: 'Adjust count',
    now: 'Now',
    after: 'After',
    amount: 'Change in turns',
    later: 'A higher count means a longer wait for the next customer.',
    sooner: 'A lower count means the next customer comes sooner.',
    reason: 'Reason',
    reasonHint: 'Everyone in the shop can read it in the history.',
    quickReasons: 'Common reasons',
    reasons: {
      late: 'Came in late',
      passed: 'Passed on a customer',
      redo: 'Free redo',
      mistake: 'Counting mistake',
    },
    add: 'Add {{turns}}',
    subtract: 'Take off {{turns}}',
    done: "{{name}}'s count changed by {{amount}}",
  },
  rules: {
    title: 'Turn rules',
    saved: 'Turn rules saved',
    counting: 'What counts as a turn',
    countingHint:
      'Walk-ins always count. A change applies to turns assigned from now on.',
    requestCountsAsTurn: {
      title: 'Requests count',
      on: "A customer who asks for someone uses up that person's turn.",
      off: 'A customer who asks for someone is extra, and costs no turn.',
    },
    appointmentCountsAsTurn: {
      title: 'Appointments count',
      on: 'An appointment uses up a turn, like a walk-in.',
      off: 'An appointment is extra, and costs no turn.',
    },
    late: 'Someone who comes in later',
    start_at_zero: {
      title: 'Starts at zero',
      detail: 'Gets the next customers until caught up with the others.',
    },
    start_at_minimum: {
      title: 'Starts level with the others',
      detail:
        'Starts at the lowest count of anyone clocked in, with no catching up.',
    },
    breaks: 'Automatic breaks',
    breakLimit: {
      title: 'Take turns going on break',
      on: 'Whoever has worked longest goes first, and the rest wait.',
      off: 'People who clock in together go on break together.',
      label: 'Most on automatic break at once',
    },
    people_one: '{{count}} person',
    people_other: '{{count}} people',
    weights: 'What each service counts as',
    editWeights: 'Change in Services',
    skills: 'Who does which service',
    editSkills: 'Change in Staff',
    skillsHint:
      "Someone passed over for a service they don't do keeps their position.",
  },
};
