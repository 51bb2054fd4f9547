import {
  clockInTechnicians,
  completeTurn,
  createService,
  getBoard,
  startTurn,
  updateShop,
} from '../server/test/support/builders.js';
import {
  expectRotation,
  getRotationRow,
  openAssignForm,
} from './support/board.js';
import {
  getSheetRow,
  getWaitingCustomer,
  openTurnSheet,
} from './support/desk.js';
import {expect, test} from './support/fixtures.js';
import {getButton, getSheet, openTab} from './support/phone.js';

async function completeOpenTurn(scope) {
  await getButton(scope, 'Start').click();
  await getButton(scope, 'Finish').click();
}

test('a customer waits for a busy technician and is assigned with one tap', async ({
  shop,
  openPhone,
}) => {
  const [ana] = await clockInTechnicians(shop, ['Ana']);
  await startTurn(shop, ana);
  const technicianPage = await openPhone(ana);
  const page = await openPhone(shop.manager);

  await getButton(page, 'Add').click();
  await page.getByRole('radio', {name: 'Gel Manicure'}).click();
  await page.getByRole('radio', {name: 'Request'}).click();
  await page.getByRole('radio', {name: 'Ana'}).click();
  await page.getByLabel('Customer (optional)').fill('Priya');
  await getButton(page, 'Add to waiting list').click();

  await expect(getWaitingCustomer(page, 'Priya')).toContainText(
    /wants Ana.*~\d+ min/,
  );
  await expect(
    technicianPage.getByText('1 customer waiting · 1 asked for you'),
  ).toBeVisible();

  await getButton(technicianPage, 'Finish').click();
  await getButton(page, 'Assign Priya to Ana').click();

  await expect(technicianPage.getByTestId('turn-alert')).toContainText('Priya');
  await expect(page.getByText('No one is waiting.')).toBeVisible();
});

test('a half turn puts the technician ahead of one with a whole turn', async ({
  shop,
  openPhone,
}) => {
  await createService(shop, {name: 'Polish Change', turnWeight: 0.5});
  const [ana, bea] = await clockInTechnicians(shop, ['Ana', 'Bea']);
  await completeTurn(shop, ana);
  const technicianPage = await openPhone(bea);
  const page = await openPhone(shop.manager);

  await openAssignForm(page, 'Polish Change');
  await getButton(page, 'Assign to Bea').click();
  await completeOpenTurn(technicianPage);

  await expect(getRotationRow(page, 'Bea')).toContainText('½ turn');
  await expectRotation(page, ['Bea', 'Ana']);
  await openTurnSheet(technicianPage);
  await expect(
    getSheetRow(technicianPage, 'Bea').getByTestId('turn-sheet-cell'),
  ).toHaveText(/^Polish Change.*½$/);
});

test('a request costs no turn once the manager turns that rule off', async ({
  shop,
  openPhone,
}) => {
  const [ana] = await clockInTechnicians(shop, ['Ana', 'Bea']);
  const technicianPage = await openPhone(ana);
  const page = await openPhone(shop.manager);

  await openTab(page, 'Manage');
  await getButton(page, /^Turn rules/).click();
  await page.getByRole('switch', {name: 'Requests count'}).click();
  await getButton(page, 'Save').click();
  await openTab(page, 'Board');
  await openAssignForm(page);
  await page.getByRole('radio', {name: 'Request'}).click();
  await getButton(page, 'Assign to Ana').click();
  await completeOpenTurn(technicianPage);

  await expect(technicianPage.getByText("You're next")).toBeVisible();
  await openTurnSheet(technicianPage);
  await getButton(technicianPage, /Full history/).click();
  const rows = technicianPage.getByTestId('history-row');
  await expect(rows.first()).toContainText(
    "Ana finished Gel Manicure.It doesn't count as a turn.",
  );
  await expect(rows.nth(3)).toContainText('Requests no longer count as turns.');
});

test('the manager undoes a finish during the automatic break that it started', async ({
  shop,
  openPhone,
}) => {
  await updateShop(shop, {breakAfterMin: 30});
  const [ana] = await clockInTechnicians(shop, ['Ana']);
  await completeTurn(shop, ana, {durationMin: 40});
  const technicianPage = await openPhone(ana);
  await expect(getButton(technicianPage, 'End Break')).toBeVisible();
  const page = await openPhone(shop.manager);

  await getRotationRow(page, 'Ana').click();
  await getButton(getSheet(page), /^Gel Manicure/).click();
  await getButton(page, 'Undo finish').click();
  await expect(getSheet(page)).toContainText('The automatic break is removed');
  await getButton(page, 'Undo finish').click();

  await expect(getButton(technicianPage, 'Finish')).toBeVisible();
  await expect(getRotationRow(technicianPage, 'Ana')).toContainText('0 turns');
});

test('the desk runs the day of a technician with no phone', async ({
  shop,
  openPhone,
}) => {
  await shop.manager.client
    .post('/staff')
    .send({displayName: 'Bích'})
    .expect(201);
  const page = await openPhone(shop.manager);
  const row = getRotationRow(page, 'Bích');

  await getButton(page, 'Clock someone in').click();
  await getButton(page, 'Clock Bích in').click();
  await expect(page.getByText('Bích is clocked in')).toBeVisible();
  await getButton(page, 'Back').click();

  await row.click();
  await getButton(getSheet(page), 'Assign a turn').click();
  await page.getByRole('radio', {name: 'Gel Manicure'}).click();
  await getButton(page, 'Assign to Bích').click();
  for (const action of ['Start', 'Finish']) {
    await row.click();
    await getButton(page, 'Open turn').click();
    await getButton(page, action).click();
  }

  await row.click();
  await getButton(page, 'Start break').click();
  await getButton(page, 'End break').click();
  await expect(getButton(page, 'Start break')).toBeVisible();
  await getButton(page, 'Clock out').click();
  await expect(getSheet(page)).toContainText('Clock Bích out?');
  await getButton(page, 'Clock out').click();

  await openTurnSheet(page);
  await expect(getButton(page, 'Bích, 1 turn, Off')).toBeVisible();
});

test('an active turn moves to another technician', async ({
  shop,
  openPhone,
}) => {
  const [ana, bea] = await clockInTechnicians(shop, ['Ana', 'Bea']);
  await startTurn(shop, ana);
  const page = await openPhone(shop.manager);

  await page.getByTestId('active-turn').click();
  await getButton(page, 'Reassign').click();
  await page.getByRole('radio', {name: 'Bea'}).click();
  await getButton(page, 'Move to Bea').click();

  await expect(getSheet(page)).toBeHidden();
  expect((await getBoard(shop)).activeTurns).toMatchObject([
    {membershipId: bea.id},
  ]);
});
