import {fireEvent, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {
  buildAccountWithoutShop,
  buildManagerAccount,
} from '../support/builders';
import {
  advanceTime,
  createServer,
  press,
  renderApp,
  typeText,
} from '../support/renderApp';
import {renderManageTab, TIME_ZONES} from './support';

const {shop} = buildManagerAccount();

async function openShopSetup(options?) {
  const app = await renderManageTab(options);
  app.server.respond('PATCH /shop', shop);
  await press(/^Shop Setup/);
  return app;
}

async function fillInNewShop(phoneState?) {
  const server = createServer({account: buildAccountWithoutShop()});
  server.respond('GET /time-zones', TIME_ZONES);
  const app = await renderApp({server, phoneState});
  await press(/Set up my own shop/);
  typeText('Your name', 'Grace');
  typeText('Shop name', 'Lotus Nails');
  typeText('Coordinates', '10,7769; 106,7009');
  return app;
}

function buildFixOptions(accuracy) {
  return {phoneState: {fix: {lat: 33.75, lng: -117.95, accuracy}}};
}

test("a new shop has the default rules and the phone's time zone", async () => {
  const {server} = await fillInNewShop({timeZone: 'Asia/Saigon'});

  await press('Create shop');

  expect(server.getRequestBodies('POST /shops')).toEqual([
    {
      displayName: 'Grace',
      name: 'Lotus Nails',
      addressText: '',
      lat: 10.7769,
      lng: 106.7009,
      radiusM: 150,
      breakAfterMin: 300,
      breakLengthMin: 30,
      timeZone: 'Asia/Saigon',
    },
  ]);
});

test('a shop that was created despite a timeout opens the Board', async () => {
  const {server} = await fillInNewShop();
  server.respond('GET /me', buildManagerAccount());

  await press('Create shop');

  expect(screen.getByRole('tab', {name: 'Board'})).toBeOnTheScreen();
});

test('a time zone that the server refuses is explained and the form is kept', async () => {
  const {server} = await fillInNewShop({timeZone: 'GMT+07:00'});
  server.respondWithError('POST /shops', 400, 'VALIDATION_FAILED', {
    fields: {timeZone: 'invalid'},
  });

  await press('Create shop');

  expect(
    screen.getByText('Choose your time zone from the list.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Shop name')).toHaveDisplayValue('Lotus Nails');
});

test('a screen reader adjusts the radius, and only that change is sent', async () => {
  const {server} = await openShopSetup();

  fireEvent(
    screen.getByRole('adjustable', {name: 'Radius'}),
    'accessibilityAction',
    {nativeEvent: {actionName: 'increment'}},
  );
  await press('Save shop');

  expect(server.getRequestBodies('PATCH /shop')).toEqual([{radiusM: 160}]);
});

test('ambiguous coordinates are explained, kept and not sent', async () => {
  const {server} = await openShopSetup();

  typeText('Coordinates', '33,7456');
  await press('Save shop');

  expect(screen.getByRole('alert')).toHaveTextContent(/only one number/);
  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('33,7456');
  expect(server.getRequestBodies('PATCH /shop')).toEqual([]);
});

test('a longitude without its minus sign gets a warning', async () => {
  await openShopSetup();

  typeText('Coordinates', '33.7456, 117.9547');

  expect(screen.getByText(/missing minus sign/)).toBeOnTheScreen();
});

test('a good fix fills in the coordinates without a warning', async () => {
  await openShopSetup(buildFixOptions(12));

  await press('Use my current location');

  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue(
    '33.750000, -117.950000',
  );
  expect(screen.queryByText(/near a window/)).toBeNull();
});

test.each([
  [140, /could be 140 m off/],
  [null, /can't tell how precise/],
])(
  'a fix with accuracy %s is warned about until it is replaced',
  async (accuracy, warning) => {
    await openShopSetup(buildFixOptions(accuracy));

    await press('Use my current location');
    expect(screen.getByText(warning)).toBeOnTheScreen();

    typeText('Coordinates', '33.7456, -117.9547');
    expect(screen.queryByText(warning)).toBeNull();
  },
);

test('a denied location permission is explained and the centre is kept', async () => {
  await openShopSetup({phoneState: {locationPermission: 'denied'}});

  await press('Use my current location');

  expect(screen.getByRole('button', {name: 'Open Settings'})).toBeOnTheScreen();
  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue(
    '33.745600, -117.954700',
  );
});

test('a build with a map shows the zone on it', async () => {
  await openShopSetup({
    views: {ZoneMap: props => <View testID="map" {...props} />},
  });

  expect(screen.getByTestId('map').props).toMatchObject({
    center: {lat: 33.7456, lng: -117.9547},
    radiusM: 150,
  });
});

test.each([
  ['0', '1', 1],
  ['', '240', 240],
  ['4', '30', 270],
])(
  '%j hours and %j minutes are saved as %d minutes',
  async (hours, minutes, breakAfterMin) => {
    const {server} = await openShopSetup();

    typeText('Hours', hours);
    typeText('Minutes', minutes);
    await press('Save shop');

    expect(server.getRequestBodies('PATCH /shop')).toEqual([{breakAfterMin}]);
  },
);

test.each([
  ['Hours', '4.5', 'Use a whole number.'],
  ['Hours', '0', 'Use 1 min to 12 h.'],
  ['Hours', '13', 'Use 1 min to 12 h.'],
  ['Break length (minutes)', '', 'Use 1 min to 2 h.'],
])('%s of %j is refused', async (label, text, message) => {
  await openShopSetup();

  typeText(label, text);
  await press('Save shop');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('correcting the minutes clears the error of the total', async () => {
  await openShopSetup();
  typeText('Hours', '0');
  await press('Save shop');

  typeText('Minutes', '2');
  await advanceTime();

  expect(screen.queryByRole('alert')).toBeNull();
});

test('leaving after choosing another time zone asks first', async () => {
  await openShopSetup();
  await press(/Los Angeles/);
  await press(/Chicago/, 'radio');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test("the centre is read back in the manager's language", async () => {
  await renderManageTab({phoneState: {languageTags: ['vi-VN']}});

  await press(/Phạm vi 150 m/);

  expect(
    screen.getByText('Tâm: 33.7456° bắc, 117.9547° tây'),
  ).toBeOnTheScreen();
});
