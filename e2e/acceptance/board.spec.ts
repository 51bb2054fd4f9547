import {
  assignTurn,
  clockInTechnicians,
  completeTurn,
} from '../../server/test/support/builders.js';
import {
  assignFromBoard,
  expectRotation,
  getRotationRow,
} from '../support/board.js';
import {expect, test} from '../support/fixtures.js';
import {getButton, getSheet, waitUntilLive} from '../support/phone.js';

test('Acceptance check 7: finishing a turn counts it and moves the technician down', async ({
  shop,
  openPhone,
}) => {
  const [ana, bea] = await clockInTechnicians(shop, ['Ana', 'Bea']);
  await completeTurn(shop, bea);
  await assignTurn(shop, ana);
  const page = await openPhone(ana);

  await page.getByTestId('active-turn').click();
  await getButton(getSheet(page), 'Start').click();
  await expect(getSheet(page)).toBeHidden();
  await page.getByTestId('active-turn').click();
  await getButton(getSheet(page), 'Finish').click();

  await expect(getRotationRow(page, 'Ana')).toHaveAccessibleName(
    /Position 2, Ana, you, 1 turn, Available/,
  );
  await expectRotation(page, ['Bea', 'Ana']);
});

test('Acceptance check 10: a turn assigned while offline appears after reconnecting', async ({
  shop,
  openPhone,
}) => {
  const [ana] = await clockInTechnicians(shop, ['Ana']);
  const technicianPage = await openPhone(ana);
  const managerPage = await openPhone(shop.manager);
  await waitUntilLive(technicianPage);

  await technicianPage.context().setOffline(true);
  await expect(technicianPage.getByText('Reconnecting…')).toBeVisible();
  await assignFromBoard(managerPage, 'Ana');
  await expect(technicianPage.getByTestId('active-turn')).toBeHidden();
  await technicianPage.context().setOffline(false);

  await expect(technicianPage.getByTestId('active-turn')).toContainText(
    'Gel Manicure',
  );
  await expect(technicianPage.getByText('Reconnecting…')).toBeHidden();
});
