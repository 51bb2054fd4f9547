import {screen} from '@testing-library/react-native';
import {setAppState} from '../support/appState';
import {buildAccount, buildAccountWithoutShop} from '../support/builders';
import {press, renderApp, typeText} from '../support/renderApp';

const NO_SHOP_ACCOUNT = buildAccountWithoutShop();
const INACTIVE_SHOP_ACCOUNT = buildAccount({shop: {active: false}});

function expectBoard() {
  expect(screen.getByRole('tab', {name: 'Board'})).toBeSelected();
}

test('a code with an impossible character uses no attempt', async () => {
  const {server} = await renderApp({account: NO_SHOP_ACCOUNT});

  typeText('Invite code', 'K7M2OX');
  await press('Join shop');

  expect(screen.getByRole('alert')).toHaveTextContent(/Codes never contain/);
  expect(server.getRequests('POST /join')).toEqual([]);
});

test('a join whose response was lost still opens the Board', async () => {
  const {server} = await renderApp({account: NO_SHOP_ACCOUNT});
  server.disconnect('POST /join');
  server.respond('GET /me', buildAccount());

  typeText('Invite code', 'K7M2QX');
  await press('Join shop');

  expectBoard();
});

test('an account with no shop can be deleted', async () => {
  const {server, storage} = await renderApp({account: NO_SHOP_ACCOUNT});
  server.respond('DELETE /me', '', 204);

  await press('Delete my account');
  typeText('Password', 'correct horse');
  await press('Delete my account');
  await press('Delete for good');

  expect(screen.getByText('Your account was deleted.')).toBeOnTheScreen();
  expect(storage.token).toBeNull();
});

test('checking a shop that is still inactive says so', async () => {
  await renderApp({account: INACTIVE_SHOP_ACCOUNT});

  await press('Check again');

  expect(screen.getByText('The shop is still inactive.')).toBeOnTheScreen();
});

test('checking an inactive shop offline says "No connection"', async () => {
  const {server} = await renderApp({account: INACTIVE_SHOP_ACCOUNT});
  server.disconnect('GET /me');

  await press('Check again');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('an inactive shop is checked again on return to the foreground', async () => {
  const {server} = await renderApp({account: INACTIVE_SHOP_ACCOUNT});
  server.respond('GET /me', buildAccount());

  await setAppState('active');

  expectBoard();
});

test('a screen that exists in both phases closes when the shop is reactivated', async () => {
  const {server} = await renderApp({account: INACTIVE_SHOP_ACCOUNT});
  await press('Delete my account');
  server.respond('GET /me', buildAccount());

  await setAppState('active');

  expectBoard();
});
