import {expect} from 'vitest';
import {getActor} from '../../dev/demoSalon/catalog.js';
import {seedDemoSalon} from '../../dev/demoSalon/index.js';
import {addDays, getBusinessDate} from '../../src/domain/time.js';
import {exportTimesheet} from '../../src/services/timesheets/timesheetExport.js';
import {getTimesheet} from '../../src/services/timesheets/timesheets.js';
import {getToday} from '../../src/services/timesheets/today.js';
import {test} from '../support/fixtures.js';

/** No cell of the demo salon contains a comma, so splitting is enough. */
function parseRows(csv) {
  const [header, ...rows] = csv
    .trim()
    .split('\r\n')
    .map(line => line.split(','));
  return rows.map(cells =>
    Object.fromEntries(header.map((name, index) => [name, cells[index]])),
  );
}

function sumColumn(rows, columnName) {
  return rows.reduce((total, row) => total + Number(row[columnName]), 0);
}

function sumRows(rows) {
  return {
    workedMin: sumColumn(rows, 'Worked minutes'),
    breakMin: sumColumn(rows, 'Break minutes'),
    turnCount: sumColumn(rows, 'Turns'),
  };
}

test("the demo timesheet, its CSV and each technician's Today agree to the minute", async ({
  context,
  clock,
}) => {
  const {timeZone} = await seedDemoSalon(context);
  const manager = getActor('grace', timeZone);
  const to = getBusinessDate(clock.now(), timeZone);
  const range = {from: addDays(to, -13), to};

  const timesheet = await getTimesheet(context, manager, range);
  const rows = parseRows(await exportTimesheet(context, manager, range, 'en'));

  expect(rows.length).toBeGreaterThan(30);
  expect(timesheet).toMatchObject(sumRows(rows));
  for (const member of timesheet.staff) {
    const {membershipId, displayName, workedMin, days} = member;
    const memberRows = rows.filter(row => row.Technician === displayName);
    expect(member).toMatchObject(sumRows(memberRows));
    expect(sumColumn(memberRows, 'Technician total minutes')).toBe(workedMin);

    const actor = {...manager, membershipId, role: 'technician'};
    for (const day of days) {
      const today = await getToday(context, actor, day.date);
      const dayRows = memberRows.filter(row => row.Date === day.date);
      expect(today).toMatchObject(sumRows(dayRows));
      expect(today.workedMin).toBe(day.workedMin);
    }
  }
});
