import {
  formatCoordinates,
  parseCoordinates,
} from '../../src/screens/manager/coordinates';

test.each([
  '37.33548, -121.89303',
  '37.33548,-121.89303',
  '37.33548 -121.89303',
  '37.33548\t-121.89303',
  ' 37.33548,\u00a0-121.89303\n',
  '(37.33548, -121.89303)',
  '[37.33548, -121.89303]',
  '37.33548, \u2212121.89303',
  '37.33548, –121.89303',
  '\u200e37.33548, \u200e-121.89303',
  '+37.33548, -121.89303',
  '37.335480000000004, -121.89303000000001',
  '37,33548, -121,89303',
  '37,33548,-121,89303',
  '37,33548; -121,89303',
  '(37,33548 -121,89303)',
  '37.33548° N, 121.89303° W',
  '37,33548° N, 121,89303° W',
  'N 37.33548 W 121.89303',
  '37.33548n 121.89303w',
  `37°20'07.7"N 121°53'34.9"W`,
  `37°20'07,7"N 121°53'34,9"W`,
  '37° 20′ 7.7″ N, 121° 53′ 34.9″ W',
  '37º20’07.7”N 121º53’34.9”W',
  "37°20'07.7''N 121°53'34.9''W",
  "N 37° 20.129' W 121° 53.582'",
])('%j is read as the same point in San Jose', text => {
  expect(parseCoordinates(text)).toEqual({
    center: {
      lat: expect.closeTo(37.33548, 4),
      lng: expect.closeTo(-121.89303, 4),
    },
  });
});

test.each([
  ['33,7456, -117,9547', 33.7456, -117.9547],
  ['-33.86882, 151.20929', -33.86882, 151.20929],
  [`33°52'07.8"S 151°12'33.4"E`, -33.868833, 151.209278],
  ['51.50735, -0.12776', 51.50735, -0.12776],
  [`51°30'26.5"N 0°07'39.9"W`, 51.507361, -0.12775],
  ['10,7769,106,7009', 10.7769, 106.7009],
])('%j is read as %d, %d', (text, lat, lng) => {
  expect(parseCoordinates(text)).toEqual({center: {lat, lng}});
});

test.each([
  ['  ', 'empty'],
  ['https://maps.app.goo.gl/Xy12', 'link'],
  ['https://www.google.com/maps/@37.33548,-121.89303,17z', 'link'],
  ['33,7456', 'incomplete'],
  ['37.33548', 'incomplete'],
  ['37,121', 'incomplete'],
  ['37, -121', 'imprecise'],
  ['37.33, -121.49', 'imprecise'],
  ['0.00000, 0.00000', 'imprecise'],
  ['37.33548121.89303', 'outOfRange'],
  ['-121.89303, 37.33548', 'outOfRange'],
  ['37.33548, -221.89303', 'outOfRange'],
  [`37°20'07.7" 121°53'34.9"`, 'hemisphere'],
  [`51°30'26.5" -0°07'39.9"`, 'hemisphere'],
  ['-37.33548 N, 121.89303 W', 'hemisphere'],
  ['37, 33548, -121, 89303', 'unreadable'],
  ['37.33548 - 121.89303', 'unreadable'],
  ['37.33548, -121.89303, 25', 'unreadable'],
  ['73.98566 W, 40.74844 N', 'unreadable'],
  ['37.33548, 121.89303 W', 'unreadable'],
  ["37°20'N 121°53'W", 'unreadable'],
  [`37°61'07"N 121°53'34"W`, 'unreadable'],
  [`37°20'75"N 121°53'34"W`, 'unreadable'],
  ['Main Street', 'unreadable'],
  ['120 Main St', 'unreadable'],
  ['120 Main St, San Jose 95113', 'unreadable'],
])('%j is refused as %s', (text, problem) => {
  expect(parseCoordinates(text)).toEqual({problem});
});

test('a formatted centre with trailing zeros is read back unchanged', () => {
  const center = {lat: 33.7, lng: -0.05};

  expect(parseCoordinates(formatCoordinates(center))).toEqual({center});
});
