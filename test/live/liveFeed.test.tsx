import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {
  buildBoard,
  buildBusyBoard,
  buildEntry,
  getInstant,
  NOW,
} from '../support/builders';
import {advanceTime, press, renderApp} from '../support/renderApp';

const availableBoard = buildBoard({version: 7, rotation: [buildEntry()]});
const busyBoard = buildBusyBoard({}, {version: 8});

test('a socket that dies silently is reported within 25 s', async () => {
  await renderApp({board: availableBoard});

  await advanceTime(25_000);

  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
});

test('a turn assigned while the socket was dead arrives with one alert', async () => {
  const {server, phone} = await renderApp({board: availableBoard});
  server.respond('GET /board', busyBoard);

  await advanceTime(26_000);
  act(() => server.currentSocket.onOpen());
  await advanceTime(100);

  expect(screen.getByText('Your turn')).toBeOnTheScreen();
  expect(phone.state.alertHapticCount).toBe(1);
});

test('a response with version 7 does not replace an event with version 8', async () => {
  const {server, sendBoard} = await renderApp({board: availableBoard});
  await sendBoard(busyBoard);

  act(() => server.currentSocket.onOpen());
  await advanceTime(100);

  expect(screen.getByText('Your turn')).toBeOnTheScreen();
});

test('a lower version from a restored database replaces the board', async () => {
  const {sendBoard} = await renderApp({board: busyBoard});

  await sendBoard({...availableBoard, serverTime: getInstant(5)});

  expect(screen.getByText("You're next")).toBeOnTheScreen();
});

test('a heartbeat with a newer version fetches the board', async () => {
  const {server, sendMessage} = await renderApp({board: availableBoard});
  server.respond('GET /board', busyBoard);

  await sendMessage({type: 'heartbeat', version: 8, serverTime: NOW});

  expect(screen.getByText('Your turn')).toBeOnTheScreen();
});

test('losing the network shows the time of the last update', async () => {
  const {server, setOnline} = await renderApp({board: availableBoard});
  server.disconnect('GET /board');

  await setOnline(false);

  expect(screen.getByText('Last update 2:41 PM')).toBeOnTheScreen();
});

test('the return of the network reconnects without the retry delay', async () => {
  const {server, setOnline} = await renderApp();
  await setOnline(false);

  await setOnline(true);

  expect(server.sockets).toHaveLength(2);
});

test('a return from the background replaces the socket', async () => {
  AppState.addEventListener.mockClear();
  const {server} = await renderApp();
  const listeners = AppState.addEventListener.mock.calls.map(call => call[1]);

  for (const appState of ['background', 'active']) {
    await act(async () => listeners.forEach(listener => listener(appState)));
  }

  expect(server.sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('an action without a connection says so and is not queued', async () => {
  const {server, setOnline} = await renderApp({board: busyBoard});
  await setOnline(false);

  await press('Start');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  await setOnline(true);

  expect(server.getRequests('POST /turns/turn/start')).toHaveLength(1);
});
