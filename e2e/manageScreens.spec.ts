import {
  createMember,
  createService,
  createUser,
} from '../server/test/support/builders.js';
import {expect, test} from './support/fixtures.js';
import {inspectScreen} from './support/inspectScreen.js';
import {getButton, getSheet, openTab, updatePhone} from './support/phone.js';

const LONG_NAME = 'Nguyễn Thị Phương Thảo de la Cruz Garcia';
const LONG_SERVICE_NAME = 'Deluxe Hot Stone Pedicure with Paraffins';

function goBack(page) {
  return getButton(page, 'Back').click();
}

test('the screens of a new shop', async ({server, openPhone}) => {
  const page = await openPhone(await createUser(server));

  await getButton(page, /Set up my own shop/).click();
  await getButton(page, 'Create shop').click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await inspectScreen(page, 'shop-setup-errors');

  await page.getByLabel('Your name').fill('Grace Tran');
  await page.getByLabel('Shop name').fill('Lotus Nails');
  await updatePhone(page, {fix: {lat: 33.7456, lng: -117.9547, accuracy: 140}});
  await getButton(page, 'Use my current location').click();
  await expect(page.getByText(/could be 140 m off/)).toBeVisible();
  await page.getByRole('slider').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'shop-setup-poor-fix');

  await getButton(page, 'Create shop').click();
  await openTab(page, 'Manage');
  await expect(page.getByText('Lotus Nails is set up')).toBeHidden();
  await inspectScreen(page, 'manage-first-run');

  await getButton(page, /^Services/).click();
  await inspectScreen(page, 'services-empty');
  await goBack(page);

  await getButton(page, /^Staff/).click();
  await expect(page.getByText("It's just you so far")).toBeVisible();
  await inspectScreen(page, 'staff-empty');

  await getButton(page, 'Add a technician').first().click();
  await inspectScreen(page, 'staff-add');
});

test('the shop and service screens', async ({demo, openPhone}) => {
  await createService(demo, {
    name: LONG_SERVICE_NAME,
    colorHex: '#15803D',
    durationMin: 120,
    turnWeight: 1.5,
  });
  await createService(demo, {
    name: 'Nail Art',
    colorHex: '#8B5E3C',
    archived: true,
  });
  const page = await openPhone(demo.manager);

  await openTab(page, 'Manage');
  await expect(getButton(page, /^Staff \d+ people/)).toBeVisible();
  await inspectScreen(page, 'manage');

  await getButton(page, /^Services/).click();
  await inspectScreen(page, 'services');
  await getButton(page, /^Polish Change 15 min/).click();
  await inspectScreen(page, 'service-editor');
  await goBack(page);
  await getButton(page, /^Nail Art/).click();
  await inspectScreen(page, 'service-archived');
  await goBack(page);
  await goBack(page);

  await getButton(page, /^Shop Setup/).click();
  await inspectScreen(page, 'shop-setup');
  await page.getByText(/Turn counts restart/).scrollIntoViewIfNeeded();
  await inspectScreen(page, 'shop-setup-breaks');
  await getButton(page, /UTC/).click();
  await expect(page.getByText('Suggested')).toBeVisible();
  await inspectScreen(page, 'time-zone');
});

test('the staff screens', async ({demo, openPhone}) => {
  await createMember(demo, LONG_NAME, {status: 'inactive'});
  const page = await openPhone(demo.manager);

  await openTab(page, 'Manage');
  await getButton(page, /^Staff/).click();
  await expect(page.getByText('Working here')).toBeVisible();
  await inspectScreen(page, 'staff');

  await getButton(page, /^Yen/).click();
  await inspectScreen(page, 'staff-invitee');
  await getButton(page, /^Show invite code/).click();
  await expect(getSheet(page)).toBeVisible();
  await inspectScreen(page, 'staff-invite-code');
  await getButton(page, 'Done').click();
  await goBack(page);

  await getButton(page, /^Kim Pham kim@/).click();
  await inspectScreen(page, 'staff-member');
  await getButton(page, /^Skills/).click();
  await inspectScreen(page, 'staff-skills');
  await goBack(page);
  await goBack(page);

  await getButton(page, new RegExp(`^${LONG_NAME}`)).click();
  await getButton(page, /^Remove from shop/).click();
  await expect(getSheet(page)).toBeVisible();
  await inspectScreen(page, 'staff-remove');
});
