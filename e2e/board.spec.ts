import {
  assignTurn,
  clockInTechnicians,
  getBoard,
} from '../server/test/support/builders.js';
import {
  assignFromBoard,
  expectRotation,
  getRotationRow,
  openAssignForm,
} from './support/board.js';
import {expect, test} from './support/fixtures.js';
import {
  getButton,
  getPhoneState,
  getSheet,
  waitUntilLive,
} from './support/phone.js';

test("an assignment reaches the technician's phone with one haptic", async ({
  shop,
  openPhone,
}) => {
  const [ana] = await clockInTechnicians(shop, ['Ana', 'Bea']);
  const technicianPage = await openPhone(ana);
  await waitUntilLive(technicianPage);

  await assignFromBoard(await openPhone(shop.manager), 'Ana');

  await expect(technicianPage.getByTestId('turn-alert')).toContainText(
    'Gel Manicure',
  );
  expect((await getPhoneState(technicianPage)).alertHapticCount).toBe(1);
});

test('the manager overrides the proposed technician', async ({
  shop,
  openPhone,
}) => {
  await clockInTechnicians(shop, ['Ana', 'Bea']);
  const page = await openPhone(shop.manager);

  await openAssignForm(page);
  await page.getByRole('radio', {name: 'Bea'}).click();
  await getButton(page, 'Assign to Bea').click();

  await expect(getRotationRow(page, 'Bea')).toContainText('Busy');
});

test('a double tap on Start does not finish the turn', async ({
  shop,
  openPhone,
}) => {
  const [ana] = await clockInTechnicians(shop, ['Ana']);
  await assignTurn(shop, ana);
  const page = await openPhone(ana);

  await getButton(page, 'Start').dblclick({delay: 100});

  await expect(getButton(page, 'Finish')).toBeEnabled();
  expect((await getBoard(shop)).activeTurns).toMatchObject([
    {status: 'in_progress'},
  ]);
});

test('the technician is told when the manager cancels her turn', async ({
  shop,
  openPhone,
}) => {
  const [ana] = await clockInTechnicians(shop, ['Ana']);
  await assignTurn(shop, ana);
  const technicianPage = await openPhone(ana);
  const managerPage = await openPhone(shop.manager);
  await expect(technicianPage.getByText('Your turn')).toBeVisible();

  await managerPage.getByTestId('active-turn').click();
  await getButton(managerPage, 'Cancel turn').click();
  await expect(
    managerPage.getByText("Cancel Ana's Gel Manicure?"),
  ).toBeVisible();
  await getButton(managerPage, 'Cancel turn').click();

  await expect(technicianPage.getByTestId('turn-alert')).toContainText(
    'This turn was cancelled',
  );
});

test('dragging a row moves the technician on every phone', async ({
  shop,
  openPhone,
}) => {
  const [ana] = await clockInTechnicians(shop, ['Ana', 'Bea', 'Cam']);
  const technicianPage = await openPhone(ana);
  const managerPage = await openPhone(shop.manager);
  const handles = managerPage.getByTestId('drag-handle');
  await expect(handles).toHaveCount(3);

  await handles.last().dragTo(handles.first(), {steps: 20});

  await expectRotation(technicianPage, ['Cam', 'Ana', 'Bea']);
  await expect(
    technicianPage.getByText('The manager put Cam ahead'),
  ).toBeVisible();
});

test('Move up moves the technician by one position', async ({
  shop,
  openPhone,
}) => {
  await clockInTechnicians(shop, ['Ana', 'Bea', 'Cam']);
  const page = await openPhone(shop.manager);

  await getRotationRow(page, 'Cam').click();
  await getButton(getSheet(page), 'Move up').click();

  await expectRotation(page, ['Ana', 'Cam', 'Bea']);
});
