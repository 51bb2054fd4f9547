import {
  findTimeZone,
  formatUtcOffset,
  isFarFromTimeZone,
  searchTimeZones,
  suggestTimeZones,
} from '../../src/screens/manager/timeZones';
import {TIME_ZONES} from './support';

const [losAngeles, chicago, hoChiMinh] = TIME_ZONES;

test.each([
  ['houston', [chicago]],
  ['  LOS  angeles ', [losAngeles]],
  ['San José, United States', [losAngeles]],
  ['Đà Nẵng', [hoChiMinh]],
  ['Việt Nam', [hoChiMinh]],
  ['saigon', [hoChiMinh]],
  ['pacific', [losAngeles]],
  ['(', []],
])('searching for %j finds the expected zones', (searchText, expected) => {
  expect(searchTimeZones(TIME_ZONES, searchText)).toEqual(expected);
});

test("a phone's legacy zone name finds the current zone", () => {
  expect(findTimeZone(TIME_ZONES, 'Asia/Saigon')).toBe(hoChiMinh);
});

test('the named zone is suggested first, then the rest of its country', () => {
  expect(suggestTimeZones(TIME_ZONES, ['America/Chicago'])).toEqual([
    chicago,
    losAngeles,
  ]);
});

test.each([
  [-480, 'UTC−8'],
  [-210, 'UTC−3:30'],
  [345, 'UTC+5:45'],
])('an offset of %d minutes is formatted as %s', (offsetMin, expected) => {
  expect(formatUtcOffset(offsetMin)).toBe(expected);
});

test.each([
  ['San Jose', -121.9, -480, false],
  ['San Jose without its minus sign', 121.9, -480, true],
  ['Kashgar on Beijing time', 76, 480, false],
  ['Samoa, across the date line', -171.8, 780, false],
])(
  '%s (lng %d, offset %d) is far from its zone: %s',
  (_name, lng, offsetMin, expected) => {
    expect(isFarFromTimeZone(lng, {offsetMin})).toBe(expected);
  },
);
