import {createI18n} from '../../src/i18n';
import {createFormatters} from '../../src/i18n/formatters';
import {describeHistoryEntry} from '../../src/screens/desk/historyText';

const GRACE = {membershipId: 'grace', displayName: 'Grace Tran'};
const MAI = {membershipId: 'mai', displayName: 'Mai Nguyễn'};
const REMOVED = {membershipId: 'removed', displayName: 'Kim Pham'};
const TURN = {
  serviceName: 'Gel',
  customerLabel: '',
  source: 'walk_in',
  credit: 1,
};

function getText(
  language,
  action,
  {actor = GRACE, subject = MAI, overriddenMember = null, ...details},
) {
  const {t} = createI18n(language);
  const {sentence, notes} = describeHistoryEntry(
    {
      actor,
      subject,
      overriddenMember,
      previousMember: REMOVED,
      change: {action, ...details},
    },
    {
      t,
      ...createFormatters(t, 'UTC'),
      shortNamesById: new Map([
        ['grace', 'Grace'],
        ['mai', 'Mai'],
      ]),
    },
  );
  return [sentence, ...notes].join(' ');
}

const RULES_CHANGED = "Grace changed the shop's turn or break rules.";

const CASES = [
  ['shift.opened', 'Mai clocked in.', {actor: MAI}],
  ['shift.opened', 'Grace clocked Mai in.', {}],
  ['shift.closed', 'Mai clocked out.', {actor: MAI}],
  ['shift.closed', 'Grace clocked Mai out.', {}],
  ['break.started', 'Mai started a break.', {actor: MAI}],
  ['break.started', "Grace started Mai's break.", {}],
  ['break.started', "Mai's automatic break started.", {actor: null}],
  ['break.ended', 'Mai came back from a break.', {actor: MAI}],
  ['break.ended', "Grace ended Mai's break.", {}],
  ['break.ended', "Mai's break ended.", {actor: null}],
  ['skills.updated', 'Grace changed which services Mai does.', {}],
  [
    'rules.updated',
    `${RULES_CHANGED} Requests no longer count as turns. Appointments now count as turns.`,
    {rules: {requestCountsAsTurn: false, appointmentCountsAsTurn: true}},
  ],
  [
    'rules.updated',
    `${RULES_CHANGED} The automatic break now starts after 4 h 00 min of work. A break now lasts 20 min.`,
    {rules: {breakAfterMin: 240, breakLengthMin: 20}},
  ],
  [
    'rules.updated',
    `${RULES_CHANGED} Someone who comes in later now starts at zero. At most 2 people are on automatic break at once.`,
    {rules: {lateArrivalPolicy: 'start_at_zero', maxConcurrentAutoBreaks: 2}},
  ],
  [
    'rules.updated',
    `${RULES_CHANGED} Any number of people can be on automatic break at once.`,
    {rules: {maxConcurrentAutoBreaks: null}},
  ],
  ['turn.assigned', 'Grace assigned Gel to Mai.', TURN],
  [
    'turn.assigned',
    'Grace assigned Gel to Mai. The rotation proposed Kim Pham.',
    {...TURN, overriddenMember: REMOVED},
  ],
  ['turn.started', 'Mai started Gel.', {...TURN, actor: MAI}],
  ['turn.started', "Grace marked Mai's Gel as started.", TURN],
  [
    'turn.finished',
    'Mai finished Gel. It counts as ½ turn.',
    {...TURN, actor: MAI, credit: 0.5},
  ],
  ['turn.finished', "Grace marked Mai's Gel as finished.", TURN],
  [
    'turn.cancelled',
    "Grace cancelled Mai's Gel. It doesn't count as a turn.",
    TURN,
  ],
  [
    'turn.reopened',
    "Grace undid the finish of Mai's Gel. It is in progress again, and off the count until it is finished.",
    TURN,
  ],
  ['turn.reassigned', 'Grace moved Gel from Kim Pham to Mai.', TURN],
  [
    'turn.reassigned',
    'Grace moved Gel from Kim Pham to Mai. It was already finished.',
    {...TURN, isFinished: true},
  ],
  [
    'turn.service_changed',
    "Grace changed Mai's Wax to Gel. It now counts as 1 turn instead of ½ turn.",
    {...TURN, previousServiceName: 'Wax', previousCredit: 0.5},
  ],
  [
    'credit.adjusted',
    "Grace added ½ turn to Mai's count. Reason: Late",
    {amount: 0.5, reason: 'Late'},
  ],
  [
    'credit.adjusted',
    "Grace took 1½ turns off Mai's count. Reason: Redo",
    {amount: -1.5, reason: 'Redo'},
  ],
  [
    'credit.late_arrival',
    'Mai came in later and started level with the others, at 2 turns.',
    {actor: null, amount: 2},
  ],
  [
    'rotation.moved',
    'Grace moved Mai from position 3 to 1.',
    {fromPosition: 3, toPosition: 1},
  ],
  [
    'waitlist.added',
    'Grace added a customer to the waiting list for Gel. The customer asked for Mai.',
    TURN,
  ],
  [
    'waitlist.updated',
    'Grace changed the details of a customer waiting for Gel.',
    {...TURN, subject: null},
  ],
  ['waitlist.removed', 'Grace removed a customer waiting for Gel.', TURN],
];

test.each(CASES)('%s reads "%s"', (action, expected, values) => {
  expect(getText('en', action, values)).toBe(expected);
});

test.each(['vi', 'es'])('every entry has its own text in %s', language => {
  const texts = CASES.map(([action, , values]) =>
    getText(language, action, values),
  );

  expect(new Set(texts).size).toBe(CASES.length);
  expect(texts.join(' ')).not.toMatch(/{{|desk\./);
});

test('a reason that looks like a template stays text', () => {
  const reason = '{{actor}} $t(common.save)';

  expect(getText('en', 'credit.adjusted', {amount: 1, reason})).toContain(
    `Reason: ${reason}`,
  );
});
