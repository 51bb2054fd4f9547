import {setShopActive} from '../server/src/services/operator.js';
import {
  createClient,
  FIX_AT_SHOP,
  getBoard,
  startTurn,
} from '../server/test/support/builders.js';
import {
  createTechnicianWithPassword,
  expectBoard,
  getField,
  inviteTechnician,
  openSettingsRow,
  PASSWORD,
  submitSignIn,
} from './support/account.js';
import {expect, test} from './support/fixtures.js';
import {inspectScreen} from './support/inspectScreen.js';
import {
  getButton,
  getPhoneState,
  getSheet,
  waitUntilLive,
} from './support/phone.js';

test('a new account reaches the invite screen, which explains a wrong code', async ({
  shop,
  openPhone,
}) => {
  const {email} = await inviteTechnician(shop);
  const page = await openPhone();

  await getButton(page, 'Create an account').click();
  await getField(page, 'Email').fill('mai@gmail');
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText('Check the email');
  await inspectScreen(page, 'account-create');
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Create account').click();

  await expect(page.getByText(email)).toBeVisible();
  await inspectScreen(page, 'account-no-shop');
  await getField(page, 'Invite code').fill('ZZZ ZZZ');
  await getButton(page, 'Join shop').click();
  await expect(page.getByRole('alert')).toContainText("That code doesn't work");
});

test('a shop that is deactivated and reactivated closes and reopens the Board', async ({
  shop,
  server,
  openPhone,
}) => {
  const page = await openPhone(shop.manager);
  await waitUntilLive(page);

  await setShopActive(server.context, shop.id, false);
  await expect(
    page.getByRole('heading', {name: 'Shop account inactive'}),
  ).toBeVisible();
  await inspectScreen(page, 'account-shop-inactive');
  await setShopActive(server.context, shop.id, true);
  await getButton(page, 'Check again').click();

  await expectBoard(page);
});

test('a changed password works for the next sign-in', async ({
  shop,
  server,
  openPhone,
}) => {
  const technician = await createTechnicianWithPassword(shop);
  const page = await openPhone(technician);

  await openSettingsRow(page, 'Change password');
  await getField(page, 'Current password').fill(PASSWORD);
  await getField(page, 'New password').fill('a brand new password');
  await inspectScreen(page, 'account-change-password');
  await getButton(page, 'Save new password').click();

  await expect(page.getByText('Password changed')).toBeVisible();
  await createClient(server)
    .post('/auth/login')
    .send({email: technician.email, password: 'a brand new password'})
    .expect(200);
});

test('a deleted account cannot sign in', async ({shop, openPhone}) => {
  const technician = await createTechnicianWithPassword(shop);
  const page = await openPhone(technician);

  await openSettingsRow(page, 'Delete my account');
  await getField(page, 'Password').fill(PASSWORD);
  await inspectScreen(page, 'account-delete');
  await getButton(page, 'Delete my account').click();
  await expect(getSheet(page)).toContainText(technician.email);
  await inspectScreen(page, 'account-delete-confirm');
  await getButton(page, 'Delete for good').click();
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await submitSignIn(page, technician.email);

  await expect(page.getByRole('alert')).toHaveText(
    "That email or password isn't right.",
  );
});

test('deactivating a busy technician cancels her turn and signs her phone out', async ({
  shop,
  openPhone,
}) => {
  const technician = await createTechnicianWithPassword(shop);
  await technician.client
    .post('/shifts/clock-in')
    .send(FIX_AT_SHOP)
    .expect(200);
  const turn = await startTurn(shop, technician, {customerLabel: 'Jessica'});
  const page = await openPhone(technician, {phoneState: {platform: 'android'}});
  await expect(page.getByTestId('active-turn')).toContainText('Jessica');
  await waitUntilLive(page);

  await shop.manager.client
    .patch(`/staff/${technician.id}`)
    .send({status: 'inactive'})
    .expect(200);

  await expect(
    page.getByText('Your access to this shop was turned off'),
  ).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
    .not.toContain('Jessica');
  expect((await getPhoneState(page)).backgroundConnection).toBeNull();
  const {body} = await shop.manager.client.get(`/turns/${turn.id}`).expect(200);
  expect(body.status).toBe('cancelled');
  expect((await getBoard(shop)).rotation).toEqual([]);
  await inspectScreen(page, 'sign-in-deactivated');
});
