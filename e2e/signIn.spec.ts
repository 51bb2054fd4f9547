import demoLogins from '../server/dev/demoSalon/logins.json' with {type: 'json'};
import {expect, test} from './support/fixtures.js';
import {inspectScreen} from './support/inspectScreen.js';
import {getButton, waitUntilLive} from './support/phone.js';

async function submitSignIn(page, email, password) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await getButton(page, 'Sign in').click();
}

test('signing in opens the Board', async ({demo, openPhone}) => {
  const page = await openPhone();
  await inspectScreen(page, 'sign-in');

  await submitSignIn(page, demo.manager.email, demoLogins.password);

  await expect(page.getByRole('heading', {name: 'Board'})).toBeVisible();
  await waitUntilLive(page);
});

test('a wrong password is explained and the email is kept', async ({
  demo,
  openPhone,
}) => {
  const page = await openPhone();

  await submitSignIn(page, demo.manager.email, 'not the password');

  await expect(page.getByRole('alert')).toHaveText(
    "That email or password isn't right.",
  );
  await expect(page.getByLabel('Email')).toHaveValue(demo.manager.email);
  await inspectScreen(page, 'sign-in-refused');
});
