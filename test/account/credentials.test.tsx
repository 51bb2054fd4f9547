import {act, screen} from '@testing-library/react-native';
import {advanceTime, press, renderApp, typeText} from '../support/renderApp';

async function openFromSettings(rowName) {
  const app = await renderApp();
  await press('Settings', 'tab');
  await press(rowName);
  return app;
}

async function confirmDeletion() {
  typeText('Password', 'correct horse');
  await press('Delete my account');
  await press('Delete for good');
}

test('a wrong current password is explained and does not sign out', async () => {
  const {server, storage} = await openFromSettings('Change password');
  server.respondWithError(
    'POST /auth/change-password',
    401,
    'INVALID_CREDENTIALS',
  );

  typeText('Current password', 'wrong');
  typeText('New password', 'correct horse');
  await press('Save new password');

  expect(screen.getByRole('alert')).toHaveTextContent(
    "That password isn't right.",
  );
  expect(storage.token).toBe('token');
});

test('an account is not deleted without the confirmation', async () => {
  const {server} = await openFromSettings('Delete my account');

  typeText('Password', 'correct horse');
  await press('Delete my account');
  await press('Keep my account');

  expect(server.getRequests('DELETE /me')).toEqual([]);
});

test('the last manager is told why her account cannot be deleted', async () => {
  const {server, storage} = await openFromSettings('Delete my account');
  server.respondWithError('DELETE /me', 409, 'LAST_MANAGER');

  await confirmDeletion();

  expect(
    screen.getByText(/Make someone else a manager first/),
  ).toBeOnTheScreen();
  expect(storage.token).toBe('token');
});

test('a deletion is acknowledged when the socket closes before its response', async () => {
  const {server} = await openFromSettings('Delete my account');
  server.respond('DELETE /me', new Promise(() => {}), 204);
  await confirmDeletion();

  server.respondWithError('GET /board', 401, 'UNAUTHENTICATED');
  act(() => server.currentSocket.onClose());
  await advanceTime(100);

  expect(screen.getByText('Your account was deleted.')).toBeOnTheScreen();
});

test('a deletion with an expired session is not reported as done', async () => {
  const {server} = await openFromSettings('Delete my account');
  server.respondWithError('DELETE /me', 401, 'UNAUTHENTICATED');

  await confirmDeletion();

  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});
