import {screen} from '@testing-library/react-native';
import {getSheetLayout} from '../../src/screens/desk/turnSheet';
import {
  buildEntry,
  buildOffDutyRecord,
  buildTurn,
  getInstant,
} from '../support/builders';
import {buildFinishedTurn, ONE_TURN, openTurnSheet} from './support';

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

test('a shift from an earlier date is flagged on its row', async () => {
  await openTurnSheet({rotation: [buildEntry({clockInDate: '2027-01-08'})]});

  expect(screen.getByText('Clocked in since Fri')).toBeOnTheScreen();
});
