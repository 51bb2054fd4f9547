import {screen} from '@testing-library/react-native';
import {
  buildAccount,
  buildBoard,
  buildEntry,
  buildManagerAccount,
  buildOffDutyRecord,
} from '../support/builders';
import {press, typeText} from '../support/renderApp';
import {buildShift} from '../support/shiftBuilders';
import {renderDesk} from './support';

const GRACE = {membershipId: 'grace', displayName: 'Grace Tran'};
const CLOCK_IN_ROUTE = 'POST /staff/amy/clock-in';
const ADJUSTMENT_ROUTE = 'POST /staff/mai/adjustments';

async function clockInAmy(rotation, phoneState?) {
  const {server} = await renderDesk(
    {rotation, offDuty: [buildOffDutyRecord()]},
    {phoneState},
  );
  const {membership} = buildAccount({
    membership: {id: 'amy', displayName: 'Amy Le'},
  });
  server.respond('GET /staff', [buildManagerAccount().membership, membership]);
  server.respond(CLOCK_IN_ROUTE, buildShift());
  await press('Clock someone in');
  await press('Clock Amy Le in');
  return server.getRequests(CLOCK_IN_ROUTE);
}

async function openAdjustment() {
  const app = await renderDesk({rotation: [buildEntry({turnCredit: 2})]});
  await press(/^Position 1/);
  await press('Adjust count');
  return app;
}

test('a manager who clocked in today sends no location', async () => {
  const [request] = await clockInAmy([buildEntry(GRACE)]);

  expect(request.body).toEqual({});
});

test.each([
  ['is not clocked in', []],
  ['clocked in yesterday', [buildEntry({...GRACE, clockInDate: '2027-01-08'})]],
])('a manager who %s sends her own location', async (_, rotation) => {
  const [request] = await clockInAmy(rotation);

  expect(request.body.fix).toMatchObject({accuracy: 12});
});

test('a denied location permission sends nothing and links to Settings', async () => {
  const requests = await clockInAmy([], {locationPermission: 'denied'});

  expect(requests).toEqual([]);
  expect(screen.getByRole('button', {name: 'Open Settings'})).toBeOnTheScreen();
});

test('FINISH_TURN_FIRST names the technician', async () => {
  const {server} = await renderDesk();
  server.respondWithError(
    'POST /staff/mai/breaks/start',
    409,
    'FINISH_TURN_FIRST',
  );
  await press(/^Position 1/);

  await press('Start break');

  expect(
    screen.getByText('Mai has a customer. Finish or cancel that turn first.'),
  ).toBeOnTheScreen();
});

test('a shift from an earlier date is closed in the shift editor', async () => {
  const {server} = await renderDesk({
    rotation: [buildEntry({shiftId: 'forgotten', clockInDate: '2027-01-08'})],
  });
  await press(/^Position 1/);
  expect(screen.queryByRole('button', {name: 'Clock out'})).toBeNull();

  await press('Close shift');

  expect(server.getRequests('GET /shifts/forgotten')).not.toEqual([]);
});

test("a technician's sheet has no desk actions", async () => {
  await renderDesk({}, {account: buildAccount()});

  await press(/^Position 2/);

  expect(screen.getByText('Why this position')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Adjust count'})).toBeNull();
});

test('an adjustment needs a reason', async () => {
  const {server} = await openAdjustment();

  await press('Add ½ turn');

  expect(screen.getByText('Fill this in to continue.')).toBeOnTheScreen();
  expect(server.getRequests(ADJUSTMENT_ROUTE)).toEqual([]);
});

test('the amount steps over 0 and the preview shows the resulting count', async () => {
  const {server} = await openAdjustment();
  await press('Decrease: Change in turns');
  await press('Free redo', 'radio');
  expect(screen.getByTestId('credit-preview')).toHaveTextContent(/Now2After1½/);

  await press('Take off ½ turn');

  expect(server.getRequests(ADJUSTMENT_ROUTE)[0].body).toEqual({
    amount: -0.5,
    reason: 'Free redo',
  });
});

test('the preview does not add an adjustment twice after a timeout', async () => {
  const {sendBoard} = await openAdjustment();
  typeText('Reason', 'Late');
  await press('Add ½ turn');

  await sendBoard(
    buildBoard({version: 2, rotation: [buildEntry({turnCredit: 2.5})]}),
  );

  expect(screen.getByTestId('credit-preview')).toHaveTextContent(/Now2After2½/);
});

test('an invitee is activated and then clocked in', async () => {
  const {server} = await renderDesk();
  const {membership} = buildAccount({
    membership: {id: 'amy', displayName: 'Amy Le', status: 'invited'},
  });
  server.respond('GET /staff', [membership]);
  server.respond('PATCH /staff/amy', membership);
  await press('Clock someone in');

  await press('Clock Amy Le in');

  expect(server.getRequests('PATCH /staff/amy')).toMatchObject([
    {body: {status: 'active'}},
  ]);
  expect(server.getRequests(CLOCK_IN_ROUTE)).toHaveLength(1);
});
