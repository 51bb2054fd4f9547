import {screen} from '@testing-library/react-native';
import {
  buildAccount,
  buildEntry,
  buildOffDutyRecord,
  getInstant,
} from '../support/builders';
import {press} from '../support/renderApp';
import {buildBreak} from '../support/shiftBuilders';
import {KIM, ONE_TURN, openTurnSheet} from './support';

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

test('the list for a finished turn says when no one else has worked today', async () => {
  await openTurnSheet({rotation: [buildEntry(ONE_TURN)]});

  await press(/^Gel Manicure/);
  await press('Reassign');

  expect(screen.getByText('No one else has worked today.')).toBeOnTheScreen();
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
