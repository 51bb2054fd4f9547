import {createShop} from '../server/test/support/builders.js';
import {createTechnicianWithPassword} from './support/account.js';
import {expect, test} from './support/fixtures.js';
import {inspectScreen} from './support/inspectScreen.js';
import {getButton, getSheet, openTab} from './support/phone.js';

test('Settings fits long names and changes the language', async ({
  server,
  openPhone,
}) => {
  const shop = await createShop(server, {
    name: 'Lotus Nails and Day Spa of Little Saigon',
  });
  const technician = await createTechnicianWithPassword(
    shop,
    'Nguyễn Thị Hoàng Phương Mai Montgomery',
  );
  const page = await openPhone(technician, {phoneState: {platform: 'android'}});

  await openTab(page, 'Settings');
  await inspectScreen(page, 'settings');
  await getButton(page, /^Language/).click();
  await expect(getSheet(page)).toBeVisible();
  await inspectScreen(page, 'settings-language');
  await page.getByRole('radio', {name: 'Tiếng Việt'}).click();

  await expect(page.getByRole('heading', {name: 'Cài đặt'})).toBeVisible();
});
