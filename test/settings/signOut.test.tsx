import {act, screen} from '@testing-library/react-native';
import {buildBusyBoard, buildClockedInBoard} from '../support/builders';
import {ASSIGNED_PAYLOAD, buildPush} from '../support/pushes';
import {
  advanceTime,
  createServer,
  press,
  renderApp,
  typeText,
} from '../support/renderApp';

async function renderClockedIn(phoneState?) {
  const server = createServer({board: buildClockedInBoard()});
  server.respond('POST /auth/logout', '', 204);
  return renderApp({server, phoneState});
}

async function signOut() {
  await press('Settings', 'tab');
  await press('Sign out');
  await press('Sign out');
}

async function signIn(server) {
  server.respond('POST /auth/login', {token: 'second-token'});
  typeText('Email', 'mai@example.com');
  typeText('Password', 'correct horse');
  await press('Sign in');
}

function getStoredText(storage) {
  return [...storage.items.values()].join();
}

test('the confirmation says that signing out does not clock out', async () => {
  const {server} = await renderClockedIn();

  await press('Settings', 'tab');
  await press('Sign out');

  expect(
    screen.getByText(
      /You're still clocked in. Signing out does not clock you out/,
    ),
  ).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/logout')).toEqual([]);
});

test('signing out purges the token, the account and the stored board', async () => {
  const {storage} = await renderClockedIn();
  expect(getStoredText(storage)).toContain('Gel Manicure');

  await signOut();

  expect(storage.token).toBeNull();
  expect(getStoredText(storage)).not.toMatch(/Gel Manicure|Mai|Lotus/);
});

test('signing out works without a connection', async () => {
  const {server, storage} = await renderClockedIn();
  server.disconnect('POST /auth/logout');

  await signOut();

  expect(storage.token).toBeNull();
  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

test.each(['ios', 'android'])(
  'signing out on %s clears the notifications, the service and the keep-awake tags',
  async platform => {
    const {phone, sendMessage} = await renderClockedIn({platform});
    await sendMessage(buildPush({type: 'rotation.next'}));

    await signOut();

    expect(phone.state).toMatchObject({
      notifications: [],
      scheduledNotifications: [],
      backgroundConnection: null,
      keepAwakeTags: [],
    });
  },
);

test('a push that arrives after sign-out is not raised', async () => {
  const {phone, server, sendMessage} = await renderClockedIn();
  await signOut();

  await sendMessage(buildPush(ASSIGNED_PAYLOAD));

  expect(server.currentSocket.isClosed).toBe(true);
  expect(phone.state.notifications).toEqual([]);
});

test('a board that arrives after sign-out is neither stored nor announced', async () => {
  const {phone, server, storage, sendMessage} = await renderClockedIn();
  let resolveBoard;
  server.respond(
    'GET /board',
    new Promise(resolve => (resolveBoard = resolve)),
  );
  await sendMessage(buildPush(ASSIGNED_PAYLOAD));
  await signOut();

  resolveBoard(buildBusyBoard());
  await advanceTime(100);

  expect(getStoredText(storage)).not.toContain('Jessica');
  expect(phone.state.alertHapticCount).toBe(0);
});

test("an earlier session's 401 does not end the next session", async () => {
  const {server, storage, sendMessage} = await renderClockedIn();
  let resolveError;
  server.respond(
    'GET /board',
    new Promise(resolve => (resolveError = resolve)),
    401,
  );
  await sendMessage(buildPush(ASSIGNED_PAYLOAD));
  server.respond('GET /board', buildClockedInBoard());
  await signOut();
  await signIn(server);

  resolveError({code: 'UNAUTHENTICATED', message: 'The session is revoked.'});
  await advanceTime(100);

  expect(storage.token).toBe('second-token');
});

test('the next session registers the device again', async () => {
  const {server} = await renderClockedIn();
  await signOut();

  await signIn(server);
  act(() => server.currentSocket.onOpen());
  await advanceTime(100);

  expect(
    server
      .getRequests('POST /devices')
      .map(({headers}) => headers.Authorization),
  ).toEqual(['Bearer token', 'Bearer second-token']);
});
