import {createMember, createShop} from '../server/test/support/builders.js';
import {
  addShift,
  addShiftOn,
  advanceTo,
  clockIn,
  FRIDAY,
  getShift,
  getToday,
  jumpTo,
  SATURDAY,
  SUNDAY,
} from '../server/test/support/shifts.js';
import {expect, test} from './support/fixtures.js';
import {inspectScreen} from './support/inspectScreen.js';
import {getButton, getPhoneState, getSheet, openTab} from './support/phone.js';

const LONG_NAME = 'María Guadalupe Hernández de la Cruz Paz';

async function openTimesheets(openPhone, manager) {
  const page = await openPhone(manager);
  await openTab(page, 'Manage');
  await getButton(page, /Timesheets/).click();
  return page;
}

/** Presses the button whose name starts with `label` and confirms `value` in its picker. */
async function pickValue(page, label, value) {
  await getButton(page, new RegExp(`^${label}, `)).click();
  await page.getByLabel(/(Date|Time) picker/).fill(value);
  await getButton(page, 'Done').click();
  await expect(getSheet(page)).toBeHidden();
}

function getVisibleText(page, text) {
  return page.getByText(text).filter({visible: true}).first();
}

function getTotal(page) {
  return page.getByTestId('timesheet-total').filter({visible: true});
}

test('correcting a forgotten clock-out clears the flag and shows the reason on Today', async ({
  shop,
  openPhone,
}) => {
  const technician = await createMember(shop, LONG_NAME);
  // The server's clock runs, so half a minute of margin keeps the whole minutes constant.
  await jumpTo(shop, '14:59:30');
  await clockIn(technician);
  await advanceTo(shop, '09:00', SUNDAY);
  const page = await openTimesheets(openPhone, shop.manager);
  await expect(page.getByText('Needs attention')).toBeVisible();
  await inspectScreen(page, 'timesheets-attention');

  await getButton(page, /Never clocked out/).click();
  await expect(page.getByText(/so far/)).toBeVisible();
  await inspectScreen(page, 'shift-editor-open');
  await pickValue(page, 'Clock-out: time', '21:00');
  await expect(page.getByText('5 h 30 min worked')).toBeVisible();
  await page.getByLabel('Reason').fill('Forgot to clock out');
  await inspectScreen(page, 'shift-editor-closing');
  await getButton(page, 'Save correction').click();

  await expect(getTotal(page)).toHaveText('5 h 30 min');
  await expect(page.getByText('Needs attention')).toBeHidden();
  await getButton(page, new RegExp(LONG_NAME)).click();
  await expect(page.getByText('Forgot to clock out')).toBeVisible();
  await inspectScreen(page, 'staff-timesheet-corrected');

  const technicianPage = await openPhone(technician);
  await openTab(technicianPage, 'Today');
  await technicianPage
    .getByRole('radio', {name: /Saturday, January 9/})
    .click();
  await expect(technicianPage.getByText('Forgot to clock out')).toBeVisible();
  await expect(getVisibleText(technicianPage, '5 h 30 min')).toBeVisible();
});

test('a missed shift is added after its overlap is fixed', async ({
  shop,
  openPhone,
}) => {
  const mai = await createMember(shop, 'Mai');
  const page = await openTimesheets(openPhone, shop.manager);
  await expect(page.getByText(/No hours on these days/)).toBeVisible();
  await inspectScreen(page, 'timesheets-empty');
  await getButton(page, /Mai/).click();
  await expect(page.getByText('No shifts on these days')).toBeVisible();
  await inspectScreen(page, 'staff-timesheet-empty');
  await addShiftOn(shop, mai, FRIDAY, '08:00', '10:00');

  await getButton(page, 'Add a missed shift').click();
  await pickValue(page, 'Clock-in: date', FRIDAY);
  await pickValue(page, 'Clock-in: time', '09:30');
  await pickValue(page, 'Clock-out: time', '18:00');
  await expect(page.getByTestId('Clock-in').getByRole('alert')).toHaveText(
    'These times overlap another shift.',
  );
  await inspectScreen(page, 'shift-editor-overlap');
  await pickValue(page, 'Clock-in: time', '11:00');
  await getButton(page, 'Add a break').click();
  await pickValue(page, 'Start of break 1: time', '13:00');
  await expect(page.getByText('6 h 30 min worked')).toBeVisible();
  await page.getByLabel('Reason').fill('Phone was dead');
  await inspectScreen(page, 'shift-editor-new');
  await getButton(page, 'Add shift').click();

  await expect(getTotal(page)).toHaveText('8 h 30 min');
  expect((await getToday(mai, FRIDAY)).workedMin).toBe(510);
});

