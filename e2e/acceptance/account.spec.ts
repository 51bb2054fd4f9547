import {
  expectBoard,
  getField,
  inviteTechnician,
  registerUser,
  submitSignIn,
} from '../support/account.js';
import {expect, test} from '../support/fixtures.js';
import {getButton} from '../support/phone.js';

test('Acceptance check 2: an invited technician enters her code and sees the empty Board', async ({
  shop,
  server,
  openPhone,
}) => {
  const {email, inviteCode} = await inviteTechnician(shop);
  await registerUser(server, email);
  const page = await openPhone();

  await submitSignIn(page, email);
  await expect(page.getByText('Ask your manager for an invite')).toBeVisible();
  await getField(page, 'Invite code').fill(
    `${inviteCode.slice(0, 3)}-${inviteCode.slice(3)} `.toLowerCase(),
  );
  await getButton(page, 'Join shop').click();

  await expectBoard(page);
  await expect(page.getByText('No one clocked in yet')).toBeVisible();
});
