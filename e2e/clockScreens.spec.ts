import {
  clockInTechnician,
  createMember,
  createShop,
  FIX_AT_SHOP,
  requestTurnOperation,
  startTurn,
} from '../server/test/support/builders.js';
import {jumpTo, SUNDAY} from '../server/test/support/shifts.js';
import {expect, test} from './support/fixtures.js';
import {inspectScreen} from './support/inspectScreen.js';
import {FIX_800_M_AWAY} from './support/fixes.js';
import {getButton, getSheet, openTab, updatePhone} from './support/phone.js';

test('Clock explains each refused clock-in', async ({shop, openPhone}) => {
  const page = await openPhone(await createMember(shop, 'Mai Nguyễn'));
  await openTab(page, 'Clock');
  await expect(page.getByText('Not clocked in', {exact: true})).toBeVisible();
  await inspectScreen(page, 'clock-off');

  async function inspectRefusal(name, phoneState, title) {
    await updatePhone(page, phoneState);
    await getButton(page, 'Clock In').click();
    await expect(page.getByRole('alert')).toContainText(title);
    await inspectScreen(page, name);
  }

  await inspectRefusal('clock-outside', {fix: FIX_800_M_AWAY}, 'about 800 m');
  await inspectRefusal(
    'clock-low-accuracy',
    {fix: {...FIX_AT_SHOP, accuracy: 101}},
    "isn't precise enough",
  );
  await inspectRefusal(
    'clock-approximate',
    {locationPermission: 'approximate'},
    'Precise location is needed',
  );

  await updatePhone(page, {locationPermission: 'precise', fix: null});
  await getButton(page, 'Clock In').click();
  await expect(getButton(page, 'Finding your location…')).toBeDisabled();
  await inspectScreen(page, 'clock-locating');
});

test('a technician takes a break and clocks out', async ({demo, openPhone}) => {
  const page = await openPhone(await demo.signIn('mai'));
  await openTab(page, 'Clock');
  await expect(getButton(page, 'Show all 4')).toBeVisible();
  await inspectScreen(page, 'clock-working');

  await getButton(page, 'Start Break').click();
  await expect(page.getByRole('timer')).toContainText('of your break left');
  await inspectScreen(page, 'clock-break');

  await getButton(page, 'End Break').click();
  await expect(page.getByRole('timer')).toContainText('worked today');
  await getButton(page, 'Clock Out').click();
  await expect(getSheet(page)).toContainText(/Worked4 h \d\d min/);
  await inspectScreen(page, 'clock-out-confirmation');

  await getButton(getSheet(page), 'Clock Out').click();
  await expect(page.getByText(/You worked 4 h \d\d min today/)).toBeVisible();
});

test('an overdue break waits for the turn, then for a colleague', async ({
  server,
  openPhone,
}) => {
  const shop = await createShop(server, {maxConcurrentAutoBreaks: 1});
  await clockInTechnician(shop, 'Linh');
  const mai = await clockInTechnician(shop, 'Mai Nguyễn');
  const turn = await startTurn(shop, mai, {customerLabel: 'Jessica'});
  await jumpTo(shop, '19:50');
  const page = await openPhone(mai);
  await openTab(page, 'Clock');
  await expect(
    page.getByText('Your break starts after this turn'),
  ).toBeVisible();

  await requestTurnOperation(shop, turn, 'cancel').expect(200);

  await expect(
    page.getByText('Your break waits for someone to get back'),
  ).toBeVisible();
  await inspectScreen(page, 'clock-break-waiting');
});

test('a forgotten clock-out is flagged the next day, offline too', async ({
  server,
  openPhone,
}) => {
  const shop = await createShop(server, {breakAfterMin: 720});
  await jumpTo(shop, '09:00');
  const mai = await clockInTechnician(shop, 'Mai Nguyễn');
  await jumpTo(shop, '09:00', SUNDAY);
  await mai.client.post('/breaks/end').expect(200);
  const page = await openPhone(mai);

  await openTab(page, 'Clock');

  await expect(page.getByRole('alert')).toContainText('Clocked in since Sat');
  await expect(page.getByRole('timer')).toContainText(
    /^2\d:\d\d:\d\dworked this shift/,
  );
  await page.context().setOffline(true);
  await expect(page.getByText('Reconnecting…').last()).toBeVisible();
  await inspectScreen(page, 'clock-forgotten-offline');
});
