import {
  createTechnicianWithPassword,
  expectBoard,
  getField,
  submitSignIn,
} from './support/account.js';
import {expect, test} from './support/fixtures.js';
import {inspectScreen} from './support/inspectScreen.js';
import {getButton, waitUntilLive} from './support/phone.js';

test('signing in opens the Board', async ({shop, openPhone}) => {
  const {email} = await createTechnicianWithPassword(shop);
  const page = await openPhone();
  await inspectScreen(page, 'sign-in');

  await submitSignIn(page, ` ${email.toUpperCase()} `);

  await expectBoard(page);
  await waitUntilLive(page);
});

test('a wrong password is explained and the email is kept', async ({
  shop,
  openPhone,
}) => {
  const {email} = await createTechnicianWithPassword(shop);
  const page = await openPhone();

  await submitSignIn(page, email, 'not the password');

  await expect(page.getByRole('alert')).toHaveText(
    "That email or password isn't right.",
  );
  await expect(getField(page, 'Email')).toHaveValue(email);
  await inspectScreen(page, 'sign-in-refused');
});

test("a manager's sign-in code resets a forgotten password", async ({
  shop,
  openPhone,
}) => {
  const {id, email} = await createTechnicianWithPassword(shop);
  const {body} = await shop.manager.client
    .post(`/staff/${id}/sign-in-code`)
    .expect(200);
  const page = await openPhone();

  await getField(page, 'Email').fill(email);
  await getButton(page, 'Forgot password?').click();
  await getField(page, 'Sign-in code').fill(body.signInCode);
  await getField(page, 'New password').fill('a brand new password');
  await inspectScreen(page, 'account-reset-password');
  await getButton(page, 'Save and sign in').click();

  await expectBoard(page);
});
