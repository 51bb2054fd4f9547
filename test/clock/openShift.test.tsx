import {screen} from '@testing-library/react-native';
import {setAppState} from '../support/appState';
import {
  buildAccount,
  buildBoard,
  buildBusyBoard,
  buildEntry,
  getInstant,
} from '../support/builders';
import {
  advanceTime,
  createServer,
  press,
  renderApp,
} from '../support/renderApp';
import {
  buildBreak,
  buildCurrentShift,
  buildShift,
  buildShiftTurn,
} from '../support/shiftBuilders';

const CURRENT_SHIFT = 'GET /shifts/current';

async function openClock({
  account,
  entry = {},
  board = buildBoard({rotation: [buildEntry(entry)]}),
  shift = {},
  current = buildCurrentShift({shift: buildShift(shift)}),
} = {}) {
  const app = await renderApp({account, board});
  app.server.respond(CURRENT_SHIFT, current);
  await press('Clock', 'tab');
  return app;
}

function getTimer() {
  return screen.getByRole('timer');
}

describe('the timer', () => {
  test('does not render in the background, and resumes on return', async () => {
    await openClock();
    const {children: initialTime} = screen.getByText(/^\d+:\d\d:\d\d$/).props;

    await setAppState('background');
    await advanceTime(5000);
    expect(screen.getByText(initialTime)).toBeOnTheScreen();

    await setAppState('active');
    await advanceTime(1000);
    expect(screen.queryByText(initialTime)).toBeNull();
  });

  test("runs on the server's time, without breaks, plus earlier shifts", async () => {
    const breaks = [
      buildBreak({startAt: getInstant(-40), endAt: getInstant(-25)}),
    ];
    await openClock({
      current: buildCurrentShift({
        shift: buildShift({breaks}),
        earlierWorkedMin: 120,
      }),
    });
    expect(getTimer()).toHaveTextContent(/^2:45:0\dworked today$/);

    await advanceTime(10_000);

    expect(getTimer()).toHaveTextContent(/^2:45:1\d/);
  });

  test("ignores a response for a shift other than the board's", async () => {
    await openClock({shift: {clockInAt: getInstant(-300)}});

    expect(getTimer()).toHaveTextContent(/^–:––/);
  });

  test('does not count a break that it could not load as work', async () => {
    const {server, sendBoard} = await openClock();
    server.disconnect(CURRENT_SHIFT);

    await sendBoard(
      buildBoard({
        version: 2,
        serverTime: getInstant(40),
        rotation: [buildEntry({availableSince: getInstant(35)})],
      }),
    );

    expect(getTimer()).toHaveTextContent(
      /since you clocked in, breaks included$/,
    );
  });

  test('counts a break down and stops at zero', async () => {
    const openBreak = buildBreak({scheduledEndAt: getInstant(0.25)});
    await openClock({
      entry: {status: 'on_break', openBreak, autoBreakDueAt: null},
      shift: {breaks: [openBreak]},
    });
    expect(getTimer()).toHaveTextContent(/^0:1\dof your break left$/);
    expect(screen.getByText('50 min worked')).toBeOnTheScreen();

    await advanceTime(20_000);

    expect(getTimer()).toHaveTextContent('0:00Your break is over');
  });
});

test.each([
  ['Automatic break in 17 min', {autoBreakDueAt: getInstant(17)}],
  [
    'Your break starts after this turn',
    {status: 'busy', autoBreakDueAt: getInstant(-1)},
  ],
  ['Your automatic break is due', {autoBreakDueAt: getInstant(-1)}],
])('the automatic break reads "%s"', async (expectedText, entry) => {
  await openClock({entry});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a cold start with no connection shows the stored shift', async () => {
  const {storage} = await openClock();
  screen.unmount();
  const server = createServer();
  server.disconnect('GET /me');
  server.disconnect('GET /board');

  await renderApp({server, storage, isLive: false});
  await press('Clock', 'tab');
  await press('Start Break');

  expect(getTimer()).toHaveTextContent(
    /^1:00:\d\dsince you clocked in, breaks included$/,
  );
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('with no stored board, Retry loads the screen', async () => {
  const server = createServer();
  server.disconnect('GET /board');
  await renderApp({server, isLive: false});
  await press('Clock', 'tab');
  server.respond('GET /board', buildBoard());

  await press('Retry');

  expect(screen.getByRole('button', {name: 'Clock In'})).toBeOnTheScreen();
});

describe("this shift's events", () => {
  test('say that a manager opened the shift', async () => {
    await openClock({shift: {openedBy: 'grace'}});

    expect(screen.getByText('By a manager')).toBeOnTheScreen();
    expect(screen.queryByText('40 m from the shop')).toBeNull();
  });

  test('are limited to the latest three until expanded', async () => {
    const turns = [-50, -30, -10].map(minutes =>
      buildShiftTurn({
        id: `turn${minutes}`,
        status: 'done',
        startedAt: getInstant(minutes),
        endedAt: getInstant(minutes + 5),
      }),
    );
    await openClock({current: buildCurrentShift({turns})});
    expect(screen.queryByText('40 m from the shop')).toBeNull();

    await press('Show all 4');

    expect(screen.getByText('40 m from the shop')).toBeOnTheScreen();
  });
});

describe('Clock Out', () => {
  test('shows the hours and sends nothing until it is confirmed', async () => {
    const {server} = await openClock({
      current: buildCurrentShift({earlierWorkedMin: 90}),
    });

    await press('Clock Out');

    expect(screen.getByTestId('work-totals')).toHaveTextContent(
      /^Worked1 h 00 min/,
    );
    expect(screen.getByText('2 h 30 min in all today')).toBeOnTheScreen();
    expect(server.getRequests('POST /shifts/clock-out')).toEqual([]);
  });

  test('reports a turn that was assigned during the confirmation', async () => {
    const {server} = await openClock();
    server.respondWithError('POST /shifts/clock-out', 409, 'FINISH_TURN_FIRST');

    await press('Clock Out');
    await press('Clock Out');

    expect(screen.getByText('Finish your turn first')).toBeOnTheScreen();
  });
});

test('Start Break is blocked during a turn', async () => {
  const {server} = await openClock({
    board: buildBusyBoard({status: 'in_progress', startedAt: getInstant(-5)}),
  });

  await press('Start Break');

  expect(screen.getByText('Finish your turn first')).toBeOnTheScreen();
  expect(server.getRequests('POST /breaks/start')).toEqual([]);
});

describe('a shift that is open since Friday', () => {
  const clockInAt = '2027-01-08T17:00:00.000Z';
  const fridayShift = {
    entry: {clockInAt, clockInDate: '2027-01-08'},
    shift: {clockInAt, date: '2027-01-08'},
  };

  test('sends a technician to her manager', async () => {
    await openClock(fridayShift);

    expect(screen.getByText(/ask your manager to close it/)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: 'Correct this shift'}),
    ).toBeNull();
  });

  test('warns before Clock Out records the whole time', async () => {
    await openClock(fridayShift);

    await press('Clock Out');

    expect(screen.getByText(/began on an earlier day/)).toBeOnTheScreen();
  });

  test('opens in the editor for a manager', async () => {
    const account = buildAccount({membership: {role: 'manager'}});
    const {server} = await openClock({...fridayShift, account});

    await press('Correct this shift');

    expect(server.getRequests('GET /shifts/shift')).toHaveLength(1);
  });
});
