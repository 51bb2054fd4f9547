import {
  clockInTechnicians,
  completeTurn,
  createMember,
  createService,
  addWaitingCustomer,
  requestAdjustment,
} from '../server/test/support/builders.js';
import {getRotationRow} from './support/board.js';
import {
  getSheetRow,
  getWaitingCustomer,
  openTurnSheet,
} from './support/desk.js';
import {expect, test} from './support/fixtures.js';
import {inspectScreen} from './support/inspectScreen.js';
import {
  getButton,
  getPhoneState,
  getSheet,
  openTab,
  TABLET_VIEWPORT,
} from './support/phone.js';

test('screens: the waitlist and the front desk on a phone', async ({
  demo,
  openPhone,
}) => {
  const page = await openPhone(demo.manager, {
    phoneState: {fix: {lat: 33.7528, lng: -117.9547, accuracy: 10}},
  });
  await getButton(getWaitingCustomer(page, 'Sam'), /^Sam/).click();
  await page.getByRole('radio', {name: 'Kim'}).scrollIntoViewIfNeeded();
  await inspectScreen(page, 'desk-waiting-customer');

  await getButton(page, 'Assign now').click();
  await getSheet(page).getByRole('radio', {name: 'Linh'}).click();
  await inspectScreen(page, 'desk-assign-waiting');
  await getButton(page, 'Assign to Linh').click();
  await expect(getRotationRow(page, 'Linh')).toContainText('Busy');

  await getButton(page, 'Clock someone in').click();
  await getButton(page, /^Clock Amy/).click();
  await expect(page.getByText(/800 m from the shop/)).toBeVisible();
  await inspectScreen(page, 'desk-clock-in');
  await getButton(page, 'Back').click();

  await getRotationRow(page, 'Hana').click();
  await getButton(page, 'Adjust count').click();
  await page.getByRole('radio', {name: 'Passed on a customer'}).click();
  await inspectScreen(page, 'desk-adjust');
  await getButton(page, 'Add ½ turn').click();

  await openTab(page, 'Manage');
  await getButton(page, /^Turn rules/).click();
  await expect(page.getByText('What counts as a turn')).toBeVisible();
  await inspectScreen(page, 'desk-rules');
});

test('screens: the turn sheet, its corrections and the history', async ({
  demo,
  openPhone,
}) => {
  const page = await openPhone(demo.manager);
  await openTurnSheet(page);
  await inspectScreen(page, 'desk-turn-sheet');

  await getButton(getSheetRow(page, 'Linh'), /Brow Wax/).click();
  await expect(getButton(page, 'Undo finish')).toBeVisible();
  await inspectScreen(page, 'desk-finished-turn');

  await getButton(page, 'Reassign').click();
  await getSheet(page).getByRole('radio', {name: 'Mai'}).click();
  await inspectScreen(page, 'desk-reassign');
  await getButton(page, 'Move to Mai').click();

  await getButton(getSheetRow(page, 'Mai'), /Brow Wax/).click();
  await getButton(page, 'Change service').click();
  await getSheet(page).getByRole('radio', {name: 'Gel Pedicure'}).click();
  await inspectScreen(page, 'desk-change-service');
  await getButton(page, 'Save').click();

  await getButton(page, /Full history/).click();
  await expect(page.getByTestId('history-row').first()).toContainText(
    "Grace changed Mai's Brow Wax to Gel Pedicure.",
  );
  await inspectScreen(page, 'desk-history');
});

test('screens: the turn sheet on a tablet, which stays awake', async ({
  demo,
  openPhone,
}) => {
  const page = await openPhone(demo.manager, {viewport: TABLET_VIEWPORT});
  await openTurnSheet(page);

  expect((await getPhoneState(page)).keepAwakeTags).toContain('turnSheet');
  await inspectScreen(page, 'desk-tablet');

  await page.setViewportSize({
    width: TABLET_VIEWPORT.height,
    height: TABLET_VIEWPORT.width,
  });
  await inspectScreen(page, 'desk-tablet-portrait');
});

test('screens: 30 rows, 12 turns in a row and the longest names', async ({
  shop,
  openPhone,
}) => {
  const service = await createService(shop, {
    name: 'Deluxe Hot Stone Spa Pedicure + Paraffin',
    colorHex: '#14B8A6',
    turnWeight: 1.5,
  });
  const [first] = await clockInTechnicians(shop, [
    'Nguyễn Thị Hoàng Phương Thảo Vy Montoya',
  ]);
  for (let index = 0; index < 12; index++) {
    await completeTurn(
      shop,
      first,
      index % 4 === 0 ? {serviceId: service.id, source: 'appointment'} : {},
    );
  }
  await requestAdjustment(shop, first, {reason: 'Passed on a customer'}).expect(
    201,
  );
  await clockInTechnicians(
    shop,
    Array.from({length: 29}, (_, index) => `Technician ${index + 1}`),
  );
  const absent = await createMember(shop, 'Yen');
  const customer = {
    serviceId: service.id,
    customerLabel: 'Alexandria Montgomery-Williams',
  };
  await addWaitingCustomer(shop, {
    ...customer,
    requestedMembershipId: first.id,
  });
  await addWaitingCustomer(shop, {requestedMembershipId: absent.id});

  const page = await openPhone(shop.manager);
  await expect(page.getByText("Yen isn't clocked in.")).toBeVisible();
  await inspectScreen(page, 'desk-long-waitlist');

  await openTurnSheet(page);
  await getSheetRow(page, 'Montoya').scrollIntoViewIfNeeded();
  await expect(page.getByTestId('turn-sheet-row')).toHaveCount(30);
  await inspectScreen(page, 'desk-long-sheet');
});

test('screens: an empty Board and a shift left open overnight', async ({
  shop,
  openPhone,
}) => {
  const page = await openPhone(shop.manager);
  await expect(page.getByText('No one clocked in yet')).toBeVisible();
  await inspectScreen(page, 'desk-empty-board');

  await clockInTechnicians(shop, ['Ana']);
  shop.server.clock.advanceMinutes(18 * 60);
  await page.reload();
  await getRotationRow(page, 'Ana').click();
  await expect(getButton(page, 'Close shift')).toBeVisible();
  await inspectScreen(page, 'desk-earlier-shift');
});
