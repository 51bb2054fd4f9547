import {expect} from 'vitest';
import {
  clockInTechnician,
  completeTurn,
  createMember,
} from '../support/builders.js';
import {test} from '../support/fixtures.js';
import {
  addShift,
  addShiftOn,
  exportTimesheet,
  FRIDAY,
  SATURDAY,
  toInterval,
} from '../support/shifts.js';

async function exportRows(shop, date) {
  return (await exportTimesheet(shop, date)).split('\r\n').slice(1, -1);
}

test('an empty export is UTF-8 CSV with a byte order mark and a header', async ({
  shop,
}) => {
  const response = await shop.manager.client
    .get('/timesheets/export')
    .query({from: FRIDAY, to: FRIDAY})
    .expect(200);

  expect(response.get('Content-Type')).toBe('text/csv; charset=utf-8');
  expect(response.text).toBe(
    '\uFEFFTechnician,Date,Clock in,Clock out,Worked minutes,Worked hours,Break minutes,' +
      'Minutes in breaks of 20 minutes or less,Turns,Corrected,' +
      'Technician total minutes,Technician total hours\r\n',
  );
});

test('an open shift has no clock-out and its minutes so far', async ({
  shop,
}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  await completeTurn(shop, mai, {durationMin: 45});

  expect(await exportRows(shop, SATURDAY)).toEqual([
    'Mai,2027-01-09,2027-01-09 09:00,,45,0.75,0,0,1,No,45,0.75',
  ]);
});

test('only breaks of 20 minutes or less are short breaks', async ({shop}) => {
  await addShift(shop, shop.manager, {
    breaks: [
      toInterval('10:00', '10:05', FRIDAY),
      toInterval('11:00', '11:20', FRIDAY),
      toInterval('13:00', '13:21', FRIDAY),
    ],
  });

  expect(await exportRows(shop, FRIDAY)).toEqual([
    'Grace,2027-01-08,2027-01-08 09:00,2027-01-08 17:00,434,7.23,46,25,0,Yes,434,7.23',
  ]);
});

test('three 20-minute shifts total 60 minutes and 1.00 hours', async ({
  shop,
}) => {
  const mai = await createMember(shop, 'Mai');
  await addShiftOn(shop, shop.manager, FRIDAY, '09:30', '11:30');
  for (const hour of ['09', '10', '11']) {
    await addShiftOn(shop, mai, FRIDAY, `${hour}:00`, `${hour}:20`);
  }

  expect(await exportRows(shop, FRIDAY)).toEqual([
    'Grace,2027-01-08,2027-01-08 09:30,2027-01-08 11:30,120,2.00,0,0,0,Yes,120,2.00',
    'Mai,2027-01-08,2027-01-08 09:00,2027-01-08 09:20,20,0.33,0,0,0,Yes,,',
    'Mai,2027-01-08,2027-01-08 10:00,2027-01-08 10:20,20,0.33,0,0,0,Yes,,',
    'Mai,2027-01-08,2027-01-08 11:00,2027-01-08 11:20,20,0.33,0,0,0,Yes,60,1.00',
  ]);
});

test.for([
  ['Nguyễn, Thị', '"Nguyễn, Thị"'],
  ['Kim "KK" Le', '"Kim ""KK"" Le"'],
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@SUM(1)', "'@SUM(1)"],
  ['Kim;=1+1', '"Kim;=1+1"'],
  ['Kim\n=1+1', '"Kim\n=1+1"'],
])(
  'the name %j is the one text cell %j',
  async ([displayName, expectedCell], {shop}) => {
    await addShift(shop, await createMember(shop, displayName));

    expect(await exportTimesheet(shop, FRIDAY)).toContain(
      `\r\n${expectedCell},${FRIDAY},`,
    );
  },
);

test.for([
  ['vi', 'Thợ,Ngày,', ',Có,'],
  ['es', 'Manicurista,Fecha,', ',Sí,'],
])(
  'language %s translates the labels',
  async ([language, expectedHeader, expectedCell], {shop}) => {
    await addShift(shop, shop.manager);

    const csv = await exportTimesheet(shop, FRIDAY, FRIDAY, language);

    expect(csv).toContain(`\uFEFF${expectedHeader}`);
    expect(csv).toContain(expectedCell);
  },
);
