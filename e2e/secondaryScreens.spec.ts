import {
  addWaitingCustomer,
  assignTurn,
  clockInTechnicians,
  completeTurn,
  createMember,
  createService,
  requestTurnOperation,
} from '../server/test/support/builders.js';
import {advanceTo, SUNDAY} from '../server/test/support/shifts.js';
import {getRotationRow, openAssignForm} from './support/board.js';
import {getWaitingCustomer} from './support/desk.js';
import {expect, test} from './support/fixtures.js';
import {inspectScreen} from './support/inspectScreen.js';
import {getButton, getSheet, openTab, updatePhone} from './support/phone.js';

test("screens: the front desk's confirmations", async ({shop, openPhone}) => {
  const [ana] = await clockInTechnicians(shop, ['Ana']);
  await completeTurn(shop, ana);
  await addWaitingCustomer(shop, {customerLabel: 'Priya'});
  const page = await openPhone(shop.manager);

  await getButton(getWaitingCustomer(page, 'Priya'), /^Priya/).click();
  await getButton(page, 'Remove from waiting list').click();
  await expect(getSheet(page)).toContainText('Remove Priya');
  await inspectScreen(page, 'desk-remove-customer');
  await getButton(page, 'Remove').click();

  await getRotationRow(page, 'Ana').click();
  await getButton(page, 'Clock out').click();
  await expect(getSheet(page)).toContainText('Clock Ana out?');
  await inspectScreen(page, 'desk-clock-out');

  await page.reload();
  await getRotationRow(page, 'Ana').click();
  await getButton(getSheet(page), /^Gel Manicure/).click();
  await getButton(page, 'Undo finish').click();
  await expect(getSheet(page)).toContainText('Undo the finish');
  await inspectScreen(page, 'desk-undo-finish');
});

test('screens: a shop with no turns and no active services', async ({
  shop,
  openPhone,
}) => {
  const page = await openPhone(shop.manager);
  await getButton(page, 'Turn sheet').click();
  await expect(page.getByText('A fresh sheet')).toBeVisible();
  await inspectScreen(page, 'desk-empty-sheet');

  // The History link needs a row, and an overnight shift gives one without an entry.
  await clockInTechnicians(shop, ['Ana']);
  await advanceTo(shop, '00:01', SUNDAY);
  await getButton(page, /Full history/).click();
  await expect(page.getByText('Nothing yet today')).toBeVisible();
  await inspectScreen(page, 'desk-empty-history');

  await shop.manager.client
    .patch(`/services/${shop.service.id}`)
    .send({archived: true})
    .expect(200);
  await page.reload();
  await getButton(page, 'Assign a turn').click();
  await expect(page.getByText('No services yet')).toBeVisible();
  await inspectScreen(page, 'assign-no-services');
});

test('screens: a passed-over technician and a reassigned turn', async ({
  shop,
  openPhone,
}) => {
  const service = await createService(shop, {name: 'Acrylic Full Set'});
  const [ana, bea] = await clockInTechnicians(shop, ['Ana', 'Bea']);
  await shop.manager.client
    .patch(`/staff/${ana.id}`)
    .send({excludedServiceIds: [service.id]})
    .expect(200);
  const managerPage = await openPhone(shop.manager);
  await openAssignForm(managerPage, 'Acrylic Full Set');
  await expect(managerPage.getByText(/Ana doesn't do Acrylic/)).toBeVisible();
  await inspectScreen(managerPage, 'assign-passed-over');

  const turn = await assignTurn(shop, ana);
  const page = await openPhone(ana);
  await page.getByTestId('active-turn').click();
  await requestTurnOperation(shop, turn, 'reassign', {
    membershipId: bea.id,
  }).expect(200);
  await expect(getSheet(page)).toContainText('This turn went to someone else');
  await inspectScreen(page, 'board-turn-reassigned');
});

test("screens: a staff member's name, codes and missed shift", async ({
  shop,
  openPhone,
}) => {
  await createMember(shop, 'Ana');
  await shop.manager.client
    .post('/staff')
    .send({displayName: 'Bích'})
    .expect(201);
  const page = await openPhone(shop.manager);
  await openTab(page, 'Manage');
  await getButton(page, /^Staff/).click();

  await getButton(page, /^Bích/).click();
  await getButton(page, /^Change name/).click();
  await expect(page.getByRole('textbox', {name: 'Name'})).toHaveValue('Bích');
  await inspectScreen(page, 'staff-rename');
  await getButton(page, 'Back').click();

  await getButton(page, /^Invite to the app/).click();
  await expect(getButton(page, 'Get invite code')).toBeVisible();
  await inspectScreen(page, 'staff-invite-later');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getButton(page, /^Ana/).click();
  await getButton(page, /^Get a sign-in code/).click();
  await expect(getSheet(page)).toContainText("Ana's sign-in code");
  await inspectScreen(page, 'staff-sign-in-code');
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getButton(page, /Timesheets/).click();
  await getButton(page, /Ana/).click();
  await getButton(page, 'Add a missed shift').click();
  await getButton(page, /^Clock-in: time, /).click();
  await expect(page.getByLabel('Time picker')).toBeVisible();
  await inspectScreen(page, 'shift-editor-time-picker');
});

test('screens: location turned off, a stale fix and a mocked fix', async ({
  shop,
  openPhone,
}) => {
  const page = await openPhone(await createMember(shop, 'Ana'));
  await openTab(page, 'Clock');

  for (const [name, phoneState, expectedTitle] of [
    ['clock-location-off', {isLocationEnabled: false}, 'is turned off'],
    [
      'clock-stale-fix',
      {isLocationEnabled: true, fixAgeMs: 600_000},
      'is out of date',
    ],
    ['clock-mocked-fix', {fixAgeMs: 0, isFixMocked: true}, 'is simulated'],
  ]) {
    await updatePhone(page, phoneState);
    await getButton(page, 'Clock In').click();
    await expect(page.getByRole('alert')).toContainText(expectedTitle);
    await inspectScreen(page, name);
  }
});
