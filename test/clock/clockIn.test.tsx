import {screen} from '@testing-library/react-native';
import {INITIAL_PHONE_STATE} from '../../dev/standIns/simulatedPhone';
import {setAppState} from '../support/appState';
import {buildBoard, buildEntry} from '../support/builders';
import {advanceTime, press, renderApp} from '../support/renderApp';
import {buildCurrentShift, buildShift} from '../support/shiftBuilders';

const CLOCK_IN = 'POST /shifts/clock-in';

async function openClock(phoneState = {}) {
  const app = await renderApp({phoneState});
  app.server.respond('GET /shifts/current', buildCurrentShift({shift: null}));
  app.server.respond(CLOCK_IN, buildShift());
  await press('Clock', 'tab');
  return app;
}

test('Clock In sends only the coordinates and the accuracy', async () => {
  const {server} = await openClock();

  await press('Clock In');

  expect(server.getRequestBodies(CLOCK_IN)).toEqual([INITIAL_PHONE_STATE.fix]);
  expect(screen.getByText("You're clocked in")).toBeOnTheScreen();
});

test.each([
  ['Location is required', {locationPermission: 'denied'}, 'app'],
  ['Precise location is needed', {locationPermission: 'approximate'}, 'app'],
  [
    'Location is turned off',
    {isLocationEnabled: false, locationPermission: 'denied'},
    'location',
  ],
])(
  '"%s" links to the setting that fixes it',
  async (title, phoneState, expectedScreen) => {
    const {server, phone} = await openClock(phoneState);

    await press('Clock In');
    await press('Open Settings');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(phone.state.openedSettings).toEqual([expectedScreen]);
    expect(server.getRequests(CLOCK_IN)).toEqual([]);
  },
);

test.each([
  ['10 minutes old', {fixAgeMs: 600_000}, 'Your location is out of date'],
  ['mocked', {isFixMocked: true}, 'This location is simulated'],
])('a fix that is %s is never sent', async (_, phoneState, title) => {
  const {server} = await openClock(phoneState);

  await press('Clock In');

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(server.getRequests(CLOCK_IN)).toEqual([]);
});

test('a location call that hangs ends after 15 s, and the button works again', async () => {
  const {server, updatePhone} = await openClock({fix: null});
  await press('Clock In');
  await advanceTime(14_000);
  expect(
    screen.getByRole('button', {name: 'Finding your location…'}),
  ).toBeBusy();

  await advanceTime(200);
  expect(screen.getByText("Couldn't find your location")).toBeOnTheScreen();

  await updatePhone({fix: INITIAL_PHONE_STATE.fix});
  await press('Clock In');
  expect(server.getRequests(CLOCK_IN)).toHaveLength(1);
  expect(screen.queryByText("Couldn't find your location")).toBeNull();
});

test('returning from Settings shows the problem that remains', async () => {
  const {updatePhone} = await openClock({locationPermission: 'denied'});
  await press('Clock In');

  await updatePhone({locationPermission: 'approximate'});
  await setAppState('active');

  expect(screen.getByText('Precise location is needed')).toBeOnTheScreen();
});

test.each([
  [803.2, '800 m'],
  [150.3, '151 m'],
  [996, '1 km'],
  [12_345, '12.3 km'],
])('a refusal at %d m says "about %s"', async (distanceM, expectedText) => {
  const {server} = await openClock();
  server.respondWithError(CLOCK_IN, 422, 'OUT_OF_ZONE', {
    distanceM,
    radiusM: 150,
  });

  await press('Clock In');

  expect(
    screen.getByText(`You're about ${expectedText} from the shop`),
  ).toBeOnTheScreen();
});

test.each([
  [422, 'LOW_ACCURACY', /move near a window/],
  [503, 'DATABASE_UNAVAILABLE', /briefly unavailable/],
])('a %d %s has its own expectedText', async (status, code, expectedText) => {
  const {server} = await openClock();
  server.respondWithError(CLOCK_IN, status, code);

  await press('Clock In');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a clock-in with no connection is not queued', async () => {
  const {server, setOnline} = await openClock();
  server.disconnect(CLOCK_IN);
  await setOnline(false);

  await press('Clock In');
  await setOnline(true);

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(server.getRequests(CLOCK_IN)).toHaveLength(1);
});

test('a clock-in whose response is lost still shows the open shift', async () => {
  const {server} = await openClock();
  server.disconnect(CLOCK_IN);
  server.respond(
    'GET /board',
    buildBoard({version: 2, rotation: [buildEntry()]}),
  );

  await press('Clock In');

  expect(screen.getByRole('button', {name: 'Clock Out'})).toBeOnTheScreen();
  expect(screen.queryByText('No connection')).toBeNull();
});
