import {
  clockInTechnician,
  createMember,
  createShop,
  startTurn,
} from '../../server/test/support/builders.js';
import {getOpenShift, getToday} from '../../server/test/support/shifts.js';
import {FIX_40_M_AWAY, FIX_800_M_AWAY} from '../support/fixes.js';
import {expect, test} from '../support/fixtures.js';
import {inspectScreen} from '../support/inspectScreen.js';
import {
  getButton,
  getPhoneState,
  getSheet,
  openTab,
  updatePhone,
  waitUntilLive,
} from '../support/phone.js';

async function openClock(openPhone, member, phoneState?) {
  const page = await openPhone(member, {phoneState});
  await waitUntilLive(page);
  await openTab(page, 'Clock');
  return page;
}

test('Acceptance check 3: clocking in 40 m away starts the shift', async ({
  shop,
  openPhone,
}) => {
  const mai = await createMember(shop, 'Mai Nguyễn');
  const page = await openClock(openPhone, mai, {fix: FIX_40_M_AWAY});

  await getButton(page, 'Clock In').click();

  await expect(page.getByText('Available', {exact: true}).last()).toBeVisible();
  await expect(page.getByText('40 m from the shop')).toBeVisible();
  const timer = page.getByRole('timer');
  await expect(timer).toHaveText(/^\d+:\d\dworked today$/);
  await expect(timer).not.toHaveText(await timer.textContent());
  await openTab(page, 'Board');
  await expect(getButton(page, /^Position 1, Mai Nguyễn, you/)).toBeVisible();
});

test('Acceptance check 4: clocking in 800 m away is refused', async ({
  shop,
  openPhone,
}) => {
  const mai = await createMember(shop, 'Mai Nguyễn');
  const page = await openClock(openPhone, mai, {fix: FIX_800_M_AWAY});

  await getButton(page, 'Clock In').click();

  await expect(page.getByRole('alert')).toContainText(
    "You're about 800 m from the shop",
  );
  expect((await getToday(mai)).shifts).toEqual([]);
});

test('Acceptance check 5: a denied location permission links to Settings', async ({
  shop,
  openPhone,
}) => {
  const mai = await createMember(shop, 'Mai Nguyễn');
  const page = await openClock(openPhone, mai, {locationPermission: 'denied'});

  await getButton(page, 'Clock In').click();

  await expect(page.getByRole('alert')).toContainText('Location is required');
  await inspectScreen(page, 'clock-denied');
  await getButton(page, 'Open Settings').click();
  expect((await getPhoneState(page)).openedSettings).toEqual(['app']);

  await updatePhone(page, {locationPermission: 'precise'});
  await expect(page.getByText('Location is required')).toBeHidden();
});

test('Acceptance check 8: an automatic break starts, ends and is counted', async ({
  server,
  openPhone,
}) => {
  const shop = await createShop(server, {breakAfterMin: 2, breakLengthMin: 1});
  const mai = await createMember(shop, 'Mai Nguyễn');
  const page = await openClock(openPhone, mai);
  await getButton(page, 'Clock In').click();
  await expect(page.getByText(/Automatic break in [12] min/)).toBeVisible();

  server.clock.advanceMinutes(2);
  await expect(page.getByText('Started automatically')).toBeVisible();
  await expect(page.getByText('On break', {exact: true}).last()).toBeVisible();

  server.clock.advanceMinutes(1);
  await expect(getButton(page, 'Start Break')).toBeVisible();
  await expect(page.getByText('Available', {exact: true}).last()).toBeVisible();

  await openTab(page, 'Today');
  await expect(page.getByTestId('work-totals')).toContainText('Breaks1 min');
});

test('Acceptance check 9: a turn in progress blocks Clock Out', async ({
  shop,
  openPhone,
}) => {
  const mai = await clockInTechnician(shop, 'Mai Nguyễn');
  await startTurn(shop, mai, {customerLabel: 'Jessica'});
  const page = await openClock(openPhone, mai);

  await getButton(page, 'Clock Out').click();

  await expect(getSheet(page)).toContainText('Finish your turn first');
  expect(await getOpenShift(mai)).not.toBeNull();
  await inspectScreen(page, 'clock-out-blocked');
  await getButton(page, 'Open my turn').click();
  await expect(getButton(getSheet(page), /^Finish/)).toBeVisible();
});
