import {
  findRepeatedTimes,
  getWallTime,
  resolveWallTime,
} from '../../src/screens/timesheets/wallTime';

const NEW_YORK = 'America/New_York';
const REPEATED_TIME = {date: '2026-11-01', time: '01:45'};

test.each([
  ['America/Los_Angeles', '2027-01-10T01:30:00.000Z', '2027-01-09', '17:30'],
  ['Asia/Ho_Chi_Minh', '2027-01-09T17:00:00.000Z', '2027-01-10', '00:00'],
  ['Asia/Kathmandu', '2027-01-09T06:15:00.000Z', '2027-01-09', '12:00'],
  ['UTC', '2027-01-09T23:59:00.000Z', '2027-01-09', '23:59'],
])('in %s, %s is %s at %s', (timeZone, instant, date, time) => {
  expect(getWallTime(instant, timeZone)).toEqual({date, time});
  expect(resolveWallTime({date, time}, timeZone)).toBe(instant);
});

test('a skipped time moves forward', () => {
  const instant = resolveWallTime(
    {date: '2026-03-08', time: '02:30'},
    NEW_YORK,
  );

  expect(getWallTime(instant, NEW_YORK).time).toBe('03:30');
});

test.each([
  [undefined, '2026-11-01T05:45:00.000Z'],
  ['2026-11-01T05:30:00.000Z', '2026-11-01T05:45:00.000Z'],
  ['2026-11-01T06:30:00.000Z', '2026-11-01T06:45:00.000Z'],
])('a repeated time that replaces %s is %s', (previous, expected) => {
  expect(resolveWallTime(REPEATED_TIME, NEW_YORK, previous)).toBe(expected);
});

test('both occurrences of a repeated time keep its seconds', () => {
  expect(findRepeatedTimes('2026-11-01T06:30:15.250Z', NEW_YORK)).toEqual({
    first: '2026-11-01T05:30:15.250Z',
    second: '2026-11-01T06:30:15.250Z',
  });
});

test('the first time after the repeated hour occurs once', () => {
  expect(findRepeatedTimes('2026-11-01T07:00:00.000Z', NEW_YORK)).toBeNull();
});
