import {screen} from '@testing-library/react-native';
import {buildAccountWithoutShop} from '../support/builders';
import {createStorage, press, renderApp, typeText} from '../support/renderApp';

async function openSignedOutScreen(buttonName) {
  const app = await renderApp({
    account: buildAccountWithoutShop(),
    storage: createStorage({token: null}),
  });
  await press(buttonName);
  return app;
}

test.each([
  'mai',
  'mai@gmail',
  'mai@gmail,com',
  'mai nguyen@gmail.com',
  'mai@@gmail.com',
])('the mistyped email %j is explained and not sent', async email => {
  const {server} = await openSignedOutScreen('Create an account');

  typeText('Email', email);
  typeText('Password', 'correct horse');
  await press('Create account');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /It should look like name@example.com/,
  );
  expect(server.getRequests('POST /auth/register')).toEqual([]);
});

test('a short password is explained', async () => {
  await openSignedOutScreen('Create an account');

  typeText('Email', 'mai@example.com');
  typeText('Password', 'short');
  await press('Create account');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use at least 10 characters.',
  );
});

test('an email that has an account is explained under its field', async () => {
  const {server} = await openSignedOutScreen('Create an account');
  server.respondWithError('POST /auth/register', 409, 'EMAIL_TAKEN');

  typeText('Email', 'mai@example.com');
  typeText('Password', 'correct horse');
  await press('Create account');

  expect(screen.getByLabelText('Email')).toHaveProp(
    'accessibilityHint',
    'This email already has an account. Sign in instead.',
  );
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
});

test('a new account identifies its fields to password managers', async () => {
  await openSignedOutScreen('Create an account');

  expect(screen.getByLabelText('Email')).toHaveProp('autoComplete', 'username');
  expect(screen.getByLabelText('Password')).toHaveProp(
    'autoComplete',
    'new-password',
  );
});

test('the email typed at sign-in is carried to the password reset', async () => {
  await renderApp({storage: createStorage({token: null})});

  typeText('Email', 'mai@example.com');
  await press('Forgot password?');

  expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('mai@example.com');
});

test('a refused sign-in code is explained under its field', async () => {
  const {server} = await openSignedOutScreen('Forgot password?');
  server.respondWithError(
    'POST /auth/reset-password',
    422,
    'INVALID_SIGN_IN_CODE',
  );

  typeText('Email', 'mai@example.com');
  typeText('Sign-in code', 'k7m 2qx');
  typeText('New password', 'correct horse');
  await press('Save and sign in');

  expect(screen.getByLabelText('Sign-in code')).toHaveProp(
    'accessibilityHint',
    expect.stringContaining("That code doesn't work."),
  );
});

test('the language can be changed before signing in', async () => {
  await renderApp({storage: createStorage({token: null})});

  await press('Tiếng Việt', 'radio');

  expect(screen.getByRole('button', {name: 'Đăng nhập'})).toBeOnTheScreen();
});

test('changing the language leaves no error in the previous one', async () => {
  await renderApp({storage: createStorage({token: null})});
  await press('Sign in');
  expect(screen.getAllByRole('alert')).toHaveLength(2);

  await press('Español', 'radio');

  expect(screen.queryByRole('alert')).toBeNull();
});
