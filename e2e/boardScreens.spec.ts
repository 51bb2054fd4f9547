import {
  assignTurn,
  clockInTechnicians,
  completeTurn,
  createMember,
  createService,
  startTurn,
} from '../server/test/support/builders.js';
import {getRotationRow, openAssignForm} from './support/board.js';
import {expect, test} from './support/fixtures.js';
import {inspectScreen} from './support/inspectScreen.js';
import {getButton, getSheet, waitUntilLive} from './support/phone.js';

async function closeSheet(page) {
  await getButton(getSheet(page), 'Close').click();
  await expect(getSheet(page)).toBeHidden();
}

test("screens: a technician's turn from next to finished", async ({
  demo,
  openPhone,
}) => {
  const mai = await demo.signIn('mai');
  const page = await openPhone(mai);
  await waitUntilLive(page);
  await expect(page.getByText("You're next")).toBeVisible();
  await inspectScreen(page, 'board-next');

  await assignTurn(demo, mai, {
    customerLabel: 'Jessica',
    note: 'Short almond shape. Has old gel to soak off.',
  });
  await expect(page.getByTestId('turn-alert')).toBeVisible();
  await inspectScreen(page, 'board-your-turn');

  await getButton(page, /You have a new turn/).click();
  await expect(getSheet(page)).toContainText('Jessica');
  await inspectScreen(page, 'board-my-turn');

  await getButton(getSheet(page), 'Start').click();
  await expect(getSheet(page)).toBeHidden();
  await expect(getButton(page, 'Finish')).toBeEnabled();
  await inspectScreen(page, 'board-working');
});

test('screens: waiting, the explanation and offline', async ({
  demo,
  openPhone,
}) => {
  const page = await openPhone(await demo.signIn('hana'));
  await waitUntilLive(page);
  await getButton(page, /2 ahead of you/).click();
  await expect(getSheet(page)).toContainText('Why this position');
  await inspectScreen(page, 'board-why');
  await closeSheet(page);

  await page.context().setOffline(true);
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await inspectScreen(page, 'board-offline');
});

test('screens: on break and not clocked in', async ({demo, openPhone}) => {
  const breakPage = await openPhone(await demo.signIn('tina'));
  await expect(getButton(breakPage, 'End Break')).toBeEnabled();
  await inspectScreen(breakPage, 'board-break');

  const offPage = await openPhone(await demo.signIn('amy'));
  await expect(offPage.getByText('Not clocked in')).toBeVisible();
  await inspectScreen(offPage, 'board-off');
});

test("screens: the manager's Board and Assign", async ({demo, openPhone}) => {
  const page = await openPhone(demo.manager);
  await waitUntilLive(page);
  await inspectScreen(page, 'board-manager');

  await getRotationRow(page, 'Linh').click();
  await expect(getButton(getSheet(page), 'Move up')).toBeVisible();
  await inspectScreen(page, 'board-manager-technician');
  await closeSheet(page);

  await openAssignForm(page);
  await inspectScreen(page, 'assign');
  await page.getByLabel('Customer (optional)').fill('Jessica');
  await page.getByLabel('Note (optional)').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'assign-customer');
  await getButton(page, 'Assign to Mai').click();
  await expect(page.getByText('Assigned to Mai')).toBeVisible();

  demo.server.clock.advanceMinutes(3);
  await page.reload();
  await expect(getRotationRow(page, 'Mai')).toContainText('Not started');
  await page.getByTestId('active-turn').last().scrollIntoViewIfNeeded();
  await inspectScreen(page, 'board-active-turns');

  await page.getByTestId('active-turn').first().click();
  await expect(getSheet(page)).toContainText("Mai's turn");
  await inspectScreen(page, 'board-manager-turn');
  await getButton(page, 'Cancel turn').click();
  await expect(getButton(page, 'Keep turn')).toBeVisible();
  await inspectScreen(page, 'board-cancel-turn');
});

test('screens: empty, everyone busy and a cancelled turn', async ({
  shop,
  openPhone,
}) => {
  const managerPage = await openPhone(shop.manager);
  const newcomerPage = await openPhone(await createMember(shop, 'Yen'));
  await expect(newcomerPage.getByText('No one clocked in yet')).toBeVisible();
  await inspectScreen(newcomerPage, 'board-empty');

  const [ana, bea] = await clockInTechnicians(shop, ['Ana', 'Bea']);
  await startTurn(shop, bea);
  const turn = await assignTurn(shop, ana, {customerLabel: 'Dana'});
  await expect(managerPage.getByText('No one is free')).toBeVisible();
  await inspectScreen(managerPage, 'board-all-busy');
  await openAssignForm(managerPage);
  await expect(getButton(managerPage, 'Add to waiting list')).toBeVisible();
  await inspectScreen(managerPage, 'assign-all-busy');

  const page = await openPhone(ana);
  await page.getByTestId('active-turn').first().click();
  await shop.manager.client.post(`/turns/${turn.id}/cancel`).expect(200);
  await expect(getSheet(page)).toContainText('This turn was cancelled');
  await inspectScreen(page, 'board-turn-cancelled');
});

test('screens: 30 technicians and the longest names', async ({
  shop,
  openPhone,
}) => {
  const service = await createService(shop, {
    name: 'Deluxe Hot Stone Spa Pedicure + Paraffin',
    colorHex: '#14B8A6',
  });
  const names = Array.from(
    {length: 29},
    (_, index) => `Technician ${index + 1}`,
  );
  const [first] = await clockInTechnicians(shop, names);
  const [last] = await clockInTechnicians(shop, [
    'Nguyễn Thị Hoàng Phương Thảo Vy Montoya',
  ]);
  await completeTurn(shop, first, {serviceId: service.id});
  const page = await openPhone(last);

  await getButton(page, 'Find me').click();
  await expect(getRotationRow(page, 'Montoya')).toBeInViewport({ratio: 1});
  await inspectScreen(page, 'board-large-shop');

  await startTurn(shop, last, {
    serviceId: service.id,
    customerLabel: 'Alexandria Montgomery-Williams',
  });
  await expect(getButton(page, 'Finish')).toBeEnabled();
  await getButton(page, /Finish now/).scrollIntoViewIfNeeded();
  await inspectScreen(page, 'board-long-names');
});
