import {expect, test} from './support/fixtures.js';
import {inspectScreen} from './support/inspectScreen.js';
import {getButton, openTab} from './support/phone.js';

const SERVER_ERROR = {status: 500, json: {code: 'INTERNAL_ERROR', message: ''}};

test('screens: the Board while it loads and when it cannot', async ({
  shop,
  openPhone,
}) => {
  const page = await openPhone(shop.manager, {
    beforeLoad: newPage => newPage.route('**/board', () => {}),
  });
  await expect(page.getByRole('heading', {name: 'Board'})).toBeVisible();
  await inspectScreen(page, 'board-loading');

  await page.route('**/board', route => route.abort());
  await page.reload();
  await expect(page.getByText('No connection')).toBeVisible();
  await inspectScreen(page, 'board-no-connection');
});

test('screens: a list that fails to load, recovers and goes offline', async ({
  demo,
  openPhone,
}) => {
  const page = await openPhone(demo.manager);
  await page.route('**/staff', route => route.fulfill(SERVER_ERROR));
  await openTab(page, 'Manage');
  await getButton(page, /^Staff/).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await inspectScreen(page, 'staff-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(getButton(page, /Hana Lee/)).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByRole('status')).toBeVisible();
  await inspectScreen(page, 'staff-offline');
});
