import {assignFromBoard, getRotationRow} from './support/board.js';
import {expect, test} from './support/fixtures.js';
import {getButton, getPhoneState, getSheet, openTab} from './support/phone.js';

async function createAccount(page, email) {
  await getButton(page, /Create an account/).click();
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page
    .getByRole('textbox', {name: 'Password'})
    .fill('correct horse battery');
  await getButton(page, 'Create account').click();
}

test('a salon goes from an empty database to a finished turn through the screens alone', async ({
  openPhone,
}) => {
  const technicianEmail = 'mai@example.com';
  const ownerPage = await openPhone();
  const technicianPage = await openPhone();

  await test.step('the owner creates the shop', async () => {
    await createAccount(ownerPage, 'grace@example.com');
    await getButton(ownerPage, /Set up my own shop/).click();
    await ownerPage.getByLabel('Your name').fill('Grace Tran');
    await ownerPage.getByLabel('Shop name').fill('Lotus Nails');
    await getButton(ownerPage, 'Use my current location').click();
    await expect(ownerPage.getByLabel('Coordinates')).not.toHaveValue('');
    await getButton(ownerPage, 'Create shop').click();
  });

  await test.step('she follows the checklist on her Board', async () => {
    await getButton(ownerPage, /Add your services/).click();
    await getButton(ownerPage, 'Add these services').click();
    await expect(getButton(ownerPage, /Gel Manicure/)).toBeVisible();
    await getButton(ownerPage, 'Back').click();
    await getButton(ownerPage, /Add your technicians/).click();
    await ownerPage.getByRole('textbox', {name: 'Name'}).fill('Mai Nguyễn');
    await ownerPage.getByRole('textbox', {name: 'Email'}).fill(technicianEmail);
    await getButton(ownerPage, 'Get invite code').click();
    await getButton(ownerPage, 'Share code').click();
    await getButton(getSheet(ownerPage), 'Done').click();
    await getButton(ownerPage, 'Back').click();
  });

  await test.step('the technician pastes the shared message and clocks in', async () => {
    const [invitation] = (await getPhoneState(ownerPage)).sharedItems;
    await createAccount(technicianPage, technicianEmail);
    await technicianPage.getByLabel('Invite code').fill(invitation.text);
    await getButton(technicianPage, 'Join shop').click();
    await openTab(technicianPage, 'Clock');
    await getButton(technicianPage, 'Clock In').click();
    await openTab(technicianPage, 'Board');
  });

  await test.step('the owner assigns a turn and the technician finishes it', async () => {
    await assignFromBoard(ownerPage, 'Mai');
    for (const action of ['Start', 'Finish']) {
      await technicianPage.getByTestId('active-turn').click();
      await getButton(getSheet(technicianPage), action).click();
      await expect(getSheet(technicianPage)).toBeHidden();
    }
  });

  await expect(getRotationRow(ownerPage, 'Mai Nguyễn')).toHaveAccessibleName(
    /1 turn, Next/,
  );
  await expect(ownerPage.getByText('Get ready to open')).toHaveCount(0);
});
