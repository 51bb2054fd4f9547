import {screen} from '@testing-library/react-native';
import {buildCustomer} from '../desk/support';
import {
  buildBoard,
  buildEntry,
  buildManagerAccount,
  buildService,
  buildTurn,
} from '../support/builders';
import {press, renderApp, typeText} from '../support/renderApp';

const mai = buildEntry();
const linh = buildEntry({
  membershipId: 'linh',
  displayName: 'Linh Trần',
  position: 2,
});

const board = buildBoard({
  rotation: [mai, linh],
  services: [buildService({proposedMembershipId: 'mai'})],
});

const boardWithMaiBusy = buildBoard({
  version: 2,
  rotation: [
    {...linh, position: 1},
    {...mai, position: 2, status: 'busy'},
  ],
  services: [buildService({proposedMembershipId: 'linh'})],
});

async function openAssignForm(initialBoard = board) {
  const app = await renderApp({
    account: buildManagerAccount(),
    board: initialBoard,
  });
  await press('Assign a turn');
  await press(/Gel Manicure/, 'radio');
  return app;
}

test('a technician has no Assign button', async () => {
  await renderApp({board});

  expect(screen.queryByRole('button', {name: 'Assign a turn'})).toBeNull();
});

test('the request names the proposed technician', async () => {
  const {server} = await openAssignForm();
  server.respond('POST /turns', buildTurn(), 201);

  await press('Assign to Mai');

  expect(server.getRequests('POST /turns')).toMatchObject([
    {body: {serviceId: 'gel', membershipId: 'mai', source: 'walk_in'}},
  ]);
});

test('a service is required', async () => {
  await renderApp({account: buildManagerAccount(), board});
  await press('Assign a turn');

  await press('Assign to Mai');

  expect(screen.getByText('Choose a service.')).toBeOnTheScreen();
});

test('a customer label over 30 characters is reported and not sent', async () => {
  const {server} = await openAssignForm();

  typeText('Customer (optional)', 'a'.repeat(31));
  await press('Assign to Mai');

  expect(screen.getByText('Use at most 30 characters.')).toBeOnTheScreen();
  expect(server.getRequests('POST /turns')).toEqual([]);
});

test('the form says who was passed over for a service', async () => {
  await openAssignForm(
    buildBoard({
      rotation: [{...mai, excludedServiceIds: ['gel']}, linh],
      services: [buildService({proposedMembershipId: 'linh'})],
    }),
  );

  expect(
    screen.getByText(/^Mai doesn't do Gel Manicure, and keeps/),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Assign to Linh'}),
  ).toBeOnTheScreen();
});

test('TECHNICIAN_UNAVAILABLE keeps the input and proposes the new next', async () => {
  const {server} = await openAssignForm();
  server.respondWithError('POST /turns', 409, 'TECHNICIAN_UNAVAILABLE');
  server.respond('GET /board', boardWithMaiBusy);
  typeText('Customer (optional)', 'Jessica');

  await press('Assign to Mai');

  expect(screen.getByLabelText('Customer (optional)')).toHaveDisplayValue(
    'Jessica',
  );
  expect(
    screen.getByRole('button', {name: 'Assign to Linh'}),
  ).toBeOnTheScreen();
});

test('a timeout shows No connection and is not retried', async () => {
  const {server} = await openAssignForm();

  await press('Assign to Mai');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(server.getRequests('POST /turns')).toHaveLength(1);
});

test('a second attempt after a timeout repeats the Idempotency-Key', async () => {
  const {server} = await openAssignForm();
  server.respond('GET /board', boardWithMaiBusy);
  await press('Assign to Mai');

  await press('Assign to Mai');

  const [first, second] = server
    .getRequests('POST /turns')
    .map(({headers}) => headers['idempotency-key']);
  expect(first).toEqual(expect.any(String));
  expect(second).toBe(first);
});

test('a second attempt after a timeout stays an assignment when no one is free any more', async () => {
  const {server} = await openAssignForm();
  server.respond(
    'GET /board',
    buildBoard({version: 2, rotation: [{...mai, status: 'busy'}]}),
  );
  await press('Assign to Mai');

  expect(screen.getByRole('button', {name: 'Assign to Mai'})).toBeOnTheScreen();
});

test('a customer who requests a busy technician is added to the waiting list', async () => {
  const {server} = await openAssignForm(boardWithMaiBusy);
  await press('Request', 'radio');
  await press(/Mai Nguyễn/, 'radio');

  await press('Add to waiting list for Mai');

  expect(server.getRequests('POST /waitlist')).toMatchObject([
    {body: {requestedMembershipId: 'mai', source: 'customer_request'}},
  ]);
});

test('leaving with a typed note asks first', async () => {
  await openAssignForm();
  typeText('Note (optional)', 'Almond shape');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a retry that was edited after the first attempt succeeded says that the edit was not saved', async () => {
  const {server} = await openAssignForm();
  await press('Assign to Mai');
  server.respond('POST /turns', buildTurn({customerLabel: ''}), 201);
  typeText('Note (optional)', 'Allergic to acetone');

  await press('Assign to Mai');

  expect(screen.getByText(/^Your first try was saved/)).toBeOnTheScreen();
});

test('an unedited retry is confirmed as usual', async () => {
  const {server} = await openAssignForm();
  typeText('Customer (optional)', ' Jessica ');
  await press('Assign to Mai');
  server.respond('POST /turns', buildTurn(), 201);

  await press('Assign to Mai');

  expect(screen.getByText('Assigned to Mai')).toBeOnTheScreen();
});

test('the form says when a waiting customer is next for the proposed technician', async () => {
  await openAssignForm({...board, waitlist: [buildCustomer()]});

  expect(
    screen.getByText('A waiting customer is next for Mai.'),
  ).toBeOnTheScreen();
});
