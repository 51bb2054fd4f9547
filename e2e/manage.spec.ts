import {
  assignTurn,
  clockInTechnician,
  getBoard,
} from '../server/test/support/builders.js';
import {expect, test} from './support/fixtures.js';
import {getButton, getSheet, openTab, waitUntilLive} from './support/phone.js';

async function openManageScreen(page, name) {
  await openTab(page, 'Manage');
  await getButton(page, new RegExp(`^${name}`)).click();
}

test("a service edit reaches another phone's Board live", async ({
  shop,
  openPhone,
}) => {
  const ana = await clockInTechnician(shop, 'Ana');
  await assignTurn(shop, ana);
  const technicianPage = await openPhone(ana);
  await waitUntilLive(technicianPage);
  const managerPage = await openPhone(shop.manager);

  await openManageScreen(managerPage, 'Services');
  await getButton(managerPage, /^Gel Manicure 45 min/).click();
  await managerPage.getByRole('textbox', {name: 'Name'}).fill('Gel Deluxe');
  await getButton(managerPage, 'Save').click();

  await expect(technicianPage.getByTestId('active-turn')).toContainText(
    'Gel Deluxe',
  );
});

test('the manager deactivates a busy technician after a warning about her turn', async ({
  shop,
  openPhone,
}) => {
  const ana = await clockInTechnician(shop, 'Ana');
  await assignTurn(shop, ana);
  const technicianPage = await openPhone(ana);
  await waitUntilLive(technicianPage);
  const managerPage = await openPhone(shop.manager);

  await openManageScreen(managerPage, 'Staff');
  await getButton(managerPage, /^Ana/).click();
  await getButton(managerPage, /^Deactivate/).click();
  await expect(getSheet(managerPage)).toContainText(
    'The turn that Ana has now will be cancelled.',
  );
  await getButton(getSheet(managerPage), 'Deactivate').click();

  await expect(getButton(technicianPage, 'Sign in')).toBeVisible();
  await expect(getButton(managerPage, /^Reactivate/)).toBeVisible();
  expect((await getBoard(shop)).activeTurns).toEqual([]);
});

test('a retry after a lost response adds a technician with no phone once', async ({
  shop,
  openPhone,
}) => {
  const page = await openPhone(shop.manager);
  await openManageScreen(page, 'Staff');
  await getButton(page, 'Add a technician').first().click();
  await page.getByRole('radio', {name: 'No phone'}).click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Bich');
  await page.route('**/staff', async route => {
    await route.fetch();
    await route.abort();
  });
  await getButton(page, 'Add to staff').click();
  await expect(page.getByRole('alert')).toHaveText('No connection');
  await page.unrouteAll({behavior: 'wait'});

  await getButton(page, 'Add to staff').click();

  await expect(getButton(page, /^Bich No phone/)).toBeVisible();
  expect((await shop.manager.client.get('/staff')).body).toHaveLength(2);
});

test('Shop Setup saves a dragged radius, a break rule and a searched time zone', async ({
  shop,
  openPhone,
}) => {
  const page = await openPhone(shop.manager);
  await openManageScreen(page, 'Shop Setup');

  const slider = page.getByRole('slider');
  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(
    page.viewportSize().width - 1,
    (await slider.boundingBox()).y,
  );
  await page.mouse.up();
  await page.getByLabel('Hours', {exact: true}).fill('0');
  await page.getByLabel('Minutes', {exact: true}).fill('2');
  await page.getByLabel('Break length').fill('1');
  await getButton(page, /Los Angeles/).click();
  await page.getByLabel('City or country').fill('Hà Nội');
  await page.getByRole('radio', {name: /Vietnam/}).click();
  await getButton(page, 'Save shop').click();

  await expect(page.getByText('500 m zone · Break after 2 min')).toBeVisible();
  expect((await shop.manager.client.get('/me')).body.shop).toMatchObject({
    radiusM: 500,
    breakAfterMin: 2,
    breakLengthMin: 1,
    timeZone: 'Asia/Ho_Chi_Minh',
  });
});
