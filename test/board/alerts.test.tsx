import {screen} from '@testing-library/react-native';
import {
  buildBoard,
  buildBusyBoard,
  buildEntry,
  buildTurn,
  NOW,
} from '../support/builders';
import {advanceTime, press, renderApp} from '../support/renderApp';

const availableBoard = buildBoard({version: 3, rotation: [buildEntry()]});

test('a new turn raises the banner', async () => {
  const {sendBoard} = await renderApp();

  await sendBoard(buildBusyBoard());

  expect(screen.getByTestId('turn-alert')).toHaveTextContent(
    /Gel Manicure · Jessica/,
  );
});

test('a new turn raises the banner over another tab', async () => {
  const {sendBoard} = await renderApp();
  await press('Clock', 'tab');

  await sendBoard(buildBusyBoard());

  expect(screen.getByTestId('turn-alert')).toBeOnTheScreen();
});

test('later boards with the same turn do not repeat the haptic', async () => {
  const {sendBoard, phone} = await renderApp();

  await sendBoard(buildBusyBoard());
  await sendBoard(buildBusyBoard({}, {version: 3}));

  expect(phone.state.alertHapticCount).toBe(1);
});

test('a restart does not repeat the alert', async () => {
  const {storage} = await renderApp({board: buildBusyBoard()});
  screen.unmount();

  const {phone} = await renderApp({storage, board: buildBusyBoard()});

  expect(phone.state.alertHapticCount).toBe(0);
});

test('a turn that is already in progress at sign-in raises no alert', async () => {
  await renderApp({
    board: buildBusyBoard({status: 'in_progress', startedAt: NOW}),
  });

  expect(screen.queryByTestId('turn-alert')).toBeNull();
});

test('the banner opens My Turn', async () => {
  await renderApp({board: buildBusyBoard({note: 'Almond shape'})});

  await press(/You have a new turn/);

  expect(screen.getByRole('heading', {name: 'My Turn'})).toBeOnTheScreen();
});

test('the banner closes when the turn is started', async () => {
  const {sendBoard} = await renderApp({board: buildBusyBoard()});

  await sendBoard(
    buildBusyBoard({status: 'in_progress', startedAt: NOW}, {version: 3}),
  );

  expect(screen.queryByTestId('turn-alert')).toBeNull();
});

test.each([
  [{status: 'cancelled'}, /This turn was cancelled/],
  [{membershipId: 'linh'}, /This turn went to someone else/],
])(
  'losing a turn that is now %j is reported',
  async (turnValues, expectedText) => {
    const {server, sendBoard} = await renderApp({board: buildBusyBoard()});
    server.respond('GET /turns/turn', buildTurn(turnValues));

    await sendBoard(availableBoard);
    await advanceTime(100);

    expect(screen.getByTestId('turn-alert')).toHaveTextContent(expectedText);
  },
);

test('finishing a turn raises no alert', async () => {
  const {sendBoard} = await renderApp({board: buildBusyBoard()});
  const finishedTurns = [buildTurn({startedAt: NOW, endedAt: NOW})];

  await sendBoard(
    buildBoard({version: 3, rotation: [buildEntry({finishedTurns})]}),
  );

  expect(screen.queryByTestId('turn-alert')).toBeNull();
});

test('a turn that arrives while another sheet is open replaces that sheet', async () => {
  const {sendBoard} = await renderApp({
    board: buildBoard({rotation: [buildEntry()]}),
  });
  await press(/^Position 1/);

  await sendBoard(buildBusyBoard());
  await advanceTime(500);
  await advanceTime(500);

  expect(screen.getByRole('heading', {name: 'My Turn'})).toBeOnTheScreen();
  expect(screen.queryByText('Why this position')).toBeNull();
});
