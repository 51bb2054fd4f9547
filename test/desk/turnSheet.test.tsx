import {screen} from '@testing-library/react-native';
import {getSheetLayout} from '../../src/screens/desk/turnSheet';
import {
  buildAccount,
  buildEntry,
  buildTurn,
  getInstant,
} from '../support/builders';
import {press} from '../support/renderApp';
import {buildBreak} from '../support/shiftBuilders';
import {
  buildFinishedTurn,
  buildOffDutyRecord,
  KIM,
  renderDesk,
} from './support';

const ONE_TURN = {turnCredit: 1, finishedTurns: [buildFinishedTurn()]};

async function openTurnSheet(boardValues, options?) {
  const app = await renderDesk(boardValues, options);
  await press('Turn sheet');
  return app;
}

function buildHistory(entryCount, hasMore) {
  const mai = {membershipId: 'mai', displayName: 'Mai Nguyễn'};
  const entries = Array.from({length: entryCount}, (_, index) => ({
    id: String(index),
    at: getInstant(-index),
    actor: mai,
    subject: mai,
    change: {action: 'shift.opened'},
  }));
  return {businessDate: '2027-01-09', entries, hasMore};
}

test('a row shows each turn and adjustment with its amount, then the active turn', async () => {
  const entry = buildEntry({
    status: 'busy',
    turnCredit: 1.5,
    finishedTurns: [
      buildFinishedTurn({endedAt: getInstant(-30)}),
      buildFinishedTurn({id: 'request', source: 'customer_request', credit: 0}),
    ],
    adjustments: [
      {
        id: 'late',
        kind: 'manual',
        amount: 0.5,
        reason: 'Late',
        createdAt: getInstant(-20),
      },
    ],
  });

  await openTurnSheet({rotation: [entry], activeTurns: [buildTurn()]});

  expect(screen.getByTestId('turn-sheet-row')).toHaveTextContent(
    /^1Mai NguyễnBusy1½Gel Manicure1:51\sPM1Adjusted2:21\sPM\+½LateGel Manicure1:51\sPM0RequestGel Manicure2:41\sPMnow$/,
  );
});

test('only those off duty who have a record today get a row', async () => {
  const absent = buildOffDutyRecord({membershipId: 'yen', displayName: 'Yen'});

  await openTurnSheet({
    rotation: [],
    offDuty: [buildOffDutyRecord(ONE_TURN), absent],
  });

  expect(screen.getByTestId('turn-sheet-row')).toHaveTextContent(/Amy LeOff1/);
});

test('an empty sheet says how it fills', async () => {
  await openTurnSheet({rotation: []});

  expect(screen.getByText('A fresh sheet')).toBeOnTheScreen();
});

test('a phone is not kept awake by the turn sheet', async () => {
  const {phone} = await openTurnSheet({});

  expect(phone.state.keepAwakeTags).toEqual([]);
});

test.each([
  [320, 1, false, {isInline: false, columnCount: 2}],
  [375, 1, false, {isInline: false, columnCount: 3}],
  [320, 3, false, {isInline: false, columnCount: 1}],
  [820, 1, true, {isInline: false, columnCount: 3}],
  [1180, 1, true, {isInline: true, columnCount: 4}],
])(
  'the layout at width %d and font scale %d',
  (width, fontScale, hasAside, expected) => {
    expect(getSheetLayout({width, fontScale}, hasAside)).toEqual(expected);
  },
);

test('a technician can read a finished turn but not correct it', async () => {
  await openTurnSheet(
    {rotation: [buildEntry(ONE_TURN)]},
    {account: buildAccount()},
  );

  await press(/^Gel Manicure/);

  expect(screen.getByText('Nora')).toBeOnTheScreen();
  expect(screen.queryByText('Correct this turn')).toBeNull();
});

test.each([
  [
    'Not while Mai has another customer.',
    {rotation: [buildEntry({...ONE_TURN, status: 'busy'})]},
  ],
  [
    "End Mai's break first.",
    {
      rotation: [
        buildEntry({
          ...ONE_TURN,
          status: 'on_break',
          openBreak: buildBreak({kind: 'auto', startAt: getInstant(-2)}),
        }),
      ],
    },
  ],
  [
    'Amy has clocked out since this turn.',
    {offDuty: [buildOffDutyRecord(ONE_TURN)]},
  ],
])('an undo that is not possible says "%s"', async (text, boardValues) => {
  await openTurnSheet(boardValues);

  await press(/^Gel Manicure/);

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Undo finish/})).toBeNull();
});

test('reassigning a finished turn shows both resulting counts', async () => {
  await openTurnSheet({
    rotation: [buildEntry(ONE_TURN), buildEntry({...KIM, turnCredit: 1.5})],
  });
  await press(/^Gel Manicure/);
  await press('Reassign');

  await press(/Kim Pham/, 'radio');

  expect(
    screen.getByText('Mai will have 0 turns, and Kim 2½ turns.'),
  ).toBeOnTheScreen();
});

test('a finished turn is not offered to someone who has not worked today', async () => {
  const absent = buildOffDutyRecord({
    membershipId: 'yen',
    displayName: 'Yen',
    isReassignable: false,
  });
  await openTurnSheet({
    rotation: [buildEntry(ONE_TURN)],
    offDuty: [buildOffDutyRecord(), absent],
  });

  await press(/^Gel Manicure/);
  await press('Reassign');

  expect(screen.getByRole('radio')).toHaveTextContent(/Amy Le/);
});

test('a reassignment that is refused with NOT_CLOCKED_IN names the technician', async () => {
  const {server} = await openTurnSheet({
    rotation: [buildEntry(ONE_TURN)],
    offDuty: [buildOffDutyRecord()],
  });
  server.respondWithError(
    'POST /turns/finished/reassign',
    409,
    'NOT_CLOCKED_IN',
  );
  await press(/^Gel Manicure/);
  await press('Reassign');
  await press(/Amy Le/, 'radio');

  await press('Move to Amy');

  expect(screen.getByText("Amy hasn't worked today.")).toBeOnTheScreen();
});

test('the history loads after Retry', async () => {
  const {server} = await openTurnSheet({});
  await press(/Full history/);
  server.respond('GET /history', buildHistory(0, false));

  await press('Retry');

  expect(screen.getByText('Nothing yet today')).toBeOnTheScreen();
});

test('Show earlier loads older entries', async () => {
  const {server} = await openTurnSheet({});
  server.respond('GET /history', ({params}) =>
    params.limit > 100 ? buildHistory(3, false) : buildHistory(2, true),
  );
  await press(/Full history/);

  await press('Show earlier');

  expect(screen.getAllByTestId('history-row')).toHaveLength(3);
  expect(screen.queryByText('Show earlier')).toBeNull();
});
