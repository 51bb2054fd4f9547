import {screen} from '@testing-library/react-native';
import {buildBoard, buildEntry} from '../support/builders';
import {InMemoryServer} from '../support/inMemoryServer';
import {
  advanceTime,
  createServer,
  createStorage,
  press,
  renderApp,
} from '../support/renderApp';

const board = buildBoard({version: 7, rotation: [buildEntry()]});

async function storeBoard() {
  const {storage} = await renderApp({board});
  screen.unmount();
  return storage;
}

function serializeSnapshot(snapshot, version = 1) {
  return JSON.stringify({
    snapshot: JSON.stringify(snapshot),
    _persist: JSON.stringify({version}),
  });
}

test('the stored board is shown before any response', async () => {
  const storage = await storeBoard();
  const server = new InMemoryServer();
  server.respond('GET /me', new Promise(() => {}));
  server.respond('GET /board', new Promise(() => {}));

  await renderApp({storage, server, isLive: false});

  expect(screen.getByText("You're next")).toBeOnTheScreen();
});

test('a cold start offline shows the stored board with its update time', async () => {
  const storage = await storeBoard();

  const {setOnline} = await renderApp({
    storage,
    server: new InMemoryServer(),
    isLive: false,
  });
  await setOnline(false);

  expect(screen.getByText("You're next")).toBeOnTheScreen();
  expect(screen.getByText('Last update 2:41 PM')).toBeOnTheScreen();
});

test('a stored board from an earlier day shows its date', async () => {
  const storage = await storeBoard();
  await advanceTime(24 * 60 * 60_000);

  const {setOnline} = await renderApp({
    storage,
    server: new InMemoryServer(),
    isLive: false,
  });
  await setOnline(false);

  expect(screen.getByText('Last update Jan 9, 2:41 PM')).toBeOnTheScreen();
});

test.each([
  ['invalid JSON', '{"snapshot":'],
  ['a value of another shape', serializeSnapshot({rotation: 5})],
  [
    'an entry with missing fields',
    serializeSnapshot({...board, rotation: [{}]}),
  ],
  ['an invalid time', serializeSnapshot({...board, serverTime: 'never'})],
  ['an older format', serializeSnapshot({rows: []}, 0)],
  ['a higher version', serializeSnapshot(buildBoard({version: 99}))],
])(
  'a stored board with %s is replaced by the response',
  async (_kind, storedValue) => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(console, 'log').mockImplementation(() => {});
    const storage = await storeBoard();
    storage.items.set('persist:board', storedValue);

    await renderApp({storage, board});

    expect(screen.getByText("You're next")).toBeOnTheScreen();
  },
);

test('without a stored board, a failed load offers Retry', async () => {
  const server = createServer();
  server.disconnect('GET /board');
  await renderApp({server, storage: createStorage()});
  server.respond('GET /board', board);

  await press('Retry');

  expect(screen.getByText("You're next")).toBeOnTheScreen();
});

test('a render error in one tab leaves the other tabs usable', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Gradient = () => {
    throw new Error('Render failure');
  };
  await renderApp({board, views: {Gradient}});
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await press('Today', 'tab');

  expect(screen.getByRole('heading', {name: 'Today'})).toBeOnTheScreen();
});