test('opening and saving a shift across a DST change keeps its minutes', async ({
  server,
  openPhone,
}) => {
  server.clock.set('2026-11-01T20:00:00Z');
  const shop = await createShop(server, {timeZone: 'America/New_York'});
  const shift = await addShift(shop, await createMember(shop, 'Mai'), {
    clockInAt: '2026-11-01T05:30:00Z',
    clockOutAt: '2026-11-01T06:30:00Z',
  });
  const page = await openTimesheets(openPhone, shop.manager);
  await getButton(page, /Mai/).click();
  await getButton(page, /1 h 00 min worked/).click();
  await expect(
    page.getByText('1 h 00 min worked', {exact: true}),
  ).toBeVisible();
  await inspectScreen(page, 'shift-editor-repeated-hour');

  await page.getByLabel('Reason').fill('Checked with Mai');
  await getButton(page, 'Save correction').click();

  await expect(getTotal(page)).toHaveText('1 h 00 min');
  expect(await getShift(shop, shift)).toMatchObject({
    workedMin: 60,
    revision: shift.revision,
  });
});

test('the export reaches the share sheet', async ({shop, openPhone}) => {
  await addShiftOn(
    shop,
    await createMember(shop, 'Nguyễn, Thị'),
    SATURDAY,
    '09:00',
    '10:30',
  );
  const page = await openTimesheets(openPhone, shop.manager);

  await getButton(page, 'Export CSV').click();

  await expect
    .poll(async () => (await getPhoneState(page)).sharedItems)
    .toHaveLength(1);
  const [{fileName, text}] = (await getPhoneState(page)).sharedItems;
  expect(fileName).toBe('timesheet_2027-01-04_2027-01-10.csv');
  // XMLHttpRequest removes the byte order mark here; the native adapter writes exactly one either way.
  expect(text).toMatch(/^Technician,/);
  expect(text).toContain(
    '"Nguyễn, Thị",2027-01-09,2027-01-09 09:00,2027-01-09 10:30,90,1.50',
  );
});

test("the demo salon's timesheet agrees with a technician's Today", async ({
  demo,
  openPhone,
}) => {
  const page = await openTimesheets(openPhone, demo.manager);
  await expect(getTotal(page)).toBeVisible();
  await inspectScreen(page, 'timesheets-week');
  await getButton(page, /Mai Nguyễn/).click();
  await expect(
    page.getByText('Opened the shop before clocking in'),
  ).toBeVisible();
  await inspectScreen(page, 'staff-timesheet');
  await getButton(page, 'Back').click();

  await page.getByRole('radio', {name: 'Dates'}).click();
  await pickValue(page, 'From', '2026-10-08');
  await expect(page.getByRole('alert')).toContainText('94 days');
  await inspectScreen(page, 'timesheets-too-long');
  await pickValue(page, 'From', '2026-10-09');
  await expect(page.getByText(/Oct 9, 2026 – Jan 9, 2027/)).toBeVisible();
  await inspectScreen(page, 'timesheets-93-days');

  // Friday is over, so its minutes do not change while the test runs.
  await pickValue(page, 'From', FRIDAY);
  await pickValue(page, 'To', FRIDAY);
  await expect(page.getByText('Hours worked · Fri, Jan 8')).toBeVisible();
  const technicianPage = await openPhone(await demo.signIn('mai'));
  await openTab(technicianPage, 'Today');
  await technicianPage.getByRole('radio', {name: /Friday, January 8/}).click();
  await expect(
    technicianPage.getByText('Opened the shop before clocking in'),
  ).toBeVisible();
  const todayTotals = await technicianPage
    .getByTestId('work-totals')
    .textContent();
  const [todayHours] = todayTotals.match(/\d+ h \d\d min/);
  await expect(getButton(page, /Mai Nguyễn/)).toContainText(todayHours);
});
