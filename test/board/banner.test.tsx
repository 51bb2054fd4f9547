import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  buildBoard,
  buildBusyBoard,
  buildEntry,
  buildTurn,
  getInstant,
  NOW,
} from '../support/builders';
import {advanceTime, press, renderApp} from '../support/renderApp';

const linh = {membershipId: 'linh', displayName: 'Linh Trần'};
const hana = {membershipId: 'hana', displayName: 'Hana Lee'};

function renderRotation(entries) {
  const rotation = entries.map((values, index) =>
    buildEntry({...values, position: index + 1}),
  );
  return renderApp({board: buildBoard({rotation})});
}

test('an empty rotation says that no one is clocked in', async () => {
  await renderApp();

  expect(screen.getByText('No one clocked in yet')).toBeOnTheScreen();
});

test.each([
  ['fewer_turns', 'Fewest turns today'],
  ['free_longer', 'Longest since a turn'],
  ['clocked_in_earlier', 'Clocked in first'],
  ['moved_by_manager', 'Order set by the manager'],
])('the next technician sees the reason %s', async (reason, expectedText) => {
  await renderRotation([
    {lastTurnEndedAt: getInstant(-14)},
    {...linh, ahead: [{reason, positions: [1]}]},
  ]);

  expect(
    screen.getByText(`${expectedText} · free for 14 min`),
  ).toBeOnTheScreen();
});

test('the banner does not claim the fewest turns when the manager moved someone with fewer down', async () => {
  await renderRotation([
    {},
    {...linh, ahead: [{reason: 'fewer_turns', positions: [1]}]},
    {...hana, ahead: [{reason: 'moved_by_manager', positions: [1, 2]}]},
  ]);

  expect(screen.getByText(/^Order set by the manager/)).toBeOnTheScreen();
});

test('technicians who are ahead for one reason are named', async () => {
  await renderRotation([
    linh,
    hana,
    {ahead: [{reason: 'fewer_turns', positions: [1, 2]}]},
  ]);

  expect(screen.getByText('2 ahead of you')).toBeOnTheScreen();
  expect(screen.getByText('Linh and Hana have fewer turns')).toBeOnTheScreen();
});

test('technicians who are ahead for different reasons are counted', async () => {
  const ahead = [
    {reason: 'fewer_turns', positions: [1]},
    {reason: 'free_longer', positions: [2]},
  ];
  await renderRotation([linh, hana, {ahead}]);

  expect(
    screen.getByText('1 with fewer turns · 1 free longer'),
  ).toBeOnTheScreen();
});

test('two technicians with one first name are distinguished', async () => {
  await renderRotation([
    linh,
    {ahead: [{reason: 'fewer_turns', positions: [1]}]},
    {membershipId: 'other', displayName: 'Linh Vo'},
  ]);

  expect(screen.getByText('Linh Trần has fewer turns')).toBeOnTheScreen();
});

test("a row opens the compared values, in the shop's time zone", async () => {
  await renderRotation([
    {...linh, lastTurnEndedAt: getInstant(-22)},
    {
      lastTurnEndedAt: getInstant(-7),
      ahead: [{reason: 'free_longer', positions: [1]}],
    },
  ]);

  await press(/^Position 2, Mai/);

  expect(
    screen.getByText(/finished at 2:19 PM, against 2:34 PM/),
  ).toBeOnTheScreen();
});

test('a technician who is not clocked in is told to clock in', async () => {
  await renderRotation([linh]);

  expect(screen.getByText('Not clocked in')).toBeOnTheScreen();
});

test("a break counts down on the server's clock", async () => {
  const openBreak = {
    kind: 'auto',
    startAt: NOW,
    scheduledEndAt: getInstant(12),
  };
  await renderRotation([{status: 'on_break', openBreak, returnPosition: 2}]);

  await advanceTime(20_000);

  expect(screen.getByText(/^11:(39|40) left$/)).toBeOnTheScreen();
});

test('a working technician sees the position to which she would return', async () => {
  const rotation = [buildEntry({status: 'busy', returnPosition: 3})];
  await renderApp({
    board: buildBusyBoard({status: 'in_progress', startedAt: NOW}, {rotation}),
  });

  expect(screen.getByText("Finish now and you're #3")).toBeOnTheScreen();
});

test('a working technician with an overdue break is told that it follows', async () => {
  const rotation = [
    buildEntry({status: 'busy', autoBreakDueAt: getInstant(-1)}),
  ];
  await renderApp({
    board: buildBusyBoard({status: 'in_progress', startedAt: NOW}, {rotation}),
  });

  expect(
    screen.getByText('Your break is due after this turn'),
  ).toBeOnTheScreen();
});

test('Finish ignores a tap that directly follows Start', async () => {
  const {server, sendBoard} = await renderApp({board: buildBusyBoard()});
  server.respond('POST /turns/turn/start', buildTurn());
  fireEvent.press(screen.getByRole('button', {name: 'Start'}));
  await sendBoard(
    buildBusyBoard({status: 'in_progress', startedAt: NOW}, {version: 3}),
  );

  await press('Finish');

  expect(server.getRequests('POST /turns/turn/finish')).toEqual([]);
});

test('a pressed button shows progress before the response and ignores a second tap', async () => {
  const {server} = await renderApp({board: buildBusyBoard()});
  server.respond('POST /turns/turn/start', new Promise(() => {}));

  fireEvent.press(screen.getByRole('button', {name: 'Start'}));
  expect(screen.getByRole('button', {name: 'Start'})).toBeBusy();
  await press('Start');

  expect(server.getRequests('POST /turns/turn/start')).toHaveLength(1);
});

test('becoming next is announced to screen readers', async () => {
  const {sendBoard} = await renderApp();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await sendBoard(buildBoard({version: 2, rotation: [buildEntry()]}));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "You're next",
  );
});

test('a shift from an earlier date is marked on its row', async () => {
  await renderRotation([{clockInDate: '2027-01-08'}]);

  expect(screen.getByText('Clocked in since Fri')).toBeOnTheScreen();
});

test('a late arrival who leads without a turn is not said to have had one', async () => {
  await renderRotation([
    {},
    {...linh, ahead: [{reason: 'free_longer', positions: [1]}]},
  ]);

  expect(screen.getByText(/^No turn yet today/)).toBeOnTheScreen();
});
