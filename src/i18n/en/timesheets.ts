export default {
  title: 'Timesheets',
  period: {
    label: 'Period',
    thisWeek: 'This week',
    lastWeek: 'Last week',
    custom: 'Dates',
  },
  range: {
    from: 'From',
    to: 'To',
    reversed: 'The last day is before the first. Change one of the dates.',
    tooLong: "That's {{dayCount}} days. Choose {{maxDayCount}} days or fewer.",
  },
  workedInRange: 'Hours worked · {{range}}',
  breakTotal: 'Breaks {{duration}}',
  attention: {
    title: 'Needs attention',
    open_from_earlier_date: 'Never clocked out',
    longer_than_16_hours: 'Longer than 16 hours',
  },
  staff: {
    title: 'Technicians',
    eyebrow: 'Timesheet',
    inactive: 'No longer active',
    noHours: 'No hours',
  },
  empty: {
    title: 'No shifts on these days',
    staffMessage:
      'If a day was worked without clocking in, add the shift below.',
    shopMessage: 'No hours on these days. To add a missed shift, tap a name.',
  },
  export: {
    action: 'Export CSV',
    fileName: 'timesheet_{{from}}_{{to}}.csv',
    failed: "The file couldn't be shared. Try again.",
  },
  shift: {
    since: 'Since {{time}}',
    break: {
      manual: 'Break',
      auto: 'Automatic break',
    },
  },
  preview: {
    worked: '{{duration}} worked',
    workedSoFar: '{{duration}} so far',
    before: 'Total was {{duration}}',
    loading: 'Adding up the hours…',
    incomplete: 'Set each time to see the hours.',
    invalid: 'Fix the time marked in red to see the hours.',
    unavailable: "The hours can't be shown right now.",
  },
  editor: {
    correctTitle: 'Correct shift',
    addTitle: 'Add a missed shift',
    shopTimeZone: "Times are in the shop's time zone, not this phone's.",
    clockIn: 'Clock-in',
    clockOut: 'Clock-out',
    dateOf: '{{field}}: date',
    timeOf: '{{field}}: time',
    setTime: 'Set time',
    timeRequired: 'Set a time to continue.',
    openShiftHint:
      'Still clocked in. To close the shift, set the time it really ended.',
    keepOpen: 'Keep the shift open',
    repeated: {
      question: 'The clocks went back, so this time happened twice. Which one?',
      first: 'First',
      second: 'Second',
    },
    breaks: 'Breaks',
    break: {
      title: 'Break {{number}}',
      automatic: 'Started automatically',
      start: 'Start',
      end: 'End',
      startOf: 'Start of break {{number}}',
      endOf: 'End of break {{number}}',
      add: 'Add a break',
      remove: 'Remove break {{number}}',
      open: 'Still on this break.',
      shortened: 'Will end at the clock-out.',
      dropped_one:
        '{{count}} automatic break after the clock-out will be removed.',
      dropped_other:
        '{{count}} automatic breaks after the clock-out will be removed.',
    },
    reason: 'Reason',
    reasonPlaceholder: 'For example: forgot to clock out',
    reasonHint: '{{name}} will see this change and your reason.',
    saveCorrection: 'Save correction',
    saveAddition: 'Add shift',
    changed:
      'This shift just changed. Your edits are still here: check the times, then save.',
    hasActiveTurn:
      'This technician has an active turn. Finish or cancel it on the Board first.',
    saved: {
      corrected: 'Shift corrected',
      added: 'Shift added',
      unchanged: 'No times were changed',
    },
  },
};
