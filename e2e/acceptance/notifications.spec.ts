import {
  clockInTechnicians,
  completeTurn,
} from '../../server/test/support/builders.js';
import {waitForDeviceRegistration} from '../support/account.js';
import {getRotationRow, openAssignForm} from '../support/board.js';
import {expect, test} from '../support/fixtures.js';
import {getButton, getPhoneState} from '../support/phone.js';

const PUSH_TIMEOUT_MS = 5000;

test('Acceptance check 6: the technician with fewer turns is proposed, gets a push and is busy', async ({
  shop,
  server,
  openPhone,
}) => {
  const [bea, ana] = await clockInTechnicians(shop, ['Bea', 'Ana']);
  await completeTurn(shop, bea);
  const technicianPage = await openPhone(ana);
  const managerPage = await openPhone(shop.manager);
  await waitForDeviceRegistration(server, ana);

  await openAssignForm(managerPage);
  await managerPage.getByLabel('Customer (optional)').fill('Jessica');
  await getButton(managerPage, 'Assign to Ana').click();

  await expect
    .poll(async () => (await getPhoneState(technicianPage)).notifications, {
      timeout: PUSH_TIMEOUT_MS,
    })
    .toMatchObject([{title: "It's your turn", body: 'Gel Manicure · Jessica'}]);
  for (const page of [technicianPage, managerPage]) {
    await expect(getRotationRow(page, 'Ana')).toHaveAccessibleName(/Busy/);
  }
});
