import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  createServer,
  createStorage,
  press,
  renderApp,
  typeText,
} from '../support/renderApp';

test('signing in stores the token in secure storage only', async () => {
  const {server, storage} = await renderApp({
    storage: createStorage({token: null}),
  });
  server.respond('POST /auth/login', {token: 'secret-token'});

  typeText('Email', 'mai@example.com');
  typeText('Password', 'correct horse');
  await press('Sign in');

  expect(storage.token).toBe('secret-token');
  expect([...storage.items.values()].join()).not.toContain('secret-token');
});

test('a token that survived a reinstall is cleared', async () => {
  const {storage} = await renderApp({
    storage: createStorage({hasLaunched: false}),
  });

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
  expect(storage.token).toBeNull();
});

test('a token that cannot be read is kept for the next launch', async () => {
  const storage = createStorage();
  const setToken = jest.fn();
  Object.defineProperty(storage, 'token', {
    get() {
      throw new Error('The Keychain is unavailable.');
    },
    set: setToken,
  });

  await renderApp({storage});

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
  expect(setToken).not.toHaveBeenCalled();
});

test.each([
  ['UNAUTHENTICATED', /You were signed out/],
  ['MEMBERSHIP_INACTIVE', /Your access to this shop was turned off/],
])('a 401 %s signs out and explains the cause', async (code, explanation) => {
  const server = createServer();
  server.respondWithError('GET /board', 401, code);

  const {storage} = await renderApp({server});

  expect(screen.getByText(explanation)).toBeOnTheScreen();
  expect(storage.token).toBeNull();
});

test('a request has a timeout of 10 s', async () => {
  const {server} = await renderApp();
  await advanceTime();

  expect(server.getRequests('GET /board')[0].timeoutMs).toBe(10_000);
});
