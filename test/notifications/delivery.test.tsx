import {act} from '@testing-library/react-native';
import {setAppState} from '../support/appState';
import {
  buildBoard,
  buildBusyBoard,
  buildClockedInBoard,
} from '../support/builders';
import {
  ASSIGNED_PAYLOAD,
  buildPush,
  CANCELLED_PAYLOAD,
  recordNotifications,
} from '../support/pushes';
import {advanceTime, createServer, renderApp} from '../support/renderApp';

const ASSIGNED_TEXT = {title: "It's your turn", body: 'Gel Manicure · Jessica'};

function renderClockedIn(phoneState?) {
  return renderApp({board: buildClockedInBoard(), phoneState});
}

describe('device registration', () => {
  test('sends the token and the platform', async () => {
    const {server} = await renderClockedIn({platform: 'android'});

    expect(server.getRequests('POST /devices')).toMatchObject([
      {body: {token: expect.any(String), platform: 'android'}},
    ]);
  });

  test('is retried until it succeeds', async () => {
    const server = createServer();
    server.disconnect('POST /devices');
    await renderApp({server});

    await advanceTime(5000);
    server.respond('POST /devices', '', 204);
    await advanceTime(15_000);

    expect(server.getRequests('POST /devices')).toHaveLength(3);
  });
});

describe('a push', () => {
  test.each([
    [ASSIGNED_PAYLOAD, ASSIGNED_TEXT],
    [{...ASSIGNED_PAYLOAD, customerLabel: ''}, {body: 'Gel Manicure'}],
    [{type: 'rotation.next'}, {title: "You're next"}],
    [
      {type: 'break.started', kind: 'auto', lengthMin: 30},
      {title: 'Time for your break', body: 'Your break is 30 min.'},
    ],
    [
      {type: 'break.started', kind: 'manual', lengthMin: 30},
      {title: 'Your manager started your break'},
    ],
    [{type: 'break.ended'}, {title: 'Your break is over'}],
  ])('%j is raised as %j', async (payload, expectedText) => {
    const {phone, sendMessage} = await renderClockedIn();

    await sendMessage(buildPush(payload));

    expect(phone.state.notifications).toMatchObject([expectedText]);
  });

  test("is written in the user's language", async () => {
    const {phone, sendMessage} = await renderClockedIn({languageTags: ['vi']});

    await sendMessage(buildPush(ASSIGNED_PAYLOAD));

    expect(phone.state.notifications).toMatchObject([
      {title: 'Tới tua bạn rồi'},
    ]);
  });

  test('for a cancellation replaces the assignment', async () => {
    const {phone, sendMessage} = await renderClockedIn();

    await sendMessage(buildPush(ASSIGNED_PAYLOAD));
    await sendMessage(buildPush(CANCELLED_PAYLOAD));

    expect(phone.state.notifications).toMatchObject([
      {title: 'Your turn was cancelled'},
    ]);
  });

  test('for a turn that is reassigned back to her is raised again', async () => {
    const {phone, sendMessage} = await renderClockedIn();

    for (const payload of [
      ASSIGNED_PAYLOAD,
      CANCELLED_PAYLOAD,
      ASSIGNED_PAYLOAD,
    ]) {
      await sendMessage(buildPush(payload));
    }

    expect(phone.state.notifications).toMatchObject([ASSIGNED_TEXT]);
  });

  test('for a turn that the board lacks refreshes the board', async () => {
    const {server, sendMessage} = await renderClockedIn();
    const requestCount = server.getRequests('GET /board').length;

    await sendMessage(buildPush(ASSIGNED_PAYLOAD));

    expect(server.getRequests('GET /board')).toHaveLength(requestCount + 1);
  });

  test('for a turn that the board has sends no request', async () => {
    const {server, sendBoard, sendMessage} = await renderClockedIn();
    await sendBoard(buildBusyBoard());
    const requestCount = server.getRequests('GET /board').length;

    await sendMessage(buildPush(ASSIGNED_PAYLOAD));

    expect(server.getRequests('GET /board')).toHaveLength(requestCount);
  });
});

describe('in the background, an assignment is raised exactly once', () => {
  async function renderInBackground() {
    const app = await renderClockedIn({platform: 'android'});
    await setAppState('background');
    return {...app, messages: recordNotifications(app.phone)};
  }

  test('when it arrives only by refetch after a dropped connection', async () => {
    const {server, messages} = await renderInBackground();

    server.respond('GET /board', buildBusyBoard());
    act(() => server.currentSocket.onClose());
    await advanceTime(1000);
    act(() => server.currentSocket.onOpen());
    await advanceTime(100);

    expect([...messages]).toMatchObject([ASSIGNED_TEXT]);
  });

  test('when the board precedes the push', async () => {
    const {messages, sendBoard, sendMessage} = await renderInBackground();

    await sendBoard(buildBusyBoard());
    await sendMessage(buildPush(ASSIGNED_PAYLOAD));

    expect([...messages]).toMatchObject([ASSIGNED_TEXT]);
  });

  test('when it is reassigned to her already in progress', async () => {
    const {phone, sendBoard} = await renderInBackground();

    await sendBoard(buildBusyBoard({status: 'in_progress'}));

    expect(phone.state.notifications).toMatchObject([ASSIGNED_TEXT]);
  });

  test('when the push precedes the board', async () => {
    const {messages, sendBoard, sendMessage} = await renderInBackground();

    await sendMessage(buildPush(ASSIGNED_PAYLOAD));
    await sendBoard(buildBusyBoard());

    expect([...messages]).toMatchObject([ASSIGNED_TEXT]);
  });
});

test('a turn that was on screen is not raised when the app leaves the foreground', async () => {
  const {phone, sendBoard} = await renderApp({board: buildBusyBoard()});

  await setAppState('background');
  await sendBoard(buildBusyBoard({}, {version: 3}));

  expect(phone.state.notifications).toEqual([]);
});

test.each([
  ['starting the turn', buildBusyBoard({status: 'in_progress'}, {version: 3})],
  ['clocking out', buildBoard({version: 3})],
])('%s removes the earlier notifications', async (_, board) => {
  const {phone, sendBoard, sendMessage} = await renderApp({
    board: buildBusyBoard(),
  });
  await sendMessage(buildPush(ASSIGNED_PAYLOAD));

  await sendBoard(board);

  expect(phone.state.notifications).toEqual([]);
});
