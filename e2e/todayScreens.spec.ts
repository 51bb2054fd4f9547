import {
  completeTurn,
  createMember,
  createService,
  startTurn,
} from '../server/test/support/builders.js';
import {
  addShift,
  clockIn,
  clockOut,
  correctShift,
  FRIDAY,
  getToday,
  jumpTo,
  SUNDAY,
  toInstant,
  toInterval,
} from '../server/test/support/shifts.js';
import {expect, test} from './support/fixtures.js';
import {inspectScreen} from './support/inspectScreen.js';
import {getButton, getSheet, openTab} from './support/phone.js';

test('Today shows an open shift, then a corrected day from the picker', async ({
  demo,
  openPhone,
}) => {
  const mai = await demo.signIn('mai');
  const page = await openPhone(mai);
  await openTab(page, 'Today');
  await expect(page.getByText('Still clocked in')).toBeVisible();
  await expect(page.getByRole('radio', {checked: true})).toBeInViewport();
  await inspectScreen(page, 'today-open');

  await getButton(page, 'Choose a day').click();
  await getSheet(page).getByLabel('Date picker').fill(FRIDAY);
  await inspectScreen(page, 'today-picker');
  await getButton(page, 'Done').click();

  const {workedMin} = await getToday(mai, FRIDAY);
  await expect(page.getByTestId('work-totals')).toContainText(
    new RegExp(`Worked${Math.floor(workedMin / 60)} h 0?${workedMin % 60} min`),
  );
  await expect(
    page.getByText('“Opened the shop before clocking in”'),
  ).toBeVisible();
  await expect(getSheet(page)).toBeHidden();
  await inspectScreen(page, 'today-corrected');
});

test('Today shows several shifts and moves to the new day at midnight', async ({
  shop,
  openPhone,
}) => {
  const mai = await createMember(shop, 'Mai Nguyễn');
  const service = await createService(shop, {
    name: 'Deluxe Spa Pedicure with Hot Stone Wraps',
    colorHex: '#14B8A6',
  });
  const morningShift = await addShift(shop, mai, {
    clockInAt: toInstant('08:00'),
    clockOutAt: toInstant('12:00'),
    breaks: [toInterval('10:00', '10:30')],
  });
  await correctShift(shop, morningShift, {
    breaks: [],
    reason: 'Worked through the break',
  });
  await jumpTo(shop, '21:00');
  await clockIn(mai);
  await jumpTo(shop, '21:20');
  await completeTurn(shop, mai, {durationMin: 45});
  await jumpTo(shop, '23:10');
  const turn = await startTurn(shop, mai, {
    serviceId: service.id,
    customerLabel: 'Mrs. Alvarez-Montgomery, chair',
  });
  const page = await openPhone(mai);
  await openTab(page, 'Today');
  await expect(page.getByRole('radio', {checked: true})).toHaveText('Sat9');

  await jumpTo(shop, '00:20', SUNDAY);
  await expect(page.getByRole('radio', {checked: true})).toHaveText('Sun10');
  await expect(page.getByText('No shifts on this day')).toBeVisible();
  await inspectScreen(page, 'today-empty');

  await getButton(page, 'Show Sat, Jan 9').click();
  await mai.client.post(`/turns/${turn.id}/finish`).expect(200);
  await clockOut(mai);
  await expect(page.getByTestId('work-totals')).toContainText('Turns2');
  await expect(page.getByText(/^11:10\sPM\s–\sSun\s12:2\d\sAM$/)).toBeVisible();
  await page.setViewportSize({width: 390, height: 1700});
  await inspectScreen(page, 'today-several-shifts');
});
